import { createStore, type StoreApi } from 'zustand';

import { downloadVoiceRecording } from './download';
import type { AudioPlayback, PlaybackStatus } from '../../adapters/audio';
import type { FilePath } from '../../adapters/storage';
import type { AudioFile } from '../../stores/voiceNotes';
import type { VoiceAttachment } from '../../types/api';
import type { AccountData } from '../account';

/** A local note with its audio file, or a recording on the server. */
export type Track = { id: string; durationSec: number; audio: AudioFile } | VoiceAttachment;

export interface TrackState {
  trackId: string;
  status: 'loading' | 'playing' | 'paused';
  positionSec: number;
}

/** Plays one track at a time. */
export interface VoicePlayer {
  store: StoreApi<{ current: TrackState | null }>;
  /** Starts, pauses or resumes `track`. Never rejects. */
  togglePlayback(track: Track): Promise<void>;
  stopPlayback(): void;
}

/** What must be released when a track stops. */
interface TrackResources {
  temporaryPath?: FilePath;
  playback?: AudioPlayback;
}

/** The audio player could not decode a file. */
export class PlaybackError extends Error {}

/** `onError` is called when a track cannot be loaded or played. */
export function createVoicePlayer(account: AccountData, onError: (error: unknown) => void): VoicePlayer {
  const { audioPlayer, files } = account.adapters;
  const store = createStore<{ current: TrackState | null }>(() => ({ current: null }));
  let currentResources: TrackResources = {};

  function releaseResources({ playback, temporaryPath }: TrackResources): void {
    playback?.release();
    if (temporaryPath) {
      void files.deleteFile(temporaryPath);
    }
  }

  function stopPlayback(): void {
    releaseResources(currentResources);
    currentResources = {};
    store.setState({ current: null });
  }

  async function startPlayback(track: Track): Promise<void> {
    stopPlayback();
    const resources = currentResources;
    const isCurrent = (): boolean => resources === currentResources;
    store.setState({ current: { trackId: track.id, status: 'loading', positionSec: 0 } });

    async function resolvePath(): Promise<FilePath> {
      if ('audio' in track) {
        return track.audio.path;
      }
      resources.temporaryPath = (await downloadVoiceRecording(account, track)).path;
      return resources.temporaryPath;
    }

    function handleError(error: unknown): void {
      if (isCurrent()) {
        stopPlayback();
        onError(error);
      }
    }

    function handleStatus({ state, positionSec }: PlaybackStatus): void {
      if (!isCurrent()) {
        return;
      }
      if (state === 'failed') {
        handleError(new PlaybackError(`Playback of track ${track.id} failed`));
      } else if (state === 'finished') {
        stopPlayback();
      } else {
        store.setState({ current: { trackId: track.id, status: state, positionSec } });
      }
    }

    try {
      const path = await resolvePath();
      if (isCurrent()) {
        resources.playback = await audioPlayer.startPlayback(files.getUri(path), handleStatus);
      }
    } catch (error) {
      handleError(error);
    }
    // The track was stopped while it was loading.
    if (!isCurrent()) {
      releaseResources(resources);
    }
  }

  async function togglePlayback(track: Track): Promise<void> {
    const { current } = store.getState();
    if (current?.trackId !== track.id) {
      await startPlayback(track);
    } else if (current.status === 'playing') {
      currentResources.playback?.pause();
    } else {
      currentResources.playback?.resume();
    }
  }

  return { store, togglePlayback, stopPlayback };
}
