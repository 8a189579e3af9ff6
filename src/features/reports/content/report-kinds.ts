import type { RouteName, RouteTarget } from '@/core/features';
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
  /** The form that an empty report offers. */
  firstActionRoute: RouteTarget;
  isLandscape?: boolean;
  /** The export that holds the report's rows as a spreadsheet. */
  exportList?: string;
}

export const REPORTS: Record<ReportKind, ReportDefinition> = {
  vineyard: {
    route: 'VineyardReport',
    firstActionRoute: ['PlotForm'],
    icon: 'leaf-outline',
    color: 'primary',
    presets: ['thisSeason', 'lastSeason', 'last30Days', 'lastMonth'],
    maxDayCount: YEAR_DAY_COUNT,
  },
  sprays: {
    route: 'SprayReport',
    firstActionRoute: ['SprayForm'],
    icon: 'flask-outline',
    color: 'ripening',
    presets: ['thisSeason', 'lastSeason', 'last30Days', 'lastYear'],
    maxDayCount: 10 * YEAR_DAY_COUNT,
    isLandscape: true,
    exportList: 'sprays',
  },
  transport: {
    route: 'TransportReport',
    firstActionRoute: ['TripForm'],
    icon: 'mdi:truck-outline',
    color: 'transport',
    presets: ['last30Days', 'last7Days', 'lastMonth', 'thisYear', 'lastYear'],
    maxDayCount: YEAR_DAY_COUNT,
  },
  sensors: {
    route: 'SensorReport',
    firstActionRoute: ['NewDevice'],
    icon: 'radio-outline',
    color: 'sensor',
    presets: ['last7Days', 'last30Days', 'lastMonth', 'thisYear', 'lastYear'],
    maxDayCount: YEAR_DAY_COUNT,
  },
};
