import {
  Avatar,
  Button,
  EmptyState,
  RecordList,
  Row,
  Screen,
  useDebouncedValue,
  useHeaderSearch,
} from '@/components';
import type { Customer } from '@/core/api';
import { useTranslate } from '@/core/i18n';
import { useWrite } from '@/core/offline';
import { usePagedList } from '@/core/queries';

import { summarizeCustomer } from '../contact-details';
import { customerMutations, customerSearchQuery } from '../customers.api';

export function DeletedCustomersScreen() {
  const t = useTranslate();
  const headerSearch = useHeaderSearch(t('customers.search'));
  const search = useDebouncedValue(headerSearch.text);
  const result = usePagedList(
    customerSearchQuery,
    { search, deleted: true },
    { keepsPreviousData: true },
  );
  const updateCustomer = useWrite(customerMutations.update);

  const restoreCustomer = ({ id, name }: Customer) =>
    updateCustomer.enqueue({
      recordId: id,
      label: name,
      input: { deleted: false },
      message: t('customers.restored'),
    });

  return (
    <Screen
      title={t('customers.deletedTitle')}
      actions={headerSearch.button}
      toolbar={headerSearch.field}
    >
      <RecordList
        result={result}
        items={result.data}
        activeFilter={search !== '' && { search, onClear: headerSearch.clear }}
        renderItem={(customer) => (
          <Row
            title={customer.name}
            subtitle={summarizeCustomer(customer)}
            leading={<Avatar name={customer.name} />}
            badge={
              <Button
                variant="text"
                label={t('customers.restore')}
                onPress={() => restoreCustomer(customer)}
              />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="trash-outline"
            color="textMuted"
            title={t('customers.deletedEmptyTitle')}
            message={t('customers.deletedEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
