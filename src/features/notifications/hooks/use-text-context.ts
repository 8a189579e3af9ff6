import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';
import { useSensorFormatter } from '@/features/iot';

export type TextContext = ReturnType<typeof useTextContext>;

/** Returns what the descriptions of notifications and attention items are formatted with. */
export function useTextContext() {
  const formatter = useFormatter();
  const now = useNow();
  return {
    t: useTranslate(),
    formatter,
    sensorFormatter: useSensorFormatter(),
    now,
    today: formatter.toDate(now),
  };
}
