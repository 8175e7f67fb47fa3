import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { type AccountStorage, createAccountStorage } from './accountStorage';
import { recoverInterruptedCapture } from './captureRecovery';
import { createQueryClient, persistQueries } from './queryClient';
import { createTransferClient, type TransferClient } from './transferClient';
import type { DeviceAdapters } from '../adapters/deviceAdapters';
import { type AlertState, initialAlertState } from '../stores/alertState';
import type { Draft } from '../stores/drafts';
import type { MediaUpload } from '../stores/mediaUploads';
import type { StoredPlate } from '../stores/plates';
import { loadRecordStore, type RecordStore } from '../stores/recordStore';
import { emptyReporterDetails, type ReporterDetails } from '../stores/reporterDetails';
import { loadValueStore } from '../stores/valueStore';
import type { VoiceNote } from '../stores/voiceNotes';
import { createUploadQueue, type UploadQueue } from './uploads/uploadQueue';

interface AccountOptions {
  userId: string;
  adapters: DeviceAdapters;
  /** Returns null unless this account is the one that is signed in. */
  getToken(): string | null;
  onUnauthenticated(token: string): void;
}

/** One user's data on this phone. Services take it as their first parameter. */
export interface AccountData extends Omit<AccountOptions, 'onUnauthenticated'> {
  storage: AccountStorage;
  queryClient: QueryClient;
  transferClient: TransferClient;
  drafts: RecordStore<Draft>;
  mediaUploads: RecordStore<MediaUpload>;
  plates: RecordStore<StoredPlate>;
  voiceNotes: RecordStore<VoiceNote>;
  alertState: StoreApi<AlertState>;
  reporterDetails: StoreApi<ReporterDetails>;
}

export interface Account extends AccountData {
  uploadQueue: UploadQueue;
  /** Deletes what can be fetched again. Drafts, plates, voice notes and keys stay. */
  deleteCaches(): Promise<void>;
}

export async function loadAccount(options: AccountOptions): Promise<Account> {
  const { userId, adapters, getToken } = options;
  const storage = createAccountStorage(adapters, userId);
  const queryClient = createQueryClient();
  const queriesPath = storage.getDocumentPath('queries.json');
  await persistQueries({ queryClient, adapters, path: queriesPath, isSignedIn: () => getToken() !== null });
  await storage.clearCache();

  const data: AccountData = {
    userId,
    adapters,
    getToken,
    storage,
    queryClient,
    transferClient: createTransferClient(options),
    drafts: await loadRecordStore(storage.entries, 'drafts'),
    mediaUploads: await loadRecordStore(storage.entries, 'mediaUploads'),
    plates: await loadRecordStore(storage.entries, 'plates'),
    voiceNotes: await loadRecordStore(storage.entries, 'voiceNotes'),
    alertState: await loadValueStore(storage.entries, 'alertState', initialAlertState),
    reporterDetails: await loadValueStore(storage.entries, 'reporterDetails', emptyReporterDetails),
  };
  await recoverInterruptedCapture(data);

  return {
    ...data,
    uploadQueue: createUploadQueue(data),
    async deleteCaches() {
      await adapters.files.deleteFile(queriesPath);
      await storage.clearCache();
    },
  };
}
