import type { Plot } from '@/core/api';

import { buildIdentity } from './identity';

export function buildPlot(fields: Partial<Plot> = {}): Plot {
  return {
    ...buildIdentity(),
    name: 'North Slope',
    variety: 'Syrah',
    geometry: null,
    polygon: null,
    outlineAreaHa: null,
    currentStage: null,
    season: null,
    areaHa: 8.4,
    lat: 41.16,
    lon: -7.55,
    seasonStart: '2026-01-01',
    archived: false,
    ...fields,
  };
}
