import { addDays, compareNames, Formatter, matchesSearch } from '.';

const english = new Formatter('en', 'en-GB', 'Europe/Lisbon');
const spanish = new Formatter('es', 'es-ES', 'Europe/Madrid');

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 1 234,5 ', 1234.5],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['0,125', 0.125],
  ['−7,55', -7.55],
  ['1.234.567', 1234567],
])('%s is %d in every locale', (text, expected) => {
  expect([english.parseNumber(text), spanish.parseNumber(text)]).toEqual([expected, expected]);
});

test('an ambiguous number follows the locale', () => {
  expect([english.parseNumber('1,234'), spanish.parseNumber('1,234')]).toEqual([1234, 1.234]);
});

test.each(['', '-', '1,2,3', '1e3', '2 ha'])('%j is not a number', (text) => {
  expect(english.parseNumber(text)).toBeNull();
});

test('the text of a number field parses back to its value', () => {
  expect(spanish.parseNumber(spanish.formatNumberInput(41.185))).toBe(41.185);
});

test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
  'a calendar date is the same day in %s',
  (timeZone) => {
    expect(new Formatter('en', 'en-GB', timeZone).formatDate('2026-08-05')).toBe('5 Aug');
  },
);

test("the date of an instant follows the company's half-hour offset", () => {
  const formatter = new Formatter('en', 'en-AU', 'Australia/Adelaide');
  expect(
    ['13:29', '13:30'].map((time) => formatter.toDate(Date.parse(`2026-01-09T${time}Z`))),
  ).toEqual(['2026-01-09', '2026-01-10']);
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('search ignores case, accents and word order', () => {
  expect(matchesSearch('JOAO sao', ['Adega São João'])).toBe(true);
});

test('numbers in names sort by value', () => {
  expect(['Block 10', 'block 2'].sort(compareNames)).toEqual(['block 2', 'Block 10']);
});

test.each([
  ['Asia/Kolkata', '2026-08-10', '00:15', '2026-08-09T18:45Z'],
  ['Pacific/Auckland', '2026-09-27', '01:30', '2026-09-26T13:30Z'],
  ['America/Los_Angeles', '2026-03-08', '06:00', '2026-03-08T13:00Z'],
])('in %s, %s at %s is the instant %s', (timeZone, date, time, expected) => {
  expect(new Formatter('en', 'en-US', timeZone).toInstant(date, time)).toBe(Date.parse(expected));
});

test("a time zone that the phone does not support falls back to the phone's own", () => {
  const expected = new Formatter('en', 'en-GB', undefined).formatTime(0);

  expect(new Formatter('en', 'en-GB', 'Europe/Unknown').formatTime(0)).toBe(expected);
});

test('a short weekday is abbreviated in European Portuguese', () => {
  const portuguese = new Formatter('pt', 'pt-PT', 'Europe/Lisbon');

  expect(portuguese.formatDate('2027-01-11', 'shortWeekday')).toBe('seg');
});
