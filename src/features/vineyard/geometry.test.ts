import { buildGeometry, computeAreaHa, listParts } from './geometry';
import { hasSelfIntersection, insertVertex } from './outline-editing';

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
  expect(hasSelfIntersection(buildRing([0, 0], [4, 0], [0, 4], [4, 4]))).toBe(true);
});

test('a concave ring does not intersect itself', () => {
  expect(hasSelfIntersection(buildRing([0, 0], [4, 0], [4, 4], [2, 1], [0, 4]))).toBe(false);
});

test('a vertex is inserted into the nearest edge', () => {
  expect(insertVertex(square, { lon: 0.005, lat: 0.002 })).toEqual(
    buildRing([0, 0], [4, 0], [5, 2], [4, 4], [0, 4]),
  );
});
