import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslate } from '@/core/i18n';
import { createStyles, type IconName, radius, spacing } from '@/theme';

import { IconButton } from '../base/Button';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';
import { useAnnouncement } from '../feedback/use-announcement';
import { Stack } from '../layout/Stack';

export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  label: string;
  hint?: string;
}

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps) {
  const styles = useStyles();
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    Boolean(message) && (
      <View aria-live="polite" collapsable={false} style={styles.message}>
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'textSubtle'}
        >
          {message}
        </Text>
      </View>
    )
  );
}

/** The outlined box of a field, with its error or hint below. */
export function FieldFrame({
  isFocused,
  children,
  ...message
}: FieldMessageProps & { isFocused?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          message.error !== undefined && styles.invalid,
        ]}
      >
        {children}
      </View>
      <FieldMessage {...message} />
    </Stack>
  );
}

interface PickerButtonProps extends FieldMessageProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
}

/** A field that opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...message
}: PickerButtonProps) {
  const t = useTranslate();
  const text = valueText ?? placeholder ?? t('actions.choose');
  const isClearable = onClear && valueText !== undefined;
  return (
    <FieldFrame {...message}>
      <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={useStyles().picker}>
        <Stack gap="none" fills>
          <Text variant="caption" color="textSubtle">
            {label}
          </Text>
          <Text
            variant="input"
            color={valueText === undefined ? 'textSubtle' : 'text'}
            numberOfLines={2}
          >
            {text}
          </Text>
        </Stack>
        {!isClearable && <Icon name={icon} size={20} color="textMuted" />}
      </Touchable>
      {isClearable && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('actions.clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  picker: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  message: { paddingHorizontal: 14 },
}));
