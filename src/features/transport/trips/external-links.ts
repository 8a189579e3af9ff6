import { Linking, Platform } from 'react-native';

import { translate } from '@/core/i18n';
import { buildPhoneUrl } from '@/features/customers';
import type { Coordinate } from '@/platform';
import { showSnackbar } from '@/store';

/** Opens Apple Maps on iOS, and the user's navigation app elsewhere. */
export function openNavigation({ lat, lon }: Coordinate): void {
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`
      : `geo:${lat},${lon}?q=${lat},${lon}`;
  Linking.openURL(url).catch(() => showSnackbar(translate('driving.noNavigationApp')));
}

export function callPhone(phone: string): void {
  const url = buildPhoneUrl(phone);
  const showNumber = () => showSnackbar(translate('driving.cannotCall', { phone }));
  if (url) {
    Linking.openURL(url).catch(showNumber);
  } else {
    showNumber();
  }
}
