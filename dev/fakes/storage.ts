import type { KeyValueStore, SecureStore } from '@sightline/mobile/src/adapters/storage';

const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECURE_VALUE_BYTES = 2048;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** The part of `Map` that a store needs, so that the preview can back it with `localStorage`. */
export interface StoreEntries {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  delete(key: string): void;
  keys(): Iterable<string>;
}

export interface FakeKeyValueStore extends KeyValueStore {
  entries: StoreEntries;
}

export interface FakeSecureStore extends SecureStore {
  entries: StoreEntries;
}

export function createFakeKeyValueStore(entries: StoreEntries): FakeKeyValueStore {
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, validateSize(value, MAX_VALUE_BYTES));
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}

export function createFakeSecureStore(entries: StoreEntries): FakeSecureStore {
  return {
    entries,
    getItem: async (key) => entries.get(validateSecureKey(key)) ?? null,
    async setItem(key, value) {
      entries.set(validateSecureKey(key), validateSize(value, MAX_SECURE_VALUE_BYTES));
    },
    async removeItem(key) {
      entries.delete(validateSecureKey(key));
    },
  };
}

function validateSecureKey(key: string): string {
  if (!SECURE_KEY_PATTERN.test(key)) {
    throw new Error(`Secure store key "${key}" may contain only letters, digits, ".", "-" and "_"`);
  }
  return key;
}

function validateSize(value: string, maxByteCount: number): string {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > maxByteCount) {
    throw new Error(`The value has ${byteCount} bytes; the store's limit is ${maxByteCount}`);
  }
  return value;
}
