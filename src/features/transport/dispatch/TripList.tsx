import { useMemo, useState } from 'react';

import {
  Button,
  EmptyState,
  ExportAction,
  type ListSection,
  RecordList,
  useDebouncedValue,
} from '@/components';
import type { Trip } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { joinDetails, useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { usePagedList } from '@/core/queries';

import { OwnTripCard } from './OwnTripCard';
import { TripFilterChips } from './TripFilterChips';
import { ListToolbar } from '../components/ListToolbar';
import { TripRow } from '../components/TripRow';
import { PendingReportsNotice } from '../stop-reports/PendingReportsNotice';
import { TRUCK_ICON } from '../trips/trip-appearance';
import { compareTrips } from '../trips/trip-state';
import { type TripFilter, tripsQuery } from '../trips/trips.queries';

export function TripList() {
  const t = useTranslate();
  const formatter = useFormatter();
  const today = useToday();
  const [filter, setFilter] = useState<TripFilter>({ period: 'current' });
  const [searchInput, setSearchInput] = useState('');
  const search = useDebouncedValue(searchInput.trim()) || undefined;
  const { period, ...conditions } = { ...filter, search };
  const result = usePagedList(tripsQuery, { period, ...conditions });
  const trips = useMemo(() => {
    const direction = period === 'current' ? 1 : -1;
    return (
      result.data && [...result.data].sort((left, right) => direction * compareTrips(left, right))
    );
  }, [result.data, period]);

  const getSection = ({ plannedDate }: Trip): ListSection => {
    const day = formatter.formatDay(plannedDate, today);
    return period === 'current' && plannedDate < today
      ? { title: joinDetails(day, t('trips.stillOpen')), color: 'warning' }
      : { title: day };
  };
  const clearFilters = () => {
    setFilter({ period });
    setSearchInput('');
  };

  return (
    <>
      <ListToolbar
        search={searchInput}
        onSearchChange={setSearchInput}
        searchPlaceholder={t('trips.search')}
      >
        <TripFilterChips
          filter={filter}
          onChange={(changes) => setFilter({ ...filter, ...changes })}
        />
        <ExportAction
          variant="chip"
          list="trips"
          filter={{ ...conditions, openOrPlannedSince: period === 'current' ? today : undefined }}
        />
      </ListToolbar>
      <RecordList
        result={result}
        items={trips}
        getSection={getSection}
        renderItem={(trip) => <TripRow trip={trip} />}
        activeFilter={Object.values(conditions).some(Boolean) && { search, onClear: clearFilters }}
        header={
          <>
            <PendingReportsNotice />
            <OwnTripCard />
          </>
        }
        emptyState={<NoTripsState />}
      />
    </>
  );
}

function NoTripsState() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const hasHistory = Boolean(usePagedList(tripsQuery, { period: 'all' }).data?.length);
  return (
    <EmptyState
      icon={TRUCK_ICON}
      color="transport"
      title={t(hasHistory ? 'trips.planNextTitle' : 'trips.emptyTitle')}
      message={t('trips.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('planning.planTrip')}
        onPress={() => navigation.navigate('TripForm')}
      />
    </EmptyState>
  );
}
