import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '../adapters/storage';
import { listKeysWithPrefix } from '../services/accountStorage';

/**
 * A zustand store of records by id, with one storage entry per record.
 * Both methods change the state at once and resolve when the change is on disk.
 */
export interface RecordStore<Item> extends Omit<StoreApi<Record<string, Item>>, 'setState'> {
  saveRecord(record: Item): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

export async function loadRecordStore<Item extends { id: string }>(
  entries: KeyValueStore,
  name: string,
): Promise<RecordStore<Item>> {
  const prefix = `${name}.`;
  const ids = await listKeysWithPrefix(entries, prefix);
  const values = await Promise.all(ids.map((id) => entries.getItem(prefix + id)));
  const records = values.filter((value) => value !== null).map((value) => JSON.parse(value) as Item);
  const { setState, ...store } = createStore<Record<string, Item>>(() =>
    Object.fromEntries(records.map((record) => [record.id, record])),
  );

  return {
    ...store,
    saveRecord(record) {
      setState({ [record.id]: record });
      return entries.setItem(prefix + record.id, JSON.stringify(record));
    },
    deleteRecord(id) {
      const remainingRecords = { ...store.getState() };
      delete remainingRecords[id];
      setState(remainingRecords, true);
      return entries.removeItem(prefix + id);
    },
  };
}
