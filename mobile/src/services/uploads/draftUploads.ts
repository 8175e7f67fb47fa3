import { getErrorCode, isTransientError } from './failures';
import { enqueueMedia } from './mediaUploads';
import type { Draft } from '../../stores/drafts';
import type { Report } from '../../types/api';
import { createReport, getReportByIdempotencyKey, updateReport } from '../../types/api/sdk.gen';
import { createReportBody } from '../../utils/reportValues';
import type { AccountData } from '../account';
import { getAuthOptions } from '../accountAuth';
import { ApiError, ignoreNotFound } from '../apiError';
import { findDraft } from '../drafts';
import { cacheReport } from '../reportCache';
import { deleteReport } from '../reportDeletion';
import { savePlate } from '../reportPlates';

/** Makes the server hold exactly one report with the values of `draft`. Safe to repeat. */
async function sendValues(account: AccountData, draft: Draft): Promise<Report> {
  const body = createReportBody(draft.values);
  const headers = { 'Idempotency-Key': draft.id };
  let report = (await createReport({ body, headers, ...getAuthOptions(account) })).data;
  if (!report.id) {
    // A 2xx response without a report comes from something other than the API.
    throw new ApiError('network');
  }
  if (draft.wasReopened) {
    // A repeated POST returns the report as the first one created it.
    report = (await updateReport({ path: { id: report.id }, body, ...getAuthOptions(account) })).data;
  }
  await savePlate(account, report, body.plate);
  return report;
}

async function recordFailure(account: AccountData, draft: Draft, error: unknown): Promise<never> {
  if (findDraft(account, draft.id) === draft) {
    const errorCode = getErrorCode(error);
    const status = isTransientError(errorCode) ? 'pending_upload' : 'rejected';
    await account.drafts.saveRecord({ ...draft, status, errorCode });
  }
  throw error;
}

/** The queue's step for a `pending_upload` draft. `onUploaded` is called just before the draft becomes `uploaded`. */
export async function uploadDraft(
  account: AccountData,
  draft: Draft,
  onUploaded: (report: Report) => void,
): Promise<void> {
  const report = await sendValues(account, draft).catch((error) => recordFailure(account, draft, error));

  // If the user edited or discarded the draft during the request, a later step sends that change.
  if (findDraft(account, draft.id) === draft) {
    cacheReport(account.queryClient, report);
    onUploaded(report);
    await account.drafts.saveRecord({ ...draft, status: 'uploaded', reportId: report.id });
  }
}

/** The queue's step for an `uploaded` draft. */
export async function finalizeUploadedDraft(account: AccountData, { id, reportId, values }: Draft): Promise<void> {
  if (!reportId) {
    throw new Error(`Draft ${id} has status uploaded but no reportId`);
  }
  await enqueueMedia(account, reportId, values);
  await account.drafts.deleteRecord(id);
}

/** The queue's step for a `discarded` draft. */
export async function finalizeDiscardedDraft(account: AccountData, draft: Draft): Promise<void> {
  const reportId = await findCreatedReportId(account, draft);
  if (reportId) {
    await deleteReport(account, reportId);
  }
  await account.drafts.deleteRecord(draft.id);
}

async function findCreatedReportId(account: AccountData, draft: Draft): Promise<string | null> {
  if (draft.sequenceNumber === null) {
    return null;
  }
  const options = { path: { key: draft.id }, ...getAuthOptions(account) };
  const response = await getReportByIdempotencyKey(options).catch(ignoreNotFound);
  return response?.data.id ?? null;
}
