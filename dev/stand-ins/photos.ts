import type { LocalImage, PhotoService } from '@/platform';

import { chooseFile } from './choose-file';

/** Smaller than on the phone, because localStorage holds only about 5 MB. */
const MAX_EDGE_PIXELS = 1280;

function storeDataUrl(dataUrl: string, mimeType: LocalImage['mimeType']): LocalImage {
  const fileName = crypto.randomUUID();
  localStorage.setItem(`image:${fileName}`, dataUrl);
  return { fileName, mimeType };
}

export const photos: PhotoService = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return 'cancelled';
    }
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: bitmap.width * scale,
      height: bitmap.height * scale,
    });
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const mimeType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
    return storeDataUrl(canvas.toDataURL(mimeType, 0.8), mimeType);
  },
  storePng: async (base64) => storeDataUrl(`data:image/png;base64,${base64}`, 'image/png'),
  getUri: ({ fileName }) => localStorage.getItem(`image:${fileName}`) ?? '',
  toFormPart: async (image) => (await fetch(photos.getUri(image))).blob(),
  deleteImage: ({ fileName }) => localStorage.removeItem(`image:${fileName}`),
};
