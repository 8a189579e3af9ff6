import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { Role } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import type { Member } from '@dev/services/accounts';
import { CACHE_DIRECTORY } from '@dev/services/processes';

import { findAccessibilityViolations } from './accessibility';
import { saveContactSheet } from './contact-sheet';
import { API_URL, DEMO_FILE, PHONE_VIEWPORT, TABLET_VIEWPORT } from './environment';
import { expect, respondAsServer, test } from './fixtures';
import { findClippedTexts, findRawValues } from './text-defects';

const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'screenshots');
const SETTLE_DELAY_MS = 400;
const NARROW_VIEWPORT = { width: 320, height: 640 };
const TEXT_VIEWPORT = { width: 360, height: 780 };
const MAX_TEXT_VIEWPORT_HEIGHT = 1800;

/** The settings that make text longer, by the name of their image. */
const TEXT_SETTINGS = {
  large: { textSize: 'extraLarge' },
  es: { language: 'es' },
  pt: { language: 'pt' },
  it: { language: 'it' },
  fr: { language: 'fr' },
};

const REQUEST_FAULTS = {
  loading: () => undefined,
  error: (route: Route) => respondAsServer(route, 500, { code: 'internal_error' }),
};

interface ScreenOptions {
  /** Defaults to `admin`. */
  role?: Role;
  /** Replaces the demo estate's member with `role`. */
  getMember?(demo: DemoEstate): Promise<Member>;
  path: string | ((demo: DemoEstate) => Promise<string>);
  /** Brings the screen into the state to capture, such as an open sheet. */
  prepare?(page: Page): Promise<void>;
  /** Captured in addition to light, dark, 320 wide, tablet, large text and each language. */
  states?: ('loading' | 'empty' | 'error' | 'offline')[];
}

/** Collects the images and clipped texts of one contact sheet. */
class Recorder {
  private readonly images = new Map<string, Buffer>();
  readonly clippedTexts: string[] = [];

  constructor(private readonly screenName: string) {}

  async captureState(page: Page, state: string): Promise<void> {
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const imagePath = path.join(OUTPUT_DIRECTORY, this.screenName, `${state}.png`);
    this.images.set(state, await page.screenshot({ path: imagePath }));
    this.clippedTexts.push(...(await findClippedTexts(page)).map((text) => `${state}, ${text}\n`));
    expect.soft(await findRawValues(page), `raw values in state ${state}`).toEqual([]);
  }

  saveSheet(page: Page, extension: string): Promise<void> {
    const sheetPath = path.join(OUTPUT_DIRECTORY, this.screenName + extension);
    return saveContactSheet(page, sheetPath, this.images);
  }
}

async function waitForScreen(page: Page): Promise<void> {
  await page.getByRole('heading').or(page.getByRole('button')).first().waitFor();
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await waitForScreen(page);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function applySettings(page: Page, settings: object): Promise<void> {
  const state = { textSize: 'system', language: null, ...settings };
  await page.evaluate(
    (value) => {
      localStorage.setItem('settings', value);
      window.dispatchEvent(new StorageEvent('storage', { key: 'settings' }));
    },
    JSON.stringify({ version: 1, state }),
  );
}

/** Makes the viewport tall enough to show the content below the fold. */
async function extendViewport(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const hiddenHeights = await page.evaluate(() =>
    [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map((element) => element.scrollHeight - element.clientHeight),
  );
  const height = TEXT_VIEWPORT.height + Math.max(0, ...hiddenHeights);
  await page.setViewportSize({
    width: TEXT_VIEWPORT.width,
    height: Math.min(height, MAX_TEXT_VIEWPORT_HEIGHT),
  });
}

async function captureLayouts(page: Page, recorder: Recorder): Promise<void> {
  await recorder.captureState(page, 'light');
  expect.soft(await findAccessibilityViolations(page)).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await recorder.captureState(page, 'dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(NARROW_VIEWPORT);
  await recorder.captureState(page, 'narrow');
  await page.setViewportSize(TABLET_VIEWPORT);
  await recorder.captureState(page, 'tablet');
  await page.setViewportSize(PHONE_VIEWPORT);
}

async function captureTexts(page: Page, recorder: Recorder, member: Member): Promise<void> {
  // Parallel captures share the member, so the language must not reach the server.
  await page.route(`${API_URL}/me`, (route) =>
    route.request().method() === 'PATCH'
      ? respondAsServer(route, 200, { ...member.user, ...route.request().postDataJSON() })
      : route.fallback(),
  );
  await page.setViewportSize(TEXT_VIEWPORT);
  await applySettings(page, TEXT_SETTINGS.large);
  await extendViewport(page);
  for (const [state, settings] of Object.entries(TEXT_SETTINGS)) {
    await applySettings(page, settings);
    await recorder.captureState(page, state);
  }
  await applySettings(page, {});
  await page.setViewportSize(PHONE_VIEWPORT);
}

/**
 * Saves each state of a screen, the sheets `<name>.png` and `<name>.text.png`, and the list
 * `<name>.clipped.txt`. Fails on a serious accessibility violation or a raw value.
 */
export function captureScreen(
  name: string,
  { role = 'admin', getMember, path: screenPath, prepare, states = [] }: ScreenOptions,
): void {
  test(name, async ({ page: sheetPage, openDevice, createMember }) => {
    const demo: DemoEstate = JSON.parse(readFileSync(DEMO_FILE, 'utf8'));
    const member = (await getMember?.(demo)) ?? demo.members[role];
    const url = typeof screenPath === 'string' ? screenPath : await screenPath(demo);
    const stateRecorder = new Recorder(name);
    const textRecorder = new Recorder(name);

    const page = await openDevice(member, url, { reducedMotion: 'reduce' });
    await waitUntilLoaded(page);
    await prepare?.(page);
    await captureLayouts(page, stateRecorder);
    await captureTexts(page, textRecorder, member);

    for (const state of states) {
      if (state === 'offline') {
        await page.context().setOffline(true);
        await page.getByRole('button', { name: /You’re offline/ }).waitFor();
        await stateRecorder.captureState(page, state);
      } else if (state === 'empty') {
        const emptyPage = await openDevice(await createMember(role), url, {
          reducedMotion: 'reduce',
        });
        await waitUntilLoaded(emptyPage);
        await stateRecorder.captureState(emptyPage, state);
        await emptyPage.close();
      } else {
        const faultyPage = await openDevice(member, 'about:blank', { reducedMotion: 'reduce' });
        await faultyPage.route(`${API_URL}/**`, REQUEST_FAULTS[state]);
        await faultyPage.goto(url);
        await (state === 'error' ? waitUntilLoaded(faultyPage) : waitForScreen(faultyPage));
        await stateRecorder.captureState(faultyPage, state);
        await faultyPage.close();
      }
    }

    await stateRecorder.saveSheet(sheetPage, '.png');
    await textRecorder.saveSheet(sheetPage, '.text.png');
    writeFileSync(
      path.join(OUTPUT_DIRECTORY, `${name}.clipped.txt`),
      [...stateRecorder.clippedTexts, ...textRecorder.clippedTexts].join(''),
    );
  });
}
