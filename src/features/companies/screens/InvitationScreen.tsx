import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { Button, EmptyState, ErrorState, Screen, ScrollContent, Skeleton } from '@/components';
import { toApiError } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useSelectedCompany, useUser } from '@/store';

import { joinCompany } from '../companies.api';

/** Opened by the link in an invitation e-mail. Entering the company closes this screen. */
export function InvitationScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { id } = useRouteParams<'Invitation'>();
  const email = useUser()?.email ?? '';
  const isAlreadyInCompany = useSelectedCompany()?.membershipId === id;
  const join = useMutation({ mutationFn: joinCompany });
  const openInvitation = useEffectEvent(() =>
    isAlreadyInCompany ? navigation.goBack() : join.mutate(id),
  );
  useEffect(() => openInvitation(), [id]);
  const error = join.error && toApiError(join.error);

  return (
    <Screen title={t('companies.invitationTitle')} hasBackButton={false}>
      <ScrollContent>
        {!error && <Skeleton rowCount={1} />}
        {error?.status === 404 && (
          <EmptyState
            icon="mail-open-outline"
            color="warning"
            title={t('companies.invitationMissingTitle')}
            message={t('companies.invitationMissingMessage', { email })}
          />
        )}
        {error && error.status !== 404 && (
          <ErrorState error={error} onRetry={() => join.mutate(id)} />
        )}
        {error && (
          <Button
            label={t('companies.pickerTitle')}
            onPress={() => navigation.replace('CompanyPicker')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
