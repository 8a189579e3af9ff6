import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { Page } from '@/core/api';
import { buildDashboard } from '@dev/fake-api/records/dashboard';
import { buildPageVersion, PUBLISHED_FIELDS } from '@dev/fake-api/records/website';
import {
  DUPLICATE_SLUG,
  DUPLICATE_SLUG_TEXT,
  launchEditor,
  launchWebsite,
} from '@tests/launch-website';
import { fillField, pressControl, TestApp } from '@tests/render-app';

describe('page list', () => {
  test('a web editor lands on an empty list that explains the first action', async () => {
    await launchWebsite(undefined);

    expect(await screen.findByText('Add your first page')).toBeOnTheScreen();
  });

  test('the Changed filter keeps the pages with unpublished changes', async () => {
    await launchWebsite('pages', [
      {},
      { ...PUBLISHED_FIELDS, title: 'Visit', hasUnpublishedChanges: true },
    ]);

    await pressControl('Changed', 'checkbox');

    expect(screen.getByRole('button', { name: /Visit.*Unpublished changes/ })).toBeOnTheScreen();
    expect(screen.queryByText('About us')).not.toBeOnTheScreen();
  });

  test('a search in a long list covers the content, without regard to accents', async () => {
    await launchWebsite('pages', [...Array(8).fill({}), { title: 'Visit', bodyMd: 'El viñedo' }]);
    await pressControl('Search');

    await fillField('Search pages', 'vinedo');

    expect(screen.getByText('Visit')).toBeOnTheScreen();
    expect(screen.queryByText('About us')).not.toBeOnTheScreen();
  });

  test('Undo returns a deleted page to the list', async () => {
    const { app } = await launchEditor();
    await app.setOffline(true);
    await pressControl('More actions');
    await pressControl(/Delete$/);
    await screen.findByText('Add your first page');

    await pressControl('Undo');

    expect(await screen.findByText('About us')).toBeOnTheScreen();
  });

  test('a deleted page can be restored later', async () => {
    const { pages } = await launchWebsite('pages/deleted', [{ deleted: true }]);

    await pressControl('Restore');

    await waitFor(() => expect(pages).toMatchObject([{ deleted: false }]));
  });

  test('the dashboard counts draft and published pages', async () => {
    const app = new TestApp();
    app.api.respond('GET /dashboard', () =>
      buildDashboard({ website: { draftCount: 2, publishedCount: 5, changedCount: 1 } }),
    );

    await app.launch();

    expect(
      await screen.findByRole('button', { name: /2.*Draft pages.*5 published/ }),
    ).toBeOnTheScreen();
  });
});

describe('publishing', () => {
  test('Publish saves the edits first', async () => {
    const { pages } = await launchEditor();
    await fillField('Content', 'Final text');

    await pressControl('Publish');

    await screen.findByText('Page published');
    expect(pages).toMatchObject([{ status: 'published', bodyMd: 'Final text' }]);
  });

  test('offline, Publish is disabled with the reason', async () => {
    const { app } = await launchEditor();

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText('Publishing and unpublishing need a connection.')).toBeOnTheScreen();
  });

  test('Publish waits for an edit that is still queued', async () => {
    const { app, pages } = await launchEditor();
    await app.setOffline(true);
    await fillField('Content', 'Written offline');
    await pressControl('Save');
    await screen.findByText('Draft · Not sent yet');
    const update = Promise.withResolvers<Page>();
    app.api.respond('PATCH /pages/:id', () => update.promise);
    await app.setOffline(false);

    await pressControl('Publish');
    await screen.findByRole('button', { name: 'Publish', busy: true });
    expect(app.api.listRequests('POST /pages/:id/publish')).toEqual([]);
    update.resolve(Object.assign(pages[0]!, { bodyMd: 'Written offline' }));

    expect(await screen.findByText('Page published')).toBeOnTheScreen();
  });

  test('a page whose queued edit was refused is not published', async () => {
    const { app } = await launchEditor();
    await app.setOffline(true);
    await fillField('Slug', 'wines');
    await pressControl('Save');
    await screen.findByText('Draft · Not sent yet');
    app.api.refuse('PATCH /pages/:id', DUPLICATE_SLUG);
    await app.setOffline(false);
    await screen.findByText(DUPLICATE_SLUG_TEXT);

    await pressControl('Publish');

    await waitFor(() => expect(screen.getAllByText(DUPLICATE_SLUG_TEXT)).toHaveLength(2));
    expect(app.api.listRequests('POST /pages/:id/publish')).toEqual([]);
  });

  test('Share link shares the public address', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchEditor(PUBLISHED_FIELDS);

    await pressControl('Share link');

    expect(Object.values(share.mock.lastCall?.[0] ?? {})).toEqual([PUBLISHED_FIELDS.publicUrl]);
  });

  test('a restored version replaces the unsaved edits in the editor', async () => {
    const { app, pages } = await launchEditor(PUBLISHED_FIELDS);
    app.api.addResource('/pages/1/versions', buildPageVersion, [{ bodyMd: 'First text' }]);
    app.api.respond('POST /pages/1/versions/1/restore', () =>
      Object.assign(pages[0]!, { bodyMd: 'First text' }),
    );
    await fillField('Content', 'Half a sentence');
    await pressControl('More actions');
    await pressControl(/Published versions/);
    await pressControl(/Version 1/);
    await pressControl('Restore this version');

    await pressControl('Restore');

    expect(await screen.findByDisplayValue('First text')).toBeOnTheScreen();
  });
});

describe('site settings', () => {
  test('a save sends only the changed settings', async () => {
    const { app } = await launchWebsite('site/settings', [
      { id: '1', createdAt: 1 },
      { id: '2', createdAt: 2, title: 'Wines' },
    ]);
    await pressControl('Wine', 'radio');
    await pressControl('Move up: Wines');

    await pressControl('Save');

    await screen.findByText('Site settings saved');
    expect(app.api.listRequests('PATCH /site').map(({ body }) => body)).toEqual([
      { accentColor: '#7A2238', menuPageIds: ['2', '1'] },
    ]);
  });

  test('the preview includes unsaved settings', async () => {
    await launchWebsite('site/settings');
    await pressControl('Modern', 'radio');

    await pressControl('Site preview');

    expect(await screen.findByText(/"theme":"modern"/)).toBeOnTheScreen();
  });

  test('an image that a page shows cannot be deleted', async () => {
    const { app } = await launchWebsite('site/images');
    app.api.refuse('DELETE /site-images/:id', { status: 409, code: 'image_in_use' });
    await pressControl('Upload an image');
    await pressControl(/Choose from library/);
    await pressControl(/^Image 1/);
    await pressControl('Delete');
    await screen.findByText('Delete this image?');

    await pressControl('Delete');

    expect(await screen.findByText(/Remove it there first/)).toBeOnTheScreen();
  });
});
