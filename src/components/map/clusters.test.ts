import type { Coordinate } from '@/platform';

import { findClusters } from './clusters';

function listClusterSizes(points: Coordinate[], span: number, width?: number): number[] {
  return findClusters(points, { lat: 41, lon: -7, latSpan: span, lonSpan: span }, width).map(
    (cluster) => cluster.items.length,
  );
}

test('neighbors merge in a wide view and separate in a close one', () => {
  const points = [
    { lat: 41, lon: -7 },
    { lat: 41.001, lon: -7 },
  ];

  expect(listClusterSizes(points, 1)).toEqual([2]);
  expect(listClusterSizes(points, 0.003)).toEqual([1, 1]);
});

test('a point far outside the view has no marker', () => {
  expect(listClusterSizes([{ lat: 48, lon: 2 }], 1)).toEqual([]);
});

test.each([390, 1200])('at a width of %d, at most 90 markers count all of 500 points', (width) => {
  const points = Array.from({ length: 500 }, (_, index) => ({
    lat: 40.6 + (index % 20) * 0.04,
    lon: -7.5 + Math.floor(index / 20) * 0.04,
  }));

  const sizes = listClusterSizes(points, 1, width);

  expect(sizes.length).toBeLessThanOrEqual(90);
  expect(sizes.reduce((sum, size) => sum + size)).toBe(500);
});
