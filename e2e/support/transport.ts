import type { BrowserContextOptions, Page } from '@playwright/test';

import {
  createDriver,
  createTrip,
  createVehicle,
  type Driver,
  type NewTrip,
  type Trip,
} from '@/core/api';
import type { Member } from '@dev/services/accounts';

import { getButton } from './fixtures';

/** Longer than the time for which the driver's screen ignores taps after a stop has changed. */
const TAP_GUARD_DELAY_MS = 500;

export const WITH_LOCATION: BrowserContextOptions = {
  permissions: ['geolocation'],
  geolocation: { latitude: 41.16, longitude: -7.78 },
};

export function linkDriver(admin: Member, { membershipId, user }: Member): Promise<Driver> {
  return createDriver({ membershipId, name: user.displayName }, admin.api);
}

/** Makes `driver` a driver and plans a trip for today with two stops, by default in a new vehicle. */
export async function planSampleTrip(
  admin: Member,
  driver: Member,
  fields: Partial<NewTrip> = {},
): Promise<Trip> {
  return createTrip(
    {
      vehicleId: fields.vehicleId ?? (await createVehicle({ plate: 'AA-41-BT' }, admin.api)).id,
      driverId: (await linkDriver(admin, driver)).id,
      plannedDate: new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Lisbon' }),
      stops: [
        { address: 'Rua do Cais 12', lat: 41.162, lon: -7.789 },
        { address: 'Largo do Mercado 3', lat: 41.276, lon: -7.474 },
      ],
      ...fields,
    },
    admin.api,
  );
}

export async function pressStopButton(page: Page, name: string): Promise<void> {
  await getButton(page, name).waitFor();
  await page.waitForTimeout(TAP_GUARD_DELAY_MS);
  await getButton(page, name).click();
}
