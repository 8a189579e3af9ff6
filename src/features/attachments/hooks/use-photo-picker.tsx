import { type ReactNode, useState } from 'react';
import { Linking } from 'react-native';

import { Row, RowGroup, Sheet } from '@/components';
import { translate, useTranslate } from '@/core/i18n';
import { type LocalImage, type PhotoService, type PhotoSource, usePlatform } from '@/platform';
import { showSnackbar } from '@/store';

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
  /** Must be rendered by the caller. */
  sheet: ReactNode;
}

async function pickFromSource(
  photos: PhotoService,
  source: PhotoSource,
): Promise<LocalImage | null> {
  try {
    const result = await photos.pickPhoto(source);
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
  const [request, setRequest] = useState<{ resolve(source: PhotoSource | null): void }>();

  return {
    async pickPhoto() {
      const source = await new Promise<PhotoSource | null>((resolve) => setRequest({ resolve }));
      setRequest(undefined);
      return source && pickFromSource(photos, source);
    },
    sheet: (
      <Sheet
        isOpen={request !== undefined}
        onClose={() => request?.resolve(null)}
        title={t('photos.add')}
      >
        <RowGroup>
          {SOURCES.map(({ source, icon }) => (
            <Row
              key={source}
              icon={icon}
              title={t(`photos.sources.${source}`)}
              trailing={null}
              onPress={() => request?.resolve(source)}
            />
          ))}
        </RowGroup>
      </Sheet>
    ),
  };
}
