import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

import type { DateTimePickerProps } from '..';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Parses and formats in the device's time zone, so that the value never shifts by an offset. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}

/** Opens the dialog once. The library's component resets its selection whenever a callback changes. */
function DialogPicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const parseValue = useEffectEvent(() => parse(value, PATTERNS[mode], new Date()));
  const confirmSelection = useEffectEvent((date: Date) => onConfirm(format(date, PATTERNS[mode])));
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(),
      onValueChange: (_, date) => confirmSelection(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function InlinePicker({ mode, value, locale, onConfirm, renderSheet }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(() => parse(value, PATTERNS[mode], new Date()));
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
    () => onConfirm(format(selection, PATTERNS[mode])),
  );
}
