import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ActiveFilter, RecordList } from '@/components';
import { compareNames, joinDetails, matchesSearch, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { formatLoad } from '@/features/transport';
import { formatArea, formatSeason } from '@/features/vineyard';

import { yieldsQuery } from './lots.api';
import { NoLotsState } from './NoLotsState';
import { formatYield } from './yield-format';
import { ProgressRow } from '../components/ProgressRow';
import { formatSugar } from '../ripeness/sugar-format';

interface YieldListProps {
  search: string;
  plotId: string | undefined;
  header: ReactNode;
  activeFilter: ActiveFilter | false;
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
        <View accessible>
          <ProgressRow
            title={plot.plotName}
            value={formatYield(tonnesPerHa, formatter)}
            fraction={tonnesPerHa / highestYield}
            color="ripening"
            caption={joinDetails(
              formatLoad(formatter, weightKg),
              formatArea(plot.areaHa, formatter),
              t('lots.count', { count: lotCount }),
              formatSugar(meanSugar, plot.sugarUnit, formatter),
            )}
          />
        </View>
      )}
      emptyState={<NoLotsState />}
    />
  );
}
