/** The initial values of the trip form. */

import type { Stop, Trip } from '@/core/api';
import { addDays } from '@/core/format';
import { generateId } from '@/core/offline';

import type { TripInput, TripValues } from './planning.schema';
import { needsRetry } from '../trips/trip-state';
import type { PlannedStop } from '../trips/unsent-records';

function toPlannedStop(stop: Stop): PlannedStop {
  const { id, kind, address, lat, lon, customerId, plotId, loadKg, note } = stop;
  const { windowStartTime, windowEndTime, retryOfStopId } = stop;
  return {
    id,
    kind,
    address,
    lat,
    lon,
    customerId,
    plotId,
    loadKg,
    note,
    windowStartTime,
    windowEndTime,
    retryOfStopId,
  };
}

export function buildDraft(trip: Partial<Trip> & Pick<Trip, 'plannedDate'>): TripInput {
  return {
    customerId: trip.customerId ?? null,
    vehicleId: trip.vehicleId ?? '',
    driverId: trip.driverId ?? '',
    plannedDate: trip.plannedDate,
    plannedStartTime: trip.plannedStartTime ?? null,
    plannedEndTime: trip.plannedEndTime ?? null,
    note: trip.note ?? '',
    stops: trip.stops?.map(toPlannedStop) ?? [],
  };
}

/** The copy is planned for the day after the original, and never in the past. */
export function buildCopyDraft(trip: Trip, today: string): TripInput {
  return buildDraft({
    ...trip,
    plannedDate: trip.plannedDate < today ? today : addDays(trip.plannedDate, 1),
    stops: trip.stops.map((stop) => ({ ...stop, id: generateId(), retryOfStopId: null })),
  });
}

/** Another attempt at the failed stops. After a breakdown, vehicle and driver are chosen anew. */
export function buildRetryDraft(trip: Trip, today: string): TripInput {
  return buildDraft({
    ...(trip.abortReason === null && { vehicleId: trip.vehicleId, driverId: trip.driverId }),
    customerId: trip.customerId,
    note: trip.note,
    plannedDate: today,
    stops: trip.stops
      .filter(needsRetry)
      .map((stop) => ({ ...stop, id: generateId(), retryOfStopId: stop.id })),
  });
}

/** Drops copied customer ids, which the form cannot show or correct while Customers is off. */
export function omitCustomers(trip: TripValues): TripValues {
  return {
    ...trip,
    customerId: null,
    stops: trip.stops.map((stop) => ({ ...stop, customerId: null })),
  };
}
