import type { NewPhenologyRecord, Plot } from '@/core/api';

import { formatDay, getDayNumber } from '../../weather/calendar';
import { generateDay } from '../../weather/climate';

/** Temperature sums start on 1 March, or on 1 September in the southern hemisphere. */
const FORCING_START_MONTH_OFFSET = 2;

/** `sum` is the total of daily mean temperatures at which an average plot reaches the stage. */
const STAGES = [
  { bbch: 9, sum: 380, percent: 50 },
  { bbch: 13, sum: 510, percent: 75, isCurrentSeasonOnly: true },
  { bbch: 53, sum: 680, percent: 60 },
  { bbch: 65, sum: 1100, percent: 50 },
  {
    bbch: 71,
    sum: 1300,
    percent: 80,
    isCurrentSeasonOnly: true,
    note: 'Even set, little coulure.',
  },
  { bbch: 75, sum: 1600, percent: 70 },
  { bbch: 77, sum: 1880, percent: 60, isCurrentSeasonOnly: true },
  {
    bbch: 79,
    sum: 2120,
    percent: 80,
    isCurrentSeasonOnly: true,
    note: 'Tight bunches in the lower rows.',
  },
  { bbch: 81, sum: 2330, percent: 60 },
  { bbch: 83, sum: 2460, percent: 50, isCurrentSeasonOnly: true },
  { bbch: 85, sum: 2750, percent: 75, isCurrentSeasonOnly: true },
  { bbch: 89, sum: 3350, percent: 100 },
];

/** Returns the records up to `today` that follow from the weather stand-in's temperatures. */
export function buildSeasonRecords(
  plot: Plot,
  seasonsAgo: number,
  sumFactor: number,
  today: string,
): NewPhenologyRecord[] {
  const start = new Date(plot.seasonStart);
  start.setUTCMonth(start.getUTCMonth() + FORCING_START_MONTH_OFFSET - 12 * seasonsAgo);
  let day = getDayNumber(start.getTime()) - 1;
  let temperatureSum = 0;

  const records: NewPhenologyRecord[] = [];
  for (const { sum, isCurrentSeasonOnly, ...observation } of STAGES) {
    while (temperatureSum < sum * sumFactor) {
      day += 1;
      const { tMax, tMin } = generateDay({ latitude: plot.lat, longitude: plot.lon }, day);
      temperatureSum += Math.max((tMax + tMin) / 2, 0);
    }
    if (formatDay(day) <= today && (seasonsAgo === 0 || !isCurrentSeasonOnly)) {
      records.push({ ...observation, plotId: plot.id, date: formatDay(day) });
    }
  }
  return records;
}
