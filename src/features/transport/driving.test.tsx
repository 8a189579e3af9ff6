import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { NewPosition, PositionReceipt, Trip } from '@/core/api';
import { getOwnWrites, writeSender } from '@/core/offline';
import { cachePersister } from '@/core/queries';
import { beginSession, endSession } from '@/core/session';
import type { LocationAccess, LocationService, TrackingListener } from '@/platform';
import { selectCompany, storeCompany } from '@/store';
import { buildCompany } from '@dev/fake-api/records/accounts';
import { buildAttachment } from '@dev/fake-api/records/messages';
import { buildStop, buildStopReport, buildTrip } from '@dev/fake-api/records/transport';
import { fillField, pressControl, TestApp, waitForIdle } from '@tests/render-app';

class FakeLocation implements LocationService {
  isTracking = false;
  listener: TrackingListener | undefined;
  private fixCount = 0;

  constructor(public access: LocationAccess) {}

  getCurrentPosition = async () => null;
  getAccess = async () => this.access;
  requestAccess = jest.fn(async () => {
    this.access = this.access === 'blocked' ? 'blocked' : 'granted';
    return this.access;
  });

  async startTracking() {
    this.isTracking = true;
  }

  async stopTracking() {
    this.isTracking = false;
  }

  setTrackingListener(listener: TrackingListener) {
    this.listener = listener;
    return () => undefined;
  }

  /** Reports `count` fixes, each 220 m from the previous one. */
  async reportFixes(count: number): Promise<void> {
    await act(async () => {
      for (let index = 0; index < count; index += 1) {
        this.fixCount += 1;
        await this.listener?.onFixes([
          { ts: Date.now(), lat: 41 + this.fixCount * 0.002, lon: -7, speed: 15, accuracy: 5 },
        ]);
      }
    });
  }
}

async function launchAsDriver(fields: Partial<Trip> = {}, access: LocationAccess = 'granted') {
  const app = new TestApp({ role: 'driver' });
  const { api } = app;
  const trip = api.addResource('/trips', buildTrip, [fields])[0]!;
  api.addResource('/stop-reports', buildStopReport);
  api.respond('POST /trips/:id/start', ({ body }) =>
    Object.assign(trip, body, { status: 'in_progress' }),
  );
  api.respond('POST /trips/:id/finish', () => Object.assign(trip, { status: 'completed' }));
  api.respond('PATCH /stops/:id', ({ body, pathValues }) =>
    Object.assign(
      trip.stops.find(({ id }) => id === pathValues[0])!,
      body,
    ),
  );
  api.respond<PositionReceipt>('POST /positions', () => ({
    acceptedCount: 1,
    duplicateCount: 0,
    rejected: [],
  }));
  const location = new FakeLocation(access);
  await app.launch({ platform: { location } });
  await screen.findByText('Today’s trip');
  const listBatchSizes = () =>
    api.listRequests('POST /positions').map(({ body }) => (body.positions as NewPosition[]).length);
  return { app, trip, location, listBatchSizes };
}

async function startTrip(): Promise<void> {
  await pressControl('Start trip');
  await screen.findByText('Sharing location');
}

async function launchOnTrip(fields: Partial<Trip> = {}) {
  const context = await launchAsDriver(fields);
  await startTrip();
  return context;
}

async function sendStopReport(app: TestApp) {
  await pressControl(/changes? (wasn|weren)’t accepted/);
  await pressControl('Send results to the managers');
  await pressControl('Send results');
  await waitFor(() => expect(getOwnWrites()).toEqual([]));
  return app.api.listRequests('POST /stop-reports')[0]?.body;
}

async function selectOtherCompany(app: TestApp): Promise<void> {
  const company = buildCompany({ id: 'other-company', membershipId: 'other', role: 'driver' });
  app.companies.push(company);
  await act(() => {
    storeCompany(company);
    selectCompany(company.id);
  });
}

describe('stops', () => {
  test('Finish is disabled while a stop has no result', async () => {
    await launchOnTrip();

    await pressControl('Delivered');

    await screen.findByText('Complete 1 more stop to finish');
    expect(screen.getByRole('button', { name: 'Finish trip' })).toBeDisabled();
  });

  test('a quick reason fails the stop', async () => {
    const { trip } = await launchOnTrip();

    await pressControl('Failed');
    await pressControl('Nobody there', 'checkbox');
    await pressControl('Mark as failed');

    await waitFor(() =>
      expect(trip.stops[0]).toMatchObject({ status: 'failed', failReason: 'Nobody there' }),
    );
  });

  test('a later stop can be taken first', async () => {
    const { trip } = await launchOnTrip();

    await pressControl(/Largo do Mercado 3/);
    await pressControl('Delivered');

    await waitFor(() =>
      expect(trip.stops.map(({ status }) => status)).toEqual(['pending', 'delivered']),
    );
  });

  test('a link to a stop opens it expanded', async () => {
    const { app, trip } = await launchAsDriver();

    await app.launchFromStorage({ path: `trips/${trip.id}?stopId=stop-2` });

    expect(await screen.findByRole('button', { expanded: true })).toHaveAccessibleName(
      /Largo do Mercado 3/,
    );
  });

  test('Undo reopens a collected pickup', async () => {
    const { app } = await launchOnTrip({ stops: [buildStop({ kind: 'pickup' })] });

    await pressControl('Collected');
    await pressControl('Undo');

    await waitFor(() =>
      expect(app.api.listRequests('PATCH /stops/:id').map(({ body }) => body.status)).toEqual([
        'delivered',
        'pending',
      ]),
    );
  });

  test.each([
    ['Call', 'tel:+351254000118'],
    ['Navigate', '41.16,-7.79'],
  ])('%s opens a link with %s', async (label, expectedPart) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchOnTrip();

    await pressControl(label);

    expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(expectedPart));
  });

  test('a Finish that is refused for an added stop does not block that stop', async () => {
    const { app, trip } = await launchOnTrip({ stops: [buildStop({ status: 'delivered' })] });
    app.api.refuse('POST /trips/:id/finish', { status: 409, code: 'stops_incomplete' });
    await app.setOffline(true);
    await pressControl('Finish trip');
    trip.stops.push(buildStop({ seq: 2 }));

    await app.setOffline(false);
    await pressControl('Delivered');

    await waitFor(() => expect(trip.stops[1]?.status).toBe('delivered'));
  });

  test('a Finish of a trip that a manager has ended leaves no refused change', async () => {
    const { app, trip } = await launchOnTrip({ stops: [buildStop({ status: 'delivered' })] });
    app.api.refuse('POST /trips/:id/finish', { status: 409, code: 'trip_completed' });
    await app.setOffline(true);
    await pressControl('Finish trip');
    await waitFor(() => expect(getOwnWrites()).toHaveLength(1));
    trip.status = 'completed';

    await app.setOffline(false);

    await waitFor(() => expect(getOwnWrites()).toEqual([]));
  });
});

describe('stop reports', () => {
  /** Delivers the first stop offline, on a trip that the server has given to another driver. */
  async function deliverOnReassignedTrip() {
    const context = await launchAsDriver();
    const { api } = context.app;
    api.refuse('POST /trips/:id/start', { status: 404, code: 'not_found' });
    api.refuse('POST /comments', { status: 404, code: 'not_found' });
    api.respond('POST /attachments', () => buildAttachment());
    await context.app.setOffline(true);
    await startTrip();
    await pressControl('Delivered');
    return context;
  }

  async function openThread(): Promise<void> {
    await pressControl(/^Comments/);
  }

  test('a stop report keeps the arrival and recipient that were sent before an abort', async () => {
    const acceptedProgress = { arrivedAt: Date.now(), recipientName: 'Ana Lopes' };
    const { app, trip } = await launchOnTrip({
      stops: [buildStop({ status: 'arrived', ...acceptedProgress })],
    });
    await app.setOffline(true);
    await pressControl('Delivered');
    trip.status = 'completed';
    Object.assign(trip.stops[0]!, { status: 'failed', failReason: 'Breakdown' });
    app.api.refuse('PATCH /stops/:id', { status: 409, code: 'trip_completed' });
    await app.setOffline(false);

    expect(await sendStopReport(app)).toMatchObject({
      results: [{ status: 'delivered', failReason: null, ...acceptedProgress }],
    });
  });

  test('a stop report replaces the writes of a refused trip', async () => {
    const { app, trip } = await deliverOnReassignedTrip();
    await app.setOffline(false);

    expect(await sendStopReport(app)).toMatchObject({
      tripId: trip.id,
      refusalCode: 'not_found',
      results: [{ stopId: 'stop-1', status: 'delivered' }],
    });
  });

  test('a stop report carries the queued and the buffered positions', async () => {
    const { app, location } = await deliverOnReassignedTrip();
    await location.reportFixes(3);
    await app.setOffline(false);

    expect((await sendStopReport(app))?.positions).toHaveLength(3);
  });

  test('a stop report carries a refused comment as its note', async () => {
    const { app } = await deliverOnReassignedTrip();
    await openThread();
    await fillField('Write a comment', 'Left with the neighbour');
    await pressControl('Send');
    await app.setOffline(false);

    expect((await sendStopReport(app))?.note).toBe('Left with the neighbour');
  });

  test('the photo of a refused comment is uploaded to the reported stop', async () => {
    const { app } = await deliverOnReassignedTrip();
    await openThread();
    await pressControl('Attach a photo');
    await pressControl(/Take a photo/);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    await pressControl('Send');
    await app.setOffline(false);

    await sendStopReport(app);

    const [upload] = app.api.listRequests('POST /attachments');
    expect((upload?.body as unknown as FormData).getAll('targetId')).toEqual(['stop-1']);
  });
});

describe('location sharing', () => {
  test('Start explains the purpose before the system asks', async () => {
    const { location } = await launchAsDriver({}, 'requestable');

    await pressControl('Start trip');
    await screen.findByText('Share your location on this trip');
    expect(location.requestAccess).not.toHaveBeenCalled();
    await pressControl('Continue');

    expect(await screen.findByText('Sharing location')).toBeOnTheScreen();
  });

  test('without access the trip starts as location unavailable', async () => {
    const { trip } = await launchAsDriver({}, 'blocked');

    await pressControl('Start trip');

    await screen.findByText('Location off');
    expect(trip).toMatchObject({ status: 'in_progress', locationAvailable: false });
  });

  test('only fixes after Start are sent', async () => {
    const { location, listBatchSizes } = await launchAsDriver();
    await location.reportFixes(2);
    await startTrip();

    await location.reportFixes(1);

    await waitFor(() => expect(listBatchSizes()).toEqual([1]));
  });

  test('positions captured offline survive a restart and are sent in batches', async () => {
    const { app, location, listBatchSizes } = await launchOnTrip();
    await app.setOffline(true);
    await location.reportFixes(131);
    await cachePersister.flush();

    await app.launchFromStorage({ platform: { location } });
    await app.setOffline(false);

    await waitFor(() => expect(listBatchSizes()).toEqual([1, 100, 30]));
  });

  test('tracking resumes after a restart', async () => {
    const { app } = await launchOnTrip();
    const location = new FakeLocation('granted');

    await app.launchFromStorage({ platform: { location } });

    await waitFor(() => expect(location.isTracking).toBe(true));
  });

  test('revoked access is reported to the server', async () => {
    const { trip, location } = await launchOnTrip();

    location.access = 'blocked';
    await act(async () => location.listener?.onError());

    await waitFor(() => expect(trip.locationAvailable).toBe(false));
  });

  test('tracking stops on Finish, also offline', async () => {
    const { app, location } = await launchOnTrip({ stops: [buildStop({ status: 'delivered' })] });
    await app.setOffline(true);

    await pressControl('Finish trip');

    await waitFor(() => expect(location.isTracking).toBe(false));
  });

  test('tracking stops on sign-out', async () => {
    const { location } = await launchOnTrip();

    await act(endSession);

    await waitFor(() => expect(location.isTracking).toBe(false));
  });

  test('tracking resumes after the driver signs in again', async () => {
    const { app, location } = await launchOnTrip();
    await act(endSession);
    await waitFor(() => expect(location.isTracking).toBe(false));

    await act(() => beginSession({ token: 'next-token', user: app.user }));

    await waitFor(() => expect(location.isTracking).toBe(true));
  });

  test('tracking does not resume for a trip that ended while signed out', async () => {
    const { app, trip, location } = await launchOnTrip();
    await act(endSession);
    await waitFor(() => expect(location.isTracking).toBe(false));
    trip.status = 'completed';
    const startTracking = jest.spyOn(location, 'startTracking');

    await act(() => beginSession({ token: 'next-token', user: app.user }));

    await screen.findByText('Completed');
    expect(startTracking).not.toHaveBeenCalled();
  });

  test('positions are sent again after repeated server errors', async () => {
    const { app, location } = await launchOnTrip();
    const stopRefusing = app.api.refuse('POST /positions', { status: 500, code: 'internal' });
    await location.reportFixes(1);
    await waitFor(() => {
      writeSender.retryNow();
      expect(getOwnWrites()).toMatchObject([{ refusal: { status: 500 } }]);
    });
    stopRefusing();

    await location.reportFixes(1);

    await waitFor(() => expect(getOwnWrites()).toEqual([]));
  });

  test('discarding a refused Start leaves no positions to discard', async () => {
    const { app, location } = await launchAsDriver();
    app.api.refuse('POST /trips/:id/start', { status: 409, code: 'vehicle_on_trip' });
    app.api.refuse('POST /positions', { status: 409, code: 'trip_not_started' });
    await app.setOffline(true);
    await startTrip();
    await location.reportFixes(2);
    await app.setOffline(false);

    await pressControl(/wasn’t accepted/);
    await pressControl('Discard');
    await pressControl('Discard');

    await waitFor(() => expect(location.isTracking).toBe(false));
    await waitFor(() => expect(getOwnWrites()).toEqual([]));
  });

  test('tracking stops when a manager ends the trip', async () => {
    const { app, trip, location } = await launchOnTrip();

    trip.status = 'completed';
    await app.publishEvent({ type: 'change', entity: 'trip', entityId: trip.id, action: 'update' });

    await waitFor(() => expect(location.isTracking).toBe(false));
  });

  test('tracking continues when Start is acknowledged in another company', async () => {
    const { app, location } = await launchAsDriver();
    await app.setOffline(true);
    await startTrip();
    await cachePersister.flush();
    await selectOtherCompany(app);

    await app.setOffline(false);
    await waitFor(() => expect(getOwnWrites()).toEqual([]));
    await waitForIdle();

    expect(location.isTracking).toBe(true);
  });

  test('positions go to the trip’s company after a switch to another', async () => {
    const { app, trip, location } = await launchOnTrip();
    await selectOtherCompany(app);

    await location.reportFixes(1);

    await waitFor(() =>
      expect(app.api.listRequests('POST /positions')).toMatchObject([
        { headers: { 'X-Company-Id': trip.companyId } },
      ]),
    );
  });
});
