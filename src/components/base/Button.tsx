import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { type ColorName, type IconName, radius, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', background: 'primary' },
  secondary: { content: 'text', background: 'surface', border: 'border' },
  destructive: { content: 'error', background: 'surface', border: 'border' },
  inverse: { content: 'background', background: 'text' },
  text: { content: 'primary' },
  plain: { content: 'textMuted' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 60 points high, for a driver's main actions. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function useButtonColors(variant: keyof typeof VARIANTS, isDisabled = false) {
  const { colors } = useTheme();
  const enabled: ButtonColors = VARIANTS[variant];
  const { content, background, border }: ButtonColors = isDisabled
    ? { content: 'textSubtle', background: enabled.background && 'surfaceVariant' }
    : enabled;
  return {
    content,
    surface: {
      backgroundColor: background && colors[background],
      borderColor: border ? colors[border] : 'transparent',
    },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isDisabled,
  isBusy,
  style,
}: ButtonProps) {
  const { content, surface } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        surface,
        !surface.backgroundColor && styles.compact,
        isLarge && styles.large,
        style,
      ]}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        icon && <Icon name={icon} size={20} color={content} />
      )}
      <Text variant="rowTitle" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A round button; `label` is read by screen readers. */
export function IconButton({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isBusy,
  style,
}: Omit<ButtonProps, 'isLarge'> & { icon: IconName }) {
  const { content, surface } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.round, surface, style]}
    >
      {isBusy ? <Spinner color={content} /> : <Icon name={icon} color={content} />}
    </Touchable>
  );
}

export function Spinner({ color = 'primary' }: { color?: ColorName }) {
  return <ActivityIndicator aria-hidden size={20} color={useTheme().colors[color]} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  large: { minHeight: sizes.largeTouchTarget },
  label: { flexShrink: 1 },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
