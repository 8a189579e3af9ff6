import type { Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';

import { createStyles, MAX_FONT_SCALE, typography, useScaledTextStyle, useTheme } from '@/theme';

export type TextInputHandle = NativeTextInput;

export interface TextInputProps extends NativeProps {
  ref?: Ref<TextInputHandle>;
  maxFontSizeMultiplier?: number;
}

/** An input without a frame, in the theme's font, colors and text size. */
export function TextInput({
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextInputProps) {
  const { colors, scheme } = useTheme();
  const scaledStyle = useScaledTextStyle([useStyles().input, style], maxFontSizeMultiplier);
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSubtle}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={scaledStyle}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  input: { ...typography.input, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
}));
