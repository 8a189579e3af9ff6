import { View } from 'react-native';

import { createStyles, radius, sizes } from '@/theme';

/** A draggable point on the map. Its transparent frame is the touch target. */
export function Handle({ isFilled }: { isFilled?: boolean }) {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.ring, isFilled && styles.filled]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  ring: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  filled: { width: 28, height: 28, borderColor: colors.surface, backgroundColor: colors.primary },
}));
