import type { DeviceAdapters } from '@sightline/mobile/src/adapters/deviceAdapters';
import type { LocaleSettings } from '@sightline/mobile/src/adapters/system';

import { createFakeAudioCompressor } from './audioCompressor';
import { createFakeAudioPlayer } from './audioPlayer';
import { createFakeAudioRecorder } from './audioRecorder';
import { createWebCryptography } from './cryptography';
import { createFakeDocuments } from './documents';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFileStore, createMemoryFileBackend, type FileBackend } from './files';
import { createFakeFileTransfer } from './fileTransfer';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLocationProvider } from './location';
import { FakeMapView } from './map/FakeMapView';
import { createFakeNetworkMonitor } from './network';
import { createFakePermissions } from './permissions';
import { createFakeImageEncoder, createFakeImagePicker, type ImageCodec, jsonImageCodec } from './photos';
import { createFakePushGateway } from './pushGateway';
import { createFakeSpeechRecognizer } from './speechRecognizer';
import { createFakeKeyValueStore, createFakeSecureStore, type StoreEntries } from './storage';
import { createFakeClipboard, createFakeHaptics, createFakeLinking } from './system';
import { createFakeSystemNotifications } from './systemNotifications';

/** What the fakes keep their data in. The defaults are in memory; the preview passes the browser's. */
interface Backends {
  keyValueEntries?: StoreEntries;
  secureEntries?: StoreEntries;
  fileBackend?: FileBackend;
  imageCodec?: ImageCodec;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** Returns a phone that is online and in the foreground, with every permission granted. */
export function createFakeAdapters({
  keyValueEntries = new Map<string, string>(),
  secureEntries = new Map<string, string>(),
  fileBackend = createMemoryFileBackend(),
  imageCodec = jsonImageCodec,
}: Backends = {}) {
  const locale: LocaleSettings = { languageTags: ['en-GB'], uses24HourClock: true };
  const permissions = createFakePermissions();
  const network = createFakeNetworkMonitor();
  const files = createFakeFileStore(fileBackend);
  const speechRecognizer = createFakeSpeechRecognizer(files, permissions);
  return {
    configuration: { apiUrl: 'https://api.sightline.test', operatorEmail: 'operator@example.org', version: '1.0.0' },
    locale,
    lifecycle: createFakeLifecycle(),
    permissions,
    keyValueStore: createFakeKeyValueStore(keyValueEntries),
    secureStore: createFakeSecureStore(secureEntries),
    files,
    network,
    fileTransfer: createFakeFileTransfer(files, network),
    cryptography: createWebCryptography(),
    location: createFakeLocationProvider(permissions),
    imagePicker: createFakeImagePicker(files, permissions, imageCodec),
    imageEncoder: createFakeImageEncoder(files, imageCodec),
    speechRecognizer,
    audioRecorder: createFakeAudioRecorder(files, permissions, speechRecognizer),
    audioPlayer: createFakeAudioPlayer(files),
    audioCompressor: createFakeAudioCompressor(files),
    systemNotifications: createFakeSystemNotifications(permissions),
    pushGateway: createFakePushGateway(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    linking: createFakeLinking(),
    documents: createFakeDocuments(files),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies DeviceAdapters;
}
