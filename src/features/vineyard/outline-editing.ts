import type { Coordinate } from '@/platform';

export const MIN_VERTEX_COUNT = 3;

type Edge = [start: Coordinate, end: Coordinate];

function listEdges(ring: Coordinate[]): Edge[] {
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

export function hasSelfIntersection(ring: Coordinate[]): boolean {
  const edges = listEdges(ring);
  return edges.some((edge, index) =>
    edges
      .slice(index + 2)
      .some((other) => separatesEndpoints(edge, other) && separatesEndpoints(other, edge)),
  );
}

/** In degrees of latitude. */
function measureDistance(from: Coordinate, to: Coordinate): number {
  return Math.hypot(to.lat - from.lat, (to.lon - from.lon) * Math.cos((from.lat * Math.PI) / 180));
}

/** Inserts `vertex` into the edge where it lengthens the ring least. */
export function insertVertex(ring: Coordinate[], vertex: Coordinate): Coordinate[] {
  const addedLengths = listEdges(ring).map(
    ([start, end]) =>
      measureDistance(start, vertex) + measureDistance(vertex, end) - measureDistance(start, end),
  );
  const index = addedLengths.indexOf(Math.min(...addedLengths)) + 1;
  return [...ring.slice(0, index), vertex, ...ring.slice(index)];
}
