import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  ActionMenu,
  ActionMenuItem,
  Button,
  Columns,
  Inline,
  Notice,
  Screen,
  ScreenFooter,
  ScrollContent,
  SectionTitle,
} from '@/components';
import type { Plot } from '@/core/api';
import { Extensions, useAppNavigation } from '@/core/features';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { refetchTopics } from '@/core/queries';
import { spacing, useIsNarrowLayout } from '@/theme';

import { SeasonGddCard } from '../components/detail/SeasonGddCard';
import { StageCard } from '../components/detail/StageCard';
import { StageTimeline } from '../components/detail/StageTimeline';
import { LocationPreview } from '../components/LocationPreview';
import { RecordStageSheet } from '../components/phenology/RecordStageSheet';
import { PlotLoader } from '../components/PlotLoader';
import { WeatherCard } from '../components/weather/WeatherCard';
import { usePlotArchive } from '../hooks/use-plot-archive';
import { useIsUnsentPlot, useStageRecords } from '../hooks/use-plots';
import { getSeasonStart, listSeasonRecords } from '../season';
import { getStageColor } from '../stages';
import { describePlot } from '../vineyard-format';

export function PlotDetailScreen() {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    <PlotLoader title={t('entities.plot')}>
      {(plot) => (
        <Screen
          isWide
          title={plot.name}
          subtitle={describePlot(plot, formatter)}
          actions={<PlotMenu plot={plot} />}
        >
          <PlotSections plot={plot} />
          <PlotFooter plot={plot} />
        </Screen>
      )}
    </PlotLoader>
  );
}

function PlotSections({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const today = useToday();
  const isUnsent = useIsUnsentPlot(plot.id);
  const { records } = useStageRecords(plot);
  const [currentRecord] = listSeasonRecords(records, plot, today);
  const hasWeather = !isUnsent && !plot.archived;

  return (
    <ScrollContent onRefresh={() => refetchTopics(['plot', 'phenology'])}>
      {plot.archived && (
        <Notice color="textMuted" icon="archive-outline" message={t('vineyard.archivedNotice')} />
      )}
      {isUnsent && (
        <Notice
          color="warning"
          icon="time-outline"
          title={t('sync.notSent')}
          message={t('vineyard.unsentNotice')}
        />
      )}
      <Extensions point="plotNotice" props={{ plot }} />
      <Columns
        start={
          <>
            <StageCard plot={plot} record={currentRecord} />
            {hasWeather && <WeatherCard plot={plot} />}
            {hasWeather && <Extensions point="plotAdvice" props={{ plot }} />}
            {records.length > 0 && (
              <StageTimeline
                plotId={plot.id}
                records={records}
                seasonStart={getSeasonStart(plot.seasonStart, today)}
              />
            )}
            {hasWeather && <SeasonGddCard plotId={plot.id} />}
          </>
        }
        end={
          <>
            <Extensions point="plotDetail" props={{ plot }} />
            <SectionTitle title={t('plotLocation.title')} />
            <LocationPreview location={plot} color={getStageColor(currentRecord?.bbch)} />
          </>
        }
      />
    </ScrollContent>
  );
}

function PlotMenu({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { archivePlot } = usePlotArchive(plot);

  return (
    <ActionMenu title={plot.name} record={{ entity: 'plot', recordId: plot.id }}>
      <ActionMenuItem
        icon="create-outline"
        label={t('actions.edit')}
        isDisabled={plot.archived}
        onPress={() => navigation.navigate('PlotForm', { plotId: plot.id })}
      />
      {!plot.archived && (
        <ActionMenuItem
          icon="archive-outline"
          label={t('vineyard.archive')}
          description={t('vineyard.archiveDescription')}
          isDestructive
          onPress={async () => (await archivePlot()) && navigation.goBack()}
        />
      )}
    </ActionMenu>
  );
}

function PlotFooter({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { restorePlot } = usePlotArchive(plot);
  const [isRecording, setIsRecording] = useState(false);
  const isUnsent = useIsUnsentPlot(plot.id);
  const isNarrow = useIsNarrowLayout();
  const mainIcon = plot.archived ? 'arrow-undo-outline' : 'add';

  return (
    <ScreenFooter>
      <Inline gap="sm" align="stretch">
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'analytics-outline'}
          label={t('analysis.title')}
          isDisabled={isUnsent}
          onPress={() => navigation.navigate('PlotAnalysis', { plotId: plot.id })}
          style={styles.secondaryAction}
        />
        <Button
          icon={isNarrow ? undefined : mainIcon}
          label={t(plot.archived ? 'vineyard.restore' : 'phenology.recordStage')}
          onPress={plot.archived ? restorePlot : () => setIsRecording(true)}
          style={styles.mainAction}
        />
      </Inline>
      {isRecording && <RecordStageSheet plot={plot} onClose={() => setIsRecording(false)} />}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  secondaryAction: { flexGrow: 1, paddingHorizontal: spacing.sm },
  mainAction: { flexGrow: 3, flexShrink: 1, paddingHorizontal: spacing.sm },
});
