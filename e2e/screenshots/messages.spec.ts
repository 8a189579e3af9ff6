import { listThreads, startTrip } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';
import { findLatestDelivery } from '@dev/demo/messages-photos';
import { addMember, type Member, registerCompany, signIn } from '@dev/services/accounts';

import { captureScreen } from '../support/capture-screen';
import { BASE_PORT } from '../support/environment';
import { generatePerson, getButton, getField, getVisibleText } from '../support/fixtures';
import { planSampleTrip } from '../support/transport';

function buildTargetPath(prefix: string, search: string) {
  return async ({ members }: DemoEstate) =>
    `${prefix}/${(await listThreads({ search }, members.admin.api)).items[0]?.targetId}`;
}

async function createDriverOnTrip(): Promise<Member> {
  const account = await signIn(BASE_PORT, generatePerson('admin'));
  const admin = await registerCompany(account, {
    name: 'Douro Freight',
    sector: 'logistics',
    country: 'PT',
  });
  const driver = await addMember(BASE_PORT, admin, generatePerson('driver'), 'driver');
  await startTrip((await planSampleTrip(admin, driver)).id, {}, driver.api);
  return driver;
}

captureScreen('messages', { path: '/messages', states: ['offline', 'loading', 'empty', 'error'] });

captureScreen('messages-driver', { role: 'driver', path: '/messages', states: ['empty'] });

captureScreen('notifications', { path: '/notifications', states: ['empty'] });

captureScreen('notification-settings', { path: '/settings/notifications', states: ['offline'] });

captureScreen('thread', {
  role: 'manager',
  path: buildTargetPath('/messages/task', 'Repair trellis wire'),
  states: ['offline'],
});

captureScreen('thread-mention', {
  role: 'manager',
  path: buildTargetPath('/messages/device', 'Tank 3'),
  prepare: (page) => getField(page, 'Write a comment').fill('Please log the density too, @'),
});

captureScreen('task-comments', { path: buildTargetPath('/tasks', 'Repair trellis wire') });

captureScreen('device-comments', {
  path: buildTargetPath('/devices', 'Tank 3'),
  prepare: (page) => getVisibleText(page, 'Comments').scrollIntoViewIfNeeded(),
});

captureScreen('photo-viewer', {
  path: async (demo) => `/trips/${(await findLatestDelivery(demo)).id}`,
  prepare: (page) =>
    getButton(page, /^Photo ·/)
      .first()
      .click(),
});

captureScreen('trip-proofs', {
  path: async (demo) => `/trips/${(await findLatestDelivery(demo)).id}`,
  prepare: (page) => getVisibleText(page, 'Proof of delivery').scrollIntoViewIfNeeded(),
});

captureScreen('stop-proof-actions', { getMember: createDriverOnTrip, path: '/' });

captureScreen('stop-signature', {
  getMember: createDriverOnTrip,
  path: '/',
  async prepare(page) {
    await getButton(page, 'Signature').click();
    await getField(page, 'Recipient’s name').fill('Ana Silva');
    await page.mouse.move(90, 300);
    await page.mouse.down();
    for (let step = 0; step < 40; step += 1) {
      await page.mouse.move(70 + step * 6 + 20 * Math.cos(step / 2), 300 - 40 * Math.sin(step / 2));
    }
    await page.mouse.up();
  },
});
