import type { FeatureManifest } from '@/core/features';

import type { AdviceTopic } from './advice-topics';
import { AdviceSummary } from './components/AdviceSummary';
import { HarvestLine } from './components/HarvestLine';
import { RiskBadge, RiskFilter, WidespreadRisks } from './components/RiskIndicators';
import { translations } from './locales';
import { startPlotPrefetch } from './plot-prefetch';
import { PlotAdviceScreen } from './screens/PlotAdviceScreen';
import { PlotForecastScreen } from './screens/PlotForecastScreen';

export { RISK_ICONS } from './risks';

declare module '@/core/features/registry' {
  interface Translations {
    agronomy: typeof translations.en;
  }
  interface AppRoutes {
    PlotForecast: { plotId: string };
    PlotAdvice: { plotId: string; topic?: AdviceTopic };
  }
}

const permission = 'use_vineyard';

export const agronomyFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'PlotForecast',
      component: PlotForecastScreen,
      path: 'plots/:plotId/forecast',
      permission,
    },
    { name: 'PlotAdvice', component: PlotAdviceScreen, path: 'plots/:plotId/advice', permission },
  ],
  extensions: [
    { point: 'plotStage', order: 10, permission, component: HarvestLine },
    { point: 'plotAdvice', order: 10, permission, component: AdviceSummary },
    { point: 'plotBadge', order: 20, permission, component: RiskBadge },
    { point: 'plotFilter', order: 10, permission, component: RiskFilter },
    { point: 'plotListHeader', order: 10, permission, component: WidespreadRisks },
  ],
  start: startPlotPrefetch,
};
