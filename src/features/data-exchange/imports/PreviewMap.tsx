import { useMemo } from 'react';
import { View } from 'react-native';

import { fitRegion, Icon, MapView } from '@/components';
import type { ImportRow } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { buildPolygons, listExtent, listParts } from '@/features/vineyard';
import { createStyles, radius, useTheme } from '@/theme';

/** A native map slows down with more shapes. The region still covers every plot. */
const MAX_DRAWN_PLOT_COUNT = 300;
/** In a wider region an outline is too small to see, so each plot gets a pin. */
const MAX_OUTLINE_LAT_SPAN = 0.1;

/** `rows` are valid rows of a plot import. New plots are green, and skipped ones grey. */
export function PreviewMap({ rows }: { rows: ImportRow[] }) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const layers = useMemo(() => {
    const plots = rows.map(({ row, status, values, geometry }) => ({
      id: String(row),
      label: String(values.name ?? ''),
      geometry,
      coordinate: { lat: Number(values.lat), lon: Number(values.lon) },
      color: status === 'new' ? ('primary' as const) : ('textSubtle' as const),
    }));
    const drawnPlots = plots.slice(0, MAX_DRAWN_PLOT_COUNT);
    const initialRegion = fitRegion(
      plots.flatMap(({ geometry, coordinate }) => listExtent({ geometry, ...coordinate })),
    );
    return {
      initialRegion,
      polygons: drawnPlots.flatMap(({ id, geometry, color }) =>
        buildPolygons(id, listParts(geometry), colors[color]),
      ),
      markers: drawnPlots
        .filter(({ geometry }) => !geometry || initialRegion.latSpan > MAX_OUTLINE_LAT_SPAN)
        .map(({ id, label, coordinate, color }) => ({
          id,
          label,
          coordinate,
          content: <Icon name="location" color={color} />,
        })),
    };
  }, [rows, colors]);

  return (
    <View style={styles.frame}>
      <MapView isStatic isSatellite label={t('imports.review.map')} {...layers} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
