import { screen } from '@testing-library/react-native';

import type { AttentionItem, Company, Dashboard } from '@/core/api';
import { buildDashboard } from '@dev/fake-api/records/dashboard';
import { getRelativeDate } from '@dev/fake-api/records/identity';
import { buildTask } from '@dev/fake-api/records/tasks';
import { buildVehicle } from '@dev/fake-api/records/transport';
import { pressControl, TestApp } from '@tests/render-app';

import { useFirstStepsStore } from './first-steps';

const NEW_COMPANY: Partial<Dashboard> = {
  firstSteps: [
    { kind: 'add_plot', done: true },
    { kind: 'plan_task', done: false },
  ],
};

function buildAttentionItem(fields: Partial<AttentionItem> = {}): AttentionItem {
  return {
    severity: 'warning',
    targetType: 'task',
    targetId: 'task-1',
    hasMoreOfKind: false,
    subject: {
      kind: 'overdue_task',
      values: {
        taskId: 'task-1',
        taskType: 'other',
        title: 'Repair trellis wire',
        dueDate: getRelativeDate(-2),
        plotName: null,
      },
    },
    ...fields,
  };
}

async function launchDashboard(fields: Partial<Dashboard>, company?: Partial<Company>) {
  const app = new TestApp(company);
  app.api.respond('GET /dashboard', () => buildDashboard(fields));
  app.api.addResource('/tasks', buildTask, [{ id: 'task-1' }]);
  app.api.addResource('/vehicles', buildVehicle, [{ id: 'vehicle-1' }]);
  await app.launch({ path: 'dashboard' });
}

beforeEach(() => {
  useFirstStepsStore.setState({ hiddenMembershipIds: [] });
});

test('without problems the attention list reads "All clear"', async () => {
  await launchDashboard({});

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
});

test('an alert states its value, limit and duration', async () => {
  const values = {
    alertId: 'alert-1',
    deviceId: 'device-1',
    deviceName: 'Tank 3',
    deviceType: 'tank',
    metric: 'temperature',
    metricLabel: 'Temperature',
    direction: 'above',
    latestValue: 31.2,
    limitValue: 28,
    unit: '°C',
    state: 'open',
    openedAt: Date.now() - 25 * 60_000,
  } as const;
  await launchDashboard({
    attention: [buildAttentionItem({ subject: { kind: 'alert', values } })],
  });

  expect(await screen.findByText(/Tank 3 is at 31.2\s°C/)).toBeOnTheScreen();
  expect(screen.getByText(/Above 28\s°C for 25 min/)).toBeOnTheScreen();
});

test('an overdue task opens where it can be marked done', async () => {
  await launchDashboard({ attention: [buildAttentionItem()] });

  await pressControl(/Repair trellis wire/);

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test("an expired inspection opens the vehicle's form", async () => {
  const values = { label: 'AA-41-BT', expiryDate: getRelativeDate(-1), isExpired: true };
  await launchDashboard({
    attention: [
      buildAttentionItem({
        targetType: 'vehicle',
        targetId: 'vehicle-1',
        subject: { kind: 'expiring_document', values },
      }),
    ],
  });

  await pressControl(/Inspection has expired/);

  expect(await screen.findByDisplayValue('AA-41-BT')).toBeOnTheScreen();
});

test('rows after the fifth are shown on request', async () => {
  await launchDashboard({ attention: Array.from({ length: 7 }, () => buildAttentionItem()) });

  await pressControl('Show 2 more');

  expect(screen.getAllByText('Repair trellis wire')).toHaveLength(7);
});

test('a new company sees only its open first steps', async () => {
  await launchDashboard(NEW_COMPANY);

  expect(await screen.findByText('Schedule some work')).toBeOnTheScreen();
  expect(screen.queryByText('Map a plot')).toBeNull();
});

test('the first steps can be hidden', async () => {
  await launchDashboard(NEW_COMPANY);

  await pressControl('Hide');

  expect(screen.queryByText('First steps')).toBeNull();
});

test('a company with only IoT has four tiles', async () => {
  await launchDashboard(
    {
      iot: {
        deviceCount: 4,
        onlineCount: 3,
        offlineCount: 1,
        alertingDeviceCount: 0,
        openAlertCount: 0,
        unresolvedAlertCount: 0,
      },
      tasks: { openCount: 2, dueTodayCount: 1, overdueCount: 0 },
    },
    { modules: ['iot'], permissions: ['read_dashboard', 'read_devices', 'use_tasks'] },
  );

  expect(
    await screen.findAllByText(/^(Open tasks|Sensor alerts|Devices offline|Due today)$/),
  ).toHaveLength(4);
});
