import { screen } from '@testing-library/react-native';

import type { Page } from '@/core/api';
import {
  buildPage,
  buildSite,
  buildSiteImage,
  PUBLISHED_FIELDS,
} from '@dev/fake-api/records/website';

import { TestApp } from './render-app';

export const DUPLICATE_SLUG = {
  status: 409,
  code: 'duplicate_slug',
  errors: [{ field: 'slug', code: 'duplicate_slug' }],
};
export const DUPLICATE_SLUG_TEXT = 'This slug is already in use. Choose another.';

export async function launchWebsite(
  path: string | undefined,
  pageFields: Partial<Page>[] = [],
  app = new TestApp({ role: 'web' }),
) {
  const site = buildSite();
  const pages = app.api.addResource('/pages', buildPage, pageFields);
  const images = app.api.addResource('/site-images', () => buildSiteImage());
  app.api.respond('GET /site', () => site);
  app.api.respond('PATCH /site', ({ body }) => Object.assign(site, body));
  app.api.respond('POST /pages/preview', ({ body }) => ({ html: JSON.stringify(body) }));
  app.api.respond('POST /pages/:id/publish', () => Object.assign(pages[0]!, PUBLISHED_FIELDS));
  await app.launch({ path });
  return { app, pages, images };
}

export async function launchEditor(fields: Partial<Page> = {}) {
  const context = await launchWebsite('pages/1', [{ id: '1', ...fields }]);
  await screen.findByText(/sites\/quinta-do-vale\/about/);
  return context;
}
