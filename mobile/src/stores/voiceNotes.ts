import type { AudioFormat } from '../adapters/audio';
import type { FilePath } from '../adapters/storage';

export const MAX_VOICE_NOTES_PER_REPORT = 3;
export const MAX_VOICE_NOTE_DURATION_SEC = 600;

export interface AudioFile {
  path: FilePath;
  format: AudioFormat;
}

export interface VoiceNote {
  id: string;
  /** Null if only the transcript exists, because the phone wrote no audio file. */
  audio: AudioFile | null;
  durationSec: number;
  transcript: string;
  /** Input levels from 0 to 1, at equal intervals over the recording. */
  waveform: number[];
  /** When the recording started, with the phone's UTC offset. */
  createdAt: string;
  /** Set once the encrypted recording is on the server. */
  attachedReportId: string | null;
}

/** The directory of a note's audio file, relative to the account's documents. */
export function getNoteDirectoryName(noteId: string): string {
  return `voice/${noteId}`;
}

/** False for a recording without words that is missing or shorter than a second. */
export function hasNoteContent({ transcript, audio, durationSec }: VoiceNote): boolean {
  return transcript !== '' || (audio !== null && durationSec > 0);
}
