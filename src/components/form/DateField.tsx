import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useFormatter, useToday } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { type DateTimePickerProps, usePlatform } from '@/platform';

import { type FieldProps, PickerButton } from './FieldFrame';
import { Button } from '../base/Button';
import { Sheet } from '../sheets/Sheet';

const DEFAULT_TIME = '08:00';

/** Shows the platform's picker while it is mounted. */
export function DateTimePicker(props: Omit<DateTimePickerProps, 'locale' | 'renderSheet'>) {
  const t = useTranslate();
  const { DateTimePicker: PlatformPicker } = usePlatform();
  return (
    <PlatformPicker
      {...props}
      locale={useFormatter().locale}
      renderSheet={(picker, confirmValue) => (
        <Sheet isOpen onClose={props.onDismiss} title={props.label}>
          {picker}
          <Button label={t('actions.done')} onPress={confirmValue} />
        </Sheet>
      )}
    />
  );
}

interface DateFieldProps<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** The field holds `YYYY-MM-DD` for `date`, the default, and `HH:mm` for `time`. */
  mode?: 'date' | 'time';
  /** Lets the user clear the field to `null`. */
  isOptional?: boolean;
}

export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = 'date',
  isOptional,
}: DateFieldProps<Input, Output>) {
  const formatter = useFormatter();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | null = field.value;
  const formatValue = (text: string) =>
    mode === 'date' ? formatter.formatDay(text, today) : formatter.formatTimeOfDay(text);
  const confirmValue = (selection: string) => {
    setIsOpen(false);
    field.onChange(selection);
  };

  return (
    <>
      <PickerButton
        label={label}
        valueText={value ? formatValue(value) : undefined}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={value ?? (mode === 'date' ? today : DEFAULT_TIME)}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
