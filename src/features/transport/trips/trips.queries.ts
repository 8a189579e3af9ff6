import {
  type ActiveTrip,
  getStop,
  getTrip,
  getTripTrack,
  listActiveTrips,
  listStopSuggestions,
  listTrips,
  type Stop,
  type Trip,
  type TripStatus,
  type TripTrack,
} from '@/core/api';
import { addDays, getFormatter, matchesSearch } from '@/core/format';
import {
  defineCollectionQuery,
  definePagedQuery,
  defineRecordQuery,
  defineValueQuery,
} from '@/core/queries';
import { getSelectedCompany, useCompanyStore } from '@/store';

import { compareTrips, isTripOpen } from './trip-state';

/** A driver's ended trips stay on the phone for this many days. */
const RECENT_DAY_COUNT = 7;

export interface TripFilter {
  /** `current` is open trips and those from today on, earliest first; `all` is latest first. */
  period: 'current' | 'all';
  search?: string;
  status?: TripStatus;
  plannedDate?: string;
  vehicleId?: string;
  driverId?: string;
  customerId?: string;
}

function getToday(): string {
  return getFormatter().toDate(Date.now());
}

function matchesFilter(trip: Trip, filter: TripFilter): boolean {
  const { period, customerId, search = '' } = filter;
  return (
    (period === 'all' || isTripOpen(trip) || trip.plannedDate >= getToday()) &&
    (['status', 'plannedDate', 'vehicleId', 'driverId'] as const).every(
      (field) => !filter[field] || filter[field] === trip[field],
    ) &&
    (!customerId || [trip, ...trip.stops].some((record) => record.customerId === customerId)) &&
    matchesSearch(search, [
      trip.customerName,
      trip.vehiclePlate,
      trip.driverName,
      ...trip.stops.map((stop) => stop.address),
    ])
  );
}

export const tripsQuery = definePagedQuery<Trip, TripFilter>({
  name: 'trips',
  entity: 'trip',
  permission: 'manage_transport',
  topics: ['customer', 'driver', 'vehicle'],
  prefetch: [{ period: 'current' }],
  shouldPersist: ({ search }) => !search,
  fetchPage({ period, ...filter }, page, options) {
    const range = period === 'current' ? { openOrPlannedSince: getToday() } : { descending: true };
    return listTrips({ ...filter, ...range, ...page }, options);
  },
  includesRecord: matchesFilter,
});

/** Uses the trip's own company, because a queued write can be acknowledged in another one. */
export function isOwnTrip({ companyId, driverMembershipId }: Trip): boolean {
  const company = useCompanyStore.getState().companies?.find(({ id }) => id === companyId);
  return driverMembershipId === company?.membershipId;
}

/** The trips that the signed-in member drives, cached whole for use offline. */
export const ownTripsQuery = defineCollectionQuery<Trip>({
  name: 'ownTrips',
  entity: 'trip',
  permission: 'use_trips',
  prefetch: [undefined],
  fetchPage: (_, page, options) =>
    listTrips(
      {
        ...page,
        driverMembershipId: getSelectedCompany()?.membershipId,
        openOrPlannedSince: addDays(getToday(), -RECENT_DAY_COUNT),
      },
      options,
    ),
  includesRecord: isOwnTrip,
  compareRecords: compareTrips,
});

/** The open trips that can overlap one on the given date, which may run past midnight. */
export const adjacentTripsQuery = defineCollectionQuery<Trip, string>({
  name: 'adjacentTrips',
  entity: 'trip',
  permission: 'manage_transport',
  shouldPersist: () => false,
  fetchPage: (date, page, options) =>
    listTrips({ ...page, open: true, from: addDays(date, -1), to: addDays(date, 1) }, options),
  includesRecord: isTripOpen,
});

export const tripQuery = defineRecordQuery<Trip>({
  name: 'trip',
  entity: 'trip',
  permission: 'use_trips',
  topics: ['customer', 'driver', 'vehicle'],
  fetch: getTrip,
});

export const stopQuery = defineRecordQuery<Stop>({
  name: 'stop',
  entity: 'stop',
  permission: 'use_trips',
  fetch: getStop,
});

/** Has no `entity`, because an `ActiveTrip` must not stand in for a `Trip` in the record cache. */
export const activeTripsQuery = defineCollectionQuery<ActiveTrip>({
  name: 'activeTrips',
  permission: 'manage_transport',
  topics: ['trip'],
  fetchPage: (_, __, options) => listActiveTrips(options),
});

export const trackQuery = defineValueQuery<TripTrack, string>({
  name: 'tripTrack',
  permission: 'use_trips',
  fetch: getTripTrack,
});

export const stopSuggestionsQuery = defineValueQuery<Stop[], string>({
  name: 'stopSuggestions',
  permission: 'manage_transport',
  topics: ['trip'],
  shouldPersist: (search) => !search,
  fetch: async (search, options) => (await listStopSuggestions({ search }, options)).items,
});
