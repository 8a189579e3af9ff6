import {
  createCustomer,
  type Customer,
  type CustomerChanges,
  deleteCustomer,
  getCustomer,
  listCustomers,
  type NewCustomer,
  updateCustomer,
} from '@/core/api';
import { matchesSearch } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import { definePagedQuery, defineRecordQuery } from '@/core/queries';

/** The first page is prefetched, so this many customers are available offline without scrolling. */
const LIST_PAGE_SIZE = 200;

const entity = 'customer';
const permission = 'manage_customers';

/** Covers the same fields as the server's search. */
export function matchesCustomer(customer: Customer, search: string): boolean {
  const { name, taxId, email, phone, address } = customer;
  return matchesSearch(search, [name, taxId, email, phone, address]);
}

export const customerListQuery = definePagedQuery<Customer>({
  name: 'customers',
  entity,
  permission,
  prefetch: [undefined],
  fetchPage: (_, page, options) => listCustomers({ ...page, limit: LIST_PAGE_SIZE }, options),
  includesRecord: (customer) => !customer.deleted,
});

export const customerSearchQuery = definePagedQuery<Customer, { search: string; deleted: boolean }>(
  {
    name: 'customerSearch',
    entity,
    permission,
    shouldPersist: ({ search }) => search === '',
    fetchPage: (filter, page, options) => listCustomers({ ...filter, ...page }, options),
    includesRecord: (customer, { search, deleted }) =>
      customer.deleted === deleted && matchesCustomer(customer, search),
  },
);

export const customerQuery = defineRecordQuery<Customer>({
  name: 'customer',
  entity,
  permission,
  fetch: getCustomer,
});

export const customerMutations = defineRecordMutations<Customer, NewCustomer, CustomerChanges>({
  entity,
  create: createCustomer,
  update: updateCustomer,
  remove: deleteCustomer,
  removedFields: { deleted: true },
  buildRecord: (body, write) => ({
    taxId: null,
    email: null,
    phone: null,
    address: null,
    ...body,
    ...getRecordIdentity(write),
    deleted: false,
  }),
  describeChanges: ({ deleted }) =>
    deleted === false ? translate('customers.restored') : undefined,
  getEditRoute: (customerId) => ['CustomerForm', { customerId }],
});
