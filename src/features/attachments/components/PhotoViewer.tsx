import { StatusBar } from 'expo-status-bar';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Inline, Stack, SyncBadge, Text } from '@/components';
import { joinDetails, useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useDirectory } from '@/features/members';
import { darkColors, spacing, ThemeContext, themes } from '@/theme';

import { ZoomablePhoto } from './ZoomablePhoto';
import { type Photo, photoMutations } from '../attachments.api';
import { useCanDelete } from '../hooks/use-photos';

interface PhotoViewerProps {
  photos: Photo[];
  /** `null` while the viewer is closed. */
  photoId: string | null;
  onChange(photoId: string | null): void;
  isReadOnly?: boolean;
  getTitle?(photo: Photo): string | undefined;
}

/** Shows one of `photos` on the whole screen, in the dark theme. */
export function PhotoViewer({ photos, photoId, onChange, isReadOnly, getTitle }: PhotoViewerProps) {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) {
    return null;
  }
  const closeViewer = () => onChange(null);
  const showNeighbor = (offset: number) => onChange((photos[index + offset] ?? photo).id);

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closeViewer}
    >
      <StatusBar style="light" />
      <ThemeContext value={themes.dark}>
        {/* On Android a modal is outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.root}>
          <View
            style={[
              styles.root,
              {
                paddingTop: insets.top,
                paddingBottom: insets.bottom,
                paddingLeft: insets.left,
                paddingRight: insets.right,
              },
            ]}
          >
            <ViewerHeader
              photo={photo}
              title={getTitle?.(photo) ?? t(`values.attachment.kind.${photo.kind}`)}
              isReadOnly={isReadOnly}
              onClose={closeViewer}
            />
            <ZoomablePhoto key={photo.id} photo={photo} onSwipe={showNeighbor} />
            {photos.length > 1 && (
              <Inline justify="center" gap="xl" style={styles.bar}>
                <IconButton
                  icon="chevron-back"
                  label={t('photos.previous')}
                  isDisabled={index === 0}
                  onPress={() => showNeighbor(-1)}
                />
                <Text variant="bodyStrong" aria-live="polite">
                  {t('photos.position', { number: index + 1, total: photos.length })}
                </Text>
                <IconButton
                  icon="chevron-forward"
                  label={t('photos.next')}
                  isDisabled={index === photos.length - 1}
                  onPress={() => showNeighbor(1)}
                />
              </Inline>
            )}
          </View>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

interface ViewerHeaderProps {
  photo: Photo;
  title: string;
  isReadOnly?: boolean;
  onClose(): void;
}

function ViewerHeader({ photo, title, isReadOnly, onClose }: ViewerHeaderProps) {
  const t = useTranslate();
  const formatter = useFormatter();
  const uploader = useDirectory().get(photo.membershipId);
  const canDelete = useCanDelete(photo) && !isReadOnly;
  const removal = useWrite(photoMutations.remove);
  const restoration = useWrite(photoMutations.restore);

  const deletePhoto = () => {
    const request = { recordId: photo.id, input: null, label: title };
    onClose();
    void removal.enqueue({
      ...request,
      message: t(`photos.deleted.${photo.kind}`),
      onUndo: () => restoration.enqueue(request),
    });
  };

  return (
    <Inline style={styles.bar}>
      <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
      <Stack gap="none" align="flex-start" fills>
        <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {joinDetails(uploader?.name, formatter.formatDateTime(photo.at))}
        </Text>
        <SyncBadge recordId={photo.id} />
      </Stack>
      {canDelete && (
        <IconButton
          variant="destructive"
          icon="trash-outline"
          label={t('actions.delete')}
          onPress={deletePhoto}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: darkColors.background },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
