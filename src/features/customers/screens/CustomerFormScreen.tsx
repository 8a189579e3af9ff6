import { FormLoader, FormScreen, SectionTitle, TextField } from '@/components';
import type { Customer } from '@/core/api';
import { useRouteParams } from '@/core/features';
import { useAppForm } from '@/core/forms';
import { useTranslate } from '@/core/i18n';
import { generateId, useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { customerMutations, customerQuery } from '../customers.api';
import { customerSchema } from '../customers.schema';

export function CustomerFormScreen() {
  const t = useTranslate();
  const { customerId } = useRouteParams<'CustomerForm'>();
  const result = useRecord(customerQuery, customerId);
  return customerId ? (
    <FormLoader title={t('customers.editCustomer')} result={result}>
      {(customer) => <CustomerForm customer={customer} />}
    </FormLoader>
  ) : (
    <CustomerForm />
  );
}

function CustomerForm({ customer }: { customer?: Customer }) {
  const t = useTranslate();
  const createCustomer = useWrite(customerMutations.create);
  const updateCustomer = useWrite(customerMutations.update);

  const form = useAppForm({
    schema: customerSchema,
    defaultValues: {
      name: customer?.name ?? '',
      taxId: customer?.taxId ?? '',
      email: customer?.email ?? '',
      phone: customer?.phone ?? '',
      address: customer?.address ?? '',
    },
    onSubmit(values, changes) {
      const feedback = { label: values.name, message: t('customers.saved') };
      return customer
        ? updateCustomer.submit({ recordId: customer.id, input: changes, ...feedback })
        : createCustomer.submit({ recordId: generateId(), input: values, ...feedback });
    },
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={t(customer ? 'customers.editCustomer' : 'customers.newCustomer')}
    >
      <TextField
        control={control}
        name="name"
        label={t('fields.customer.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!customer}
      />
      <TextField
        control={control}
        name="taxId"
        label={t('fields.customer.taxId')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SectionTitle title={t('customers.contact')} />
      <TextField
        control={control}
        name="email"
        label={t('fields.customer.email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="phone"
        label={t('fields.customer.phone')}
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="address"
        label={t('fields.customer.address')}
        autoCapitalize="words"
        multiline
      />
    </FormScreen>
  );
}
