import * as z from 'zod';

import { TaskStatus, TaskType } from '@/core/api';
import { createOptionalTextSchema } from '@/core/forms';

export const taskSchema = z.object({
  type: z.enum(TaskType),
  title: z.string().trim().max(200),
  plotId: z.string().nullable(),
  dueDate: z.iso.date(),
  assigneeId: z.string().nullable(),
  status: z.enum(TaskStatus),
  note: createOptionalTextSchema(2000),
});
