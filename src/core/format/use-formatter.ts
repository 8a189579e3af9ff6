import { useEffect, useState } from 'react';

import { getSelectedCompany, useSelectedCompany } from '@/store';

import { Formatter } from './formatter';
import { getLanguage, getLocaleTag, useLanguage } from '../i18n';

const formatters = new Map<string, Formatter>();

export function getFormatter(
  language = getLanguage(),
  timeZone = getSelectedCompany()?.timeZone,
): Formatter {
  const key = `${language} ${timeZone}`;
  const formatter = formatters.get(key) ?? new Formatter(language, getLocaleTag(), timeZone);
  formatters.set(key, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  return getFormatter(useLanguage(), useSelectedCompany()?.timeZone);
}

/** Returns the current instant and re-renders every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}

/** Returns the current date in the company's time zone. */
export function useToday(): string {
  return useFormatter().toDate(useNow(60_000));
}
