import { Linking } from 'react-native';

import type { Trip } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { usePlatform } from '@/platform';
import { requestConfirmation } from '@/store';

import { shareTripLocation } from './location-sharing';

export function useLocationAccess() {
  const t = useTranslate();
  const { location } = usePlatform();

  /** Explains the purpose before the system's dialog. Resolves to whether access is granted. */
  async function requestAccess(): Promise<boolean> {
    const access = await location.getAccess();
    if (access !== 'requestable') {
      return access === 'granted';
    }
    const isAccepted = await requestConfirmation({
      title: t('sharing.explanationTitle'),
      message: t('sharing.explanationMessage'),
      confirmLabel: t('sharing.continue'),
      cancelLabel: t('sharing.startWithout'),
    });
    return isAccepted && (await location.requestAccess()) === 'granted';
  }

  /** Turns sharing on during a trip, through the system settings when only they can allow it. */
  async function enableSharing(trip: Trip): Promise<void> {
    const access = await location.requestAccess();
    await shareTripLocation(location, trip);
    const opensSettings =
      access === 'blocked' &&
      (await requestConfirmation({
        title: t('sharing.blockedTitle'),
        message: t('sharing.blockedMessage'),
        confirmLabel: t('sharing.openSettings'),
      }));
    if (opensSettings) {
      await Linking.openSettings();
    }
  }

  return { requestAccess, enableSharing };
}
