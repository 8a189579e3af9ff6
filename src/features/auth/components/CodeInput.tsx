import { StyleSheet, TextInput, View } from 'react-native';

import { Inline, Text } from '@/components';
import { useTranslate } from '@/core/i18n';
import { createStyles, radius, sizes } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One transparent input over six boxes, so that paste and autofill receive the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View>
      <Inline aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === code.length && styles.active,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Inline>
      <TextInput
        aria-label={t('auth.code')}
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        keyboardType="number-pad"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: sizes.largeTouchTarget,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  // iOS ignores touches on a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
}));
