import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStore } from '../adapters/storage';

/** Loads a small zustand store that is saved as one storage entry on every `setState`. */
export async function loadValueStore<State extends object>(
  entries: KeyValueStore,
  name: string,
  initialState: State,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, { name, storage: createJSONStorage(() => entries), skipHydration: true }),
  );
  await store.persist.rehydrate();
  return store;
}
