import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';

import { FormScreen } from '@/components';
import { createCompany } from '@/core/api';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId } from '@/core/offline';
import { announceSuccess } from '@/store';

import { enterCompany } from '../companies.api';
import { companySchema } from '../companies.schema';
import { CompanyFields } from '../components/CompanyFields';

export function NewCompanyScreen() {
  const t = useTranslate();
  // Saving again after a lost response must not create a second company.
  const [idempotencyKey] = useState(generateId);
  const form = useAppForm({
    schema: companySchema,
    defaultValues: {
      name: '',
      sector: 'agriculture',
      country: getLocales()[0].regionCode ?? '',
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    },
    onSubmit: (values) =>
      createCompany(values, { headers: { 'Idempotency-Key': idempotencyKey } }).then(enterCompany),
  });

  return (
    <FormScreen
      form={form}
      title={t('companies.newTitle')}
      subtitle={t('companies.newSubtitle')}
      submitLabel={t('companies.create')}
      requiresConnection
      onSaved={announceSuccess}
    >
      <CompanyFields control={form.control} />
    </FormScreen>
  );
}
