import * as z from 'zod';

import { TaskStatus, TaskType } from '@/core/api';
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
    repeats: z.boolean(),
    intervalDays: createNumberSchema(z.number().int().min(1).max(365)),
    repeatUntil: z.iso.date(),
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
