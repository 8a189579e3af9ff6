import { clampValue } from '@/core/clamp-value';
import type { Coordinate, MapRegion } from '@/platform';

/** About 300 m; the span of a region around a single point. */
const MIN_SPAN = 0.003;
const PADDING_FACTOR = 1.5;

const WORLD_REGION: MapRegion = { lat: 20, lon: 0, latSpan: 120, lonSpan: 240 };

/** Returns a region that is `paddingFactor` times the extent of `coordinates`. */
export function fitRegion(
  coordinates: Coordinate[],
  paddingFactor = PADDING_FACTOR,
  minSpan = MIN_SPAN,
): MapRegion {
  if (coordinates.length === 0) {
    return WORLD_REGION;
  }
  let [south, north, west, east] = [90, -90, 180, -180];
  for (const { lat, lon } of coordinates) {
    [south, north, west, east] = [
      Math.min(south, lat),
      Math.max(north, lat),
      Math.min(west, lon),
      Math.max(east, lon),
    ];
  }
  return {
    lat: (south + north) / 2,
    lon: (west + east) / 2,
    latSpan: clampValue((north - south) * paddingFactor, minSpan, 170),
    lonSpan: clampValue((east - west) * paddingFactor, minSpan, 350),
  };
}

export function isInRegion({ lat, lon }: Coordinate, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latSpan / 2 &&
    Math.abs(lon - region.lon) <= region.lonSpan / 2
  );
}

/** Applies the even-odd rule. */
export function isInsideRing({ lat, lon }: Coordinate, ring: Coordinate[]): boolean {
  const crossings = ring.filter((start, index) => {
    const end = ring.at(index - 1) ?? start;
    return (
      start.lat > lat !== end.lat > lat &&
      lon < start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon)
    );
  });
  return crossings.length % 2 === 1;
}

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular projection that fits `region` into a view without distortion at its center. */
export class Projection {
  private readonly pixelsPerLat: number;
  private readonly pixelsPerLon: number;

  constructor(
    private readonly region: MapRegion,
    private readonly width: number,
    private readonly height: number,
  ) {
    const lonScale = Math.cos((clampValue(region.lat, -85, 85) * Math.PI) / 180);
    this.pixelsPerLat = Math.min(height / region.latSpan, width / (region.lonSpan * lonScale));
    this.pixelsPerLon = this.pixelsPerLat * lonScale;
  }

  toPoint({ lat, lon }: Coordinate): Point {
    return {
      x: this.width / 2 + (lon - this.region.lon) * this.pixelsPerLon,
      y: this.height / 2 - (lat - this.region.lat) * this.pixelsPerLat,
    };
  }

  toCoordinate({ x, y }: Point): Coordinate {
    return {
      lat: clampValue(this.region.lat - (y - this.height / 2) / this.pixelsPerLat, -85, 85),
      lon: clampValue(this.region.lon + (x - this.width / 2) / this.pixelsPerLon, -180, 180),
    };
  }

  /** Returns the SVG path through `coordinates`. */
  toPath(coordinates: Coordinate[]): string {
    return coordinates
      .map((coordinate) => this.toPoint(coordinate))
      .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('');
  }

  /** Returns the visible region after dragging by `offset` and magnifying by `zoom`. */
  moveRegion(offset: Point, zoom: number): MapRegion {
    const latSpan = clampValue(this.height / this.pixelsPerLat / zoom, MIN_SPAN / 10, 170);
    const center = this.toCoordinate({
      x: this.width / 2 - offset.x,
      y: this.height / 2 - offset.y,
    });
    return {
      ...center,
      latSpan,
      lonSpan: (latSpan * this.width) / this.height / Math.cos((center.lat * Math.PI) / 180),
    };
  }
}
