import type { Restriction } from '@/core/api';
import { countDaysBetween, type Formatter, joinDetails } from '@/core/format';
import type { Translate } from '@/core/i18n';
import type { ColorName, IconName } from '@/theme';

import type { PlotStatus } from './use-plot-status';

export interface RestrictionText {
  icon: IconName;
  color: ColorName;
  /** Short enough for a badge. */
  label: string;
  /** The end of an entry ban, short enough for a map marker. */
  markerText?: string;
  title: string;
  /** The limits that `title` does not state. */
  details: string;
}

export function forbidsEntry(restriction: Restriction | null): boolean {
  return (
    restriction !== null &&
    (restriction.isSpraying || restriction.noEntryUntil !== null || restriction.isIntervalUnknown)
  );
}

function describeEntryTime(
  instant: number,
  now: number,
  t: Translate,
  formatter: Formatter,
): string {
  const date = formatter.toDate(instant);
  const time = formatter.formatTime(instant);
  switch (countDaysBetween(formatter.toDate(now), date)) {
    case 0:
      return t('restrictions.noEntryUntilToday', { time });
    case 1:
      return t('restrictions.noEntryUntilTomorrow', { time });
    default:
      return t('restrictions.noEntryUntil', { time, date: formatter.formatDate(date) });
  }
}

/** Names the time, with its weekday after today, and only the date once weekdays would repeat. */
function abbreviateEntryTime(instant: number, now: number, t: Translate, formatter: Formatter) {
  const date = formatter.toDate(instant);
  const dayCount = countDaysBetween(formatter.toDate(now), date);
  const time = formatter.formatTime(instant);
  const buildTexts = (style: 'time' | 'weekday' | 'date', end: string) => ({
    label: t(`restrictions.badge.${style}`, { end }),
    markerText: end,
  });
  if (dayCount === 0) {
    return buildTexts('time', time);
  }
  return dayCount < 7
    ? buildTexts('weekday', `${formatter.formatDate(date, 'shortWeekday')} ${time}`)
    : buildTexts('date', formatter.formatDate(date));
}

/** The title states the most severe limit of `restriction`. */
export function describeRestriction(
  restriction: Restriction,
  now: number,
  t: Translate,
  formatter: Formatter,
): RestrictionText {
  const { isSpraying, noEntryUntil, harvestFrom, isIntervalUnknown } = restriction;
  const harvestText = harvestFrom
    ? t('restrictions.harvestFrom', { date: formatter.formatDate(harvestFrom) })
    : '';
  const noEntry = {
    icon: 'hand-left-outline',
    color: 'error',
    label: t('restrictions.noEntry'),
  } as const;

  if (isSpraying) {
    return {
      ...noEntry,
      title: t('restrictions.spraying'),
      details: t('restrictions.countsFromEnd'),
    };
  }
  if (noEntryUntil !== null) {
    return {
      ...noEntry,
      // A badge has no room to say that an unknown interval may end later.
      ...(!isIntervalUnknown && abbreviateEntryTime(noEntryUntil, now, t, formatter)),
      title: describeEntryTime(noEntryUntil, now, t, formatter),
      details: joinDetails(harvestText, isIntervalUnknown && t('restrictions.mayLastLonger')),
    };
  }
  if (isIntervalUnknown) {
    return {
      ...noEntry,
      label: t('restrictions.sprayed'),
      title: t('restrictions.intervalUnknown'),
      details: joinDetails(t('restrictions.askFirst'), harvestText),
    };
  }
  return {
    icon: 'hourglass-outline',
    color: 'warning',
    label: harvestText,
    title: harvestText,
    details: t('restrictions.entryAllowed'),
  };
}

/** Returns `null` only for a plot that is known to be unrestricted. */
export function describePlotStatus(
  { restriction, result, now }: PlotStatus,
  t: Translate,
  formatter: Formatter,
): RestrictionText | null {
  if (result.data !== undefined || forbidsEntry(restriction)) {
    return restriction && describeRestriction(restriction, now, t, formatter);
  }
  const title = t(result.error ? 'restrictions.unknown' : 'restrictions.checking');
  return {
    icon: 'help-circle-outline',
    color: result.error ? 'warning' : 'textMuted',
    label: title,
    title,
    details: t('restrictions.askFirst'),
  };
}
