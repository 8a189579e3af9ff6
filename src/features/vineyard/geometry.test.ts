import { buildGeometry, computeAreaHa, listParts } from './geometry';
import { crossesRing, groupRings, insertVertex, removeRing } from './outline-editing';

/** Takes thousandths of a degree, about 111 m each at the equator. */
function buildRing(...points: [x: number, y: number][]) {
  return points.map(([x, y]) => ({ lon: x / 1000, lat: y / 1000 }));
}

const square = buildRing([0, 0], [4, 0], [4, 4], [0, 4]);
const hole = buildRing([1, 1], [3, 1], [3, 3], [1, 3]);

test('parts and holes survive the conversion to GeoJSON and back', () => {
  const parts = [{ outline: square, holes: [hole] }];
  expect(listParts(buildGeometry(parts))).toEqual(parts);
});

test('a hole is not part of the area', () => {
  expect(computeAreaHa(buildGeometry([{ outline: square, holes: [hole] }]))).toBeCloseTo(14.8, 1);
});

test('a ring with crossing edges intersects itself', () => {
  const ring = buildRing([0, 0], [4, 0], [0, 4], [4, 4]);
  expect(crossesRing(ring, ring)).toBe(true);
});

test('a concave ring does not intersect itself', () => {
  const ring = buildRing([0, 0], [4, 0], [4, 4], [2, 1], [0, 4]);
  expect(crossesRing(ring, ring)).toBe(false);
});

test('a ring inside a hole is a part of its own', () => {
  const island = buildRing([1.5, 1.5], [2.5, 1.5], [2, 2.5]);
  expect(groupRings([square, hole, island])).toEqual([
    { outline: square, holes: [hole] },
    { outline: island, holes: [] },
  ]);
});

test('a hole that touches its outline in one vertex stays a hole', () => {
  const touchingHole = buildRing([4, 2], [2, 1], [2, 3]);
  expect(groupRings([square, touchingHole])).toEqual([{ outline: square, holes: [touchingHole] }]);
});

test('removing a part removes its holes', () => {
  const otherPart = buildRing([5, 0], [7, 0], [6, 2]);
  expect(removeRing([square, hole, otherPart], square)).toEqual([otherPart]);
});

test('a vertex is inserted into the nearest edge', () => {
  expect(insertVertex(square, { lon: 0.005, lat: 0.002 })).toEqual(
    buildRing([0, 0], [4, 0], [5, 2], [4, 4], [0, 4]),
  );
});
