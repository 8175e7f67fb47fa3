import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { enqueueMedia, removeUpload, resetUpload } from '../services/uploads/mediaUploads';
import { type MediaUpload, sortUploads } from '../stores/mediaUploads';

/** All queued photos and voice notes, in upload order. */
export function useMediaUploads(): MediaUpload[] {
  return useStore(useAccount().mediaUploads, useShallow(sortUploads));
}

export function useReportUploads(reportId: string): MediaUpload[] {
  return useStore(
    useAccount().mediaUploads,
    useShallow((uploads) => sortUploads(uploads).filter((upload) => upload.reportId === reportId)),
  );
}

/** From 0 to 1, or null unless the upload is being transferred. */
export function useUploadProgress(uploadId: string): number | null {
  return useStore(useAccount().uploadQueue.store, ({ transfer }) =>
    transfer?.uploadId === uploadId ? transfer.fraction : null,
  );
}

export function useAttachVoiceNote(): (reportId: string, voiceNoteId: string) => Promise<void> {
  const account = useAccount();
  return async (reportId, voiceNoteId) => {
    await enqueueMedia(account, reportId, { photos: [], voiceNoteIds: [voiceNoteId] });
    void account.uploadQueue.processQueue();
  };
}

export function useRetryUploads(): (uploads: readonly MediaUpload[]) => void {
  const account = useAccount();
  const { showError } = useToast();
  return (uploads) => {
    Promise.all(uploads.map((upload) => resetUpload(account, upload))).then(
      account.uploadQueue.processQueue,
      showError,
    );
  };
}

export function useRemoveUploads(): (uploads: readonly MediaUpload[]) => Promise<unknown> {
  const account = useAccount();
  return (uploads) => Promise.all(uploads.map((upload) => removeUpload(account, upload)));
}
