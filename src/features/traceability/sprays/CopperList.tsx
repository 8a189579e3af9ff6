import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ChartCard,
  EmptyState,
  Inline,
  ProgressBar,
  RecordList,
  Sheet,
  Text,
  TimeSeriesChart,
  Touchable,
} from '@/components';
import type { CopperTotal } from '@/core/api';
import { joinDetails, matchesSearch, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { formatSeason } from '@/features/vineyard';
import { spacing } from '@/theme';

import type { RegisterViewProps } from './register-views';
import { copperTotalsQuery } from './sprays.api';
import { formatCopper } from '../products/product-format';

/** From this share of the limit on, one more average season would exceed it. */
const WARNING_FRACTION = 6 / 7;

export function CopperList({ search, onClearSearch }: RegisterViewProps) {
  const t = useTranslate();
  const result = useValueQuery(copperTotalsQuery, {});
  const totals = result.data
    ?.filter((total) => total.totalKgPerHa > 0 && matchesSearch(search, [total.plotName]))
    .map((total) => ({ ...total, id: total.plotId }))
    .sort((left, right) => right.totalKgPerHa - left.totalKgPerHa);

  return (
    <RecordList
      result={result}
      items={totals}
      header={
        Boolean(totals?.length) && (
          <Text variant="caption" color="textSubtle">
            {t('copper.explanation')}
          </Text>
        )
      }
      activeFilter={search !== '' && { search, onClear: onClearSearch }}
      renderItem={(total) => <CopperRow total={total} title={total.plotName} />}
      emptyState={
        <EmptyState
          icon="speedometer-outline"
          color="sensor"
          title={t('copper.emptyTitle')}
          message={t('copper.emptyMessage')}
        />
      }
    />
  );
}

/** A plot's total against the limit. It opens the amounts by season. */
export function CopperRow({ total, title }: { total: CopperTotal; title: string }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const [showsSeasons, setShowsSeasons] = useState(false);
  const { totalKgPerHa, limitKgPerHa, seasons } = total;
  const fraction = totalKgPerHa / limitKgPerHa;
  const colorWithinLimit = fraction >= WARNING_FRACTION ? 'warning' : 'sensor';
  const color = fraction > 1 ? 'error' : colorWithinLimit;
  const totalText = t('copper.total', {
    total: formatter.formatNumber(totalKgPerHa, 2),
    limit: formatCopper(limitKgPerHa, formatter),
  });
  const marginText = t(fraction > 1 ? 'copper.overLimit' : 'copper.remaining', {
    amount: formatCopper(Math.abs(limitKgPerHa - totalKgPerHa), formatter),
  });
  const seasonNames = seasons.map(({ seasonStart }) => formatSeason(seasonStart));

  return (
    <>
      <Touchable onPress={() => setShowsSeasons(true)} style={styles.row}>
        <Inline wraps gap="xs" justify="space-between">
          <Text variant="rowTitle">{title}</Text>
          <Text variant="bodyStrong" color={color}>
            {totalText}
          </Text>
        </Inline>
        <ProgressBar fraction={fraction} color={color} />
        <Text variant="caption" color={color === 'sensor' ? 'textSubtle' : color}>
          {marginText}
        </Text>
      </Touchable>
      <Sheet isOpen={showsSeasons} onClose={() => setShowsSeasons(false)} title={total.plotName}>
        <ChartCard
          title={t('copper.sevenSeasons')}
          value={formatter.formatNumber(totalKgPerHa, 2)}
          unit="kg/ha"
          caption={marginText}
        >
          <TimeSeriesChart
            summary={joinDetails(t('copper.sevenSeasons'), totalText)}
            series={[
              {
                label: t('fields.spray.copperKgPerHa'),
                values: seasons.map(({ kgPerHa }) => kgPerHa),
                color,
                style: 'bar',
              },
            ]}
            axisLabels={seasonNames.map((label, index) => ({ index, label }))}
            formatPoint={(index) => seasonNames[index] ?? ''}
            formatValue={(value) => formatCopper(value, formatter)}
          />
        </ChartCard>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
