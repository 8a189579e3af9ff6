/** Builds what the server embeds in a trip from the records on the device. */

import type {
  Customer,
  Driver,
  EntityKind,
  NewTrip,
  NewTripStop,
  Plot,
  Stop,
  Trip,
  TripChanges,
  Vehicle,
} from '@/core/api';
import {
  applyWrite,
  getOwnWrites,
  getRecordIdentity,
  type Identified,
  type QueuedWrite,
} from '@/core/offline';
import { findCachedRecord } from '@/core/queries';

import { NO_PROGRESS, replaceStops } from './trip-state';

export type PlannedStop = NewTripStop & Identified;

export type PlannedTrip = Omit<NewTrip, 'stops'> & { stops: PlannedStop[] };

/** Returns the cached record with its pending writes applied. */
export function findLocalRecord<Item extends Identified>(
  entity: EntityKind,
  id: string | null | undefined,
): Item | undefined {
  if (!id) {
    return undefined;
  }
  return getOwnWrites()
    .filter((write) => write.entity === entity && write.recordId === id)
    .reduce(applyWrite<Item>, findCachedRecord<Item>(entity, id)?.record);
}

/** Returns no fields for an unchanged (`undefined`) `customerId`. */
export function getCustomerFields(customerId: string | null | undefined) {
  const customer = findLocalRecord<Customer>('customer', customerId);
  return (
    customerId !== undefined && {
      customerName: customer?.name ?? null,
      customerPhone: customer?.phone ?? null,
    }
  );
}

export function getTripReferences({ vehicleId, driverId, customerId }: TripChanges): Partial<Trip> {
  const vehicle = findLocalRecord<Vehicle>('vehicle', vehicleId);
  const driver = findLocalRecord<Driver>('driver', driverId);
  return {
    ...(vehicle && { vehiclePlate: vehicle.plate, vehicleCapacityKg: vehicle.capacityKg }),
    ...(driver && {
      driverName: driver.name,
      driverPhone: driver.phone,
      driverMembershipId: driver.membershipId,
    }),
    ...getCustomerFields(customerId),
  };
}

/** The caller assigns `seq` with `replaceStops`. */
export function buildUnsentStop(stop: PlannedStop, write: QueuedWrite): Stop {
  return {
    ...getRecordIdentity(write),
    ...NO_PROGRESS,
    customerId: null,
    customerName: null,
    customerPhone: null,
    plotId: null,
    loadKg: null,
    note: null,
    retryOfStopId: null,
    windowStartTime: null,
    windowEndTime: null,
    ...stop,
    ...getCustomerFields(stop.customerId),
    plotName: findLocalRecord<Plot>('plot', stop.plotId)?.name ?? null,
    kind: stop.kind ?? 'delivery',
    tripId: write.recordId,
    seq: 0,
    failureDismissed: false,
    deleted: false,
  };
}

export function buildUnsentTrip({ stops, ...plan }: PlannedTrip, write: QueuedWrite): Trip {
  const trip: Trip = {
    customerId: null,
    customerName: null,
    customerPhone: null,
    driverMembershipId: '',
    driverName: '',
    driverPhone: null,
    vehiclePlate: '',
    vehicleCapacityKg: 0,
    note: null,
    plannedStartTime: null,
    plannedEndTime: null,
    ...plan,
    ...getTripReferences(plan),
    ...getRecordIdentity(write),
    status: 'planned',
    startedAt: null,
    endedAt: null,
    abortReason: null,
    locationAvailable: null,
    lastPosition: null,
    distanceM: 0,
    stops: [],
  };
  return replaceStops(
    trip,
    stops.map((stop) => buildUnsentStop(stop, write)),
  );
}
