import type { NewTripStop } from '@/core/api';

import { getPeakLoadKg, schedulesOverlap, suggestShorterOrder } from './trip-checks';

describe('getPeakLoadKg', () => {
  /** A positive load is a pickup, and a negative one a delivery. */
  const getPeak = (loads: number[]) =>
    getPeakLoadKg(
      loads.map((load) => ({ kind: load > 0 ? 'pickup' : 'delivery', loadKg: Math.abs(load) })),
    );

  test('all deliveries are on board at departure', () => {
    expect(getPeak([-300, -200])).toBe(500);
  });

  test('a load that is collected and then delivered counts once', () => {
    expect(getPeak([5000, -5000, 4000, -4000])).toBe(5000);
  });

  test('a pickup after a delivery uses the freed capacity', () => {
    expect(getPeak([-300, 800])).toBe(800);
  });
});

describe('schedulesOverlap', () => {
  const buildSchedule = (
    plannedStartTime: string | null,
    plannedEndTime: string | null,
    plannedDate = '2027-03-01',
  ) => ({ plannedDate, plannedStartTime, plannedEndTime });

  test('trips that follow each other directly do not overlap', () => {
    expect(schedulesOverlap(buildSchedule('08:00', '10:00'), buildSchedule('10:00', '12:00'))).toBe(
      false,
    );
  });

  test('a trip without an end overlaps the trip during which it starts', () => {
    expect(schedulesOverlap(buildSchedule('08:00', '10:00'), buildSchedule('09:00', null))).toBe(
      true,
    );
  });

  test('a night trip overlaps an early trip of the next day', () => {
    expect(
      schedulesOverlap(
        buildSchedule('22:00', '06:00'),
        buildSchedule('05:00', '09:00', '2027-03-02'),
      ),
    ).toBe(true);
  });

  test('an untimed trip overlaps nothing', () => {
    expect(schedulesOverlap(buildSchedule(null, null), buildSchedule('00:00', '23:59'))).toBe(
      false,
    );
  });
});

describe('suggestShorterOrder', () => {
  const buildStop = (lon: number, fields: Partial<NewTripStop> = {}): NewTripStop => ({
    address: '',
    lat: 0,
    lon,
    ...fields,
  });

  test('a detour is removed, and the first stop stays first', () => {
    const suggestion = suggestShorterOrder([0, 3, 1, 2].map((lon) => buildStop(lon)));

    expect(suggestion?.stops.map(({ lon }) => lon)).toEqual([0, 1, 2, 3]);
    expect(suggestion?.savingM).toBeCloseTo(3 * 111_195, -1);
  });

  test('the shortest order gives no suggestion', () => {
    expect(suggestShorterOrder([0, 1, 2].map((lon) => buildStop(lon)))).toBeNull();
  });

  test.each<Partial<NewTripStop>>([{ kind: 'pickup' }, { windowEndTime: '10:00' }])(
    'no delivery moves past a stop with %j',
    (fields) => {
      expect(suggestShorterOrder([buildStop(0), buildStop(3, fields), buildStop(1)])).toBeNull();
    },
  );
});
