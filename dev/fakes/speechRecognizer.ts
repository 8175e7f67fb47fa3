import type { SpeechAvailability, SpeechEvent, SpeechRecognizer } from '@sightline/mobile/src/adapters/audio';

import { createEmitter } from './emitter';
import type { FakeFileStore } from './files';
import type { FakePermissions } from './permissions';
import { createPendingPromise } from './promises';
import { createWav } from './wav';

export interface FakeSpeechRecognizer extends SpeechRecognizer {
  availability: SpeechAvailability | 'hang';
  /** With `false`, `stopRecognition` emits nothing, and the test emits the last events itself. */
  finishesOnStop: boolean;
  activeRecognition: { languageTag: string; startedAtMs: number } | null;
  downloadedModels: string[];
  emitEvent(event: SpeechEvent): void;
  /** Emits `audio_end`, with a WAV file as long as the recognition, and then `end`. */
  finishRecognition(): void;
}

export function createFakeSpeechRecognizer(files: FakeFileStore, permissions: FakePermissions): FakeSpeechRecognizer {
  const events = createEmitter<SpeechEvent>();

  function getStartErrorCode(): string | null {
    if (permissions.statuses.microphone !== 'granted') {
      return 'not-allowed';
    }
    if (recognizer.availability !== 'available') {
      return 'language-not-supported';
    }
    return recognizer.activeRecognition ? 'busy' : null;
  }

  function writeActiveAudio(): string | null {
    const recognition = recognizer.activeRecognition;
    return recognition && files.createTemporaryFile(createWav((Date.now() - recognition.startedAtMs) / 1000), 'wav');
  }

  const recognizer: FakeSpeechRecognizer = {
    availability: 'available',
    finishesOnStop: true,
    activeRecognition: null,
    downloadedModels: [],
    async getAvailability() {
      return recognizer.availability === 'hang' ? createPendingPromise() : recognizer.availability;
    },
    async downloadModel(languageTag) {
      if (recognizer.availability === 'unsupported') {
        throw new Error(`No speech model exists for ${languageTag}`);
      }
      recognizer.downloadedModels.push(languageTag);
      recognizer.availability = 'available';
    },
    startRecognition(languageTag, listener) {
      const code = getStartErrorCode();
      if (code) {
        void Promise.resolve().then(() => listener({ type: 'error', code }));
      } else {
        recognizer.activeRecognition = { languageTag, startedAtMs: Date.now() };
      }
      return events.addListener(listener);
    },
    stopRecognition() {
      if (recognizer.finishesOnStop) {
        void Promise.resolve().then(() => recognizer.finishRecognition());
      }
    },
    emitEvent(event) {
      if (event.type === 'end') {
        recognizer.activeRecognition = null;
      }
      events.emitValue(event);
    },
    finishRecognition() {
      if (recognizer.activeRecognition) {
        recognizer.emitEvent({ type: 'audio_end', uri: writeActiveAudio() });
        recognizer.emitEvent({ type: 'end' });
      }
    },
    // A recognition that is still active at the start of the app was interrupted by a termination.
    async recoverAudio() {
      const uri = writeActiveAudio();
      recognizer.activeRecognition = null;
      return uri;
    },
  };
  return recognizer;
}
