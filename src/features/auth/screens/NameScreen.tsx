import { Button, Notice, TextField } from '@/components';
import { updateProfile } from '@/core/api';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { endSession, storeUser } from '@/core/session';

import { nameSchema } from '../auth.schema';
import { AuthLayout } from '../components/AuthLayout';

export function NameScreen() {
  const t = useTranslate();
  const form = useAppForm({
    schema: nameSchema,
    defaultValues: { displayName: '' },
    onSubmit: (values) => updateProfile(values).then(storeUser),
  });

  return (
    <AuthLayout title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      {form.errorMessage !== undefined && <Notice message={form.errorMessage} />}
      <Button label={t('auth.continue')} isBusy={form.isSubmitting} onPress={form.submit} />
      <Button variant="text" label={t('auth.useAnotherEmail')} onPress={endSession} />
    </AuthLayout>
  );
}
