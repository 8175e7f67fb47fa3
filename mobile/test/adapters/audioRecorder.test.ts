import { AudioModule, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createEventSource } from './mocks/eventSource';
import { audioRecorder } from '../../src/adapters/native/audioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: {
      extension: '.m4a',
      sampleRate: 44_100,
      ios: { outputFormat: 'aac ' },
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    },
  },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const RECORDING_URI = 'file:///app/Caches/Audio/recording.m4a';
const listeners = { onLevel: jest.fn(), onInterruption: jest.fn() };
let recorder;

beforeEach(() => {
  jest.useFakeTimers();
  recorder = {
    ...createEventSource(),
    uri: '',
    isRecording: false,
    prepareToRecordAsync: jest.fn(async () => {
      recorder.uri = RECORDING_URI;
    }),
    record() {
      recorder.isRecording = setAudioModeAsync.mock.lastCall[0].allowsRecording;
    },
    async stop() {
      recorder.isRecording = false;
      recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: false });
    },
    getStatus: () => ({ metering: -30 }),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
});

afterEach(() => jest.clearAllTimers());

test("passes the platform's AAC options at the top level", async () => {
  await audioRecorder.startRecording(listeners);

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.m4a',
      numberOfChannels: 1,
      outputFormat: Platform.select({ ios: 'aac ', android: 'mpeg4' }),
    }),
  );
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [2, 1],
])('reports %i dB as level %d', async (metering, expectedLevel) => {
  recorder.getStatus = () => ({ metering });
  await audioRecorder.startRecording(listeners);

  jest.advanceTimersToNextTimer();

  expect(listeners.onLevel).toHaveBeenCalledWith(expectedLevel);
});

test('stop resolves with the URI and is not an interruption', async () => {
  const recording = await audioRecorder.startRecording(listeners);

  expect(await recording.stop()).toBe(RECORDING_URI);
  jest.advanceTimersByTime(1000);
  expect(listeners.onInterruption).not.toHaveBeenCalled();
});

test('stop deactivates the audio session only on iOS', async () => {
  const recording = await audioRecorder.startRecording(listeners);

  await recording.stop();

  expect(setIsAudioActiveAsync.mock.calls).toEqual(Platform.select({ ios: [[false]], android: [] }));
});

test('a pause by the system is reported as one interruption', async () => {
  await audioRecorder.startRecording(listeners);

  recorder.isRecording = false;
  jest.advanceTimersByTime(1000);

  expect(listeners.onInterruption).toHaveBeenCalledTimes(1);
});

test('a recorder error is reported as an interruption', async () => {
  await audioRecorder.startRecording(listeners);

  recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: true });

  expect(listeners.onInterruption).toHaveBeenCalledTimes(1);
});

test('the recorded file is kept after a reset of the media services', async () => {
  const recording = await audioRecorder.startRecording(listeners);

  recorder.uri = 'file:///app/Caches/Audio/empty.m4a';

  expect(await recording.stop()).toBe(RECORDING_URI);
});

test('a failed start releases the recorder', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));

  await expect(audioRecorder.startRecording(listeners)).rejects.toThrow('Failed to prepare');
  expect(recorder.release).toHaveBeenCalled();
});
