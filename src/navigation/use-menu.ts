import { useWindowDimensions } from 'react-native';

import { type ScreenDefinition, useAvailableScreens } from '@/core/features';
import { sizes } from '@/theme';

const MAX_TAB_COUNT = 4;

type ScreenWith<Key extends 'tab' | 'menu'> = ScreenDefinition &
  Required<Pick<ScreenDefinition, Key>>;

/** Derives the tab bar and the drawer from the screens that the role and the modules allow. */
export function useMenu() {
  const screens = useAvailableScreens();
  const topLevelScreens = screens
    .filter((screen): screen is ScreenWith<'tab'> => Boolean(screen.tab))
    .sort((left, right) => left.tab.rank - right.tab.rank);
  const tabs = topLevelScreens
    .slice(0, MAX_TAB_COUNT)
    .sort((left, right) => left.tab.order - right.tab.order);
  const drawerItems = screens
    .filter((screen): screen is ScreenWith<'menu'> => Boolean(screen.menu))
    .sort((left, right) => left.menu.order - right.menu.order);
  return {
    /** The first one is where the user lands. */
    topLevelScreens,
    tabs,
    drawerItems,
    hasDrawerOnlyItems: drawerItems.length > tabs.length,
    isDrawerPermanent: useWindowDimensions().width >= sizes.tabletWidth,
  };
}
