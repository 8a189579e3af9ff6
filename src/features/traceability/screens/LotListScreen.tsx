import { useState } from 'react';

import {
  Chip,
  ChipBar,
  ExportAction,
  IconButton,
  RecordList,
  Screen,
  SegmentedControl,
  useDebouncedValue,
  useHeaderSearch,
} from '@/components';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { countDaysBetween } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { RECALL_ICON } from '../appearance';
import { PlotChip } from '../components/PlotChip';
import { LotRow } from '../lots/LotRow';
import { lotsQuery } from '../lots/lots.api';
import { NoLotsState } from '../lots/NoLotsState';
import { YieldList } from '../lots/YieldList';

const VIEWS = ['lots', 'yield'] as const;

export function LotListScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const search = useHeaderSearch(t('actions.search'));
  const [view, setView] = useState<(typeof VIEWS)[number]>('lots');
  const [plotId, setPlotId] = useState(useRouteParams<'Lots'>().plotId);
  const [showsFlaggedOnly, setShowsFlaggedOnly] = useState(false);
  const filter = {
    search: useDebouncedValue(search.text) || undefined,
    plotId,
    flagged: (view === 'lots' && showsFlaggedOnly) || undefined,
  };
  const result = usePagedList(lotsQuery, filter, { keepsPreviousData: true });

  const clearFilters = () => {
    setPlotId(undefined);
    setShowsFlaggedOnly(false);
    search.clear();
  };
  const activeFilter = Object.values(filter).some(Boolean) && {
    search: search.text,
    onClear: clearFilters,
  };
  const header = Boolean(activeFilter || result.data?.length) && (
    <ChipBar>
      <PlotChip value={plotId ?? null} onChange={(id) => setPlotId(id ?? undefined)} />
      {view === 'lots' && (
        <Chip
          icon="flag-outline"
          label={t('fields.lot.flagged')}
          isSelected={showsFlaggedOnly}
          onPress={() => setShowsFlaggedOnly(!showsFlaggedOnly)}
        />
      )}
      <Chip
        icon={RECALL_ICON}
        label={t('recall.title')}
        onPress={() => navigation.navigate('Recall', { plotId })}
      />
      {view === 'lots' && <ExportAction variant="chip" list="lots" filter={filter} />}
    </ChipBar>
  );

  return (
    <Screen
      title={t('lots.title')}
      actions={
        <>
          {search.button}
          <IconButton
            variant="primary"
            icon="add"
            label={t('lots.new')}
            onPress={() => navigation.navigate('LotForm', { plotId })}
          />
        </>
      }
      toolbar={
        <>
          <SegmentedControl<typeof view>
            options={VIEWS.map((value) => ({ value, label: t(`lots.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
          {search.field}
        </>
      }
    >
      {view === 'lots' ? (
        <RecordList
          result={result}
          items={
            result.data &&
            [...result.data].sort((left, right) => countDaysBetween(left.date, right.date))
          }
          getSection={({ date }) => ({ title: t('lots.vintage', { year: date.slice(0, 4) }) })}
          header={header}
          activeFilter={activeFilter}
          renderItem={(lot) => <LotRow lot={lot} />}
          emptyState={<NoLotsState />}
        />
      ) : (
        <YieldList
          search={search.text}
          plotId={plotId}
          header={header}
          activeFilter={activeFilter}
        />
      )}
    </Screen>
  );
}
