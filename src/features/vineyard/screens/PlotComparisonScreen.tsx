import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipBar,
  Inline,
  ProgressBar,
  RecordList,
  Screen,
  Stack,
  Text,
  Touchable,
} from '@/components';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import {
  COMPARISON_METRICS,
  type ComparisonMetric,
  type RankedPlot,
  rankPlots,
} from '../comparison';
import { NoPlotsState } from '../components/list/NoPlotsState';
import { PlotThumbnail } from '../components/PlotThumbnail';
import { WeatherCredit } from '../components/weather/WeatherCredit';
import { usePlotList } from '../hooks/use-plots';
import { formatStageCode, getStageColor, getStageName } from '../stages';
import { describeDaysAhead, formatDegreeDays, formatRain } from '../vineyard-format';

export function PlotComparisonScreen() {
  const t = useTranslate();
  const [metric, setMetric] = useState<ComparisonMetric>('gdd');
  const result = usePlotList();
  const plots = result.data;
  const rows = useMemo(() => rankPlots(plots ?? [], metric), [plots, metric]);

  return (
    <Screen
      title={t('comparison.title')}
      subtitle={t('comparison.subtitle')}
      toolbar={
        <ChipBar>
          {COMPARISON_METRICS.map((option) => (
            <Chip
              key={option}
              label={t(`comparison.metrics.${option}`)}
              isSelected={option === metric}
              onPress={() => setMetric(option)}
            />
          ))}
        </ChipBar>
      }
    >
      <RecordList
        key={metric}
        result={result}
        items={rows}
        header={metric !== 'stage' && rows.length > 0 && <WeatherCredit />}
        renderItem={(row) => <ComparisonRow row={row} metric={metric} />}
        emptyState={<NoPlotsState />}
      />
    </Screen>
  );
}

function useRowAppearance({ plot, value }: RankedPlot, metric: ComparisonMetric) {
  const t = useTranslate();
  const formatter = useFormatter();
  if (value === null) {
    const detail = t(metric === 'stage' ? 'phenology.noStage' : 'weather.noData');
    return { text: '–', detail, color: 'textSubtle' } as const;
  }
  if (metric === 'stage') {
    const text = `BBCH ${formatStageCode(value)}`;
    return { text, detail: getStageName(value, t), color: getStageColor(value) };
  }
  const { daysAhead = null, missingDayCount = 0 } = plot.season ?? {};
  const detail = joinDetails(
    metric === 'gdd' && daysAhead !== null && describeDaysAhead(daysAhead, t),
    missingDayCount > 0 && t('analysis.missingDayCount', { count: missingDayCount }),
  );
  return metric === 'rainMm'
    ? ({ text: formatRain(value, formatter), detail, color: 'transport' } as const)
    : ({ text: formatDegreeDays(value, formatter), detail, color: 'primary' } as const);
}

function ComparisonRow({ row, metric }: { row: RankedPlot; metric: ComparisonMetric }) {
  const navigation = useAppNavigation();
  const { text, detail, color } = useRowAppearance(row, metric);
  const { plot, fraction } = row;
  return (
    <Touchable
      onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
      style={styles.row}
    >
      <PlotThumbnail plot={plot} size={48} />
      <Stack gap="xs" fills>
        <Inline wraps gap="xs" justify="space-between">
          <Text variant="rowTitle" style={styles.name}>
            {plot.name}
          </Text>
          <Text variant="bodyStrong">{text}</Text>
        </Inline>
        <ProgressBar fraction={fraction} color={color} />
        <Text variant="caption" color="textSubtle">
          {joinDetails(plot.variety, detail)}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
});
