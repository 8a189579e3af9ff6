import { StyleSheet } from 'react-native';

import {
  ActionMenu,
  ActionMenuItem,
  Button,
  FiguresCard,
  Columns,
  Inline,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  SectionTitle,
} from '@/components';
import type { Lot, LotTrace } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useDeleteRecord, useEntityWrites } from '@/core/offline';
import { type QueryResult, refetchTopics, useRecord, useValueQuery } from '@/core/queries';
import { MISSING_VALUE } from '@/features/reports';
import { formatLoad, TRUCK_ICON } from '@/features/transport';
import { usePermission } from '@/store';

import { getUnallocatedWeight } from '../allocations/allocations.api';
import { RECALL_ICON } from '../appearance';
import { RecordScreen } from '../components/RecordScreen';
import { EarlyHarvestNotice } from '../early-harvest/EarlyHarvestNotice';
import { getLotTitle, lotMutations, lotQuery, traceQuery } from '../lots/lots.api';
import { useCanPublish } from '../origin/use-can-publish';
import { formatSugar } from '../ripeness/sugar-format';
import { TracedTrips } from '../trace/TracedTrips';
import { TraceTimeline } from '../trace/TraceTimeline';
import { useShareTrace } from '../trace/use-share-trace';

export function LotDetailScreen() {
  const t = useTranslate();
  const { lotId } = useRouteParams<'LotDetail'>();
  const isUnsent = useEntityWrites('lot').some(
    (write) => write.isCreate && write.recordId === lotId,
  );
  const trace = useValueQuery(traceQuery, lotId, { isEnabled: !isUnsent });
  const canSeeTrips = usePermission('manage_transport');

  return (
    <RecordScreen title={t('entities.lot')} result={useRecord(lotQuery, lotId)}>
      {(lot) => (
        <Screen
          isWide={canSeeTrips}
          title={getLotTitle(lot)}
          subtitle={t('entities.lot')}
          actions={<LotMenu lot={lot} />}
        >
          <ScrollContent onRefresh={() => refetchTopics(['lot'])}>
            <Columns
              start={
                <>
                  <LotSummary lot={lot} isUnsent={isUnsent} />
                  {!isUnsent && <VineyardTrace lot={lot} result={trace} />}
                </>
              }
              end={trace.data?.trips && <TracedTrips trips={trace.data.trips} />}
            />
          </ScrollContent>
          <LotFooter lot={lot} trace={trace.data} />
        </Screen>
      )}
    </RecordScreen>
  );
}

function LotSummary({ lot, isUnsent }: { lot: Lot; isUnsent: boolean }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const canPublish = useCanPublish();
  const lotId = lot.id;
  const figures = [
    { label: t('fields.lot.date'), value: formatter.formatDate(lot.date, 'medium') },
    {
      label: t('fields.lot.sugar'),
      value: formatSugar(lot.sugar, lot.sugarUnit, formatter) ?? MISSING_VALUE,
    },
    ...(lot.allocated
      ? [
          {
            label: t('allocations.unassigned'),
            value: formatLoad(formatter, getUnallocatedWeight(lot, 'delivery')),
          },
        ]
      : []),
  ];

  return (
    <>
      {isUnsent && (
        <Notice
          color="warning"
          icon="time-outline"
          title={t('sync.notSent')}
          message={t('lots.unsentNotice')}
        />
      )}
      <EarlyHarvestNotice harvest={lot} onEdit={() => navigation.navigate('LotForm', { lotId })} />
      <FiguresCard
        headline={{
          label: joinDetails(lot.plotName, lot.variety),
          value: formatLoad(formatter, lot.weightKg),
          caption: lot.note ?? undefined,
        }}
        figures={figures}
      />
      {!isUnsent && (canPublish || lot.publicUrl !== null) && (
        <RowGroup>
          <Row
            icon="qr-code-outline"
            title={t('origin.title')}
            subtitle={t(lot.publicUrl ? 'origin.publishedHint' : 'origin.unpublishedHint')}
            onPress={() => navigation.navigate('LotOrigin', { lotId })}
          />
        </RowGroup>
      )}
    </>
  );
}

function VineyardTrace({ lot, result }: { lot: Lot; result: QueryResult<LotTrace> }) {
  const t = useTranslate();
  return (
    <>
      <SectionTitle title={t('trace.title')} />
      <QueryView result={result}>
        {(trace) => <TraceTimeline trace={{ ...trace, lot }} />}
      </QueryView>
    </>
  );
}

function LotMenu({ lot }: { lot: Lot }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord(lotMutations, t('lots.deleted'));
  const isAllocated = Boolean(lot.allocated?.deliveryKg || lot.allocated?.pickupKg);
  const title = getLotTitle(lot);
  return (
    <ActionMenu title={title} record={{ entity: 'lot', recordId: lot.id }}>
      <ActionMenuItem
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('LotForm', { lotId: lot.id })}
      />
      <ActionMenuItem
        icon={RECALL_ICON}
        label={t('recall.title')}
        description={t('recall.forPlot')}
        onPress={() => navigation.navigate('Recall', { plotId: lot.plotId })}
      />
      <ActionMenuItem
        icon="trash-outline"
        label={t('actions.delete')}
        description={isAllocated ? t('errors.lot_allocated') : undefined}
        isDestructive
        isDisabled={isAllocated}
        onPress={() => deleteRecord(lot.id, title)}
      />
    </ActionMenu>
  );
}

function LotFooter({ lot, trace }: { lot: Lot; trace: LotTrace | undefined }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAllocate = usePermission('manage_transport');
  const { shareTrace, isSharing } = useShareTrace();
  return (
    <ScreenFooter>
      <Inline gap="sm" align="stretch">
        <Button
          variant="secondary"
          icon="share-outline"
          label={t(canAllocate ? 'trace.pdf' : 'trace.sharePdf')}
          isBusy={isSharing}
          isDisabled={!trace}
          onPress={() => trace && shareTrace({ ...trace, lot })}
          style={!canAllocate && styles.mainAction}
        />
        {canAllocate && (
          <Button
            icon={TRUCK_ICON}
            label={t('allocations.assignToTrip')}
            onPress={() => navigation.navigate('LotAllocationForm', { lotId: lot.id })}
            style={styles.mainAction}
          />
        )}
      </Inline>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
