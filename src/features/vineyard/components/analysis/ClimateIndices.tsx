import { Row, RowGroup, SectionTitle, Stack, Text } from '@/components';
import type { ClimateIndex, PlotAnalysis } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { formatSeason } from '../../season';

export function ClimateIndices({ analysis }: { analysis: PlotAnalysis }) {
  const t = useTranslate();
  return (
    <>
      <SectionTitle title={t('analysis.indices')} />
      <RowGroup>
        <IndexRow
          title={t('analysis.winkler')}
          index={analysis.winkler}
          previous={analysis.previousWinkler}
          analysis={analysis}
        />
        {analysis.huglin && (
          <IndexRow
            title={t('analysis.huglin')}
            index={analysis.huglin}
            previous={analysis.previousHuglin}
            analysis={analysis}
          />
        )}
      </RowGroup>
    </>
  );
}

interface IndexRowProps {
  title: string;
  index: ClimateIndex;
  previous: ClimateIndex | null;
  analysis: PlotAnalysis;
}

function IndexRow({ title, index, previous, analysis }: IndexRowProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const describeClass = ({ class: climateClass, missingDayCount }: ClimateIndex) =>
    joinDetails(
      climateClass && t(`analysis.classes.${climateClass}`),
      missingDayCount > 0 && t('analysis.missingDayCount', { count: missingDayCount }),
    );
  const periodLine = joinDetails(
    `${formatter.formatDate(index.startDate)} – ${formatter.formatDate(index.endDate)}`,
    index.value !== null && describeClass(index),
  );
  const previousLine =
    previous &&
    previous.value !== null &&
    joinDetails(
      `${formatSeason(analysis.seasonStart, -1)}: ${formatter.formatNumber(previous.value, 0)}`,
      describeClass(previous),
    );
  const emptyKey = index.startDate >= analysis.today ? 'analysis.notStarted' : 'weather.noData';

  return (
    <Row
      title={title}
      subtitle={previousLine ? `${periodLine}\n${previousLine}` : periodLine}
      trailing={
        <Stack gap="none" align="flex-end">
          {index.value !== null && (
            <Text variant="heading">{formatter.formatNumber(index.value, 0)}</Text>
          )}
          {!(index.isComplete && index.value !== null) && (
            <Text variant="caption" color="textSubtle">
              {t(index.value === null ? emptyKey : 'analysis.soFar')}
            </Text>
          )}
        </Stack>
      }
    />
  );
}
