import { createFakeAdapters, type FakeAdapters } from '@sightline/fakes';
import mobilePackage from '@sightline/mobile/package.json';
import type { DeviceAdapters } from '@sightline/mobile/src/adapters/deviceAdapters';

import { browserAudioPlayer } from './adapters/audioPlayer';
import { createBrowserClipboard } from './adapters/clipboard';
import { createBrowserDocuments } from './adapters/documents';
import { loadIndexedDbFileBackend } from './adapters/fileBackend';
import { createXhrFileTransfer } from './adapters/fileTransfer';
import { createCanvasImageCodec } from './adapters/imageCodec';
import { createLocalStorageEntries, KEY_VALUE_STORE_PREFIX, SECURE_STORE_PREFIX } from './adapters/localStorageEntries';
import { createScriptedAudioRecorder, createScriptedSpeechRecognizer } from './adapters/microphone';
import { createSpeechScript, type SpeechScript } from './adapters/speechScript';

/** The fakes behind the preview. Playwright and the browser's console control them through `window.device`. */
export interface PreviewDevice extends Omit<FakeAdapters, 'configuration' | 'locale' | 'fileTransfer' | 'audioPlayer'> {
  speechScript: SpeechScript;
}

declare global {
  interface Window {
    /** Set just before the `devicecreated` event, whose listeners run before the app starts. */
    device: PreviewDevice;
  }
}

export async function createPreviewDevice(): Promise<PreviewDevice> {
  const fakes = createFakeAdapters({
    keyValueEntries: createLocalStorageEntries(KEY_VALUE_STORE_PREFIX),
    secureEntries: createLocalStorageEntries(SECURE_STORE_PREFIX),
    fileBackend: await loadIndexedDbFileBackend(),
    imageCodec: createCanvasImageCodec(),
  });
  fakes.network.setConnected(navigator.onLine);
  window.addEventListener('online', () => fakes.network.setConnected(true));
  window.addEventListener('offline', () => fakes.network.setConnected(false));
  document.addEventListener('visibilitychange', () => fakes.lifecycle.setForeground(!document.hidden));
  return { ...fakes, speechScript: createSpeechScript(navigator.language) };
}

export function createPreviewAdapters({ speechScript, ...fakes }: PreviewDevice): DeviceAdapters {
  const { hour12 } = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions();
  return {
    ...fakes,
    configuration: {
      apiUrl: process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:8000`,
      operatorEmail: 'operator@example.org',
      version: mobilePackage.version,
    },
    locale: { languageTags: navigator.languages, uses24HourClock: !hour12 },
    fileTransfer: createXhrFileTransfer(fakes.files),
    speechRecognizer: createScriptedSpeechRecognizer(fakes.speechRecognizer, speechScript),
    audioRecorder: createScriptedAudioRecorder(fakes.audioRecorder),
    audioPlayer: browserAudioPlayer,
    clipboard: createBrowserClipboard(fakes.clipboard),
    documents: createBrowserDocuments(fakes.documents, fakes.files),
  };
}
