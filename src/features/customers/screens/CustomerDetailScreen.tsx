import {
  ActionMenu,
  ActionMenuItem,
  Columns,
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
import { copyText } from '@/core/copy-text';
import { Extensions, useAppNavigation, useExtensions, useRouteParams } from '@/core/features';
import { useTranslate } from '@/core/i18n';
import { useDeleteRecord } from '@/core/offline';
import { useRecord } from '@/core/queries';

import { ContactCard } from '../components/ContactCard';
import { customerMutations, customerQuery } from '../customers.api';

const DETAIL_FIELDS = ['phone', 'email', 'address', 'taxId'] as const;

export function CustomerDetailScreen() {
  const t = useTranslate();
  const result = useRecord(customerQuery, useRouteParams<'CustomerDetail'>().customerId);
  const hasSections = useExtensions('customerDetail').length > 0;

  return (
    <Screen
      isWide={hasSections}
      title={t('entities.customer')}
      actions={result.data && <CustomerActions customer={result.data} />}
    >
      <ScrollContent onRefresh={result.refetch}>
        <QueryView result={result} skeleton={<Skeleton blockHeights={[160]} rowCount={3} />}>
          {(customer) => (
            <Columns
              start={
                <>
                  <ContactCard customer={customer} />
                  <CustomerDetails customer={customer} />
                </>
              }
              end={<Extensions point="customerDetail" props={{ customer }} />}
            />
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
              onPress={() => copyText(value)}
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
  const deleteCustomer = useDeleteRecord(customerMutations, t('customers.deleted'));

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
          onPress={() => deleteCustomer(customer.id, customer.name)}
        />
      </ActionMenu>
    </>
  );
}
