import { createTask, listPlots } from '@/core/api';
import { addDays } from '@/core/format/calendar-date';

import type { DemoEstate } from './estate';

const TASKS = [
  {
    title: 'Repair trellis wire',
    type: 'other',
    plotName: 'Old Vines',
    dueInDays: -2,
    status: 'planned',
  },
  {
    title: 'Sulphur treatment',
    type: 'spraying',
    plotName: 'River Terrace',
    dueInDays: 0,
    status: 'in_progress',
  },
  {
    title: 'Leaf removal, east side',
    type: 'pruning',
    plotName: 'Chapel Field',
    dueInDays: 0,
    status: 'planned',
  },
  { title: 'Berry sampling', type: 'other', plotName: 'Old Vines', dueInDays: 0, status: 'done' },
  {
    title: 'Green harvest',
    type: 'pruning',
    plotName: 'North Slope',
    dueInDays: 1,
    status: 'planned',
  },
] as const;

export async function seedTasks({ today, members }: DemoEstate): Promise<void> {
  const plots = (await listPlots({}, members.manager.api)).items;
  for (const { plotName, dueInDays, ...task } of TASKS) {
    const plotId = plots.find((plot) => plot.name === plotName)?.id;
    await createTask(
      {
        ...task,
        plotId,
        dueDate: addDays(today, dueInDays),
        assigneeId: members.field.membershipId,
      },
      members.manager.api,
    );
  }
}
