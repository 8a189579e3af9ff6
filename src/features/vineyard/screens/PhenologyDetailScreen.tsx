import { useState } from 'react';

import {
  ActionMenu,
  ActionMenuItem,
  Button,
  DetailRow,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SyncBadge,
} from '@/components';
import type { PhenologyRecord, Plot } from '@/core/api';
import { Extensions, useAppNavigation, useRouteParams } from '@/core/features';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useDeleteRecord } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { RecordStageSheet } from '../components/phenology/RecordStageSheet';
import { PlotThumbnail } from '../components/PlotThumbnail';
import { StageCode } from '../components/StageCode';
import { usePlot } from '../hooks/use-plots';
import { phenologyMutations, phenologyRecordQuery } from '../phenology.api';
import { formatStage, getStageName, isNamedStage } from '../stages';
import { describePlot } from '../vineyard-format';

export function PhenologyDetailScreen() {
  const t = useTranslate();
  const result = useRecord(phenologyRecordQuery, useRouteParams<'PhenologyDetail'>().recordId);
  const plot = usePlot(result.data?.plotId).data;
  const editableRecord = result.data?.deleted ? undefined : result.data;
  const [isCorrecting, setIsCorrecting] = useState(false);

  return (
    <Screen
      title={t('entities.phenology')}
      subtitle={plot?.name}
      actions={editableRecord && <RecordMenu record={editableRecord} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result}>
          {(record) => <RecordDetails record={record} plot={plot} />}
        </QueryView>
      </ScrollContent>
      {editableRecord && plot && (
        <ScreenFooter>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('phenology.correct')}
            onPress={() => setIsCorrecting(true)}
          />
          {isCorrecting && (
            <RecordStageSheet
              plot={plot}
              record={editableRecord}
              onClose={() => setIsCorrecting(false)}
            />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

function RecordDetails({ record, plot }: { record: PhenologyRecord; plot: Plot | undefined }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const { bbch, date, percent, note } = record;

  return (
    <>
      {record.deleted && (
        <Notice color="textMuted" icon="trash-outline" message={t('phenology.deleted')} />
      )}
      <RowGroup>
        <Row
          leading={<StageCode bbch={bbch} />}
          title={getStageName(bbch, t)}
          subtitle={isNamedStage(bbch) ? t(`stages.descriptions.${bbch}`) : undefined}
          badge={<SyncBadge recordId={record.id} />}
        />
        <DetailRow
          label={t('fields.phenology.date')}
          value={formatter.formatDate(date, 'medium')}
        />
        <DetailRow label={t('fields.phenology.percent')} value={`${percent}%`} />
        {note !== null && <DetailRow label={t('fields.phenology.note')} value={note} />}
        {plot && (
          <Row
            leading={<PlotThumbnail plot={plot} size={44} />}
            title={plot.name}
            subtitle={describePlot(plot, formatter)}
            onPress={() => navigation.navigate('PlotDetail', { plotId: plot.id })}
          />
        )}
      </RowGroup>
      {!record.deleted && <Extensions point="phenologyDetail" props={{ record }} />}
    </>
  );
}

function RecordMenu({ record }: { record: PhenologyRecord }) {
  const t = useTranslate();
  const deleteRecord = useDeleteRecord(phenologyMutations, t('phenology.deleted'));
  const title = formatStage(record.bbch, t);

  return (
    <ActionMenu title={title} record={{ entity: 'phenology', recordId: record.id }}>
      <ActionMenuItem
        icon="trash-outline"
        label={t('actions.delete')}
        isDestructive
        onPress={() => deleteRecord(record.id, title)}
      />
    </ActionMenu>
  );
}
