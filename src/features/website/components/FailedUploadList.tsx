import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Button, Card, Inline, Stack, Text } from '@/components';
import { describeRefusal, useTranslate } from '@/core/i18n';
import { type LocalImage, usePlatform } from '@/platform';
import { requestConfirmation } from '@/store';
import { radius } from '@/theme';

import type { ImageUpload } from '../hooks/use-image-upload';

export function FailedUploadList({ upload }: { upload: ImageUpload }) {
  const t = useTranslate();
  const { photos } = usePlatform();

  const confirmDiscard = async (photo: LocalImage) => {
    const isConfirmed = await requestConfirmation({
      title: t('siteImages.discardTitle'),
      message: t('siteImages.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      upload.discardPhoto(photo);
    }
  };

  return upload.failedUploads.map(({ photo, refusal }) => (
    <Card key={photo.fileName}>
      <Inline>
        <Image accessibilityLabel="" source={photos.getUri(photo)} style={styles.thumbnail} />
        <Stack accessible role="alert" gap="none" fills>
          <Text variant="bodyStrong">{t('siteImages.uploadFailed')}</Text>
          <Text variant="caption" color="error">
            {describeRefusal(refusal)}
          </Text>
        </Stack>
      </Inline>
      <Inline wraps gap="sm">
        <Button
          variant="destructive"
          label={t('actions.discard')}
          isDisabled={upload.isRunning}
          onPress={() => confirmDiscard(photo)}
          style={styles.button}
        />
        <Button
          icon="refresh"
          label={t('actions.retry')}
          isDisabled={upload.isRunning || upload.isOffline}
          onPress={() => upload.uploadPhoto(photo)}
          style={styles.button}
        />
      </Inline>
    </Card>
  ));
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radius.iconBox },
  button: { flexGrow: 1 },
});
