import type { Unsubscribe } from '../types/unsubscribe';

export type SpeechAvailability = 'available' | 'model_missing' | 'unsupported';

export type SpeechEvent =
  | { type: 'result'; transcript: string; isFinal: boolean }
  /** `level` is the input volume, from 0 to 1. */
  | { type: 'level'; level: number }
  /** `uri` is the finished 16 kHz, 16-bit mono WAV file, or null if none was written. */
  | { type: 'audio_end'; uri: string | null }
  /** `code` is an expo-speech-recognition error code, such as `client`, `interrupted` or `no-speech`. */
  | { type: 'error'; code: string }
  | { type: 'end' };

/** Records and transcribes on the device. It never uses a cloud recognizer. */
export interface SpeechRecognizer {
  /** Has no timeout, and can hang on Android. */
  getAvailability(languageTag: string): Promise<SpeechAvailability>;
  downloadModel(languageTag: string): Promise<void>;
  /**
   * Fails unless `getAvailability` has resolved with `available` for `languageTag`. A failed start can emit `error`
   * without `audio_end` and `end`. The result removes `listener`.
   */
  startRecognition(languageTag: string, listener: (event: SpeechEvent) => void): Unsubscribe;
  stopRecognition(): void;
  /**
   * Repairs the audio of the recognition that started at `startedAtMs` and ended with the app's process. Resolves with
   * the URI of a temporary WAV file, or with null if no audio was written.
   */
  recoverAudio(startedAtMs: number): Promise<string | null>;
}

interface AudioRecording {
  /** Resolves with the URI of the temporary M4A file. */
  stop(): Promise<string>;
}

/** Records without a transcript. It must not run while the speech recognizer does. */
export interface AudioRecorder {
  startRecording(listeners: { onLevel(level: number): void; onInterruption(): void }): Promise<AudioRecording>;
}

export interface PlaybackStatus {
  state: 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface AudioPlayback {
  pause(): void;
  resume(): void;
  release(): void;
}

export interface AudioPlayer {
  startPlayback(uri: string, listener: (status: PlaybackStatus) => void): Promise<AudioPlayback>;
}

export type AudioFormat = 'wav' | 'm4a' | 'mp3';

export interface AudioCompressor {
  /** Writes a temporary mono file of at most 64 kbit/s and leaves the source unchanged. Rejects on failure. */
  compressWav(sourceUri: string): Promise<{ uri: string; format: AudioFormat }>;
}
