import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useAccount } from './useAccount';
import { useToast } from './useToast';
import { discardUpload, enqueueMedia, resetUpload } from '../services/uploads/mediaUploads';
import { listVisibleUploads, type MediaUpload } from '../stores/mediaUploads';
import type { Photo, Report, VoiceAttachment } from '../types/api';
import { omitMedia } from '../utils/reportMedia';

/** All queued photos and voice notes, in upload order. */
export function useMediaUploads(): MediaUpload[] {
  return useStore(useAccount().mediaUploads, useShallow(listVisibleUploads));
}

export function useReportUploads(reportId: string): MediaUpload[] {
  return useStore(
    useAccount().mediaUploads,
    useShallow((uploads) => listVisibleUploads(uploads).filter((upload) => upload.reportId === reportId)),
  );
}

export interface ReportMedia {
  photos: Photo[];
  voiceAttachments: VoiceAttachment[];
  uploads: MediaUpload[];
}

/** Lists each file of `report` once. After a lost response, the server has a file that is still queued or discarded. */
export function useReportMedia(report: Report | undefined): ReportMedia {
  const uploadsById = useStore(useAccount().mediaUploads);
  if (!report) {
    return { photos: [], voiceAttachments: [], uploads: [] };
  }
  const { photos, voiceAttachments } = omitMedia(report, Object.keys(uploadsById));
  const uploads = listVisibleUploads(uploadsById).filter(({ reportId }) => reportId === report.id);
  return { photos, voiceAttachments, uploads };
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

export function useDiscardUploads(): (uploads: readonly MediaUpload[]) => Promise<void> {
  const account = useAccount();
  return async (uploads) => {
    await Promise.all(uploads.map((upload) => discardUpload(account, upload)));
    void account.uploadQueue.processQueue();
  };
}
