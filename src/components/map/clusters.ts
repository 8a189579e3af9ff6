import Supercluster from 'supercluster';

import type { Coordinate, MapRegion } from '@/platform';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 36;
const MAX_CLUSTER_ZOOM = 16;
/** Each marker is a native view, so a dense map is grouped more coarsely. */
const MAX_MARKER_COUNT = 90;
/** Reaches past the visible half span, so that markers are already in position during a pan. */
const REACH_FACTOR = 0.7;

export interface Cluster<Item> {
  coordinate: Coordinate;
  /** Has one element for a point that stands alone. */
  items: Item[];
}

function clusterAtZoom<Item extends Coordinate>(
  items: Item[],
  region: MapRegion,
  zoom: number,
): Cluster<Item>[] {
  // Points can move between calls, so only the level that is shown is indexed.
  const level = Math.min(zoom, MAX_CLUSTER_ZOOM);
  const index = new Supercluster<{ item: Item }, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    minZoom: level,
    maxZoom: level,
  }).load(
    items.map((item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
    })),
  );
  const { lat, lon, latSpan, lonSpan } = region;
  const [latReach, lonReach] = [latSpan * REACH_FACTOR, lonSpan * REACH_FACTOR];
  const features = index.getClusters(
    [lon - lonReach, lat - latReach, lon + lonReach, lat + latReach],
    zoom,
  );
  if (zoom > 0 && features.length > MAX_MARKER_COUNT) {
    return clusterAtZoom(items, region, zoom - 1);
  }
  return features.map(({ geometry: { coordinates }, properties }) => ({
    coordinate: { lon: coordinates[0] ?? 0, lat: coordinates[1] ?? 0 },
    items:
      'item' in properties
        ? [properties.item]
        : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
  }));
}

/**
 * Groups the `items` around `region` that would overlap on a map that is `width` points wide.
 * Without `width`, it groups those within a seventh of the view.
 */
export function findClusters<Item extends Coordinate>(
  items: Item[],
  region: MapRegion,
  width = TILE_SIZE,
): Cluster<Item>[] {
  const zoom = Math.round(Math.log2((360 * width) / (TILE_SIZE * Math.abs(region.lonSpan))));
  return clusterAtZoom(items, region, Math.min(Math.max(zoom, 0), MAX_CLUSTER_ZOOM + 1));
}
