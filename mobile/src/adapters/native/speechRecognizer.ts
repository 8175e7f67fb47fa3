import { Paths } from 'expo-file-system';
import {
  ExpoSpeechRecognitionModule as SpeechModule,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../../types/unsubscribe';
import { encodeWav, extractPcmBytes, RECORDING_FORMAT } from '../../utils/wav';
import type { SpeechEvent, SpeechRecognizer } from '../audio';
import { releaseAudioSession } from './audioSession';
import { listFiles } from './files';
import { LEVEL_INTERVAL_MS, normalizeLevel } from './inputLevel';

// Below this level the library uses the default recognizer, which can be a cloud service.
const MIN_ANDROID_API_LEVEL = 33;
const VOLUME_RANGE = { min: -2, max: 10 };
const DEFAULT_LOCALES = ['en-US', 'de-DE'];
/** While recording, iOS appends to a WAV file whose header has no size yet, and Android to a raw PCM file. */
const UNFINISHED_AUDIO_PATTERN = /^(recording_.+\.wav|temp_.+\.pcm)$/;

const RECOGNITION_OPTIONS: ExpoSpeechRecognitionOptions = {
  // iOS enforces this only with patches/expo-speech-recognition+*.patch.
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  iosTaskHint: 'dictation',
  recordingOptions: { persist: true, outputSampleRate: RECORDING_FORMAT.sampleRate, outputEncoding: 'pcmFormatInt16' },
  volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
};

/** The models that `getAvailability` has found. Recognition starts only with one of them. */
const installedLocaleByLanguageTag = new Map<string, string | undefined>();

/** A phone's tag can pair a language with any region (`en-DE`), so another region of that language is accepted. */
function findLocale(languageTag: string, locales: readonly string[]): string | undefined {
  const [language] = languageTag.split('-');
  const candidates = locales.filter((locale) => locale.split('-')[0] === language);
  return [languageTag, ...DEFAULT_LOCALES].find((locale) => candidates.includes(locale)) ?? candidates[0];
}

function isOnDeviceRecognitionSupported(): boolean {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) {
    return false;
  }
  return SpeechModule.supportsOnDeviceRecognition();
}

function subscribeToEvents(listener: (event: SpeechEvent) => void): Unsubscribe {
  const subscriptions = [
    SpeechModule.addListener('result', ({ results: [result], isFinal }) => {
      // iOS 18 ends with a final event that has no results.
      if (result) {
        listener({ type: 'result', transcript: result.transcript, isFinal });
      }
    }),
    SpeechModule.addListener('volumechange', ({ value }) => {
      listener({ type: 'level', level: normalizeLevel(value, VOLUME_RANGE) });
    }),
    SpeechModule.addListener('audioend', ({ uri }) => listener({ type: 'audio_end', uri: uri ?? null })),
    SpeechModule.addListener('error', ({ error }) => listener({ type: 'error', code: error })),
    SpeechModule.addListener('end', () => {
      releaseAudioSession();
      listener({ type: 'end' });
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const speechRecognizer: SpeechRecognizer = {
  async getAvailability(languageTag) {
    if (!isOnDeviceRecognitionSupported()) {
      return 'unsupported';
    }
    const { locales, installedLocales } = await SpeechModule.getSupportedLocales({});
    const installedLocale = findLocale(languageTag, installedLocales);
    installedLocaleByLanguageTag.set(languageTag, installedLocale);
    if (installedLocale) {
      return 'available';
    }
    return findLocale(languageTag, locales) ? 'model_missing' : 'unsupported';
  },

  // Only Android reports `model_missing`: iOS lists every supported locale as installed.
  async downloadModel(languageTag) {
    const { locales } = await SpeechModule.getSupportedLocales({});
    const locale = findLocale(languageTag, locales);
    if (!locale) {
      throw new Error(`No speech model exists for languageTag ${languageTag}`);
    }
    await SpeechModule.androidTriggerOfflineModelDownload({ locale });
  },

  startRecognition(languageTag, listener) {
    const unsubscribe = subscribeToEvents(listener);
    const locale = installedLocaleByLanguageTag.get(languageTag);
    if (locale) {
      SpeechModule.start({ ...RECOGNITION_OPTIONS, lang: locale });
    } else {
      queueMicrotask(() => listener({ type: 'error', code: 'language-not-supported' }));
    }
    return unsubscribe;
  },

  stopRecognition: () => SpeechModule.stop(),

  async recoverAudio(startedAtMs) {
    const [largestFile] = listFiles(Paths.cache, UNFINISHED_AUDIO_PATTERN)
      .filter(({ lastModified, size }) => size > 0 && (lastModified ?? 0) >= startedAtMs)
      .sort((a, b) => b.size - a.size);
    if (!largestFile) {
      return null;
    }
    largestFile.write(encodeWav(extractPcmBytes(await largestFile.bytes()), RECORDING_FORMAT));
    return largestFile.uri;
  },
};
