import { useState } from 'react';

import {
  Button,
  EmptyState,
  ExportAction,
  IconButton,
  RecordList,
  Row,
  Screen,
  SyncBadge,
  Text,
} from '@/components';
import type { Plot } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { RecordStageSheet } from '../components/phenology/RecordStageSheet';
import { PlotLoader } from '../components/PlotLoader';
import { StageCode } from '../components/StageCode';
import { useStageRecords } from '../hooks/use-plots';
import { formatSeason, getSeasonStart } from '../season';
import { getStageName } from '../stages';

export function StageHistoryScreen() {
  const t = useTranslate();
  return (
    <PlotLoader title={t('phenology.history')}>{(plot) => <StageHistory plot={plot} />}</PlotLoader>
  );
}

function StageHistory({ plot }: { plot: Plot }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { result, records } = useStageRecords(plot);
  const [isRecording, setIsRecording] = useState(false);
  const recordButton = {
    icon: 'add',
    label: t('phenology.recordStage'),
    onPress: () => setIsRecording(true),
  } as const;

  return (
    <Screen
      title={t('phenology.history')}
      subtitle={plot.name}
      actions={
        records.length > 0 && (
          <>
            <ExportAction variant="iconButton" list="phenology" filter={{ plotId: plot.id }} />
            {!plot.archived && <IconButton variant="primary" {...recordButton} />}
          </>
        )
      }
    >
      <RecordList
        result={result}
        items={result.data && records}
        getSection={({ date }) => ({
          title: t('vineyard.season', {
            season: formatSeason(getSeasonStart(plot.seasonStart, date)),
          }),
        })}
        renderItem={({ id, bbch, date, percent, note }) => (
          <Row
            leading={<StageCode bbch={bbch} />}
            title={getStageName(bbch, t)}
            subtitle={joinDetails(t('phenology.percentOfPlants', { percent }), note)}
            trailing={null}
            badge={
              <SyncBadge recordId={id}>
                <Text variant="captionStrong" color="textMuted">
                  {formatter.formatDate(date)}
                </Text>
              </SyncBadge>
            }
            onPress={() => navigation.navigate('PhenologyDetail', { recordId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="mdi:sprout-outline"
            title={t('phenology.emptyTitle')}
            message={t('phenology.emptyMessage')}
          >
            {!plot.archived && <Button {...recordButton} />}
          </EmptyState>
        }
      />
      {isRecording && <RecordStageSheet plot={plot} onClose={() => setIsRecording(false)} />}
    </Screen>
  );
}
