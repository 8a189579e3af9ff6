import type { Page } from '@playwright/test';

import { createDevice, type Device, listAlerts, listCompanies, listDevices } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import { buildMember, type Member } from '@dev/services/accounts';

import { createAdmin } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { expect, getButton, getField } from '../support/fixtures';

async function getFactoryAdmin({ members: { admin } }: DemoEstate): Promise<Member> {
  const { items } = await listCompanies({}, admin.api);
  return buildMember(
    admin,
    items.find(({ sector }) => sector === 'industry')!,
  );
}

/** Returns the administrator of a new company, for screens that would change the demo data. */
async function createAdminWithProbe(): Promise<Member> {
  const admin = await createAdmin();
  await createDevice({ name: 'Soil probe 1', type: 'soil' }, admin.api);
  return admin;
}

async function findDevice(member: Member, name: string): Promise<Device> {
  return (await listDevices({ search: name }, member.api)).items[0]!;
}

function resolveDevicePath(name: string, suffix = '') {
  return async ({ members }: DemoEstate) =>
    `/devices/${(await findDevice(members.admin, name)).id}${suffix}`;
}

async function selectRange(page: Page, label: string): Promise<void> {
  await page.getByRole('radio', { name: label }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

captureScreen('device-detail', {
  path: resolveDevicePath('Tank 3'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('device-detail-field', {
  role: 'field',
  path: resolveDevicePath('Soil probe 1'),
  prepare: (page) => selectRange(page, '30 days'),
});

captureScreen('device-machine', {
  getMember: getFactoryAdmin,
  path: async (demo) => `/devices/${(await findDevice(await getFactoryAdmin(demo), 'Filler')).id}`,
  prepare: (page) => selectRange(page, '7 days'),
});

captureScreen('device-menu', {
  path: resolveDevicePath('Tank 3'),
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('device-series-list', {
  path: resolveDevicePath('Soil probe 1'),
  async prepare(page) {
    await getButton(page, 'More actions').click();
    await getButton(page, /^Measurements/).click();
  },
});

captureScreen('device-form', {
  path: resolveDevicePath('Soil probe 1', '/edit'),
  states: ['loading', 'error', 'offline'],
});

captureScreen('device-metric-picker', {
  getMember: getFactoryAdmin,
  path: '/devices/new',
  prepare: (page) => getButton(page, 'Add a limit').click(),
});

captureScreen('device-new', {
  getMember: getFactoryAdmin,
  path: '/devices/new',
  states: ['offline'],
  async prepare(page) {
    for (const name of ['Machine state', 'Another measurement']) {
      await getButton(page, 'Add a limit').click();
      await page.getByRole('radio', { name }).click();
    }
  },
});

captureScreen('device-token', {
  getMember: createAdminWithProbe,
  path: '/devices/new',
  async prepare(page) {
    await getField(page, 'Name').fill('Soil probe 2');
    await getButton(page, 'Save and connect').click();
    await getButton(page, 'Copy: Device token').waitFor();
  },
});

captureScreen('device-waiting', {
  getMember: createAdminWithProbe,
  path: '/devices',
  prepare: (page) => getButton(page, /^Soil probe 1/).click(),
});

captureScreen('device-hardware-picker', {
  path: resolveDevicePath('Soil probe 1', '/setup'),
  prepare: (page) => getButton(page, /^How it connects/).click(),
});

captureScreen('device-setup-lorawan', {
  path: resolveDevicePath('Soil probe 1', '/setup'),
  states: ['loading', 'error', 'offline'],
  async prepare(page) {
    await getButton(page, /^How it connects/).click();
    await page.getByRole('radio', { name: /^The Things Stack/ }).click();
    await getButton(page, 'Create token').waitFor();
  },
});

captureScreen('device-series-form', {
  states: ['loading', 'error', 'offline'],
  async path({ members }) {
    const { id, series } = await findDevice(members.admin, 'Tank 3');
    return `/devices/${id}/series/${series[0]?.id}`;
  },
});

captureScreen('plot-sensor-charts', {
  path: async ({ members }) =>
    `/plots/${(await findDevice(members.admin, 'Soil probe 1')).linkId}/analysis`,
  prepare: (page) =>
    page.getByRole('heading', { name: /^Sensors/ }).evaluate((title) => title.scrollIntoView()),
});

captureScreen('alerts', { path: '/alerts', states: ['loading', 'empty', 'error', 'offline'] });

captureScreen('alert-history', {
  path: '/alerts?view=history',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('alert-detail', {
  states: ['loading', 'error', 'offline'],
  path: async ({ members }) => `/alerts/${(await listAlerts({}, members.admin.api)).items[0]?.id}`,
});

captureScreen('alert-closed', {
  path: async ({ members }) =>
    `/alerts/${(await listAlerts({ state: 'closed' }, members.admin.api)).items[0]?.id}`,
});

captureScreen('device-type-filter', {
  path: '/devices',
  prepare: (page) => getButton(page, 'Type').click(),
});

captureScreen('factory-dashboard', { getMember: getFactoryAdmin, path: '/dashboard' });

captureScreen('factory-devices', { getMember: getFactoryAdmin, path: '/devices' });

captureScreen('device-offline', {
  async path({ members }) {
    const findProbe = () => findDevice(members.admin, 'Soil probe 5');
    // The probe's offline timeout ends one minute after seeding.
    await expect.poll(findProbe, { timeout: 70_000 }).toMatchObject({ status: 'offline' });
    return `/devices/${(await findProbe()).id}`;
  },
});

captureScreen('devices', { path: '/devices', states: ['loading', 'empty', 'error', 'offline'] });
