import { formatCoordinate, parseCoordinate } from './coordinate-text';

test.each([
  '41.16, -7.55',
  '41.16,-7.55',
  '41.16 -7.55',
  ' (41.16, −7.55)\n',
  '41,16; -7,55',
  '41,16, -7,55',
  '41,16\t-7,55',
  '41.16° N, 7.55° W',
  '41,16º N 7,55º O',
  `41°09'36.0"N 7°33'00.0"W`,
  '41° 9′ 36″ N, 7° 33′ 0″ W',
  'geo:41.16,-7.55',
  'https://maps.apple.com/?ll=41.16,-7.55&q=Adega',
  'https://www.google.com/maps/search/?api=1&query=41.16%2C-7.55',
  'https://www.google.com/maps/@41.16,-7.55,15z',
  'https://www.google.com/maps/place/Adega/@41.2,-7.6,15z/data=!3m1!3d41.16!4d-7.55',
])('%j is read as 41.16, -7.55', (text) => {
  expect(parseCoordinate(text)).toEqual({
    lat: expect.closeTo(41.16, 6),
    lon: expect.closeTo(-7.55, 6),
  });
});

test.each([
  '',
  '41.16',
  '41,16',
  '91, 0',
  '41.16, -181',
  '41.16, -7.55, 120',
  '7.55° W, 41.16° N',
  `41°61'N 7°33'W`,
  'Rua do Cais 12',
  'https://maps.app.goo.gl/AbC123',
])('%j is refused', (text) => {
  expect(parseCoordinate(text)).toBeNull();
});

test('a coordinate is formatted with at most six decimals', () => {
  expect(formatCoordinate({ lat: 41.1600004, lon: -7.1234567 })).toBe('41.16, -7.123457');
});
