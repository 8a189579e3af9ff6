import { Formatter } from '@/core/format';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildProduct, buildSpray, buildTreatment } from '@dev/fake-api/records/traceability';

import {
  computeIntervalEnds,
  convertTreatment,
  findHarvestAllowedFrom,
  listTreatments,
  mergeRestrictions,
  type TreatmentSources,
} from './treatments';

const formatter = new Formatter('en', 'en-GB', 'Pacific/Auckland');
/** 10 August, 09:00 in Auckland. */
const NOW = Date.parse('2026-08-09T21:00Z');
const HOUR_MS = 3_600_000;

const doneTask = buildTask({
  id: 'task-1',
  type: 'spraying',
  plotId: 'plot-1',
  status: 'done',
  doneAt: NOW,
  plannedProducts: [{ productId: 'product-1' }],
});
const taskInProgress = buildTreatment({
  sprayId: null,
  taskId: 'task-1',
  inProgress: true,
  sprayedAt: NOW - HOUR_MS,
});

function computeRestriction(sources: Partial<TreatmentSources>, now = NOW) {
  const products = [buildProduct({ id: 'product-1', reEntryHours: 48, preHarvestDays: 21 })];
  const treatments = listTreatments(
    'plot-1',
    {
      reportedTreatments: [],
      sprays: [],
      unsentSprayIds: [],
      tasks: [],
      changedTaskIds: [],
      products,
      ...sources,
    },
    now,
    formatter,
  );
  return mergeRestrictions(
    treatments.map((treatment) => convertTreatment(treatment, now)),
    now,
    formatter.toDate(now),
  );
}

test('a mix takes each interval from its strictest product', () => {
  const mix = [
    { reEntryHours: 48, preHarvestDays: 3 },
    { reEntryHours: 6, preHarvestDays: 21 },
  ];

  expect(computeIntervalEnds(mix, NOW, '2026-08-10')).toEqual({
    noEntryUntil: NOW + 48 * HOUR_MS,
    harvestFrom: '2026-08-31',
  });
});

test('a done task restricts by its planned products, from its day in the company’s time zone', () => {
  expect(computeRestriction({ tasks: [doneTask] })).toMatchObject({
    noEntryUntil: NOW + 48 * HOUR_MS,
    harvestFrom: '2026-08-31',
  });
});

test('entry is allowed at the instant the interval ends', () => {
  expect(computeRestriction({ tasks: [doneTask] }, NOW + 48 * HOUR_MS)?.noEntryUntil).toBeNull();
});

test('a planned task does not restrict', () => {
  expect(
    computeRestriction({ tasks: [{ ...doneTask, status: 'planned', doneAt: null }] }),
  ).toBeNull();
});

test.each([
  ['no products', []],
  ['a product that the device lacks', [{ productId: 'product-1' }, { productId: 'product-2' }]],
])('a done task with %s has an unknown interval', (_, plannedProducts) => {
  expect(computeRestriction({ tasks: [{ ...doneTask, plannedProducts }] })?.isIntervalUnknown).toBe(
    true,
  );
});

test('finishing a task ends the spraying that the server reported', () => {
  expect(
    computeRestriction({ reportedTreatments: [taskInProgress], tasks: [doneTask] })?.isSpraying,
  ).toBe(false);
});

test('an older copy of a task does not end the spraying that the server reported', () => {
  const tasks = [{ ...doneTask, doneAt: NOW - 2 * HOUR_MS }];

  expect(computeRestriction({ reportedTreatments: [taskInProgress], tasks })?.isSpraying).toBe(
    true,
  );
});

test.each([
  ['restricts again when it ends long after its record', 240, NOW + 48 * HOUR_MS],
  ['is covered by a record of the same day', 12, null],
])('a reopened task that is done offline %s', (_, recordAgeHours, expectedNoEntryUntil) => {
  const sprayedAt = NOW - recordAgeHours * HOUR_MS;
  const spray = buildSpray({ sprayedAt, noEntryUntil: sprayedAt, harvestFrom: '2026-08-20' });

  const restriction = computeRestriction({
    tasks: [{ ...doneTask, sprayId: spray.id }],
    changedTaskIds: [doneTask.id],
    sprays: [spray],
  });

  expect(restriction?.noEntryUntil).toBe(expectedNoEntryUntil);
});

test('an unsent record replaces the unknown interval of its task', () => {
  const spray = buildSpray({
    plots: buildSpray().plots.map((plot) => ({ ...plot, taskId: 'task-1' })),
  });

  const restriction = computeRestriction({
    tasks: [{ ...doneTask, plannedProducts: [] }],
    sprays: [spray],
    unsentSprayIds: [spray.id],
  });

  expect(restriction?.isIntervalUnknown).toBe(false);
});

test.each([
  ['2026-08-09', null],
  ['2026-08-10', '2026-08-31'],
  ['2026-08-30', '2026-08-31'],
  ['2026-08-31', null],
])('a harvest on %s must wait until %s', (date, expected) => {
  expect(
    findHarvestAllowedFrom(
      [buildTreatment({ date: '2026-08-10', harvestFrom: '2026-08-31' })],
      date,
    ),
  ).toBe(expected);
});
