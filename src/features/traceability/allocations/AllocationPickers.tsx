import { useState } from 'react';

import { Button, OptionSheet, PickerButton, useDebouncedValue } from '@/components';
import type { Lot, StopKind } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';
import { formatLoad, type StopProps, tripsQuery } from '@/features/transport';
import { useIsOffline } from '@/store';

import { APPEARANCE } from '../appearance';
import { getUnallocatedWeight } from './allocations.api';
import { getLotTitle, lotsQuery } from '../lots/lots.api';

interface PickerProps<Value> {
  value: Value | null;
  error: string | undefined;
  onChange(value: Value): void;
}

export function LotPicker({ value, error, kind, onChange }: PickerProps<Lot> & { kind: StopKind }) {
  const t = useTranslate();
  const formatter = useFormatter();
  // `null` while the sheet is closed.
  const [search, setSearch] = useState<string | null>(null);
  const lots =
    usePagedList(
      lotsQuery,
      { search: useDebouncedValue(search) || undefined },
      { keepsPreviousData: true },
    ).data ?? [];
  const selectLot = (lotId: string) => {
    const lot = lots.find(({ id }) => id === lotId);
    return lot && onChange(lot);
  };
  const options = lots.map((lot) => ({
    ...(lot.harvestAllowedFrom === null ? APPEARANCE.lot : APPEARANCE.earlyLot),
    value: lot.id,
    label: getLotTitle(lot),
    description: joinDetails(
      lot.harvestAllowedFrom !== null && t('earlyHarvest.badge'),
      lot.plotName,
      formatter.formatDate(lot.date),
      t('allocations.available', {
        weight: formatLoad(formatter, getUnallocatedWeight(lot, kind)),
      }),
    ),
  }));
  return (
    <>
      <PickerButton
        label={t('entities.lot')}
        valueText={value ? joinDetails(getLotTitle(value), value.plotName) : undefined}
        error={error}
        onPress={() => setSearch('')}
      />
      <OptionSheet
        isOpen={search !== null}
        onClose={() => setSearch(null)}
        title={t('entities.lot')}
        options={options}
        selectedValues={value ? [value.id] : []}
        onSelect={selectLot}
        onSearch={useIsOffline() ? undefined : setSearch}
      />
    </>
  );
}

/** Lists the stops of current trips first, and then those of earlier trips. */
export function StopPicker({ value, error, onChange }: PickerProps<StopProps>) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useAppNavigation();
  // `null` while the sheet is closed.
  const [input, setInput] = useState<string | null>(null);
  const search = useDebouncedValue(input) || undefined;
  const currentTrips =
    usePagedList(tripsQuery, { period: 'current', search }, { keepsPreviousData: true }).data ?? [];
  const allTrips =
    usePagedList(tripsQuery, { period: 'all', search }, { keepsPreviousData: true }).data ?? [];
  const earlierTrips = allTrips.filter((trip) => !currentTrips.some(({ id }) => id === trip.id));
  const choices = [...currentTrips, ...earlierTrips]
    .filter((trip) => trip.status !== 'cancelled')
    .flatMap((trip) =>
      trip.stops.filter((stop) => stop.status !== 'failed').map((stop) => ({ trip, stop })),
    );
  const selectStop = (stopId: string) => {
    const choice = choices.find(({ stop }) => stop.id === stopId);
    return choice && onChange(choice);
  };
  const planTrip = () => {
    setInput(null);
    navigation.navigate('TripForm');
  };
  const describeChoice = ({ trip, stop }: StopProps) =>
    joinDetails(
      formatter.formatDay(trip.plannedDate, today),
      trip.vehiclePlate,
      t(`values.stop.kind.${stop.kind}`),
      stop.customerName ?? trip.customerName,
    );

  return (
    <>
      <PickerButton
        label={t('entities.stop')}
        valueText={value?.stop.address}
        hint={value ? describeChoice(value) : undefined}
        error={error}
        onPress={() => setInput('')}
      />
      <OptionSheet
        isOpen={input !== null}
        onClose={() => setInput(null)}
        title={t('entities.stop')}
        options={choices.map((choice) => ({
          value: choice.stop.id,
          label: choice.stop.address,
          description: describeChoice(choice),
        }))}
        selectedValues={value ? [value.stop.id] : []}
        onSelect={selectStop}
        onSearch={useIsOffline() ? undefined : setInput}
        footer={
          <Button variant="text" icon="add" label={t('planning.planTrip')} onPress={planTrip} />
        }
      />
    </>
  );
}
