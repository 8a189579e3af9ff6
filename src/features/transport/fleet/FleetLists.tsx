import { useState } from 'react';

import {
  Button,
  Chip,
  EmptyState,
  ExportAction,
  IconButton,
  ImportAction,
  RecordList,
} from '@/components';
import type { Driver, Vehicle } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { matchesSearch, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type QueryResult, useCollection, useValueQuery } from '@/core/queries';

import { currentTripIdsQuery, driversQuery, vehiclesQuery } from './fleet.api';
import { FleetRow } from './FleetRow';
import { ListToolbar } from '../components/ListToolbar';
import { TRUCK_ICON } from '../trips/trip-appearance';

const KINDS = {
  vehicle: { icon: TRUCK_ICON, formRoute: 'VehicleForm' },
  driver: { icon: 'mdi:steering', formRoute: 'DriverForm' },
} as const;

export type FleetKind = keyof typeof KINDS;

function listSearchedFields(record: Vehicle | Driver): (string | null)[] {
  return 'plate' in record
    ? [record.plate, record.plate.replace(/[\s-]/g, ''), record.kind]
    : [record.name, record.phone, record.licenceNo];
}

export function AddToFleetButton({ kind }: { kind: FleetKind }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <IconButton
      variant="primary"
      icon="add"
      label={t(`fleet.${kind}.new`)}
      onPress={() => navigation.navigate(KINDS[kind].formRoute)}
    />
  );
}

export function FleetLists({
  kind,
  onKindChange,
}: {
  kind: FleetKind;
  onKindChange(kind: FleetKind): void;
}) {
  const t = useTranslate();
  const today = useToday();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<'onTheRoad' | 'archived' | null>(null);
  const archived = filter === 'archived';
  const vehicles = useCollection(vehiclesQuery, { archived });
  const drivers = useCollection(driversQuery, { archived });
  const tripIds = useValueQuery(currentTripIdsQuery, undefined).data ?? {};
  const result: QueryResult<(Vehicle | Driver)[]> = kind === 'vehicle' ? vehicles : drivers;

  const clearFilters = () => {
    setSearch('');
    setFilter(null);
  };

  return (
    <>
      <ListToolbar
        search={search}
        onSearchChange={setSearch}
        searchPlaceholder={t(`fleet.${kind}.search`)}
      >
        {(['vehicle', 'driver'] as const).map((value) => (
          <Chip
            key={value}
            icon={KINDS[value].icon}
            label={t(`fleet.${value}.title`)}
            isSelected={kind === value}
            onPress={() => onKindChange(value)}
          />
        ))}
        {(['onTheRoad', 'archived'] as const).map((value) => (
          <Chip
            key={value}
            label={t(`fleet.${value}`)}
            isSelected={filter === value}
            onPress={() => setFilter(filter === value ? null : value)}
          />
        ))}
        <ExportAction
          variant="chip"
          list={`${kind}s`}
          filter={{
            search: search.trim(),
            onTrip: filter === 'onTheRoad' || undefined,
            archived: archived || undefined,
          }}
        />
      </ListToolbar>
      <RecordList
        key={kind}
        result={result}
        items={result.data?.filter(
          (record) =>
            matchesSearch(search, listSearchedFields(record)) &&
            (filter !== 'onTheRoad' || record.id in tripIds),
        )}
        activeFilter={Boolean(search || filter) && { search, onClear: clearFilters }}
        renderItem={(record) => (
          <FleetRow record={record} isOnTheRoad={record.id in tripIds} today={today} />
        )}
        emptyState={
          <EmptyState
            icon={KINDS[kind].icon}
            color="transport"
            title={t(`fleet.${kind}.emptyTitle`)}
            message={t(`fleet.${kind}.emptyMessage`)}
          >
            <Button
              icon="add"
              label={t(`fleet.${kind}.add`)}
              onPress={() => navigation.navigate(KINDS[kind].formRoute)}
            />
            {kind === 'vehicle' && <ImportAction variant="button" resource="vehicles" />}
          </EmptyState>
        }
      />
    </>
  );
}
