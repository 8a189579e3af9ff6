import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { DeviceType, SeriesKind, SpeedUnit } from '@/core/api';
import { createNumberSchema, createOptionalTextSchema, createTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

export const DEFAULT_OFFLINE_TIMEOUT_MINUTES = 15;
const MAX_OFFLINE_TIMEOUT_MINUTES = 7 * 24 * 60;
const MAX_UNIT_LENGTH = 16;

const thresholdSchema = z
  .object({
    metric: createTextSchema(64),
    unit: createOptionalTextSchema(MAX_UNIT_LENGTH),
    min: createNumberSchema(z.number().nullable()),
    max: createNumberSchema(z.number().nullable()),
    /** Whether the form shows fields for `metric` and `unit`. It is not sent. */
    isCustom: z.boolean(),
  })
  .refine(({ min, max }) => min !== null || max !== null, {
    path: ['max'],
    error: () => translate('fieldErrors.limit_required'),
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: () => translate('fieldErrors.max_below_min'),
  })
  .transform(({ metric, unit, min, max }) => ({ metric, unit, min, max }));

/** Labels print a DevEUI with spaces, colons or hyphens between its bytes. */
const devEuiSchema = z
  .string()
  .transform((text) => text.replace(/[\s:-]/g, '').toUpperCase() || null)
  .refine((devEui) => devEui === null || /^[0-9A-F]{16}$/.test(devEui), {
    error: () => translate('iot.form.invalidDevEui'),
  });

export const deviceSchema = z.object({
  type: z.enum(DeviceType),
  name: createTextSchema(200),
  linkId: z.string().nullable(),
  groupName: createOptionalTextSchema(80),
  thresholds: z.array(thresholdSchema),
  offlineTimeoutMinutes: createNumberSchema(z.int().min(1).max(MAX_OFFLINE_TIMEOUT_MINUTES)),
  devEui: devEuiSchema,
  speedUnit: z.enum(SpeedUnit),
});

export type DeviceFormInput = z.input<typeof deviceSchema>;
export type DeviceFormValues = z.output<typeof deviceSchema>;
export type DeviceControl = Control<DeviceFormInput, unknown, DeviceFormValues>;

export const seriesSchema = z.object({
  kind: z.enum(SeriesKind),
  unit: z.string().trim().max(MAX_UNIT_LENGTH),
});
