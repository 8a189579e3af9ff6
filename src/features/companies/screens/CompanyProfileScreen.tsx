import { ActionMenu, FormScreen } from '@/components';
import { updateCompany } from '@/core/api';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { useCompany } from '@/core/session';
import { announceSuccess, storeCompany, usePermission } from '@/store';

import { companySchema } from '../companies.schema';
import { CompanyFields } from '../components/CompanyFields';

export function CompanyProfileScreen() {
  const t = useTranslate();
  const { id, name, sector, country, timeZone } = useCompany();
  const canReadHistory = usePermission('read_audit');
  const form = useAppForm({
    schema: companySchema,
    defaultValues: { name, sector, country, timeZone },
    async onSubmit(_, changes) {
      storeCompany(await updateCompany(id, changes));
      announceSuccess(t('companies.saved'));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('companies.profileTitle')}
      actions={
        canReadHistory && <ActionMenu title={name} record={{ entity: 'company', recordId: id }} />
      }
      requiresConnection
    >
      <CompanyFields control={form.control} />
    </FormScreen>
  );
}
