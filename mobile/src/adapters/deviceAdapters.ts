import type { ComponentType } from 'react';

import type { AudioCompressor, AudioPlayer, AudioRecorder, SpeechRecognizer } from './audio';
import type { Cryptography } from './cryptography';
import type { LocationProvider, MapViewProps } from './location';
import type { FileTransfer, NetworkMonitor } from './network';
import type { PushGateway, SystemNotifications } from './notifications';
import type { Permissions } from './permissions';
import type { ImageEncoder, ImagePicker } from './photos';
import type { FileStore, KeyValueStore, SecureStore } from './storage';
import type {
  AppConfiguration,
  AppLifecycle,
  Clipboard,
  DateTimePickerProps,
  Documents,
  Haptics,
  Linking,
  LocaleSettings,
} from './system';

/** Everything that the app needs from the phone. An entry point passes an implementation to `registerApp`. */
export interface DeviceAdapters {
  configuration: AppConfiguration;
  locale: LocaleSettings;
  lifecycle: AppLifecycle;
  permissions: Permissions;
  keyValueStore: KeyValueStore;
  secureStore: SecureStore;
  files: FileStore;
  network: NetworkMonitor;
  fileTransfer: FileTransfer;
  cryptography: Cryptography;
  location: LocationProvider;
  imagePicker: ImagePicker;
  imageEncoder: ImageEncoder;
  speechRecognizer: SpeechRecognizer;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  audioCompressor: AudioCompressor;
  systemNotifications: SystemNotifications;
  pushGateway: PushGateway;
  clipboard: Clipboard;
  haptics: Haptics;
  linking: Linking;
  documents: Documents;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
