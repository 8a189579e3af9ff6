import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Linking } from 'react-native';

import { useAppStage, useAvailableScreens } from '@/core/features';
import { useCompanyStore } from '@/store';

import { selectLinkedCompany } from './linking';

/** Keeps a link that arrives before the user is in a company, and opens it once its screen exists. */
export function useDeferredLink(
  navigation: NavigationContainerRef<ParamListBase>,
  { prefixes = [], config }: LinkingOptions<ParamListBase>,
): void {
  const stage = useAppStage();
  const screens = useAvailableScreens();
  const { companies, selectedCompanyId } = useCompanyStore();
  const deferredUrlRef = useRef<string | null>(null);

  /** Returns the action that opens `url`, or `undefined` while its screen is unavailable. */
  const findAction = (url: string) => {
    const prefix = prefixes.find((candidate) => url.startsWith(candidate)) ?? '';
    const state = getStateFromPath(url.slice(prefix.length), config);
    const isAvailable = state && screens.some(({ name }) => name === findFocusedRoute(state)?.name);
    return isAvailable ? getActionFromState(state, config) : undefined;
  };

  const receiveUrl = useEffectEvent((url: string | null) => {
    if (url && stage !== 'inCompany' && !findAction(url)) {
      deferredUrlRef.current = url;
    }
  });
  useEffect(() => {
    void Linking.getInitialURL().then((url) => receiveUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => receiveUrl(url));
    return () => subscription.remove();
  }, []);

  const openDeferredUrl = useEffectEvent(() => {
    const url = deferredUrlRef.current;
    if (!url) {
      return;
    }
    selectLinkedCompany(url);
    if (useCompanyStore.getState().selectedCompanyId !== selectedCompanyId) {
      // The switch renders that company's screens, and this runs again.
      return;
    }
    const action = findAction(url);
    if (action || stage === 'inCompany') {
      deferredUrlRef.current = null;
    }
    if (action) {
      navigation.dispatch(action);
    }
  });
  useEffect(() => openDeferredUrl(), [screens, companies, selectedCompanyId]);
}
