import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import {
  type ColorName,
  createStyles,
  getTint,
  type IconName,
  radius,
  spacing,
  useTheme,
} from '@/theme';

import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Stack } from '../layout/Stack';

interface EmptyStateProps {
  /** The first action, such as "Add your first plot". */
  title: string;
  message: string;
  icon?: IconName;
  color?: ColorName;
  /** Replaces the illustration that is built from `icon`. */
  illustration?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  color = 'primary',
  illustration,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" gap="sm" style={styles.container}>
      {illustration ?? (icon && <IconIllustration icon={icon} color={color} />)}
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Stack style={styles.actions}>{children}</Stack>
    </Stack>
  );
}

function IconIllustration({ icon, color }: { icon: IconName; color: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={160} height={160} style={StyleSheet.absoluteFill}>
        <Circle cx={80} cy={80} r={78} fill={getTint(colors[color])} />
        <Circle
          cx={80}
          cy={80}
          r={63}
          fill="none"
          stroke={colors[color]}
          strokeOpacity={0.45}
          strokeWidth={4}
          strokeDasharray="0.1 12.27"
          strokeLinecap="round"
        />
        <Circle
          cx={126}
          cy={37}
          r={7}
          fill={colors.surface}
          stroke={colors[color]}
          strokeWidth={3}
        />
        <Circle cx={27} cy={114} r={5} fill={colors[color]} />
      </Svg>
      <View style={styles.iconCard}>
        <Icon name={icon} size={36} color={color} />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', marginTop: spacing.md },
  illustration: { width: 160, height: 160, alignItems: 'center', justifyContent: 'center' },
  iconCard: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
    transform: [{ rotate: '-6deg' }],
  },
}));
