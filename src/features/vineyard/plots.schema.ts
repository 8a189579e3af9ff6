import * as z from 'zod';

import { createNumberSchema, createTextSchema } from '@/core/forms';

export const plotSchema = z.object({
  name: createTextSchema(120),
  variety: z.string().trim().max(120),
  areaHa: createNumberSchema(z.number().positive().max(10_000)),
  lat: createNumberSchema(z.number().min(-90).max(90)),
  lon: createNumberSchema(z.number().min(-180).max(180)),
});
