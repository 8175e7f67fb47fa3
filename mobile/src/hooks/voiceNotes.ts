import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDiscardUploads, useMediaUploads } from './mediaUploads';
import { useAccount } from './useAccount';
import { deleteVoiceNote } from '../services/voice/deletion';
import { loadKey, parseNoteId } from '../services/voice/keys';
import type { VoiceNote } from '../stores/voiceNotes';
import type { VoiceAttachment } from '../types/api';

/** The notes on this phone, newest first. */
export function useVoiceNotes(): VoiceNote[] {
  const notes = useStore(useAccount().voiceNotes);
  return Object.values(notes).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function useVoiceNote(noteId: string): VoiceNote | undefined {
  return useStore(useAccount().voiceNotes, (notes) => notes[noteId]);
}

/** Returns a function that deletes a note and discards its queued uploads. */
export function useDeleteVoiceNote(): (noteId: string) => Promise<void> {
  const account = useAccount();
  const uploads = useMediaUploads();
  const discardUploads = useDiscardUploads();
  return async (noteId) => {
    await discardUploads(uploads.filter((upload) => upload.kind === 'voice' && upload.voiceNoteId === noteId));
    await deleteVoiceNote(account, noteId);
  };
}

/** The local note that `attachment` was made from, while this phone still has it. */
export function useSourceNote(attachment: VoiceAttachment): VoiceNote | undefined {
  return useVoiceNote(parseNoteId(attachment.encKeyRef));
}

export function useIsKeyMissing({ encKeyRef }: VoiceAttachment): boolean {
  const account = useAccount();
  const { data: isKeyMissing = false } = useQuery({
    queryKey: ['missingVoiceKeys', encKeyRef],
    queryFn: async () => (await loadKey(account, encKeyRef)) === null,
  });
  return isKeyMissing;
}
