import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import type { Alert, Device, Role, SeriesChartPoint } from '@/core/api';
import { queryClient } from '@/core/queries';
import { buildDashboard } from '@dev/fake-api/records/dashboard';
import {
  buildAlert,
  buildDevice,
  buildReadingEvent,
  buildSeries,
  buildSeriesChart,
  DEVICE_ID,
  METRIC_SUGGESTIONS,
  SERIES_ID,
} from '@dev/fake-api/records/iot';
import { fillField, pressControl, TestApp, waitForIdle } from '@tests/render-app';

import { HOUR_MS } from './chart-points';
import { SensorFormatter } from './sensor-formatter';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const DEVICE_PATH = `devices/${DEVICE_ID}`;
const SERIES_PATH = `${DEVICE_PATH}/series/${SERIES_ID}`;
const TOKEN = 'secret-token';
const MAX_28 = [{ metric: 'temperature', unit: '°C', min: null, max: 28 }];

interface Scenario {
  role?: Role;
  devices?: Partial<Device>[];
  alerts?: Partial<Alert>[];
  chartPoint?: Partial<SeriesChartPoint>;
}

async function launchApp(
  path: string,
  { role, devices = [{}], alerts, chartPoint }: Scenario = {},
) {
  const app = new TestApp({ role });
  const { api } = app;
  const storedAlerts = api.addResource('/alerts', buildAlert, alerts);
  const storedDevices = api.addResource('/devices', buildDevice, devices);
  for (const device of storedDevices) {
    device.unresolvedAlerts = storedAlerts.filter(({ deviceId }) => deviceId === device.id);
  }
  api.respond('GET /devices/metrics', () => ({ items: METRIC_SUGGESTIONS }));
  api.respond('GET /devices/:id/charts', ({ params }) => ({
    range: params.range,
    omittedCount: 0,
    items: storedDevices.flatMap((device) =>
      device.series.map((series) => buildSeriesChart(series, chartPoint)),
    ),
  }));
  api.respond('POST /devices', ({ body }) => {
    storedDevices.push(buildDevice({ ...body, status: 'waiting', lastSeen: null, series: [] }));
    return { ...storedDevices.at(-1), token: TOKEN };
  });
  api.respond('GET /integration-token', () => ({ issuedAt: null }));
  api.respond('POST /integration-token', () => ({ issuedAt: 1, token: TOKEN }));
  await app.launch({ path });
  return app;
}

function expectRequestBodies(app: TestApp, pattern: string, bodies: unknown[]): Promise<void> {
  return waitFor(() =>
    expect(app.api.listRequests(pattern).map(({ body }) => body)).toEqual(bodies),
  );
}

async function submitNewDevice(): Promise<void> {
  await fillField('Name', 'Soil probe 1');
  await pressControl('Save and connect');
}

describe('device list', () => {
  const devices: Partial<Device>[] = [
    {},
    { id: 'device-2', name: 'Soil probe 7', status: 'offline' },
  ];

  test('an empty list explains the first action', async () => {
    await launchApp('devices', { devices: [] });

    expect(await screen.findByText('Connect your first device')).toBeOnTheScreen();
  });

  test('the Offline filter hides the devices that report', async () => {
    await launchApp('devices', { devices });

    await pressControl('Offline · 1', 'checkbox');

    expect(screen.getByText('Soil probe 7')).toBeOnTheScreen();
    expect(screen.queryByText('Tank 3')).not.toBeOnTheScreen();
  });

  test('a link opens the list in its view', async () => {
    await launchApp('devices?view=offline', { devices });

    expect(await screen.findByRole('checkbox', { name: 'Offline · 1' })).toBeChecked();
  });

  test('a company without groups has no "No group" section', async () => {
    await launchApp('devices');

    expect(await screen.findByRole('heading', { name: 'Your devices' })).toBeOnTheScreen();
  });

  test('an offline machine is not shown as running', async () => {
    const series = [buildSeries({ kind: 'state', latestValue: 1 })];

    await launchApp('devices', { devices: [{ status: 'offline', series }] });

    expect(await screen.findByText('Was running')).toBeOnTheScreen();
  });

  test('a live reading renders only its own row', async () => {
    const app = await launchApp('devices', { devices });
    await screen.findByText('Soil probe 7');
    const formatStatus = jest.spyOn(SensorFormatter.prototype, 'formatStatus');

    await app.publishEvent(buildReadingEvent({ value: 19.5 }));

    expect(screen.getByText('19.5 °C')).toBeOnTheScreen();
    expect(formatStatus.mock.calls.map(([device]) => device.name)).toEqual(['Tank 3']);
  });

  test('the only device stays reachable once it is archived', async () => {
    await launchApp('devices', { devices: [{ archived: true }] });

    await pressControl('Show archived devices');

    expect(await screen.findByText('Tank 3')).toBeOnTheScreen();
  });

  test('a field worker cannot add a device', async () => {
    await launchApp('devices', { role: 'field' });

    await screen.findByText('Tank 3');

    expect(screen.queryByRole('button', { name: 'Add a device' })).not.toBeOnTheScreen();
  });
});

describe('device form', () => {
  test('a threshold takes the suggested unit and a decimal comma', async () => {
    const app = await launchApp('devices/new');
    await pressControl('Add a limit');
    await pressControl(/Soil moisture/, 'radio');
    await fillField('Soil moisture: Maximum', '40,5');

    await submitNewDevice();

    await expectRequestBodies(app, 'POST /devices', [
      expect.objectContaining({
        thresholds: [{ metric: 'soil_moisture', unit: '%', min: null, max: 40.5 }],
      }),
    ]);
  });

  test.each([
    ['If it stops', { min: 1, max: null }],
    ['If it starts', { min: null, max: 0 }],
  ])('the limit "%s" of a machine is sent as %j', async (label, expectedLimits) => {
    const app = await launchApp(`${DEVICE_PATH}/edit`, { devices: [{ type: 'machine' }] });
    await pressControl('Add a limit');
    await pressControl(/Machine state/, 'radio');

    await pressControl(label, 'radio');
    await pressControl('Save');

    await expectRequestBodies(app, 'PATCH /devices/:id', [
      { thresholds: [{ metric: 'running', unit: null, ...expectedLimits }] },
    ]);
  });

  test('a maximum below the minimum is refused on its field', async () => {
    await launchApp(`${DEVICE_PATH}/edit`, { devices: [{ thresholds: MAX_28 }] });

    await fillField('Temperature: Minimum', '30');
    await pressControl('Save');

    expect(await screen.findByText('The maximum can’t be below the minimum.')).toBeOnTheScreen();
  });

  test('renaming leaves the thresholds out of the request', async () => {
    const app = await launchApp(`${DEVICE_PATH}/edit`, { devices: [{ thresholds: MAX_28 }] });

    await fillField('Name', 'Tank 4');
    await pressControl('Save');

    await expectRequestBodies(app, 'PATCH /devices/:id', [{ name: 'Tank 4' }]);
  });

  test('removing the last threshold is saved', async () => {
    const app = await launchApp(`${DEVICE_PATH}/edit`, { devices: [{ thresholds: MAX_28 }] });

    await pressControl('Remove limit: Temperature');
    await pressControl('Save');

    await expectRequestBodies(app, 'PATCH /devices/:id', [{ thresholds: [] }]);
  });

  test('a device cannot be created offline', async () => {
    const app = await launchApp('devices/new');

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Save and connect' })).toBeDisabled();
  });
});

describe('series form', () => {
  test('the kind of a series can be changed', async () => {
    const app = await launchApp(SERIES_PATH);
    app.api.respond('PATCH /series/:id', ({ body }) => buildSeries(body));

    await pressControl(/Counter/, 'radio');
    await pressControl('Save');

    await screen.findByText('Measurement saved');
    await expectRequestBodies(app, `PATCH /series/${SERIES_ID}`, [{ kind: 'counter' }]);
  });

  test('deleting a series asks first', async () => {
    const app = await launchApp(SERIES_PATH);

    await pressControl('Delete measurement');

    expect(await screen.findByText('Delete “Temperature”?')).toBeOnTheScreen();
    expect(app.api.listRequests('DELETE /series/:id')).toEqual([]);
  });

  test('a confirmed deletion is sent', async () => {
    const app = await launchApp(SERIES_PATH);
    app.api.respond('DELETE /series/:id', () => undefined);

    await pressControl('Delete measurement');
    await pressControl('Delete');

    await screen.findByText('Measurement deleted');
    expect(app.api.listRequests(`DELETE /series/${SERIES_ID}`)).toHaveLength(1);
  });

  test('a deletion closes a form with edits without a further question', async () => {
    const app = await launchApp(SERIES_PATH);
    app.api.respond('DELETE /series/:id', () => undefined);
    await fillField('Unit', '°F');

    await pressControl('Delete measurement');
    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('Delete measurement')).not.toBeOnTheScreen());
  });

  test('a series cannot be deleted offline', async () => {
    const app = await launchApp(SERIES_PATH);
    await screen.findByText('Delete measurement');

    await app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Delete measurement' })).toBeDisabled();
  });

  test('a link to a deleted series says that it no longer exists', async () => {
    await launchApp(SERIES_PATH, { devices: [{ series: [] }] });

    expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  });
});

describe('tokens', () => {
  test('the test command of a new device is copied with its token', async () => {
    jest.mocked(setStringAsync).mockResolvedValue(true);
    await launchApp('devices/new');
    await submitNewDevice();

    await pressControl('Copy: Test command');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(
      expect.stringContaining(
        `curl https://api.headland.example/ingest -H 'Authorization: Bearer ${TOKEN}'`,
      ),
    );
  });

  test('no cache holds a new token', async () => {
    await launchApp('devices/new');

    await submitNewDevice();

    await screen.findByText(TOKEN);
    const entries = [
      ...queryClient.getQueryCache().getAll(),
      ...queryClient.getMutationCache().getAll(),
    ];
    expect(JSON.stringify(entries.map(({ state }) => state))).not.toContain(TOKEN);
  });

  test('a retry after a lost response offers to replace the token', async () => {
    const app = await launchApp('devices/new');
    app.api.refuse('POST /devices', { status: 409, code: 'duplicate_id' });
    app.api.respond('PATCH /devices/:id', ({ body }) => buildDevice(body));

    await submitNewDevice();

    expect(await screen.findByRole('button', { name: 'Replace token' })).toBeOnTheScreen();
  });

  test('the LoRaWAN steps contain a new integration token', async () => {
    await launchApp(`${DEVICE_PATH}/setup`, { devices: [{ devEui: 'A84041000181C061' }] });

    await pressControl('Create token');

    expect(await screen.findByText(`Bearer ${TOKEN}`)).toBeOnTheScreen();
  });
});

describe('device detail', () => {
  test.each([
    ['gauge', 'level', 'Level, last 24 hours: between 16 and 19'],
    ['counter', 'piece_count', 'Pieces, last 24 hours: 1,200 in total'],
    ['state', 'running', 'Machine state, last 24 hours: 45 min running and 15 min stopped'],
  ] as const)('the chart of a %s follows its kind', async (kind, metric, expectedSummary) => {
    await launchApp(DEVICE_PATH, {
      devices: [{ series: [buildSeries({ kind, metric, unit: '' })] }],
      chartPoint: { increase: 1200, runningMs: 2_700_000, downtimeMs: 900_000 },
    });

    expect(await screen.findByLabelText(expectedSummary)).toBeOnTheScreen();
  });

  test('the axis of a machine that has run for seconds spans a full hour', async () => {
    await launchApp(DEVICE_PATH, {
      devices: [{ series: [buildSeries({ kind: 'state' })] }],
      chartPoint: { runningMs: 5000, downtimeMs: 0 },
    });

    expect(await screen.findByText('60')).toBeOnTheScreen();
  });

  test('choosing a range loads its chart', async () => {
    await launchApp(DEVICE_PATH);

    await pressControl('30 days', 'radio');

    expect(await screen.findByLabelText(/^Temperature, last 30 days/)).toBeOnTheScreen();
  });

  test('a field worker sees an alert without any action', async () => {
    await launchApp(DEVICE_PATH, { role: 'field', alerts: [{}] });

    await screen.findByText(/^Above 28 °C since/);

    expect(
      screen.queryAllByRole('button', {
        name: /Acknowledge|Create task|More actions|Alert limits/,
      }),
    ).toEqual([]);
  });

  test('a device whose last series was deleted waits for a reading', async () => {
    await launchApp(DEVICE_PATH, { devices: [{ series: [] }] });

    expect(await screen.findByText('Waiting for the next reading')).toBeOnTheScreen();
  });

  test('archiving asks first', async () => {
    const app = await launchApp(DEVICE_PATH);

    await pressControl('More actions');
    await pressControl(/Archive$/);

    expect(await screen.findByText('Archive Tank 3?')).toBeOnTheScreen();
    expect(app.api.listRequests('DELETE /devices/:id')).toEqual([]);
  });

  test('an archived device can be restored', async () => {
    const app = await launchApp(DEVICE_PATH, { devices: [{ archived: true }] });

    await pressControl('More actions');
    await pressControl(/Restore$/);

    await expectRequestBodies(app, 'PATCH /devices/:id', [{ archived: false }]);
  });
});

describe('alerts', () => {
  test('a live reading raises the peak', async () => {
    const app = await launchApp(DEVICE_PATH, { alerts: [{}] });
    await screen.findByText('Temperature · Peak 31.2 °C');

    await app.publishEvent(buildReadingEvent({ value: 33 }));

    expect(await screen.findByText('Temperature · Peak 33 °C')).toBeOnTheScreen();
  });

  test('the alert of a stopped machine names the state instead of a number', async () => {
    await launchApp('alerts', {
      alerts: [{ metric: 'running', unit: '', direction: 'below', limitValue: 1, peakValue: 0 }],
    });

    expect(await screen.findByText(/^Stopped since/)).toBeOnTheScreen();
    expect(screen.getByText('Machine state')).toBeOnTheScreen();
  });

  test('an alert that is acknowledged offline is sent on reconnect', async () => {
    const app = await launchApp('alerts', { alerts: [{}] });
    await screen.findByText('Tank 3');
    await app.setOffline(true);

    await pressControl('Acknowledge');
    await screen.findByText('Acknowledged');
    await app.setOffline(false);

    await expectRequestBodies(app, 'PATCH /alerts/:id', [{ state: 'acknowledged' }]);
  });

  test('an alert charts its series back to when it opened', async () => {
    await launchApp('alerts/alert-1', {
      alerts: [{ id: 'alert-1', openedAt: Date.now() - 48 * HOUR_MS }],
    });

    expect(await screen.findByLabelText(/^Temperature, last 7 days/)).toBeOnTheScreen();
  });

  test('an alert does not chart the series that replaced its deleted one', async () => {
    await launchApp('alerts/alert-1', {
      alerts: [{ id: 'alert-1', state: 'closed', closeReason: 'series_deleted' }],
    });

    await screen.findByText('Its measurement was deleted');
    await waitForIdle();

    expect(screen.queryByText(/last 24 hours/)).not.toBeOnTheScreen();
  });

  test('a closed alert says why it closed', async () => {
    await launchApp('alerts/alert-1', {
      alerts: [{ id: 'alert-1', state: 'closed', closeReason: 'manual' }],
    });

    expect(await screen.findByText('Closed by hand')).toBeOnTheScreen();
  });

  test('closing an alert is sent after a confirmation', async () => {
    const app = await launchApp('alerts/alert-1', { alerts: [{ id: 'alert-1' }] });

    await pressControl('Close alert');
    await screen.findByText('Close this alert?');
    await pressControl('Close alert');

    await expectRequestBodies(app, 'PATCH /alerts/:id', [{ state: 'closed' }]);
  });

  test('the history shows how long an alert lasted', async () => {
    await launchApp('alerts?view=history', {
      alerts: [{ state: 'closed', openedAt: 0, closedAt: 25 * 60_000 }],
    });

    expect(await screen.findByText(/lasted 25 min$/)).toBeOnTheScreen();
  });
});

test('the dashboard of a company with IoT alone leads with its online devices', async () => {
  const app = new TestApp({
    modules: ['iot'],
    permissions: ['read_company', 'read_dashboard', 'read_devices'],
  });
  const iot = {
    deviceCount: 24,
    onlineCount: 23,
    offlineCount: 1,
    openAlertCount: 1,
    unresolvedAlertCount: 1,
    alertingDeviceCount: 1,
  };
  app.api.respond('GET /dashboard', () => buildDashboard({ iot }));

  await app.launch();

  expect(await screen.findByText('23 of 24')).toBeOnTheScreen();
});
