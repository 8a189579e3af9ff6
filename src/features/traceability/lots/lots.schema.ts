import * as z from 'zod';

import { createNumberSchema, createOptionalTextSchema } from '@/core/forms';

import { pastDateSchema, sugarSchema } from '../ripeness/ripeness.schema';

export const weightSchema = createNumberSchema(z.number().min(0.001).max(10_000_000));

export const lotSchema = z.object({
  plotId: z.string().min(1),
  date: pastDateSchema,
  weightKg: weightSchema,
  sugar: sugarSchema,
  earlyHarvestReason: createOptionalTextSchema(500),
  code: createOptionalTextSchema(40),
  note: createOptionalTextSchema(2000),
});
