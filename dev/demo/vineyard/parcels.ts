import type { LonLat } from '@/core/api';

const METERS_PER_DEGREE = 111_320;
/** Shrinks each parcel around its center, which leaves a track between neighbors. */
const PLANTED_FRACTION = 0.96;

/** Boundary stones, in meters east and north of the site. Neighboring parcels share them. */
const STONES = {
  a: [0, 520],
  b: [290, 590],
  c: [560, 610],
  d: [850, 540],
  e: [40, 220],
  f: [340, 290],
  g: [540, 330],
  h: [880, 290],
  i: [-30, 10],
  j: [70, -190],
  k: [380, -110],
  l: [360, 110],
  m: [560, 150],
  n: [860, 60],
  o: [600, -150],
  p: [900, -170],
  q: [90, -470],
  r: [250, -560],
  s: [420, -440],
  t: [640, -430],
  u: [840, -380],
} as const;

interface DemoPlot {
  name: string;
  variety: string;
  /** Multiplies the temperature sum that each stage needs; below 1 the plot is early. */
  sumFactor: number;
  stones: (keyof typeof STONES)[];
}

export const DEMO_PLOTS: DemoPlot[] = [
  {
    name: 'North Slope',
    variety: 'Touriga Nacional',
    sumFactor: 0.92,
    stones: ['a', 'b', 'f', 'e'],
  },
  {
    name: 'Stony Ridge',
    variety: 'Cabernet Sauvignon',
    sumFactor: 1.08,
    stones: ['b', 'c', 'g', 'f'],
  },
  { name: 'Windmill', variety: 'Merlot', sumFactor: 1, stones: ['c', 'd', 'h', 'g'] },
  {
    name: 'Chapel Field',
    variety: 'Tempranillo',
    sumFactor: 1.04,
    stones: ['e', 'f', 'l', 'k', 'j', 'i'],
  },
  { name: 'Old Vines', variety: 'Syrah', sumFactor: 0.88, stones: ['f', 'g', 'm', 'l'] },
  { name: 'Olive Walk', variety: 'Malbec', sumFactor: 0.98, stones: ['g', 'h', 'n', 'm'] },
  { name: 'Winery Block', variety: 'Pinot Noir', sumFactor: 0.87, stones: ['l', 'm', 'o', 'k'] },
  { name: 'Quarry', variety: 'Malbec', sumFactor: 1.01, stones: ['m', 'n', 'p', 'o'] },
  {
    name: 'River Terrace',
    variety: 'Chardonnay',
    sumFactor: 0.96,
    stones: ['j', 'k', 's', 'r', 'q'],
  },
  {
    name: 'Spring Meadow',
    variety: 'Cabernet Franc',
    sumFactor: 1.06,
    stones: ['k', 'o', 'p', 'u', 't', 's'],
  },
];

export function buildOutline({ stones }: DemoPlot, site: { lat: number; lon: number }): LonLat[] {
  const points = stones.map((stone) => STONES[stone]);
  const centerEast = points.reduce((sum, [east]) => sum + east, 0) / points.length;
  const centerNorth = points.reduce((sum, [, north]) => sum + north, 0) / points.length;
  const metersPerLon = METERS_PER_DEGREE * Math.cos((site.lat * Math.PI) / 180);
  return points.map(([east, north]) => [
    site.lon + (centerEast + (east - centerEast) * PLANTED_FRACTION) / metersPerLon,
    site.lat + (centerNorth + (north - centerNorth) * PLANTED_FRACTION) / METERS_PER_DEGREE,
  ]);
}
