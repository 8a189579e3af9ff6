import type { HarvestFigures, PlotReport, TaskFigures, VineyardReport } from '@/core/api';
import { joinDetails } from '@/core/format';
import {
  buildDateLabels,
  formatArea,
  formatRain,
  formatStage,
  GDD_UNIT,
  SUGAR_SYMBOLS,
} from '@/features/vineyard';

import {
  buildTable,
  type ChartBlock,
  formatOptionalNumber,
  type ReportContent,
  type ReportContext,
} from './report-content';
import { formatPeriod } from '../period/periods';

function describeGddDifference(difference: number | null, { t, formatter }: ReportContext) {
  if (difference === null) {
    return undefined;
  }
  const sign = Math.round(difference) < 0 ? '−' : '+';
  return t('reports.vineyard.againstLastYear', {
    difference: sign + formatter.formatNumber(Math.abs(difference), 0),
  });
}

function formatDoneTasks(tasks: TaskFigures[]): string {
  const sumField = (field: 'doneCount' | 'taskCount') =>
    tasks.reduce((sum, figures) => sum + figures[field], 0);
  return `${sumField('doneCount')}/${sumField('taskCount')}`;
}

function buildWeatherCharts(
  { days, gdd, rainMm }: VineyardReport,
  { t, formatter }: ReportContext,
): (ChartBlock | false)[] {
  const dates = days.map(({ date }) => date);
  const timeAxis = {
    kind: 'chart',
    axisLabels: buildDateLabels(dates, formatter),
    formatPoint: (index: number) => formatter.formatDate(dates[index] ?? ''),
  } as const;
  const gddSeries: ChartBlock['series'] = [
    {
      label: t('reports.vineyard.thisPeriod'),
      values: days.map((day) => day.cumulativeGdd),
      color: 'primary',
      style: 'area',
    },
    {
      label: t('reports.vineyard.yearBefore'),
      values: days.map((day) => day.previousCumulativeGdd),
      color: 'textSubtle',
      style: 'thin',
    },
  ];
  return [
    gdd !== null && {
      ...timeAxis,
      title: t('reports.vineyard.gddChart'),
      headline: formatter.formatNumber(gdd, 0),
      unit: GDD_UNIT,
      series: gddSeries.filter(({ values }) => values.some((value) => value !== null)),
      formatValue: (value) => `${formatter.formatNumber(value)} ${GDD_UNIT}`,
    },
    rainMm !== null && {
      ...timeAxis,
      title: t('reports.vineyard.rain'),
      headline: formatter.formatNumber(rainMm, 0),
      unit: 'mm',
      series: [
        {
          label: t('reports.vineyard.rain'),
          values: days.map((day) => day.rainMm),
          color: 'transport',
          style: 'bar',
        },
      ],
      formatValue: (value) => formatRain(value, formatter),
    },
  ];
}

function buildPlotTable(plots: PlotReport[], { t, formatter }: ReportContext) {
  return buildTable(t('reports.vineyard.byPlot'), plots, [
    {
      label: t('reports.plot'),
      getCell: (plot) => [plot.name, joinDetails(plot.variety, formatArea(plot.areaHa, formatter))],
    },
    {
      label: t('reports.vineyard.gddColumn'),
      isNumeric: true,
      getCell: ({ weather }) => formatOptionalNumber(weather.gdd, formatter),
    },
    {
      label: t('reports.vineyard.rain'),
      isNumeric: true,
      getCell: ({ weather: { rainMm } }) =>
        rainMm === null ? null : formatRain(rainMm, formatter),
    },
    {
      label: t('reports.vineyard.temperature'),
      isNumeric: true,
      getCell: ({ weather: { tMin, tMax } }) =>
        tMin === null || tMax === null
          ? null
          : `${formatter.formatNumber(tMin, 1, 1)} / ${formatter.formatNumber(tMax, 1, 1)}`,
    },
    {
      label: t('reports.vineyard.tasksDone'),
      isNumeric: true,
      getCell: ({ tasks }) => (tasks.length > 0 ? formatDoneTasks(tasks) : null),
    },
    {
      label: t('reports.sprays.count'),
      isNumeric: true,
      getCell: (plot) => formatter.formatNumber(plot.sprayCount),
    },
    {
      label: t('reports.sprays.copper'),
      isNumeric: true,
      getCell: (plot) => `${formatter.formatNumber(plot.copperKgPerHa, 2)} kg/ha`,
    },
  ]);
}

function buildStageTable(plots: PlotReport[], { t, formatter }: ReportContext) {
  const observedPlots = plots.filter(({ stages }) => stages.length > 0);
  return buildTable(t('reports.vineyard.stages'), observedPlots, [
    { label: t('reports.plot'), getCell: (plot) => [plot.name, plot.variety] },
    {
      label: t('reports.vineyard.firstObserved'),
      getCell: ({ stages }) =>
        stages
          .map(({ bbch, date }) => `${formatStage(bbch, t)} (${formatter.formatDate(date)})`)
          .join('\n'),
    },
  ]);
}

function buildHarvestTable({ plots, sugarUnit }: VineyardReport, { t, formatter }: ReportContext) {
  const harvests = plots.flatMap(({ name, harvest }) => (harvest ? { ...harvest, name } : []));
  return buildTable<HarvestFigures & { name: string }>(t('reports.vineyard.harvest'), harvests, [
    {
      label: t('reports.plot'),
      getCell: ({ name, firstDate, lastDate }) => [
        name,
        formatPeriod({ from: firstDate, to: lastDate }, formatter),
      ],
    },
    {
      label: t('reports.vineyard.weight'),
      isNumeric: true,
      getCell: ({ weightKg }) => `${formatter.formatNumber(weightKg, 0)} kg`,
    },
    {
      label: t('reports.vineyard.yield'),
      isNumeric: true,
      getCell: ({ tonnesPerHa }) => `${formatter.formatNumber(tonnesPerHa, 2)} t/ha`,
    },
    {
      label: t('reports.vineyard.sugar'),
      isNumeric: true,
      getCell: ({ meanSugar }) =>
        meanSugar === null
          ? null
          : `${formatter.formatNumber(meanSugar)} ${SUGAR_SYMBOLS[sugarUnit]}`,
    },
  ]);
}

export function buildVineyardContent(
  report: VineyardReport,
  context: ReportContext,
): ReportContent | null {
  const { t, formatter } = context;
  const { plots, harvest, missingDayCount } = report;
  const tasks = report.tasks.filter(({ taskCount }) => taskCount > 0);
  if (plots.length === 0) {
    return null;
  }
  return {
    headline: {
      label: t('reports.vineyard.gddColumn'),
      value: formatOptionalNumber(report.gdd, formatter),
      unit: GDD_UNIT,
      caption:
        report.gdd === null
          ? t('reports.vineyard.noWeather')
          : describeGddDifference(report.gddDifference, context),
    },
    figures: [
      { label: t('fields.plot.areaHa'), value: formatter.formatNumber(report.areaHa), unit: 'ha' },
      { label: t('reports.sprays.count'), value: formatter.formatNumber(report.sprayCount) },
      harvest
        ? {
            label: t('reports.vineyard.harvest'),
            value: formatter.formatNumber(harvest.weightKg / 1000),
            unit: 't',
          }
        : { label: t('reports.vineyard.tasksDone'), value: formatDoneTasks(tasks) },
    ],
    blocks: [
      ...buildWeatherCharts(report, context),
      tasks.length > 0 && {
        kind: 'ranking',
        title: t('reports.vineyard.tasksDone'),
        color: 'primary',
        bars: tasks.map((figures) => ({
          label: t(`values.task.type.${figures.type}`),
          value: figures.doneCount,
          total: figures.taskCount,
          text: formatDoneTasks([figures]),
        })),
      },
      buildPlotTable(plots, context),
      buildHarvestTable(report, context),
      buildStageTable(plots, context),
    ],
    notes: [
      missingDayCount > 0 && t('reports.vineyard.missingDays', { count: missingDayCount }),
      plots.length > 1 && t('reports.vineyard.weighting'),
      t('weather.credit'),
    ],
  };
}
