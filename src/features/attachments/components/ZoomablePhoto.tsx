import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Button, Notice, Spinner } from '@/components';
import { useTranslate } from '@/core/i18n';
import { spacing } from '@/theme';

import type { Photo } from '../attachments.api';
import { usePhotoSource } from '../hooks/use-image-source';
import { useLoadStatus } from '../hooks/use-load-status';
import { useZoom } from '../hooks/use-zoom';

interface ZoomablePhotoProps {
  photo: Photo;
  onSwipe(offset: number): void;
}

/** Shows the cached thumbnail until the full image has loaded. */
export function ZoomablePhoto({ photo, onSwipe }: ZoomablePhotoProps) {
  const t = useTranslate();
  const thumbnailSource = usePhotoSource(photo, 'thumbnail');
  const fullSource = usePhotoSource(photo, 'full');
  const { status, retryLoad, imageHandlers } = useLoadStatus();
  const { gesture, zoomStyle, measureFrame } = useZoom(onSwipe);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={measureFrame} style={styles.frame}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.content, zoomStyle]}>
            {status !== 'loaded' && (
              <Image
                accessibilityLabel=""
                source={thumbnailSource}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            )}
            {status !== 'failed' && (
              <Image
                {...imageHandlers}
                accessible
                accessibilityLabel={t(`values.attachment.kind.${photo.kind}`)}
                source={fullSource}
                contentFit="contain"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
          {status === 'loading' && <Spinner color="text" />}
        </View>
      </GestureDetector>
      {status === 'failed' && (
        <View style={styles.notice}>
          <Notice
            color="warning"
            icon="cloud-offline-outline"
            message={t('photos.loadFailed')}
            action={<Button variant="text" label={t('actions.retry')} onPress={retryLoad} />}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  content: { pointerEvents: 'none' },
  notice: { padding: spacing.lg },
});
