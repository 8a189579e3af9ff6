import type { LotTrace, Shipment, TracedTrip } from '@/core/api';
import type { RouteTarget } from '@/core/features';
import { countDaysBetween, type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';
import { formatLoad } from '@/features/transport';
import { formatStage } from '@/features/vineyard';
import type { ColorName, IconName } from '@/theme';

import { APPEARANCE } from '../appearance';
import { formatDose } from '../products/product-format';
import { describeSample, formatSugar } from '../ripeness/sugar-format';
import { getSprayTitle } from '../sprays/sprays.api';

export interface TraceEvent {
  key: string;
  date: string;
  icon: IconName;
  color: ColorName;
  title: string;
  lines: string[];
  route?: RouteTarget;
}

/** Lists what happened in the vineyard by date, up to and including the harvest. */
export function listTraceEvents(
  { lot, stages, sprays, unrecordedSprays, samples }: LotTrace,
  t: Translate,
  formatter: Formatter,
): TraceEvent[] {
  const events: TraceEvent[] = [
    ...stages.map(({ id, date, bbch }): TraceEvent => ({
      key: id,
      date,
      icon: 'mdi:sprout-outline',
      color: 'primary',
      title: formatStage(bbch, t),
      lines: [],
      route: ['PhenologyDetail', { recordId: id }],
    })),
    ...sprays.map((spray): TraceEvent => ({
      ...APPEARANCE.spray,
      key: spray.id,
      date: spray.date,
      title: getSprayTitle(spray),
      lines: [
        joinDetails(
          spray.products
            .map(({ dose, doseUnit }) => formatDose(dose, doseUnit, t, formatter))
            .join(' + '),
          spray.target,
        ),
        t('restrictions.harvestFrom', { date: formatter.formatDate(spray.harvestFrom) }),
      ],
      route: ['SprayDetail', { sprayId: spray.id }],
      ...(spray.harvestFrom > lot.date && { icon: 'flag-outline', color: 'error' }),
    })),
    ...unrecordedSprays.map(({ taskId, date, productNames }): TraceEvent => ({
      key: `${taskId}`,
      date,
      icon: 'alert-circle-outline',
      color: 'warning',
      title: t('trace.unrecordedSpray'),
      lines: [productNames.join(' + ') || t('trace.unknownProducts')],
      route: taskId ? ['TaskDetail', { taskId }] : undefined,
    })),
    ...samples.map((sample): TraceEvent => ({
      ...APPEARANCE.sample,
      key: sample.id,
      date: sample.date,
      title: t('entities.sample'),
      lines: [describeSample(sample, t, formatter)],
      route: ['PlotRipeness', { plotId: sample.plotId }],
    })),
    {
      ...APPEARANCE.lot,
      key: lot.id,
      date: lot.date,
      title: t('trace.harvested'),
      lines: [
        joinDetails(
          lot.plotName,
          formatLoad(formatter, lot.weightKg),
          formatSugar(lot.sugar, lot.sugarUnit, formatter),
        ),
      ],
      route: ['PlotDetail', { plotId: lot.plotId }],
    },
  ];
  return events.sort((left, right) => countDaysBetween(right.date, left.date));
}

export function getShipmentStatus({ status, kind }: Shipment, t: Translate): string {
  if (status === 'delivered') {
    return t(kind === 'pickup' ? 'stops.collected' : 'values.stop.status.delivered');
  }
  return joinDetails(t(`values.stop.kind.${kind}`), t(`values.stop.status.${status}`));
}

export function getTripDate({ startedAt, plannedDate }: TracedTrip, formatter: Formatter): string {
  return startedAt === null ? plannedDate : formatter.toDate(startedAt);
}
