import * as fc from 'fast-check';

import type { QueuedWrite } from './queued-write';
import { WriteSender } from './write-sender';
import { type KeyValueStorage, WriteStorage } from './write-storage';
import { ApiError, UNREACHABLE_CODE } from '../api/api-error';

type Fault = 'none' | 'droppedRequest' | 'lostResponse' | 'unauthenticated' | 'unavailable';

const LATENCY_MS = 100;

function buildError(status: number, code = 'refused', retryAfterMs = 0): ApiError {
  return new ApiError({ status, code, fieldErrors: [] }, '', retryAfterMs);
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** A device that can be killed at any instant, and a server that honours idempotency keys. */
class Simulation {
  readonly appliedWrites: { label: string; userId: string | undefined }[] = [];
  readonly attemptedLabels: string[] = [];
  faults: Fault[] = [];
  getRefusal: (write: QueuedWrite) => ApiError | undefined = () => undefined;
  storage!: WriteStorage;
  userId: string | undefined = 'marta';
  private sender!: WriteSender;
  private readonly rows = new Map<string, string>();
  private readonly usedKeys = new Set<string>();
  private killProcess = () => {};

  async restart(): Promise<void> {
    this.killProcess();
    let isAlive = true;
    const commitIfAlive = async (change: () => unknown) => {
      await sleep(5);
      await (isAlive ? change() : new Promise(() => {}));
    };
    const disk: KeyValueStorage = {
      getAllKeys: async () => [...this.rows.keys()].reverse(),
      multiGet: async (keys) => keys.map((key) => [key, this.rows.get(key) ?? null]),
      setItem: (key, value) => commitIfAlive(() => this.rows.set(key, value)),
      removeItem: (key) => commitIfAlive(() => this.rows.delete(key)),
    };
    this.storage = new WriteStorage(disk);
    await this.storage.load();
    this.sender = new WriteSender({
      storage: this.storage,
      getUserId: () => this.userId,
      sendWrite: (write) => this.sendWrite(write),
      acknowledgeWrite: () => sleep(5),
      isStalled: ({ label }) => label === 'stalled',
    });
    const stopSender = this.sender.start();
    this.killProcess = () => {
      isAlive = false;
      stopSender();
    };
  }

  signIn(userId: string): void {
    this.userId = userId;
    this.sender.retryNow();
  }

  async enqueue(label: string, fields: Partial<QueuedWrite> = {}): Promise<void> {
    const stored = this.storage.append({
      formatVersion: 1,
      id: label,
      idempotencyKey: label,
      userId: this.userId ?? '',
      companyId: 'company',
      mutationName: 'task.update',
      lane: 'records',
      entity: 'task',
      recordId: label,
      isCreate: false,
      prerequisiteNames: [],
      input: {},
      label,
      occurredAt: 0,
      madeOffline: false,
      serverErrorCount: 0,
      refusal: null,
      ...fields,
    });
    await Promise.all([stored, jest.advanceTimersByTimeAsync(20)]);
  }

  async listAppliedLabels(afterMs = 600_000): Promise<string[]> {
    await jest.advanceTimersByTimeAsync(afterMs);
    return this.appliedWrites.map(({ label }) => label);
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const { userId } = this;
    const fault = this.faults.shift();
    this.attemptedLabels.push(write.label);
    await sleep(LATENCY_MS);
    if (fault === 'unauthenticated') {
      this.userId = this.userId === userId ? undefined : this.userId;
      throw buildError(401);
    }
    const refusal = this.getRefusal(write);
    if (refusal || fault === 'droppedRequest' || fault === 'unavailable') {
      throw (
        refusal ?? (fault === 'unavailable' ? buildError(503) : buildError(0, UNREACHABLE_CODE))
      );
    }
    if (!this.usedKeys.has(`${userId} ${write.idempotencyKey}`)) {
      this.usedKeys.add(`${userId} ${write.idempotencyKey}`);
      this.appliedWrites.push({ label: write.label, userId });
    }
    await sleep(LATENCY_MS);
    if (fault === 'lostResponse') {
      throw buildError(0, UNREACHABLE_CODE);
    }
  }
}

async function startSimulation(): Promise<Simulation> {
  jest.clearAllTimers();
  const simulation = new Simulation();
  await simulation.restart();
  return simulation;
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test('every write is applied exactly once, in order and as its author, under any faults', async () => {
  const userIds = ['marta', 'rui'];
  const faults = fc.array(
    fc.constantFrom<Fault>(
      'none',
      'droppedRequest',
      'lostResponse',
      'unauthenticated',
      'unavailable',
    ),
    { maxLength: 30, size: 'max' },
  );
  const steps = fc.array(
    fc.oneof(fc.constantFrom('write', 'write', 'write', 'restart', ...userIds), fc.nat(1500)),
    { maxLength: 60, size: 'max' },
  );

  const property = fc.asyncProperty(faults, steps, async (faultSequence, stepSequence) => {
    const simulation = await startSimulation();
    simulation.faults = [...faultSequence];
    const expectedWrites: Simulation['appliedWrites'] = [];
    for (const [index, step] of stepSequence.entries()) {
      if (typeof step === 'number') {
        await jest.advanceTimersByTimeAsync(step);
      } else if (step === 'restart') {
        await simulation.restart();
      } else if (step !== 'write') {
        simulation.signIn(step);
      } else if (simulation.userId) {
        expectedWrites.push({ label: `write ${index}`, userId: simulation.userId });
        await simulation.enqueue(`write ${index}`);
      }
    }

    simulation.faults = [];
    await jest.advanceTimersByTimeAsync(1000);
    for (const userId of userIds) {
      simulation.signIn(userId);
      await jest.advanceTimersByTimeAsync(120_000);
      const isByUser = (write: { userId: string | undefined }) => write.userId === userId;
      expect(simulation.appliedWrites.filter(isByUser)).toEqual(expectedWrites.filter(isByUser));
    }
    expect(simulation.appliedWrites).toHaveLength(expectedWrites.length);
    expect(simulation.storage.writes).toEqual([]);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 150 });
});

test('a refusal holds later writes to the same record and lets others proceed', async () => {
  const simulation = await startSimulation();
  simulation.getRefusal = ({ label }) => (label === 'refused' ? buildError(422) : undefined);

  await simulation.enqueue('refused', { recordId: 'task' });
  await simulation.enqueue('same record', { recordId: 'task' });
  await simulation.enqueue('other record');

  expect(await simulation.listAppliedLabels()).toEqual(['other record']);
});

test('a write that refers to a refused create waits with it', async () => {
  const simulation = await startSimulation();
  simulation.getRefusal = () => buildError(422);

  await simulation.enqueue('plot', { isCreate: true });
  await simulation.enqueue('task', { isCreate: true, input: { plotId: 'plot' } });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(simulation.attemptedLabels).toEqual(['plot']);
});

test('a stalled write holds later writes to the same record and lets others proceed', async () => {
  const simulation = await startSimulation();
  simulation.getRefusal = ({ label }) => (label === 'stalled' ? buildError(502) : undefined);

  await simulation.enqueue('stalled', { recordId: 'task' });
  await simulation.enqueue('same record', { recordId: 'task' });
  await simulation.enqueue('other record');

  expect(await simulation.listAppliedLabels()).toEqual(['other record']);
});

test('a stalled write is still retried', async () => {
  const simulation = await startSimulation();
  simulation.faults = ['droppedRequest'];

  await simulation.enqueue('stalled');

  expect(await simulation.listAppliedLabels()).toEqual(['stalled']);
});

test('five responses of 500 count as a refusal', async () => {
  const simulation = await startSimulation();
  simulation.getRefusal = () => buildError(500);

  await simulation.enqueue('task');
  await jest.advanceTimersByTimeAsync(600_000);

  expect(simulation.attemptedLabels).toHaveLength(5);
  expect(simulation.storage.writes[0]?.refusal?.status).toBe(500);
});

test.each([408, 429, 502, 503])('status %i is retried until it ends', async (status) => {
  const simulation = await startSimulation();
  simulation.getRefusal = () =>
    simulation.attemptedLabels.length < 10 ? buildError(status) : undefined;

  await simulation.enqueue('task');

  expect(await simulation.listAppliedLabels()).toEqual(['task']);
});

test('Retry-After delays the next attempt', async () => {
  const simulation = await startSimulation();
  simulation.getRefusal = () => buildError(429, 'rate_limited', 30_000);

  await simulation.enqueue('task');
  await jest.advanceTimersByTimeAsync(29_000);

  expect(simulation.attemptedLabels).toHaveLength(1);
});

test('a photo that keeps failing does not delay a later record', async () => {
  const simulation = await startSimulation();
  simulation.getRefusal = ({ lane }) => (lane === 'photos' ? buildError(503) : undefined);

  await simulation.enqueue('photo', { lane: 'photos' });
  await simulation.enqueue('task');

  expect(await simulation.listAppliedLabels(LATENCY_MS)).toEqual(['task']);
});

test('positions wait for the start of their trip', async () => {
  const simulation = await startSimulation();
  simulation.faults = ['unavailable'];

  await simulation.enqueue('start', { recordId: 'trip', mutationName: 'trip.start' });
  await simulation.enqueue('positions', {
    recordId: 'trip',
    lane: 'positions',
    prerequisiteNames: ['trip.start'],
  });

  expect(await simulation.listAppliedLabels()).toEqual(['start', 'positions']);
});
