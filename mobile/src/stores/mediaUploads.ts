import type { ApiErrorCode } from '../services/apiError';
import type { LocalPhoto } from '../types/photo';

export type Media = { kind: 'photo'; photo: LocalPhoto } | { kind: 'voice'; voiceNoteId: string };

/** A photo or a voice note that is queued for a report that the server already has. */
export type MediaUpload = Media & {
  /** Also the idempotency key of its request, which the stored photo or attachment then carries. */
  id: string;
  reportId: string;
  /** Orders the queue. */
  sequenceNumber: number;
  /**
   * A `failed` upload is kept until the user retries or removes it. A removed one is `discarded` until the queue has
   * deleted what an earlier attempt may have stored on the server.
   */
  status: 'pending' | 'failed' | 'discarded';
  failureCount: number;
  /** Why the last counted attempt failed. */
  errorCode: ApiErrorCode | null;
};

export function sortUploads(uploads: Record<string, MediaUpload>): MediaUpload[] {
  return Object.values(uploads).sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}

/** The uploads that the user sees, in upload order. */
export function listVisibleUploads(uploads: Record<string, MediaUpload>): MediaUpload[] {
  return sortUploads(uploads).filter(({ status }) => status !== 'discarded');
}

export function listVoiceNoteIds(uploads: readonly MediaUpload[]): string[] {
  return uploads.flatMap((upload) => (upload.kind === 'voice' ? [upload.voiceNoteId] : []));
}

export function getVoiceUploadId(reportId: string, voiceNoteId: string): string {
  return `${reportId}.${voiceNoteId}`;
}
