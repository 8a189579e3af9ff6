import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '..';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Parses and formats in the device's time zone, so that the value never shifts by an offset. */
export function NativeDateTimePicker({
  mode,
  value,
  locale,
  onConfirm,
  onDismiss,
  renderSheet,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(() => parse(value, PATTERNS[mode], new Date()));
  const confirmSelection = (date: Date) => onConfirm(format(date, PATTERNS[mode]));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selection}
        onValueChange={(_, date) => confirmSelection(date)}
        onDismiss={onDismiss}
      />
    );
  }
  return renderSheet(
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={selection}
      locale={locale}
      themeVariant={scheme}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => setSelection(date)}
    />,
    () => confirmSelection(selection),
  );
}
