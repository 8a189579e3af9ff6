import AsyncStorage from '@react-native-async-storage/async-storage';

import { BoundedStorage } from './bounded-storage';

async function openStorage(maxTotalLength = 10_000_000): Promise<BoundedStorage> {
  const storage = new BoundedStorage(AsyncStorage, maxTotalLength);
  await storage.load();
  return storage;
}

async function readAfterRestart(): Promise<Record<string, string>> {
  const rows = await (await openStorage()).readValues(() => true);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

afterEach(() => AsyncStorage.clear());

test('a large value is stored in well-formed rows under 1 MB', async () => {
  const value = `x${'🍇'.repeat(700_000)}`;

  await (await openStorage()).writeValue('plots', value, false);

  const rows = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
    ([, row]) => row ?? '',
  );
  expect(rows.every((row) => row.isWellFormed() && Buffer.byteLength(row) < 1_000_000)).toBe(true);
  expect((await readAfterRestart()).plots === value).toBe(true);
});

test('the oldest unpinned value is evicted first', async () => {
  const storage = await openStorage(3);

  await storage.writeValue('pinned', 'a', true);
  for (const key of ['oldest', 'older', 'newest']) {
    await storage.writeValue(key, 'b', false);
  }

  expect(Object.keys(await readAfterRestart())).toEqual(['pinned', 'older', 'newest']);
});

test('a replaced value leaves no rows behind', async () => {
  const storage = await openStorage();

  await storage.writeValue('tasks', 'old', false);
  await storage.writeValue('tasks', 'new', false);

  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
  expect(await readAfterRestart()).toEqual({ tasks: 'new' });
});
