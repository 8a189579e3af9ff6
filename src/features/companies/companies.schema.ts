import * as z from 'zod';

import { Sector } from '@/core/api';
import { createTextSchema } from '@/core/forms';

export const companySchema = z.object({
  name: createTextSchema(120),
  sector: z.enum(Sector),
  country: z.string().length(2),
  timeZone: z.string().min(1),
});

export type CompanyValues = z.infer<typeof companySchema>;
