import type { FileBackend, FileContent } from '@sightline/fakes/files';
import type { FilePath } from '@sightline/mobile/src/adapters/storage';

const DATABASE_NAME = 'sightline';
const STORE_NAME = 'files';

type FileEntry = [FilePath, FileContent];

/** Loads every file into memory, because `getUri` is synchronous, and writes each change back. */
export async function loadIndexedDbFileBackend(): Promise<FileBackend> {
  const openRequest = indexedDB.open(DATABASE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);
  const openStore = (): IDBObjectStore => database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);

  const contents = new Map(await waitForRequest(openStore().getAll() as IDBRequest<FileEntry[]>));
  const objectUrls = new WeakMap<FileContent, string>();

  return {
    contents,
    getUri(path) {
      const content = contents.get(path);
      if (!content) {
        return `blob:${window.location.origin}/${path}`;
      }
      const objectUrl = objectUrls.get(content) ?? URL.createObjectURL(new Blob([content]));
      objectUrls.set(content, objectUrl);
      return objectUrl;
    },
    async persistEntry(path) {
      const content = contents.get(path);
      if (content) {
        await waitForRequest(openStore().put([path, content] satisfies FileEntry, path));
      } else {
        await waitForRequest(openStore().delete(path));
      }
    },
  };
}

function waitForRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('An IndexedDB request failed', { cause: request.error }));
  });
}
