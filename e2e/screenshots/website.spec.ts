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

captureScreen('pages', { role, path: '/pages', states: ['loading', 'empty', 'error', 'offline'] });

captureScreen('page-new', { role, path: '/pages/new' });

captureScreen('page-editor', { role, path: buildPagePath('visit'), states: ['offline'] });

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
