import { buildAxis, findRuns } from './chart-scale';

test('an axis has round ticks around its values', () => {
  expect(buildAxis([-3.2, null, 31.2]).ticks).toEqual([-10, 0, 10, 20, 30, 40]);
});

test.each([[[]], [[0, 0]], [[21, 21]]])('the axis of %j has a positive span', (values) => {
  const { minimum, maximum } = buildAxis(values);
  expect(maximum).toBeGreaterThan(minimum);
});

test('a missing value splits a series into runs', () => {
  expect(findRuns([null, 1, 0, null, 3])).toEqual([
    { startIndex: 1, endIndex: 2 },
    { startIndex: 4, endIndex: 4 },
  ]);
});
