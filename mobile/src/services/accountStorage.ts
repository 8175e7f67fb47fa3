import type { DeviceAdapters } from '../adapters/deviceAdapters';
import type { FilePath, KeyValueStore } from '../adapters/storage';

/** The secure store cannot list its keys, so each secret has an empty entry under this prefix. */
const SECRET_INDEX_PREFIX = 'secrets.';

/** The phone's storage, namespaced by user id. Nothing that belongs to an account is stored any other way. */
export interface AccountStorage {
  entries: KeyValueStore;
  secrets: KeyValueStore;
  getDocumentPath(name: string): FilePath;
  /** A path for a temporary file. It is deleted at the next start of the app and on sign-out. */
  getCachePath(name: string): FilePath;
  clearCache(): Promise<void>;
  eraseAll(): Promise<void>;
}

export async function listKeysWithPrefix(store: KeyValueStore, prefix: string): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function createAccountStorage(
  { keyValueStore, secureStore, files }: DeviceAdapters,
  userId: string,
): AccountStorage {
  const prefix = `${userId}.`;
  // A request that finishes after the account's deletion must not store its result.
  let isErased = false;

  const entries: KeyValueStore = {
    getItem: (key) => keyValueStore.getItem(prefix + key),
    setItem: async (key, value) => (isErased ? undefined : keyValueStore.setItem(prefix + key, value)),
    removeItem: (key) => keyValueStore.removeItem(prefix + key),
    getAllKeys: () => listKeysWithPrefix(keyValueStore, prefix),
  };

  const secrets: KeyValueStore = {
    getItem: (key) => secureStore.getItem(prefix + key),
    async setItem(key, value) {
      await entries.setItem(SECRET_INDEX_PREFIX + key, '');
      if (!isErased) {
        await secureStore.setItem(prefix + key, value);
      }
    },
    async removeItem(key) {
      await secureStore.removeItem(prefix + key);
      await entries.removeItem(SECRET_INDEX_PREFIX + key);
    },
    getAllKeys: () => listKeysWithPrefix(entries, SECRET_INDEX_PREFIX),
  };

  function clearCache(): Promise<void> {
    return files.deleteDirectory(`cache/${userId}`);
  }

  async function eraseAll(): Promise<void> {
    isErased = true;
    const secretKeys = await secrets.getAllKeys();
    await Promise.all(secretKeys.map((key) => secrets.removeItem(key)));
    const entryKeys = await entries.getAllKeys();
    await Promise.all(entryKeys.map((key) => entries.removeItem(key)));
    await files.deleteDirectory(`document/${userId}`);
    await clearCache();
  }

  return {
    entries,
    secrets,
    getDocumentPath: (name) => `document/${userId}/${name}`,
    getCachePath: (name) => `cache/${userId}/${name}`,
    clearCache,
    eraseAll,
  };
}
