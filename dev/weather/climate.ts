// Generates the weather of a wine region with wet winters and dry summers. Every value is a pure
// function of the coordinate and the day, and neighbouring coordinates share their weather systems.

import { clampValue } from '@/core/clamp-value';

import type { DayNumber } from './calendar';

export interface Coordinate {
  latitude: number;
  longitude: number;
}

export interface DayWeather {
  tMax: number;
  tMin: number;
  precipMm: number;
  /** Mean relative humidity in percent. */
  humidity: number;
  /** Mean wind speed. */
  windKmh: number;
}

export interface HourWeather {
  temperature: number;
  humidity: number;
  precipMm: number;
  windKmh: number;
}

const DAYS_PER_YEAR = 365.2422;
const NORTHERN_WARMEST_DAY_OF_YEAR = 203;
const COLDEST_HOUR = 6;
const WARMEST_HOUR = 15;
const RAIN_HOURS = [13, 14, 15, 16, 17];
const SEEDS = { year: 1, airMass: 2, front: 3, rain: 4, wind: 5, site: 6 };

/** Returns a pseudo-random number in [0, 1). */
function hashToUnit(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ index;
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

function easeCosine(fraction: number): number {
  return (1 - Math.cos(Math.PI * fraction)) / 2;
}

/** Returns noise in [-1, 1) that varies smoothly over `periodDays`. */
function sampleNoise(seed: number, day: DayNumber, periodDays: number): number {
  const index = Math.floor(day / periodDays);
  const weight = easeCosine(day / periodDays - index);
  return 2 * ((1 - weight) * hashToUnit(seed, index) + weight * hashToUnit(seed, index + 1)) - 1;
}

export function generateDay({ latitude, longitude }: Coordinate, day: DayNumber): DayWeather {
  const angle = (2 * Math.PI * (day - NORTHERN_WARMEST_DAY_OF_YEAR)) / DAYS_PER_YEAR;
  // 1 at midsummer and -1 at midwinter.
  const seasonFactor = Math.cos(angle) * (latitude < 0 ? -1 : 1);
  const siteOffset = hashToUnit(SEEDS.site, Math.round(latitude * 7919 + longitude * 1e4)) - 0.5;
  const frontStrength = sampleNoise(SEEDS.front, day, 2.3) - 0.45 - 0.2 * seasonFactor;
  const cloudCover = clampValue(0.65 + 1.2 * frontStrength, 0, 1);

  const meanTemperature =
    clampValue(27 - 0.32 * Math.abs(latitude), -5, 24) +
    0.185 * Math.abs(latitude) * seasonFactor +
    0.8 * sampleNoise(SEEDS.year, day, 150) +
    3.5 * sampleNoise(SEEDS.airMass, day, 4.1) +
    1.2 * siteOffset -
    1.5 * cloudCover;
  const temperatureRange = (13.5 + 2.5 * seasonFactor) * (1 - 0.5 * cloudCover);
  return {
    tMax: meanTemperature + temperatureRange / 2,
    tMin: meanTemperature - temperatureRange / 2,
    precipMm: Math.max(frontStrength, 0) * (12 + 45 * hashToUnit(SEEDS.rain, day)),
    humidity: 60 - 9 * seasonFactor + 24 * cloudCover,
    windKmh: 9 + 5 * sampleNoise(SEEDS.wind, day, 1.7) + 9 * cloudCover,
  };
}

/** Returns one hour of a day whose 24 hours add up to `weather`. */
export function generateHour(weather: DayWeather, hour: number): HourWeather {
  const warmingHours = WARMEST_HOUR - COLDEST_HOUR;
  const hoursSinceColdest = (hour - COLDEST_HOUR + 24) % 24;
  // 0 at the coldest hour and 1 at the warmest.
  const diurnalFactor =
    hoursSinceColdest <= warmingHours
      ? easeCosine(hoursSinceColdest / warmingHours)
      : easeCosine((24 - hoursSinceColdest) / (24 - warmingHours));
  const temperatureRange = weather.tMax - weather.tMin;
  return {
    temperature: weather.tMin + temperatureRange * diurnalFactor,
    humidity: clampValue(weather.humidity + 3 * temperatureRange * (0.5 - diurnalFactor), 10, 100),
    precipMm: RAIN_HOURS.includes(hour) ? weather.precipMm / RAIN_HOURS.length : 0,
    windKmh: weather.windKmh * (0.5 + diurnalFactor),
  };
}
