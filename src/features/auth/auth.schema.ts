import * as z from 'zod';

import { createTextSchema, emailSchema } from '@/core/forms';

export const signInSchema = z.object({ email: emailSchema });

export const nameSchema = z.object({ displayName: createTextSchema(100) });
