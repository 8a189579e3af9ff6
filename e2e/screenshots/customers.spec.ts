import { findCustomerId } from '../support/administration';
import { captureScreen } from '../support/capture-screen';

captureScreen('customers', {
  path: '/customers',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('customer-detail', {
  path: async (demo) => `/customers/${await findCustomerId(demo, 'Adega Central')}`,
});

captureScreen('customer-form', { path: '/customers/form' });

captureScreen('deleted-customers', { path: '/customers/deleted', states: ['empty'] });
