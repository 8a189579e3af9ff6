import { useState } from 'react';

import {
  ActionMenu,
  ActionMenuItem,
  Avatar,
  Button,
  EmptyState,
  ExportAction,
  Icon,
  IconButton,
  ImportAction,
  type ListSection,
  OfflineNotice,
  RecordList,
  Row,
  Screen,
  SearchField,
  SyncBadge,
} from '@/components';
import type { Customer } from '@/core/api';
import { useAppNavigation } from '@/core/features';
import { normalizeText } from '@/core/format';
import { useTranslate } from '@/core/i18n';

import { summarizeCustomer } from '../contact-details';
import { useCustomerSearch } from '../hooks/use-customer-search';

function getInitialSection({ name }: Customer): ListSection {
  const [initial = ''] = normalizeText(name);
  const isLetter = initial !== initial.toUpperCase();
  return { title: isLetter ? initial.toUpperCase() : '#' };
}

export function CustomerListScreen() {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [searchInput, setSearchInput] = useState('');
  const search = searchInput.trim();
  const result = useCustomerSearch(search);
  const isEmpty = searchInput === '' && result.data?.length === 0;

  const addCustomer = () => navigation.navigate('CustomerForm');

  return (
    <Screen
      title={t('customers.title')}
      actions={
        <>
          <ActionMenu title={t('customers.title')}>
            <ImportAction variant="menuItem" resource="customers" />
            <ExportAction variant="menuItem" list="customers" filter={{ search }} />
            <ActionMenuItem
              icon="trash-outline"
              label={t('customers.deletedTitle')}
              onPress={() => navigation.navigate('DeletedCustomers')}
            />
          </ActionMenu>
          {!isEmpty && (
            <IconButton
              variant="primary"
              icon="add"
              label={t('customers.addCustomer')}
              onPress={addCustomer}
            />
          )}
        </>
      }
      toolbar={
        !isEmpty && (
          <SearchField
            value={searchInput}
            onChange={setSearchInput}
            placeholder={t('customers.search')}
          />
        )
      }
    >
      <RecordList
        result={result}
        items={result.data}
        getSection={search ? undefined : getInitialSection}
        activeFilter={search !== '' && { search, onClear: () => setSearchInput('') }}
        header={result.isPartial && <OfflineNotice message={t('customers.partialSearch')} />}
        renderItem={(customer) => (
          <Row
            title={customer.name}
            subtitle={summarizeCustomer(customer)}
            leading={<Avatar name={customer.name} />}
            trailing={
              <SyncBadge recordId={customer.id}>
                <Icon name="chevron-forward" size={18} color="textMuted" />
              </SyncBadge>
            }
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="people-outline"
            color="warning"
            title={t('customers.emptyTitle')}
            message={t('customers.emptyMessage')}
          >
            <Button icon="add" label={t('customers.addCustomer')} onPress={addCustomer} />
            <ImportAction variant="button" resource="customers" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
