import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Customer } from '@/core/api';
import { buildCustomer } from '@dev/fake-api/records/customers';
import { buildDashboard } from '@dev/fake-api/records/dashboard';
import { fillField, pressControl, TestApp } from '@tests/render-app';

async function launchWithCustomers(path: string, customerFields: Partial<Customer>[] = []) {
  const app = new TestApp();
  const customers = app.api.addResource('/customers', buildCustomer, customerFields);
  await app.launch({ path });
  return { app, customers };
}

test('an empty list explains the first action', async () => {
  await launchWithCustomers('customers');

  expect(await screen.findByText('Add your first customer')).toBeOnTheScreen();
});

test('a search finds a customer that only the server has', async () => {
  const { app } = await launchWithCustomers('customers', [{}]);
  await screen.findByText('Adega Central');
  app.api.respond('GET /customers', ({ params }) => ({
    items: params.search === 'zam' ? [buildCustomer({ name: 'Zamora Wines' })] : [],
    nextCursor: null,
  }));

  await fillField('Search customers', 'zam');

  expect(await screen.findByText('Zamora Wines')).toBeOnTheScreen();
});

// Uses the picker, because FlashList recycles cells and its tree is not in visual order.
test('names that start with the search come first', async () => {
  await launchWithCustomers('trips/form', [{ name: 'Adega da Quinta' }, { name: 'Quinta Nova' }]);
  await pressControl(/^Customer/);

  await fillField('Search', 'qu');

  const [firstMatch] = await screen.findAllByRole('radio');
  expect(firstMatch).toHaveAccessibleName(/Quinta Nova/);
});

test('offline, a search filters the cached customers without regard to accents', async () => {
  const { app } = await launchWithCustomers('customers', [{}, { name: 'São Gonçalo' }]);
  await screen.findByText('Adega Central');
  await app.setOffline(true);

  await fillField('Search customers', 'sao gonc');

  expect(screen.getByText('São Gonçalo')).toBeOnTheScreen();
  expect(screen.queryByText('Adega Central')).not.toBeOnTheScreen();
});

test('offline, a search says when the cache is incomplete', async () => {
  const app = new TestApp();
  const customer = buildCustomer();
  app.api.respond('GET /customers', ({ params }) =>
    params.cursor ? new Promise(() => {}) : { items: [customer], nextCursor: 'page-2' },
  );
  await app.launch({ path: 'customers' });
  await screen.findByText('Adega Central');
  await app.setOffline(true);

  await fillField('Search customers', 'zam');

  expect(screen.getByText(/only the customers saved on this phone/)).toBeOnTheScreen();
});

test('a customer created offline is sent on reconnect', async () => {
  const { app, customers } = await launchWithCustomers('customers');
  await screen.findByText('Add your first customer');
  await app.setOffline(true);
  await pressControl('Add customer');
  await fillField('Name', 'Mercado Norte');
  await pressControl('Save');
  await screen.findByText('Not sent yet');

  await app.setOffline(false);

  await waitFor(() => expect(customers).toMatchObject([{ name: 'Mercado Norte' }]));
});

test('an invalid e-mail address is reported on its field', async () => {
  await launchWithCustomers('customers/form');

  await fillField('Contact e-mail', 'compras@');
  await pressControl('Save');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { app } = await launchWithCustomers('customers/form?customerId=1', [{ id: '1' }]);

  await fillField('Phone', '254 000 118');
  await pressControl('Save');

  await screen.findByText('Customer saved');
  expect(app.api.listRequests('PATCH /customers/1').map(({ body }) => body)).toEqual([
    { phone: '254 000 118' },
  ]);
});

test('Call dials the customer', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchWithCustomers('customers/1', [{ id: '1', phone: '+351 254 000 118' }]);

  await pressControl('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+351254000118');
});

test('offline, Undo returns a deleted customer to the list', async () => {
  const { app } = await launchWithCustomers('customers', [{}]);
  await pressControl(/Adega Central/);
  await screen.findByText('Add contact details');
  await app.setOffline(true);
  await pressControl('More actions');
  await pressControl(/Delete$/);
  await screen.findByText('Add your first customer');

  await pressControl('Undo');

  expect(await screen.findByText('Adega Central')).toBeOnTheScreen();
});

test('a deleted customer can be restored later', async () => {
  const { customers } = await launchWithCustomers('customers/deleted', [{ deleted: true }]);

  await pressControl('Restore');

  await waitFor(() => expect(customers).toMatchObject([{ deleted: false }]));
});

test('the dashboard marks a capped customer count', async () => {
  const app = new TestApp();
  app.api.respond('GET /dashboard', () =>
    buildDashboard({ customers: { customerCount: 5000, isCountCapped: true } }),
  );

  await app.launch();

  expect(await screen.findByText('5,000+')).toBeOnTheScreen();
});
