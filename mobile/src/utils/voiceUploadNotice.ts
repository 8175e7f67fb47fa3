import type { TFunction } from 'i18next';

/** Says what the server receives when `recordings` are attached to a report. */
export function describeVoiceUpload(recordings: readonly { transcript: string }[], t: TFunction): string {
  const hasTranscript = recordings.some(({ transcript }) => transcript !== '');
  return t(hasTranscript ? 'voiceNotes.uploadNotice' : 'voiceNotes.audioOnlyUploadNotice');
}
