import type { ApiErrorCode } from '../services/apiError';
import type { LocalPhoto } from '../types/photo';

export type Media = { kind: 'photo'; photo: LocalPhoto } | { kind: 'voice'; voiceNoteId: string };

/** A photo or a voice note that is queued for a report that the server already has. */
export type MediaUpload = Media & {
  id: string;
  reportId: string;
  /** Orders the queue. */
  sequenceNumber: number;
  /** A `failed` upload is kept until the user retries or removes it. */
  status: 'pending' | 'failed';
  failureCount: number;
  /** Why the last counted attempt failed. */
  errorCode: ApiErrorCode | null;
};

export function sortUploads(uploads: Record<string, MediaUpload>): MediaUpload[] {
  return Object.values(uploads).sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}
