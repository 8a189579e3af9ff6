import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import type { Page } from '@/core/api';
import { refetchTopics } from '@/core/queries';
import { buildDashboard } from '@dev/fake-api/records/dashboard';
import {
  buildPage,
  buildPageVersion,
  buildSite,
  buildSiteImage,
  PUBLISHED_FIELDS,
} from '@dev/fake-api/records/website';
import { fillField, pressControl, TestApp } from '@tests/render-app';

const DUPLICATE_SLUG = {
  status: 409,
  code: 'duplicate_slug',
  errors: [{ field: 'slug', code: 'duplicate_slug' }],
};
const DUPLICATE_SLUG_TEXT = 'This slug is already in use. Choose another.';

async function launchWebsite(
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

async function launchEditor(fields: Partial<Page> = {}) {
  const context = await launchWebsite('pages/1', [{ id: '1', ...fields }]);
  await screen.findByText(/sites\/quinta-do-vale\/about/);
  return context;
}

function selectContent(start: number, end: number): Promise<void> {
  return fireEvent(screen.getByLabelText('Content'), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });
}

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

describe('slug', () => {
  test('it follows the title of a new page', async () => {
    await launchWebsite('pages/new');

    await fillField('Title', 'Visitas');
    await fillField('Title', 'Visitas à adega');

    expect(screen.getByLabelText('Slug')).toHaveDisplayValue('visitas-a-adega');
  });

  test('it stops following the title once the user has typed one', async () => {
    await launchWebsite('pages/new');
    await fillField('Slug', 'visit');

    await fillField('Title', 'Visitas à adega');

    expect(screen.getByLabelText('Slug')).toHaveDisplayValue('visit');
  });

  test('it does not follow the title of a saved page', async () => {
    await launchEditor({ title: 'About' });

    await fillField('Title', 'Our story');

    expect(screen.getByLabelText('Slug')).toHaveDisplayValue('about');
  });

  test('a duplicate is reported, and the other edits are kept', async () => {
    const { app } = await launchEditor();
    app.api.refuse('PATCH /pages/:id', DUPLICATE_SLUG);
    await fillField('Content', 'An hour of writing');
    await fillField('Slug', 'wines');

    await pressControl('Save');

    expect(await screen.findByText(DUPLICATE_SLUG_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Content')).toHaveDisplayValue('An hour of writing');
  });

  test('offline, a duplicate of a cached page is reported at once', async () => {
    const { app } = await launchWebsite('pages', [{}]);
    await screen.findByText('About us');
    await app.setOffline(true);
    await pressControl('New page');
    await fillField('Title', 'About');

    await pressControl('Save');

    expect(await screen.findByText(DUPLICATE_SLUG_TEXT)).toBeOnTheScreen();
  });
});

describe('unsaved edits', () => {
  test('they survive a restart', async () => {
    const { app } = await launchEditor();
    await fillField('Content', 'Half a sentence');

    await app.launchFromStorage({ path: 'pages/1' });

    expect(await screen.findByLabelText('Content')).toHaveDisplayValue('Half a sentence');
  });

  test('the list leads back to a page that was never saved', async () => {
    const { app } = await launchWebsite('pages/new');
    await fillField('Title', 'Wine club');
    await app.launchFromStorage();

    await pressControl(/Wine club.*Continue writing/);

    expect(await screen.findByLabelText('Slug')).toHaveDisplayValue('wine-club');
  });

  test('another user does not see them', async () => {
    await launchWebsite('pages/new');
    await fillField('Title', 'Wine club');
    const otherApp = new TestApp({ role: 'web' });
    otherApp.user.id = 'other-user';

    await launchWebsite('pages/new', [], otherApp);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('they do not appear in another company', async () => {
    await launchWebsite('pages/new');
    await fillField('Title', 'Wine club');

    await launchWebsite('pages/new', [], new TestApp({ role: 'web', id: 'other-company' }));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('discarding them shows the saved page', async () => {
    await launchEditor();
    await fillField('Content', 'Half a sentence');
    await pressControl('More actions');
    await pressControl(/Discard unsaved edits/);

    await pressControl('Discard');

    expect(await screen.findByDisplayValue('A family estate.')).toBeOnTheScreen();
  });

  test('a change by another user updates only the fields that are not being edited', async () => {
    const { pages } = await launchEditor();
    await fillField('Content', 'My text');

    Object.assign(pages[0]!, { title: 'Their title', bodyMd: 'Their text' });
    await act(() => refetchTopics(['page']));

    expect(await screen.findByDisplayValue('Their title')).toBeOnTheScreen();
    expect(screen.getByLabelText('Content')).toHaveDisplayValue('My text');
  });
});

describe('saving', () => {
  test('a second save of a new page sends only the changed field', async () => {
    const { app } = await launchWebsite('pages/new');
    await fillField('Title', 'Wine club');
    await pressControl('Save');
    await screen.findByText('Draft saved');

    await fillField('Content', 'Six bottles');
    await pressControl('Save');

    await waitFor(() =>
      expect(app.api.listRequests('PATCH /pages/:id').map(({ body }) => body)).toEqual([
        { bodyMd: 'Six bottles' },
      ]),
    );
  });

  test('the next new page starts empty', async () => {
    const { app } = await launchWebsite('pages/new');
    await fillField('Title', 'Wine club');
    await pressControl('Save');
    await screen.findByText('Draft saved');

    await app.launchFromStorage({ path: 'pages/new' });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  test('a page saved offline is sent on reconnect', async () => {
    const { app, pages } = await launchWebsite('pages/new');
    await fillField('Title', 'Wine club');
    await app.setOffline(true);
    await pressControl('Save');
    await screen.findByText('Draft · Not sent yet');

    await app.setOffline(false);

    await waitFor(() => expect(pages).toMatchObject([{ title: 'Wine club', slug: 'wine-club' }]));
  });
});

describe('toolbar', () => {
  test('Bold formats the selection', async () => {
    await launchEditor();
    await selectContent(2, 8);

    await pressControl('Bold');

    expect(screen.getByLabelText('Content')).toHaveDisplayValue('A **family** estate.');
  });

  test('a phone number becomes the target of the selected text', async () => {
    await launchEditor({ bodyMd: 'Call us today' });
    await selectContent(0, 7);
    await pressControl('Add a link');
    await fillField('Link to', '+351 254 000 111');

    await pressControl('Insert');

    expect(await screen.findByDisplayValue('[Call us](tel:+351254000111) today')).toBeOnTheScreen();
  });

  test('a javascript: link is refused', async () => {
    await launchEditor();
    await pressControl('Add a link');
    await fillField('Link to', ' JavaScript:alert(1)');

    await pressControl('Insert');

    expect(await screen.findByText(/This kind of link isn’t allowed/)).toBeOnTheScreen();
  });

  test('an uploaded image is inserted with its description', async () => {
    const { images } = await launchEditor({ bodyMd: '' });
    await pressControl('Add an image');
    await pressControl('Upload an image');
    await pressControl(/Choose from library/);
    await fillField('What does it show?', 'The cellar');

    await pressControl('Insert');

    expect(await screen.findByDisplayValue(`![The cellar](${images[0]?.path})`)).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test.each([
    ['/visit', `${buildSite().url}/visit`],
    ['www.wine.example', 'https://www.wine.example'],
    ['hello@wine.example', 'mailto:hello@wine.example'],
  ])('a link to %s opens %s', async (target, expectedUrl) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchEditor({ bodyMd: `See [this](${target}).` });
    await pressControl('Preview', 'radio');

    await pressControl('this', 'link');

    expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('a link with an unsafe scheme is plain text', async () => {
    await launchEditor({ bodyMd: '[Sign in](headland://sign-in) [Run](javascript:alert(1))' });

    await pressControl('Preview', 'radio');

    expect(screen.getByText('Sign in')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  test('a third-party image becomes a link', async () => {
    await launchEditor({ bodyMd: '![Tracker](https://other.example/pixel.png)' });

    await pressControl('Preview', 'radio');

    expect(screen.getByRole('link', { name: 'Tracker' })).toBeOnTheScreen();
  });

  test('a paragraph of links becomes buttons', async () => {
    await launchEditor({ bodyMd: '[Book](/visit) [Order](/wines)' });

    await pressControl('Preview', 'radio');

    expect(screen.getByRole('button', { name: 'Order' })).toBeOnTheScreen();
  });

  test('the exact preview includes unsaved edits', async () => {
    await launchEditor();
    await fillField('Content', 'Not saved yet');

    await pressControl('On the site', 'radio');

    expect(await screen.findByLabelText('Site preview')).toHaveTextContent(/Not saved yet/);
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
