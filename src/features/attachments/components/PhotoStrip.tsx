import { useState } from 'react';
import { FlatList } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useTranslate } from '@/core/i18n';
import { createStyles, getTint, radius, spacing } from '@/theme';

import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';
import type { Photo, PhotoFilter } from '../attachments.api';
import { usePhotos } from '../hooks/use-photos';
import { listCurrentProofs } from '../proofs';

const TILE_SIZE = 84;
const SIGNATURE_WIDTH = 136;

interface PhotoStripProps {
  photos: Photo[];
  /** Hides Delete in the viewer. */
  isReadOnly?: boolean;
  /** Titles a photo in the viewer. Defaults to its kind. */
  getTitle?(photo: Photo): string | undefined;
  /** Adds a leading "Add" tile. */
  onAdd?(): void;
}

/** A row of thumbnails that open in the viewer. Renders nothing without photos. */
export function PhotoStrip({ photos, isReadOnly, getTitle, onAdd }: PhotoStripProps) {
  const t = useTranslate();
  const styles = useStyles();
  const [viewedId, setViewedId] = useState<string | null>(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={photos}
        style={styles.strip}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          onAdd && (
            <Touchable aria-label={t('photos.add')} onPress={onAdd} style={styles.addTile}>
              <Icon name="camera-outline" size={24} color="primary" />
              <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
                {t('photos.addShort')}
              </Text>
            </Touchable>
          )
        }
        renderItem={({ item }) => (
          <PhotoThumbnail
            photo={item}
            width={item.kind === 'signature' ? SIGNATURE_WIDTH : TILE_SIZE}
            height={TILE_SIZE}
            onPress={() => setViewedId(item.id)}
          />
        )}
      />
      <PhotoViewer
        photos={photos}
        photoId={viewedId}
        onChange={setViewedId}
        isReadOnly={isReadOnly}
        getTitle={getTitle}
      />
    </>
  );
}

/** Loads the photos of a record, a trip, a stop report or a plot and shows them read-only. */
export function ReadOnlyPhotoStrip({ filter }: { filter: PhotoFilter }) {
  return <PhotoStrip isReadOnly photos={listCurrentProofs(usePhotos(filter).data ?? [])} />;
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radius.input,
    backgroundColor: getTint(colors.primary),
  },
}));
