import type { Customer } from '@/core/api';

import { buildIdentity } from './identity';

export function buildCustomer(fields: Partial<Customer> = {}): Customer {
  return {
    ...buildIdentity(),
    name: 'Adega Central',
    taxId: null,
    email: null,
    phone: null,
    address: null,
    deleted: false,
    ...fields,
  };
}
