import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { ApiError } from './apiError';
import type { DeviceAdapters } from '../adapters/deviceAdapters';
import type { FilePath } from '../adapters/storage';

/** Spread into the options of a query whose data must be readable after an offline start. */
export const persistedQuery = { gcTime: Infinity, meta: { isPersisted: true } };

function isServerError(error: Error): boolean {
  return error instanceof ApiError && error.status !== null && error.status >= 500;
}

export function createQueryClient(): QueryClient {
  // The network monitor only triggers refetches. Whether the phone is offline is decided by each request's outcome.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isServerError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the active queries under each of `rootKeys`, and marks the others as stale. It never rejects. */
export function invalidateQueries(queryClient: QueryClient, rootKeys: readonly QueryKey[]): Promise<unknown> {
  return Promise.all(
    rootKeys.map(async (queryKey) => {
      // Invalidation alone lets a query's first request finish, although its response may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    }),
  );
}

interface PersistenceOptions {
  queryClient: QueryClient;
  adapters: DeviceAdapters;
  path: FilePath;
  /** Nothing is written while this returns false, so a throttled write cannot recreate the file after sign-out. */
  isSignedIn(): boolean;
}

/**
 * Restores the persisted queries from the file at `path` and keeps that file up to date.
 * A file is used because a full AsyncStorage (6 MB on Android) would refuse drafts.
 */
export async function persistQueries({ queryClient, adapters, path, isSignedIn }: PersistenceOptions): Promise<void> {
  const { files, configuration } = adapters;
  const [, restoration] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    buster: configuration.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      storage: {
        getItem: async () => ((await files.getSize(path)) ? files.readText(path) : null),
        setItem: (_key, value) => (isSignedIn() ? files.writeFile(path, value) : undefined),
        removeItem: () => files.deleteFile(path),
      },
    }),
  });
  // The library deletes an unreadable file, and the server still has the data.
  await restoration.catch(() => undefined);
}
