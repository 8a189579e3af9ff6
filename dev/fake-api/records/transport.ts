import type { ActiveTrip, Driver, Stop, StopReport, Trip, Vehicle } from '@/core/api';

import { MEMBERSHIP_ID } from './accounts';
import { buildIdentity, getRelativeDate } from './identity';

export function buildVehicle(fields: Partial<Vehicle> = {}): Vehicle {
  return {
    ...buildIdentity(),
    plate: 'AA-41-BT',
    kind: 'Van',
    capacityKg: 1400,
    inspectionExpiryDate: null,
    active: true,
    archived: false,
    currentTripId: null,
    ...fields,
  };
}

export function buildDriver(fields: Partial<Driver> = {}): Driver {
  return {
    ...buildIdentity(),
    membershipId: MEMBERSHIP_ID,
    name: 'Nuno Alves',
    phone: null,
    licenceNo: 'VR-482113',
    licenceExpiryDate: null,
    active: true,
    archived: false,
    currentTripId: null,
    ...fields,
  };
}

export function buildStop(fields: Partial<Stop> = {}): Stop {
  return {
    ...buildIdentity(),
    tripId: 'trip-1',
    seq: 1,
    kind: 'delivery',
    address: 'Rua do Cais 12',
    lat: 41.16,
    lon: -7.79,
    customerId: null,
    customerName: null,
    customerPhone: null,
    plotId: null,
    plotName: null,
    loadKg: null,
    note: null,
    windowStartTime: null,
    windowEndTime: null,
    retryOfStopId: null,
    status: 'pending',
    failReason: null,
    failureDismissed: false,
    recipientName: null,
    arrivedAt: null,
    completedAt: null,
    deleted: false,
    ...fields,
  };
}

/** A trip for today with two pending stops, driven by the sample member. */
export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    ...buildIdentity(),
    customerId: null,
    customerName: 'Adega Central',
    customerPhone: '+351 254 000 118',
    vehicleId: 'vehicle-1',
    vehiclePlate: 'AA-41-BT',
    vehicleCapacityKg: 1400,
    driverId: 'driver-1',
    driverMembershipId: MEMBERSHIP_ID,
    driverName: 'Nuno Alves',
    driverPhone: null,
    plannedDate: getRelativeDate(0),
    plannedStartTime: null,
    plannedEndTime: null,
    note: null,
    status: 'planned',
    startedAt: null,
    endedAt: null,
    abortReason: null,
    locationAvailable: null,
    lastPosition: null,
    distanceM: 0,
    stops: [
      buildStop({ id: 'stop-1' }),
      buildStop({ id: 'stop-2', seq: 2, address: 'Largo do Mercado 3', lat: 41.27, lon: -7.47 }),
    ],
    ...fields,
  };
}

export function buildActiveTrip(fields: Partial<ActiveTrip> = {}): ActiveTrip {
  return {
    id: buildIdentity().id,
    customerName: 'Adega Central',
    driverName: 'Nuno Alves',
    vehiclePlate: 'AA-41-BT',
    startedAt: Date.now(),
    stopCount: 2,
    completedStopCount: 0,
    failedStopCount: 0,
    isAtStop: false,
    nextStopAddress: 'Rua do Cais 12',
    locationAvailable: true,
    lastPosition: { lat: 41.18, lon: -7.55, speed: 15, ts: Date.now() },
    distanceM: 0,
    ...fields,
  };
}

export function buildStopReport(fields: Partial<StopReport> = {}): StopReport {
  return {
    ...buildIdentity(),
    tripId: 'trip-1',
    driverId: 'driver-1',
    driverName: 'Nuno Alves',
    membershipId: MEMBERSHIP_ID,
    refusalCode: 'trip_cancelled',
    note: null,
    startedAt: Date.now(),
    endedAt: Date.now(),
    status: 'pending',
    resolvedAt: null,
    results: [
      {
        stopId: 'stop-1',
        kind: 'delivery',
        address: 'Rua do Cais 12',
        status: 'delivered',
        failReason: null,
        recipientName: null,
        arrivedAt: null,
        completedAt: Date.now(),
      },
    ],
    ...fields,
  };
}
