import type { Formatter } from '@/core/format';
import type { Translate } from '@/core/i18n';

/** The server stops counting at 100. */
export function formatUnreadCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Returns a text such as "3 unread", or `undefined` for a `count` of 0. */
export function describeUnreadCount(count: number, t: Translate): string | undefined {
  return count > 0
    ? t('notifications.unreadCount', { number: formatUnreadCount(count) })
    : undefined;
}

/** Returns the time for an `instant` of `today`, and otherwise its date. */
export function formatTimeOrDate(formatter: Formatter, instant: number, today: string): string {
  const date = formatter.toDate(instant);
  return date === today ? formatter.formatTime(instant) : formatter.formatDate(date);
}
