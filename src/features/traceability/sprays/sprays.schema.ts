import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { getFormatter } from '@/core/format';
import { createNumberSchema, createOptionalTextSchema, createTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

import { doseSchema } from '../products/products.schema';

/** Allows for a clock that is slightly ahead and for rounding up to the quarter hour. */
const MAX_FUTURE_OFFSET_MS = 15 * 60_000;

const sprayedPlotSchema = z.object({
  plotId: z.string(),
  plotName: z.string(),
  plotAreaHa: z.number(),
  taskId: z.string().nullable(),
  areaHa: createNumberSchema(z.number().positive().max(10_000)),
  bbch: createNumberSchema(z.number().int().min(0).max(99).nullable()),
  parcelReference: createOptionalTextSchema(200),
});

export const spraySchema = z
  .object({
    plots: z
      .array(sprayedPlotSchema)
      .min(1, { error: () => translate('sprays.plotRequired') })
      .max(500),
    products: z
      .array(z.object({ productId: z.string(), dose: createNumberSchema(doseSchema) }))
      .min(1, { error: () => translate('sprays.productRequired') }),
    date: z.iso.date(),
    startTime: z.string().nullable(),
    endTime: z.string(),
    operatorName: createTextSchema(200),
    target: createOptionalTextSchema(200),
    note: createOptionalTextSchema(2000),
  })
  .refine(
    ({ date, endTime }) =>
      getFormatter().toInstant(date, endTime) <= Date.now() + MAX_FUTURE_OFFSET_MS,
    {
      path: ['endTime'],
      error: () => translate('sprays.endsInFuture'),
    },
  );

export type SprayFields = z.input<typeof spraySchema>;
export type SprayValues = z.output<typeof spraySchema>;
export type SprayControl = Control<SprayFields, unknown, SprayValues>;
