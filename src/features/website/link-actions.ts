import { Linking, Platform, Share } from 'react-native';

import { copyText } from '@/core/copy-text';
import { translate } from '@/core/i18n';
import { showSnackbar } from '@/store';

export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => showSnackbar(translate('website.openFailed')));
}

export function copyLink(url: string): Promise<void> {
  return copyText(url, translate('website.linkCopied'));
}

/** Opens the system's share sheet, and copies `url` when that fails. */
export async function shareLink(url: string): Promise<void> {
  // Android ignores the `url` field.
  const content = Platform.OS === 'android' ? { message: url } : { url };
  await Share.share(content).catch(() => copyLink(url));
}
