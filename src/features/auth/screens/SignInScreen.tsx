import { useState } from 'react';

import { Button, Notice, TextField } from '@/components';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useSessionStore } from '@/store';

import { requestCode } from '../auth.actions';
import { signInSchema } from '../auth.schema';
import { AuthLayout } from '../components/AuthLayout';
import { CodeStep } from '../components/CodeStep';

export function SignInScreen() {
  const t = useTranslate();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: expiredEmail ?? '' },
    async onSubmit({ email }) {
      await requestCode(email);
      setCodeRecipient(email);
    },
  });

  if (codeRecipient) {
    return <CodeStep email={codeRecipient} onChangeEmail={() => setCodeRecipient(null)} />;
  }
  return (
    <AuthLayout title={t('auth.emailTitle')} message={t('auth.emailMessage')}>
      {expiredEmail !== null && (
        <Notice color="warning" icon="time-outline" message={t('auth.sessionEnded')} />
      )}
      <TextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      {form.errorMessage !== undefined && <Notice message={form.errorMessage} />}
      <Button
        label={t(form.errorMessage ? 'actions.retry' : 'auth.sendCode')}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}
