import { useState } from 'react';

import {
  type Membership,
  type MembershipChanges,
  resendInvitation,
  revokeInvitation,
  type Role,
  toApiError,
  updateMembership,
} from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { describeError, useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useCompany } from '@/core/session';
import { announceSuccess, type ConfirmationRequest, requestConfirmation } from '@/store';

import { getMemberName } from '../member-name';

interface MemberAction {
  confirmation?: ConfirmationRequest;
  sendRequest(): Promise<unknown>;
  successMessage: string;
}

/** An admin's actions on `member`. A refusal stays in `errorMessage` until the next action. */
export function useMemberActions(member: Membership) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isSelf = useCompany().membershipId === member.id;
  const [errorMessage, setErrorMessage] = useState<string>();
  const { submit, isRunning, isOffline } = useOnlineAction(
    (action: MemberAction) => action.sendRequest(),
    { topics: ['membership'] },
  );
  const { id, email } = member;
  const name = getMemberName(member);
  const sendChanges = (changes: MembershipChanges) => updateMembership(id, changes);

  async function runAction(action: MemberAction): Promise<void> {
    if (action.confirmation && !(await requestConfirmation(action.confirmation))) {
      return;
    }
    setErrorMessage(undefined);
    try {
      await submit(action);
      announceSuccess(action.successMessage);
    } catch (error) {
      const isRateLimited = toApiError(error).code === 'rate_limited';
      setErrorMessage(isRateLimited ? t('members.resentTooSoon') : describeError(error));
    }
  }

  return {
    errorMessage,
    isDisabled: isRunning || isOffline,
    changeRole: (role: Role) =>
      runAction({
        confirmation: {
          title: t(isSelf ? 'members.changeOwnRoleTitle' : 'members.changeRoleTitle', { name }),
          message: t(isSelf ? 'members.changeOwnRoleMessage' : 'members.changeRoleMessage', {
            role: t(`roles.${role}`),
          }),
          confirmLabel: t('members.changeRole'),
        },
        sendRequest: () => sendChanges({ role }),
        successMessage: t('members.roleChanged'),
      }),
    deactivateMember: () =>
      runAction({
        confirmation: {
          title: t(isSelf ? 'members.deactivateSelfTitle' : 'members.deactivateTitle', { name }),
          message: t(isSelf ? 'members.deactivateSelfMessage' : 'members.deactivateMessage'),
          confirmLabel: t('members.deactivate'),
          isDestructive: true,
        },
        sendRequest: () => sendChanges({ status: 'disabled' }),
        successMessage: t('members.deactivated', { name }),
      }),
    reactivateMember: () =>
      runAction({
        sendRequest: () => sendChanges({ status: member.userId ? 'active' : 'invited' }),
        successMessage: t('members.reactivated', { name }),
      }),
    resendInvitation: () =>
      runAction({
        sendRequest: () => resendInvitation(id),
        successMessage: t('members.invitationSent', { email }),
      }),
    revokeInvitation: () =>
      runAction({
        confirmation: {
          title: t('members.revokeTitle'),
          message: t('members.revokeMessage', { email }),
          confirmLabel: t('members.revoke'),
          isDestructive: true,
        },
        sendRequest: () => revokeInvitation(id).then(navigation.goBack),
        successMessage: t('members.revoked'),
      }),
  };
}

export type MemberActions = ReturnType<typeof useMemberActions>;
