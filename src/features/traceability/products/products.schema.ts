import * as z from 'zod';

import { DoseUnit } from '@/core/api';
import { createNumberSchema, createOptionalTextSchema, createTextSchema } from '@/core/forms';

export const doseSchema = z.number().positive().max(10_000);

export const productSchema = z.object({
  name: createTextSchema(200),
  authorisationNumber: createOptionalTextSchema(100),
  activeSubstance: createOptionalTextSchema(500),
  usualDose: createNumberSchema(doseSchema.nullable()),
  doseUnit: z.enum(DoseUnit),
  copperPercent: createNumberSchema(z.number().min(0).max(100).nullable()).transform(
    (percent) => percent ?? 0,
  ),
  reEntryHours: createNumberSchema(z.number().int().min(0).max(1440)),
  preHarvestDays: createNumberSchema(z.number().int().min(0).max(365)),
});

export type ProductValues = z.output<typeof productSchema>;
