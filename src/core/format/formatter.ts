import type { Day } from 'date-fns';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { countDaysBetween, toUtcMidnight } from './calendar-date';
import { parseNumber } from './parse-number';
import { type Language, LANGUAGES, translate } from '../i18n';

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_KEYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const;
const MINUTE_MS = 60_000;

/** Hermes takes its zones from the system, and an older one lacks names such as `Europe/Kyiv`. */
function isKnownTimeZone(timeZone: string | undefined): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Formats values for one locale. Instants appear in `timeZone`; calendar dates are never converted. */
export class Formatter {
  /** `undefined` is the device's time zone. */
  readonly timeZone: string | undefined;
  /** Constructing an `Intl` format is slow in Hermes, so each one is kept. */
  private readonly numberFormats = new Map<string, Intl.NumberFormat>();
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(
    readonly language: Language,
    readonly locale: string,
    timeZone: string | undefined,
  ) {
    this.timeZone = isKnownTimeZone(timeZone) ? timeZone : undefined;
  }

  formatNumber(value: number, maximumFractionDigits = 1, minimumFractionDigits = 0): string {
    const key = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const format =
      this.numberFormats.get(key) ??
      new Intl.NumberFormat(this.locale, { minimumFractionDigits, maximumFractionDigits });
    this.numberFormats.set(key, format);
    return format.format(value);
  }

  /** Returns the text of a number field: full precision and no grouping. */
  formatNumberInput(value: number | null | undefined): string {
    return String(value ?? '').replace('.', this.getDecimalSeparator());
  }

  parseNumber(text: string): number | null {
    return parseNumber(text, this.getDecimalSeparator());
  }

  formatDate(date: string, style: keyof typeof DATE_STYLES = 'short'): string {
    // In `pt-PT`, Intl's short weekdays are whole words, which overflow a calendar column.
    if (style === 'shortWeekday' && this.language === 'pt') {
      const weekday = new Date(toUtcMidnight(date)).getUTCDay() as Day;
      return LANGUAGES.pt.dateLocale.localize.day(weekday, { width: 'abbreviated' });
    }
    return this.getDateFormat({ ...DATE_STYLES[style], timeZone: 'UTC' }).format(
      toUtcMidnight(date),
    );
  }

  /** Returns "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not `today`'s. */
  formatDay(date: string, today: string): string {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date) + 1];
    if (relativeKey) {
      return translate(relativeKey);
    }
    return this.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'withWeekday' : 'medium');
  }

  formatTime(instant: number): string {
    return this.getDateFormat({
      hour: 'numeric',
      minute: '2-digit',
      timeZone: this.timeZone,
    }).format(instant);
  }

  /** Formats an `HH:mm` time of day, which has no time zone. */
  formatTimeOfDay(time: string): string {
    return this.getDateFormat({ hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }).format(
      Date.parse(`2000-01-01T${time}Z`),
    );
  }

  formatDateTime(instant: number): string {
    return `${this.formatDay(this.toDate(instant), this.toDate(Date.now()))}, ${this.formatTime(instant)}`;
  }

  /** Returns "just now" or "5 minutes ago". */
  formatAge(instant: number, now: number): string {
    if (now - instant < MINUTE_MS) {
      return translate('dates.justNow');
    }
    return formatDistanceStrict(instant, now, {
      addSuffix: true,
      locale: LANGUAGES[this.language].dateLocale,
    });
  }

  formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) {
      return translate('dates.minutes', { minutes });
    }
    return translate(minutes === 0 ? 'dates.hours' : 'dates.hoursAndMinutes', { hours, minutes });
  }

  /** Returns the `YYYY-MM-DD` date of `instant` in the company's time zone. */
  toDate(instant: number): string {
    const options = {
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      timeZone: this.timeZone,
    } as const;
    const [month, day, year] = this.getDateFormat(options, 'en-US').format(instant).split('/');
    return `${year}-${month}-${day}`;
  }

  /** Returns the `HH:mm` time of `instant` in the company's time zone. */
  toTimeOfDay(instant: number): string {
    const options = { hour: '2-digit', minute: '2-digit', timeZone: this.timeZone } as const;
    return this.getDateFormat({ ...options, hourCycle: 'h23' }, 'en-GB').format(instant);
  }

  /** Returns the instant of the `HH:mm` `time` on `date` in the company's time zone. */
  toInstant(date: string, time: string): number {
    const getOffset = (instant: number) =>
      Date.parse(`${this.toDate(instant)}T${this.toTimeOfDay(instant)}Z`) - instant;
    const utcInstant = Date.parse(`${date}T${time}Z`);
    // The second lookup corrects an estimate on the other side of a daylight saving change.
    return utcInstant - getOffset(utcInstant - getOffset(utcInstant));
  }

  private getDecimalSeparator(): string {
    return this.formatNumber(1.5).includes(',') ? ',' : '.';
  }

  private getDateFormat(
    options: Intl.DateTimeFormatOptions,
    locale = this.locale,
  ): Intl.DateTimeFormat {
    const key = locale + JSON.stringify(options);
    const format = this.dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    this.dateFormats.set(key, format);
    return format;
  }
}
