import type { TransportReport } from '@/core/api';
import { addDays, countDaysBetween } from '@/core/format';
import { buildDateLabels } from '@/features/vineyard';

import {
  buildTable,
  type ChartBlock,
  formatFraction,
  type ReportContent,
  type ReportContext,
} from './report-content';

const BREAKDOWNS = ['drivers', 'vehicles', 'customers'] as const;

const DAILY_CHARTS = [
  { field: 'distanceKm', titleKey: 'reports.transport.distance', unit: 'km', color: 'transport' },
  { field: 'deliveredCount', titleKey: 'reports.transport.deliveries', unit: '', color: 'primary' },
] as const;

function buildDailyCharts(
  { days, totals }: TransportReport,
  { t, formatter, period }: ReportContext,
): ChartBlock[] {
  const dates = Array.from({ length: countDaysBetween(period.from, period.to) + 1 }, (_, index) =>
    addDays(period.from, index),
  );
  const figuresByDate = new Map(days.map((day) => [day.id, day]));
  return DAILY_CHARTS.filter(({ field }) => totals[field] > 0).map(
    ({ field, titleKey, unit, color }) => ({
      kind: 'chart',
      title: t(titleKey),
      headline: formatter.formatNumber(totals[field], 0),
      unit,
      series: [
        {
          label: t(titleKey),
          values: dates.map((date) => figuresByDate.get(date)?.[field] ?? 0),
          color,
          style: 'bar',
        },
      ],
      axisLabels: buildDateLabels(dates, formatter),
      formatPoint: (index) => formatter.formatDate(addDays(period.from, index), 'withWeekday'),
      formatValue: (value) => `${formatter.formatNumber(value, 0)} ${unit}`,
    }),
  );
}

function buildBreakdown(
  report: TransportReport,
  breakdown: (typeof BREAKDOWNS)[number],
  { t, formatter }: ReportContext,
) {
  return buildTable(t(`reports.transport.${breakdown}.title`), report[breakdown].items, [
    {
      label: t(`reports.transport.${breakdown}.column`),
      getCell: ({ name, failureReasons }) => [
        name ?? t(`reports.transport.${breakdown}.none`),
        failureReasons.map(({ reason, count }) => `${reason} (${count})`).join(', '),
      ],
    },
    {
      label: t('reports.transport.trips'),
      isNumeric: true,
      getCell: (row) => formatter.formatNumber(row.tripCount),
    },
    {
      label: t('reports.transport.distance'),
      isNumeric: true,
      getCell: (row) => `${formatter.formatNumber(row.distanceKm, 0)} km`,
    },
    {
      label: t('reports.transport.stops'),
      isNumeric: true,
      getCell: (row) => formatter.formatNumber(row.stopCount),
    },
    {
      label: t('reports.transport.deliveries'),
      isNumeric: true,
      getCell: (row) => formatter.formatNumber(row.deliveredCount),
    },
    {
      label: t('reports.transport.failed'),
      isNumeric: true,
      getCell: (row) => formatter.formatNumber(row.failedCount),
    },
    {
      label: t('reports.transport.rate'),
      isNumeric: true,
      getCell: (row) => formatFraction(row.deliveryRate, formatter),
    },
  ]);
}

export function buildTransportContent(
  report: TransportReport,
  context: ReportContext,
): ReportContent | null {
  const { t, formatter } = context;
  const { totals } = report;
  if (totals.tripCount + totals.cancelledTripCount === 0) {
    return null;
  }
  const omittedCount = BREAKDOWNS.reduce((sum, name) => sum + report[name].omittedCount, 0);
  return {
    headline: {
      label: t('reports.transport.deliveryRate'),
      value: formatFraction(totals.deliveryRate, formatter),
      caption: t('reports.transport.deliveredOfAttempted', {
        delivered: formatter.formatNumber(totals.deliveredCount),
        attempted: formatter.formatNumber(totals.deliveredCount + totals.failedCount),
      }),
    },
    figures: [
      { label: t('reports.transport.trips'), value: formatter.formatNumber(totals.tripCount) },
      {
        label: t('reports.transport.distance'),
        value: formatter.formatNumber(totals.distanceKm, 0),
        unit: 'km',
      },
      { label: t('reports.transport.failed'), value: formatter.formatNumber(totals.failedCount) },
    ],
    blocks: [
      ...buildDailyCharts(report, context),
      totals.failureReasons.length > 0 && {
        kind: 'ranking',
        title: t('reports.transport.failureReasons'),
        color: 'error',
        bars: totals.failureReasons.map(({ reason, count }) => ({
          label: reason,
          value: count,
          total: totals.failedCount,
          text: formatter.formatNumber(count),
        })),
      },
      ...BREAKDOWNS.map((breakdown) => buildBreakdown(report, breakdown, context)),
    ],
    notes: [
      totals.untrackedTripCount > 0 &&
        t('reports.transport.untracked', { count: totals.untrackedTripCount }),
      totals.cancelledTripCount > 0 &&
        t('reports.transport.cancelled', { count: totals.cancelledTripCount }),
      omittedCount > 0 && t('reports.transport.omitted'),
    ],
  };
}
