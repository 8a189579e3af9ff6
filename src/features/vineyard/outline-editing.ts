import { isInsideRing } from '@/components/map/map-geometry';
import type { Coordinate } from '@/platform';

import type { PlotPart, Ring } from './geometry';

export const MIN_VERTEX_COUNT = 3;

type Edge = [start: Coordinate, end: Coordinate];

function listEdges(ring: Ring): Edge[] {
  return ring.map((start, index) => [start, ring[(index + 1) % ring.length] ?? start]);
}

/** Positive when `point` lies to the left of the edge, negative to its right. */
function getOrientation([start, end]: Edge, point: Coordinate): number {
  return (
    (end.lon - start.lon) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lon - start.lon)
  );
}

function separatesEndpoints(edge: Edge, [start, end]: Edge): boolean {
  return getOrientation(edge, start) * getOrientation(edge, end) < 0;
}

/** True when an edge of `ring` crosses one of `otherRing`. Edges that only touch do not cross. */
export function crossesRing(ring: Ring, otherRing: Ring): boolean {
  const otherEdges = listEdges(otherRing);
  return listEdges(ring).some((edge) =>
    otherEdges.some((other) => separatesEndpoints(edge, other) && separatesEndpoints(other, edge)),
  );
}

/** The rings must not cross. They may touch in one vertex, so two of three vertices decide. */
function containsRing(outer: Ring, inner: Ring): boolean {
  const insideVertices = inner.slice(0, 3).filter((vertex) => isInsideRing(vertex, outer));
  return outer !== inner && insideVertices.length >= 2;
}

/** A ring inside an odd number of other `rings` is a hole, and any other is a part. */
export function groupRings(rings: Ring[]): PlotPart[] {
  const nestedRings = rings.map((ring) => ({
    ring,
    ancestors: rings.filter((other) => containsRing(other, ring)),
  }));
  const listChildren = (parent: Ring, depth: number) =>
    nestedRings
      .filter(({ ancestors }) => ancestors.length === depth + 1 && ancestors.includes(parent))
      .map(({ ring }) => ring);
  return nestedRings
    .filter(({ ancestors }) => ancestors.length % 2 === 0)
    .map(({ ring, ancestors }) => ({ outline: ring, holes: listChildren(ring, ancestors.length) }));
}

/** Removes `removedRing` with the rings inside it, which would otherwise turn from holes into parts. */
export function removeRing(rings: Ring[], removedRing: Ring): Ring[] {
  return rings.filter(
    (ring) =>
      ring !== removedRing && (!containsRing(removedRing, ring) || crossesRing(removedRing, ring)),
  );
}

/** In degrees of latitude. */
function measureDistance(from: Coordinate, to: Coordinate): number {
  return Math.hypot(to.lat - from.lat, (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180));
}

/** Inserts `vertex` into the edge where it lengthens the ring least. */
export function insertVertex(ring: Ring, vertex: Coordinate): Ring {
  const addedLengths = listEdges(ring).map(
    ([start, end]) =>
      measureDistance(start, vertex) + measureDistance(vertex, end) - measureDistance(start, end),
  );
  const index = addedLengths.indexOf(Math.min(...addedLengths)) + 1;
  return [...ring.slice(0, index), vertex, ...ring.slice(index)];
}
