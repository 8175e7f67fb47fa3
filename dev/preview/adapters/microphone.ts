import type { FakeAudioRecorder } from '@sightline/fakes/audioRecorder';
import type { FakeSpeechRecognizer } from '@sightline/fakes/speechRecognizer';
import type { AudioRecorder, SpeechRecognizer } from '@sightline/mobile/src/adapters/audio';

import { buildResultEvents, type SpeechScript } from './speechScript';

const TICK_INTERVAL_MS = 100;
const WORDS_PER_SECOND = 2.5;

export function createScriptedSpeechRecognizer(
  recognizer: FakeSpeechRecognizer,
  script: SpeechScript,
): SpeechRecognizer {
  function playScript(): void {
    const recognition = recognizer.activeRecognition;
    if (!recognition) {
      return;
    }
    const results = buildResultEvents(script.text);
    let emittedCount = 0;
    runTicksWhile(
      () => recognizer.activeRecognition === recognition,
      (elapsedSec) => {
        const dueCount = Math.floor(elapsedSec * WORDS_PER_SECOND);
        results.slice(emittedCount, dueCount).forEach((result) => recognizer.emitEvent(result));
        emittedCount = dueCount;
        recognizer.emitEvent({ type: 'level', level: calculateLevel(elapsedSec) });
      },
    );
  }

  return {
    ...recognizer,
    startRecognition(languageTag, listener) {
      const unsubscribe = recognizer.startRecognition(languageTag, listener);
      playScript();
      return unsubscribe;
    },
  };
}

export function createScriptedAudioRecorder(recorder: FakeAudioRecorder): AudioRecorder {
  return {
    async startRecording(listeners) {
      const recording = await recorder.startRecording(listeners);
      runTicksWhile(
        () => recorder.isRecording(),
        (elapsedSec) => recorder.emitLevel(calculateLevel(elapsedSec)),
      );
      return recording;
    },
  };
}

/** Measures the elapsed time with `Date`, so that it stays right when a test moves the clock forward. */
function runTicksWhile(isActive: () => boolean, onTick: (elapsedSec: number) => void): void {
  const startedAtMs = Date.now();
  const timer = setInterval(() => {
    if (isActive()) {
      onTick((Date.now() - startedAtMs) / 1000);
    } else {
      clearInterval(timer);
    }
  }, TICK_INTERVAL_MS);
}

/** Imitates speech: quick syllables within slower phrases. */
function calculateLevel(elapsedSec: number): number {
  const syllable = Math.abs(Math.sin(elapsedSec * 13));
  const phrase = 0.65 + 0.35 * Math.sin(elapsedSec * 2.3);
  return 0.12 + 0.88 * syllable * phrase;
}
