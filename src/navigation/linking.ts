import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';

import {
  DRAWER_ROUTE,
  type FeatureManifest,
  type ScreenDefinition,
  TABS_ROUTE,
} from '@/core/features';
import { selectCompany, useCompanyStore } from '@/store';

function mapPaths(screens: ScreenDefinition[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

/** Selects the company that the `companyId` parameter of `url` names, if the user is a member. */
export function selectLinkedCompany(url: string): void {
  const companyId = new URLSearchParams(url.split('?')[1]).get('companyId');
  const company = useCompanyStore.getState().companies?.find(({ id }) => id === companyId);
  if (company) {
    selectCompany(company.id);
  }
}

/** Puts the drawer beneath a linked screen, so that Back works after a cold start. */
export function buildLinkingOptions(features: FeatureManifest[]): LinkingOptions<ParamListBase> {
  const screens = features.flatMap((feature) => feature.screens);
  const tabPaths = { screens: mapPaths(screens.filter((screen) => screen.tab)) };
  return {
    prefixes: ['headland://', createURL('/')],
    async getInitialURL() {
      const url = await Linking.getInitialURL();
      if (url) {
        selectLinkedCompany(url);
      }
      return url;
    },
    subscribe(openUrl) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        selectLinkedCompany(url);
        // A company switch resets the stack on the next render, so navigation must follow it.
        setTimeout(() => openUrl(url));
      });
      return () => subscription.remove();
    },
    config: {
      initialRouteName: DRAWER_ROUTE,
      screens: {
        ...mapPaths(screens.filter((screen) => !screen.tab)),
        [DRAWER_ROUTE]: { screens: { [TABS_ROUTE]: tabPaths } } as object,
      },
    },
  };
}
