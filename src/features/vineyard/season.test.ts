import { buildPhenologyRecord } from '@dev/fake-api/records/vineyard';

import { formatSeason, getDefaultSeasonStart, getSeasonStart, listSeasonRecords } from './season';

test.each([
  ['2026-06-30', '2025-07-01'],
  ['2026-07-01', '2026-07-01'],
])('a season rolls over on its anniversary: %s is in the season from %s', (date, expected) => {
  expect(getSeasonStart('2020-07-01', date)).toBe(expected);
});

test.each([
  ['2027-03-01', '2027-02-28'],
  ['2028-03-01', '2028-02-29'],
])('with a start on 29 February, %s is in the season from %s', (date, expected) => {
  expect(getSeasonStart('2024-02-29', date)).toBe(expected);
});

test('a southern season starts on the latest 1 July by default', () => {
  expect(getDefaultSeasonStart(-33.5, '2027-01-09')).toBe('2026-07-01');
});

test.each([
  ['2026-01-01', '2026'],
  ['2026-04-01', '2026'],
  ['2026-07-01', '2026–27'],
])('the season from %s is named %s', (firstDay, expected) => {
  expect(formatSeason(firstDay)).toBe(expected);
});

describe('listSeasonRecords', () => {
  const listStages = (records: Parameters<typeof buildPhenologyRecord>[0][]) =>
    listSeasonRecords(
      records.map((fields) => buildPhenologyRecord(fields)),
      { seasonStart: '2020-07-01' },
      '2027-01-09',
    ).map(({ bbch }) => bbch);

  test('leaves out an earlier season', () => {
    expect(
      listStages([
        { bbch: 89, date: '2026-03-10' },
        { bbch: 9, date: '2026-09-28' },
      ]),
    ).toEqual([9]);
  });

  test('orders the records of one day by when they were saved', () => {
    const date = '2026-11-01';
    expect(
      listStages([
        { bbch: 53, date, recordedAt: 1 },
        { bbch: 19, date, recordedAt: 2 },
      ]),
    ).toEqual([19, 53]);
  });
});
