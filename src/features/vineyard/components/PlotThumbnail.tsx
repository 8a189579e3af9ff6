import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';

import { fitRegion, Icon, Projection } from '@/components';
import type { Plot, PlotGeometry } from '@/core/api';
import { createStyles, radius, useTheme } from '@/theme';

import { listRings, listVertices } from '../geometry';
import { getStageColor } from '../stages';

const VIEW_SIZE = 60;
const PADDING_FACTOR = 1.35;
/** About 1 m, so that the smallest plot still fills its thumbnail. */
const MIN_SPAN = 0.00001;
const HATCH_SPACING = 5;
const HATCH_PATH = Array.from(
  { length: (VIEW_SIZE * 1.5) / HATCH_SPACING },
  (_, index) => `M${index * HATCH_SPACING} 0l${-VIEW_SIZE / 2} ${VIEW_SIZE}`,
).join('');

function buildOutlinePath(geometry: PlotGeometry): string {
  const region = fitRegion(listVertices(geometry), PADDING_FACTOR, MIN_SPAN);
  const projection = new Projection(region, VIEW_SIZE, VIEW_SIZE);
  return listRings(geometry)
    .map((ring) => `${projection.toPath(ring)}Z`)
    .join('');
}

/** The plot's outline in the color of its stage, or a pin when it has none. */
export const PlotThumbnail = memo(function PlotThumbnail({
  plot,
  size = VIEW_SIZE,
}: {
  plot: Pick<Plot, 'geometry' | 'currentStage'>;
  size?: number;
}) {
  const styles = useStyles();
  const clipId = useId();
  const colorName = getStageColor(plot.currentStage?.bbch);
  const color = useTheme().colors[colorName];
  const path = plot.geometry && buildOutlinePath(plot.geometry);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {path ? (
        <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={path} clipRule="evenodd" />
            </ClipPath>
          </Defs>
          <Path d={HATCH_PATH} stroke={color} strokeOpacity={0.5} clipPath={`url(#${clipId})`} />
          <Path d={path} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
      ) : (
        <Icon name="location-outline" size={size / 2} color={colorName} />
      )}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
