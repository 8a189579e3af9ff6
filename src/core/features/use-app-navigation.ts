import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';

import type { RouteName, RouteTarget } from './manifest';
import type { AppRoutes } from './registry';
import { useAvailableScreens } from './use-features';

/** The root stack's route that holds the drawer, and the drawer's route that holds the tabs. */
export const DRAWER_ROUTE = 'Drawer';
export const TABS_ROUTE = 'Tabs';

export interface AppNavigation {
  /** False when the role or the modules exclude the route. */
  canNavigate(name: RouteName): boolean;
  navigate(...target: RouteTarget): void;
  /** Replaces the current stack screen with another stack screen. */
  replace(...target: RouteTarget): void;
  goBack(): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  const screens = useAvailableScreens();

  return useMemo(() => {
    const findScreen = (name: RouteName) => screens.find((screen) => screen.name === name);
    return {
      canNavigate: (name) => Boolean(findScreen(name)),
      navigate: (...[name, params]) =>
        navigation.dispatch(
          findScreen(name)?.tab
            ? CommonActions.navigate(
                DRAWER_ROUTE,
                { screen: TABS_ROUTE, params: { screen: name, params } },
                { pop: true },
              )
            : CommonActions.navigate(name, params),
        ),
      replace: (...[name, params]) => navigation.dispatch(StackActions.replace(name, params)),
      goBack: () =>
        navigation.dispatch(
          navigation.canGoBack() ? CommonActions.goBack() : StackActions.replace(DRAWER_ROUTE),
        ),
    };
  }, [navigation, screens]);
}

/** Returns the parameters of the current route, or `{}` when it has none. */
export function useRouteParams<Name extends RouteName>(): NonNullable<AppRoutes[Name]> {
  return (useRoute().params ?? {}) as NonNullable<AppRoutes[Name]>;
}
