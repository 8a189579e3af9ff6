import { setStringAsync } from 'expo-clipboard';

import {
  ActionMenu,
  ActionMenuItem,
  DetailRow,
  IconButton,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Skeleton,
} from '@/components';
import type { Customer } from '@/core/api';
import { Extensions, useAppNavigation, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { useRecord } from '@/core/queries';
import { announceSuccess } from '@/store';

import { ContactCard } from '../components/ContactCard';
import { customerMutations, customerQuery } from '../customers.api';

const DETAIL_FIELDS = ['phone', 'email', 'address', 'taxId'] as const;

export function CustomerDetailScreen() {
  const t = useTranslate();
  const result = useRecord(customerQuery, useRouteParams<'CustomerDetail'>().customerId);

  return (
    <Screen
      title={t('entities.customer')}
      actions={result.data && <CustomerActions customer={result.data} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[160]} rowCount={3} />}>
          {(customer) => (
            <>
              <ContactCard customer={customer} />
              <CustomerDetails customer={customer} />
              <Extensions point="customerDetail" props={{ customer }} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

function CustomerDetails({ customer }: { customer: Customer }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const details = DETAIL_FIELDS.flatMap((field) => {
    const value = customer[field];
    return value ? [{ label: t(`fields.customer.${field}`), value }] : [];
  });

  const copyValue = async (value: string) => {
    await setStringAsync(value);
    announceSuccess(t('customers.copied'));
  };

  return (
    <RowGroup>
      {details.map(({ label, value }) => (
        <DetailRow
          key={label}
          label={label}
          value={value}
          trailing={
            <IconButton
              variant="plain"
              icon="copy-outline"
              label={t('customers.copy', { label })}
              onPress={() => copyValue(value)}
            />
          }
        />
      ))}
      {details.length === 0 && (
        <Row
          icon="add"
          title={t('customers.addDetails')}
          subtitle={t('customers.addDetailsHint')}
          onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
        />
      )}
    </RowGroup>
  );
}

function CustomerActions({ customer }: { customer: Customer }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const removeCustomer = useWrite(customerMutations.remove);
  const updateCustomer = useWrite(customerMutations.update);
  const record = { recordId: customer.id, label: customer.name };

  const deleteCustomer = async () => {
    const onUndo = () => updateCustomer.enqueue({ ...record, input: { deleted: false } });
    const message = t('customers.deleted');
    if (await removeCustomer.enqueue({ ...record, input: null, message, onUndo })) {
      navigation.goBack();
    }
  };

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('actions.edit')}
        onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
      />
      <ActionMenu title={customer.name} record={{ entity: 'customer', recordId: customer.id }}>
        <ActionMenuItem
          icon="trash-outline"
          label={t('actions.delete')}
          isDestructive
          onPress={deleteCustomer}
        />
      </ActionMenu>
    </>
  );
}
