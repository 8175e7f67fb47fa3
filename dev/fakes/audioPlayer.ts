import type { AudioPlayer, PlaybackStatus } from '@sightline/mobile/src/adapters/audio';

import type { FakeFileStore } from './files';

interface FakePlayback {
  uri: string;
  content: Uint8Array;
  status: PlaybackStatus;
  isReleased: boolean;
  emitStatus(changes: Partial<PlaybackStatus>): void;
}

export interface FakeAudioPlayer extends AudioPlayer {
  playbacks: FakePlayback[];
}

export function createFakeAudioPlayer(files: FakeFileStore): FakeAudioPlayer {
  const playbacks: FakePlayback[] = [];
  return {
    playbacks,
    async startPlayback(uri, listener) {
      const playback: FakePlayback = {
        uri,
        content: files.readUri(uri),
        status: { state: 'paused', positionSec: 0 },
        isReleased: false,
        emitStatus(changes) {
          if (playback.isReleased) {
            throw new Error(`The player of ${uri} is already released`);
          }
          playback.status = { ...playback.status, ...changes };
          listener(playback.status);
        },
      };
      playbacks.push(playback);
      playback.emitStatus({ state: 'playing' });
      return {
        pause: () => playback.emitStatus({ state: 'paused' }),
        resume: () => playback.emitStatus({ state: 'playing' }),
        release() {
          playback.isReleased = true;
        },
      };
    },
  };
}
