import { EmptyState, RecordList, Text } from '@/components';
import { matchesSearch } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';

import { CopperRow } from './CopperRow';
import type { RegisterViewProps } from './register-views';
import { copperTotalsQuery } from './sprays.api';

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
