import { onlineManager } from '@tanstack/react-query';

import { getErrorCode, isTransientError } from './failures';
import { getVoiceUploadId, type Media, type MediaUpload, sortUploads } from '../../stores/mediaUploads';
import type { Report } from '../../types/api';
import { getReport } from '../../types/api/sdk.gen';
import { includesMedia, omitMedia } from '../../utils/reportMedia';
import type { ReportValues } from '../../utils/reportValues';
import type { AccountData } from '../account';
import { getAuthOptions } from '../accountAuth';
import { ignoreNotFound } from '../apiError';
import { deleteUploadedPhoto, uploadPhoto } from '../photos';
import { cacheReport } from '../reportCache';
import { removeVoiceAttachment } from '../voice/deletion';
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
    ...voiceNoteIds.map((voiceNoteId) =>
      appendUpload(getVoiceUploadId(reportId, voiceNoteId), { kind: 'voice', voiceNoteId }),
    ),
  ]);
}

export function resetUpload(account: AccountData, upload: MediaUpload): Promise<void> {
  return account.mediaUploads.saveRecord({ ...upload, status: 'pending', failureCount: 0, errorCode: null });
}

/** A voice note's file belongs to the note, and stays. */
async function deletePhotoFile({ adapters }: AccountData, upload: MediaUpload): Promise<void> {
  if (upload.kind === 'photo') {
    await adapters.files.deleteFile(upload.photo.path);
  }
}

/** Removes `upload` from its report at once. The queue deletes its copy if a request has already arrived. */
export async function discardUpload(account: AccountData, upload: MediaUpload): Promise<void> {
  await account.mediaUploads.saveRecord({ ...upload, status: 'discarded' });
  await deletePhotoFile(account, upload);
}

/** Deletes the file first, so that none outlives its record. */
export async function deleteUpload(account: AccountData, upload: MediaUpload): Promise<void> {
  await deletePhotoFile(account, upload);
  await account.mediaUploads.deleteRecord(upload.id);
}

/** Deletes the photos and voice attachments in `mediaIds` from the server. Resolves with `report` without them. */
export async function deleteUploadedMedia(
  account: AccountData,
  report: Report,
  mediaIds: readonly string[],
): Promise<Report> {
  const photos = report.photos.filter((photo) => includesMedia(mediaIds, photo));
  const attachments = report.voiceAttachments.filter((attachment) => includesMedia(mediaIds, attachment));
  await Promise.all([
    ...photos.map(({ id }) => deleteUploadedPhoto(account, id)),
    ...attachments.map((attachment) => removeVoiceAttachment(account, attachment)),
  ]);
  return omitMedia(report, mediaIds);
}

/** False if the user has discarded `upload`, or queued it again, since the step began. */
function isUnchanged(account: AccountData, upload: MediaUpload): boolean {
  return account.mediaUploads.getState()[upload.id] === upload;
}

async function fetchReport(account: AccountData, reportId: string): Promise<Report> {
  return (await getReport({ path: { id: reportId }, ...getAuthOptions(account) })).data;
}

async function sendFile(account: AccountData, upload: MediaUpload, onProgress: ProgressListener): Promise<void> {
  const { reportId } = upload;
  if (upload.kind === 'voice') {
    return uploadVoiceNote(account, { noteId: upload.voiceNoteId, reportId, onProgress });
  }
  // The file is missing if the app was terminated during `deleteUpload`.
  if ((await account.adapters.files.getSize(upload.photo.path)) !== null) {
    await uploadPhoto(account, { route: `/reports/${reportId}/photos`, photo: upload.photo, onProgress });
  }
}

async function recordFailure(account: AccountData, upload: MediaUpload, error: unknown): Promise<void> {
  const errorCode = getErrorCode(error);
  if (errorCode === 'not_found') {
    // The report was deleted on another phone.
    return deleteUpload(account, upload);
  }
  // An attempt while offline or signed out does not count.
  if (isUnchanged(account, upload) && onlineManager.isOnline() && errorCode !== 'unauthenticated') {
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
  if (isUnchanged(account, upload)) {
    await deleteUpload(account, upload);
  }
}

/** The queue's step for a `discarded` upload. */
export async function finalizeDiscardedUpload(account: AccountData, upload: MediaUpload): Promise<void> {
  const report = await fetchReport(account, upload.reportId).catch(ignoreNotFound);
  if (report) {
    cacheReport(account.queryClient, await deleteUploadedMedia(account, report, [upload.id]));
  }
  if (isUnchanged(account, upload)) {
    await deleteUpload(account, upload);
  }
}
