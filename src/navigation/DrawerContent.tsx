import {
  type DrawerContentComponentProps,
  getDrawerStatusFromState,
} from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { useAppNavigation } from '@/core/features';

import { NavigationMenu } from './NavigationMenu';
import { useMenu } from './use-menu';

export function DrawerContent({ state, navigation: drawer }: DrawerContentComponentProps) {
  const navigation = useAppNavigation();
  const { topLevelScreens, isDrawerPermanent } = useMenu();
  return (
    <NavigationMenu
      activeName={getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? topLevelScreens[0]?.name}
      isHidden={!isDrawerPermanent && getDrawerStatusFromState(state) === 'closed'}
      onSelect={(target) => {
        drawer.closeDrawer();
        navigation.navigate(...target);
      }}
    />
  );
}
