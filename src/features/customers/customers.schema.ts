import * as z from 'zod';

import { createOptionalTextSchema, createTextSchema, optionalEmailSchema } from '@/core/forms';

export const customerSchema = z.object({
  name: createTextSchema(200),
  taxId: createOptionalTextSchema(40),
  email: optionalEmailSchema,
  phone: createOptionalTextSchema(40),
  address: createOptionalTextSchema(500),
});
