import { useState } from 'react';

import type { DateTimePickerProps } from '@/platform';
import { radius, spacing, typography, useTheme } from '@/theme';

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  onConfirm,
  renderSheet,
}: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const [selection, setSelection] = useState(value);
  const style = {
    ...typography.input,
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.input,
    background: colors.surface,
    color: colors.text,
    colorScheme: scheme,
  };
  return renderSheet(
    <input
      type={mode}
      aria-label={label}
      value={selection}
      onChange={(event) => setSelection(event.target.value)}
      style={style}
    />,
    () => onConfirm(selection || value),
  );
}
