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

/** Returns the URI of a copy in the cache directory, no larger than `MAX_EDGE_PIXELS`. */
async function resizePhoto(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  format: SaveFormat,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const bitmap = await context.renderAsync();
  const result = await bitmap.saveAsync({ format, compress: JPEG_QUALITY });
  // Both objects hold a decoded bitmap in native memory until they are released.
  context.release();
  bitmap.release();
  return result.uri;
}

async function storeResizedPhoto(asset: ImagePicker.ImagePickerAsset): Promise<LocalImage> {
  // JPEG would lose the transparent background of a logo.
  const isPng = asset.mimeType === 'image/png';
  const resizedUri = await resizePhoto(asset, isPng ? SaveFormat.PNG : SaveFormat.JPEG);
  const image: LocalImage = isPng
    ? { fileName: `${randomUUID()}.png`, mimeType: 'image/png' }
    : { fileName: `${randomUUID()}.jpg`, mimeType: 'image/jpeg' };
  // The system may empty the cache directory before the photo has been sent.
  await new File(resizedUri).move(getFile(image));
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

  // Expo saves the picker's state in `onDestroy`, so a process that is killed outright has no result.
  async takeInterruptedPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && 'assets' in result && result.assets?.[0];
    return asset ? storeResizedPhoto(asset) : null;
  },

  async storePng(base64) {
    const image: LocalImage = { fileName: `${randomUUID()}.png`, mimeType: 'image/png' };
    getFile(image).write(base64, { encoding: 'base64' });
    return image;
  },

  getUri: (image) => getFile(image).uri,

  async toFormPart(image) {
    const file = getFile(image);
    // React Native reports an unreadable part as a network error, which would be retried forever.
    if (!file.exists) {
      throw new Error(`image file ${image.fileName} does not exist`);
    }
    // React Native's FormData reads a file from this descriptor, where a browser takes a Blob.
    return { uri: file.uri, name: image.fileName, type: image.mimeType } as unknown as Blob;
  },

  deleteImage(image) {
    const file = getFile(image);
    if (file.exists) {
      file.delete();
    }
  },
};
