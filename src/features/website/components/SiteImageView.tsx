import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { buildAccessHeaders } from '@/core/api';
import { getApiUrl, useCompany } from '@/core/session';
import { useSessionStore } from '@/store';
import { useTheme } from '@/theme';

interface SiteImageViewProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onLoad'> {
  imageId: string;
  /** Leave out for an image whose control carries the label. */
  label?: string;
}

/** Shows the reduced variant of a library image, which is private until a page publishes it. */
export function SiteImageView({ imageId, label = '', style, ...props }: SiteImageViewProps) {
  const { colors } = useTheme();
  const token = useSessionStore((state) => state.session?.token);
  const companyId = useCompany().id;
  const source = useMemo(
    () =>
      token && {
        uri: `${getApiUrl()}/site-images/${imageId}/file?thumbnail=true`,
        headers: buildAccessHeaders(token, companyId),
      },
    [imageId, token, companyId],
  );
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
