import { hasCurrentPosition } from './use-position-age';

const lastPosition = { ts: 0, lat: 41, lon: -7, speed: null };

test.each([
  { locationAvailable: true, ageMs: 299_999, expected: true },
  { locationAvailable: true, ageMs: 300_000, expected: false },
  { locationAvailable: false, ageMs: 0, expected: false },
])(
  'a position aged $ageMs ms with locationAvailable $locationAvailable is current: $expected',
  ({ locationAvailable, ageMs, expected }) => {
    expect(hasCurrentPosition({ locationAvailable, lastPosition }, ageMs)).toBe(expected);
  },
);
