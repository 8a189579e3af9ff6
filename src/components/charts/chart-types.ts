import type { ColorName } from '@/theme';

import type { ChartValue } from './chart-scale';

export interface ChartSeries {
  label: string;
  /** One value per evenly spaced point; `null` leaves a gap. */
  values: ChartValue[];
  color: ColorName;
  /** Defaults to `line`. `thin` suits a comparison and `dashed` a forecast. */
  style?: 'line' | 'area' | 'thin' | 'dashed' | 'bar';
}

/** A band between each point's minimum and maximum, so that a mean hides no spike. */
export interface ChartRange {
  label: string;
  minimums: ChartValue[];
  maximums: ChartValue[];
  color: ColorName;
}

/** A threshold; the side that is out of range is tinted. */
export interface ChartLimit {
  value: number;
  side: 'above' | 'below';
  label: string;
  /** Defaults to `error`. */
  color?: ColorName;
}

export interface ChartMarker {
  index: number;
  value: number;
  color: ColorName;
  label?: string;
}

export interface ChartData {
  series: ChartSeries[];
  range?: ChartRange;
  limits?: ChartLimit[];
  markers?: ChartMarker[];
}
