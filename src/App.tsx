import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components';
import { FeaturesContext } from '@/core/features';
import { translate } from '@/core/i18n';
import { queryClient } from '@/core/queries';
import { type RuntimeOptions, startRuntime } from '@/core/runtime';
import { features } from '@/navigation/features';
import { RootNavigator } from '@/navigation/RootNavigator';
import { PlatformContext } from '@/platform';
import { useSettingsStore } from '@/store';
import { fontAssets, TEXT_SIZE_SCALES, TextScaleContext, ThemeContext, themes } from '@/theme';

/**
 * Starts the runtime at once, because a background task can run with no React tree mounted, and
 * returns the root component.
 */
export function createApp(options: RuntimeOptions) {
  void SplashScreen.preventAutoHideAsync();
  const runtime = startRuntime(options, features);

  function App() {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const [status, setStatus] = useState<'starting' | 'running' | 'failed'>('starting');
    const isReady = status !== 'starting' && (areFontsLoaded || fontError !== null);

    useEffect(() => {
      runtime.then(
        () => setStatus('running'),
        (error) => {
          console.error('cannot load stored state', error);
          setStatus('failed');
        },
      );
    }, []);
    useEffect(() => {
      if (isReady) {
        SplashScreen.hide();
      }
    }, [isReady]);

    return (
      isReady && (
        <PlatformContext value={options.platform}>
          <AppProviders>
            {status === 'running' ? (
              <RootNavigator />
            ) : (
              <EmptyState
                icon="alert-circle-outline"
                color="error"
                title={translate('states.errorTitle')}
                message={translate('states.startFailedMessage')}
              />
            )}
          </AppProviders>
        </PlatformContext>
      )
    );
  }

  return { App, stopRuntime: () => runtime.then((stop) => stop()) };
}

function AppProviders({ children }: { children: ReactNode }) {
  const preference = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preference === 'system' ? systemScheme : preference];
  const systemScale = useWindowDimensions().fontScale;
  const minScale = useSettingsStore((settings) => TEXT_SIZE_SCALES[settings.textSize]);
  const textScale = useMemo(() => ({ systemScale, minScale }), [systemScale, minScale]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <FeaturesContext value={features}>
            <QueryClientProvider client={queryClient}>
              <ThemeContext value={theme}>
                <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
                <TextScaleContext value={textScale}>
                  <PaperProvider theme={theme.paper}>{children}</PaperProvider>
                </TextScaleContext>
              </ThemeContext>
            </QueryClientProvider>
          </FeaturesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
