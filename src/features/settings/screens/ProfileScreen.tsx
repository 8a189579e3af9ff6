import { FormScreen, TextField } from '@/components';
import { updateProfile } from '@/core/api';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { storeUser } from '@/core/session';
import { nameSchema } from '@/features/auth';
import { announceSuccess, useUser } from '@/store';

export function ProfileScreen() {
  const t = useTranslate();
  const user = useUser();
  const form = useAppForm({
    schema: nameSchema,
    defaultValues: { displayName: user?.displayName ?? '' },
    async onSubmit(values) {
      storeUser(await updateProfile(values));
      announceSuccess(t('settings.nameSaved'));
    },
  });

  return (
    <FormScreen form={form} title={t('auth.name')} subtitle={user?.email} requiresConnection>
      <TextField
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        hint={t('auth.nameMessage')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}
