import { buildStop, buildTrip } from '@dev/fake-api/records/transport';

import {
  applyAbort,
  applyFinish,
  applyStopOrder,
  applyStopResult,
  compareTrips,
  findCurrentTrip,
  findNextStop,
  NO_PROGRESS,
} from './trip-state';

test('the next stop is the one at which the driver has arrived', () => {
  const trip = buildTrip({ stops: [buildStop(), buildStop({ id: 'arrived', status: 'arrived' })] });

  expect(findNextStop(trip)?.id).toBe('arrived');
});

test('a day is ordered by start time, with untimed trips last', () => {
  const trips = [null, '14:00', '08:00'].map((plannedStartTime) => buildTrip({ plannedStartTime }));

  expect(trips.sort(compareTrips).map((trip) => trip.plannedStartTime)).toEqual([
    '08:00',
    '14:00',
    null,
  ]);
});

test('today’s trip is current before an overdue one', () => {
  const trips = ['2027-03-01', '2027-03-02'].map((plannedDate) => buildTrip({ plannedDate }));

  expect(findCurrentTrip(trips, '2027-03-02')).toBe(trips[1]);
});

test('a future trip is not current', () => {
  expect(findCurrentTrip([buildTrip({ plannedDate: '2027-03-03' })], '2027-03-02')).toBeUndefined();
});

test('undoing a failure clears its reason and keeps the arrival time', () => {
  const arrived = applyStopResult(NO_PROGRESS, { status: 'arrived' }, 1);
  const failed = applyStopResult(arrived, { status: 'failed', failReason: 'Closed' }, 2);

  expect(applyStopResult(failed, { status: 'arrived' }, 3)).toEqual(arrived);
});

test('reordered stops exchange numbers around the others', () => {
  const trip = buildTrip({ stops: ['a', 'b', 'c'].map((id) => buildStop({ id })) });

  expect(applyStopOrder(trip, ['c', 'a']).stops).toMatchObject([
    { id: 'c', seq: 1 },
    { id: 'b', seq: 2 },
    { id: 'a', seq: 3 },
  ]);
});

test('a pending Finish does not hide a stop that was added meanwhile', () => {
  expect(applyFinish(buildTrip({ status: 'in_progress' }), 1).status).toBe('in_progress');
});

test('ending a trip early fails only its open stops', () => {
  const trip = buildTrip({
    status: 'in_progress',
    stops: [buildStop({ status: 'delivered' }), buildStop()],
  });

  expect(applyAbort(trip, 'Accident', 1)).toMatchObject({
    status: 'completed',
    stops: [{ status: 'delivered' }, { status: 'failed', failReason: 'Accident' }],
  });
});
