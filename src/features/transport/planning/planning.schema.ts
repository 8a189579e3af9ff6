import * as z from 'zod';

import { StopKind } from '@/core/api';
import { createOptionalTextSchema, createTextSchema } from '@/core/forms';
import { translate } from '@/core/i18n';

import { weightSchema } from '../fleet/fleet.schema';
import { parseCoordinate } from '../geo/coordinate-text';
import type { PlannedStop } from '../trips/unsent-records';

export const MAX_STOP_COUNT = 200;

const coordinateSchema = z.string().transform((text, context) => {
  const coordinate = parseCoordinate(text);
  if (!coordinate) {
    context.addIssue({
      code: 'custom',
      message: translate(text.trim() ? 'stops.invalidCoordinates' : 'stops.pinRequired'),
    });
  }
  return coordinate ?? z.NEVER;
});

export const stopSchema = z.object({
  kind: z.enum(StopKind),
  address: createTextSchema(500),
  coordinate: coordinateSchema,
  customerId: z.string().nullable(),
  plotId: z.string().nullable(),
  loadKg: weightSchema,
  windowStartTime: z.string().nullable(),
  windowEndTime: z.string().nullable(),
  note: createOptionalTextSchema(2000),
});

export const tripSchema = z.object({
  customerId: z.string().nullable(),
  vehicleId: z.string().min(1),
  driverId: z.string().min(1),
  plannedDate: z.iso.date(),
  plannedStartTime: z.string().nullable(),
  plannedEndTime: z.string().nullable(),
  note: createOptionalTextSchema(2000),
  stops: z.array(z.custom<PlannedStop>()).min(1, { error: () => translate('errors.last_stop') }),
});

export type StopInput = z.input<typeof stopSchema>;
export type StopValues = z.output<typeof stopSchema>;
export type TripInput = z.input<typeof tripSchema>;
export type TripValues = z.output<typeof tripSchema>;
