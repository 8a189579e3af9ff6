import AsyncStorage from '@react-native-async-storage/async-storage';

import { WriteStorage } from './write-storage';

test('a damaged row is kept and does not hide the other writes', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  await AsyncStorage.multiSet([
    ['write:damaged', '{"id":'],
    ['write:intact', '{"id":"intact","sequence":2}'],
  ]);
  const storage = new WriteStorage(AsyncStorage);

  await storage.load();

  expect(storage.writes.map(({ id }) => id)).toEqual(['intact']);
  expect(await AsyncStorage.getItem('write:damaged')).toBe('{"id":');
});
