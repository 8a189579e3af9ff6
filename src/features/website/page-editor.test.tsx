import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { refetchTopics } from '@/core/queries';
import { useSettingsStore } from '@/store';
import { buildSite, buildSiteImage } from '@dev/fake-api/records/website';
import {
  DUPLICATE_SLUG,
  DUPLICATE_SLUG_TEXT,
  launchEditor,
  launchWebsite,
} from '@tests/launch-website';
import { fillField, pressControl, TestApp } from '@tests/render-app';

function selectContent(start: number, end: number): Promise<void> {
  return fireEvent(screen.getByLabelText('Content'), 'selectionChange', {
    nativeEvent: { selection: { start, end } },
  });
}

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

describe('a failed image upload', () => {
  async function failUpload() {
    const { app } = await launchEditor({ bodyMd: '' });
    app.api.refuse('POST /site-images', { status: 409, code: 'storage_quota_exceeded' });
    await pressControl('Add an image');
    await pressControl('Upload an image');
    await pressControl(/Take a photo/);
    await screen.findByText('Not uploaded, but kept on this phone');
    return app;
  }

  test('Retry continues with the same photo', async () => {
    const app = await failUpload();
    app.api.respond('POST /site-images', () => buildSiteImage());

    await pressControl('Retry');

    expect(await screen.findByLabelText('What does it show?')).toBeOnTheScreen();
  });

  test('the library offers it again after a restart', async () => {
    const app = await failUpload();

    await app.launchFromStorage({ path: 'site/images' });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('Discard removes it', async () => {
    await failUpload();
    await pressControl('Discard');
    await screen.findByText('Discard this image?');

    await pressControl('Discard');

    await waitFor(() => expect(screen.queryByText(/^Not uploaded/)).toBeNull());
  });
});

describe('preview', () => {
  test('it follows the text size setting', async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 390, height: 844, scale: 2, fontScale: 1 });
    await launchEditor();
    await act(() => useSettingsStore.setState({ textSize: 'extraLarge' }));

    await pressControl('Preview', 'radio');

    expect(screen.getByText('A family estate.')).toHaveStyle({ fontSize: 24 });
  });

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
