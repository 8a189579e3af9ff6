import { Image } from 'expo-image';
import { ScrollView, View } from 'react-native';

import { Icon, Touchable } from '@/components';
import { useTranslate } from '@/core/i18n';
import { type LocalImage, usePlatform } from '@/platform';
import { createStyles, radius, spacing } from '@/theme';

interface DraftImagesProps {
  images: LocalImage[];
  onChange(images: LocalImage[]): void;
}

export function DraftImages({ images, onChange }: DraftImagesProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { photos } = usePlatform();

  const removeImage = (image: LocalImage) => {
    onChange(images.filter((other) => other !== image));
    photos.deleteImage(image);
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.strip}
    >
      {images.map((image, index) => (
        <Touchable
          key={image.fileName}
          aria-label={t('comments.removePhoto', { number: index + 1 })}
          onPress={() => removeImage(image)}
        >
          <Image accessibilityLabel="" source={photos.getUri(image)} style={styles.image} />
          <View style={styles.removeMark}>
            <Icon name="close" size={16} color="background" />
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { gap: spacing.sm },
  image: { width: 72, height: 72, borderRadius: radius.input },
  removeMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
}));
