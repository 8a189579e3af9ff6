import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useScaledTextStyle,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const scaledStyle = useScaledTextStyle(
    [typography[variant], { color: colors[color], textAlign: align }, style],
    maxFontSizeMultiplier,
  );
  return (
    <NativeText maxFontSizeMultiplier={maxFontSizeMultiplier} style={scaledStyle} {...props} />
  );
}
