import type { FeatureManifest } from '@/core/features';

import { SeasonReportButton } from './components/SeasonReportButton';
import { translations } from './locales';
import { ReportHubScreen } from './screens/ReportHubScreen';
import {
  SensorReportScreen,
  SprayReportScreen,
  TransportReportScreen,
  VineyardReportScreen,
} from './screens/ReportScreens';

export { ExpandableRows } from './components/ExpandableRows';
export * from './document/blocks';
export * from './document/charts';
export type { PrintableDocument } from './document/document';
export * from './document/markup';
export * from './document/use-share-pdf';
export { PeriodChip } from './period/PeriodChip';
export { type Period, resolvePreset } from './period/periods';

declare module '@/core/features/registry' {
  interface Translations {
    reports: typeof translations.en;
  }
  interface AppRoutes {
    Reports: undefined;
    /** `seasonStart` is the first day of the season to show. */
    VineyardReport: { plotId?: string; seasonStart?: string } | undefined;
    SprayReport: { plotId?: string } | undefined;
    TransportReport: undefined;
    SensorReport: undefined;
  }
}

export const reportsFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Reports',
      component: ReportHubScreen,
      path: 'reports',
      permission: 'read_dashboard',
      menu: { labelKey: 'reports.title', icon: 'bar-chart-outline', group: 'business', order: 320 },
    },
    {
      name: 'VineyardReport',
      component: VineyardReportScreen,
      path: 'reports/vineyard',
      permission: 'use_vineyard',
    },
    {
      name: 'SprayReport',
      component: SprayReportScreen,
      path: 'reports/sprays',
      permission: 'use_vineyard',
    },
    {
      name: 'TransportReport',
      component: TransportReportScreen,
      path: 'reports/transport',
      permission: 'manage_transport',
    },
    {
      name: 'SensorReport',
      component: SensorReportScreen,
      path: 'reports/sensors',
      permission: 'read_devices',
    },
  ],
  extensions: [{ point: 'plotAnalysisAction', order: 10, component: SeasonReportButton }],
};
