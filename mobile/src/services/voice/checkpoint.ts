import { type AudioFile, hasNoteContent, type VoiceNote } from '../../stores/voiceNotes';
import type { AccountData } from '../account';

/** Holds the note that is being dictated. Its `audio` names a file that exists only after the stop. */
const CHECKPOINT_KEY = 'dictation.checkpoint';

export function saveCheckpoint({ storage }: AccountData, note: VoiceNote): Promise<void> {
  return storage.entries.setItem(CHECKPOINT_KEY, JSON.stringify(note));
}

export function deleteCheckpoint({ storage }: AccountData): Promise<void> {
  return storage.entries.removeItem(CHECKPOINT_KEY);
}

async function recoverAudio({ adapters }: AccountData, { audio, createdAt }: VoiceNote): Promise<AudioFile | null> {
  const { files, speechRecognizer } = adapters;
  // An unfinished M4A file lacks its sample table, so only the recognizer's audio can be repaired.
  if (audio?.format === 'wav') {
    const uri = await speechRecognizer.recoverAudio(Date.parse(createdAt));
    if (uri) {
      await files.importFile(uri, audio.path);
    }
  }
  return audio && (await files.getSize(audio.path)) ? audio : null;
}

/** Saves the note of a dictation that ended with the app's process. */
export async function recoverDictation(account: AccountData): Promise<void> {
  const entry = await account.storage.entries.getItem(CHECKPOINT_KEY);
  if (!entry) {
    return;
  }
  const checkpoint = JSON.parse(entry) as VoiceNote;
  if (!(checkpoint.id in account.voiceNotes.getState())) {
    const note = { ...checkpoint, audio: await recoverAudio(account, checkpoint).catch(() => null) };
    if (hasNoteContent(note)) {
      await account.voiceNotes.saveRecord(note);
    }
  }
  await deleteCheckpoint(account);
}
