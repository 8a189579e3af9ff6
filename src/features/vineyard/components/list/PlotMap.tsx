import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  findClusters,
  fitRegion,
  Inline,
  MapView,
  MyLocationButton,
  SatelliteButton,
  Text,
  useBottomClearance,
} from '@/components';
import type { Plot } from '@/core/api';
import { joinDetails } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import type { Coordinate, MapHandle, MapMarker, MapRegion } from '@/platform';
import { createStyles, radius, spacing, useTheme } from '@/theme';

import { PlotCard } from './PlotCard';
import { ClusterMarker, PlotMarker, PositionMarker } from './PlotMarker';
import { buildPolygons, listExtent, listParts } from '../../geometry';
import { formatStage, getPhase, getStageColor, PHASES } from '../../stages';

/** With more plots around the visible region, outlines are too small to see and slow to draw. */
const MAX_OUTLINE_COUNT = 300;
const MIN_NAMED_PLOT_SIZE = 60;
const PADDING_FACTOR = 1.15;
const METERS_PER_DEGREE = 111_320;

function fitPlots(plots: Plot[]): MapRegion {
  return fitRegion(plots.flatMap(listExtent), PADDING_FACTOR);
}

/** Returns the side, in points, of a square with the plot's area. */
function measurePlot(plot: Plot, region: MapRegion, mapWidth: number): number {
  const regionMeters = region.lonSpan * METERS_PER_DEGREE * Math.cos((region.lat * Math.PI) / 180);
  return (100 * Math.sqrt(plot.areaHa) * mapWidth) / regionMeters;
}

interface PlotMapProps {
  plots: Plot[];
  /** The map fits `plots` again whenever this changes. */
  filterKey: string;
}

export function PlotMap({ plots, filterKey }: PlotMapProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const [map, setMap] = useState<MapHandle | null>(null);
  const [initialRegion] = useState(() => fitPlots(plots));
  const [region, setRegion] = useState(initialRegion);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [isSatellite, setIsSatellite] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const [position, setPosition] = useState<Coordinate>();
  const clusters = useMemo(() => findClusters(plots, region, width), [plots, region, width]);
  const selectedPlot = plots.find((plot) => plot.id === selectedId);

  const showAllPlots = useEffectEvent(() => map?.showRegion(fitPlots(plots)));
  useEffect(() => showAllPlots(), [filterKey]);

  const polygons = useMemo(() => {
    const nearbyPlots = clusters.flatMap((cluster) => cluster.items);
    return (nearbyPlots.length > MAX_OUTLINE_COUNT ? [] : nearbyPlots).flatMap((plot) => {
      const color = colors[getStageColor(plot.currentStage?.bbch)];
      const strokeColor = plot.id === selectedId ? colors.text : color;
      const selectPlot = () => setSelectedId(plot.id);
      const parts = buildPolygons(plot.id, listParts(plot.geometry), color, selectPlot);
      return parts.map((part) => ({ ...part, strokeColor }));
    });
  }, [clusters, colors, selectedId]);

  const plotMarkers = useMemo(
    () =>
      clusters.map(({ coordinate, items }): MapMarker => {
        const [plot] = items;
        if (!plot || items.length > 1) {
          return {
            id: `cluster-${plot?.id}`,
            coordinate,
            label: t('vineyard.plotCount', { count: items.length }),
            content: <ClusterMarker plots={items} />,
            onPress: () => map?.showRegion(fitPlots(items)),
          };
        }
        const showsName = measurePlot(plot, region, width) > MIN_NAMED_PLOT_SIZE;
        return {
          id: plot.id,
          coordinate,
          label: joinDetails(
            plot.name,
            plot.currentStage && formatStage(plot.currentStage.bbch, t),
          ),
          content: <PlotMarker plot={plot} showsName={showsName} />,
          onPress: () => setSelectedId(plot.id),
        };
      }),
    [clusters, map, region, t, width],
  );
  const positionMarker = position && {
    id: 'position',
    coordinate: position,
    label: t('vineyard.yourPosition'),
    content: <PositionMarker />,
  };

  return (
    <View
      style={[styles.frame, { marginBottom: useBottomClearance() - spacing.sm }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <MapView
        ref={setMap}
        label={t('vineyard.plotMap')}
        initialRegion={initialRegion}
        polygons={polygons}
        markers={positionMarker ? [...plotMarkers, positionMarker] : plotMarkers}
        isSatellite={isSatellite}
        zoomButtonPosition="topLeft"
        onPress={() => setSelectedId(undefined)}
        onRegionChange={setRegion}
      />
      <Inline gap="sm" justify="flex-end" style={styles.overlay}>
        <SatelliteButton isSatellite={isSatellite} onChange={setIsSatellite} />
        <MyLocationButton
          onLocate={(coordinate) => {
            setPosition(coordinate);
            map?.showRegion(fitRegion([coordinate]));
          }}
        />
      </Inline>
      {selectedPlot ? <PlotCard plot={selectedPlot} /> : <PhaseLegend plots={plots} />}
    </View>
  );
}

function PhaseLegend({ plots }: { plots: Plot[] }) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const phases = new Set(
    plots.flatMap(({ currentStage }) => (currentStage ? [getPhase(currentStage.bbch)] : [])),
  );
  return (
    phases.size > 0 && (
      <Inline wraps style={styles.legend}>
        {PHASES.filter((phase) => phases.has(phase)).map(({ id, color }) => (
          <Inline key={id} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="label" color="textMuted">
              {t(`stages.phases.${id}`)}
            </Text>
          </Inline>
        ))}
      </Inline>
    )
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  overlay: { pointerEvents: 'box-none' },
  legend: {
    alignSelf: 'flex-start',
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.iconBox,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
}));
