import { Notice } from '@/components';
import type { PlotWeather } from '@/core/api';
import { useFormatter, useNow } from '@/core/format';
import { useTranslate } from '@/core/i18n';

/** Says why weather is missing or old. Renders nothing while it is current. */
export function WeatherStatusNotice({
  weather: { weatherStatus, fetchedAt },
}: {
  weather: Pick<PlotWeather, 'weatherStatus' | 'fetchedAt'>;
}) {
  const t = useTranslate();
  const formatter = useFormatter();
  const now = useNow();
  if (weatherStatus === 'current') {
    return null;
  }
  const isUnavailable = weatherStatus === 'unavailable';
  return (
    <Notice
      color={isUnavailable ? 'warning' : 'textMuted'}
      icon={weatherStatus === 'loading' ? 'cloud-download-outline' : 'cloud-offline-outline'}
      message={
        isUnavailable && fetchedAt !== null
          ? t('weather.stale', { age: formatter.formatAge(fetchedAt, now) })
          : t(`weather.status.${weatherStatus}`)
      }
    />
  );
}
