import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import type { BuildSettings } from './buildSettings';
import { permissionTexts } from './permissionTexts';
import { withBackupExclusion } from './withBackupExclusion';
import { withoutPushEntitlement } from './withoutPushEntitlement';
import type { EmbeddedSettings } from '../src/adapters/native/configuration';
import { darkColors, fixedColors, lightColors } from '../src/styles/colors';

interface AppVariant {
  name: string;
  slug: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  projectRoot: string;
  settings: BuildSettings;
}

/** Builds the native configuration that release and development builds share. */
export function createExpoConfig({ name, slug, applicationId, projectRoot, settings }: AppVariant): ExpoConfig {
  const { apiUrl, operatorEmail, mapsKeys, easProjectId } = settings;
  const assetDirectory = path.relative(projectRoot, path.join(__dirname, '../assets'));
  const platforms = ['ios', 'android'] as const;
  const embeddedSettings: EmbeddedSettings = {
    apiUrl,
    operatorEmail,
    version,
    platformsWithMapsKey: platforms.filter((platform) => mapsKeys[platform]),
  };

  const config: ExpoConfig = {
    name,
    slug,
    version,
    platforms: [...platforms],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: fixedColors.brand,
    icon: `${assetDirectory}/icon.png`,
    locales: { en: { ios: permissionTexts.en }, de: { ios: permissionTexts.de } },
    extra: { ...embeddedSettings, eas: { projectId: easProjectId || undefined } },
    ios: {
      bundleIdentifier: applicationId,
      // AsyncStorage, which holds drafts and raw plates, is in Application Support and has its own backup switch.
      infoPlist: { ...permissionTexts.en, RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: fixedColors.brand,
      },
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker opens the camera on Android 9 and older only with it.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-audio', { enableBackgroundPlayback: false }],
      'expo-background-task',
      'expo-image-picker',
      ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
      ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: fixedColors.brand }],
      // Its Android backup rules include only shared preferences, so they exclude files and AsyncStorage's database.
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-speech-recognition',
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: lightColors.background,
          dark: { backgroundColor: darkColors.background },
        },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android }],
      'react-native-quick-crypto',
    ],
  };

  // Mods run in reverse order of registration, so these two see the output of every entry of `plugins`.
  return withBackupExclusion(withoutPushEntitlement(config));
}
