import { createStore, type StoreApi } from 'zustand';

import { deleteCheckpoint, saveCheckpoint } from './checkpoint';
import {
  type Recording,
  type RecordingListeners,
  startAudioOnlyRecording,
  startTranscribedRecording,
} from './recording';
import { getTranscriptionAvailability, type TranscriptionAvailability } from './speechAvailability';
import { applyResult, emptyTranscript, getTranscriptText, type Transcript } from './transcript';
import type { AudioFormat } from '../../adapters/audio';
import type { AppLifecycle } from '../../adapters/system';
import {
  type AudioFile,
  getNoteDirectoryName,
  hasNoteContent,
  MAX_VOICE_NOTE_DURATION_SEC,
  type VoiceNote,
} from '../../stores/voiceNotes';
import type { Unsubscribe } from '../../types/unsubscribe';
import { toPhoneTimestamp } from '../../utils/timestamps';
import { resampleLevels } from '../../utils/waveform';
import type { AccountData } from '../account';

const TICK_INTERVAL_MS = 250;
const CHECKPOINT_INTERVAL_MS = 1000;
/** A recognizer error before any text and within this time is a failed start. */
const START_WINDOW_SEC = 3;
const STORED_LEVEL_COUNT = 64;

export type StopReason = 'user' | 'time_limit' | 'interruption';

export type ActivePhaseName = 'starting' | 'recording' | 'saving';
export type FailedPhaseName = 'permission_denied' | 'start_failed' | 'empty';

type DictationPhase =
  { name: ActivePhaseName | FailedPhaseName } | { name: 'saved'; note: VoiceNote; stopReason: StopReason };

interface DictationState {
  phase: DictationPhase;
  availability: TranscriptionAvailability;
  elapsedSec: number;
  levels: number[];
  transcript: Transcript;
}

/** One recording, from the permission prompt to the saved note. */
export interface Dictation {
  store: StoreApi<DictationState>;
  /** Does nothing after `stop`. */
  start(): Promise<void>;
  /** Saves what exists, or cancels a start that is in progress. Later calls do nothing. */
  stop(reason: StopReason): Promise<void>;
}

function waitForForeground(lifecycle: AppLifecycle): Promise<void> {
  return new Promise((resolve) => {
    if (lifecycle.isInForeground()) {
      return resolve();
    }
    const unsubscribe = lifecycle.onForegroundChange(() => {
      unsubscribe();
      resolve();
    });
  });
}

function startInterval(callback: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

/** `onSave` receives false if the storage write failed, in which case the note exists only until the app ends. */
export function createDictation(account: AccountData, onSave: (isPersisted: boolean) => void): Dictation {
  const { adapters, storage, voiceNotes } = account;
  const { cryptography, files, lifecycle, permissions } = adapters;
  const store = createStore<DictationState>(() => ({
    phase: { name: 'starting' },
    availability: 'available',
    elapsedSec: 0,
    levels: [],
    transcript: emptyTranscript,
  }));
  const noteId = cryptography.createUuid();
  const directoryPath = storage.getDocumentPath(getNoteDirectoryName(noteId));
  let startedAt = new Date();
  /** Resolves with null if no recording has started. */
  let recordingPromise: Promise<Recording | null> = Promise.resolve(null);
  let isStopRequested = false;
  let subscriptions: Unsubscribe[] = [];

  const listeners: RecordingListeners = {
    onLevel: (level) => store.setState(({ levels }) => ({ levels: [...levels, level] })),
    onResult: (result) => store.setState(({ transcript }) => ({ transcript: applyResult(transcript, result) })),
    onInterruption: () => void stop('interruption'),
    onRecognizerError() {
      if (getElapsedSec() < START_WINDOW_SEC && !getText()) {
        recordingPromise = recordingPromise.then(restartWithoutTranscript);
      } else {
        void stop('interruption');
      }
    },
  };

  function getText(): string {
    return getTranscriptText(store.getState().transcript);
  }

  function getElapsedSec(): number {
    const elapsedSec = Math.floor((Date.now() - startedAt.getTime()) / 1000);
    return Math.min(Math.max(elapsedSec, 0), MAX_VOICE_NOTE_DURATION_SEC);
  }

  function updateElapsedTime(): void {
    const elapsedSec = getElapsedSec();
    store.setState({ elapsedSec });
    if (elapsedSec === MAX_VOICE_NOTE_DURATION_SEC) {
      void stop('time_limit');
    }
  }

  function buildNote(audio: AudioFile | null): VoiceNote {
    const { elapsedSec, levels } = store.getState();
    return {
      id: noteId,
      audio,
      durationSec: elapsedSec,
      transcript: getText(),
      waveform: resampleLevels(levels, STORED_LEVEL_COUNT),
      createdAt: toPhoneTimestamp(startedAt),
      attachedReportId: null,
    };
  }

  function getAudioFile(format: AudioFormat): AudioFile {
    return { path: `${directoryPath}/recording.${format}`, format };
  }

  /** A failed write is ignored, because the final save reports a full storage. */
  function updateCheckpoint(): void {
    recordingPromise
      .then((recording) => recording && saveCheckpoint(account, buildNote(getAudioFile(recording.format))))
      .catch(() => undefined);
  }

  function removeSubscriptions(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
  }

  async function startRecording(availability: TranscriptionAvailability): Promise<Recording | null> {
    startedAt = new Date();
    store.setState({ phase: { name: 'recording' }, availability, levels: [] });
    try {
      return availability === 'available'
        ? startTranscribedRecording(adapters, listeners)
        : await startAudioOnlyRecording(adapters, listeners);
    } catch {
      removeSubscriptions();
      store.setState({ phase: { name: 'start_failed' } });
      return null;
    }
  }

  /** Stops `recording` and moves its file into the note's directory. Resolves with null if there is no file. */
  async function importAudio(recording: Recording | null): Promise<AudioFile | null> {
    if (!recording) {
      return null;
    }
    const audio = getAudioFile(recording.format);
    try {
      await files.importFile(await recording.stop(), audio.path);
      return audio;
    } catch {
      return null;
    }
  }

  async function restartWithoutTranscript(failedRecording: Recording | null): Promise<Recording | null> {
    await importAudio(failedRecording);
    await files.deleteDirectory(directoryPath);
    return isStopRequested ? null : startRecording('recognizer_failed');
  }

  async function start(): Promise<void> {
    if (isStopRequested) {
      return;
    }
    if (!(await permissions.requestPermission('microphone').catch(() => false))) {
      store.setState({ phase: { name: 'permission_denied' } });
      return;
    }
    const availability = await getTranscriptionAvailability(adapters);
    // Android's permission prompt counts as leaving the foreground, and Android records silence in the background.
    await waitForForeground(lifecycle);
    if (isStopRequested) {
      return;
    }
    subscriptions = [
      lifecycle.keepScreenAwake(),
      lifecycle.onForegroundChange(listeners.onInterruption),
      startInterval(updateElapsedTime, TICK_INTERVAL_MS),
      startInterval(updateCheckpoint, CHECKPOINT_INTERVAL_MS),
    ];
    recordingPromise = startRecording(availability);
  }

  async function stop(stopReason: StopReason): Promise<void> {
    isStopRequested = true;
    if (store.getState().phase.name === 'starting') {
      store.setState({ phase: { name: 'empty' } });
    }
    if (store.getState().phase.name !== 'recording') {
      return;
    }
    removeSubscriptions();
    store.setState({ phase: { name: 'saving' }, elapsedSec: getElapsedSec() });
    updateCheckpoint();

    const note = buildNote(await importAudio(await recordingPromise));
    if (hasNoteContent(note)) {
      await voiceNotes
        .saveRecord(note)
        .then(() => deleteCheckpoint(account))
        .then(
          () => onSave(true),
          () => onSave(false),
        );
      store.setState({ phase: { name: 'saved', note, stopReason } });
    } else {
      store.setState({ phase: { name: 'empty' } });
      await Promise.allSettled([deleteCheckpoint(account), files.deleteDirectory(directoryPath)]);
    }
  }

  return { store, start, stop };
}
