import {
  NavigationContainer,
  type ParamListBase,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { ErrorBoundary, FeedbackHost, ModalUnderlay } from '@/components';
import { DRAWER_ROUTE, useAppStage, useAvailableScreens, useFeatures } from '@/core/features';
import { useSelectedCompany } from '@/store';
import { useTheme } from '@/theme';

import { buildLinkingOptions } from './linking';
import { MainNavigator } from './MainNavigator';
import { MenuScreenLayout } from './MenuScreenLayout';
import { useDeferredLink } from './use-deferred-link';
import { useMenu } from './use-menu';

const Stack = createNativeStackNavigator();

function renderMenuScreen({ children }: { children: ReactNode }) {
  return <MenuScreenLayout>{children}</MenuScreenLayout>;
}

export function RootNavigator() {
  const features = useFeatures();
  const linking = useMemo(() => buildLinkingOptions(features), [features]);
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  useDeferredLink(navigationRef, linking);
  const stage = useAppStage();
  const companyId = useSelectedCompany()?.id;
  const stackScreens = useAvailableScreens().filter((screen) => !screen.tab);
  const { isDrawerPermanent } = useMenu();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useTheme().navigation}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      {/* Inside the container, so that the content of a sheet can navigate. */}
      <Portal.Host>
        <ModalUnderlay>
          <Stack.Navigator
            // From iOS 26, a swipe anywhere goes back, also on a chart, a map or the signature pad.
            screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
            screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
          >
            {/* A new key closes the screens of the previous stage or company. */}
            <Stack.Group navigationKey={stage === 'inCompany' ? companyId : stage}>
              {stage === 'inCompany' && (
                <Stack.Screen name={DRAWER_ROUTE} component={MainNavigator} />
              )}
              {stackScreens.map(({ name, component, menu }) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={component}
                  layout={menu && renderMenuScreen}
                  options={{ animation: menu && isDrawerPermanent ? 'none' : 'default' }}
                />
              ))}
            </Stack.Group>
          </Stack.Navigator>
        </ModalUnderlay>
        <FeedbackHost />
      </Portal.Host>
    </NavigationContainer>
  );
}
