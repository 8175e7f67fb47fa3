import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';

import { useExistingMedia, useReportFormContext, userInputOptions } from './reportForm';
import { useAccount } from './useAccount';
import { MAX_VOICE_NOTES_PER_REPORT } from '../stores/voiceNotes';
import type { Report, VoiceAttachment } from '../types/api';

interface FormVoiceNotes {
  attachments: VoiceAttachment[];
  /** The queued notes of the edited report, then the notes that were added in the form. */
  noteIds: string[];
  canAttachNote: boolean;
  /** `noteIds` may differ from the current ones by one note. */
  setNoteIds(noteIds: string[]): void;
  removeAttachment(attachment: VoiceAttachment): void;
}

export function useFormVoiceNotes(report: Report | undefined): FormVoiceNotes {
  const { control, setValue } = useReportFormContext();
  const { voiceAttachments, uploads, removeMedia } = useExistingMedia(report);
  const notesById = useStore(useAccount().voiceNotes);
  const addedIds = useWatch({ control, name: 'voiceNoteIds' });
  const voiceUploads = uploads.filter((upload) => upload.kind === 'voice');
  const queuedIds = voiceUploads.map(({ voiceNoteId }) => voiceNoteId);
  // Saving queues the added notes just before the form closes.
  const noteIds = [...new Set([...queuedIds, ...addedIds])].filter((id) => id in notesById);

  function setNoteIds(nextIds: string[]): void {
    const removedUpload = voiceUploads.find(
      ({ voiceNoteId }) => voiceNoteId in notesById && !nextIds.includes(voiceNoteId),
    );
    if (removedUpload) {
      removeMedia(removedUpload.id);
    }
    setValue(
      'voiceNoteIds',
      nextIds.filter((id) => !queuedIds.includes(id)),
      userInputOptions,
    );
  }

  return {
    attachments: voiceAttachments,
    noteIds,
    canAttachNote: voiceAttachments.length + noteIds.length < MAX_VOICE_NOTES_PER_REPORT,
    setNoteIds,
    removeAttachment: ({ id }) => removeMedia(id),
  };
}
