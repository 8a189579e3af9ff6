/** Every write has the trip's id as its `recordId`, so that the queue keeps their order. */

import {
  abortTrip,
  cancelTrip,
  createPositions,
  createStop,
  createTrip,
  deleteStop,
  finishTrip,
  type NewPosition,
  reorderStops,
  startTrip,
  type StopChanges,
  type StopOrder,
  type Trip,
  type TripAbort,
  type TripChanges,
  updateStop,
  updateTrip,
} from '@/core/api';
import type { RouteTarget } from '@/core/features';
import { joinDetails } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineMutation } from '@/core/offline';

import {
  applyAbort,
  applyFinish,
  applyStopOrder,
  applyStopResult,
  changeStop,
  getTripTitle,
  replaceStops,
  type StopResultChange,
} from './trip-state';
import {
  buildUnsentStop,
  buildUnsentTrip,
  getCustomerFields,
  getTripReferences,
  type PlannedStop,
  type PlannedTrip,
} from './unsent-records';

interface StopReference {
  stopId: string;
}

export type StopResultInput = StopReference & StopResultChange;

const entity = 'trip';

function getEditRoute(tripId: string): RouteTarget {
  return ['TripForm', { tripId }];
}

/** The `recordId` and `label` of a write to `trip` or to one of its stops. */
export function getWriteTarget(trip: Trip) {
  return { recordId: trip.id, label: joinDetails(getTripTitle(trip), trip.vehiclePlate) };
}

export const tripMutations = {
  create: defineMutation<Trip, PlannedTrip>({
    name: 'trip.create',
    entity,
    amendedNames: ['trip.create'],
    send: (id, trip, options) => createTrip({ ...trip, id }, options),
    buildRecord: buildUnsentTrip,
    describe: () => translate('writes.added'),
    getEditRoute,
  }),
  update: defineMutation<Trip, TripChanges>({
    name: 'trip.update',
    entity,
    amendedNames: ['trip.update'],
    send: updateTrip,
    applyChange: (trip, changes) => ({ ...trip, ...changes, ...getTripReferences(changes) }),
    describe: () => translate('writes.edited'),
    getEditRoute,
  }),
  start: defineMutation<Trip, { locationAvailable: boolean }>({
    name: 'trip.start',
    entity,
    send: startTrip,
    applyChange: (trip, input, { occurredAt }) =>
      trip.status === 'planned'
        ? { ...trip, ...input, status: 'in_progress', startedAt: occurredAt }
        : trip,
    describe: () => translate('driving.started'),
  }),
  finish: defineMutation<Trip, null>({
    name: 'trip.finish',
    entity,
    send: (id, _, options) => finishTrip(id, options),
    applyChange: (trip, _, { occurredAt }) => applyFinish(trip, occurredAt),
    describe: () => translate('driving.finished'),
  }),
  cancel: defineMutation<Trip, null>({
    name: 'trip.cancel',
    entity,
    send: (id, _, options) => cancelTrip(id, options),
    applyChange: (trip) => (trip.status === 'planned' ? { ...trip, status: 'cancelled' } : trip),
    describe: () => translate('trips.cancelled'),
  }),
  abort: defineMutation<Trip, TripAbort>({
    name: 'trip.abort',
    entity,
    send: abortTrip,
    applyChange: (trip, { failReason }, { occurredAt }) => applyAbort(trip, failReason, occurredAt),
    describe: () => translate('trips.endedEarly'),
  }),
  reportLocation: defineMutation<Trip, { locationAvailable: boolean }>({
    name: 'trip.reportLocation',
    entity,
    send: updateTrip,
    applyChange: (trip, input) => ({ ...trip, ...input }),
    describe: ({ locationAvailable }) =>
      translate(locationAvailable ? 'sharing.active' : 'liveMap.locationUnavailable'),
  }),
  sendPositions: defineMutation<Trip, NewPosition[]>({
    name: 'trip.sendPositions',
    entity,
    lane: 'positions',
    prerequisiteNames: ['trip.start'],
    send: (tripId, positions, options) => createPositions({ tripId, positions }, options),
    describe: (positions) => translate('sharing.positionCount', { count: positions.length }),
  }),
};

export const stopMutations = {
  add: defineMutation<Trip, PlannedStop>({
    name: 'trip.addStop',
    entity,
    send: (tripId, stop, options) => createStop({ ...stop, tripId }, options),
    applyChange: (trip, stop, write) =>
      trip.stops.some(({ id }) => id === stop.id)
        ? trip
        : replaceStops(trip, [...trip.stops, buildUnsentStop(stop, write)]),
    describe: ({ address }) => joinDetails(translate('stops.added'), address),
  }),
  update: defineMutation<Trip, StopReference & Omit<StopChanges, keyof StopResultChange | 'seq'>>({
    name: 'trip.updateStop',
    entity,
    send: (_, { stopId, ...changes }, options) => updateStop(stopId, changes, options),
    applyChange: (trip, { stopId, ...changes }) =>
      changeStop(trip, stopId, () => ({ ...changes, ...getCustomerFields(changes.customerId) })),
    describe: () => translate('stops.saved'),
  }),
  remove: defineMutation<Trip, StopReference>({
    name: 'trip.removeStop',
    entity,
    send: (_, { stopId }, options) => deleteStop(stopId, options),
    applyChange: (trip, { stopId }) =>
      replaceStops(
        trip,
        trip.stops.filter(({ id, status }) => id !== stopId || status !== 'pending'),
      ),
    describe: () => translate('stops.removed'),
  }),
  reorder: defineMutation<Trip, StopOrder>({
    name: 'trip.reorderStops',
    entity,
    send: reorderStops,
    applyChange: (trip, { stopIds }) => applyStopOrder(trip, stopIds),
    describe: () => translate('stops.reordered'),
  }),
  recordResult: defineMutation<Trip, StopResultInput>({
    name: 'trip.recordStopResult',
    entity,
    send: (_, { stopId, ...change }, options) => updateStop(stopId, change, options),
    applyChange: (trip, { stopId, ...change }, { occurredAt }) =>
      changeStop(trip, stopId, (stop) => applyStopResult(stop, change, occurredAt)),
    describe: ({ status, failReason }) =>
      joinDetails(translate(status ? `values.stop.status.${status}` : 'stops.saved'), failReason),
  }),
};
