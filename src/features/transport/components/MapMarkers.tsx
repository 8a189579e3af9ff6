import { View } from 'react-native';

import { Icon, Text } from '@/components';
import type { StopStatus } from '@/core/api';
import { type ColorName, createStyles, radius, sizes, useTheme } from '@/theme';

import { STOP_COLORS, TRUCK_ICON } from '../trips/trip-appearance';
import { isStopCompleted } from '../trips/trip-state';

interface StopSymbolProps {
  seq: number;
  status?: StopStatus;
  isOnMap?: boolean;
}

/** A stop's number, or a tick or a cross once it has a result. */
export function StopSymbol({ seq, status = 'pending', isOnMap }: StopSymbolProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isCompleted = isStopCompleted({ status });
  const openColor = isOnMap ? 'surface' : 'surfaceVariant';
  const backgroundColor = colors[isCompleted ? STOP_COLORS[status] : openColor];
  return (
    <View
      style={[
        styles.symbol,
        isOnMap && styles.onMap,
        isOnMap && !isCompleted && styles.openOnMap,
        { backgroundColor },
      ]}
    >
      {isCompleted ? (
        <Icon
          name={status === 'failed' ? 'mdi:close-thick' : 'mdi:check-bold'}
          size={16}
          color="surface"
        />
      ) : (
        <Text
          variant="captionStrong"
          color={isOnMap ? 'transport' : STOP_COLORS[status]}
          maxFontSizeMultiplier={1.1}
        >
          {seq}
        </Text>
      )}
    </View>
  );
}

export function TruckMarker({
  color = 'transport',
  isSelected,
}: {
  color?: ColorName;
  isSelected?: boolean;
}) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View style={styles.frame}>
      {isSelected && <View style={[styles.frame, styles.halo, { backgroundColor }]} />}
      <View style={[styles.symbol, styles.onMap, styles.large, { backgroundColor }]}>
        <Icon name={TRUCK_ICON} size={20} color="surface" />
      </View>
    </View>
  );
}

export function ClusterMarker({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.symbol, styles.onMap, styles.large, styles.cluster]}>
      <Text variant="captionStrong" color="surface" maxFontSizeMultiplier={1.1}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  symbol: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radius.pill,
  },
  onMap: {
    width: 30,
    height: 30,
    borderWidth: 3,
    borderColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  openOnMap: { borderWidth: 1.5, borderColor: colors.transport },
  large: { width: 40, height: 40 },
  cluster: { backgroundColor: colors.text },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget + 4,
    height: sizes.touchTarget + 4,
  },
  halo: { position: 'absolute', borderRadius: radius.pill, opacity: 0.25 },
}));
