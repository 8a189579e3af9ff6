import type { Option } from '@/components';
import {
  archiveDriver,
  archiveVehicle,
  createDriver,
  createVehicle,
  type Driver,
  type DriverChanges,
  fetchAllPages,
  getDriver,
  getVehicle,
  listDrivers,
  listVehicles,
  type NewDriver,
  type NewVehicle,
  updateDriver,
  updateVehicle,
  type Vehicle,
  type VehicleChanges,
} from '@/core/api';
import { compareNames } from '@/core/format';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import {
  defineCollectionQuery,
  defineRecordQuery,
  defineValueQuery,
  useCollection,
} from '@/core/queries';

import { TRUCK_ICON } from '../trips/trip-appearance';

interface FleetFilter {
  archived: boolean;
}

export const CURRENT_FLEET: FleetFilter = { archived: false };

const permission = 'manage_transport';

export const vehiclesQuery = defineCollectionQuery<Vehicle, FleetFilter>({
  name: 'vehicles',
  entity: 'vehicle',
  permission,
  prefetch: [CURRENT_FLEET],
  fetchPage: (filter, page, options) => listVehicles({ ...filter, ...page }, options),
  includesRecord: (vehicle, { archived }) => vehicle.archived === archived,
  compareRecords: (left, right) => compareNames(left.plate, right.plate),
});

export const driversQuery = defineCollectionQuery<Driver, FleetFilter>({
  name: 'drivers',
  entity: 'driver',
  permission,
  prefetch: [CURRENT_FLEET],
  fetchPage: (filter, page, options) => listDrivers({ ...filter, ...page }, options),
  includesRecord: (driver, { archived }) => driver.archived === archived,
  compareRecords: (left, right) => compareNames(left.name, right.name),
});

export const vehicleQuery = defineRecordQuery<Vehicle>({
  name: 'vehicle',
  entity: 'vehicle',
  permission,
  fetch: getVehicle,
});

export const driverQuery = defineRecordQuery<Driver>({
  name: 'driver',
  entity: 'driver',
  permission,
  fetch: getDriver,
});

/**
 * The trip in progress by vehicle or driver id. It is separate from the prefetched lists, so that
 * a change to a trip does not refetch the whole fleet.
 */
export const currentTripIdsQuery = defineValueQuery<Record<string, string | null>>({
  name: 'currentTripIds',
  permission,
  topics: ['trip'],
  async fetch(_, options) {
    const lists = await Promise.all([
      fetchAllPages((page) => listVehicles({ ...page, onTrip: true }, options)),
      fetchAllPages((page) => listDrivers({ ...page, onTrip: true }, options)),
    ]);
    return Object.fromEntries(lists.flat().map(({ id, currentTripId }) => [id, currentTripId]));
  },
});

export const vehicleMutations = defineRecordMutations<Vehicle, NewVehicle, VehicleChanges>({
  entity: 'vehicle',
  create: createVehicle,
  update: updateVehicle,
  remove: archiveVehicle,
  removedFields: { archived: true },
  buildRecord: (body, write) => ({
    kind: '',
    capacityKg: 0,
    inspectionExpiryDate: null,
    ...body,
    ...getRecordIdentity(write),
    active: body.active ?? true,
    archived: false,
    currentTripId: null,
  }),
  getEditRoute: (vehicleId) => ['VehicleForm', { vehicleId }],
});

export const driverMutations = defineRecordMutations<Driver, NewDriver, DriverChanges>({
  entity: 'driver',
  create: createDriver,
  update: updateDriver,
  remove: archiveDriver,
  removedFields: { archived: true },
  buildRecord: (body, write) => ({
    licenceNo: '',
    licenceExpiryDate: null,
    phone: null,
    ...body,
    ...getRecordIdentity(write),
    active: body.active ?? true,
    archived: false,
    currentTripId: null,
  }),
  getEditRoute: (driverId) => ['DriverForm', { driverId }],
});

export function toVehicleOption({ id, plate, kind }: Vehicle): Option<string> {
  return {
    value: id,
    label: plate,
    description: kind,
    icon: TRUCK_ICON,
    color: 'transport',
  };
}

/** Returns the vehicles that are not archived; none without `manage_transport`. */
export function useVehicleOptions(): Option<string>[] {
  return useCollection(vehiclesQuery, CURRENT_FLEET).data?.map(toVehicleOption) ?? [];
}
