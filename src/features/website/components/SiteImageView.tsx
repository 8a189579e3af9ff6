import { Image, type ImageProps } from 'expo-image';

import { useAuthenticatedSource } from '@/features/attachments';
import { useTheme } from '@/theme';

interface SiteImageViewProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad'> {
  imageId: string;
  /** Leave out for an image whose control carries the label. */
  label?: string;
}

/** Shows the reduced variant of a library image, which is private until a page publishes it. */
export function SiteImageView({ imageId, label = '', style, ...props }: SiteImageViewProps) {
  const { colors } = useTheme();
  const source = useAuthenticatedSource(`/site-images/${imageId}/file?thumbnail=true`);
  return (
    <Image
      source={source}
      recyclingKey={imageId}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={[{ backgroundColor: colors.surfaceVariant }, style]}
      {...props}
    />
  );
}
