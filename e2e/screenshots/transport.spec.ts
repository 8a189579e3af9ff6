import type { Page } from '@playwright/test';

import { listDrivers, listTrips, type ListTripsParams, listVehicles, type Trip } from '@/core/api';
import type { DemoEstate } from '@dev/demo/estate';

import { captureScreen } from '../support/capture-screen';
import { API_URL } from '../support/environment';
import { getButton, getVisibleText } from '../support/fixtures';
import { pressStopButton } from '../support/transport';

function buildTripPath(
  prefix: string,
  filter: ListTripsParams,
  isMatch: (trip: Trip) => boolean = () => true,
) {
  return async ({ members }: DemoEstate) =>
    prefix + (await listTrips(filter, members.admin.api)).items.find(isMatch)?.id;
}

/** Starts the trip on this device only: its writes get no answer, so the demo data stays as it is. */
async function startTripLocally(page: Page): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.route(`${API_URL}/trips/*/start`, () => undefined);
  await getButton(page, 'Start trip').click();
  await getVisibleText(page, 'Sharing location').waitFor();
}

const activeTripPath = buildTripPath(
  '/trips/',
  { status: 'in_progress' },
  (trip) => trip.lastPosition !== null,
);

captureScreen('live-map', {
  path: '/trips?view=map',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('live-map-selection', {
  path: '/trips?view=map',
  prepare: (page) => getButton(page, 'CD-88-PA · Tiago Rocha').click(),
});

captureScreen('trips', {
  path: '/trips?view=list',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('trips-filter', {
  path: '/trips?view=list',
  prepare: (page) => getButton(page, 'Status').click(),
});

captureScreen('trip-in-progress', {
  path: activeTripPath,
  states: ['loading', 'error', 'offline'],
});

captureScreen('trip-menu', {
  path: activeTripPath,
  prepare: (page) => getButton(page, 'More actions').click(),
});

captureScreen('trip-abort', {
  path: activeTripPath,
  async prepare(page) {
    await getButton(page, 'More actions').click();
    await getButton(page, /^End trip early/).click();
  },
});

captureScreen('trip-map', {
  path: async (demo) => `${await activeTripPath(demo)}/map`,
  states: ['loading', 'error', 'offline'],
});

captureScreen('trip-pending-stop', {
  path: activeTripPath,
  async prepare(page) {
    await getButton(page, /Pending/)
      .first()
      .click();
    await getButton(page, 'Call the driver').scrollIntoViewIfNeeded();
  },
});

captureScreen('trip-completed', {
  path: buildTripPath('/trips/', { status: 'completed' }, ({ stops }) =>
    stops.some(({ status }) => status === 'failed'),
  ),
});

captureScreen('trip-form', {
  path: buildTripPath('/trips/form?copyOfTripId=', { status: 'planned' }),
  states: ['loading', 'error', 'offline'],
});

captureScreen('trip-form-new', { path: '/trips/form', states: ['empty'] });

captureScreen('trip-form-vehicle', {
  path: '/trips/form',
  prepare: (page) => getButton(page, /^Vehicle/).click(),
});

captureScreen('stop-form-earlier-stops', {
  path: '/trips/form',
  async prepare(page) {
    await getButton(page, 'Add a stop').click();
    await getButton(page, 'Earlier stop').click();
  },
});

captureScreen('stop-form', {
  path: '/trips/form',
  async prepare(page) {
    await getButton(page, 'Add a stop').click();
    await getButton(page, 'Earlier stop').click();
    await page
      .getByRole('radio', { name: /Pinhão/ })
      .first()
      .click();
  },
});

captureScreen('stop-reports', {
  path: '/stop-reports',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('driver-planned-trip', {
  role: 'driver',
  path: '/',
  states: ['loading', 'empty', 'error', 'offline'],
});

captureScreen('driver-location-prompt', {
  role: 'driver',
  path: '/',
  async prepare(page) {
    await page.route(`${API_URL}/trips/*/start`, () => undefined);
    await getButton(page, 'Start trip').click();
    await getButton(page, 'Start without location').waitFor();
  },
});

captureScreen('driver-trip', {
  role: 'driver',
  path: '/',
  async prepare(page) {
    await startTripLocally(page);
    await pressStopButton(page, 'Delivered');
    await pressStopButton(page, 'I’ve arrived');
  },
});

captureScreen('driver-failed-stop', {
  role: 'driver',
  path: '/',
  async prepare(page) {
    await startTripLocally(page);
    await pressStopButton(page, 'Failed');
  },
});

captureScreen('fleet', { path: '/fleet', states: ['loading', 'empty', 'error', 'offline'] });

captureScreen('fleet-drivers', {
  path: '/trips?view=fleet',
  prepare: (page) => page.getByRole('checkbox', { name: 'Drivers' }).click(),
});

captureScreen('vehicle-form', {
  path: async ({ members }) =>
    `/vehicles/form?vehicleId=${(await listVehicles({ onTrip: true }, members.admin.api)).items[0]?.id}`,
  states: ['loading', 'error', 'offline'],
});

captureScreen('driver-form', {
  path: async ({ members }) =>
    `/drivers/form?driverId=${(await listDrivers({}, members.admin.api)).items[0]?.id}`,
  states: ['loading', 'error', 'offline'],
});

captureScreen('driver-form-new', { path: '/drivers/form' });
