import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { imagePicker } from '../../src/adapters/native/imagePicker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///app/Caches/ImagePicker/a.heic', width: 3024, height: 4032 };
const CANCELLED_RESULT = { canceled: true, assets: null };

function buildResult(exif) {
  return { canceled: false, assets: [{ ...IMAGE, fileName: 'IMG_1.heic', exif }] };
}

test('a cancelled camera gives no photos', async () => {
  launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await imagePicker.takePhoto()).toEqual([]);
});

test('the library picker allows at most maxCount images', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await imagePicker.pickPhotos(4);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true, selectionLimit: 4 }),
  );
});

test('south-western coordinates are unsigned and keep their hemisphere tags', async () => {
  const tags = { DateTimeOriginal: '2027:01:06 08:10:00', GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
  const sign = Platform.select({ ios: 1, android: -1 });
  launchImageLibraryAsync.mockImplementation(async ({ exif }) =>
    buildResult(exif ? { ...tags, GPSLatitude: sign * 34.6, GPSLongitude: sign * 58.4 } : null),
  );

  const [photo] = await imagePicker.pickPhotos(1);

  expect(photo.exif).toEqual({ ...tags, GPSLatitude: 34.6, GPSLongitude: 58.4 });
});

test('a photo without metadata has no tags', async () => {
  launchCameraAsync.mockResolvedValue(buildResult(null));

  expect(await imagePicker.takePhoto()).toEqual([{ ...IMAGE, exif: {} }]);
});

test('a pending result gives its photos', async () => {
  getPendingResultAsync.mockResolvedValue(buildResult({}));

  expect(await imagePicker.getPendingPhotos()).toEqual([{ ...IMAGE, exif: {} }]);
});

test('no pending result gives no photos', async () => {
  getPendingResultAsync.mockResolvedValue(null);

  expect(await imagePicker.getPendingPhotos()).toEqual([]);
});

test('a pending error rejects', async () => {
  getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'Unreadable' });

  await expect(imagePicker.getPendingPhotos()).rejects.toThrow('ERR_READ');
});
