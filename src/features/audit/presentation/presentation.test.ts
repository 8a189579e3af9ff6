import { type AuditEntry, type Diff, EntityKind } from '@/core/api';
import { Formatter } from '@/core/format';
import { addTranslations, applyLanguage, translate } from '@/core/i18n';
import { companiesFeature } from '@/features/companies';
import { membersFeature } from '@/features/members';
import { USER_ID } from '@dev/fake-api/records/accounts';
import { buildAuditEntry } from '@dev/fake-api/records/audit';

import { listChanges } from './changes';
import { getRecordLabel } from './labels';
import { findParentRecord } from './parent-record';
import { describeEntry } from './sentence';
import { translations } from '../locales';

const RECORD_ID = '01890000-0000-7000-8000-000000000001';
const OTHER_RECORD_ID = '01890000-0000-7000-8000-000000000002';
const UNKNOWN_ID = '01890000-0000-7000-8000-000000000003';

/** The labels that other features would supply. */
const SAMPLE_LABELS = {
  entities: { plot: 'Plot' },
  fields: {
    device: { thresholds: 'Limits' },
    page: { bodyMd: 'Text' },
    plot: { areaHa: 'Area', geometry: 'Outline' },
    sample: { sugar: 'Sugar' },
    site: { menuPageIds: 'Menu' },
    task: { status: 'Status', dueDate: 'Due', doneAt: 'Done', note: 'Note', flagged: 'Flagged' },
  },
  values: {
    alert: { metric: { soil_moisture: 'Soil water' } },
    task: { status: { done: 'Finished' } },
  },
  units: { plot: { areaHa: 'ha' } },
};

const formatter = new Formatter('en', 'en-GB', 'America/Los_Angeles');

beforeAll(() => {
  addTranslations(translations);
  addTranslations(companiesFeature.translations);
  addTranslations(membersFeature.translations);
  addTranslations({ en: SAMPLE_LABELS });
});

beforeEach(() => applyLanguage('en'));

function describeFields(fields: Partial<AuditEntry>): string {
  return describeEntry(buildAuditEntry(fields), translate);
}

function describeDiff(entity: EntityKind, diff: Diff) {
  const names = { [RECORD_ID]: 'North Slope', [OTHER_RECORD_ID]: 'Old Vines' };
  return listChanges(buildAuditEntry({ entity, diff, names }), formatter);
}

function buildTriangle(apexLat: number) {
  return {
    type: 'MultiPolygon',
    coordinates: [
      [
        [
          [0, 0],
          [1, 0],
          [1, apexLat],
          [0, 0],
        ],
      ],
    ],
  };
}

describe('sentences', () => {
  test.each(Object.values(EntityKind))('an update of %s has its own sentence', (entity) => {
    expect(describeFields({ entity })).toMatch(/^Marta (?!updated a record)/);
  });

  test.each<[string, EntityKind, Diff]>([
    ['Marta restored a customer', 'customer', { deleted: { old: true, new: false } }],
    ['Marta joined the company', 'membership', { status: { old: 'invited', new: 'active' } }],
    ['Marta reactivated a member', 'membership', { status: { old: 'disabled', new: 'active' } }],
    ['Marta changed a role', 'membership', { role: { old: 'field', new: 'driver' } }],
    ['Marta published a page', 'page', { publishedVersion: { old: 1, new: 2 } }],
    ['Marta unpublished a page', 'page', { status: { old: 'published', new: 'draft' } }],
    ['Marta started a trip', 'trip', { status: { old: 'planned', new: 'in_progress' } }],
    ['Marta updated a task', 'task', { status: { old: 'done', new: 'planned' } }],
  ])('%s', (expectedSentence, entity, diff) => {
    expect(describeFields({ entity, diff })).toBe(expectedSentence);
  });

  test('a change without a user is attributed to the app', () => {
    expect(describeFields({ entity: 'alert', action: 'create', userId: null })).toBe(
      'Headland opened an alert',
    );
  });

  test('an entity of a newer server gets a generic sentence', () => {
    expect(describeFields({ entity: 'barrel' as EntityKind })).toBe('Marta updated a record');
  });

  test('the Spanish article agrees with the entity', () => {
    applyLanguage('es');

    expect([describeFields({ entity: 'plot' }), describeFields({ entity: 'trip' })]).toEqual([
      'Marta modificó una parcela',
      'Marta modificó un viaje',
    ]);
  });
});

describe('values', () => {
  test.each<[EntityKind, string, unknown, string]>([
    ['task', 'status', 'done', 'Finished'],
    ['task', 'status', 'on_hold', 'On hold'],
    ['task', 'plotId', RECORD_ID, 'North Slope'],
    ['task', 'plotId', UNKNOWN_ID, 'Unnamed record'],
    ['task', 'dueDate', '2027-03-01', '1 Mar 2027'],
    ['task', 'doneAt', Date.UTC(2027, 2, 1, 2, 30), '28 Feb 2027, 18:30'],
    ['task', 'note', '2027-13-45', '2027-13-45'],
    ['task', 'note', 'check valve_2: {{name}}', 'check valve_2: {{name}}'],
    ['task', 'note', { unexpected: 1 }, 'Details recorded'],
    ['task', 'flagged', true, 'Yes'],
    ['plot', 'areaHa', 8.125, '8.125 ha'],
    ['plot', 'geometry', buildTriangle(1), '3 corners'],
    [
      'device',
      'thresholds',
      [{ metric: 'moisture', min: 0, max: 40, unit: '%' }],
      'Moisture · min 0 % · max 40 %',
    ],
    ['membership', 'role', 'web', 'Web editor'],
    ['company', 'country', 'PT', 'Portugal'],
    ['company', 'timeZone', 'America/Los_Angeles', 'Los Angeles, America'],
    ['company', 'membership', { userId: USER_ID, role: 'admin' }, 'Marta Costa'],
  ])('%s.%s shows %j as "%s"', (entity, field, value, expectedText) => {
    const { changes } = describeDiff(entity, { [field]: { old: null, new: value } });

    expect(changes).toMatchObject([{ oldTexts: [], newTexts: [expectedText] }]);
  });

  test('a quantity has the unit of its record', () => {
    const entry = buildAuditEntry({
      entity: 'sample',
      diff: { sugar: { old: 19, new: 21 } },
      units: { sugarUnit: 'brix' },
    });

    expect(listChanges(entry, formatter).changes).toMatchObject([
      { oldTexts: ['19 °Bx'], newTexts: ['21 °Bx'] },
    ]);
  });

  test('an old quantity keeps its unit when the unit changes', () => {
    const { changes } = describeDiff('sample', {
      sugar: { old: 19, new: 11 },
      sugarUnit: { old: 'brix', new: 'baume' },
    });

    expect(changes).toMatchObject([{ oldTexts: ['19 °Bx'], newTexts: ['11 °Bé'] }]);
  });

  test('the metric in the label of an alert is translated', () => {
    const entry = buildAuditEntry({ entity: 'alert', label: 'probe_1 · soil_moisture' });

    expect(getRecordLabel(entry, formatter)).toBe('probe_1 · Soil water');
  });

  test('the date in a record label is localized', () => {
    const entry = buildAuditEntry({ entity: 'trip', label: 'AA-41-BT · 2027-03-01' });

    expect(getRecordLabel(entry, formatter)).toBe('AA-41-BT · 1 Mar 2027');
  });
});

describe('diffs', () => {
  test('an array shows only its removed and added items', () => {
    const { changes } = describeDiff('company', {
      modules: { old: ['iot', 'vineyard'], new: ['vineyard', 'website'] },
    });

    expect(changes).toMatchObject([{ oldTexts: ['IoT'], newTexts: ['Website'] }]);
  });

  test('a reordered array shows both orders', () => {
    const { changes } = describeDiff('site', {
      menuPageIds: { old: [RECORD_ID, OTHER_RECORD_ID], new: [OTHER_RECORD_ID, RECORD_ID] },
    });

    expect(changes).toMatchObject([
      { oldTexts: ['North Slope, Old Vines'], newTexts: ['Old Vines, North Slope'] },
    ]);
  });

  test('a moved corner is reported although the corner count is equal', () => {
    const { changes } = describeDiff('plot', {
      geometry: { old: buildTriangle(1), new: buildTriangle(2) },
    });

    expect(changes).toMatchObject([{ oldTexts: [], newTexts: ['Changed'] }]);
  });

  test('a long text starts shortly before its first edit', () => {
    const introduction = 'Our vines grow on schist. '.repeat(40);

    const { changes } = describeDiff('page', {
      bodyMd: { old: `${introduction}Open at 9.`, new: `${introduction}Open at 10.` },
    });

    expect(changes[0]?.newTexts).toEqual(['…grow on schist. Open at 10.']);
  });

  test('a field without a label is counted and not shown', () => {
    expect(describeDiff('task', { checksum: { old: 'a1', new: 'b2' } })).toEqual({
      changes: [],
      unlabelledCount: 1,
    });
  });

  test('the defaults of a new record are omitted', () => {
    const diff = { flagged: { old: null, new: false }, plannedProducts: { old: null, new: [] } };

    expect(describeDiff('task', diff)).toEqual({ changes: [], unlabelledCount: 0 });
  });
});

test('an entry without parentId takes its parent from the diff', () => {
  const diff = { targetType: { old: null, new: 'trip' }, targetId: { old: null, new: RECORD_ID } };

  expect(findParentRecord(buildAuditEntry({ entity: 'comment', diff }), formatter)).toMatchObject({
    entity: 'trip',
    recordId: RECORD_ID,
  });
});
