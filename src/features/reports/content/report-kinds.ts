import type { RouteName } from '@/core/features';
import type { ColorName, IconName } from '@/theme';

import { type PeriodPreset, YEAR_DAY_COUNT } from '../period/periods';

export type ReportKind = 'vineyard' | 'sprays' | 'transport' | 'sensors';

interface ReportDefinition {
  route: Extract<RouteName, `${'Vineyard' | 'Spray' | 'Transport' | 'Sensor'}Report`>;
  icon: IconName;
  color: ColorName;
  /** The first is the default. */
  presets: [PeriodPreset, ...PeriodPreset[]];
  maxDayCount: number;
  isLandscape?: boolean;
}

export const REPORTS: Record<ReportKind, ReportDefinition> = {
  vineyard: {
    route: 'VineyardReport',
    icon: 'leaf-outline',
    color: 'primary',
    presets: ['thisSeason', 'lastSeason', 'last30Days', 'lastMonth'],
    maxDayCount: YEAR_DAY_COUNT,
  },
  sprays: {
    route: 'SprayReport',
    icon: 'flask-outline',
    color: 'ripening',
    presets: ['thisSeason', 'lastSeason', 'last30Days', 'lastYear'],
    maxDayCount: 10 * YEAR_DAY_COUNT,
    isLandscape: true,
  },
  transport: {
    route: 'TransportReport',
    icon: 'mdi:truck-outline',
    color: 'transport',
    presets: ['last30Days', 'last7Days', 'lastMonth', 'thisYear', 'lastYear'],
    maxDayCount: YEAR_DAY_COUNT,
  },
  sensors: {
    route: 'SensorReport',
    icon: 'radio-outline',
    color: 'sensor',
    presets: ['last7Days', 'last30Days', 'lastMonth', 'thisYear', 'lastYear'],
    maxDayCount: YEAR_DAY_COUNT,
  },
};
