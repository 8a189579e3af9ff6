import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Button, Notice, Spinner } from '@/components';
import { toApiError } from '@/core/api';
import { useAppNavigation, useRouteParams } from '@/core/features';
import { describeError, useTranslate } from '@/core/i18n';
import { usePlatform } from '@/platform';

import { completeSignIn } from '../auth.actions';
import { AuthLayout } from '../components/AuthLayout';

export function SignInLinkScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { deviceName } = usePlatform();
  const { token = '' } = useRouteParams<'SignInLink'>();
  const { mutate: verify, error } = useMutation({ mutationFn: completeSignIn });
  useEffect(() => verify({ token, deviceName }), [verify, token, deviceName]);

  if (!error) {
    return (
      <AuthLayout title={t('auth.linkTitle')} message={t('auth.linkMessage')}>
        <Spinner />
      </AuthLayout>
    );
  }
  const canRetry = toApiError(error).status !== 401;
  return (
    <AuthLayout title={t('auth.linkFailedTitle')}>
      <Notice message={describeError(error)} />
      {canRetry && (
        <Button label={t('actions.retry')} onPress={() => verify({ token, deviceName })} />
      )}
      <Button
        variant={canRetry ? 'secondary' : 'primary'}
        label={t('auth.requestNewCode')}
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthLayout>
  );
}
