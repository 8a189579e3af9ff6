import { useDeferredValue, useMemo, useState } from 'react';

import { Chip, ChipBar, ExportAction, FilterChip, useHeaderSearch } from '@/components';
import type { Plot } from '@/core/api';
import { Extensions } from '@/core/features';
import { compareNames, matchesSearch } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import type { PlotFilter } from '../components/list/PlotFilterChip';
import { getPhase, type Phase, PHASES } from '../stages';

/** Keeps the request line under the 8 KB that common proxies accept. */
const MAX_EXPORTED_ID_COUNT = 200;

type PhaseFilter = Phase['id'] | 'none';

function getPhaseId({ currentStage }: Plot): PhaseFilter {
  return currentStage ? getPhase(currentStage.bbch).id : 'none';
}

/** The search and the filter chips of the plot list, and the plots that match them. */
export function usePlotFilters(plots: Plot[]) {
  const t = useTranslate();
  const search = useHeaderSearch(t('vineyard.search'));
  const searchText = useDeferredValue(search.text);
  const [contributedFilter, setContributedFilter] = useState<PlotFilter | null>(null);
  const [variety, setVariety] = useState<string | null>(null);
  const [phaseId, setPhaseId] = useState<PhaseFilter | null>(null);

  const matchingPlots = useMemo(
    () =>
      plots.filter(
        (plot) =>
          (contributedFilter === null || contributedFilter.plotIds.has(plot.id)) &&
          (variety === null || plot.variety === variety) &&
          (phaseId === null || getPhaseId(plot) === phaseId) &&
          (searchText === '' || matchesSearch(searchText, [plot.name, plot.variety])),
      ),
    [plots, contributedFilter, variety, phaseId, searchText],
  );
  const varieties = useMemo(
    () => [...new Set(plots.map((plot) => plot.variety))].filter(Boolean).sort(compareNames),
    [plots],
  );
  // The server has no such filters, so an export names the matching plots.
  const hasLocalFilter = contributedFilter !== null || phaseId !== null;
  const exportedIds =
    hasLocalFilter && matchingPlots.length <= MAX_EXPORTED_ID_COUNT
      ? matchingPlots.map(({ id }) => id).join()
      : undefined;
  const hasChipFilter = hasLocalFilter || variety !== null;
  const clearChips = () => {
    setContributedFilter(null);
    setVariety(null);
    setPhaseId(null);
  };
  const clearFilters = () => {
    clearChips();
    search.clear();
  };

  return {
    search,
    matchingPlots,
    activeFilter: (hasChipFilter || searchText !== '') && {
      search: searchText,
      onClear: clearFilters,
    },
    /** Changes when the user changes a filter, and not when the plots do. */
    filterKey: JSON.stringify([contributedFilter?.id, variety, phaseId, searchText]),
    exportItem: matchingPlots.length > 0 && (
      <ExportAction
        variant="menuItem"
        list="plots"
        filter={{ search: searchText, variety: variety ?? undefined, ids: exportedIds }}
        hasLocalFilter={hasLocalFilter && exportedIds === undefined}
      />
    ),
    chips: (
      <ChipBar>
        <Chip label={t('vineyard.allPlots')} isSelected={!hasChipFilter} onPress={clearChips} />
        <Extensions
          point="plotFilter"
          props={{ plots, selectedId: contributedFilter?.id, onChange: setContributedFilter }}
        />
        <FilterChip
          label={t('fields.plot.variety')}
          anyLabel={t('vineyard.anyVariety')}
          options={varieties.map((name) => ({ value: name, label: name }))}
          value={variety}
          onChange={setVariety}
        />
        <FilterChip<PhaseFilter>
          label={t('phenology.stage')}
          anyLabel={t('vineyard.anyStage')}
          options={[
            ...PHASES.map(({ id }) => ({ value: id, label: t(`stages.phases.${id}`) })),
            { value: 'none', label: t('phenology.noStage') },
          ]}
          value={phaseId}
          onChange={setPhaseId}
        />
      </ChipBar>
    ),
  };
}
