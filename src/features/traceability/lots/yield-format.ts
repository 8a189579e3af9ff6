import type { Formatter } from '@/core/format';

export function formatYield(tonnesPerHa: number, formatter: Formatter): string {
  return `${formatter.formatNumber(tonnesPerHa, tonnesPerHa < 1 ? 2 : 1, 1)}\u00A0t/ha`;
}
