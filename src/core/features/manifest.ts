import { type ComponentType, createContext, use } from 'react';

import type { PlatformServices } from '@/platform';
import type { ColorName, IconName } from '@/theme';

import type { AppRoutes, ExtensionPoints } from './registry';
import type { EntityKind, Permission } from '../api';
import type { Catalogs, TranslationKey } from '../i18n';

export type RouteName = keyof AppRoutes;

/** A route name with its parameters, as arguments of `navigate`. */
export type RouteTarget = {
  [Name in RouteName]: undefined extends AppRoutes[Name]
    ? [name: Name, params?: AppRoutes[Name]]
    : [name: Name, params: AppRoutes[Name]];
}[RouteName];

/** The steps that lead to a company, in order. */
export type AppStage = 'signedOut' | 'needsName' | 'needsCompany' | 'inCompany';

export type MenuGroup = 'overview' | 'field' | 'transport' | 'business' | 'admin' | 'account';

export interface MenuEntry {
  labelKey: TranslationKey;
  /** An outline icon; the active state uses its filled variant. */
  icon: IconName;
  group: MenuGroup;
  /** Position in the drawer. */
  order: number;
  /** Renders a count beside the label. */
  Badge?: ComponentType;
}

export interface ScreenDefinition {
  name: RouteName;
  component: ComponentType;
  /** Deep link pattern, such as `plots/:plotId`. */
  path: string;
  /** Without it the route is not registered, so neither a menu nor a link reaches the screen. */
  permission?: Permission;
  /** Defaults to `inCompany` alone. The first screen of a stage is its initial one. */
  stages?: AppStage[];
  menu?: MenuEntry;
  /**
   * Makes this a top-level screen, shown with the tab bar. The four permitted screens with the
   * lowest `rank` get a tab, arranged by `order`. `Badge` positions itself over the tab's icon.
   */
  tab?: { labelKey: TranslationKey; rank: number; order: number; Badge?: ComponentType };
}

/** A component that one feature contributes to another feature's screen. */
export type Extension = {
  [Point in keyof ExtensionPoints]: {
    point: Point;
    order: number;
    permission?: Permission;
    component: ComponentType<ExtensionPoints[Point]>;
  };
}[keyof ExtensionPoints];

/** How other features show and open a kind of record. */
export interface EntityPresentation {
  icon: IconName;
  color: ColorName;
  getRoute?(recordId: string): RouteTarget;
}

export interface FeatureManifest {
  translations: Catalogs;
  screens: ScreenDefinition[];
  extensions?: Extension[];
  entities?: Partial<Record<EntityKind, EntityPresentation>>;
  /** Runs once stored state is loaded, also when no React tree is mounted. Returns its cleanup. */
  start?(platform: PlatformServices): () => void;
}

export const FeaturesContext = createContext<FeatureManifest[]>([]);

export function useFeatures(): FeatureManifest[] {
  return use(FeaturesContext);
}
