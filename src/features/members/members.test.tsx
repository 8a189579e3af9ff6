import { screen } from '@testing-library/react-native';

import type { Membership } from '@/core/api';
import { MEMBERSHIP_ID } from '@dev/fake-api/records/accounts';
import { buildMembership } from '@dev/fake-api/records/administration';
import { fillField, pressControl, TestApp } from '@tests/render-app';

const OWN_MEMBERSHIP: Partial<Membership> = {
  id: MEMBERSHIP_ID,
  name: 'Marta Costa',
  email: 'marta@example.com',
  role: 'admin',
};
const INVITATION: Partial<Membership> = {
  id: '1',
  userId: null,
  name: 'ines',
  email: 'ines@example.com',
  status: 'invited',
};

async function launchWithMembers(path: string, otherMembers: Partial<Membership>[] = []) {
  const app = new TestApp();
  const members = app.api.addResource('/memberships', buildMembership, [
    ...otherMembers,
    OWN_MEMBERSHIP,
  ]);
  await app.launch({ path });
  return { app, members };
}

test('a company with one member explains how to add more', async () => {
  await launchWithMembers('users');

  expect(await screen.findByText('Invite your team')).toBeOnTheScreen();
});

test('the status filter hides other members', async () => {
  await launchWithMembers('users', [INVITATION, {}]);
  await screen.findByText('Rui Santos');

  await pressControl('Status');
  await pressControl(/Invited/, 'radio');

  expect(screen.getByText('ines@example.com')).toBeOnTheScreen();
  expect(screen.queryByText('Rui Santos')).not.toBeOnTheScreen();
});

test('an invitation sends the normalized address and the chosen role', async () => {
  const { members } = await launchWithMembers('users/invite');

  await fillField('E-mail', ' Ines@Example.com ');
  await pressControl(/Only their own trips/, 'radio');
  await pressControl('Send invitation');

  await screen.findByText('Invitation sent to ines@example.com');
  expect(members.at(-1)).toMatchObject({ email: 'ines@example.com', role: 'driver' });
});

test('a confirmed role change is saved', async () => {
  const { members } = await launchWithMembers('users/1', [{ id: '1' }]);

  await pressControl(/Web editor/, 'radio');
  await pressControl('Change role');

  await screen.findByText('Role changed');
  expect(members[0]?.role).toBe('web');
});

test('a cancelled deactivation sends nothing', async () => {
  const { app } = await launchWithMembers('users/1', [{ id: '1' }]);

  await pressControl('Deactivate');
  await pressControl('Cancel');

  expect(app.api.listRequests('PATCH /memberships/1')).toEqual([]);
});

test('the refusal to demote the last administrator is explained', async () => {
  const { app } = await launchWithMembers(`users/${MEMBERSHIP_ID}`);
  app.api.refuse('PATCH /memberships/:id', { status: 409, code: 'last_admin' });

  await pressControl(/Web editor/, 'radio');
  await pressControl('Change role');

  expect(await screen.findByText(/at least one active administrator/)).toBeOnTheScreen();
});

test('a deactivated member can be reactivated', async () => {
  await launchWithMembers('users/1', [{ id: '1', status: 'disabled' }]);

  await pressControl('Reactivate');

  await screen.findByText('Rui Santos has access again');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('a revoked invitation leaves the list', async () => {
  await launchWithMembers('users', [INVITATION]);
  await pressControl(/ines@example.com/);

  await pressControl('Revoke');
  await pressControl('Revoke');

  await screen.findByText('Invitation revoked');
  expect(await screen.findByText('Invite your team')).toBeOnTheScreen();
});

test('resending an invitation too soon is explained', async () => {
  const { app } = await launchWithMembers('users/1', [INVITATION]);
  app.api.refuse('POST /memberships/1/resend', { status: 429, code: 'rate_limited' });

  await pressControl('Send again');

  expect(await screen.findByText(/less than a minute ago/)).toBeOnTheScreen();
});

test('offline, the actions on a member are disabled', async () => {
  const { app } = await launchWithMembers('users/1', [{ id: '1' }]);
  await screen.findByText('rui@example.com');

  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
});
