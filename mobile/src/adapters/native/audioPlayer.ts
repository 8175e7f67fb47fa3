import { createAudioPlayer } from 'expo-audio';

import type { AudioPlayer } from '../audio';
import { configureAudioSession } from './audioSession';

const STATUS_INTERVAL_MS = 200;

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, listener) {
    await configureAudioSession('playback');
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      // An undecodable file sets `error` and never `didJustFinish`.
      const isFinished = status.didJustFinish || Boolean(status.error);
      listener({ isPlaying: status.playing && !isFinished, isFinished, positionSec: status.currentTime });
    });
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
