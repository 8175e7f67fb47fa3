import type { AccountData } from './account';
import { closeReopenedDrafts } from './drafts';
import { deleteStagedPhotos } from './photos';
import { recoverDictation } from './voice/checkpoint';

/**
 * Completes what open forms and a running dictation left unfinished when the app's process ended.
 * It never rejects, so that the app also starts with a full storage. The next start repeats a failed step.
 */
export async function recoverInterruptedCapture(account: AccountData): Promise<void> {
  await Promise.allSettled([recoverDictation(account), closeReopenedDrafts(account), deleteStagedPhotos(account)]);
}
