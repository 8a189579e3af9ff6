import { startTrip } from '@/core/api';
import { findLatestDelivery } from '@dev/demo/messages-photos';
import { addMember, type Member } from '@dev/services/accounts';

import { createAdmin } from '../support/administration';
import { captureScreen } from '../support/capture-screen';
import { BASE_PORT } from '../support/environment';
import { generatePerson, getButton, getField, getVisibleText } from '../support/fixtures';
import { planSampleTrip } from '../support/transport';

async function createDriverOnTrip(): Promise<Member> {
  const admin = await createAdmin();
  const driver = await addMember(BASE_PORT, admin, generatePerson('driver'), 'driver');
  await startTrip((await planSampleTrip(admin, driver)).id, {}, driver.api);
  return driver;
}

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

captureScreen('photo-sources', {
  getMember: createDriverOnTrip,
  path: '/',
  prepare: (page) => getButton(page, 'Photo').click(),
});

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
