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
        status: { isPlaying: false, isFinished: false, positionSec: 0 },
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
      playback.emitStatus({ isPlaying: true });
      return {
        pause: () => playback.emitStatus({ isPlaying: false }),
        resume: () => playback.emitStatus({ isPlaying: true }),
        release() {
          playback.isReleased = true;
        },
      };
    },
  };
}
