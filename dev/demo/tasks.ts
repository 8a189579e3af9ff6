import { createTask, createTaskSeries, listPlots, type NewTask, type Role } from '@/core/api';
import { addDays } from '@/core/format/calendar-date';

import type { DemoEstate } from './estate';
import {
  createMixBuilder,
  type DemoProduct,
  findByName,
  seedProducts,
} from './traceability-products';

interface DemoTask extends Pick<NewTask, 'title' | 'type' | 'status' | 'note'> {
  plotName: string;
  dueInDays: number;
  /** Defaults to `field`. */
  assignee?: Role;
  products?: DemoProduct[];
}

const TASKS: DemoTask[] = [
  { title: 'Mow between rows', type: 'other', plotName: 'Quarry', dueInDays: -4, status: 'done' },
  {
    title: 'Repair trellis wire',
    type: 'other',
    plotName: 'Old Vines',
    dueInDays: -2,
    note: 'Rows 14 and 15, where the tractor caught the end post.',
  },
  {
    title: 'Sulphur treatment',
    type: 'spraying',
    plotName: 'River Terrace',
    dueInDays: 0,
    status: 'in_progress',
    products: ['sulphur'],
    note: 'Stop if it gets above 30 °C.',
  },
  { title: 'Leaf removal, east side', type: 'pruning', plotName: 'Chapel Field', dueInDays: 0 },
  { title: 'Berry sampling', type: 'other', plotName: 'Old Vines', dueInDays: 0, status: 'done' },
  { title: 'Green harvest', type: 'pruning', plotName: 'North Slope', dueInDays: 1 },
  { title: 'Flush drip lines', type: 'other', plotName: 'Stony Ridge', dueInDays: 2 },
  {
    title: 'Count bunches',
    type: 'other',
    plotName: 'Windmill',
    dueInDays: 2,
    assignee: 'manager',
  },
  {
    title: 'Mildew and moth spray',
    type: 'spraying',
    plotName: 'Spring Meadow',
    dueInDays: 4,
    products: ['bicarbonate', 'bacillus'],
  },
  { title: 'Trim shoot tips', type: 'pruning', plotName: 'Olive Walk', dueInDays: 5 },
  {
    title: 'Hang bird nets',
    type: 'other',
    plotName: 'Old Vines',
    dueInDays: 5,
    assignee: 'admin',
  },
  {
    title: 'Second pick',
    type: 'harvest',
    plotName: 'Winery Block',
    dueInDays: 9,
    assignee: 'manager',
  },
  { title: 'Thin bunches', type: 'pruning', plotName: 'Quarry', dueInDays: 12 },
];

export async function seedTasks({ today, members }: DemoEstate): Promise<void> {
  const { api } = members.manager;
  await seedProducts(api);
  const buildMix = await createMixBuilder(api);
  const plots = (await listPlots({}, api)).items;
  const buildBody = ({
    plotName,
    dueInDays,
    assignee = 'field',
    products = [],
    ...task
  }: DemoTask): NewTask => ({
    ...task,
    plotId: findByName(plots, plotName).id,
    dueDate: addDays(today, dueInDays),
    assigneeId: members[assignee].membershipId,
    plannedProducts: buildMix(products),
  });

  for (const task of TASKS) {
    const occurredAt = Date.now() + Math.min(task.dueInDays, 0) * 86_400_000;
    await createTask(buildBody(task), {
      ...api,
      headers: { ...api.headers, 'X-Occurred-At': String(occurredAt) },
    });
  }
  const trapChecks = [3, 10, 17, 24].map((dueInDays) =>
    buildBody({ title: 'Check moth traps', type: 'other', plotName: 'Chapel Field', dueInDays }),
  );
  await createTaskSeries({ tasks: trapChecks }, api);
}
