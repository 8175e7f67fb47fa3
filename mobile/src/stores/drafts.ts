import type { ApiErrorCode } from '../services/apiError';
import { createEmptyValues, isLocationUserDefined, type ReportValues } from '../utils/reportValues';

/**
 * | Status           | Event                            | Next status      |
 * | ---------------- | -------------------------------- | ---------------- |
 * | `unfinished`     | the user saves                   | `pending_upload` |
 * | `pending_upload` | the server has its values        | `uploaded`       |
 * | `pending_upload` | the server refuses them          | `rejected`       |
 * | `pending_upload` | the user edits                   | `unfinished`     |
 * | `rejected`       | the user edits                   | `unfinished`     |
 * | any of the above | the user discards                | `discarded`      |
 * | `uploaded`       | its media is queued              | deleted          |
 * | `discarded`      | the server has no report from it | deleted          |
 *
 * Each transition is one storage write, so the app can be terminated between any two.
 */
export type DraftStatus = 'unfinished' | 'pending_upload' | 'rejected' | 'uploaded' | 'discarded';

export interface Draft {
  /** Also the idempotency key of its `POST /reports`. */
  id: string;
  status: DraftStatus;
  values: ReportValues;
  createdAt: string;
  /** Orders the queue, and is assigned at the first save. From then on, the server may have the report. */
  sequenceNumber: number | null;
  /** Whether it was reopened after its first save, so that the server may have older values. */
  wasReopened: boolean;
  /** Null unless `status` is `uploaded`. */
  reportId: string | null;
  /** Why the last upload attempt failed. */
  errorCode: ApiErrorCode | null;
}

/** In upload order, after those that were never saved. */
export function sortDrafts(drafts: Record<string, Draft>): Draft[] {
  return Object.values(drafts).sort((a, b) => (a.sequenceNumber ?? 0) - (b.sequenceNumber ?? 0));
}

/** False for a draft that only awaits the queue's clean-up, and that the user no longer sees. */
export function isDraftEditable({ status }: Draft): boolean {
  return status !== 'uploaded' && status !== 'discarded';
}

/** Whether `draft` holds nothing but the time and the position that the app filled in. */
export function isDraftUntouched({ values, createdAt }: Draft): boolean {
  const emptyValues = { ...values, ...createEmptyValues(createdAt), location: values.location };
  return !isLocationUserDefined(values.location) && JSON.stringify(values) === JSON.stringify(emptyValues);
}
