import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { getTint, radius, useTheme } from '@/theme';

import { formatStageCode, getStageColor } from '../stages';

/** A BBCH code in a circle of its phase's color. */
export function StageCode({ bbch }: { bbch: number }) {
  const color = getStageColor(bbch);
  return (
    <View style={[styles.circle, { backgroundColor: getTint(useTheme().colors[color]) }]}>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
        {formatStageCode(bbch)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radius.pill,
  },
});
