/** A report as formatted data, from which both its screen and its PDF are drawn. */

import type { Figure } from '@/components';
import type { Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';
import type { useSensorFormatter } from '@/features/iot';
import type { ColorName } from '@/theme';

import { MISSING_VALUE } from '../document/blocks';
import type { DocumentChart, RankedBar } from '../document/charts';
import type { Period } from '../period/periods';

export interface ChartBlock extends DocumentChart {
  kind: 'chart';
  headline: string;
  /** Says what `headline` is, unless it is the total. */
  caption?: string;
  formatPoint(index: number): string;
  formatValue(value: number): string;
}

export interface RankingBlock {
  kind: 'ranking';
  title: string;
  color: ColorName;
  bars: RankedBar[];
}

/** A value, or a value followed by its details. `null` means that nothing was recorded. */
export type Cell = string | null | (string | null)[];

export interface TableBlock {
  kind: 'table';
  title: string;
  /** The first column names the row. */
  columns: { label: string; isNumeric?: boolean }[];
  rows: Cell[][];
}

export type ReportBlock = ChartBlock | RankingBlock | TableBlock;

export interface ReportContent {
  headline: Figure;
  figures: Figure[];
  /** A block without data is `false`. */
  blocks: (ReportBlock | false)[];
  /** What limits the figures, and their sources. */
  notes: (string | false)[];
}

export interface ReportContext {
  t: Translate;
  formatter: Formatter;
  sensorFormatter: ReturnType<typeof useSensorFormatter>;
  period: Period;
}

export function buildTable<Row>(
  title: string,
  rows: Row[],
  columns: (TableBlock['columns'][number] & { getCell(row: Row): Cell })[],
): TableBlock | false {
  return (
    rows.length > 0 && {
      kind: 'table',
      title,
      columns,
      rows: rows.map((row) => columns.map((column) => column.getCell(row))),
    }
  );
}

export function splitCell(cell: Cell | undefined): { text: string | null; details: string[] } {
  const [text = null, ...details] = [cell].flat();
  return { text, details: details.flatMap((detail) => detail || []) };
}

export function formatOptionalNumber(
  value: number | null | undefined,
  formatter: Formatter,
  fractionDigitCount = 0,
): string {
  return typeof value === 'number'
    ? formatter.formatNumber(value, fractionDigitCount, fractionDigitCount)
    : MISSING_VALUE;
}

/** Shows 100% only for a `fraction` of exactly 1. */
export function formatFraction(fraction: number | null, formatter: Formatter): string {
  if (fraction === null) {
    return MISSING_VALUE;
  }
  return `${formatter.formatNumber(fraction < 1 ? Math.min(fraction * 100, 99.9) : 100)}%`;
}
