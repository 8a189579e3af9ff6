import type { Dashboard } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { translations } from './locales';
import { DashboardScreen } from './screens/DashboardScreen';

export { ActionTile } from './components/ActionTile';
export { HeroFigure } from './components/DashboardHero';

export interface DashboardProps {
  dashboard: Dashboard;
}

declare module '@/core/features/registry' {
  interface Translations {
    dashboard: typeof translations.en;
  }
  interface AppRoutes {
    Dashboard: undefined;
  }
  interface ExtensionPoints {
    /** A `HeroFigure`. Only the first permitted one is shown. */
    dashboardHero: DashboardProps;
    /** A `StatTile`. The first four are shown above the attention list. */
    dashboardTile: DashboardProps;
    /** The section that presents `dashboard.attention`. */
    dashboardAttention: DashboardProps;
    /** An `IconButton` in the header. */
    dashboardHeaderAction: object;
    /** An `ActionTile`. */
    dashboardAction: object;
  }
}

export const dashboardFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Dashboard',
      component: DashboardScreen,
      path: 'dashboard',
      permission: 'read_dashboard',
      menu: { labelKey: 'dashboard.menu', icon: 'grid-outline', group: 'overview', order: 10 },
      tab: { labelKey: 'dashboard.tab', rank: 10, order: 10 },
    },
  ],
};
