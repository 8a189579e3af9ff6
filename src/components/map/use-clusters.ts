import { useMemo } from 'react';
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
  id: string;
  coordinate: Coordinate;
  /** Has one element for a point that stands alone. */
  items: Item[];
}

/** Groups the `items` around `region` that would overlap on a map that is `width` points wide. */
export function useClusters<Item extends Coordinate & { id: string }>(
  items: Item[],
  region: MapRegion,
  width: number,
): Cluster<Item>[] {
  const index = useMemo(
    () =>
      new Supercluster<{ item: Item }, object>({
        extent: TILE_SIZE,
        radius: CLUSTER_RADIUS,
        maxZoom: MAX_CLUSTER_ZOOM,
      }).load(
        items.map((item) => ({
          type: 'Feature',
          properties: { item },
          geometry: { type: 'Point', coordinates: [item.lon, item.lat] },
        })),
      ),
    [items],
  );

  return useMemo(() => {
    const { lat, lon, latSpan, lonSpan } = region;
    const [latReach, lonReach] = [latSpan * REACH_FACTOR, lonSpan * REACH_FACTOR];
    const listFeatures = (zoom: number) =>
      index.getClusters([lon - lonReach, lat - latReach, lon + lonReach, lat + latReach], zoom);
    let zoom = Math.round(Math.log2((360 * width) / (TILE_SIZE * lonSpan)));
    zoom = Math.min(zoom, MAX_CLUSTER_ZOOM + 1);
    while (zoom > 0 && listFeatures(zoom).length > MAX_MARKER_COUNT) {
      zoom -= 1;
    }
    return listFeatures(zoom).map(({ geometry, properties }) => {
      const [clusterLon = 0, clusterLat = 0] = geometry.coordinates;
      const coordinate = { lat: clusterLat, lon: clusterLon };
      if ('item' in properties) {
        return { id: properties.item.id, coordinate, items: [properties.item] };
      }
      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return {
        id: `cluster-${properties.cluster_id}`,
        coordinate,
        items: leaves.map((leaf) => leaf.properties.item),
      };
    });
  }, [index, region, width]);
}
