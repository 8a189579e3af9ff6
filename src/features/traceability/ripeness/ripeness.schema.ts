import * as z from 'zod';

import { getFormatter } from '@/core/format';
import { createNumberSchema, createOptionalTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

export const sugarSchema = createNumberSchema(z.number().min(0).nullable());

/** A day on which something has already happened. */
export const pastDateSchema = z.iso
  .date()
  .refine((date) => date <= getFormatter().toDate(Date.now()), {
    error: () => translate('ripeness.dateInFuture'),
  });

export const sampleSchema = z
  .object({
    plotId: z.string().min(1),
    date: pastDateSchema,
    sugar: sugarSchema,
    ph: createNumberSchema(z.number().min(2).max(5).nullable()),
    acidity: createNumberSchema(z.number().min(0).max(60).nullable()),
    note: createOptionalTextSchema(2000),
  })
  .refine(({ sugar, ph, acidity }) => (sugar ?? ph ?? acidity) !== null, {
    path: ['sugar'],
    error: () => translate('ripeness.valueRequired'),
  });
