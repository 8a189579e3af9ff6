import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, type IconName, radius, spacing } from '@/theme';

import { Inline } from './Stack';
import { IconBox } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

interface CardProps {
  children: ReactNode;
  /** `hero` is the dark card; its text uses the `onHero` colors. */
  variant?: 'surface' | 'hero';
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'surface', onPress, style }: CardProps) {
  const cardStyle = [useStyles()[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

interface StatTileProps {
  value: string;
  label: string;
  caption?: string;
  icon: IconName;
  color?: ColorName;
  onPress?(): void;
}

export function StatTile({ value, label, caption, icon, color, onPress }: StatTileProps) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Inline gap="xs" justify="space-between">
        <Text
          variant={value.length > 4 ? 'headline' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}
        >
          {value}
        </Text>
        <IconBox name={icon} color={color} />
      </Inline>
      <Text variant="bodyStrong">{label}</Text>
      {caption !== undefined && (
        <Text variant="caption" color="textSubtle">
          {caption}
        </Text>
      )}
    </Card>
  );
}

/** Arranges `StatTile`s in two columns; an odd last tile takes the full width. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <Inline wraps align="stretch">
      {children}
    </Inline>
  );
}

const useStyles = createStyles((colors) => ({
  surface: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hero: {
    gap: spacing.sm,
    padding: 18,
    borderRadius: radius.sheet,
    backgroundColor: colors.heroSurface,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
}));
