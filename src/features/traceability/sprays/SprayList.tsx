import { useState } from 'react';

import {
  Badge,
  Button,
  Chip,
  ChipBar,
  EmptyState,
  ExportAction,
  RecordList,
  Row,
  SyncBadge,
  useDebouncedValue,
} from '@/components';
import type { Spray } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { APPEARANCE } from '../appearance';
import type { RegisterViewProps } from './register-views';
import { getSprayTitle, spraysQuery } from './sprays.api';
import { PlotChip } from '../components/PlotChip';
import { ProductChip } from '../products/ProductChip';

const MAX_NAMED_PLOT_COUNT = 2;

interface SprayListProps extends RegisterViewProps {
  plotId: string | null;
  onChangePlot(plotId: string | null): void;
}

export function SprayList({ search, onClearSearch, plotId, onChangePlot }: SprayListProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const [productId, setProductId] = useState<string | null>(null);
  const filter = {
    search: useDebouncedValue(search) || undefined,
    plotId: plotId ?? undefined,
    productId: productId ?? undefined,
  };
  const result = usePagedList(spraysQuery, filter, { keepsPreviousData: true });
  const hasFilter = Object.values(filter).some(Boolean);

  const clearFilters = () => {
    onChangePlot(null);
    setProductId(null);
    onClearSearch();
  };

  return (
    <RecordList
      result={result}
      items={
        result.data && [...result.data].sort((left, right) => right.sprayedAt - left.sprayedAt)
      }
      getSection={({ date }) => ({ title: formatter.formatDate(date, 'monthAndYear') })}
      header={
        (hasFilter || Boolean(result.data?.length)) && (
          <ChipBar>
            <PlotChip value={plotId} onChange={onChangePlot} />
            <ProductChip value={productId} onChange={setProductId} />
            <Chip
              icon="bar-chart-outline"
              label={t('sprays.report')}
              onPress={() => navigation.navigate('SprayReport', { plotId: filter.plotId })}
            />
            <ExportAction variant="chip" list="sprays" filter={filter} />
          </ChipBar>
        )
      }
      activeFilter={hasFilter && { search, onClear: clearFilters }}
      renderItem={(spray) => <SprayRow spray={spray} />}
      emptyState={
        <EmptyState
          {...APPEARANCE.spray}
          title={t('sprays.emptyTitle')}
          message={t('sprays.emptyMessage')}
        >
          <Button
            icon="add"
            label={t('sprays.record')}
            onPress={() => navigation.navigate('SprayForm')}
          />
        </EmptyState>
      }
    />
  );
}

function SprayRow({ spray }: { spray: Spray }) {
  const t = useTranslate();
  const formatter = useFormatter();
  const navigation = useAppNavigation();
  const now = useNow();
  const plotText =
    spray.plots.length > MAX_NAMED_PLOT_COUNT
      ? t('sprays.plotCount', { count: spray.plots.length })
      : spray.plots.map(({ plotName }) => plotName).join(', ');
  return (
    <Row
      icon={APPEARANCE.spray.icon}
      iconColor={APPEARANCE.spray.color}
      title={getSprayTitle(spray)}
      subtitle={joinDetails(formatter.formatDate(spray.date), plotText, spray.target)}
      trailing={null}
      badge={
        <SyncBadge recordId={spray.id}>
          {spray.noEntryUntil > now && (
            <Badge icon="hand-left-outline" color="error" label={t('restrictions.noEntry')} />
          )}
        </SyncBadge>
      }
      onPress={() => navigation.navigate('SprayDetail', { sprayId: spray.id })}
    />
  );
}
