import type { AudioPlayer, PlaybackStatus } from '@sightline/mobile/src/adapters/audio';

const STATUS_EVENTS = ['play', 'pause', 'timeupdate', 'ended'];

function getPlaybackState(audio: HTMLAudioElement): PlaybackStatus['state'] {
  if (audio.ended) {
    return 'finished';
  }
  return audio.paused ? 'paused' : 'playing';
}

export const browserAudioPlayer: AudioPlayer = {
  async startPlayback(uri, listener) {
    const audio = new Audio(uri);
    const emitStatus = (): void => listener({ state: getPlaybackState(audio), positionSec: audio.currentTime });
    STATUS_EVENTS.forEach((type) => audio.addEventListener(type, emitStatus));
    await audio.play();
    return {
      pause: () => audio.pause(),
      resume: () => void audio.play(),
      release() {
        STATUS_EVENTS.forEach((type) => audio.removeEventListener(type, emitStatus));
        audio.pause();
      },
    };
  },
};
