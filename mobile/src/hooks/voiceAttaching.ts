import { useDrafts } from './drafts';
import { useMediaUploads } from './mediaUploads';
import { useVoiceNotes } from './voiceNotes';
import { parseNoteId } from '../services/voice/keys';
import { listVoiceNoteIds } from '../stores/mediaUploads';
import { MAX_VOICE_NOTES_PER_REPORT, type VoiceNote } from '../stores/voiceNotes';
import type { Report, VehicleType } from '../types/api';
import { countDaysUntil } from '../utils/timestamps';

export type VoiceNoteStatus = 'local' | 'in_draft' | 'queued' | 'attached' | 'transcript_only';

type AttachRestriction = 'already_attached' | 'limit_reached' | 'edit_window_closed';

/** A report or a draft to which a note may be attached. */
export interface AttachTarget {
  id: string;
  /** Null for a draft. */
  caseNumber: string | null;
  occurredAt: string;
  description: string;
  vehicleType: VehicleType | null;
  restriction: AttachRestriction | null;
}

export function useVoiceNoteStatus(note: VoiceNote): VoiceNoteStatus {
  const drafts = useDrafts();
  const uploads = useMediaUploads();
  const draft = drafts.find(({ values }) => values.voiceNoteIds.includes(note.id));
  if (!note.audio) {
    return 'transcript_only';
  }
  if (draft?.status === 'pending_upload' || listVoiceNoteIds(uploads).includes(note.id)) {
    return 'queued';
  }
  if (draft) {
    return 'in_draft';
  }
  return note.attachedReportId ? 'attached' : 'local';
}

/** The user's drafts, followed by `reports`. */
export function useAttachTargets(noteId: string, reports: readonly Report[]): AttachTarget[] {
  const drafts = useDrafts();
  const uploads = useMediaUploads();
  const localNoteIds = useVoiceNotes().map(({ id }) => id);

  function findRestriction(pendingNoteIds: readonly string[], uploadedNoteIds: string[]): AttachRestriction | null {
    const noteIds = new Set([...pendingNoteIds.filter((id) => localNoteIds.includes(id)), ...uploadedNoteIds]);
    if (noteIds.has(noteId)) {
      return 'already_attached';
    }
    return noteIds.size >= MAX_VOICE_NOTES_PER_REPORT ? 'limit_reached' : null;
  }

  function findReportRestriction(report: Report): AttachRestriction | null {
    if (countDaysUntil(report.editableUntil) === 0) {
      return 'edit_window_closed';
    }
    return findRestriction(
      listVoiceNoteIds(uploads.filter(({ reportId }) => reportId === report.id)),
      report.voiceAttachments.map(({ encKeyRef }) => parseNoteId(encKeyRef)),
    );
  }

  return [
    ...drafts.map(({ id, values }) => ({
      ...values,
      id,
      caseNumber: null,
      restriction: findRestriction(values.voiceNoteIds, []),
    })),
    ...reports
      .filter((report) => !drafts.some(({ id }) => id === report.idempotencyKey))
      .map((report) => ({ ...report, restriction: findReportRestriction(report) })),
  ];
}
