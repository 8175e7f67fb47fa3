import { getSpeechLanguageTag } from './speechAvailability';
import type { RecognitionResult } from './transcript';
import type { AudioFormat } from '../../adapters/audio';
import type { DeviceAdapters } from '../../adapters/deviceAdapters';
import { resolveWithin } from '../../utils/promises';

const FINALIZATION_TIMEOUT_MS = 15_000;
/** After a failed start, `end` may never arrive, and the user is already speaking. */
const FAILED_START_TIMEOUT_MS = 500;
const TIMEOUT_STEP_MS = 500;

export interface RecordingListeners {
  onLevel(level: number): void;
  onResult(result: RecognitionResult): void;
  /** The recording ended without a call of `stop`. Its audio is still available from `stop`. */
  onInterruption(): void;
  /** As `onInterruption`, when the cause is a fault of the recognizer. */
  onRecognizerError(): void;
}

export interface Recording {
  format: AudioFormat;
  /** Resolves with the URI of the temporary audio file. Rejects if none was written. */
  stop(): Promise<string>;
}

/** Waits in steps: one long timer would expire while the app is suspended, before the recognizer could answer. */
async function waitForFinalization(finalization: Promise<void>, timeoutMs: number): Promise<void> {
  const isFinalized = finalization.then(() => true);
  for (let waitedMs = 0; waitedMs < timeoutMs; waitedMs += TIMEOUT_STEP_MS) {
    if (await resolveWithin(isFinalized, TIMEOUT_STEP_MS, false)) {
      return;
    }
  }
}

export function startTranscribedRecording(adapters: DeviceAdapters, listeners: RecordingListeners): Recording {
  const { speechRecognizer } = adapters;
  let audioUri: string | null = null;
  let hasCapturedAudio = false;
  let hasEnded = false;
  let resolveFinalization: () => void;
  const finalization = new Promise<void>((resolve) => {
    resolveFinalization = resolve;
  });

  /** Android repeats its last events, and answers a requested stop with the error `client`. */
  function reportFirstEnd(listener: () => void): void {
    if (!hasEnded) {
      hasEnded = true;
      listener();
    }
  }

  const unsubscribe = speechRecognizer.startRecognition(getSpeechLanguageTag(adapters), (event) => {
    switch (event.type) {
      case 'level':
        hasCapturedAudio = true;
        return listeners.onLevel(event.level);
      case 'result':
        hasCapturedAudio = true;
        return listeners.onResult(event);
      case 'audio_end':
        audioUri ??= event.uri;
        return;
      case 'error':
        return reportFirstEnd(event.code === 'interrupted' ? listeners.onInterruption : listeners.onRecognizerError);
      case 'end':
        resolveFinalization();
        return reportFirstEnd(listeners.onInterruption);
    }
  });

  return {
    format: 'wav',
    async stop() {
      const timeoutMs = hasEnded && !hasCapturedAudio ? FAILED_START_TIMEOUT_MS : FINALIZATION_TIMEOUT_MS;
      if (!hasEnded) {
        hasEnded = true;
        speechRecognizer.stopRecognition();
      }
      await waitForFinalization(finalization, timeoutMs);
      unsubscribe();
      if (!audioUri) {
        throw new Error('The speech recognizer emitted no audio URI');
      }
      return audioUri;
    },
  };
}

export async function startAudioOnlyRecording(
  { audioRecorder }: DeviceAdapters,
  listeners: RecordingListeners,
): Promise<Recording> {
  const recording = await audioRecorder.startRecording(listeners);
  return { format: 'm4a', stop: () => recording.stop() };
}
