import type { PhenologyRecord, Plot } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import type { AnalysisPeriod } from './analysis-series';
import type { PlotFilterProps } from './components/list/PlotFilterChip';
import type { PlotBadgeProps } from './components/PlotBadge';
import {
  AddPlotAction,
  PlotsTile,
  RecordStageAction,
  VineyardHero,
} from './components/VineyardDashboard';
import { translations } from './locales';
import { ArchivedPlotsScreen } from './screens/ArchivedPlotsScreen';
import { PhenologyDetailScreen } from './screens/PhenologyDetailScreen';
import { PlotAnalysisScreen } from './screens/PlotAnalysisScreen';
import { PlotComparisonScreen } from './screens/PlotComparisonScreen';
import { PlotDetailScreen } from './screens/PlotDetailScreen';
import { PlotFormScreen } from './screens/PlotFormScreen';
import { PlotListScreen } from './screens/PlotListScreen';
import { PlotWeatherScreen } from './screens/PlotWeatherScreen';
import { StageHistoryScreen } from './screens/StageHistoryScreen';

export { buildDateLabels, interpolatePoints } from './analysis-series';
export { DailyChart } from './components/analysis/DailyChart';
export { AllPlotsContext } from './components/list/all-plots-context';
export { PlotFilterChip, type PlotFilterProps } from './components/list/PlotFilterChip';
export { PlotBadge, type PlotBadgeProps } from './components/PlotBadge';
export { PlotLoader } from './components/PlotLoader';
export { PlotThumbnail } from './components/PlotThumbnail';
export { StageCode } from './components/StageCode';
export { WeatherCredit } from './components/weather/WeatherCredit';
export { WeatherStatusNotice } from './components/weather/WeatherStatusNotice';
export { buildPolygons, listExtent, listParts } from './geometry';
export { useIsUnsentPlot, usePlotNames, usePlotOptions, usePlots } from './hooks/use-plots';
export { plotRecordsQuery } from './phenology.api';
export { plotQuery, plotsQuery } from './plots.api';
export { formatSeason, getAnniversary, getDefaultSeasonStart, getSeasonStart } from './season';
export { formatStage, getStageName } from './stages';
export { formatArea, formatRain, GDD_UNIT, SUGAR_SYMBOLS } from './vineyard-format';
export { analysisQuery, weatherQuery } from './weather.api';

declare module '@/core/features/registry' {
  interface Translations {
    vineyard: typeof translations.en;
  }
  interface AppRoutes {
    Plots: undefined;
    PlotForm: { plotId?: string } | undefined;
    PlotComparison: undefined;
    ArchivedPlots: undefined;
    PlotDetail: { plotId: string };
    PlotAnalysis: { plotId: string };
    PlotWeather: { plotId: string };
    StageHistory: { plotId: string };
    PhenologyDetail: { recordId: string };
  }
  interface ExtensionPoints {
    /** A `Notice` at the top of the plot's detail screen. */
    plotNotice: { plot: Plot };
    /** A line at the end of the dark stage card, in the `onHero` colors. */
    plotStage: { plot: Plot };
    /** A card beside the weather, on both the detail and the analysis screen. */
    plotAdvice: { plot: Plot };
    /** A card on the plot's detail screen. */
    plotDetail: { plot: Plot };
    /** A card on the plot's analysis screen, while it shows the current season. */
    plotAnalysis: { plot: Plot; period: AnalysisPeriod };
    /** An `IconButton` in the header of the analysis of the season that starts on `seasonStart`. */
    plotAnalysisAction: { plot: Plot; seasonStart: string };
    /** A `PlotBadge` on the plot's card and map marker. It must not run a query per plot. */
    plotBadge: PlotBadgeProps;
    /** A `PlotBadge` on the map marker that `plots` share. */
    clusterBadge: { plots: Plot[] };
    /** A `PlotFilterChip` above the plot list. */
    plotFilter: PlotFilterProps;
    /** A card above the plot list, about all `plots` of the company. */
    plotListHeader: { plots: Plot[] };
    /** The photos of a saved stage record. */
    phenologyDetail: { record: PhenologyRecord };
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
    { name: 'PlotComparison', component: PlotComparisonScreen, path: 'plots/compare', permission },
    { name: 'ArchivedPlots', component: ArchivedPlotsScreen, path: 'plots/archived', permission },
    { name: 'PlotDetail', component: PlotDetailScreen, path: 'plots/:plotId', permission },
    {
      name: 'PlotAnalysis',
      component: PlotAnalysisScreen,
      path: 'plots/:plotId/analysis',
      permission,
    },
    {
      name: 'PlotWeather',
      component: PlotWeatherScreen,
      path: 'plots/:plotId/weather',
      permission,
    },
    {
      name: 'StageHistory',
      component: StageHistoryScreen,
      path: 'plots/:plotId/stages',
      permission,
    },
    {
      name: 'PhenologyDetail',
      component: PhenologyDetailScreen,
      path: 'phenology/:recordId',
      permission,
    },
  ],
  extensions: [
    { point: 'dashboardHero', order: 10, permission, component: VineyardHero },
    { point: 'dashboardTile', order: 50, permission, component: PlotsTile },
    { point: 'dashboardAction', order: 15, permission, component: RecordStageAction },
    { point: 'dashboardAction', order: 40, permission, component: AddPlotAction },
  ],
  entities: {
    plot: {
      icon: 'leaf-outline',
      color: 'primary',
      getRoute: (plotId) => ['PlotDetail', { plotId }],
    },
    phenology: {
      icon: 'mdi:sprout-outline',
      color: 'ripening',
      getRoute: (recordId) => ['PhenologyDetail', { recordId }],
    },
  },
};
