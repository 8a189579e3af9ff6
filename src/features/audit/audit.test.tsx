import { screen, waitFor } from '@testing-library/react-native';

import type { AuditEntry, Company } from '@/core/api';
import { buildMembership } from '@dev/fake-api/records/administration';
import { buildAuditEntry } from '@dev/fake-api/records/audit';
import { buildCustomer } from '@dev/fake-api/records/customers';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { pressControl, TestApp } from '@tests/render-app';

async function launchWithEntries(
  path: string,
  entryFields: Partial<AuditEntry>[],
  company: Partial<Company> = {},
) {
  const app = new TestApp(company);
  app.api.addResource('/audit', buildAuditEntry, entryFields);
  app.api.addResource('/memberships', buildMembership, [{ userId: 'user-rui' }]);
  app.api.addResource('/customers', buildCustomer, [{ id: 'customer-1', taxId: 'PT 509' }]);
  await app.launch({ path });
  return app;
}

function getLatestParams(app: TestApp) {
  return app.api.listRequests('GET /audit').at(-1)?.params;
}

test('an update shows its old and new value', async () => {
  await launchWithEntries('audit', [{ diff: { address: { old: 'Régua', new: 'Pinhão' } } }]);

  expect(await screen.findByLabelText('Address: from Régua to Pinhão')).toBeOnTheScreen();
});

test('an offline change shows when it was made and when it arrived', async () => {
  await launchWithEntries('audit', [
    { madeOffline: true, occurredAt: Date.UTC(2026, 4, 4, 9, 31), at: Date.UTC(2026, 4, 4, 11, 5) },
  ]);

  await pressControl(/Made offline/);

  expect(await screen.findByText(/2026, 0?9:31/)).toBeOnTheScreen();
  expect(screen.getByText(/^Reached the server: .*11:05/)).toBeOnTheScreen();
});

test('the entity filter hides other entities', async () => {
  await launchWithEntries('audit', [{}, { entity: 'company' }]);

  await pressControl('Record type');
  await pressControl(/Company/, 'radio');

  expect(await screen.findByText('Marta updated the company')).toBeOnTheScreen();
  expect(screen.queryByText('Marta updated a customer')).not.toBeOnTheScreen();
});

test('a user without changes gives the no-match state', async () => {
  await launchWithEntries('audit', [{}]);

  await pressControl('Person');
  await pressControl(/Rui Santos/, 'radio');

  expect(await screen.findByText('Nothing matches these filters.')).toBeOnTheScreen();
});

test('the last 7 days include today', async () => {
  const app = await launchWithEntries('audit', [{}]);

  await pressControl('All dates');
  await pressControl(/Last 7 days/, 'radio');

  await waitFor(() =>
    expect(getLatestParams(app)).toEqual({ from: getRelativeDate(-6), to: getRelativeDate(0) }),
  );
});

test('a chosen date range sends both bounds', async () => {
  const app = await launchWithEntries('audit', [{}]);

  await pressControl('All dates');
  await pressControl(/Choose dates/, 'radio');
  await pressControl('Use these dates');

  await waitFor(() =>
    expect(getLatestParams(app)).toEqual({ from: getRelativeDate(-29), to: getRelativeDate(0) }),
  );
});

test('an entry opens its record', async () => {
  await launchWithEntries('audit', [{ entityId: 'customer-1' }]);

  await pressControl(/Marta updated a customer/);
  await pressControl(/Adega Central/);

  expect(await screen.findByText('PT 509')).toBeOnTheScreen();
});

test('the update of a stop names its trip', async () => {
  await launchWithEntries('audit', [
    {
      entity: 'stop',
      parentEntity: 'trip',
      parentId: 'trip-1',
      names: { 'trip-1': 'AA-41-BT · 2027-03-01' },
    },
  ]);

  expect(await screen.findByText('AA-41-BT · 1 Mar 2027')).toBeOnTheScreen();
});

test('an entry of a disabled module does not open its record', async () => {
  await launchWithEntries('audit', [{}], { permissions: ['read_company', 'read_audit'] });

  await pressControl(/Marta updated a customer/);

  await screen.findByRole('button', { name: 'All changes to this record' });
  expect(screen.queryByRole('button', { name: /Customer/ })).not.toBeOnTheScreen();
});

test('the history of a record lists only its own entries', async () => {
  await launchWithEntries('customers/customer-1', [
    { entityId: 'customer-1', action: 'create' },
    {},
  ]);

  await screen.findByText('PT 509');
  await pressControl('More actions');
  await pressControl(/Change history/);

  expect(await screen.findByText('Marta added a customer')).toBeOnTheScreen();
  expect(screen.queryByText('Marta updated a customer')).not.toBeOnTheScreen();
});

test('the history of a record requests the entries of its parts', async () => {
  const app = await launchWithEntries('audit/trip/trip-1', []);

  expect(getLatestParams(app)).toEqual({ entityId: 'trip-1', includeChildren: true });
});

test('a manager has no history in the record menu', async () => {
  await launchWithEntries('customers/customer-1', [], { role: 'manager' });

  await screen.findByText('PT 509');
  await pressControl('More actions');

  await screen.findByText('Delete');
  expect(screen.queryByText('Change history')).not.toBeOnTheScreen();
});
