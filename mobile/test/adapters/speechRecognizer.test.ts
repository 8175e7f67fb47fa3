import { readFileSync } from 'node:fs';

import { ExpoSpeechRecognitionModule as SpeechModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { contentByUri, createFile, resetFileSystem } from './mocks/fileSystem';
import { describePlatform } from './mocks/platform';
import { speechRecognizer } from '../../src/adapters/native/speechRecognizer';

jest.mock('expo-audio', () => ({ setIsAudioActiveAsync: async () => {} }));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/fileSystem'));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    ...jest.requireActual('./mocks/eventSource').createEventSource(),
    supportsOnDeviceRecognition: jest.fn(),
    getSupportedLocales: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    start: jest.fn(),
    stop: jest.fn(),
  },
}));

const LOCALES = ['de-AT', 'de-DE', 'en-AU', 'en-GB', 'en-US'];
const listener = jest.fn();
const getPlatformVersion = jest.spyOn(Platform, 'Version', 'get');

function readLibrarySource(relativePath) {
  return readFileSync(require.resolve(`expo-speech-recognition/${relativePath}`), 'utf8');
}

async function startRecognition(languageTag = 'en-GB') {
  await speechRecognizer.getAvailability(languageTag);
  return speechRecognizer.startRecognition(languageTag, listener);
}

beforeEach(() => {
  SpeechModule.removeAllListeners();
  SpeechModule.supportsOnDeviceRecognition.mockReturnValue(true);
  SpeechModule.getSupportedLocales.mockResolvedValue({ locales: LOCALES, installedLocales: LOCALES });
  getPlatformVersion.mockReturnValue(Platform.select({ ios: '18.0', android: 33 }));
});

test('an installed language is available', async () => {
  expect(await speechRecognizer.getAvailability('en-GB')).toBe('available');
});

test('a language without a model is unsupported', async () => {
  expect(await speechRecognizer.getAvailability('cy-GB')).toBe('unsupported');
});

test('a phone without an on-device recognizer is unsupported', async () => {
  SpeechModule.supportsOnDeviceRecognition.mockReturnValue(false);

  expect(await speechRecognizer.getAvailability('en-GB')).toBe('unsupported');
});

test('recognition is on-device and persists 16 kHz, 16-bit audio', async () => {
  await startRecognition();

  expect(SpeechModule.start).toHaveBeenCalledWith(
    expect.objectContaining({
      requiresOnDeviceRecognition: true,
      recordingOptions: { persist: true, outputSampleRate: 16_000, outputEncoding: 'pcmFormatInt16' },
    }),
  );
});

test.each([
  ['en-GB', 'en-GB'],
  ['en-DE', 'en-US'],
  ['de', 'de-DE'],
])('the language tag %s uses the model %s', async (languageTag, expectedLocale) => {
  await startRecognition(languageTag);

  expect(SpeechModule.start).toHaveBeenCalledWith(expect.objectContaining({ lang: expectedLocale }));
});

test('recognition fails without starting when no model is installed', async () => {
  await startRecognition('cy-GB');

  expect(SpeechModule.start).not.toHaveBeenCalled();
  expect(listener).toHaveBeenCalledWith({ type: 'error', code: 'language-not-supported' });
});

test.each([
  [
    'result',
    { isFinal: true, results: [{ transcript: 'A van' }] },
    { type: 'result', transcript: 'A van', isFinal: true },
  ],
  ['volumechange', { value: 4 }, { type: 'level', level: 0.5 }],
  ['audioend', { uri: 'file:///a.wav' }, { type: 'audio_end', uri: 'file:///a.wav' }],
  ['audioend', { uri: null }, { type: 'audio_end', uri: null }],
  ['error', { error: 'interrupted', message: 'Interrupted' }, { type: 'error', code: 'interrupted' }],
  ['end', null, { type: 'end' }],
])('translates the event %s %j', async (eventName, payload, expectedEvent) => {
  await startRecognition();

  SpeechModule.emit(eventName, payload);

  expect(listener.mock.calls).toEqual([[expectedEvent]]);
});

test('ignores a final event without results', async () => {
  await startRecognition();

  SpeechModule.emit('result', { isFinal: true, results: [] });

  expect(listener).not.toHaveBeenCalled();
});

test('emits nothing after unsubscribing', async () => {
  const unsubscribe = await startRecognition();

  unsubscribe();
  SpeechModule.emit('end', null);

  expect(listener).not.toHaveBeenCalled();
});

describe('recoverAudio', () => {
  const PCM_BYTES = Buffer.from([1, 2, 3, 4]);
  const FORMAT_CHUNK = Buffer.from('666d74201000000001000100803e0000007d000002001000', 'hex');
  const concatenateParts = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1')));
  const IOS_HEADER = concatenateParts('RIFF\0\0\0\0WAVE', FORMAT_CHUNK, 'FLLR', Buffer.alloc(4048), 'data\0\0\0\0');

  beforeEach(resetFileSystem);

  test.each([
    ['temp_1.pcm', PCM_BYTES],
    ['recording_1.wav', concatenateParts(IOS_HEADER, PCM_BYTES)],
  ])('turns the unfinished %s into a complete WAV file', async (fileName, content) => {
    const startedAtMs = Date.now();
    createFile(`file:///app/Caches/${fileName}`, content);

    const uri = await speechRecognizer.recoverAudio(startedAtMs);

    expect(contentByUri.get(uri)).toEqual(
      concatenateParts('RIFF\x28\0\0\0WAVE', FORMAT_CHUNK, 'data\x04\0\0\0', PCM_BYTES),
    );
  });

  test('ignores the file of an earlier recognition', async () => {
    createFile('file:///app/Caches/temp_1.pcm', PCM_BYTES);

    expect(await speechRecognizer.recoverAudio(Date.now() + 1000)).toBeNull();
  });
});

describePlatform('android', () => {
  test('Android 12 is unsupported, although it reports an on-device recognizer', async () => {
    getPlatformVersion.mockReturnValue(32);

    expect(await speechRecognizer.getAvailability('en-GB')).toBe('unsupported');
  });

  test('a supported language that is not installed lacks its model', async () => {
    SpeechModule.getSupportedLocales.mockResolvedValue({ locales: LOCALES, installedLocales: ['en-US'] });

    expect(await speechRecognizer.getAvailability('de-DE')).toBe('model_missing');
  });

  test('the download requests a locale for which a model exists', async () => {
    await speechRecognizer.downloadModel('de-LU');

    expect(SpeechModule.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'de-DE' });
  });

  test('the installed Kotlin source is patched to log no transcript', () => {
    const source = readLibrarySource('android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt');

    expect(source.match(/log\("on\w*Results.*/g)).toEqual([
      'log("onResults()")',
      'log("onPartialResults()")',
      'log("onSegmentResults()")',
    ]);
  });
});

describePlatform('ios', () => {
  test('the installed Swift source is patched to fail before it creates a cloud request', () => {
    const source = readLibrarySource('ios/ExpoSpeechRecognizer.swift');

    const [sourceBeforeRequest] = source.split('Self.prepareRequest(');

    expect(sourceBeforeRequest).toMatch(
      /if options\.requiresOnDeviceRecognition && !recognizer\.supportsOnDeviceRecognition \{[^}]+return\s+\}/,
    );
  });
});
