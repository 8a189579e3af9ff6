import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ActiveFilter, Inline, ProgressBar, RecordList, Stack, Text } from '@/components';
import {
  compareNames,
  type Formatter,
  joinDetails,
  matchesSearch,
  useFormatter,
} from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { formatLoad } from '@/features/transport';
import { formatArea, formatSeason } from '@/features/vineyard';
import { spacing } from '@/theme';

import { yieldsQuery } from './lots.api';
import { NoLotsState } from './NoLotsState';
import { formatSugar } from '../ripeness/sugar-format';

interface YieldListProps {
  search: string;
  plotId: string | undefined;
  header: ReactNode;
  activeFilter: ActiveFilter | false;
}

export function formatYield(tonnesPerHa: number, formatter: Formatter): string {
  return `${formatter.formatNumber(tonnesPerHa, tonnesPerHa < 1 ? 2 : 1, 1)}\u00A0t/ha`;
}

/** Lists each season's plots by yield, the latest season first. */
export function YieldList({ search, plotId, ...list }: YieldListProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const result = useValueQuery(yieldsQuery, { plotId });
  const rows = (result.data ?? [])
    .filter(({ plotName, variety }) => matchesSearch(search, [plotName, variety]))
    .flatMap((plot) =>
      plot.seasons.map((season) => ({
        ...season,
        plot,
        id: `${plot.plotId} ${season.seasonStart}`,
        season: formatSeason(season.seasonStart),
      })),
    )
    .sort(
      (left, right) =>
        compareNames(right.season, left.season) || right.tonnesPerHa - left.tonnesPerHa,
    );
  const highestYield = rows.reduce((highest, row) => Math.max(highest, row.tonnesPerHa), 0);

  return (
    <RecordList
      {...list}
      result={result}
      items={rows}
      getSection={({ season }) => ({ title: t('lots.season', { season }) })}
      renderItem={({ plot, tonnesPerHa, weightKg, lotCount, meanSugar }) => (
        <Stack accessible style={styles.row}>
          <Inline>
            <Text variant="rowTitle" style={styles.name}>
              {plot.plotName}
            </Text>
            <Text variant="bodyStrong" color="ripening">
              {formatYield(tonnesPerHa, formatter)}
            </Text>
          </Inline>
          <ProgressBar fraction={tonnesPerHa / highestYield} color="ripening" />
          <Text variant="caption" color="textSubtle">
            {joinDetails(
              formatLoad(formatter, weightKg),
              formatArea(plot.areaHa, formatter),
              t('lots.count', { count: lotCount }),
              formatSugar(meanSugar, plot.sugarUnit, formatter),
            )}
          </Text>
        </Stack>
      )}
      emptyState={<NoLotsState />}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  name: { flex: 1 },
});
