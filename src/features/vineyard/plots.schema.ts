import * as z from 'zod';

import type { PlotGeometry } from '@/core/api';
import { parseNumber } from '@/core/format/parse-number';
import { type AppForm, createNumberSchema, createTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

export const MAX_AREA_HA = 10_000;

/** Degrees have no thousands, so `41.185` and `41,185` are the same value in every language. */
function createDegreesSchema(limit: number) {
  return z
    .string()
    .transform((text, context) => {
      const degrees = parseNumber(text.replace(',', '.'), '.');
      if (degrees === null && text.trim() !== '') {
        context.addIssue({ code: 'custom', message: translate('plotLocation.invalidDegrees') });
      }
      return degrees;
    })
    .pipe(z.number().min(-limit).max(limit));
}

export const plotSchema = z.object({
  name: createTextSchema(120),
  variety: z.string().trim().max(120),
  areaHa: createNumberSchema(z.number().positive().max(MAX_AREA_HA)),
  lat: createDegreesSchema(90),
  lon: createDegreesSchema(180),
  geometry: z.custom<PlotGeometry | null>(),
  /** `null` selects the default of the plot's hemisphere. */
  seasonStart: z.iso
    .date()
    .nullable()
    .transform((date) => date ?? undefined),
});

export type PlotFormState = AppForm<z.input<typeof plotSchema>, z.output<typeof plotSchema>>;
