import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { Row, RowGroup, Sheet } from '@/components';
import { describeError, translate, useTranslate } from '@/core/i18n';
import { type LocalImage, type PhotoService, type PhotoSource, usePlatform } from '@/platform';
import { announceSuccess, showSnackbar } from '@/store';

import { type PhotoDestination, type PhotoRequest, pickRecoverablePhoto } from '../photo-recovery';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

export interface PhotoPicker {
  /**
   * Asks for the camera or the library. Resolves to `null` on cancellation and, after telling the
   * user, on failure. The caller owns the image and must eventually call `photos.deleteImage`.
   */
  pickPhoto(): Promise<LocalImage | null>;
  /** Picks a photo and stores it in `destination`, also when the app is restarted in between. */
  addPhoto<Params>(destination: PhotoDestination<Params>, params: Params): Promise<void>;
  /** Must be rendered by the caller. */
  sheet: ReactNode;
}

async function pickFromSource(
  photos: PhotoService,
  source: PhotoSource,
  request: PhotoRequest | null,
): Promise<LocalImage | null> {
  try {
    const result = await pickRecoverablePhoto(photos, source, request);
    if (result === 'denied') {
      showSnackbar(translate('photos.cameraDenied'), {
        label: translate('photos.openSettings'),
        onPress: () => void Linking.openSettings(),
      });
    }
    return typeof result === 'string' ? null : result;
  } catch {
    showSnackbar(translate('photos.pickFailed'));
    return null;
  }
}

export function usePhotoPicker(): PhotoPicker {
  const t = useTranslate();
  const { photos } = usePlatform();
  const [prompt, setPrompt] = useState<{ resolve(source: PhotoSource | null): void }>();

  async function pickPhoto(request: PhotoRequest | null): Promise<LocalImage | null> {
    const source = await new Promise<PhotoSource | null>((resolve) => setPrompt({ resolve }));
    setPrompt(undefined);
    return source && pickFromSource(photos, source, request);
  }

  return {
    pickPhoto: () => pickPhoto(null),
    async addPhoto(destination, params) {
      const image = await pickPhoto({ destinationName: destination.name, params });
      if (!image) {
        return;
      }
      try {
        await destination.storePhoto(image, params);
        announceSuccess();
      } catch (error) {
        photos.deleteImage(image);
        showSnackbar(describeError(error));
      }
    },
    sheet: (
      <Sheet
        isOpen={prompt !== undefined}
        onClose={() => prompt?.resolve(null)}
        title={t('photos.add')}
      >
        <RowGroup>
          {SOURCES.map(({ source, icon }) => (
            <Row
              key={source}
              icon={icon}
              title={t(`photos.sources.${source}`)}
              trailing={null}
              onPress={() => prompt?.resolve(source)}
            />
          ))}
        </RowGroup>
      </Sheet>
    ),
  };
}
