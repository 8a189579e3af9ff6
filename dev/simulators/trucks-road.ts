import { getDistanceM } from '@/features/transport/geo/distance';
import type { Coordinate } from '@/platform';

const MEAN_SPEED_MPS = 14;

export interface RoadPoint extends Coordinate {
  speed: number;
}

/** Returns a winding path that ends at `to`, with one point for each `intervalMs` of driving. */
export function buildRoad(from: Coordinate, to: Coordinate, intervalMs: number): RoadPoint[] {
  const intervalS = intervalMs / 1000;
  const pointCount = Math.ceil(getDistanceM(from, to) / (MEAN_SPEED_MPS * intervalS));
  const [latDelta, lonDelta] = [to.lat - from.lat, to.lon - from.lon];
  const getPoint = (index: number): Coordinate => {
    // The sine varies the speed, and vanishes at both ends.
    const phase = (2 * Math.PI * Math.ceil(pointCount / 20) * index) / pointCount;
    const fraction = (index + Math.sin(phase) * Math.min(pointCount / 20, 0.8)) / pointCount;
    const lateralOffset =
      0.12 * Math.sin(2 * Math.PI * fraction) + 0.025 * Math.sin(7 * Math.PI * fraction);
    return {
      lat: from.lat + latDelta * fraction + lonDelta * lateralOffset,
      lon: from.lon + lonDelta * fraction - latDelta * lateralOffset,
    };
  };
  return Array.from({ length: pointCount }, (_, index) => ({
    ...getPoint(index + 1),
    speed: getDistanceM(getPoint(index), getPoint(index + 1)) / intervalS,
  }));
}
