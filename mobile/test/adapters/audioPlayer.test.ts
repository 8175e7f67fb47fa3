import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createEventSource } from './mocks/eventSource';
import { audioPlayer } from '../../src/adapters/native/audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const listener = jest.fn();
let player;
let playback;

function emitStatus(overrides) {
  player.emit('playbackStatusUpdate', {
    playing: false,
    didJustFinish: false,
    currentTime: 3,
    error: null,
    ...overrides,
  });
}

beforeEach(async () => {
  player = {
    ...createEventSource(),
    play: () => emitStatus({ playing: true }),
    pause: () => emitStatus({ playing: false }),
    remove: jest.fn(),
    release: jest.fn(),
  };
  createAudioPlayer.mockReturnValue(player);
  playback = await audioPlayer.startPlayback('file:///app/Documents/note.wav', listener);
});

test('plays at once and reports the position', () => {
  expect(listener).toHaveBeenLastCalledWith({ state: 'playing', positionSec: 3 });
});

test('uses a playback session that ignores the silent switch', () => {
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

test('pauses and resumes', () => {
  playback.pause();
  playback.resume();

  expect(listener.mock.calls.map(([status]) => status.state)).toEqual(['playing', 'paused', 'playing']);
});

test.each([
  [{ didJustFinish: true }, 'finished'],
  [{ error: 'Cannot Open' }, 'failed'],
])('reports the status %j as %s', (status, state) => {
  emitStatus(status);

  expect(listener).toHaveBeenLastCalledWith({ state, positionSec: 3 });
});

test('releases the native player only once', () => {
  playback.release();
  playback.release();

  expect(player.release).toHaveBeenCalledTimes(1);
});
