import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { useExistingMedia, useReportFormContext, userInputOptions } from './reportForm';
import { useAccount } from './useAccount';
import { listVoiceNoteIds } from '../stores/mediaUploads';
import { MAX_VOICE_NOTES_PER_REPORT, type VoiceNote } from '../stores/voiceNotes';
import type { Report, VoiceAttachment } from '../types/api';

interface FormVoiceNotes {
  attachments: VoiceAttachment[];
  /** The queued notes of the edited report, then the notes that were added in the form. Deleted notes are omitted. */
  notes: VoiceNote[];
  canAttachNote: boolean;
  addNote(noteId: string): void;
  removeNote(noteId: string): void;
  removeAttachment(attachmentId: string): void;
}

export function useFormVoiceNotes(report: Report | undefined): FormVoiceNotes {
  const { control, setValue } = useReportFormContext();
  const { voiceAttachments, uploads, removeMedia } = useExistingMedia(report);
  const notesById = useStore(useAccount().voiceNotes);
  const addedIds = useWatch({ control, name: 'voiceNoteIds' }).filter((id) => id in notesById);
  // Saving queues the added notes just before the form closes, so both lists can hold an id.
  const notes = [...new Set([...listVoiceNoteIds(uploads), ...addedIds])].flatMap((id) => notesById[id] ?? []);

  function removeNote(noteId: string): void {
    const queuedUpload = uploads.find((upload) => upload.kind === 'voice' && upload.voiceNoteId === noteId);
    if (queuedUpload) {
      removeMedia(queuedUpload.id);
    } else {
      const remainingIds = addedIds.filter((id) => id !== noteId);
      setValue('voiceNoteIds', remainingIds, userInputOptions);
    }
  }

  return {
    attachments: voiceAttachments,
    notes,
    canAttachNote: voiceAttachments.length + notes.length < MAX_VOICE_NOTES_PER_REPORT,
    addNote: (noteId) => setValue('voiceNoteIds', [...addedIds, noteId], userInputOptions),
    removeNote,
    removeAttachment: removeMedia,
  };
}
