import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';

import type { Attachment, Role } from '@/core/api';
import { endSession } from '@/core/session';
import type { PhotoService } from '@/platform';
import type { RecordedRequest } from '@dev/fake-api/fake-api';
import { COMPANY_ID } from '@dev/fake-api/records/accounts';
import { buildAttachment } from '@dev/fake-api/records/messages';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildStop, buildTrip } from '@dev/fake-api/records/transport';
import { fillField, pressControl, TestApp } from '@tests/render-app';
import { testPlatform } from '@tests/test-platform';

const TASK_PATH = 'tasks/task-1';
const SIGNATURE_PATH = 'trips/trip-1/stops/stop-1/signature';
const SIGNATURE = {
  targetType: 'stop',
  targetId: 'stop-1',
  tripId: 'trip-1',
  kind: 'signature',
} as const;

interface LaunchOptions {
  role?: Role;
  attachments?: Partial<Attachment>[];
  photos?: Partial<PhotoService>;
}

function readFormFields({ body }: RecordedRequest): Partial<Attachment> {
  return Object.fromEntries(body as unknown as Iterable<[string, unknown]>);
}

function listUploads(app: TestApp): Partial<Attachment>[] {
  return app.api.listRequests('POST /attachments').map(readFormFields);
}

async function launchApp(
  path: string,
  { role = 'field', attachments, photos }: LaunchOptions = {},
) {
  const app = new TestApp({ role });
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1' }]);
  app.api.addResource('/trips', buildTrip, [
    { id: 'trip-1', status: 'in_progress', startedAt: Date.now() },
  ]);
  app.api.addResource('/stops', buildStop, [{ id: 'stop-1' }]);
  const stored = app.api.addResource('/attachments', buildAttachment, attachments);
  app.api.respond('POST /attachments', (request) => {
    stored.push(buildAttachment(readFormFields(request)));
    return stored.at(-1);
  });
  await app.launch({ path, platform: { photos: { ...testPlatform.photos, ...photos } } });
  return app;
}

async function takePhoto(): Promise<void> {
  await pressControl(/Add a photo/);
  await pressControl(/Take a photo/);
}

test('a photo taken offline is uploaded after a restart', async () => {
  const app = await launchApp(TASK_PATH);
  await screen.findByText('Photos');
  await app.setOffline(true);
  await takePhoto();
  await screen.findByRole('button', { name: /^Photo.*Not sent yet/ });

  app.api.isOffline = false;
  await app.launchFromStorage();

  await waitFor(() =>
    expect(listUploads(app)).toMatchObject([
      { targetType: 'task', targetId: 'task-1', kind: 'photo' },
    ]),
  );
});

describe('after the app was terminated with the camera open', () => {
  const image = { fileName: 'recovered.jpg', mimeType: 'image/jpeg' } as const;

  async function interruptCamera() {
    const pickPhoto = jest.fn(() => new Promise<never>(() => {}));
    const app = await launchApp(TASK_PATH, { photos: { pickPhoto } });
    await takePhoto();
    await waitFor(() => expect(pickPhoto).toHaveBeenCalled());
    return app;
  }

  function restartApp(app: TestApp, photos: Partial<PhotoService>): Promise<void> {
    return app.launchFromStorage({ platform: { photos: { ...testPlatform.photos, ...photos } } });
  }

  test('the recovered photo is uploaded to its record', async () => {
    const app = await interruptCamera();

    await restartApp(app, { takeInterruptedPhoto: async () => image });

    await waitFor(() =>
      expect(listUploads(app)).toMatchObject([{ targetType: 'task', targetId: 'task-1' }]),
    );
  });

  test('a photo that cannot be recovered is reported', async () => {
    const app = await interruptCamera();

    await restartApp(app, { takeInterruptedPhoto: async () => null });

    expect(await screen.findByText(/closed before your photo was saved/)).toBeOnTheScreen();
  });

  test('the recovered photo is deleted when its user has signed out', async () => {
    const deleteImage = jest.fn();
    const app = await interruptCamera();
    await act(() => endSession());

    await restartApp(app, { takeInterruptedPhoto: async () => image, deleteImage });

    await waitFor(() => expect(deleteImage).toHaveBeenCalledWith(image));
  });
});

test('the local file is deleted once its upload is acknowledged', async () => {
  const deleteImage = jest.fn();
  await launchApp(TASK_PATH, { photos: { deleteImage } });

  await takePhoto();

  await waitFor(() =>
    expect(deleteImage).toHaveBeenCalledWith({ fileName: 'photo.jpg', mimeType: 'image/jpeg' }),
  );
});

test('a photo whose file is missing is refused instead of retried', async () => {
  await launchApp(TASK_PATH, {
    photos: { toFormPart: () => Promise.reject(new Error('no file')) },
  });

  await takePhoto();

  expect(await screen.findByRole('button', { name: /^Photo.*Not accepted/ })).toBeOnTheScreen();
});

test('a denied camera is explained', async () => {
  await launchApp(TASK_PATH, { photos: { pickPhoto: async () => 'denied' } });

  await takePhoto();

  expect(await screen.findByText(/Allow Headland to use the camera/)).toBeOnTheScreen();
});

test('a thumbnail is requested with the token and the company', async () => {
  await launchApp(TASK_PATH, { attachments: [{ id: 'photo-1' }] });

  expect((await screen.findByTestId('thumbnail')).props.source).toMatchObject([
    {
      uri: 'https://api.headland.example/attachments/photo-1/file?thumbnail=true',
      headers: { Authorization: 'Bearer token', 'X-Company-Id': COMPANY_ID },
    },
  ]);
});

test('signing out clears the image caches', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache');
  await launchApp(TASK_PATH);

  await act(() => endSession());

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
  expect(clearMemoryCache).toHaveBeenCalledTimes(1);
});

test('the viewer pages through the photos', async () => {
  await launchApp(TASK_PATH, { attachments: [{}, {}] });

  await pressControl(/^Photo ·/);
  await pressControl('Previous photo');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('Undo restores a deleted photo', async () => {
  const app = await launchApp(TASK_PATH, { attachments: [{}] });
  await pressControl(/^Photo ·/);
  await app.setOffline(true);
  await pressControl('Delete');
  await screen.findByText('Show the problem or the result');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /^Photo ·/ })).toBeOnTheScreen();
});

test("a field worker cannot delete a colleague's photo", async () => {
  await launchApp(TASK_PATH, { attachments: [{ membershipId: 'colleague' }] });

  await pressControl(/^Photo ·/);

  await screen.findByRole('button', { name: 'Close' });
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a drawn signature is uploaded to its stop', async () => {
  jest.spyOn(Svg.prototype, 'render').mockImplementation(function (this: Svg) {
    this.toDataURL = (callback) => callback('iVBORw0KGgo=');
    return <></>;
  });
  const app = await launchApp(SIGNATURE_PATH, { role: 'driver' });

  await fillField('Recipient’s name', 'Ana Silva');
  await act(() =>
    fireGestureHandler(getByGestureTestId('signature'), [
      { x: 10, y: 10 },
      { x: 90, y: 60 },
    ]),
  );
  await pressControl('Save');

  await waitFor(() =>
    expect(listUploads(app)).toMatchObject([
      { targetType: 'stop', targetId: 'stop-1', kind: 'signature' },
    ]),
  );
});

test("the recipient's name can be saved without a signature", async () => {
  const app = await launchApp(SIGNATURE_PATH, { role: 'driver' });

  await fillField('Recipient’s name', ' Ana Silva ');
  await pressControl('Save');

  await waitFor(() =>
    expect(app.api.listRequests('PATCH /stops/stop-1')).toMatchObject([
      { body: { recipientName: 'Ana Silva' } },
    ]),
  );
  expect(listUploads(app)).toEqual([]);
});

test('a stop shows only its latest signature', async () => {
  await launchApp('trips/trip-1', {
    role: 'driver',
    attachments: [{ ...SIGNATURE, at: 0 }, SIGNATURE],
  });

  expect(await screen.findByRole('button', { name: /^Signature ·/ })).toHaveAccessibleName(/Today/);
});
