import type { Page } from '@playwright/test';

/** Saves `images` side by side in one file, each under its key. */
export async function saveContactSheet(
  page: Page,
  outputPath: string,
  images: Map<string, Buffer>,
): Promise<void> {
  const figures = [...images].map(
    ([caption, image]) =>
      `<figure style="margin:0"><figcaption>${caption}</figcaption><img src="data:image/png;base64,${image.toString('base64')}"></figure>`,
  );
  await page.setViewportSize({ width: 2190, height: 800 });
  await page.setContent(
    `<body style="display:flex;flex-wrap:wrap;gap:12px;background:#999;font:14px sans-serif">${figures.join('')}</body>`,
  );
  await page.screenshot({ path: outputPath, fullPage: true });
}
