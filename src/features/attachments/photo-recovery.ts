/**
 * Android can destroy the app while the camera is in front. The destination of a photo is therefore
 * stored before the picker opens, and receives the photo once the app runs again.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import { translate } from '@/core/i18n';
import { getScope, type Scope } from '@/core/queries';
import { SerialExecutor } from '@/core/serial-executor';
import type { LocalImage, PhotoService, PhotoSource } from '@/platform';
import { showSnackbar } from '@/store';

const STORAGE_KEY = 'photoRequest';

/** `Params` must survive `JSON.stringify`. */
export interface PhotoDestination<Params> {
  /** Stored while the picker is open. */
  name: string;
  /** Takes ownership of `image`, unless it rejects. */
  storePhoto(image: LocalImage, params: Params): Promise<void> | void;
}

export interface PhotoRequest {
  destinationName: string;
  params: unknown;
}

type StoredRequest = PhotoRequest & Scope;

const destinationsByName = new Map<string, PhotoDestination<unknown>>();

/** Registers `destination`, so that a stored request finds it by name after a restart. */
export function definePhotoDestination<Params>(
  destination: PhotoDestination<Params>,
): PhotoDestination<Params> {
  destinationsByName.set(destination.name, destination);
  return destination;
}

/** Recovery is a fallback, so a storage failure must not keep the picker from opening. */
function storeRequest(request: PhotoRequest | null): Promise<void> {
  const json = JSON.stringify(request && { ...request, ...getScope() });
  return AsyncStorage.setItem(STORAGE_KEY, json).catch(() => undefined);
}

/** Ignores the request of another user or company. */
async function loadRequest(): Promise<PhotoRequest | null> {
  const request: StoredRequest | null = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
  );
  const scope = getScope();
  return request?.userId === scope?.userId && request?.companyId === scope?.companyId
    ? request
    : null;
}

/** Opens the picker. With a `request` of `null`, an interrupted pick is discarded. */
export async function pickRecoverablePhoto(
  photos: PhotoService,
  source: PhotoSource,
  request: PhotoRequest | null,
): ReturnType<PhotoService['pickPhoto']> {
  await storeRequest(request);
  return photos.pickPhoto(source).finally(() => storeRequest(null));
}

async function recoverPhoto(photos: PhotoService): Promise<void> {
  const image = await photos.takeInterruptedPhoto?.();
  if (!image) {
    return;
  }
  const request = await loadRequest();
  const destination = request && destinationsByName.get(request.destinationName);
  if (!destination) {
    photos.deleteImage(image);
    return;
  }
  await destination.storePhoto(image, request.params);
  await storeRequest(null);
  showSnackbar(translate('photos.recovered'));
}

async function reportLostPhoto(): Promise<void> {
  if (await loadRequest()) {
    await storeRequest(null);
    showSnackbar(translate('photos.lost'));
  }
}

/** Recovers now and on each return to the foreground. Returns the function that stops. */
export function startPhotoRecovery(photos: PhotoService): () => void {
  const executor = new SerialExecutor();
  const queueRecovery = () => void executor.run(() => recoverPhoto(photos).catch(reportLostPhoto));
  queueRecovery();
  // No picker is open after a restart, so a request that remains will never get its photo.
  void executor.run(reportLostPhoto);

  // The process outlives its activity while the location service runs.
  const subscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      queueRecovery();
    }
  });
  return () => subscription.remove();
}
