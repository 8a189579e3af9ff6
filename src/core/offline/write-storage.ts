import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import type { QueuedWrite } from './queued-write';
import { SerialExecutor } from '../serial-executor';

const KEY_PREFIX = 'write:';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'setItem' | 'removeItem'
>;

/** A damaged row stays in storage, and does not keep the other writes from loading. */
function parseRow(key: string, json: string | null): QueuedWrite | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    console.warn(`queued write ${key} is not valid JSON`);
    return null;
  }
}

/** The queued writes of all users, one storage key each. `state` changes only after storage did. */
export class WriteStorage {
  readonly state = createStore<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));
  private readonly executor = new SerialExecutor();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Oldest first. */
  get writes(): QueuedWrite[] {
    return this.state.getState().writes;
  }

  load(): Promise<void> {
    return this.executor.run(async () => {
      const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const rows = keys.length > 0 ? await this.storage.multiGet(keys) : [];
      const writes = rows.flatMap(([key, json]) => parseRow(key, json) ?? []);
      this.state.setState({ writes: writes.sort((left, right) => left.sequence - right.sequence) });
    });
  }

  /** Orders by a counter, because the device's clock can move backwards. */
  append(fields: Omit<QueuedWrite, 'sequence'>): Promise<void> {
    return this.executor.run(async () => {
      const write = { ...fields, sequence: (this.writes.at(-1)?.sequence ?? 0) + 1 };
      await this.storage.setItem(KEY_PREFIX + write.id, JSON.stringify(write));
      this.state.setState({ writes: [...this.writes, write] });
    });
  }

  update(id: string, changes: Partial<QueuedWrite>): Promise<void> {
    return this.executor.run(async () => {
      const current = this.writes.find((write) => write.id === id);
      if (current) {
        const updated = { ...current, ...changes };
        await this.storage.setItem(KEY_PREFIX + id, JSON.stringify(updated));
        this.state.setState({
          writes: this.writes.map((write) => (write === current ? updated : write)),
        });
      }
    });
  }

  remove(id: string): Promise<void> {
    return this.executor.run(async () => {
      await this.storage.removeItem(KEY_PREFIX + id);
      this.state.setState({ writes: this.writes.filter((write) => write.id !== id) });
    });
  }
}
