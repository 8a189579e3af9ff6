import {
  type AxisLabel,
  buildAxis,
  type ChartData,
  ChartScale,
  type ChartSeries,
  type ChartValue,
  findRuns,
} from '@/components';
import { getFormatter } from '@/core/format';
import { type ColorName, lightColors } from '@/theme';

import { type Markup, markup } from './markup';

export interface DocumentChart extends Pick<ChartData, 'series' | 'range' | 'limits'> {
  title: string;
  unit?: string;
  /** Candidates for the time axis; every nth one is shown. */
  axisLabels: AxisLabel[];
}

export interface RankedBar {
  label: string;
  value: number;
  /** The value of a full bar. Defaults to the largest value. */
  total?: number;
  /** `value` with its unit. */
  text: string;
}

const PLOT = { left: 40, top: 12, width: 600, height: 120 };
const MAX_AXIS_LABEL_COUNT = 9;
const MAX_BAR_WIDTH = 28;

/** Returns the `x,y` coordinates of each run of `values` without a gap. */
function listRunPoints(values: ChartValue[], scale: ChartScale): string[][] {
  return findRuns(values).map(({ startIndex, endIndex }) =>
    values.slice(startIndex, endIndex + 1).map((value, offset) => {
      return `${scale.getX(startIndex + offset).toFixed(1)},${scale.getY(value ?? 0).toFixed(1)}`;
    }),
  );
}

function renderSeries({ values, color, style }: ChartSeries, scale: ChartScale): Markup {
  if (style === 'bar') {
    const path = values.map(
      (value, index) =>
        Boolean(value) && `M${scale.getX(index)},${scale.getY(0)}V${scale.getY(value ?? 0)}`,
    );
    const width = Math.min(scale.slotWidth * 0.7, MAX_BAR_WIDTH);
    return markup`<path d="${path}" stroke="${lightColors[color]}" stroke-width="${width}"/>`;
  }
  // Repeating the first point draws a run of one value as a dot.
  const path = listRunPoints(values, scale).map((points) => `M${points[0]}L${points.join(' ')}`);
  return markup`<path class="series ${style}" d="${path}" stroke="${lightColors[color]}"/>`;
}

function renderRange(
  { minimums, maximums, color }: NonNullable<ChartData['range']>,
  scale: ChartScale,
): Markup {
  const lowerRuns = listRunPoints(minimums, scale);
  const path = listRunPoints(maximums, scale).map(
    (points, index) => `M${[...points, ...(lowerRuns[index] ?? []).reverse()].join(' ')}Z`,
  );
  return markup`<path d="${path}" fill="${lightColors[color]}" fill-opacity="0.16"/>`;
}

/** Draws the data of a `TimeSeriesChart` as SVG. */
export function renderChart({
  title,
  unit,
  series,
  range,
  limits = [],
  axisLabels,
}: DocumentChart): Markup {
  const axis = buildAxis([
    ...series.flatMap(({ values, style }) => (style === 'bar' ? [0, ...values] : values)),
    ...(range ? [...range.minimums, ...range.maximums] : []),
    ...limits.map(({ value }) => value),
  ]);
  const pointCount = Math.max(0, ...series.map(({ values }) => values.length));
  const scale = new ChartScale(axis, pointCount, PLOT.width, PLOT.height);
  const labelStep = Math.ceil(axisLabels.length / MAX_AXIS_LABEL_COUNT);

  const gridLines = axis.ticks.map(
    (tick) => markup`
      <path class="grid" d="M0,${scale.getY(tick)}H${PLOT.width}"/>
      <text x="-8" y="${scale.getY(tick) + 3}" text-anchor="end">${getFormatter().formatNumber(tick, 4)}</text>`,
  );
  const limitLines = limits.map(
    ({ value, label }) => markup`
      <path class="limit" d="M0,${scale.getY(value)}H${PLOT.width}"/>
      <text class="limit" x="4" y="${scale.getY(value) - 3}">${label}</text>`,
  );
  const timeLabels = axisLabels
    .filter((_, position) => position % labelStep === 0)
    .map(
      ({ index, label }) =>
        markup`<text x="${scale.getX(index)}" y="${PLOT.height + 16}" text-anchor="middle">${label}</text>`,
    );
  const legend = [...series, ...(range ? [range] : [])].map(
    (item) =>
      markup`<span><i style="background: ${lightColors[item.color]}; opacity: ${item === range ? 0.25 : 1}"></i>${item.label}</span>`,
  );
  return markup`
    <figure>
      <figcaption><h3>${title} <em>${unit}</em></h3>${legend.length > 1 && legend}</figcaption>
      <svg role="img" aria-label="${title}" viewBox="${-PLOT.left} ${-PLOT.top} ${PLOT.left + PLOT.width + 12} ${PLOT.top + PLOT.height + 20}">
        ${gridLines}${range && renderRange(range, scale)}${series.map((item) => renderSeries(item, scale))}${limitLines}${timeLabels}
      </svg>
    </figure>`;
}

export function getBarFraction({ value, total }: RankedBar, bars: RankedBar[]): number {
  return value / (total ?? Math.max(...bars.map((bar) => bar.value))) || 0;
}

export function renderRanking(title: string, bars: RankedBar[], color: ColorName): Markup {
  const rows = bars.map(
    (bar) => markup`
      <span>${bar.label}</span>
      <div><i style="width: ${100 * getBarFraction(bar, bars)}%; background: ${lightColors[color]}"></i></div>
      <strong>${bar.text}</strong>`,
  );
  return markup`<figure><figcaption><h3>${title}</h3></figcaption><div class="ranking">${rows}</div></figure>`;
}
