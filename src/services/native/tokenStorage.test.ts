import * as SecureStore from 'expo-secure-store';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => keychain.set(key, value)),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

it('reads a stored token', async () => {
  await tokenStorage.setItem('sessionToken', 'token');

  expect(await tokenStorage.getItem('sessionToken')).toBe('token');
});

it('returns null for a removed token', async () => {
  await tokenStorage.setItem('sessionToken', 'token');

  await tokenStorage.removeItem('sessionToken');

  expect(await tokenStorage.getItem('sessionToken')).toBeNull();
});

it('keeps a token on this device only', async () => {
  await tokenStorage.setItem('sessionToken', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
