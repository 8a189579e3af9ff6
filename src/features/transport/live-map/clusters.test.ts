import { buildActiveTrip } from '@dev/fake-api/records/transport';

import { clusterTrips, type LocatedTrip } from './clusters';

function buildLocatedTrip(lat: number, lon: number): LocatedTrip {
  return { ...buildActiveTrip(), lastPosition: { lat, lon, speed: null, ts: 0 } };
}

function listClusterSizes(trips: LocatedTrip[], span: number): number[] {
  return clusterTrips(trips, { lat: 41, lon: -7, latSpan: span, lonSpan: span }).map(
    (cluster) => cluster.trips.length,
  );
}

test('neighbors merge in a wide view and separate in a close one', () => {
  const trips = [buildLocatedTrip(41, -7), buildLocatedTrip(41.001, -7)];

  expect(listClusterSizes(trips, 1)).toEqual([2]);
  expect(listClusterSizes(trips, 0.003)).toEqual([1, 1]);
});

test('a trip far outside the view has no marker', () => {
  expect(listClusterSizes([buildLocatedTrip(48, 2)], 1)).toEqual([]);
});

test('500 trips are all counted by fewer than 60 markers', () => {
  const trips = Array.from({ length: 500 }, (_, index) =>
    buildLocatedTrip(40.6 + (index % 20) * 0.04, -7.5 + Math.floor(index / 20) * 0.04),
  );

  const sizes = listClusterSizes(trips, 1);

  expect(sizes.length).toBeLessThan(60);
  expect(sizes.reduce((sum, size) => sum + size)).toBe(500);
});
