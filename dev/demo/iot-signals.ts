import { clampValue } from '@/core/clamp-value';

/** Sensor values as pure functions of time, so that the simulator continues the seeded history. */

export const HOUR_MS = 3_600_000;

export interface SignalTime {
  /** Hours since the Unix epoch, in the site's solar time. */
  localHours: number;
  /** Hours since the seeder or the simulator started; negative in the history. */
  elapsedHours: number;
}

export type Signal = (time: SignalTime) => number;

/** Returns a repeatable pseudo-random number from 0 to 1. */
function getRandomFraction(seed: number, index: number): number {
  const value = Math.sin(seed * 311.7 + index * 127.1) * 43_758.5453;
  return value - Math.floor(value);
}

/** Returns smooth noise from -1 to 1 that changes direction about every `periodHours`. */
export function getNoise(seed: number, { localHours }: SignalTime, periodHours: number): number {
  const index = Math.floor(localHours / periodHours);
  const weight = (1 - Math.cos((localHours / periodHours - index) * Math.PI)) / 2;
  return (
    2 *
      (getRandomFraction(seed, index) * (1 - weight) +
        getRandomFraction(seed, index + 1) * weight) -
    1
  );
}

/** Varies around `mean` by up to `amplitude`, with a little jitter from reading to reading. */
export function createDrift(seed: number, mean: number, amplitude: number): Signal {
  return (time) =>
    mean +
    amplitude *
      (0.55 * getNoise(seed, time, 40) +
        0.4 * getNoise(seed, time, 4) +
        0.05 * getNoise(seed, time, 0.01));
}

/** Peaks each day at 15:00; a negative `amplitude` has its minimum then. */
export function createDailyCycle(seed: number, mean: number, amplitude: number): Signal {
  const getDrift = createDrift(seed, mean, amplitude / 2.5);
  return (time) => getDrift(time) + amplitude * Math.cos(((time.localHours - 15) / 12) * Math.PI);
}

/** Adds a bell-shaped deviation of `height` that peaks `peakHours` after the start. */
export function addExcursion(
  signal: Signal,
  { peakHours, widthHours, height }: { peakHours: number; widthHours: number; height: number },
): Signal {
  return (time) =>
    signal(time) + height * Math.exp(-(((time.elapsedHours - peakHours) / widthHours) ** 2));
}

const IRRIGATION_INTERVAL_HOURS = 6 * 24;

/** Rises with each irrigation and then dries out towards `minimum`. */
export function createSoilMoisture(seed: number, minimum: number): Signal {
  const getBaseline = createDailyCycle(seed, minimum, -0.6);
  return (time) => {
    const hoursSinceIrrigation = (time.localHours + seed * 29) % IRRIGATION_INTERVAL_HOURS;
    const dryingFactor = (1 - hoursSinceIrrigation / IRRIGATION_INTERVAL_HOURS) ** 2;
    return getBaseline(time) + 11 * Math.min(hoursSinceIrrigation / 4, 1) * dryingFactor;
  };
}

/** The rain since midnight, with an afternoon shower on about one day in five. */
export const getDailyRainfall: Signal = ({ localHours }) => {
  const dayTotal = Math.max(getRandomFraction(7, Math.floor(localHours / 24)) - 0.8, 0) * 60;
  return dayTotal * clampValue(((localHours % 24) - 15) / 4, 0, 1);
};

const SHIFT_HOURS = 8;
const COUNTER_RESET_INTERVAL_SHIFTS = 21;

/** A machine that stops once a shift for up to `maxStopHours`, and whose counters reset weekly. */
export function createMachine(seed: number, maxStopHours: number) {
  const getRunningHours = (shift: number, hoursIntoShift: number) => {
    const stopHours = getRandomFraction(seed, shift) * maxStopHours;
    const stopStart = getRandomFraction(seed + 0.5, shift) * (SHIFT_HOURS - stopHours);
    const stoppedHours = clampValue(hoursIntoShift - stopStart, 0, stopHours);
    return {
      hours: hoursIntoShift - stoppedHours,
      isStopped: stoppedHours > 0 && stoppedHours < stopHours,
    };
  };
  const getState: Signal = ({ localHours }) =>
    getRunningHours(Math.floor(localHours / SHIFT_HOURS), localHours % SHIFT_HOURS).isStopped
      ? 0
      : 1;

  const createCounter =
    (ratePerHour: number): Signal =>
    ({ localHours }) => {
      const currentShift = Math.floor(localHours / SHIFT_HOURS);
      let total = 0;
      for (
        let shift = currentShift - (currentShift % COUNTER_RESET_INTERVAL_SHIFTS);
        shift <= currentShift;
        shift++
      ) {
        const { hours } = getRunningHours(
          shift,
          Math.min(localHours - shift * SHIFT_HOURS, SHIFT_HOURS),
        );
        total += hours * ratePerHour * (0.8 + 0.2 * getRandomFraction(seed + 0.25, shift));
      }
      return Math.floor(total);
    };

  return { getState, createCounter };
}
