import {
  createPage,
  getPage,
  getSite,
  listAuditEntries,
  listPages,
  type NewPage,
  publishPage,
  updateSite,
} from '@/core/api';
import { drawLogo } from '@dev/demo/website/pictures';
import type { Member } from '@dev/services/accounts';

import { PHONE_VIEWPORT } from '../support/environment';
import { expect, getButton, getField, getVisibleText, test } from '../support/fixtures';

const ABOUT_PAGE = { title: 'About us', slug: 'about', bodyMd: 'A family estate since 1921.' };
const DESKTOP_VIEWPORT = { width: 1360, height: 900 };

async function createPublishedPage({ api }: Member, fields: Partial<NewPage> = {}) {
  const { id } = await createPage({ ...ABOUT_PAGE, ...fields }, api);
  return { id, publicUrl: (await publishPage(id, api)).publicUrl ?? '' };
}

test('saving a page with an existing slug shows a validation error', async ({
  admin,
  openDevice,
}) => {
  await createPage(ABOUT_PAGE, admin.api);
  const app = await openDevice(admin, '/pages');
  await getButton(app, 'New page').click();
  await getField(app, 'Title').fill('Our story');
  await getField(app, 'Slug').fill('about');

  await getButton(app, 'Save').click();

  await expect(getVisibleText(app, 'This slug is already in use. Choose another.')).toBeVisible();
  await expect(getField(app, 'Title')).toHaveValue('Our story');
  expect((await listPages({}, admin.api)).items).toHaveLength(1);
});

test('Publish makes a draft published and adds an audit entry', async ({
  admin,
  createMember,
  openDevice,
}) => {
  const { id } = await createPage(ABOUT_PAGE, admin.api);
  const editor = await createMember('web');
  const app = await openDevice(editor);
  await getButton(app, /About us/).click();

  await getButton(app, 'Publish').click();

  await expect(getVisibleText(app, 'Published')).toBeVisible();
  expect((await getPage(id, admin.api)).status).toBe('published');
  expect(
    (await listAuditEntries({ entityId: id, action: 'update' }, admin.api)).items,
  ).toMatchObject([
    { userId: editor.user.id, diff: { status: { old: 'draft', new: 'published' } } },
  ]);
});

test('a signed-out visitor reads a page written in the app, at phone and desktop widths', async ({
  admin,
  openDevice,
  page: visitor,
}) => {
  const app = await openDevice(admin, '/pages/new');
  await getField(app, 'Title').fill('Visitas à adega');
  await getField(app, 'Content').pressSequentially('Open daily');
  await getButton(app, 'Bold').click();
  await getButton(app, 'Add an image').click();
  await getButton(app, 'Upload an image').click();
  const fileChooser = app.waitForEvent('filechooser');
  await getButton(app, /Choose from library/).click();
  await (
    await fileChooser
  ).setFiles({ name: 'grapes.png', mimeType: 'image/png', buffer: drawLogo('#7A2238') });
  await getField(app, 'What does it show?').fill('Grapes');
  await getButton(app, 'Insert').click();
  await getButton(app, 'Publish').click();
  await getButton(app, 'Share link').waitFor();

  await visitor.goto(`${(await getSite(admin.api)).url}/visitas-a-adega`);

  for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    await visitor.setViewportSize(viewport);
    await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('Visitas à adega');
    await expect(visitor.locator('main strong')).toHaveText('daily');
    await expect(visitor.getByAltText('Grapes')).not.toHaveJSProperty('naturalWidth', 0);
    await expect(visitor.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
  }
});

test('a page answers 404 after Unpublish', async ({ admin, openDevice, page: visitor }) => {
  const { id, publicUrl } = await createPublishedPage(admin);
  expect((await visitor.goto(publicUrl))?.status()).toBe(200);
  const app = await openDevice(admin, `/pages/${id}`);

  await getButton(app, 'Unpublish').click();
  await app.getByRole('alertdialog').getByRole('button', { name: 'Unpublish' }).click();
  await getVisibleText(app, 'Page unpublished').waitFor();

  expect((await visitor.goto(publicUrl))?.status()).toBe(404);
});

test('a saved edit stays private until it is published', async ({
  admin,
  openDevice,
  page: visitor,
}) => {
  const { id, publicUrl } = await createPublishedPage(admin);
  const app = await openDevice(admin, `/pages/${id}`);
  await getField(app, 'Content').fill('Closed in January.');

  await getButton(app, 'Save').click();
  await getVisibleText(app, 'Saved. Visitors see it once you publish.').waitFor();
  await visitor.goto(publicUrl);

  await expect(getVisibleText(app, 'Unpublished changes')).toBeVisible();
  await expect(visitor.getByRole('main')).toContainText(ABOUT_PAGE.bodyMd);
});

test('the menu order from the site settings reaches the public site', async ({
  admin,
  openDevice,
  page: visitor,
}) => {
  await createPublishedPage(admin);
  await createPublishedPage(admin, { title: 'Our wines', slug: 'wines' });
  const app = await openDevice(admin, '/site/settings');

  await getButton(app, 'Move up: Our wines').click();
  await getButton(app, 'Save').click();
  await getVisibleText(app, 'Site settings saved').waitFor();
  await visitor.goto((await getSite(admin.api)).url);

  await expect(visitor.getByRole('heading', { level: 1 })).toHaveText('Our wines');
});

test.describe('script tags, event attributes and javascript: links', () => {
  const MARKUP = '"></title><script>alert(1)</script><img src=x onerror=alert(2)>';
  const BODY = [
    MARKUP,
    '<a href="javascript:alert(3)" onclick="alert(4)">raw link</a>',
    '[link](javascript:alert(5)) <JavaScript:alert(6)> ![image](javascript:alert(7))',
    '[title](/about "\\" onmouseover=\\"alert(8)")',
  ].join('\n\n');
  const ACTIVE_CONTENT =
    'script:not([src]), [onerror], [onclick], [onmouseover], [href^="javascript:" i], [src^="javascript:" i]';

  async function publishMarkupInEveryField(admin: Member) {
    await updateSite(
      { name: MARKUP, description: MARKUP, address: MARKUP, phone: 'javascript:alert(9)' },
      admin.api,
    );
    return createPublishedPage(admin, { title: MARKUP, description: MARKUP, bodyMd: BODY });
  }

  test('stay inert on the public site', async ({ admin, page: visitor }) => {
    const { publicUrl } = await publishMarkupInEveryField(admin);

    await visitor.goto(publicUrl);

    await expect(visitor.getByRole('heading', { level: 1 })).toHaveText(MARKUP);
    await expect(visitor.locator(ACTIVE_CONTENT)).toHaveCount(0);
  });

  test('stay inert in the instant preview', async ({ admin, openDevice }) => {
    const { id } = await publishMarkupInEveryField(admin);
    const app = await openDevice(admin, `/pages/${id}`);

    await app.getByRole('radio', { name: 'Preview' }).click();

    await expect(getVisibleText(app, /<a href="javascript:/)).toBeVisible();
    await expect(app.locator('#root').locator(ACTIVE_CONTENT)).toHaveCount(0);
  });

  test('stay inert in the exact preview', async ({ admin, openDevice }) => {
    await publishMarkupInEveryField(admin);
    const app = await openDevice(admin, '/site/settings');

    await getButton(app, 'Site preview').click();

    const preview = app.getByTitle('Site preview').contentFrame();
    await expect(preview.getByRole('main')).toContainText('<a href="javascript:');
    await expect(preview.locator(ACTIVE_CONTENT)).toHaveCount(0);
  });
});
