import type { PlatformServices } from '@/platform';
import { useSettingsStore } from '@/store';

import type { FeatureManifest } from './features';
import { addTranslations, applyLanguage } from './i18n';
import { writeSender, writeStorage } from './offline';
import { cachePersister } from './queries';
import { monitorAccessChanges } from './session/access-changes';
import { configureApiClient } from './session/api-interceptors';
import { monitorConnectivity } from './session/connectivity';
import { restoreSession } from './session/session';
import { Synchronizer } from './session/synchronization';

export interface RuntimeOptions {
  apiUrl: string;
  platform: PlatformServices;
}

/**
 * Loads stored state and starts everything that runs without a screen. Resolves to the function
 * that stops it.
 */
export async function startRuntime(
  { apiUrl, platform }: RuntimeOptions,
  features: FeatureManifest[],
): Promise<() => void> {
  features.forEach((feature) => addTranslations(feature.translations));
  // First, because it waits for the first unlock, before which no storage is readable.
  const stopStoringSession = await restoreSession(platform.secureStorage);
  await Promise.all([useSettingsStore.persist.rehydrate(), writeStorage.load()]);
  applyLanguage(useSettingsStore.getState().language);

  const stopFunctions = [
    stopStoringSession,
    useSettingsStore.subscribe(({ language }) => applyLanguage(language)),
    configureApiClient(apiUrl),
    cachePersister.start(),
    monitorAccessChanges(),
    monitorConnectivity(),
    await new Synchronizer().start(),
    ...features.map((feature) => feature.start?.(platform)),
    // Last, because a stored write may need a platform service that its feature receives above.
    writeSender.start(),
  ];
  return () => stopFunctions.forEach((stop) => stop?.());
}
