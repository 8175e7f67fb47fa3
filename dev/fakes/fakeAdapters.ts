import type { DeviceAdapters } from '@sightline/mobile/src/adapters/deviceAdapters';

import { createFakeAudioCompressor, type FakeAudioCompressor } from './audioCompressor';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './audioPlayer';
import { createFakeAudioRecorder, type FakeAudioRecorder } from './audioRecorder';
import { createWebCryptography } from './cryptography';
import { createFakeDocuments, type FakeDocuments } from './documents';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFileStore, createMemoryFileBackend, type FileBackend, type FakeFileStore } from './files';
import { createFakeFileTransfer, type FakeFileTransfer } from './fileTransfer';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle';
import { createFakeLocationProvider, type FakeLocationProvider } from './location';
import { FakeMapView } from './map/FakeMapView';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network';
import { createFakePermissions, type FakePermissions } from './permissions';
import {
  createFakeImageEncoder,
  createFakeImagePicker,
  type ImageCodec,
  jsonImageCodec,
  type FakeImagePicker,
} from './photos';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeSpeechRecognizer, type FakeSpeechRecognizer } from './speechRecognizer';
import {
  createFakeKeyValueStore,
  createFakeSecureStore,
  type StoreEntries,
  type FakeKeyValueStore,
  type FakeSecureStore,
} from './storage';
import {
  createFakeClipboard,
  createFakeHaptics,
  createFakeLinking,
  type FakeClipboard,
  type FakeHaptics,
  type FakeLinking,
} from './system';
import { createFakeSystemNotifications, type FakeSystemNotifications } from './systemNotifications';

/** What the fakes keep their data in. The defaults are in memory; the preview passes the browser's. */
interface Backends {
  keyValueEntries?: StoreEntries;
  secureEntries?: StoreEntries;
  fileBackend?: FileBackend;
  imageCodec?: ImageCodec;
}

export interface FakeAdapters extends DeviceAdapters {
  lifecycle: FakeLifecycle;
  permissions: FakePermissions;
  keyValueStore: FakeKeyValueStore;
  secureStore: FakeSecureStore;
  files: FakeFileStore;
  network: FakeNetworkMonitor;
  fileTransfer: FakeFileTransfer;
  location: FakeLocationProvider;
  imagePicker: FakeImagePicker;
  speechRecognizer: FakeSpeechRecognizer;
  audioRecorder: FakeAudioRecorder;
  audioPlayer: FakeAudioPlayer;
  audioCompressor: FakeAudioCompressor;
  systemNotifications: FakeSystemNotifications;
  pushGateway: FakePushGateway;
  clipboard: FakeClipboard;
  haptics: FakeHaptics;
  linking: FakeLinking;
  documents: FakeDocuments;
}

/** Returns a phone that is online and in the foreground, with every permission granted. */
export function createFakeAdapters({
  keyValueEntries = new Map<string, string>(),
  secureEntries = new Map<string, string>(),
  fileBackend = createMemoryFileBackend(),
  imageCodec = jsonImageCodec,
}: Backends = {}): FakeAdapters {
  const permissions = createFakePermissions();
  const network = createFakeNetworkMonitor();
  const files = createFakeFileStore(fileBackend);
  const speechRecognizer = createFakeSpeechRecognizer(files, permissions);
  return {
    configuration: { apiUrl: 'https://api.sightline.test', operatorEmail: 'operator@example.org', version: '1.0.0' },
    locale: { languageTags: ['en-GB'], uses24HourClock: true },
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
  };
}
