import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { Inline, Logo, Stack, Text } from '@/components';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, spacing, useTheme } from '@/theme';

const ROW_RADII = [30, 62, 94, 126, 158, 190, 222, 254];
/** Keeps the button below the focused field above the keyboard. */
const BUTTON_CLEARANCE = 150;

interface AuthLayoutProps {
  title: string;
  message?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps) {
  const t = useTranslate();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const heroLayout = {
    minHeight: useWindowDimensions().height * 0.44,
    paddingTop: insets.top + spacing.xxl,
  };

  return (
    <KeyboardAwareScrollView
      bottomOffset={BUTTON_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
    >
      <StatusBar style="light" />
      <LinearGradient colors={[colors.brandDark, colors.brand]} style={[styles.hero, heroLayout]}>
        <Svg aria-hidden width={340} height={340} style={styles.vineRows}>
          {ROW_RADII.map((rowRadius, index) => (
            <Path
              key={rowRadius}
              d={`M${290 - rowRadius} 340V270a${rowRadius} ${rowRadius} 0 0 1 ${rowRadius * 2} 0V340`}
              fill="none"
              stroke={colors.heroAccent}
              strokeOpacity={0.24 - index * 0.025}
              strokeWidth={8}
              strokeDasharray="0.1 17"
              strokeLinecap="round"
            />
          ))}
        </Svg>
        <Stack gap="xxl" justify="space-between" style={styles.column}>
          <Inline>
            <Logo />
            <Text variant="headline" color="onHero">
              Headland
            </Text>
          </Inline>
          <Text variant="title" color="onHero" maxFontSizeMultiplier={1.2} style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </Stack>
      </LinearGradient>
      <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Stack gap="lg" style={styles.column}>
          <Stack gap="xs">
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
          </Stack>
          {children}
        </Stack>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  hero: { overflow: 'hidden', paddingBottom: radius.sheet + 40 },
  vineRows: { position: 'absolute', right: 0, bottom: 0 },
  tagline: { fontSize: 32, lineHeight: 39 },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.xl,
  },
  panel: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
}));
