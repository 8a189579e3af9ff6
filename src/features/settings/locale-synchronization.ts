import { updateProfile } from '@/core/api';
import { getLanguage } from '@/core/i18n';
import { subscribeToLiveEvent } from '@/core/live';
import { queryClient } from '@/core/queries';
import { storeUser } from '@/core/session';
import { getSession, useSettingsStore } from '@/store';

async function updateLocale(): Promise<void> {
  storeUser(await updateProfile({ locale: getLanguage() }));
  // Cached responses, such as risk messages, hold text in the previous language.
  await queryClient.invalidateQueries();
}

function sendLocale(): void {
  const user = getSession()?.user;
  if (user && user.locale !== getLanguage()) {
    // After a failure, the next connection sends it again.
    updateLocale().catch(() => undefined);
  }
}

/** Keeps the language of the user's e-mails equal to the app's. Returns its cleanup. */
export function synchronizeLocale(): () => void {
  const unsubscribers = [
    useSettingsStore.subscribe(sendLocale),
    subscribeToLiveEvent('ready', sendLocale),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
