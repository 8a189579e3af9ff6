import type { Page } from '@playwright/test';

import { createPage, deletePage, listPages } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import { drawVineyard } from '@dev/demo/website/pictures';
import type { Member } from '@dev/services/accounts';

import { createAdmin } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { getButton, getField, respondAsServer } from '../support/fixtures';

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

async function createAdminWithDeletedPage(): Promise<Member> {
  const admin = await createAdmin();
  const { id } = await createPage({ title: 'Easter opening hours', slug: 'easter' }, admin.api);
  await deletePage(id, admin.api);
  return admin;
}

captureScreen('pages', { role, path: '/pages', states: ['loading', 'empty', 'error'] });

captureScreen('pages-offline', {
  role,
  path: '/pages',
  async prepare(page) {
    await getButton(page, /Our wines/).click();
    await saveOffline(page);
    await getButton(page, 'Back').click();
  },
});

captureScreen('pages-menu', {
  role,
  path: '/pages',
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('pages-deleted', {
  getMember: createAdminWithDeletedPage,
  path: '/pages/deleted',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('page-new', { role, path: '/pages/new' });

captureScreen('page-editor', { role, path: buildPagePath('visit'), states: ['loading', 'error'] });

captureScreen('page-editor-offline', {
  role,
  path: buildPagePath('wine-club'),
  prepare: saveOffline,
});

captureScreen('page-menu', {
  role,
  path: buildPagePath('wines'),
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('page-instant-preview', {
  role,
  path: buildPagePath('wines'),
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

captureScreen('page-image-picker', {
  role,
  path: '/pages/new',
  async prepare(page) {
    await page.route(`${API_URL}/site-images`, (route) =>
      route.request().method() === 'POST'
        ? respondAsServer(route, 500, { code: 'internal_error' })
        : route.fallback(),
    );
    page.once('filechooser', (chooser) =>
      chooser.setFiles({ name: 'rows.png', mimeType: 'image/png', buffer: drawVineyard('spring') }),
    );
    await getButton(page, 'Add an image').click();
    await getButton(page, 'Upload an image').click();
    await getButton(page, /Choose from library/).click();
    await getButton(page, 'Retry').waitFor();
  },
  states: ['offline'],
});

captureScreen('page-image-description', {
  role,
  path: '/pages/new',
  async prepare(page) {
    await getButton(page, 'Add an image').click();
    await getButton(page, /^Image 1,/).click();
  },
});

captureScreen('page-versions', {
  role,
  path: buildPagePath('home', '/versions'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('page-versions-empty', { role, path: buildPagePath('wine-club', '/versions') });

captureScreen('page-version', {
  role,
  path: buildPagePath('home', '/versions'),
  prepare: (page) => getButton(page, /^Version 1/).click(),
  states: ['offline'],
});

captureScreen('site-settings', {
  role,
  path: '/site/settings',
  states: ['loading', 'error', 'offline'],
});

captureScreen('site-preview', {
  role,
  path: '/site/settings',
  async prepare(page) {
    await page.getByRole('radio', { name: 'Modern' }).click();
    await getButton(page, 'Site preview').click();
    await waitForExactPreview(page);
  },
});

captureScreen('site-images', {
  role,
  path: '/site/images',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('site-image', {
  role,
  path: '/site/images',
  prepare: (page) => getButton(page, /^Image 1,/).click(),
  states: ['offline'],
});
