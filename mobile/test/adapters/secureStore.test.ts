import { setItemAsync } from 'expo-secure-store';

import { secureStore } from '../../src/adapters/native/secureStore';

jest.mock('expo-secure-store', () => {
  const entries = new Map();
  return {
    AFTER_FIRST_UNLOCK: 0,
    getItemAsync: async (key) => entries.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void entries.set(key, value)),
    deleteItemAsync: async (key) => void entries.delete(key),
  };
});

test('a stored value is readable', async () => {
  await secureStore.setItem('token', 'secret');

  expect(await secureStore.getItem('token')).toBe('secret');
});

test('a removed value reads as null', async () => {
  await secureStore.setItem('token', 'secret');

  await secureStore.removeItem('token');

  expect(await secureStore.getItem('token')).toBeNull();
});

test('values stay accessible while the phone is locked', async () => {
  await secureStore.setItem('token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'secret', { keychainAccessible: 0 });
});
