import { StyleSheet } from 'react-native';

import { Card, IconBox, Text } from '@/components';
import { type ColorName, type IconName, spacing, useIsNarrowLayout } from '@/theme';

interface ActionTileProps {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress(): void;
}

/** A cell of a `TileGrid` that starts an action. */
export function ActionTile({ label, icon, color, onPress }: ActionTileProps) {
  const flexBasis = useIsNarrowLayout() ? '100%' : '40%';
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <IconBox name={icon} color={color} size={34} />
      <Text variant="captionStrong" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 9 },
  label: { flex: 1 },
});
