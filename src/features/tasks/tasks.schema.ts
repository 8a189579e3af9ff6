import * as z from 'zod';

import { type PlannedProduct, type Task, TaskStatus, TaskType } from '@/core/api';
import { type Formatter } from '@/core/format';
import { type AppForm, createNumberSchema, createOptionalTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

import { countOccurrences, MAX_SERIES_LENGTH } from './task-series';

/** An existing task uses `plotId`; a new one uses `plotIds` and the recurrence. */
export const taskSchema = z
  .object({
    type: z.enum(TaskType),
    title: z.string().trim().max(200),
    plotId: z.string().nullable(),
    plotIds: z.array(z.string()),
    dueDate: z.iso.date(),
    assigneeId: z.string().nullable(),
    status: z.enum(TaskStatus),
    note: createOptionalTextSchema(2000),
    plannedProducts: z.array(
      z.object({
        productId: z.string(),
        dose: createNumberSchema(z.number().positive().max(10_000).nullable()),
      }),
    ),
    earlyHarvestReason: createOptionalTextSchema(500),
    /** Set by the `taskFields` extension that computes the pre-harvest intervals. */
    isEarlyHarvest: z.boolean(),
    repeats: z.boolean(),
    intervalDays: createNumberSchema(z.number().int().min(1).max(365)),
    repeatUntil: z.iso.date(),
  })
  .refine((values) => !values.isEarlyHarvest || values.earlyHarvestReason !== null, {
    path: ['earlyHarvestReason'],
    error: () => translate('fieldErrors.required'),
  })
  .superRefine((values, context) => {
    const path = [values.repeats ? 'repeatUntil' : 'plotIds'];
    if (values.repeats && values.repeatUntil <= values.dueDate) {
      context.addIssue({ code: 'custom', path, message: translate('tasks.untilBeforeDueDate') });
    } else if (countOccurrences(values) > MAX_SERIES_LENGTH) {
      context.addIssue({
        code: 'custom',
        path,
        message: translate('tasks.tooManyTasks', { limit: MAX_SERIES_LENGTH }),
      });
    }
  });

export type TaskValues = z.output<typeof taskSchema>;
export type TaskFormState = AppForm<z.input<typeof taskSchema>, TaskValues>;

export interface TaskFieldsProps {
  form: TaskFormState;
  /** The plot and due date of each task that the form saves. */
  occurrences: Pick<Task, 'plotId' | 'dueDate'>[];
  /** The day on which the task was done, or else today. */
  workDate: string;
}

export function buildDoseFields(products: PlannedProduct[], formatter: Formatter) {
  return products.map(({ productId, dose }) => ({
    productId,
    dose: formatter.formatNumberInput(dose),
  }));
}
