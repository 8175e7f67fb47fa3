import type { StoreEntries } from '@sightline/fakes/storage';

export const KEY_VALUE_STORE_PREFIX = 'keyValueStore:';
export const SECURE_STORE_PREFIX = 'secureStore:';

export function createLocalStorageEntries(keyPrefix: string): StoreEntries {
  return {
    get: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    delete: (key) => localStorage.removeItem(keyPrefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
  };
}
