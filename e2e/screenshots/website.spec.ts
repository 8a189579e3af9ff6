import type { Page } from '@playwright/test';

import { listPages } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';

import { captureScreen } from '../support/capture-screen';
import { getButton, getField } from '../support/fixtures';

const role = 'web';

function buildPagePath(slug: string, suffix = '') {
  return async ({ members }: DemoEstate) =>
    `/pages/${(await listPages({ slug }, members.web.api)).items[0]?.id}${suffix}`;
}

function waitForExactPreview(page: Page): Promise<void> {
  return page
    .getByTitle('Site preview')
    .contentFrame()
    .getByRole('heading', { level: 1 })
    .waitFor();
}

async function saveOffline(page: Page): Promise<void> {
  await getField(page, 'Content').fill('Written without signal.');
  await page.context().setOffline(true);
  await getButton(page, 'Save').click();
  await getButton(page, /You’re offline/).waitFor();
}

captureScreen('pages', { role, path: '/pages', states: ['loading', 'empty', 'error'] });

captureScreen('page-new', { role, path: '/pages/new' });

captureScreen('page-editor', { role, path: buildPagePath('visit') });

captureScreen('page-editor-offline', {
  role,
  path: buildPagePath('wine-club'),
  prepare: saveOffline,
});

captureScreen('pages-offline', {
  role,
  path: '/pages',
  async prepare(page) {
    await getButton(page, /Our wines/).click();
    await saveOffline(page);
    await getButton(page, 'Back').click();
  },
});

captureScreen('page-instant-preview', {
  role,
  path: buildPagePath('home'),
  prepare: (page) => page.getByRole('radio', { name: 'Preview' }).click(),
});

captureScreen('page-exact-preview', {
  role,
  path: buildPagePath('home'),
  async prepare(page) {
    await page.getByRole('radio', { name: 'On the site' }).click();
    await waitForExactPreview(page);
  },
});

captureScreen('page-link', {
  role,
  path: buildPagePath('harvest-weekend'),
  prepare: (page) => getButton(page, 'Add a link').click(),
});

captureScreen('page-versions', { role, path: buildPagePath('home', '/versions') });

captureScreen('pages-deleted', { role, path: '/pages/deleted' });

captureScreen('site-settings', { role, path: '/site/settings' });

captureScreen('site-menu', {
  role,
  path: '/site/settings',
  prepare: (page) => getField(page, 'Accent colour').evaluate((field) => field.scrollIntoView()),
});

captureScreen('site-images', { role, path: '/site/images' });
