import { View } from 'react-native';

import { fitRegion, MapView } from '@/components';
import type { Plot } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { type ColorName, createStyles, radius, useTheme } from '@/theme';

import { buildPolygons, listExtent, listParts } from '../geometry';
import { Handle } from './form/Handle';

interface LocationPreviewProps {
  location: Pick<Plot, 'geometry' | 'lat' | 'lon'>;
  color?: ColorName;
}

/** A static map of one plot's outline or pin. */
export function LocationPreview({ location, color = 'primary' }: LocationPreviewProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const region = fitRegion(listExtent(location));
  const label = t('plotLocation.preview');
  const pin = { id: 'pin', coordinate: location, label, content: <Handle isFilled /> };

  return (
    <View style={styles.frame}>
      <MapView
        key={JSON.stringify(region)}
        isStatic
        isSatellite
        label={label}
        initialRegion={region}
        polygons={buildPolygons('plot', listParts(location.geometry), colors[color])}
        markers={location.geometry ? [] : [pin]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 170,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
}));
