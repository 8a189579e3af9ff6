import { useState } from 'react';

import { Chip, ChipBar, OptionSheet, useDebouncedValue } from '@/components';
import type { NewTripStop } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useValueQuery } from '@/core/queries';
import { usePlotOptions, usePlots } from '@/features/vineyard';

import { stopSuggestionsQuery } from '../trips/trips.queries';

/** Fills the stop form from an earlier stop or from a plot. */
export function StopSources({ onSelect }: { onSelect(stop: NewTripStop): void }) {
  const t = useTranslate();
  const plots = usePlots();
  const plotOptions = usePlotOptions();
  const [openSheet, setOpenSheet] = useState<'stops' | 'plots' | null>(null);
  const [search, setSearch] = useState('');
  const earlierStops =
    useValueQuery(stopSuggestionsQuery, useDebouncedValue(search), { keepsPreviousData: true })
      .data ?? [];

  const closeSheet = () => {
    setOpenSheet(null);
    setSearch('');
  };
  const selectStop = (stopId: string) => {
    const stop = earlierStops.find(({ id }) => id === stopId);
    return stop && onSelect({ ...stop, loadKg: null });
  };
  const selectPlot = (plotId: string) => {
    const plot = plots.get(plotId);
    return (
      plot && onSelect({ plotId, address: plot.name, lat: plot.lat, lon: plot.lon, kind: 'pickup' })
    );
  };

  const hasEarlierStops = earlierStops.length > 0 || openSheet === 'stops';
  if (!hasEarlierStops && plots.size === 0) {
    return null;
  }
  return (
    <>
      <ChipBar>
        {hasEarlierStops && (
          <Chip
            hasOptions
            icon="time-outline"
            label={t('stops.earlierStop')}
            onPress={() => setOpenSheet('stops')}
          />
        )}
        {plots.size > 0 && (
          <Chip
            hasOptions
            icon="leaf-outline"
            label={t('fields.stop.plotId')}
            onPress={() => setOpenSheet('plots')}
          />
        )}
      </ChipBar>
      <OptionSheet
        isOpen={openSheet === 'stops'}
        onClose={closeSheet}
        title={t('stops.earlierStop')}
        options={earlierStops.map((stop) => ({
          value: stop.id,
          label: stop.address,
          description: joinDetails(t(`values.stop.kind.${stop.kind}`), stop.customerName),
          icon: 'location-outline',
          color: 'transport',
        }))}
        selectedValues={[]}
        onSelect={selectStop}
        onSearch={setSearch}
      />
      <OptionSheet
        isOpen={openSheet === 'plots'}
        onClose={closeSheet}
        title={t('fields.stop.plotId')}
        options={plotOptions}
        selectedValues={[]}
        onSelect={selectPlot}
      />
    </>
  );
}
