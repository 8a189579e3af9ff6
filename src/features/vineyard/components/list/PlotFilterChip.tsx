import { useEffect, useEffectEvent } from 'react';

import { Chip } from '@/components';
import type { Plot } from '@/core/api';
import { joinDetails, useFormatter } from '@/core/format';

export interface PlotFilter {
  id: string;
  plotIds: Set<string>;
}

export interface PlotFilterProps {
  plots: Plot[];
  selectedId: string | undefined;
  onChange(filter: PlotFilter | null): void;
}

interface PlotFilterChipProps extends PlotFilterProps {
  /** Unique among the contributed filters. */
  id: string;
  label: string;
  includesPlot(plot: Plot): boolean;
}

/** A filter of the plot list with its number of matches. It is hidden while nothing matches. */
export function PlotFilterChip({
  plots,
  selectedId,
  onChange,
  id,
  label,
  includesPlot,
}: PlotFilterChipProps) {
  const formatter = useFormatter();
  const plotIds = plots.filter(includesPlot).map((plot) => plot.id);
  const isSelected = selectedId === id;
  const applyFilter = () => onChange({ id, plotIds: new Set(plotIds) });

  const updateSelectedFilter = useEffectEvent(() => isSelected && applyFilter());
  const serializedIds = plotIds.join();
  useEffect(() => {
    updateSelectedFilter();
  }, [serializedIds]);

  return (
    (isSelected || plotIds.length > 0) && (
      <Chip
        label={joinDetails(label, formatter.formatNumber(plotIds.length))}
        isSelected={isSelected}
        onPress={isSelected ? () => onChange(null) : applyFilter}
      />
    )
  );
}
