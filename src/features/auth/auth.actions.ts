import { requestSignIn, type SignInVerification, verifySignIn } from '@/core/api';
import { getLanguage, translate } from '@/core/i18n';
import { getOwnWrites } from '@/core/offline';
import { beginSession, endSession } from '@/core/session';
import { requestConfirmation } from '@/store';

export function requestCode(email: string): Promise<void> {
  return requestSignIn({ email, locale: getLanguage() });
}

export async function completeSignIn(verification: SignInVerification): Promise<void> {
  beginSession(await verifySignIn(verification));
}

export async function confirmSignOut(): Promise<void> {
  const count = getOwnWrites().length;
  const isConfirmed = await requestConfirmation({
    title: translate('auth.signOutTitle'),
    message:
      count > 0
        ? translate('auth.signOutWithChanges', { count })
        : translate('auth.signOutMessage'),
    confirmLabel: translate('auth.signOut'),
    isDestructive: true,
  });
  if (isConfirmed) {
    endSession();
  }
}
