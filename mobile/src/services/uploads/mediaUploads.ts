import { onlineManager } from '@tanstack/react-query';

import { getErrorCode, isTransientError } from './failures';
import { type Media, type MediaUpload, sortUploads } from '../../stores/mediaUploads';
import type { Report } from '../../types/api';
import { getReport } from '../../types/api/sdk.gen';
import type { ReportValues } from '../../utils/reportValues';
import type { AccountData } from '../account';
import { getAuthOptions } from '../accountAuth';
import { deleteUploadedPhoto, uploadPhoto } from '../photos';
import { cacheReport } from '../reportCache';
import { removeVoiceAttachment } from '../voice/deletion';
import { parseNoteId } from '../voice/keys';
import { uploadVoiceNote } from '../voice/upload';

const MAX_RETRY_COUNT = 3;

type ProgressListener = (fraction: number) => void;

export function listReportUploads(account: AccountData, reportId: string): MediaUpload[] {
  return sortUploads(account.mediaUploads.getState()).filter((upload) => upload.reportId === reportId);
}

/** Safe to repeat, because each upload's id is derived from its media. The photos must have been persisted. */
export async function enqueueMedia(
  { mediaUploads }: AccountData,
  reportId: string,
  { photos, voiceNoteIds }: Pick<ReportValues, 'photos' | 'voiceNoteIds'>,
): Promise<void> {
  function appendUpload(id: string, media: Media): Promise<void> {
    const sequenceNumber = (sortUploads(mediaUploads.getState()).at(-1)?.sequenceNumber ?? 0) + 1;
    return mediaUploads.saveRecord({
      ...media,
      id,
      reportId,
      sequenceNumber,
      status: 'pending',
      failureCount: 0,
      errorCode: null,
    });
  }

  await Promise.all([
    ...photos.map((photo) => appendUpload(photo.id, { kind: 'photo', photo })),
    ...voiceNoteIds.map((voiceNoteId) => appendUpload(`${reportId}.${voiceNoteId}`, { kind: 'voice', voiceNoteId })),
  ]);
}

export function resetUpload(account: AccountData, upload: MediaUpload): Promise<void> {
  return account.mediaUploads.saveRecord({ ...upload, status: 'pending', failureCount: 0, errorCode: null });
}

/** Deletes a photo's file first, so that none outlives its record. A voice note stays on the phone. */
export async function removeUpload(account: AccountData, upload: MediaUpload): Promise<void> {
  if (upload.kind === 'photo') {
    await account.adapters.files.deleteFile(upload.photo.path);
  }
  await account.mediaUploads.deleteRecord(upload.id);
}

function isQueued(account: AccountData, upload: MediaUpload): boolean {
  return upload.id in account.mediaUploads.getState();
}

async function fetchReport(account: AccountData, reportId: string): Promise<Report> {
  return (await getReport({ path: { id: reportId }, ...getAuthOptions(account) })).data;
}

/** Uploads the file, and deletes it from the server again if the user removed `upload` in the meantime. */
async function sendFile(account: AccountData, upload: MediaUpload, onProgress: ProgressListener): Promise<void> {
  const { reportId } = upload;
  if (upload.kind === 'photo') {
    if ((await account.adapters.files.getSize(upload.photo.path)) === null) {
      // The app was terminated during `removeUpload`.
      return;
    }
    const photo = await uploadPhoto(account, { route: `/reports/${reportId}/photos`, photo: upload.photo, onProgress });
    if (!isQueued(account, upload)) {
      await deleteUploadedPhoto(account, photo.id);
    }
    return;
  }

  await uploadVoiceNote(account, { noteId: upload.voiceNoteId, reportId, onProgress });
  if (!isQueued(account, upload)) {
    const { voiceAttachments } = await fetchReport(account, reportId);
    const attachment = voiceAttachments.find(({ encKeyRef }) => parseNoteId(encKeyRef) === upload.voiceNoteId);
    if (attachment) {
      await removeVoiceAttachment(account, attachment);
    }
  }
}

async function recordFailure(account: AccountData, upload: MediaUpload, error: unknown): Promise<void> {
  const errorCode = getErrorCode(error);
  if (errorCode === 'not_found') {
    // The report was deleted on another phone.
    return removeUpload(account, upload);
  }
  // Being offline or signed out uses up no retry.
  if (isQueued(account, upload) && onlineManager.isOnline() && errorCode !== 'unauthenticated') {
    const failureCount = upload.failureCount + 1;
    const status = isTransientError(errorCode) && failureCount <= MAX_RETRY_COUNT ? 'pending' : 'failed';
    await account.mediaUploads.saveRecord({ ...upload, status, failureCount, errorCode });
  }
}

/** The queue's step for a `pending` upload. */
export async function uploadMedia(
  account: AccountData,
  upload: MediaUpload,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    await sendFile(account, upload, onProgress);
    cacheReport(account.queryClient, await fetchReport(account, upload.reportId));
  } catch (error) {
    await recordFailure(account, upload, error);
    throw error;
  }
  await removeUpload(account, upload);
}
