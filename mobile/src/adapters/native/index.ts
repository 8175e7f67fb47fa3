import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { DeviceAdapters } from '../deviceAdapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { audioCompressor } from './audioCompressor';
import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';
import { clipboard } from './clipboard';
import { readConfiguration } from './configuration';
import { cryptography } from './cryptography';
import { documents } from './documents';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { imageEncoder } from './imageEncoder';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { lifecycle } from './lifecycle';
import { linking } from './linking';
import { readLocaleSettings } from './locale';
import { location } from './location';
import { MapView } from './map/MapView';
import { network } from './network';
import { permissions } from './permissions';
import { pushGateway } from './pushGateway';
import { secureStore } from './secureStore';
import { speechRecognizer } from './speechRecognizer';
import { systemNotifications } from './systemNotifications';

export const nativeAdapters: DeviceAdapters = {
  configuration: readConfiguration(),
  locale: readLocaleSettings(),
  lifecycle,
  permissions,
  keyValueStore: AsyncStorage,
  secureStore,
  files,
  network,
  fileTransfer,
  cryptography,
  location,
  imagePicker,
  imageEncoder,
  speechRecognizer,
  audioRecorder,
  audioPlayer,
  audioCompressor,
  systemNotifications,
  pushGateway,
  clipboard,
  haptics,
  linking,
  documents,
  MapView,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};
