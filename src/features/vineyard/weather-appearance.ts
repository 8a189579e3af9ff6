import type { WeatherDay } from '@/core/api';

/** In the order of the WMO weather interpretation codes; each starts at `firstCode`. */
const CONDITIONS = [
  { firstCode: 0, id: 'clear', icon: 'sunny-outline', color: 'warning' },
  { firstCode: 2, id: 'partlyCloudy', icon: 'partly-sunny-outline', color: 'warning' },
  { firstCode: 3, id: 'overcast', icon: 'cloudy-outline', color: 'textSubtle' },
  { firstCode: 45, id: 'fog', icon: 'mdi:weather-fog', color: 'textSubtle' },
  { firstCode: 51, id: 'rain', icon: 'rainy-outline', color: 'transport' },
  { firstCode: 71, id: 'snow', icon: 'snow-outline', color: 'sensor' },
  { firstCode: 80, id: 'rain', icon: 'rainy-outline', color: 'transport' },
  { firstCode: 85, id: 'snow', icon: 'snow-outline', color: 'sensor' },
  { firstCode: 95, id: 'thunderstorm', icon: 'thunderstorm-outline', color: 'ripening' },
] as const;

const UNKNOWN_CONDITION = { id: null, icon: 'thermometer-outline', color: 'textSubtle' } as const;
const RAIN_CODE = 61;

export function getCondition({
  weatherCode,
  precipMm,
}: Pick<WeatherDay, 'weatherCode' | 'precipMm'>) {
  const code = weatherCode ?? (precipMm ? RAIN_CODE : null);
  return (
    CONDITIONS.filter(({ firstCode }) => code !== null && firstCode <= code).at(-1) ??
    UNKNOWN_CONDITION
  );
}

export function formatWholeDegrees(temperature: number): string {
  return `${Math.round(temperature)}°`.replace('-', '−');
}
