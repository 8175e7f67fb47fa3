import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { finalizeDiscardedDraft, finalizeUploadedDraft, uploadDraft } from './draftUploads';
import { finalizeDiscardedUpload, uploadMedia } from './mediaUploads';
import { type Draft, sortDrafts } from '../../stores/drafts';
import { type MediaUpload, sortUploads } from '../../stores/mediaUploads';
import type { Report } from '../../types/api';
import type { AccountData } from '../account';

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** What screens show of the running queue. It is not persisted. */
interface QueueState {
  /** The file that is being transferred. */
  transfer: { uploadId: string; fraction: number } | null;
  reportsByDraftId: Record<string, Report>;
}

export interface UploadQueue {
  store: StoreApi<QueueState>;
  /** Runs once at a time and never rejects. Resolves when nothing more can be uploaded for now. */
  processQueue(): Promise<void>;
}

/** Advances one stored record. A step is safe to repeat, and rejects if it could not finish. */
interface Step {
  recordId: string;
  run(): Promise<void>;
}

function filterByStatus<Item extends { status: string }>(records: Item[], status: Item['status']): Item[] {
  return records.filter((record) => record.status === status);
}

function createSteps<Item extends { id: string }>(records: Item[], runStep: (record: Item) => Promise<void>): Step[] {
  return records.map((record) => ({ recordId: record.id, run: () => runStep(record) }));
}

/** The queue keeps no list of its own: it derives its next step from the `drafts` and `mediaUploads` stores. */
export function createUploadQueue(account: AccountData): UploadQueue {
  const store = createStore<QueueState>(() => ({ transfer: null, reportsByDraftId: {} }));
  let currentRun = Promise.resolve();
  let isRunning = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  function runDraftUpload(draft: Draft): Promise<void> {
    return uploadDraft(account, draft, (report) =>
      store.setState((state) => ({ reportsByDraftId: { ...state.reportsByDraftId, [draft.id]: report } })),
    );
  }

  function runMediaUpload(upload: MediaUpload): Promise<void> {
    const setProgress = (fraction: number): void => store.setState({ transfer: { uploadId: upload.id, fraction } });
    return uploadMedia(account, upload, setProgress).finally(() => store.setState({ transfer: null }));
  }

  /** In order of priority. Only the oldest pending draft and the oldest pending file are listed, which keeps their order. */
  function listSteps(): Step[] {
    const drafts = sortDrafts(account.drafts.getState());
    const uploads = sortUploads(account.mediaUploads.getState());
    return [
      ...createSteps(filterByStatus(drafts, 'uploaded'), (draft) => finalizeUploadedDraft(account, draft)),
      ...createSteps(filterByStatus(drafts, 'discarded'), (draft) => finalizeDiscardedDraft(account, draft)),
      ...createSteps(filterByStatus(drafts, 'pending_upload').slice(0, 1), runDraftUpload),
      ...createSteps(filterByStatus(uploads, 'discarded'), (upload) => finalizeDiscardedUpload(account, upload)),
      ...createSteps(filterByStatus(uploads, 'pending').slice(0, 1), runMediaUpload),
    ];
  }

  /** Runs steps until only those are left that have failed during this run. */
  async function runSteps(): Promise<void> {
    const failedRecordIds = new Set<string>();
    isRunning = true;
    while (account.getToken() !== null) {
      const step = listSteps().find(({ recordId }) => !failedRecordIds.has(recordId));
      if (!step) {
        scheduleRetry();
        break;
      }
      await step.run().catch(() => failedRecordIds.add(step.recordId));
    }
    isRunning = false;
  }

  /** Sets no timer while offline, because the return of the connection starts a run. */
  function scheduleRetry(): void {
    if (listSteps().length > 0 && onlineManager.isOnline()) {
      retryTimer = setTimeout(startRun, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 3, MAX_RETRY_DELAY_MS);
    }
  }

  function startRun(): void {
    clearTimeout(retryTimer);
    if (!isRunning) {
      currentRun = runSteps();
    }
  }

  function processQueue(): Promise<void> {
    retryDelayMs = MIN_RETRY_DELAY_MS;
    startRun();
    return currentRun;
  }

  return { store, processQueue };
}
