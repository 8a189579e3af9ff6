import { type DayNumber, formatDay, parseDay } from './calendar';
import { type Coordinate, type DayWeather, generateDay } from './climate';

/** Omitted values are those of a dry day with a light breeze. */
export interface FixedDay extends Partial<DayWeather> {
  date: string;
  tMax: number;
  tMin: number;
}

/** The body of `PUT /control/weather`. It replaces the earlier override of its coordinate. */
export interface WeatherOverride extends Coordinate {
  days?: FixedDay[];
  /** What the days outside `days` hold. Defaults to `missing`, which is sent as null. */
  otherDays?: 'missing' | 'generated';
  /** Answers every request for the coordinate with this HTTP status. */
  errorStatus?: number;
}

const FIXED_DAY_DEFAULTS = { precipMm: 0, humidity: 60, windKmh: 8 };

/** Coordinates that agree to four decimals, about 10 m, share an override. */
export function getCoordinateKey({ latitude, longitude }: Coordinate): string {
  return `${latitude.toFixed(4)},${longitude.toFixed(4)}`;
}

/** Throws a `RangeError` when a coordinate, a date or a temperature is invalid. */
export function validateOverride({ latitude, longitude, days = [] }: WeatherOverride): void {
  if (!Number.isFinite(latitude) || !Number.isFinite(longitude)) {
    throw new RangeError('latitude and longitude must be numbers');
  }
  const index = days.findIndex(
    (day) => parseDay(day.date) === undefined || !(day.tMax >= day.tMin),
  );
  if (index >= 0) {
    throw new RangeError(`days[${index}] needs a YYYY-MM-DD date and tMax >= tMin`);
  }
}

export function getDayWeather(
  coordinate: Coordinate,
  day: DayNumber,
  override: WeatherOverride | undefined,
): DayWeather | undefined {
  if (!override) return generateDay(coordinate, day);
  const date = formatDay(day);
  const fixedDay = override.days?.find((candidate) => candidate.date === date);
  if (fixedDay) return { ...FIXED_DAY_DEFAULTS, ...fixedDay };
  return override.otherDays === 'generated' ? generateDay(coordinate, day) : undefined;
}
