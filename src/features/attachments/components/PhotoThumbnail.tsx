import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useSyncStatus } from '@/core/offline';
import { createStyles, radius, spacing } from '@/theme';

import type { Photo } from '../attachments.api';
import { usePhotoSource } from '../hooks/use-image-source';
import { useLoadStatus } from '../hooks/use-load-status';

const SYNC_MARKS = {
  synced: undefined,
  pending: { icon: 'time-outline', color: 'warning', labelKey: 'sync.notSent' },
  refused: { icon: 'alert-circle-outline', color: 'error', labelKey: 'sync.notAccepted' },
} as const;

interface PhotoThumbnailProps {
  photo: Photo;
  width: number;
  height: number;
  onPress(): void;
}

export function PhotoThumbnail({ photo, width, height, onPress }: PhotoThumbnailProps) {
  const t = useTranslate();
  const styles = useStyles();
  const formatter = useFormatter();
  const source = usePhotoSource(photo, 'thumbnail');
  const { status, imageHandlers } = useLoadStatus();
  const syncMark = SYNC_MARKS[useSyncStatus(photo.id)];
  const isSignature = photo.kind === 'signature';

  return (
    <Touchable
      aria-label={joinDetails(
        t(`values.attachment.kind.${photo.kind}`),
        formatter.formatDateTime(photo.at),
        syncMark && t(syncMark.labelKey),
      )}
      onPress={onPress}
      style={[styles.frame, { width, height }]}
    >
      <Icon
        name={status === 'failed' ? 'cloud-offline-outline' : 'image-outline'}
        color="textSubtle"
      />
      {status !== 'failed' && (
        <Image
          {...imageHandlers}
          testID="thumbnail"
          accessibilityLabel=""
          source={source}
          cachePolicy="memory-disk"
          contentFit={isSignature ? 'contain' : 'cover'}
          style={[StyleSheet.absoluteFill, isSignature && styles.signature]}
        />
      )}
      {syncMark && (
        <View style={styles.syncMark}>
          <Icon name={syncMark.icon} size={16} color={syncMark.color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  signature: { backgroundColor: colors.onHero },
  syncMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
