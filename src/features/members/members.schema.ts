import * as z from 'zod';

import { Role } from '@/core/api';
import { emailSchema } from '@/core/forms';

export const invitationSchema = z.object({ email: emailSchema, role: z.enum(Role) });
