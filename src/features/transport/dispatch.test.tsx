import { screen, waitFor } from '@testing-library/react-native';

import type { ActiveTrip, StopReport, Trip, Vehicle } from '@/core/api';
import { buildCustomer } from '@dev/fake-api/records/customers';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import {
  buildActiveTrip,
  buildDriver,
  buildStop,
  buildStopReport,
  buildTrip,
  buildVehicle,
} from '@dev/fake-api/records/transport';
import { fillField, pressControl, TestApp } from '@tests/render-app';

interface Records {
  /** The fields of the only trip, whose id is `trip-1`. */
  trip?: Partial<Trip>;
  activeTrips?: Partial<ActiveTrip>[];
  vehicle?: Partial<Vehicle>;
  stopReports?: Partial<StopReport>[];
}

async function launchAsManager(path: string, records: Records = {}) {
  const app = new TestApp({ role: 'manager' });
  const { api } = app;
  const buildTripWithStops = (fields: Partial<Trip>) =>
    buildTrip({ ...fields, ...(fields.stops && { stops: fields.stops.map(buildStop) }) });
  api.addResource(
    '/trips',
    buildTripWithStops,
    records.trip ? [{ id: 'trip-1', driverMembershipId: 'other', ...records.trip }] : [],
  );
  api.addResource('/active-trips', buildActiveTrip, records.activeTrips);
  api.addResource('/vehicles', buildVehicle, [{ id: 'vehicle-1', ...records.vehicle }]);
  api.addResource('/drivers', buildDriver, [{ id: 'driver-1', membershipId: 'other' }]);
  api.addResource('/stops', buildStop, [{ id: 'stop-1' }]);
  api.addResource('/stop-reports', buildStopReport, records.stopReports);
  api.addResource('/customers', buildCustomer, [{ id: 'customer-1', address: 'Cais da Foz 5' }]);
  api.addResource('/stop-suggestions', buildStop, [
    { address: 'Cais da Foz 5', lat: 41.2, lon: -7.4 },
  ]);
  api.respond('GET /directory', () => ({
    items: [{ id: 'member-2', name: 'Inês Faria', role: 'driver', status: 'active' }],
    nextCursor: null,
  }));
  await app.launch({ path });
  const waitForBody = (route: string) =>
    waitFor(() => {
      expect(api.listRequests(route)).toHaveLength(1);
      return api.listRequests(route)[0]?.body;
    });
  return { app, waitForBody };
}

describe('live map', () => {
  test('a position event updates the trip’s row', async () => {
    const { app } = await launchAsManager('trips', { activeTrips: [{ id: 'trip-1' }] });
    await screen.findByText('54 km/h');
    app.api.respond('GET /active-trips', () => new Promise(() => undefined));

    await app.publishEvent({
      type: 'position',
      tripId: 'trip-1',
      ts: Date.now(),
      lat: 41.2,
      lon: -7.5,
      speed: 20,
      distanceM: 900,
    });

    expect(await screen.findByText('72 km/h')).toBeOnTheScreen();
  });

  test('an old position shows its age instead of a speed', async () => {
    const lastPosition = { lat: 41, lon: -7, speed: 15, ts: Date.now() - 12 * 60_000 };
    await launchAsManager('trips', { activeTrips: [{ lastPosition }] });

    expect(await screen.findByText(/12 min ago/)).toBeOnTheScreen();
    expect(screen.getByText('No recent position')).toBeOnTheScreen();
  });

  test('selecting a vehicle shows its stops on the map', async () => {
    await launchAsManager('trips', {
      trip: { status: 'in_progress' },
      activeTrips: [{ id: 'trip-1' }],
    });

    await pressControl('AA-41-BT · Nuno Alves');

    expect(await screen.findByLabelText('Stop 2: Largo do Mercado 3')).toBeOnTheScreen();
  });
});

describe('planning', () => {
  test('a new company is asked to plan its first trip', async () => {
    await launchAsManager('trips');

    expect(await screen.findByText('Plan your first trip')).toBeOnTheScreen();
  });

  test('a trip without stops is refused', async () => {
    await launchAsManager('trips/form');

    await pressControl('Save trip');

    expect(await screen.findByText('A trip needs at least one stop.')).toBeOnTheScreen();
  });

  test('an earlier stop fills in the stop form', async () => {
    await launchAsManager('trips/form');

    await pressControl('Add a stop');
    await pressControl('Earlier stop');
    await pressControl(/Cais da Foz 5/, 'radio');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('41.2, -7.4');
  });

  test('the only vehicle and the only driver are preselected', async () => {
    await launchAsManager('trips/form');

    expect(await screen.findByLabelText('Vehicle: AA-41-BT')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driver: Nuno Alves')).toBeOnTheScreen();
  });

  test('the first stop starts from the customer’s address and earlier pin', async () => {
    await launchAsManager('trips/form?customerId=customer-1');

    await pressControl('Add a stop');

    expect(await screen.findByDisplayValue('41.2, -7.4')).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Cais da Foz 5');
  });

  test('the form warns about a load above the capacity', async () => {
    await launchAsManager('trips/form?copyOfTripId=trip-1', {
      trip: { stops: [buildStop({ loadKg: 1401 })] },
    });

    expect(await screen.findByText('Over capacity')).toBeOnTheScreen();
  });

  test('a trip that is copied offline shows at once with its vehicle and driver', async () => {
    const { app } = await launchAsManager('trips/form?copyOfTripId=trip-1', { trip: {} });
    await screen.findByLabelText('Driver: Nuno Alves');
    await app.setOffline(true);

    await pressControl('Save trip');

    expect(await screen.findByText('AA-41-BT · Nuno Alves')).toBeOnTheScreen();
  });

  test('editing a trip sends no stops', async () => {
    const { waitForBody } = await launchAsManager('trips/form?tripId=trip-1', { trip: {} });

    await fillField('Note for the driver', 'Bring pallets');
    await pressControl('Save trip');

    expect(await waitForBody('PATCH /trips/trip-1')).toEqual({ note: 'Bring pallets' });
  });

  test('editing a stop sends only the changed fields', async () => {
    const { waitForBody } = await launchAsManager('stops/form?tripId=trip-1&stopId=stop-1', {
      trip: {},
    });

    await fillField('Coordinates', '41,5; -7,5');
    await pressControl('Save stop');

    expect(await waitForBody('PATCH /stops/stop-1')).toEqual({ lat: 41.5, lon: -7.5 });
  });
});

describe('trip detail', () => {
  test('a linked stop opens expanded and can be moved', async () => {
    const { waitForBody } = await launchAsManager('stops/stop-1', { trip: {} });

    await pressControl('Move down: Rua do Cais 12');

    expect(await waitForBody('POST /trips/trip-1/reorder')).toEqual({
      stopIds: ['stop-2', 'stop-1'],
    });
  });

  test('the route opens on a map that can be zoomed', async () => {
    await launchAsManager('trips/trip-1', { trip: {} });

    await pressControl('Enlarge the map');

    expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('a trip in progress can be ended early but not cancelled', async () => {
    await launchAsManager('trips/trip-1', { trip: { status: 'in_progress' } });

    await pressControl('More actions');

    expect(await screen.findByText('End trip early')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel trip')).toBeNull();
  });

  test('a manager who is the trip’s driver can start it', async () => {
    await launchAsManager('trips/trip-1', {
      trip: { driverMembershipId: buildDriver().membershipId },
    });

    await pressControl('Drive this trip');

    expect(await screen.findByText('Start trip')).toBeOnTheScreen();
  });

  test('a manager cannot start another driver’s trip', async () => {
    await launchAsManager('trips/trip-1/drive', { trip: {} });

    await screen.findByText('Add a stop');
    expect(screen.queryByText('Start trip')).toBeNull();
  });

  test('a customer lists its trips', async () => {
    await launchAsManager('customers/customer-1', { trip: { customerId: 'customer-1' } });

    expect(await screen.findByText(/AA-41-BT · Nuno Alves/)).toBeOnTheScreen();
  });

  test('a dismissed stop report can still be applied from its trip', async () => {
    await launchAsManager('trips/trip-1', {
      trip: {},
      stopReports: [{ tripId: 'trip-1', status: 'dismissed' }],
    });

    expect(await screen.findByRole('button', { name: 'Apply results' })).toBeEnabled();
  });

  test('a stop report cannot be applied offline', async () => {
    const { app } = await launchAsManager('stop-reports', { stopReports: [{}] });
    await screen.findByText('Apply results');

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Apply results' })).toBeDisabled();
  });
});

describe('fleet', () => {
  test('an inspection that is due soon is flagged', async () => {
    await launchAsManager('fleet', { vehicle: { inspectionExpiryDate: getRelativeDate(30) } });

    expect(await screen.findByText(/^Inspection due/)).toBeOnTheScreen();
  });

  test('a duplicate plate is refused in the form', async () => {
    const { app } = await launchAsManager('vehicles/form');
    app.api.refuse('POST /vehicles', {
      status: 409,
      code: 'duplicate_plate',
      errors: [{ field: 'plate', code: 'duplicate_plate' }],
    });

    await fillField('Plate', 'aa 41 bt');
    await pressControl('Save');

    expect(await screen.findByText('Another vehicle already has this plate.')).toBeOnTheScreen();
  });

  test('Undo restores an archived vehicle', async () => {
    const { waitForBody } = await launchAsManager('vehicles/form?vehicleId=vehicle-1');

    await pressControl('More actions');
    await pressControl(/Archive/);
    await pressControl('Undo');

    expect(await waitForBody('PATCH /vehicles/vehicle-1')).toEqual({ archived: false });
  });

  test('choosing a member keeps a typed name', async () => {
    await launchAsManager('drivers/form');
    await fillField('Name', 'Inês');

    await pressControl(/^Member/);
    await pressControl(/Inês Faria/, 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Inês');
  });

  test('choosing a member fills in the driver’s name', async () => {
    await launchAsManager('drivers/form');

    await pressControl(/^Member/);
    await pressControl(/Inês Faria/, 'radio');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Inês Faria');
  });
});
