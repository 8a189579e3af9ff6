import { type DayNumber, formatDay } from './calendar';
import { type DayWeather, generateHour } from './climate';
import type { WeatherQuery } from './query';
import type { Variable } from './variables';

/** `weather` is `undefined` for a time without data, whose values are sent as null. */
interface Row<Weather> {
  time: string;
  weather: Weather | undefined;
}

function buildSection<Weather>(name: string, variables: Variable<Weather>[], rows: Row<Weather>[]) {
  const units: Record<string, string> = { time: 'iso8601' };
  const columns: Record<string, unknown[]> = { time: rows.map((row) => row.time) };
  for (const variable of variables) {
    units[variable.name] = variable.unit;
    columns[variable.name] = rows.map(({ weather }) =>
      weather ? Number(variable.getValue(weather).toFixed(variable.decimalCount)) : null,
    );
  }
  return { [`${name}_units`]: units, [name]: columns };
}

function listHours({ time, weather }: Row<DayWeather>) {
  return Array.from({ length: 24 }, (_, hour) => ({
    time: `${time}T${String(hour).padStart(2, '0')}:00`,
    weather: weather && generateHour(weather, hour),
  }));
}

export function buildReply(
  query: WeatherQuery,
  getWeather: (day: DayNumber) => DayWeather | undefined,
): object {
  const days = Array.from({ length: query.lastDay - query.firstDay + 1 }, (_, index) => ({
    time: formatDay(query.firstDay + index),
    weather: getWeather(query.firstDay + index),
  }));
  return {
    ...query.coordinate,
    utc_offset_seconds: query.utcOffsetSeconds,
    timezone: query.timeZone,
    ...(query.hourly.length > 0 && buildSection('hourly', query.hourly, days.flatMap(listHours))),
    ...(query.daily.length > 0 && buildSection('daily', query.daily, days)),
  };
}
