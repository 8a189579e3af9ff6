import type { Restriction } from '@/core/api';
import { Formatter } from '@/core/format';
import { addTranslations, translate } from '@/core/i18n';

import { describeRestriction } from './restriction-text';
import { translations } from '../locales';

addTranslations(translations);
const formatter = new Formatter('en', 'en-GB', 'Pacific/Auckland');
/** A Monday. */
const NOW = Date.parse('2026-08-10T09:00+12:00');

function describeEntryBan(localEnd: string, fields: Partial<Restriction> = {}) {
  const restriction = {
    isSpraying: false,
    noEntryUntil: Date.parse(`${localEnd}+12:00`),
    harvestFrom: null,
    isIntervalUnknown: false,
    ...fields,
  };
  return describeRestriction(restriction, NOW, translate, formatter);
}

test.each([
  ['2026-08-10T18:30', '18:30'],
  ['2026-08-11T10:30', 'Tue 10:30'],
  ['2026-08-16T10:30', 'Sun 10:30'],
  ['2026-08-17T10:30', '17 Aug'],
])('the badge and marker of a ban until %s name %s', (localEnd, expected) => {
  expect(describeEntryBan(localEnd)).toMatchObject({
    label: `No entry until ${expected}`,
    markerText: expected,
  });
});

test('a badge names no end while another interval is unknown', () => {
  expect(describeEntryBan('2026-08-10T18:30', { isIntervalUnknown: true }).label).toBe('No entry');
});
