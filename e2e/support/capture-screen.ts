import { readFileSync } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, Route } from '@playwright/test';

import type { Role } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import type { Member } from '@dev/services/accounts';
import { CACHE_DIRECTORY } from '@dev/services/processes';

import { API_URL, DEMO_FILE, PHONE_VIEWPORT } from './environment';
import { expect, test } from './fixtures';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'screenshots');
const SETTLE_DELAY_MS = 500;

interface ScreenOptions {
  /** Defaults to `admin`. */
  role?: Role;
  /** Replaces the demo estate's member with `role`. */
  getMember?(demo: DemoEstate): Promise<Member>;
  path: string | ((demo: DemoEstate) => Promise<string>);
  /** Brings the screen into the state to capture, such as an open sheet. */
  prepare?(page: Page): Promise<void>;
  /** Captured in addition to light, dark, 320 wide and tablet. */
  states?: ('loading' | 'empty' | 'error' | 'offline')[];
}

const REQUEST_FAULTS = {
  loading: () => undefined,
  error: (route: Route) =>
    route.fulfill({
      status: 500,
      json: { code: 'internal_error' },
      headers: { 'access-control-allow-origin': '*' },
    }),
};

async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function checkAccessibility(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  // Keyboard focus of a scrolling region applies to browsers only.
  const serious = violations.filter(
    ({ id, impact }) =>
      id !== 'scrollable-region-focusable' && (impact === 'serious' || impact === 'critical'),
  );
  expect
    .soft(
      serious.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`),
      ),
    )
    .toEqual([]);
}

async function saveContactSheet(
  page: Page,
  name: string,
  images: Map<string, Buffer>,
): Promise<void> {
  const figures = [...images].map(
    ([state, image]) =>
      `<figure style="margin:0"><figcaption>${state}</figcaption><img src="data:image/png;base64,${image.toString('base64')}"></figure>`,
  );
  await page.setViewportSize({ width: 2190, height: 800 });
  await page.setContent(
    `<body style="display:flex;flex-wrap:wrap;gap:12px;background:#999;font:14px sans-serif">${figures.join('')}</body>`,
  );
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), fullPage: true });
}

/** Saves each state of a screen and one sheet of them all, and checks the screen's accessibility. */
export function captureScreen(
  name: string,
  { role = 'admin', getMember, path: screenPath, prepare, states = [] }: ScreenOptions,
): void {
  test(name, async ({ page: sheetPage, openDevice, createMember }) => {
    const demo: DemoEstate = JSON.parse(readFileSync(DEMO_FILE, 'utf8'));
    const member = (await getMember?.(demo)) ?? demo.members[role];
    const url = typeof screenPath === 'string' ? screenPath : await screenPath(demo);
    const images = new Map<string, Buffer>();
    const captureState = async (page: Page, state: string) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      images.set(
        state,
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, `${state}.png`) }),
      );
    };

    const page = await openDevice(member, url, { reducedMotion: 'reduce' });
    await waitUntilLoaded(page);
    await prepare?.(page);
    await captureState(page, 'light');
    await checkAccessibility(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureState(page, 'dark');
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize({ width: 320, height: 640 });
    await captureState(page, 'narrow');
    await page.setViewportSize({ width: 1024, height: 768 });
    await captureState(page, 'tablet');
    await page.setViewportSize(PHONE_VIEWPORT);

    for (const state of states) {
      if (state === 'offline') {
        await page.context().setOffline(true);
        await page.getByRole('button', { name: /You’re offline/ }).waitFor();
        await captureState(page, state);
      } else if (state === 'empty') {
        const emptyPage = await openDevice(await createMember(role), url, {
          reducedMotion: 'reduce',
        });
        await waitUntilLoaded(emptyPage);
        await captureState(emptyPage, state);
      } else {
        const faultyPage = await openDevice(member, 'about:blank', { reducedMotion: 'reduce' });
        await faultyPage.route(`${API_URL}/**`, REQUEST_FAULTS[state]);
        await faultyPage.goto(url);
        await faultyPage.getByRole('heading').or(faultyPage.getByRole('button')).first().waitFor();
        await captureState(faultyPage, state);
      }
    }
    await saveContactSheet(sheetPage, name, images);
  });
}
