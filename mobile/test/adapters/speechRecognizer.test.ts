import { readFileSync } from 'node:fs';

import { ExpoSpeechRecognitionModule as SpeechModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { describePlatform } from './mocks/platform';
import { speechRecognizer } from '../../src/adapters/native/speechRecognizer';

jest.mock('expo-audio', () => ({ setIsAudioActiveAsync: async () => {} }));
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
