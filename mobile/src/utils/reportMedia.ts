import type { Photo, Report, VoiceAttachment } from '../types/api';

/** Whether `mediaIds` holds the id of `media`, or the id of the queued upload that created it. */
export function includesMedia(mediaIds: readonly string[], media: Photo | VoiceAttachment): boolean {
  return mediaIds.some((mediaId) => mediaId === media.id || mediaId === media.idempotencyKey);
}

export function omitMedia(report: Report, mediaIds: readonly string[]): Report {
  return {
    ...report,
    photos: report.photos.filter((photo) => !includesMedia(mediaIds, photo)),
    voiceAttachments: report.voiceAttachments.filter((attachment) => !includesMedia(mediaIds, attachment)),
  };
}
