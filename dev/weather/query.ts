// Parses an Open-Meteo query and enforces the provider's limits.

import {
  type DayNumber,
  formatDay,
  getDayNumber,
  getNauticalTimeZone,
  getUtcOffsetSeconds,
  parseDay,
} from './calendar';
import type { Coordinate, DayWeather, HourWeather } from './climate';
import { DAILY_VARIABLES, HOURLY_VARIABLES, type Variable } from './variables';

export type Endpoint = 'forecast' | 'archive';

interface DayRange {
  firstDay: DayNumber;
  lastDay: DayNumber;
}

export interface WeatherQuery extends DayRange {
  coordinate: Coordinate;
  timeZone: string;
  utcOffsetSeconds: number;
  daily: Variable<DayWeather>[];
  hourly: Variable<HourWeather>[];
}

const ARCHIVE_FIRST_DAY = getDayNumber(Date.UTC(1940, 0, 1));
const MAX_PAST_DAYS = 93;
const MAX_FORECAST_DAYS = 16;
const DEFAULT_FORECAST_DAYS = 7;

function readNumber(parameters: URLSearchParams, name: string, min: number, max: number) {
  const text = parameters.get(name);
  if (!text) return undefined;
  const value = Number(text);
  if (!(value >= min && value <= max)) {
    throw new RangeError(`${name} must be a number from ${min} to ${max}, got ${text}`);
  }
  return value;
}

function readDay(parameters: URLSearchParams, name: string, limits: DayRange): DayNumber {
  const day = parseDay(parameters.get(name) ?? '');
  if (day === undefined || day < limits.firstDay || day > limits.lastDay) {
    const range = `${formatDay(limits.firstDay)} to ${formatDay(limits.lastDay)}`;
    throw new RangeError(`${name} must be a date from ${range}`);
  }
  return day;
}

function readCoordinate(parameters: URLSearchParams): Coordinate {
  const latitude = readNumber(parameters, 'latitude', -90, 90);
  const longitude = readNumber(parameters, 'longitude', -180, 180);
  if (latitude === undefined || longitude === undefined) {
    throw new RangeError('latitude and longitude are required');
  }
  return { latitude, longitude };
}

function readDayRange(
  endpoint: Endpoint,
  parameters: URLSearchParams,
  now: number,
  utcOffsetSeconds: number,
): DayRange {
  const pastDays = readNumber(parameters, 'past_days', 0, MAX_PAST_DAYS) ?? 0;
  const forecastDays = readNumber(parameters, 'forecast_days', 0, MAX_FORECAST_DAYS);
  if (endpoint === 'forecast' && !parameters.has('start_date') && !parameters.has('end_date')) {
    const localDay = getDayNumber(now + utcOffsetSeconds * 1000);
    const lastDay = localDay + (forecastDays ?? DEFAULT_FORECAST_DAYS) - 1;
    return { firstDay: localDay - pastDays, lastDay };
  }
  if (pastDays || forecastDays) {
    throw new RangeError('start_date and end_date exclude past_days and forecast_days');
  }
  const utcDay = getDayNumber(now);
  const limits =
    endpoint === 'archive'
      ? { firstDay: ARCHIVE_FIRST_DAY, lastDay: utcDay }
      : { firstDay: utcDay - MAX_PAST_DAYS, lastDay: utcDay + MAX_FORECAST_DAYS - 1 };
  const firstDay = readDay(parameters, 'start_date', limits);
  return { firstDay, lastDay: readDay(parameters, 'end_date', { ...limits, firstDay }) };
}

function readVariables<Weather>(
  parameters: URLSearchParams,
  section: string,
  variables: Variable<Weather>[],
): Variable<Weather>[] {
  const names = parameters.getAll(section).flatMap((list) => list.split(','));
  return names.map((name) => {
    const variable = variables.find((candidate) => candidate.name === name);
    if (!variable) throw new RangeError(`unknown ${section} variable ${name}`);
    return variable;
  });
}

/** Throws a `RangeError` for a query that the provider answers with 400. */
export function parseQuery(
  endpoint: Endpoint,
  parameters: URLSearchParams,
  now: number,
): WeatherQuery {
  const coordinate = readCoordinate(parameters);
  const requestedZone = parameters.get('timezone') ?? 'GMT';
  const timeZone =
    requestedZone === 'auto' ? getNauticalTimeZone(coordinate.longitude) : requestedZone;
  const utcOffsetSeconds = getUtcOffsetSeconds(timeZone, now);
  return {
    coordinate,
    timeZone,
    utcOffsetSeconds,
    daily: readVariables(parameters, 'daily', DAILY_VARIABLES),
    hourly: readVariables(parameters, 'hourly', HOURLY_VARIABLES),
    ...readDayRange(endpoint, parameters, now, utcOffsetSeconds),
  };
}
