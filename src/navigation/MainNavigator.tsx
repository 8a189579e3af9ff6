import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';

import { ErrorBoundary } from '@/components';
import { TABS_ROUTE } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { sizes } from '@/theme';

import { DrawerContent } from './DrawerContent';
import { FloatingTabBar } from './FloatingTabBar';
import { useMenu } from './use-menu';

const Drawer = createDrawerNavigator();
const Tabs = createBottomTabNavigator();

export function MainNavigator() {
  const t = useTranslate();
  const { hasDrawerOnlyItems, isDrawerPermanent } = useMenu();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: isDrawerPermanent ? 'permanent' : 'front',
        drawerStyle: { width: sizes.drawerWidth },
        swipeEnabled: hasDrawerOnlyItems,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
      }}
    >
      <Drawer.Screen name={TABS_ROUTE} component={TabNavigator} />
    </Drawer.Navigator>
  );
}

function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {useMenu().topLevelScreens.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
