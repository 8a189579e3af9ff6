/** Pure functions on a trip. The changes mirror the server's, so that they show while offline. */

import type { Stop, StopChanges, Trip } from '@/core/api';

export type StopResultChange = Pick<StopChanges, 'status' | 'failReason' | 'recipientName'>;

export type StopProgress = Pick<
  Stop,
  'status' | 'failReason' | 'recipientName' | 'arrivedAt' | 'completedAt'
>;

export const NO_PROGRESS: StopProgress = {
  status: 'pending',
  failReason: null,
  recipientName: null,
  arrivedAt: null,
  completedAt: null,
};

export function isTripOpen({ status }: Trip): boolean {
  return status === 'planned' || status === 'in_progress';
}

export function isStopCompleted({ status }: Pick<Stop, 'status'>): boolean {
  return status === 'delivered' || status === 'failed';
}

export function needsRetry({ status, failureDismissed }: Stop): boolean {
  return status === 'failed' && !failureDismissed;
}

export function countStops({ stops }: Trip) {
  return {
    stopCount: stops.length,
    completedStopCount: stops.filter(isStopCompleted).length,
    failedStopCount: stops.filter(({ status }) => status === 'failed').length,
  };
}

export function listOpenStops(trip: Trip): Stop[] {
  return trip.stops.filter((stop) => !isStopCompleted(stop));
}

/** Returns the stop at which the driver has arrived, or else the first pending one. */
export function findNextStop({ stops }: Trip): Stop | undefined {
  return (
    stops.find(({ status }) => status === 'arrived') ??
    stops.find(({ status }) => status === 'pending')
  );
}

/** Names a trip by its customer, or else by its last stop. */
export function getTripTitle({ customerName, stops, vehiclePlate }: Trip): string {
  const lastStop = stops.at(-1);
  return customerName ?? lastStop?.customerName ?? lastStop?.address ?? vehiclePlate;
}

/** Orders by date, then by start time with untimed trips last. */
export function compareTrips(left: Trip, right: Trip): number {
  const getStart = (trip: Trip) =>
    Date.parse(`${trip.plannedDate}T${trip.plannedStartTime ?? '23:59:59'}Z`);
  return getStart(left) - getStart(right);
}

/** Returns the trip in progress, or else today's next one, or else the latest overdue one. */
export function findCurrentTrip(sortedTrips: Trip[], today: string): Trip | undefined {
  const plannedTrips = sortedTrips.filter(({ status }) => status === 'planned');
  return (
    sortedTrips.find(({ status }) => status === 'in_progress') ??
    plannedTrips.find(({ plannedDate }) => plannedDate === today) ??
    plannedTrips.filter(({ plannedDate }) => plannedDate < today).at(-1)
  );
}

/** Returns the status that a stop had before its result. */
export function getReopenedStatus({ arrivedAt }: StopProgress): 'pending' | 'arrived' {
  return arrivedAt === null ? 'pending' : 'arrived';
}

export function applyStopResult(
  progress: StopProgress,
  change: StopResultChange,
  occurredAt: number,
): StopProgress {
  const { status, failReason, recipientName } = { ...progress, ...change };
  let { arrivedAt, completedAt } = progress;
  if (status !== progress.status) {
    completedAt = isStopCompleted({ status }) ? occurredAt : null;
    if (status === 'pending') {
      arrivedAt = null;
    } else if (status === 'arrived') {
      arrivedAt ??= occurredAt;
    }
  }
  return {
    status,
    failReason: status === 'failed' ? failReason : null,
    recipientName: progress.status === 'delivered' && status !== 'delivered' ? null : recipientName,
    arrivedAt,
    completedAt,
  };
}

/** Numbers `stops` from 1 and makes them the trip's. */
export function replaceStops(trip: Trip, stops: Stop[]): Trip {
  return { ...trip, stops: stops.map((stop, index) => ({ ...stop, seq: index + 1 })) };
}

export function changeStop(
  trip: Trip,
  stopId: string,
  getChanges: (stop: Stop) => Partial<Stop>,
): Trip {
  return {
    ...trip,
    stops: trip.stops.map((stop) => (stop.id === stopId ? { ...stop, ...getChanges(stop) } : stop)),
  };
}

/** The stops in `stopIds` exchange their numbers; the others keep theirs. */
export function applyStopOrder(trip: Trip, stopIds: string[]): Trip {
  const reordered = stopIds.flatMap((id) => trip.stops.filter((stop) => stop.id === id));
  return replaceStops(
    trip,
    trip.stops.map((stop) => (stopIds.includes(stop.id) ? (reordered.shift() ?? stop) : stop)),
  );
}

export function applyFinish(trip: Trip, occurredAt: number): Trip {
  return trip.status === 'in_progress' && trip.stops.every(isStopCompleted)
    ? { ...trip, status: 'completed', endedAt: occurredAt }
    : trip;
}

export function applyAbort(trip: Trip, failReason: string, occurredAt: number): Trip {
  if (trip.status !== 'in_progress') {
    return trip;
  }
  const stops = trip.stops.map((stop) =>
    isStopCompleted(stop)
      ? stop
      : { ...stop, ...applyStopResult(stop, { status: 'failed', failReason }, occurredAt) },
  );
  return applyFinish({ ...trip, stops, abortReason: failReason }, occurredAt);
}
