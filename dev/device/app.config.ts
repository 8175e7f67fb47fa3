// Expo compiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import { readBuildSettings } from '@sightline/mobile/config/buildSettings';
import { createExpoConfig } from '@sightline/mobile/config/expoConfig';
import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createDevelopmentConfig({ projectRoot }: ConfigContext): ExpoConfig {
  return createExpoConfig({
    name: 'Sightline Dev',
    slug: 'sightline-dev',
    applicationId: 'org.sightline.app.dev',
    projectRoot,
    settings: readBuildSettings({ OPERATOR_EMAIL: 'operator@example.org', ...process.env }),
  });
}
