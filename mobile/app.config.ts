// Expo compiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { readReleaseSettings } from './config/buildSettings';
import { createExpoConfig } from './config/expoConfig';

export default function createReleaseConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return createExpoConfig({
    name: 'Sightline',
    slug: 'sightline',
    applicationId: 'org.sightline.app',
    projectRoot,
    settings: readReleaseSettings(process.env),
  });
}
