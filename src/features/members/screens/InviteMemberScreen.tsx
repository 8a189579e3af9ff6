import { useController } from 'react-hook-form';

import { FormScreen, SectionTitle, TextField } from '@/components';
import { inviteMember } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useOnlineAction } from '@/core/offline';
import { useCompany } from '@/core/session';
import { showSnackbar } from '@/store';

import { RolePicker } from '../components/RolePicker';
import { invitationSchema } from '../members.schema';

export function InviteMemberScreen() {
  const t = useTranslate();
  const company = useCompany();
  const sectorRole = company.sector === 'logistics' ? 'driver' : 'field';
  const role = invitationSchema.shape.role
    .catch(sectorRole)
    .parse(useRouteParams<'InviteMember'>().role);
  const invitation = useOnlineAction(inviteMember, { topics: ['membership'] });
  const form = useAppForm({
    schema: invitationSchema,
    defaultValues: { email: '', role },
    async onSubmit(values) {
      await invitation.submit(values);
      showSnackbar(t('members.invitationSent', { email: values.email }));
    },
  });
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen
      form={form}
      title={t('members.inviteTitle')}
      subtitle={company.name}
      submitLabel={t('members.sendInvitation')}
      requiresConnection
    >
      <TextField
        control={form.control}
        name="email"
        label={t('fields.membership.email')}
        hint={t('members.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <SectionTitle title={t('fields.membership.role')} />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
    </FormScreen>
  );
}
