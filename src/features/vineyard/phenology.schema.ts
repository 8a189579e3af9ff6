import * as z from 'zod';

import { getFormatter } from '@/core/format';
import { createNumberSchema, createOptionalTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

import { LAST_STAGE } from './stages';

export const phenologySchema = z.object({
  bbch: z.int().min(0).max(LAST_STAGE),
  date: z.iso.date().refine((date) => date <= getFormatter().toDate(Date.now()), {
    error: () => translate('phenology.futureDate'),
  }),
  percent: createNumberSchema(z.int().min(0).max(100)),
  note: createOptionalTextSchema(2000),
});
