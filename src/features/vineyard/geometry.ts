import { area } from '@turf/area';

import { fitRegion } from '@/components/map/map-geometry';
import type { LonLat, Plot, PlotGeometry } from '@/core/api';
import type { Coordinate, MapPolygon } from '@/platform';

const SQUARE_METERS_PER_HECTARE = 10_000;
/** About 10 cm. */
const COORDINATE_FRACTION_DIGITS = 6;
const FILL_ALPHA = '47';

/** An open ring: the last vertex does not repeat the first. */
export type Ring = Coordinate[];

/** One polygon of a plot. */
export interface PlotPart {
  outline: Ring;
  holes: Ring[];
}

export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}

export function listParts(geometry: PlotGeometry | null): PlotPart[] {
  return (geometry?.coordinates ?? []).map((rings) => {
    const [outline = [], ...holes] = rings.map((ring) =>
      ring.slice(0, -1).map(([lon, lat]) => ({ lat, lon })),
    );
    return { outline, holes };
  });
}

export function buildGeometry(parts: PlotPart[]): PlotGeometry {
  const closeRing = (ring: Ring) =>
    [...ring, ...ring.slice(0, 1)].map(({ lat, lon }): LonLat => [lon, lat]);
  return {
    type: 'MultiPolygon',
    coordinates: parts.map(({ outline, holes }) => [outline, ...holes].map(closeRing)),
  };
}

export function listRings(geometry: PlotGeometry | null): Ring[] {
  return listParts(geometry).flatMap(({ outline, holes }) => [outline, ...holes]);
}

export function listVertices(geometry: PlotGeometry | null): Coordinate[] {
  return listParts(geometry).flatMap((part) => part.outline);
}

/** Returns the vertices of the plot's outline, or its pin. */
export function listExtent({
  geometry,
  lat,
  lon,
}: Pick<Plot, 'geometry' | 'lat' | 'lon'>): Coordinate[] {
  return geometry ? listVertices(geometry) : [{ lat, lon }];
}

export function getCenter(geometry: PlotGeometry): Coordinate {
  const { lat, lon } = fitRegion(listVertices(geometry));
  return { lat, lon };
}

/** Returns the geodesic area to 100 m², or to 1 m² when it is under 0.1 ha. */
export function computeAreaHa(geometry: PlotGeometry): number {
  const areaHa = area(geometry) / SQUARE_METERS_PER_HECTARE;
  return Number(areaHa.toFixed(areaHa < 0.1 ? 4 : 2));
}

/** `color` has the form `#RRGGBB`. */
export function buildPolygons(
  id: string,
  parts: PlotPart[],
  color: string,
  onPress?: () => void,
): MapPolygon[] {
  return parts.map((part, index) => ({
    ...part,
    id: `${id}-${index}`,
    strokeColor: color,
    fillColor: `${color}${FILL_ALPHA}`,
    onPress,
  }));
}
