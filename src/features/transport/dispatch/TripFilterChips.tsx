import { useState } from 'react';

import { Chip, DateTimePicker, FilterChip } from '@/components';
import { TripStatus } from '@/core/api';
import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useCollection } from '@/core/queries';

import { CURRENT_FLEET, driversQuery, useVehicleOptions } from '../fleet/fleet.api';
import type { TripFilter } from '../trips/trips.queries';

interface TripFilterChipsProps {
  filter: TripFilter;
  onChange(changes: Partial<TripFilter>): void;
}

export function TripFilterChips({ filter, onChange }: TripFilterChipsProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const vehicleOptions = useVehicleOptions();
  const drivers = useCollection(driversQuery, CURRENT_FLEET).data ?? [];
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { plannedDate } = filter;

  const selectDate = (date: string) => {
    setIsPickingDate(false);
    onChange({ period: 'all', plannedDate: date });
  };
  const selectStatus = (status: TripStatus | null) => {
    const isEnded = status === 'completed' || status === 'cancelled';
    onChange({ status: status ?? undefined, period: isEnded ? 'all' : filter.period });
  };

  return (
    <>
      {(['current', 'all'] as const).map((period) => (
        <Chip
          key={period}
          label={t(`trips.periods.${period}`)}
          isSelected={filter.period === period && !plannedDate}
          onPress={() => onChange({ period, plannedDate: undefined })}
        />
      ))}
      <Chip
        hasOptions
        label={plannedDate ? formatter.formatDay(plannedDate, today) : t('trips.day')}
        isSelected={Boolean(plannedDate)}
        onPress={() => setIsPickingDate(true)}
      />
      <FilterChip
        label={t('fields.trip.status')}
        anyLabel={t('trips.anyStatus')}
        options={Object.values(TripStatus).map((value) => ({
          value,
          label: t(`values.trip.status.${value}`),
        }))}
        value={filter.status ?? null}
        onChange={selectStatus}
      />
      <FilterChip
        label={t('fields.trip.driverId')}
        anyLabel={t('trips.anyDriver')}
        options={drivers.map(({ id, name }) => ({ value: id, label: name }))}
        value={filter.driverId ?? null}
        onChange={(driverId) => onChange({ driverId: driverId ?? undefined })}
      />
      <FilterChip
        label={t('fields.trip.vehicleId')}
        anyLabel={t('trips.anyVehicle')}
        options={vehicleOptions}
        value={filter.vehicleId ?? null}
        onChange={(vehicleId) => onChange({ vehicleId: vehicleId ?? undefined })}
      />
      {isPickingDate && (
        <DateTimePicker
          mode="date"
          label={t('trips.day')}
          value={plannedDate ?? today}
          onConfirm={selectDate}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
