import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createPlot, listPlots, type NewPlot, type Plot } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import type { Member } from '@dev/services/accounts';
import { getLocalUrl } from '@dev/services/ports';
import type { FixedDay, WeatherOverride } from '@dev/weather/overrides';

import { createAdmin } from './administration';
import { BASE_PORT } from './environment';
import { expect } from './fixtures';

/** Creates a plot at a new coordinate on the prime meridian, with only `days` as its weather. */
export async function createPlotWithWeather(
  member: Member,
  days: FixedDay[],
  fields: Partial<NewPlot> = {},
): Promise<Plot> {
  const [lat, lon] = [40 + randomInt(50_000) / 10_000, 0];
  const response = await fetch(`${getLocalUrl(BASE_PORT, 'weather')}/control/weather`, {
    method: 'PUT',
    body: JSON.stringify({ latitude: lat, longitude: lon, days } satisfies WeatherOverride),
  });
  expect(response.ok).toBe(true);
  return createPlot({ name: 'North Slope', areaHa: 2, lat, lon, ...fields }, member.api);
}

/** Returns the capture options for `pattern` on a new company's plot without weather or records. */
export function buildEmptyPlotOptions(
  pattern: string,
  prepareCompany?: (admin: Member, plot: Plot) => Promise<unknown>,
) {
  let plotId = '';
  return {
    async getMember() {
      const admin = await createAdmin();
      const name = 'Upper Terraces by the Old Chapel, east of the road';
      const plot = await createPlotWithWeather(admin, [], { name });
      await prepareCompany?.(admin, plot);
      plotId = plot.id;
      return admin;
    },
    path: async () => pattern.replace(':plotId', plotId),
  };
}

/** Returns the resolver of `pattern` with the id of a demo plot in place of `:plotId`. */
export function buildPlotPath(pattern: string, plotName = 'North Slope') {
  return async ({ members }: DemoEstate) => {
    const [plot] = (await listPlots({ search: plotName }, members.admin.api)).items;
    return pattern.replace(':plotId', plot!.id);
  };
}

/** Taps the outline editor's map at each of `points`, in pixels from its top left corner. */
export async function tapMap(page: Page, points: [x: number, y: number][]): Promise<void> {
  for (const [x, y] of points) {
    await page.getByRole('img', { name: /Tap to add a corner/ }).click({ position: { x, y } });
  }
}
