import type { LocationFix } from '@/platform';

import { sampleFixes } from './sampling';

const METERS_PER_DEGREE = 111_195;

function buildFix(
  elapsedS: number,
  distanceM: number,
  fields: Partial<LocationFix> = {},
): LocationFix {
  return {
    ts: elapsedS * 1000,
    lat: 41 + distanceM / METERS_PER_DEGREE,
    lon: -7,
    speed: null,
    accuracy: 5,
    ...fields,
  };
}

test('a parked vehicle is sampled every 30 s', () => {
  const fixes = [29, 30, 59, 60].map((elapsedS) => buildFix(elapsedS, 0));

  expect(sampleFixes(fixes, buildFix(0, 0)).map(({ ts }) => ts)).toEqual([30_000, 60_000]);
});

test('a moving vehicle is sampled after 100 m', () => {
  expect(sampleFixes([buildFix(4, 99), buildFix(5, 101)], buildFix(0, 0))).toEqual([
    buildFix(5, 101),
  ]);
});

test.each([{ accuracy: 101 }, { lat: 0, lon: 0 }])(
  'a fix with %j does not displace the next one',
  (fields) => {
    expect(sampleFixes([buildFix(0, 0, fields), buildFix(1, 0)], null)).toEqual([buildFix(1, 0)]);
  },
);

test('sampling continues after the clock is set back', () => {
  expect(sampleFixes([buildFix(0, 0)], buildFix(3600, 0))).toHaveLength(1);
});
