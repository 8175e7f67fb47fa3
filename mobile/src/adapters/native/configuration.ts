import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppConfiguration } from '../system';

/** The `extra` field of the Expo configuration, which config/expoConfig.ts writes at build time. */
export interface EmbeddedSettings extends AppConfiguration {
  platformsWithMapsKey: string[];
}

function readEmbeddedSettings(): EmbeddedSettings {
  return Constants.expoConfig?.extra as EmbeddedSettings;
}

export function readConfiguration(): AppConfiguration {
  const { apiUrl, operatorEmail, version } = readEmbeddedSettings();
  return { apiUrl, operatorEmail, version };
}

export function hasMapsKey(): boolean {
  return readEmbeddedSettings().platformsWithMapsKey.includes(Platform.OS);
}
