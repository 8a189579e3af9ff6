import type { NewTripStop, Trip } from '@/core/api';

import { getDistanceM, getPathLengthM } from '../geo/distance';

const DAY_MS = 86_400_000;
const MIN_SAVING_M = 500;

type Schedule = Pick<Trip, 'plannedDate' | 'plannedStartTime' | 'plannedEndTime'>;

/** The vehicle departs with whatever its deliveries need beyond the earlier pickups. */
export function getPeakLoadKg(stops: Pick<NewTripStop, 'kind' | 'loadKg'>[]): number {
  let [balanceKg, lowestKg, highestKg] = [0, 0, 0];
  for (const { kind, loadKg } of stops) {
    balanceKg += (kind === 'pickup' ? 1 : -1) * (loadKg ?? 0);
    lowestKg = Math.min(lowestKg, balanceKg);
    highestKg = Math.max(highestKg, balanceKg);
  }
  return highestKg - lowestKg;
}

/** Returns a half-open interval of wall-clock time. Without an end time, it is the start alone. */
function getInterval({ plannedDate, plannedStartTime, plannedEndTime }: Schedule) {
  if (!plannedStartTime) {
    return null;
  }
  const start = Date.parse(`${plannedDate}T${plannedStartTime}Z`);
  const end = Date.parse(`${plannedDate}T${plannedEndTime ?? plannedStartTime}Z`);
  return { start, end: end < start ? end + DAY_MS : Math.max(end, start + 1) };
}

export function schedulesOverlap(left: Schedule, right: Schedule): boolean {
  const [first, second] = [getInterval(left), getInterval(right)];
  return Boolean(first && second && first.start < second.end && second.start < first.end);
}

function isMovable(stop: NewTripStop | undefined): boolean {
  return Boolean(stop && stop.kind !== 'pickup' && !stop.windowStartTime && !stop.windowEndTime);
}

/** Runs one pass of 2-opt in place, and returns whether it shortened `route`. */
function shortenRoute(route: NewTripStop[]): boolean {
  const getLegM = (fromIndex: number, toIndex: number) => {
    const [from, to] = [route[fromIndex], route[toIndex]];
    return from && to ? getDistanceM(from, to) : 0;
  };
  let isShortened = false;
  for (let first = 1; first < route.length; first += 1) {
    for (let last = first; isMovable(route[last]); last += 1) {
      const currentM = getLegM(first - 1, first) + getLegM(last, last + 1);
      const reversedM = getLegM(first - 1, last) + getLegM(first, last + 1);
      if (reversedM < currentM - 1) {
        route.splice(first, last - first + 1, ...route.slice(first, last + 1).reverse());
        isShortened = true;
      }
    }
  }
  return isShortened;
}

/**
 * Returns an order that is shorter in straight lines, or `null`. The first stop, pickups and stops
 * with a time window keep their index, and no delivery moves past them.
 */
export function suggestShorterOrder<Item extends NewTripStop>(
  stops: Item[],
): { stops: Item[]; savingM: number } | null {
  const route = [...stops];
  let isShortened = true;
  while (isShortened) {
    isShortened = shortenRoute(route);
  }
  const savingM = getPathLengthM(stops) - getPathLengthM(route);
  return savingM >= MIN_SAVING_M ? { stops: route, savingM } : null;
}
