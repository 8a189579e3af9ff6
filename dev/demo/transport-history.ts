/** Replays past trips with their original timestamps, as the offline write queue does. */

import {
  createPositions,
  finishTrip,
  type NewPosition,
  type RequestOptions,
  startTrip,
  type Trip,
  updateStop,
} from '@/core/api';
import type { Coordinate } from '@/platform';

import type { Member } from '../services/accounts';
import { buildRoad } from '../simulators/trucks-road';

const POSITION_INTERVAL_MS = 20_000;
const STOP_DURATION_MS = 14 * 60_000;
const RECIPIENT_NAMES = ['Ana Teixeira', 'João Pinto', 'Rita Sousa', 'Miguel Cardoso'];

interface ReplayOptions {
  driver: Member;
  depot: Coordinate;
  /** The instant of the last replayed event. */
  endAt: number;
  /** Leaves the trip in progress, partway to the next stop. By default the trip is finished. */
  visitedStopCount?: number;
  sharesLocation?: boolean;
  /** Fails the last visited stop. */
  failReason?: string;
}

/** Returns positions and arrivals, with instants counted from the start of the trip. */
function buildTimeline({ stops }: Trip, depot: Coordinate, visitedStopCount: number) {
  const positions: NewPosition[] = [];
  const arrivals: { stopId: string; ts: number }[] = [];
  let durationMs = 0;
  for (const [index, stop] of stops.slice(0, visitedStopCount + 1).entries()) {
    const road = buildRoad(stops[index - 1] ?? depot, stop, POSITION_INTERVAL_MS);
    const isVisited = index < visitedStopCount;
    for (const point of isVisited ? road : road.slice(0, road.length * 0.6)) {
      durationMs += POSITION_INTERVAL_MS;
      positions.push({ ...point, ts: durationMs });
    }
    if (isVisited) {
      arrivals.push({ stopId: stop.id, ts: durationMs });
      durationMs += STOP_DURATION_MS;
    }
  }
  return { positions, arrivals, durationMs };
}

export async function replayTrip(trip: Trip, options: ReplayOptions): Promise<void> {
  const {
    driver,
    visitedStopCount = trip.stops.length,
    sharesLocation = true,
    failReason,
  } = options;
  const { positions, arrivals, durationMs } = buildTimeline(trip, options.depot, visitedStopCount);
  const startAt = options.endAt - durationMs;
  const buildRequest = (offsetMs: number): RequestOptions => ({
    ...driver.api,
    headers: { ...driver.api.headers, 'X-Occurred-At': String(startAt + offsetMs) },
  });

  await startTrip(trip.id, { locationAvailable: sharesLocation }, buildRequest(0));
  for (const [index, { stopId, ts }] of arrivals.entries()) {
    await updateStop(stopId, { status: 'arrived' }, buildRequest(ts));
    await updateStop(
      stopId,
      failReason && index === arrivals.length - 1
        ? { status: 'failed', failReason }
        : { status: 'delivered', recipientName: RECIPIENT_NAMES[index] },
      buildRequest(ts + STOP_DURATION_MS),
    );
  }
  if (sharesLocation) {
    await createPositions(
      {
        tripId: trip.id,
        positions: positions.map((point) => ({ ...point, ts: startAt + point.ts })),
      },
      driver.api,
    );
  }
  if (visitedStopCount === trip.stops.length) {
    await finishTrip(trip.id, buildRequest(durationMs));
  }
}
