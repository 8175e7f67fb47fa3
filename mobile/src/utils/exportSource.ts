import { createReportBody } from './reportValues';
import type { Draft } from '../stores/drafts';
import type { MediaUpload } from '../stores/mediaUploads';
import type { VoiceNote } from '../stores/voiceNotes';
import type { Report } from '../types/api';
import type { ExportSection, ExportSource } from '../types/reportExport';

export function createDraftSource({ values, createdAt }: Draft, voiceNotes: VoiceNote[]): ExportSource {
  const body = createReportBody(values);
  return {
    ...body,
    createdAt,
    report: null,
    hasPlate: body.plate !== null,
    photos: values.photos,
    recordings: selectNotes(voiceNotes, values.voiceNoteIds),
  };
}

/** `uploads` are the report's queued media, which follow what the server already has. */
export function createReportSource(
  report: Report,
  { plate, uploads, voiceNotes }: { plate: string | null; uploads: MediaUpload[]; voiceNotes: VoiceNote[] },
): ExportSource {
  const queuedPhotos = uploads.filter((upload) => upload.kind === 'photo').map(({ photo }) => photo);
  const queuedNoteIds = uploads.filter((upload) => upload.kind === 'voice').map(({ voiceNoteId }) => voiceNoteId);
  return {
    ...report,
    report,
    plate,
    photos: [...report.photos, ...queuedPhotos],
    recordings: [...report.voiceAttachments, ...selectNotes(voiceNotes, queuedNoteIds)],
  };
}

function selectNotes(voiceNotes: VoiceNote[], noteIds: string[]): VoiceNote[] {
  return noteIds.flatMap((noteId) => voiceNotes.filter(({ id }) => id === noteId));
}

export interface AvailableSection {
  name: ExportSection;
  /** Absent for a section whose content is not known before the export. */
  itemCount?: number;
}

/** The sections that `source` can have content for. */
export function listAvailableSections({ report, photos, recordings }: ExportSource): AvailableSection[] {
  const sections: AvailableSection[] = [
    { name: 'photos', itemCount: photos.length },
    { name: 'transcripts', itemCount: recordings.length },
  ];
  if (report) {
    sections.push(
      { name: 'statements', itemCount: report.offerCount },
      { name: 'matches', itemCount: report.matchCount },
      { name: 'contacts' },
      { name: 'verificationLink' },
    );
  }
  return sections.filter(({ itemCount }) => itemCount !== 0);
}
