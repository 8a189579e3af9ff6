import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildAnalysis } from '@dev/fake-api/records/vineyard';

import {
  accumulateValues,
  interpolatePoints,
  interpolateStages,
  listPeriodDays,
  listPreviousSums,
  listProjectedSums,
  selectLabeledPoints,
  sumGroups,
} from './analysis-series';

test('a week is the seven days before today', () => {
  const days = listPeriodDays({ analysis: buildAnalysis(), period: 'week' });
  expect(days.map(({ date }) => date)).toEqual([-7, -6, -5, -4, -3, -2, -1].map(getRelativeDate));
});

test("the previous season's sum restarts at the first day of a week", () => {
  const analysis = buildAnalysis();
  const days = listPeriodDays({ analysis, period: 'week' });
  expect(listPreviousSums(analysis, days)).toEqual([7, 14, 21, 28, 35, 42, 49]);
});

describe('listProjectedSums', () => {
  const projectSums = (forecastSums: number[], previousSums: number[]) =>
    listProjectedSums(
      buildAnalysis()
        .days.slice(0, 4)
        .map((day, index) => ({
          ...day,
          forecastCumulativeGdd: forecastSums[index] ?? null,
          previousCumulativeGdd: previousSums[index] ?? null,
        })),
    );

  test('continues the forecast with the increments of the previous season', () => {
    expect(projectSums([810, 820], [700, 707, 712, 721])).toEqual([810, 820, 825, 834]);
  });

  test('ends with the forecast when there is no previous season', () => {
    expect(projectSums([810, 820], [])).toEqual([810, 820, null, null]);
  });
});

test('a missing day is a gap in the accumulation', () => {
  expect(accumulateValues([4, null, 2])).toEqual([4, null, 6]);
});

test('a group without values is a gap and not 0', () => {
  expect(sumGroups([1, 2, null, null, 0], 2)).toEqual([3, null, 0]);
});

test('the stage curve spans only the days between records', () => {
  const points = [
    { index: 1, bbch: 9 },
    { index: 3, bbch: 13 },
  ];
  expect(interpolateStages(points, 5)).toEqual([null, 9, 11, 13, null]);
});

test('the latest stage takes the label from a key stage next to it', () => {
  const points = [
    { index: 90, bbch: 9 },
    { index: 200, bbch: 81 },
    { index: 206, bbch: 83 },
  ];
  expect(selectLabeledPoints(points).map(({ bbch }) => bbch)).toEqual([83, 9]);
});

test('a line connects its points and does not extend beyond them', () => {
  expect(
    interpolatePoints(
      [
        { index: 1, value: 20 },
        { index: 3, value: 22 },
      ],
      5,
    ),
  ).toEqual([null, 20, 21, 22, null]);
});
