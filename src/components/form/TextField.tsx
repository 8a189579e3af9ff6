import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useFormatter } from '@/core/format';
import { spacing, typography, useFontScale } from '@/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from '../base/Text';
import { TextInput, type TextInputProps } from '../base/TextInput';

const LABEL_TOP = 10;

interface TextFieldProps<Input extends FieldValues, Output>
  extends
    FieldProps<Input, Output>,
    Omit<TextInputProps, 'value' | 'onChangeText' | 'style' | 'ref'> {
  /** A unit after the value. */
  suffix?: string;
  /** Rewrites the text when the field loses focus. */
  normalizeText?(text: string): string;
}

/** The return key moves to the next field, unless `onSubmitEditing` is given. */
export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  normalizeText,
  ...inputProps
}: TextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(typography.caption.lineHeight * useFontScale());
  // The input extends under the label, so that a tap anywhere in the frame focuses it.
  const paddingTop = LABEL_TOP + labelHeight;

  const handleBlur = () => {
    setIsFocused(false);
    if (normalizeText) {
      onChange(normalizeText(value));
    }
    onBlur();
  };

  return (
    <FieldFrame isFocused={isFocused} error={fieldState.error?.message} hint={hint}>
      <Text
        aria-hidden
        variant="caption"
        color="textSubtle"
        onLayout={({ nativeEvent }) => setLabelHeight(nativeEvent.layout.height)}
        style={styles.label}
      >
        {label}
      </Text>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...(!inputProps.multiline && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => KeyboardController.setFocusTo('next'),
        })}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, { paddingTop }]}
      />
      {suffix !== undefined && (
        <Text color="textSubtle" style={styles.suffix}>
          {suffix}
        </Text>
      )}
    </FieldFrame>
  );
}

/** Holds text; pair it with `createNumberSchema`. On blur it shows the value as understood. */
export function NumberField<Input extends FieldValues, Output>({
  allowsNegative,
  ...props
}: TextFieldProps<Input, Output> & { allowsNegative?: boolean }) {
  const formatter = useFormatter();
  const normalizeText = (text: string) =>
    formatter.formatNumberInput(formatter.parseNumber(text)) || text;
  // The decimal pad has no minus key on iOS.
  const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <TextField
      keyboardType={allowsNegative ? signedKeyboardType : 'decimal-pad'}
      normalizeText={normalizeText}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: LABEL_TOP, left: 14, right: 14, pointerEvents: 'none' },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  suffix: { alignSelf: 'flex-end', paddingRight: 14, paddingBottom: spacing.sm },
});
