import { keychainStorage } from '../../../src/services/native/secureStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      credentialsByService.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    resetGenericPassword: async ({ service }) =>
      credentialsByService.delete(service),
  };
});

it('stores each key separately', async () => {
  await keychainStorage.setItem('first', '1');
  await keychainStorage.setItem('second', '2');
  expect(await keychainStorage.getItem('first')).toBe('1');
});

it('returns null for a removed key', async () => {
  await keychainStorage.setItem('session', 'token');
  await keychainStorage.removeItem('session');
  expect(await keychainStorage.getItem('session')).toBeNull();
});
