export type ChartValue = number | null;

export interface Axis {
  minimum: number;
  maximum: number;
  ticks: number[];
}

const TARGET_SECTION_COUNT = 4;
const STEP_FACTORS = [1, 2, 2.5, 5, 10];

/** Returns an axis with round ticks that contains all `values`. */
export function buildAxis(values: ChartValue[]): Axis {
  const numbers = values.filter((value) => value !== null);
  const lowest = numbers.length > 0 ? Math.min(...numbers) : 0;
  const highest = Math.max(...numbers, lowest);
  const roughStep = (highest - lowest || 2) / TARGET_SECTION_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= roughStep) ?? 10);

  const isFlat = highest === lowest;
  const firstIndex = Math.floor(lowest / step) - (isFlat && lowest !== 0 ? 1 : 0);
  const lastIndex = Math.ceil(highest / step) + (isFlat ? 1 : 0);
  const ticks = Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => (firstIndex + index) * step,
  );
  return { minimum: firstIndex * step, maximum: lastIndex * step, ticks };
}

/** Returns the first and last index of each run of values without a gap. */
export function findRuns(values: ChartValue[]): { startIndex: number; endIndex: number }[] {
  const runs: ReturnType<typeof findRuns> = [];
  values.forEach((value, index) => {
    const lastRun = runs.at(-1);
    if (value !== null && lastRun?.endIndex === index - 1) {
      lastRun.endIndex = index;
    } else if (value !== null) {
      runs.push({ startIndex: index, endIndex: index });
    }
  });
  return runs;
}

/** Maps indexes and values to the plot area. Each point sits in the middle of its own slot. */
export class ChartScale {
  readonly slotWidth: number;

  constructor(
    readonly axis: Axis,
    readonly pointCount: number,
    readonly width: number,
    readonly height: number,
  ) {
    this.slotWidth = width / Math.max(pointCount, 1);
  }

  getX(index: number): number {
    return (index + 0.5) * this.slotWidth;
  }

  getY(value: number): number {
    return (
      this.height * (1 - (value - this.axis.minimum) / (this.axis.maximum - this.axis.minimum))
    );
  }

  getIndex(x: number): number {
    return Math.min(Math.max(Math.floor(x / this.slotWidth), 0), this.pointCount - 1);
  }
}
