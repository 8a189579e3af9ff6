import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalImage, PhotoService } from '..';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

/** Resolved on each use, because iOS moves the document directory when the app is updated. */
function getFile({ fileName }: LocalImage): File {
  return new File(Paths.document, fileName);
}

async function storeResizedPhoto({
  uri,
  width,
  height,
  mimeType,
}: ImagePicker.ImagePickerAsset): Promise<LocalImage> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  // JPEG would lose the transparent background of a logo.
  const isPng = mimeType === 'image/png';
  const resized = await (
    await context.renderAsync()
  ).saveAsync({ format: isPng ? SaveFormat.PNG : SaveFormat.JPEG, compress: JPEG_QUALITY });
  const image: LocalImage = isPng
    ? { fileName: `${randomUUID()}.png`, mimeType: 'image/png' }
    : { fileName: `${randomUUID()}.jpg`, mimeType: 'image/jpeg' };
  // The system may empty the cache directory before the photo has been sent.
  await new File(resized.uri).move(getFile(image));
  return image;
}

export const photos: PhotoService = {
  async pickPhoto(source) {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'denied';
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? storeResizedPhoto(asset) : 'cancelled';
  },

  async storePng(base64) {
    const image: LocalImage = { fileName: `${randomUUID()}.png`, mimeType: 'image/png' };
    getFile(image).write(base64, { encoding: 'base64' });
    return image;
  },

  getUri: (image) => getFile(image).uri,

  // React Native's FormData reads a file from this descriptor, where a browser takes a Blob.
  toFormPart: async (image) =>
    ({ uri: getFile(image).uri, name: image.fileName, type: image.mimeType }) as unknown as Blob,

  deleteImage(image) {
    const file = getFile(image);
    if (file.exists) {
      file.delete();
    }
  },
};
