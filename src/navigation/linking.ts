import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import {
  DRAWER_ROUTE,
  type FeatureManifest,
  type ScreenDefinition,
  TABS_ROUTE,
} from '@/core/features';

function mapPaths(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Puts the drawer beneath a linked screen, so that Back works after a cold start. */
export function buildLinkingOptions(features: FeatureManifest[]): LinkingOptions<ParamListBase> {
  const screens = features.flatMap((feature) => feature.screens);
  const tabPaths = { screens: mapPaths(screens.filter((screen) => screen.tab)) };
  return {
    prefixes: ['headland://', createURL('/')],
    config: {
      initialRouteName: DRAWER_ROUTE,
      screens: {
        ...mapPaths(screens.filter((screen) => !screen.tab)),
        [DRAWER_ROUTE]: { screens: { [TABS_ROUTE]: tabPaths } } as object,
      },
    },
  };
}
