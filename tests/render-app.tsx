/** Renders the whole app against the in-memory API. Importing this file registers its cleanup. */

import { setTimeout as sleep } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '@/App';
import { apiClient, type Company, type LiveEvent } from '@/core/api';
import { cachePersister, queryClient } from '@/core/queries';
import { probeServer } from '@/core/session';
import { RESYNC_DELAY_MS } from '@/core/session/synchronization';
import type { PlatformServices } from '@/platform';
import { useCompanyStore, useConnectionStore, useFeedbackStore, useSettingsStore } from '@/store';
import { FakeApi } from '@dev/fake-api/fake-api';
import { FakeSocket } from '@dev/fake-api/fake-socket';
import { buildCompany, buildUser } from '@dev/fake-api/records/accounts';
import { buildDashboard } from '@dev/fake-api/records/dashboard';

import { testPlatform } from './test-platform';

configure({ asyncUtilTimeout: 10_000 });

/** Longer than the delays that coalesce events and resynchronizations. */
const QUIET_PERIOD_MS = 600;

interface LaunchOptions {
  /** The deep link that starts the app, such as `tasks/form`. */
  path?: string;
  platform?: Partial<PlatformServices>;
}

let stopRunningApp: (() => Promise<void>) | undefined;

/** Discards everything in memory, as when the system kills the app. */
async function terminateApp(): Promise<void> {
  await stopRunningApp?.();
  stopRunningApp = undefined;
  queryClient.clear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useFeedbackStore.setState(useFeedbackStore.getInitialState());
}

afterEach(async () => {
  await terminateApp();
  useCompanyStore.setState(useCompanyStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await cachePersister.clearStorage();
  await AsyncStorage.clear();
});

export class TestApp {
  readonly api = new FakeApi();
  readonly user = buildUser();
  /** The live records behind `/companies`. */
  readonly companies: Company[];

  constructor(company: Partial<Company> = {}) {
    const { api, user } = this;
    this.companies = api.addResource('/companies', buildCompany, [company]);
    api.respond('GET /health/ready', () => ({ status: 'ok' }));
    api.respond('GET /dashboard', () => buildDashboard());
    api.respond('PATCH /me', ({ body }) => Object.assign(user, body));
    apiClient.defaults.adapter = api.adapter;
    Object.assign(globalThis, { WebSocket: FakeSocket.bind(null, api) });
  }

  /** Starts the app with a stored session in the first company. */
  async launch(options: LaunchOptions = {}): Promise<void> {
    const { user, companies } = this;
    await testPlatform.secureStorage.setItem(
      'session',
      JSON.stringify({ session: { token: 'token', user }, tokensToRevoke: [], expiredEmail: null }),
    );
    useCompanyStore.setState({
      userId: user.id,
      companies,
      selectedCompanyId: companies[0]?.id ?? null,
    });
    await this.launchFromStorage(options);
  }

  /** Starts the app from whatever the device has stored; at first, that is signed out. */
  async launchFromStorage({ path, platform }: LaunchOptions = {}): Promise<void> {
    await terminateApp();
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `headland://${path}` : null);
    const { App, stopRuntime } = createApp({
      apiUrl: 'https://api.headland.example',
      platform: { ...testPlatform, ...platform },
    });
    const view = await render(<App />);
    stopRunningApp = async () => {
      await view.unmount();
      await stopRuntime();
    };
    await screen.findAllByRole('heading');
    // The app refetches everything after it connects; a test's own steps must not race that.
    await act(() => sleep(RESYNC_DELAY_MS));
  }

  /** Cuts or restores the connection, and lets the app notice. */
  async setOffline(isOffline: boolean): Promise<void> {
    this.api.isOffline = isOffline;
    await act(async () => {
      if (isOffline) {
        this.api.sockets.forEach((socket) => socket.close(1006));
      }
      await probeServer();
    });
  }

  async publishEvent(event: LiveEvent): Promise<void> {
    await waitFor(() => expect(this.api.sockets.size).toBe(1));
    await act(() => this.api.publishEvent(event));
  }
}

/** Waits for the control and presses it. With a dialog or sheet open, the topmost match is taken. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const matches = await screen.findAllByRole(role, { name });
  await fireEvent.press(matches[matches.length - 1]!);
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function waitForIdle(): Promise<void> {
  await act(() => sleep(QUIET_PERIOD_MS));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}
