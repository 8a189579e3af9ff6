import type { FeatureManifest } from '@/core/features';

import { StopLots } from './allocations/StopLots';
import { APPEARANCE } from './appearance';
import { PlotRecords } from './components/PlotRecords';
import { HarvestCheck } from './early-harvest/HarvestCheck';
import { TaskHarvestFields } from './early-harvest/TaskHarvestFields';
import { translations } from './locales';
import { TaskHarvest } from './lots/TaskHarvest';
import { TaskProductFields } from './products/TaskProductFields';
import {
  ClusterRestrictionBadge,
  NoEntryFilter,
  PlotRestrictionNotice,
  RestrictionBadge,
} from './restrictions/PlotRestrictions';
import { StopRestriction } from './restrictions/StopRestriction';
import { TaskRestrictionLine, TaskRestrictionNotice } from './restrictions/TaskRestrictions';
import { PlotRipenessCard } from './ripeness/RipenessChart';
import { LotAllocationFormScreen } from './screens/LotAllocationFormScreen';
import { LotDetailScreen } from './screens/LotDetailScreen';
import { LotFormScreen } from './screens/LotFormScreen';
import { LotListScreen } from './screens/LotListScreen';
import { LotOriginScreen } from './screens/LotOriginScreen';
import { PlotRipenessScreen } from './screens/PlotRipenessScreen';
import { ProductDetailScreen } from './screens/ProductDetailScreen';
import { ProductFormScreen } from './screens/ProductFormScreen';
import { RecallScreen } from './screens/RecallScreen';
import { SampleFormScreen } from './screens/SampleFormScreen';
import { SprayDetailScreen } from './screens/SprayDetailScreen';
import { SprayFormScreen } from './screens/SprayFormScreen';
import { SprayRegisterScreen } from './screens/SprayRegisterScreen';
import type { RegisterView } from './sprays/register-views';
import { TaskSpraying } from './sprays/TaskSpraying';

declare module '@/core/features/registry' {
  interface Translations {
    traceability: typeof translations.en;
  }
  interface AppRoutes {
    SprayRegister: { view?: RegisterView; plotId?: string } | undefined;
    /** `sprayId` edits a record. The other parameters prefill a new one. */
    SprayForm: { sprayId?: string; taskId?: string; plotId?: string } | undefined;
    SprayDetail: { sprayId: string };
    /** `productId` edits a product. `newProductId` is the id that a new one gets. */
    ProductForm: { productId?: string; newProductId?: string } | undefined;
    ProductDetail: { productId: string };
    PlotRipeness: { plotId: string };
    SampleForm: { sampleId?: string; plotId?: string } | undefined;
    Lots: { plotId?: string } | undefined;
    /** `lotId` edits a lot. The other parameters prefill a new one. */
    LotForm: { lotId?: string; plotId?: string; earlyHarvestReason?: string } | undefined;
    LotDetail: { lotId: string };
    LotOrigin: { lotId: string };
    /** Starts from a lot, or from a stop and its trip. */
    LotAllocationForm: { lotId?: string; tripId?: string; stopId?: string };
    Recall: { productId?: string; plotId?: string } | undefined;
  }
}

const permission = 'use_vineyard';

export const traceabilityFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'SprayRegister',
      component: SprayRegisterScreen,
      path: 'sprays',
      permission,
      menu: { labelKey: 'sprays.title', icon: APPEARANCE.spray.icon, group: 'field', order: 130 },
    },
    { name: 'SprayForm', component: SprayFormScreen, path: 'sprays/form', permission },
    { name: 'SprayDetail', component: SprayDetailScreen, path: 'sprays/:sprayId', permission },
    {
      name: 'ProductForm',
      component: ProductFormScreen,
      path: 'products/form',
      permission: 'manage_vineyard',
    },
    {
      name: 'ProductDetail',
      component: ProductDetailScreen,
      path: 'products/:productId',
      permission,
    },
    {
      name: 'PlotRipeness',
      component: PlotRipenessScreen,
      path: 'plots/:plotId/ripeness',
      permission,
    },
    { name: 'SampleForm', component: SampleFormScreen, path: 'samples/form', permission },
    {
      name: 'Lots',
      component: LotListScreen,
      path: 'lots',
      permission,
      menu: { labelKey: 'lots.title', icon: APPEARANCE.lot.icon, group: 'field', order: 140 },
    },
    { name: 'LotForm', component: LotFormScreen, path: 'lots/form', permission },
    {
      name: 'LotAllocationForm',
      component: LotAllocationFormScreen,
      path: 'lots/assign',
      permission: 'manage_transport',
    },
    { name: 'LotDetail', component: LotDetailScreen, path: 'lots/:lotId', permission },
    { name: 'LotOrigin', component: LotOriginScreen, path: 'lots/:lotId/origin', permission },
    { name: 'Recall', component: RecallScreen, path: 'recall', permission },
  ],
  extensions: [
    { point: 'plotNotice', order: 10, permission, component: PlotRestrictionNotice },
    { point: 'plotBadge', order: 10, permission, component: RestrictionBadge },
    { point: 'clusterBadge', order: 10, permission, component: ClusterRestrictionBadge },
    { point: 'plotFilter', order: 20, permission, component: NoEntryFilter },
    { point: 'plotDetail', order: 35, permission, component: PlotRecords },
    { point: 'plotAnalysis', order: 5, permission, component: PlotRipenessCard },
    { point: 'taskWarning', order: 10, permission, component: TaskRestrictionLine },
    { point: 'taskNotice', order: 10, permission, component: TaskRestrictionNotice },
    { point: 'taskDetail', order: 10, permission, component: TaskSpraying },
    { point: 'taskDetail', order: 20, permission, component: TaskHarvest },
    { point: 'taskFields', order: 10, permission, component: TaskProductFields },
    { point: 'taskFields', order: 20, permission, component: TaskHarvestFields },
    { point: 'harvestCheck', order: 10, permission, component: HarvestCheck },
    { point: 'stopNotice', order: 10, component: StopRestriction },
    { point: 'stopDetail', order: 20, component: StopLots },
  ],
  entities: {
    product: { ...APPEARANCE.product, getRoute: (productId) => ['ProductDetail', { productId }] },
    spray: { ...APPEARANCE.spray, getRoute: (sprayId) => ['SprayDetail', { sprayId }] },
    sample: { ...APPEARANCE.sample, getRoute: (sampleId) => ['SampleForm', { sampleId }] },
    lot: { ...APPEARANCE.lot, getRoute: (lotId) => ['LotDetail', { lotId }] },
    lot_allocation: APPEARANCE.lot,
  },
};
