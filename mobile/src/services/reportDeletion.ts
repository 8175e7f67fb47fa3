import type { AccountData } from './account';
import { getAuthOptions } from './accountAuth';
import { ignoreNotFound } from './apiError';
import { discardDraft } from './drafts';
import { evictReport } from './reportCache';
import { deleteUpload, listReportUploads } from './uploads/mediaUploads';
import { deleteReportVoiceKeys } from './voice/deletion';
import { deleteReport as requestDeletion } from '../types/api/sdk.gen';

/** Deletes a report from the server, and only then everything that this phone holds for it. Safe to repeat. */
export async function deleteReport(account: AccountData, reportId: string): Promise<void> {
  await requestDeletion({ path: { id: reportId }, ...getAuthOptions(account) }).catch(ignoreNotFound);

  // A remaining draft of this report would create it again.
  const draft = Object.values(account.drafts.getState()).find((candidate) => candidate.reportId === reportId);
  if (draft) {
    await discardDraft(account, draft.id);
  }
  await Promise.all(listReportUploads(account, reportId).map((upload) => deleteUpload(account, upload)));
  await account.plates.deleteRecord(reportId);
  await deleteReportVoiceKeys(account, reportId);
  evictReport(account.queryClient, reportId);
}
