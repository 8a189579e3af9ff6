import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button, Inline, Notice, Text } from '@/components';
import { toApiError } from '@/core/api';
import { useBackButton } from '@/core/features';
import { useNow } from '@/core/format';
import { describeError, useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { usePlatform } from '@/platform';

import { completeSignIn, requestCode } from '../auth.actions';
import { AuthLayout } from './AuthLayout';
import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }) {
  const t = useTranslate();
  const { deviceName } = usePlatform();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => completeSignIn({ email, code: enteredCode, deviceName }),
    onError: (error) => toApiError(error).status === 401 && setCode(''),
  });
  const isComplete = code.length === CODE_LENGTH;
  const [beforeEmail, afterEmail] = t('auth.codeMessage', { email }).split(email);
  useBackButton(onChangeEmail, useIsFocused());

  const changeCode = (enteredCode: string) => {
    if (verification.isPending) {
      return;
    }
    setCode(enteredCode);
    verification.reset();
    if (enteredCode.length === CODE_LENGTH) {
      verification.mutate(enteredCode);
    }
  };

  return (
    <AuthLayout
      title={t('auth.codeTitle')}
      message={
        <>
          {beforeEmail}
          <Text variant="bodyStrong">{email}</Text>
          {afterEmail}
        </>
      }
    >
      <CodeInput
        code={code}
        isInvalid={verification.isError && !isComplete}
        onChange={changeCode}
      />
      {verification.isError && <Notice message={describeError(verification.error)} />}
      <Button
        label={t(verification.isError && isComplete ? 'actions.retry' : 'auth.signIn')}
        isBusy={verification.isPending}
        isDisabled={!isComplete}
        onPress={() => verification.mutate(code)}
      />
      <Inline wraps gap="xs" justify="space-between">
        <Button variant="text" label={t('auth.useAnotherEmail')} onPress={onChangeEmail} />
        <ResendButton email={email} />
      </Inline>
    </AuthLayout>
  );
}

function ResendButton({ email }: { email: string }) {
  const t = useTranslate();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const resend = useOnlineAction(() => requestCode(email).then(() => setSentAt(now)), {
    message: t('auth.codeSent'),
  });
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  if (remainingSeconds > 0) {
    return (
      <Text variant="caption" color="textSubtle">
        {t('auth.sendAgainIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      label={t('auth.sendAgain')}
      isBusy={resend.isRunning}
      onPress={resend.run}
    />
  );
}
