import * as z from 'zod';

import { createNumberSchema, createOptionalTextSchema, createTextSchema } from '@/core/forms';

export const weightSchema = createNumberSchema(z.number().min(0).max(1_000_000).nullable());

export const vehicleSchema = z.object({
  plate: createTextSchema(20),
  kind: z.string().trim().max(80),
  // The server stores an unknown capacity as 0.
  capacityKg: weightSchema.transform((capacityKg) => capacityKg ?? 0),
  inspectionExpiryDate: z.iso.date().nullable(),
  active: z.boolean(),
});

export const driverSchema = z.object({
  membershipId: z.string().min(1),
  name: createTextSchema(120),
  phone: createOptionalTextSchema(40),
  licenceNo: z.string().trim().max(40),
  licenceExpiryDate: z.iso.date().nullable(),
  active: z.boolean(),
});
