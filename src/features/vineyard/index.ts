import type { Plot } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { AddPlotAction, PlotsTile, VineyardHero } from './components/VineyardDashboard';
import { translations } from './locales';
import { PlotFormScreen } from './screens/PlotFormScreen';
import { PlotListScreen } from './screens/PlotListScreen';

export { plotQuery, usePlotOptions, usePlots } from './plots.api';

declare module '@/core/features/registry' {
  interface Translations {
    vineyard: typeof translations.en;
  }
  interface AppRoutes {
    Plots: undefined;
    PlotForm: { plotId?: string } | undefined;
  }
  interface ExtensionPoints {
    /** A card on the plot's detail screen. */
    plotDetail: { plot: Plot };
    /** A card on the plot's analysis screen. */
    plotAnalysis: { plot: Plot; period: 'week' | 'month' | 'season' };
  }
}

const permission = 'use_vineyard';

export const vineyardFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Plots',
      component: PlotListScreen,
      path: 'plots',
      permission,
      menu: { labelKey: 'vineyard.menu', icon: 'leaf-outline', group: 'field', order: 100 },
      tab: { labelKey: 'vineyard.title', rank: 20, order: 20 },
    },
    { name: 'PlotForm', component: PlotFormScreen, path: 'plots/form', permission },
  ],
  extensions: [
    { point: 'dashboardHero', order: 10, permission, component: VineyardHero },
    { point: 'dashboardTile', order: 50, permission, component: PlotsTile },
    { point: 'dashboardAction', order: 40, permission, component: AddPlotAction },
  ],
  entities: {
    plot: {
      icon: 'leaf-outline',
      color: 'primary',
      getRoute: (plotId) => ['PlotForm', { plotId }],
    },
  },
};
