import {
  ActionMenu,
  ActionMenuItem,
  CacheAge,
  DetailRow,
  FiguresCard,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionTitle,
  SyncBadge,
  Text,
} from '@/components';
import type { Spray } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useDeleteRecord } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { formatArea } from '@/features/vineyard';
import { requestConfirmation } from '@/store';

import { RecordScreen } from '../components/RecordScreen';
import { describeIntervals, formatCopper, formatDose } from '../products/product-format';
import { getSprayTitle, sprayMutations, sprayQuery } from '../sprays/sprays.api';

export function SprayDetailScreen() {
  const t = useTranslate();
  const result = useRecord(sprayQuery, useRouteParams<'SprayDetail'>().sprayId);
  return (
    <RecordScreen title={t('entities.spray')} result={result}>
      {(spray) => (
        <Screen
          title={getSprayTitle(spray)}
          subtitle={t('entities.spray')}
          actions={<SprayMenu spray={spray} />}
        >
          <ScrollContent onRefresh={result.refetch}>
            <CacheAge result={result} />
            <SpraySummary spray={spray} />
            <SprayEntries spray={spray} />
            <SprayDetails spray={spray} />
          </ScrollContent>
        </Screen>
      )}
    </RecordScreen>
  );
}

function SpraySummary({ spray }: { spray: Spray }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const times = [spray.startedAt, spray.sprayedAt].flatMap((instant) =>
    instant === null ? [] : formatter.formatTime(instant),
  );
  return (
    <FiguresCard
      headline={{
        label: t('sprays.applied'),
        value: formatter.formatDate(spray.date, 'medium'),
        caption: joinDetails(
          times.join('–'),
          formatArea(
            spray.plots.reduce((sum, { areaHa }) => sum + areaHa, 0),
            formatter,
          ),
        ),
      }}
      figures={[
        {
          label: t('sprays.earliestEntry'),
          value: formatter.formatDateTime(spray.noEntryUntil),
        },
        {
          label: t('sprays.earliestHarvest'),
          value: formatter.formatDate(spray.harvestFrom, 'medium'),
        },
      ]}
    />
  );
}

function SprayEntries({ spray }: { spray: Spray }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle title={t('fields.spray.products')} />
      <RowGroup>
        {spray.products.map((product) => (
          <Row
            key={product.productId}
            title={product.name}
            subtitle={[
              joinDetails(product.activeSubstance, product.authorisationNumber),
              describeIntervals(product, t),
            ]
              .filter(Boolean)
              .join('\n')}
            trailing={null}
            badge={
              <Text variant="bodyStrong" color="sensor">
                {formatDose(product.dose, product.doseUnit, t, formatter)}
              </Text>
            }
            onPress={() => navigation.navigate('ProductDetail', { productId: product.productId })}
          />
        ))}
      </RowGroup>
      <SectionTitle title={t('fields.spray.plots')} />
      <RowGroup>
        {spray.plots.map(({ plotId, plotName, areaHa, bbch, parcelReference }) => (
          <Row
            key={plotId}
            icon="leaf-outline"
            title={plotName}
            subtitle={joinDetails(
              formatArea(areaHa, formatter),
              bbch !== null && `BBCH ${bbch}`,
              parcelReference,
            )}
            onPress={() => navigation.navigate('PlotDetail', { plotId })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function SprayDetails({ spray }: { spray: Spray }) {
  const t = useTranslate();
  const formatter = useFormatter();
  return (
    <RowGroup>
      <DetailRow
        label={t('fields.spray.operatorName')}
        value={spray.operatorName}
        trailing={<SyncBadge recordId={spray.id} />}
      />
      {spray.target !== null && <DetailRow label={t('fields.spray.target')} value={spray.target} />}
      {spray.copperKgPerHa > 0 && (
        <DetailRow
          label={t('fields.spray.copperKgPerHa')}
          value={formatCopper(spray.copperKgPerHa, formatter)}
        />
      )}
      {spray.note !== null && <DetailRow label={t('fields.spray.note')} value={spray.note} />}
    </RowGroup>
  );
}

function SprayMenu({ spray }: { spray: Spray }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord(sprayMutations, t('sprays.deleted'));
  const title = getSprayTitle(spray);

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('sprays.deleteTitle'),
      message: t('sprays.deleteMessage'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(spray.id, title);
    }
  };

  return (
    <ActionMenu title={title} record={{ entity: 'spray', recordId: spray.id }}>
      <ActionMenuItem
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('SprayForm', { sprayId: spray.id })}
      />
      <ActionMenuItem
        icon="trash-outline"
        label={t('actions.delete')}
        isDestructive
        onPress={confirmDeletion}
      />
    </ActionMenu>
  );
}
