import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Inline } from '@/components';
import type { Comment } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { PhotoThumbnail, PhotoViewer, useEmbeddedPhotos } from '@/features/attachments';

const SINGLE_PHOTO_SIZE = { width: 220, height: 165 };
const GRID_PHOTO_SIZE = { width: 108, height: 108 };

/** The viewer is read-only, because a deleted photo would count as one that has yet to arrive. */
export function CommentPhotos({ comment, isOwn }: { comment: Comment; isOwn: boolean }) {
  const t = useTranslate();
  const photos = useEmbeddedPhotos(comment.id, comment.attachments);
  const [viewedId, setViewedId] = useState<string | null>(null);
  const missingCount = comment.photoCount - photos.length;
  const size =
    Math.max(comment.photoCount, photos.length) > 1 ? GRID_PHOTO_SIZE : SINGLE_PHOTO_SIZE;

  return (
    <>
      <Inline wraps gap="xs" justify={isOwn ? 'flex-end' : 'flex-start'} style={styles.grid}>
        {photos.map((photo) => (
          <PhotoThumbnail
            key={photo.id}
            photo={photo}
            {...size}
            onPress={() => setViewedId(photo.id)}
          />
        ))}
      </Inline>
      {missingCount > 0 && (
        <Badge
          icon="image-outline"
          color="textMuted"
          label={t('comments.awaitedPhotos', { count: missingCount })}
        />
      )}
      <PhotoViewer isReadOnly photos={photos} photoId={viewedId} onChange={setViewedId} />
    </>
  );
}

const styles = StyleSheet.create({ grid: { width: SINGLE_PHOTO_SIZE.width } });
