import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, type IconName, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Leave undefined for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  icon?: IconName;
  /** Shows that the chip opens a list of options. */
  hasOptions?: boolean;
}

export function Chip({ label, onPress, isSelected, icon, hasOptions }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textMuted';
  const isToggle = isSelected !== undefined && !hasOptions;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="captionStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasOptions && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that extends over the screen's gutter. */
export function ChipBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 38,
    maxWidth: 288,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
