import type { Customer } from '@/core/api';
import type { FeatureManifest } from '@/core/features';

import { AddCustomerAction, CustomersHero, CustomersTile } from './components/CustomersDashboard';
import { translations } from './locales';
import { CustomerDetailScreen } from './screens/CustomerDetailScreen';
import { CustomerFormScreen } from './screens/CustomerFormScreen';
import { CustomerListScreen } from './screens/CustomerListScreen';
import { DeletedCustomersScreen } from './screens/DeletedCustomersScreen';

export { CustomerField } from './components/CustomerField';
export { buildEmailUrl, buildPhoneUrl, formatAddressLine } from './contact-details';
export { customerQuery } from './customers.api';

declare module '@/core/features/registry' {
  interface Translations {
    customers: typeof translations.en;
  }
  interface AppRoutes {
    Customers: undefined;
    CustomerDetail: { customerId: string };
    CustomerForm: { customerId?: string } | undefined;
    DeletedCustomers: undefined;
  }
  interface ExtensionPoints {
    /** A section at the end of the customer's detail screen. */
    customerDetail: { customer: Customer };
  }
}

const permission = 'manage_customers';

export const customersFeature: FeatureManifest = {
  translations,
  screens: [
    {
      name: 'Customers',
      component: CustomerListScreen,
      path: 'customers',
      permission,
      menu: { labelKey: 'customers.title', icon: 'people-outline', group: 'business', order: 300 },
      tab: { labelKey: 'customers.title', rank: 70, order: 70 },
    },
    { name: 'CustomerForm', component: CustomerFormScreen, path: 'customers/form', permission },
    {
      name: 'DeletedCustomers',
      component: DeletedCustomersScreen,
      path: 'customers/deleted',
      permission,
    },
    {
      name: 'CustomerDetail',
      component: CustomerDetailScreen,
      path: 'customers/:customerId',
      permission,
    },
  ],
  extensions: [
    { point: 'dashboardHero', order: 40, permission, component: CustomersHero },
    { point: 'dashboardTile', order: 60, permission, component: CustomersTile },
    { point: 'dashboardAction', order: 60, permission, component: AddCustomerAction },
  ],
  entities: {
    customer: {
      icon: 'people-outline',
      color: 'warning',
      getRoute: (customerId) => ['CustomerDetail', { customerId }],
    },
  },
};
