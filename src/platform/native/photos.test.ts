import * as ImagePicker from 'expo-image-picker';

import type { LocalImage } from '..';
import { photos } from './photos';

const mockFileUris = new Set<string>();
const mockBitmap = {
  saveAsync: async () => ({ uri: 'file:///cache/resized.jpg' }),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockBitmap, release: jest.fn() };

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents' },
  File: function File(...segments: string[]) {
    const uri = segments.join('/');
    return {
      uri,
      exists: mockFileUris.has(uri),
      move: async (destination: { uri: string }) => mockFileUris.add(destination.uri),
      write: () => mockFileUris.add(uri),
      delete: () => mockFileUris.delete(uri),
    };
  },
}));

async function pickFromLibrary(width: number, height: number): Promise<LocalImage> {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/original.heic', width, height }],
  });
  return (await photos.pickPhoto('library')) as LocalImage;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFileUris.clear();
});

test.each([
  { width: 4032, height: 3024, expected: [[{ width: 2048 }]] },
  { width: 3024, height: 4032, expected: [[{ height: 2048 }]] },
  { width: 800, height: 600, expected: [] },
])('the longer edge of a $width x $height photo is capped', async ({ width, height, expected }) => {
  await pickFromLibrary(width, height);

  expect(mockContext.resize.mock.calls).toEqual(expected);
});

test('a picked photo is uploaded from the document directory', async () => {
  const image = await pickFromLibrary(800, 600);

  expect(await photos.toFormPart(image)).toEqual({
    uri: `file:///documents/${image.fileName}`,
    name: image.fileName,
    type: 'image/jpeg',
  });
});

test('the native bitmaps are released after resizing', async () => {
  await pickFromLibrary(4032, 3024);

  expect(mockContext.release).toHaveBeenCalled();
  expect(mockBitmap.release).toHaveBeenCalled();
});

test('the camera does not open without permission', async () => {
  expect(await photos.pickPhoto('camera')).toBe('denied');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a dismissed picker reports a cancellation', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto('library')).toBe('cancelled');
});

test('the pending result of a destroyed activity is stored in the document directory', async () => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/original.jpg', width: 800, height: 600 }],
  });

  const image = await photos.takeInterruptedPhoto?.();

  expect([...mockFileUris]).toEqual([`file:///documents/${image?.fileName}`]);
});

test.each([null, { code: 'ERR_FAILED', message: 'no file' }])(
  'the pending result %j yields no photo',
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await photos.takeInterruptedPhoto?.()).toBeNull();
  },
);

test('a deleted image yields no form part', async () => {
  const image = await photos.storePng('iVBORw0KGgo=');
  photos.deleteImage(image);

  await expect(photos.toFormPart(image)).rejects.toThrow(image.fileName);
});
