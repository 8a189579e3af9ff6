import { getMonthRange, listCalendarWeeks, shiftPeriod } from './task-calendar';
import { listOccurrences } from './task-series';

test('a series includes its last day on every plot', () => {
  const occurrences = listOccurrences({
    plotIds: ['a', 'b'],
    dueDate: '2026-05-01',
    repeats: true,
    intervalDays: 10,
    repeatUntil: '2026-05-11',
  });

  expect(occurrences.map(({ plotId, dueDate }) => `${dueDate} ${plotId}`)).toEqual([
    '2026-05-01 a',
    '2026-05-01 b',
    '2026-05-11 a',
    '2026-05-11 b',
  ]);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  [0, '2026-08-02'],
  [1, '2026-08-03'],
])('with first weekday %i the week starts on %s', (firstWeekday, expected) => {
  expect(listCalendarWeeks('2026-08-05', 'week', firstWeekday)[0]?.[0]).toBe(expected);
});

test('the month after 31 January is February', () => {
  expect(shiftPeriod('2026-01-31', 'month', 1)).toBe('2026-02-01');
});
