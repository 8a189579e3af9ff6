import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, QueryView, Skeleton, Touchable } from '@/components';
import type { SiteImage } from '@/core/api';
import { useFormatter } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import type { QueryResult } from '@/core/queries';
import { radius, spacing } from '@/theme';

import { SiteImageView } from './SiteImageView';

interface ImageGridProps {
  result: QueryResult<SiteImage[]>;
  emptyState: ReactNode;
  onSelect(image: SiteImage): void;
}

export function ImageGrid({ result, emptyState, onSelect }: ImageGridProps) {
  const t = useTranslate();
  const formatter = useFormatter();

  const renderCell = (image: SiteImage, index: number) => (
    <Touchable
      key={image.id}
      aria-label={t('siteImages.itemLabel', {
        number: index + 1,
        date: formatter.formatDateTime(image.createdAt),
      })}
      onPress={() => onSelect(image)}
      style={styles.cell}
    >
      <SiteImageView imageId={image.id} style={styles.image} />
    </Touchable>
  );

  return (
    <QueryView result={result} skeleton={<Skeleton blockHeights={[112, 112]} rowCount={0} />}>
      {(images) => (
        <>
          {images.length > 0 ? (
            <View style={styles.grid}>{images.map(renderCell)}</View>
          ) : (
            emptyState
          )}
          {result.loadMore && (
            <Button variant="text" label={t('siteImages.showMore')} onPress={result.loadMore} />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  image: { aspectRatio: 1, borderRadius: radius.input },
});
