import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionName, Permissions } from '../permissions';

type PermissionQuery = () => Promise<Pick<PermissionResponse, 'granted' | 'canAskAgain'>>;

const getImplicitGrant: PermissionQuery = () => Promise.resolve({ granted: true, canAskAgain: true });

const QUERIES: Record<PermissionName, { get: PermissionQuery; request: PermissionQuery }> = {
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
  // On-device speech recognition needs no permission beyond the microphone.
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  // The system picker runs outside the app and returns only the selected photos.
  photoLibrary: { get: getImplicitGrant, request: getImplicitGrant },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export const permissions: Permissions = {
  async getStatus(name) {
    // Android's `status` is `denied` even while a prompt can appear, so `canAskAgain` decides.
    const { granted, canAskAgain } = await QUERIES[name].get();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(name) {
    // On Android a request can pause the activity even if the permission is already granted.
    const { get, request } = QUERIES[name];
    return (await get()).granted || (await request()).granted;
  },
};
