/** The pages and e-mails that the server renders, as their readers see them. */

import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import {
  buildAccessHeaders,
  createDevice,
  getSite,
  ingestReadings,
  inviteMember,
  listLots,
  requestSignIn,
  updateProfile,
} from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import { type Member, takeMail } from '@dev/services/accounts';
import { CACHE_DIRECTORY } from '@dev/services/processes';

import { findAccessibilityViolations } from '../support/accessibility';
import { createAdmin } from '../support/administration';
import { saveContactSheet } from '../support/contact-sheet';
import { API_URL, BASE_PORT, DEMO_FILE, PHONE_VIEWPORT } from '../support/environment';
import { expect, generatePerson, test } from '../support/fixtures';

const LANGUAGES = ['en', 'es', 'pt', 'it', 'fr'];
const VIEWPORTS = {
  narrow: { width: 320, height: 640 },
  phone: PHONE_VIEWPORT,
  desktop: { width: 1360, height: 900 },
};

function getSheetPath(name: string): string {
  return path.join(CACHE_DIRECTORY, 'screenshots', `${name}.png`);
}

function capturePublicPage(name: string, getUrl: (admin: Member) => Promise<string>): void {
  test(name, async ({ page, context }) => {
    const demo: DemoEstate = JSON.parse(readFileSync(DEMO_FILE, 'utf8'));
    await page.goto(await getUrl(demo.members.admin));
    const images = new Map<string, Buffer>();
    for (const [layout, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      images.set(layout, await captureDocument(page));
    }
    // The page's security policy would block the sheet's inline images.
    await saveContactSheet(await context.newPage(), getSheetPath(name), images);
  });
}

/** `sendMail` causes an e-mail in the language of `admin`, and resolves to its recipient. */
function captureMail(name: string, sendMail: (admin: Member) => Promise<string>): void {
  test(name, async ({ page }) => {
    const images = new Map<string, Buffer>();
    for (const locale of LANGUAGES) {
      const admin = await createAdmin();
      const user = await updateProfile({ locale }, admin.api);
      const mail = await takeMail(BASE_PORT, await sendMail({ ...admin, user }), '/links/');
      await page.setContent(mail.html);
      images.set(locale, await captureDocument(page));
    }
    await saveContactSheet(page, getSheetPath(name), images);
  });
}

async function captureDocument(page: Page): Promise<Buffer> {
  await expect
    .soft(page.locator('html'))
    .toHaveJSProperty('scrollWidth', page.viewportSize()?.width);
  expect.soft(await findAccessibilityViolations(page)).toEqual([]);
  return page.screenshot({ fullPage: true });
}

capturePublicPage('public-home', async ({ api }) => (await getSite(api)).url);
capturePublicPage('public-page', async ({ api }) => `${(await getSite(api)).url}/wines`);
capturePublicPage('public-not-found', async ({ api }) => `${(await getSite(api)).url}/missing`);
capturePublicPage(
  'public-app-link',
  async ({ companyId }) => `${API_URL}/links/notifications?companyId=${companyId}`,
);

capturePublicPage('public-lot-origin', async ({ api }) => {
  const { items } = await listLots({}, api);
  return items.find(({ publicUrl }) => publicUrl)?.publicUrl ?? '';
});

captureMail('mail-sign-in', async ({ user: { email, locale }, api }) => {
  await requestSignIn({ email, locale }, api);
  return email;
});

captureMail('mail-invitation', async ({ api }) => {
  const { email } = generatePerson('field');
  await inviteMember({ email, role: 'field' }, api);
  return email;
});

captureMail('mail-alerts', async ({ user, api }) => {
  const thresholds = [
    { metric: 'temperature', max: 28 },
    { metric: 'pressure', max: 2 },
  ];
  const { token = '' } = await createDevice({ name: 'Tank 3', type: 'tank', thresholds }, api);
  await ingestReadings(
    {
      readings: [
        { metric: 'temperature', value: 31.2, unit: '°C' },
        { metric: 'pressure', value: 2.4, unit: 'bar' },
      ],
    },
    { ...api, headers: buildAccessHeaders(token) },
  );
  return user.email;
});
