/** An image kept on the device until it is uploaded. It survives `JSON.stringify` and restarts. */
export interface LocalImage {
  fileName: string;
  mimeType: 'image/jpeg' | 'image/png';
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoService {
  /** Lets the user take or choose a photo, and stores it resized: a PNG as PNG, any other as JPEG. */
  pickPhoto(source: PhotoSource): Promise<LocalImage | 'cancelled' | 'denied'>;
  /** Returns, once, the photo of a `pickPhoto` call during which the system destroyed the app. */
  takeInterruptedPhoto?(): Promise<LocalImage | null>;
  storePng(base64: string): Promise<LocalImage>;
  getUri(image: LocalImage): string;
  /** Returns the value for a multipart `file` field. Rejects when the file no longer exists. */
  toFormPart(image: LocalImage): Promise<Blob>;
  deleteImage(image: LocalImage): void;
}
