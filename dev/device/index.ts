import { createFakePushGateway } from '@sightline/fakes/pushGateway';
import { nativeAdapters } from '@sightline/mobile/src/adapters/native';
import { registerApp } from '@sightline/mobile/src/registerApp';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

const DEV_API_PORT = 8000;

/** The development server runs on the machine from which the phone loaded this bundle. */
function getMetroHostApiUrl(): string {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error('API_URL is not set, and the bundle was not loaded from Metro');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEV_API_PORT}`;
}

const { configuration } = nativeAdapters;
const pushGateway = createFakePushGateway();

registerApp({
  ...nativeAdapters,
  configuration: { ...configuration, apiUrl: configuration.apiUrl || getMetroHostApiUrl() },
  pushGateway,
});

void registerDevMenuItems([
  { name: 'Emit a test push event', shouldCollapse: true, callback: () => void pushGateway.emitMessage() },
]);
