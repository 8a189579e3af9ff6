import type { Page } from '@playwright/test';

import { listPlots } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';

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
