import type { AccountData } from './account';
import { getAuthOptions } from './accountAuth';
import { ignoreNotFound } from './apiError';
import { discardDraft } from './drafts';
import { queryKeys } from './queryKeys';
import { evictReport } from './reportCache';
import { deleteUpload, listReportUploads } from './uploads/mediaUploads';
import { deleteReportVoiceKeys } from './voice/deletion';
import type { Report } from '../types/api';
import { deleteReport as requestDeletion } from '../types/api/sdk.gen';

/** Deletes a report from the server, and only then everything that this phone holds for it. Safe to repeat. */
export async function deleteReport(account: AccountData, reportId: string): Promise<void> {
  await requestDeletion({ path: { id: reportId }, ...getAuthOptions(account) }).catch(ignoreNotFound);

  // After a lost response the report's draft is still queued, and would create it again.
  const draftId = account.queryClient.getQueryData<Report>(queryKeys.getReportKey(reportId))?.idempotencyKey;
  if (draftId) {
    await discardDraft(account, draftId);
  }
  await Promise.all(listReportUploads(account, reportId).map((upload) => deleteUpload(account, upload)));
  await account.plates.deleteRecord(reportId);
  await deleteReportVoiceKeys(account, reportId);
  evictReport(account.queryClient, reportId);
}
