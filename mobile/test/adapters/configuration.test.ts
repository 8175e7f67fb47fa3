import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readBuildSettings } from '../../config/buildSettings';
import { createExpoConfig } from '../../config/expoConfig';
import { version } from '../../package.json';
import { hasMapsKey, readConfiguration } from '../../src/adapters/native/configuration';

jest.mock('expo-constants', () => ({ expoConfig: null }));
jest.mock('expo/config-plugins', () => ({
  withAppDelegate: (config) => config,
  withEntitlementsPlist: (config) => config,
}));

function embedSettings(environment) {
  Constants.expoConfig = createExpoConfig({ projectRoot: '.', settings: readBuildSettings(environment) });
}

test('reads the settings that the build embedded', () => {
  embedSettings({ API_URL: 'https://api.example.org', OPERATOR_EMAIL: 'operator@example.org' });

  expect(readConfiguration()).toEqual({
    apiUrl: 'https://api.example.org',
    operatorEmail: 'operator@example.org',
    version,
  });
});

test('a Maps key counts only on its own platform', () => {
  embedSettings({ GOOGLE_MAPS_IOS_KEY: 'ios-key' });

  expect(hasMapsKey()).toBe(Platform.OS === 'ios');
});
