import Supercluster from 'supercluster';

import type { ActiveTrip, TrackPoint } from '@/core/api';
import type { Coordinate, MapRegion } from '@/platform';

/** At the zoom of `getZoom`, one tile spans the view, so trips within a seventh of it merge. */
const CLUSTER_OPTIONS = { extent: 512, radius: 72, maxZoom: 15 };

export type LocatedTrip = ActiveTrip & { lastPosition: TrackPoint };

/** One marker: a single trip, or several that are too close to tell apart. */
export interface TripCluster {
  coordinate: Coordinate;
  trips: LocatedTrip[];
}

export function isLocated(trip: ActiveTrip): trip is LocatedTrip {
  return trip.lastPosition !== null;
}

function getZoom({ lonSpan }: MapRegion): number {
  return Math.max(Math.round(Math.log2(360 / Math.abs(lonSpan))), 0);
}

/** Returns the clusters in `region` and in a margin of half its size around it. */
export function clusterTrips(trips: LocatedTrip[], region: MapRegion): TripCluster[] {
  const { lat, lon, latSpan, lonSpan } = region;
  const zoom = getZoom(region);
  // Positions change between calls, so only the level that is shown is indexed.
  const level = Math.min(zoom, CLUSTER_OPTIONS.maxZoom);
  const index = new Supercluster<{ trip: LocatedTrip }, object>({
    ...CLUSTER_OPTIONS,
    minZoom: level,
    maxZoom: level,
  }).load(
    trips.map((trip) => ({
      type: 'Feature',
      properties: { trip },
      geometry: { type: 'Point', coordinates: [trip.lastPosition.lon, trip.lastPosition.lat] },
    })),
  );
  return index
    .getClusters([lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan], zoom)
    .map(({ geometry: { coordinates }, properties }) => ({
      coordinate: { lon: coordinates[0] ?? 0, lat: coordinates[1] ?? 0 },
      trips:
        'cluster' in properties
          ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.trip)
          : [properties.trip],
    }));
}
