import type { ReactNode } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date and `HH:mm` for a time; neither has a time zone. */
  value: string;
  label: string;
  locale: string;
  onConfirm(value: string): void;
  onDismiss(): void;
  /** Wraps an inline picker in the app's sheet, on platforms that have no picker dialog. */
  renderSheet(picker: ReactNode, confirmValue: () => void): ReactNode;
}
