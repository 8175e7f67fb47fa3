import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { permissions } from '../../src/adapters/native/permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn(), requestPermissionsAsync: jest.fn() }));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

describe.each([
  ['location', getForegroundPermissionsAsync, requestForegroundPermissionsAsync],
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['camera', getCameraPermissionsAsync, requestCameraPermissionsAsync],
  ['notifications', getPermissionsAsync, requestPermissionsAsync],
])('%s', (name, getResponse, showPrompt) => {
  test.each([
    [GRANTED, 'granted'],
    [UNDETERMINED, 'undetermined'],
    [DENIED_ONCE, 'undetermined'],
    [BLOCKED, 'denied'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    getResponse.mockResolvedValue(response);

    expect(await permissions.getStatus(name)).toBe(expectedStatus);
  });

  test.each([GRANTED, BLOCKED])('a request resolves with $granted when the answer is $status', async (response) => {
    getResponse.mockResolvedValue(UNDETERMINED);
    showPrompt.mockResolvedValue(response);

    expect(await permissions.requestPermission(name)).toBe(response.granted);
  });

  test('a granted permission is not requested again', async () => {
    getResponse.mockResolvedValue(GRANTED);

    expect(await permissions.requestPermission(name)).toBe(true);
    expect(showPrompt).not.toHaveBeenCalled();
  });
});

test('the system photo picker needs no permission', async () => {
  expect(await permissions.getStatus('photoLibrary')).toBe('granted');
});
