/** Describes the objects that occur in audit diffs, alone or as items of an array. */

import * as z from 'zod';

import { type Formatter, joinDetails } from '@/core/format';
import { translate } from '@/core/i18n';

import { getEnumLabel, getMetricLabel } from './labels';

export const MAX_FRACTION_DIGITS = 6;

interface DescriptionContext {
  formatter: Formatter;
  getName(recordId: string): string;
}

type ObjectDescriber = (value: unknown, context: DescriptionContext) => string | undefined;

/** Entries are never migrated, so an old one may hold an object that does not match `schema`. */
function defineDescriber<Value>(
  schema: z.ZodType<Value>,
  describeValue: (value: Value, context: DescriptionContext) => string,
): ObjectDescriber {
  return (value, context) => {
    const result = schema.safeParse(value);
    return result.success ? describeValue(result.data, context) : undefined;
  };
}

const describeOutline = defineDescriber(
  z.object({ coordinates: z.array(z.array(z.array(z.unknown()))) }),
  ({ coordinates }) =>
    translate('audit.values.outline', {
      // A GeoJSON ring repeats its first position at the end.
      count: coordinates.flat().reduce((sum, ring) => sum + ring.length - 1, 0),
    }),
);

const describeThreshold = defineDescriber(
  z.object({
    metric: z.string(),
    min: z.number().nullish(),
    max: z.number().nullish(),
    unit: z.string().nullish(),
  }),
  ({ metric, min, max, unit }, { formatter }) => {
    const describeLimit = (bound: 'min' | 'max', limit: number | null | undefined) =>
      typeof limit === 'number' &&
      translate(`audit.values.${bound}`, {
        limit: `${formatter.formatNumber(limit, MAX_FRACTION_DIGITS)} ${unit ?? ''}`.trim(),
      });
    return joinDetails(
      getMetricLabel(metric),
      describeLimit('min', min),
      describeLimit('max', max),
    );
  },
);

const describeCreator = defineDescriber(
  z.object({ userId: z.string() }),
  ({ userId }, { getName }) => getName(userId),
);

const describeStopResult = defineDescriber(
  z.object({ address: z.string(), status: z.string(), failReason: z.string().nullish() }),
  ({ address, status, failReason }) =>
    joinDetails(address, getEnumLabel('stop', 'status', status), failReason),
);

const describePlannedProduct = defineDescriber(
  z.object({ productId: z.string(), dose: z.number().nullish() }),
  ({ productId, dose }, { formatter, getName }) =>
    joinDetails(
      getName(productId),
      typeof dose === 'number' &&
        translate('audit.values.dose', { dose: formatter.formatNumber(dose, MAX_FRACTION_DIGITS) }),
    ),
);

const describeSprayedProduct = defineDescriber(
  z.object({ name: z.string(), dose: z.number(), doseUnit: z.string() }),
  ({ name, dose, doseUnit }, { formatter }) =>
    joinDetails(
      name,
      `${formatter.formatNumber(dose, MAX_FRACTION_DIGITS)} ${getEnumLabel('product', 'doseUnit', doseUnit)}`,
    ),
);

const describeSprayedPlot = defineDescriber(
  z.object({ plotName: z.string(), areaHa: z.number() }),
  ({ plotName, areaHa }, { formatter }) =>
    joinDetails(plotName, `${formatter.formatNumber(areaHa, MAX_FRACTION_DIGITS)} ha`),
);

/** By `<entity>.<field>`. */
export const OBJECT_DESCRIBERS: Partial<Record<string, ObjectDescriber>> = {
  'company.membership': describeCreator,
  'device.thresholds': describeThreshold,
  'plot.geometry': describeOutline,
  'spray.plots': describeSprayedPlot,
  'spray.products': describeSprayedProduct,
  'stop_report.results': describeStopResult,
  'task.plannedProducts': describePlannedProduct,
};
