import { type AudioStatus, createAudioPlayer } from 'expo-audio';

import type { AudioPlayer, PlaybackStatus } from '../audio';
import { configureAudioSession } from './audioSession';

const STATUS_INTERVAL_MS = 200;

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): PlaybackStatus['state'] {
  if (error) {
    return 'failed';
  }
  if (didJustFinish) {
    return 'finished';
  }
  return playing ? 'playing' : 'paused';
}

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, listener) {
    await configureAudioSession('playback');
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      listener({ state: getPlaybackState(status), positionSec: status.currentTime }),
    );
    player.play();

    let isReleased = false;
    return {
      pause: () => player.pause(),
      resume: () => player.play(),
      release() {
        // A released native object throws on every call.
        if (isReleased) {
          return;
        }
        isReleased = true;
        subscription.remove();
        // `remove` only unregisters the player; `release` stops it.
        player.remove();
        player.release();
      },
    };
  },
};
