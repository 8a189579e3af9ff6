import { useState } from 'react';

import {
  Button,
  ChipBar,
  EmptyState,
  ExportAction,
  IconButton,
  QueryView,
  RecordList,
  Row,
  Screen,
  SegmentedControl,
  Skeleton,
  SyncBadge,
} from '@/components';
import type { Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { countDaysBetween, joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { refetchTopics, usePagedList } from '@/core/queries';
import { formatSeason, getSeasonStart, PlotLoader } from '@/features/vineyard';

import { APPEARANCE } from '../appearance';
import type { SampleMeasure } from '../ripeness/ripeness-series';
import { plotSamplesQuery, usePlotRipeness } from '../ripeness/ripeness.api';
import { RipenessChart } from '../ripeness/RipenessChart';
import { describeSample } from '../ripeness/sugar-format';
import { SugarTargetChip } from '../ripeness/SugarTargetChip';
import { SugarUnitChip } from '../ripeness/SugarUnitChip';

const MEASURES: SampleMeasure[] = ['sugar', 'ph', 'acidity'];

export function PlotRipenessScreen() {
  const t = useTranslate();
  return (
    <PlotLoader title={t('ripeness.title')}>{(plot) => <PlotSamples plot={plot} />}</PlotLoader>
  );
}

function PlotSamples({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const result = usePagedList(plotSamplesQuery, plot.id);
  const addSample = () => navigation.navigate('SampleForm', { plotId: plot.id });

  return (
    <Screen
      title={t('ripeness.title')}
      subtitle={joinDetails(plot.name, plot.variety)}
      actions={
        <>
          {Boolean(result.data?.length) && (
            <ExportAction variant="iconButton" list="samples" filter={{ plotId: plot.id }} />
          )}
          <IconButton
            variant="primary"
            icon="add"
            label={t('ripeness.newSample')}
            onPress={addSample}
          />
        </>
      }
    >
      <RecordList
        result={{ ...result, refetch: () => refetchTopics(['sample']) }}
        items={
          result.data &&
          [...result.data].sort((left, right) => countDaysBetween(left.date, right.date))
        }
        getSection={({ date }) => ({
          title: t('lots.season', { season: formatSeason(getSeasonStart(plot.seasonStart, date)) }),
        })}
        header={
          result.data && <SeasonRipeness plotId={plot.id} hasSamples={result.data.length > 0} />
        }
        renderItem={(sample) => (
          <Row
            icon={APPEARANCE.sample.icon}
            iconColor={APPEARANCE.sample.color}
            title={formatter.formatDate(sample.date, 'withWeekday')}
            subtitle={joinDetails(describeSample(sample, t, formatter), sample.note)}
            badge={<SyncBadge recordId={sample.id} />}
            onPress={() => navigation.navigate('SampleForm', { sampleId: sample.id })}
          />
        )}
        emptyState={
          <EmptyState
            {...APPEARANCE.sample}
            title={t('ripeness.emptyTitle')}
            message={t('ripeness.emptyMessage')}
          >
            <Button icon="add" label={t('ripeness.addSample')} onPress={addSample} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

function SeasonRipeness({ plotId, hasSamples }: { plotId: string; hasSamples: boolean }) {
  const t = useTranslate();
  const [measure, setMeasure] = useState<SampleMeasure>('sugar');
  return (
    <QueryView
      isCompact
      result={usePlotRipeness(plotId)}
      skeleton={hasSamples && <Skeleton blockHeights={[48, 290]} rowCount={0} />}
    >
      {(ripeness) => (
        <>
          {hasSamples && (
            <>
              <SegmentedControl<SampleMeasure>
                options={MEASURES.map((value) => ({ value, label: t(`fields.sample.${value}`) }))}
                value={measure}
                onChange={setMeasure}
              />
              <RipenessChart ripeness={ripeness} measure={measure} />
            </>
          )}
          <ChipBar>
            <SugarTargetChip plotId={plotId} ripeness={ripeness} />
            <SugarUnitChip />
          </ChipBar>
        </>
      )}
    </QueryView>
  );
}
