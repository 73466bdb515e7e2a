import { createDeviceKeyValueStorage } from './deviceKeyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

it('reads a value that an earlier launch stored', async () => {
  await createDeviceKeyValueStorage().setItem('settings', '{"sensitivity":6}');
  expect(await createDeviceKeyValueStorage().getItem('settings')).toBe('{"sensitivity":6}');
});

it('returns null for a removed key', async () => {
  const storage = createDeviceKeyValueStorage();
  await storage.setItem('trip', '{}');
  await storage.removeItem('trip');
  expect(await storage.getItem('trip')).toBeNull();
});
