// The Open-Meteo variables that the stand-in serves, in the provider's default units.

import type { DayWeather, HourWeather } from './climate';

export interface Variable<Weather> {
  name: string;
  unit: string;
  decimalCount: number;
  getValue: (weather: Weather) => number;
}

function estimateEt0({ tMax, tMin }: DayWeather): number {
  const meanTemperature = (tMax + tMin) / 2;
  return Math.max(0.3, 0.07 * (meanTemperature - 2) * Math.sqrt(tMax - tMin));
}

/** Returns a WMO weather interpretation code. */
function getWeatherCode({ precipMm, humidity }: DayWeather): number {
  if (precipMm >= 20) return 65;
  if (precipMm >= 6) return 63;
  if (precipMm >= 0.1) return 61;
  if (humidity >= 72) return 3;
  return humidity >= 58 ? 2 : 0;
}

export const DAILY_VARIABLES: Variable<DayWeather>[] = [
  { name: 'temperature_2m_max', unit: '°C', decimalCount: 1, getValue: (day) => day.tMax },
  { name: 'temperature_2m_min', unit: '°C', decimalCount: 1, getValue: (day) => day.tMin },
  { name: 'precipitation_sum', unit: 'mm', decimalCount: 1, getValue: (day) => day.precipMm },
  {
    name: 'relative_humidity_2m_mean',
    unit: '%',
    decimalCount: 0,
    getValue: (day) => day.humidity,
  },
  { name: 'et0_fao_evapotranspiration', unit: 'mm', decimalCount: 2, getValue: estimateEt0 },
  { name: 'weather_code', unit: 'wmo code', decimalCount: 0, getValue: getWeatherCode },
];

export const HOURLY_VARIABLES: Variable<HourWeather>[] = [
  { name: 'temperature_2m', unit: '°C', decimalCount: 1, getValue: (hour) => hour.temperature },
  { name: 'relative_humidity_2m', unit: '%', decimalCount: 0, getValue: (hour) => hour.humidity },
  { name: 'precipitation', unit: 'mm', decimalCount: 1, getValue: (hour) => hour.precipMm },
  { name: 'wind_speed_10m', unit: 'km/h', decimalCount: 1, getValue: (hour) => hour.windKmh },
];
