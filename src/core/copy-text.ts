import { setStringAsync } from 'expo-clipboard';

import { announceSuccess, showSnackbar } from '@/store';

import { translate } from './i18n';

/** Puts `text` on the clipboard and tells the user whether that worked. */
export async function copyText(
  text: string,
  successMessage = translate('clipboard.copied'),
): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) {
    announceSuccess(successMessage);
  } else {
    showSnackbar(translate('clipboard.failed'));
  }
}
