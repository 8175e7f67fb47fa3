import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

import type { ImagePicker, PickedImage } from '../photos';

// `quality: 1` skips the picker's compression, because the image encoder compresses afterwards.
const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1, exif: true };

/** EXIF coordinates are unsigned and have a hemisphere tag. Android returns that tag with a signed value. */
function removeCoordinateSigns(exif: PickedImage['exif']): PickedImage['exif'] {
  const { GPSLatitude, GPSLongitude } = exif;
  if (typeof GPSLatitude !== 'number' || typeof GPSLongitude !== 'number') {
    return exif;
  }
  return { ...exif, GPSLatitude: Math.abs(GPSLatitude), GPSLongitude: Math.abs(GPSLongitude) };
}

function convertResult(result: ImagePickerResult): PickedImage[] {
  if (result.canceled) {
    return [];
  }
  return result.assets.map(({ uri, width, height, exif }) => ({
    uri,
    width,
    height,
    exif: removeCoordinateSigns(exif ?? {}),
  }));
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    return convertResult(await launchCameraAsync(OPTIONS));
  },

  async pickPhotos(maxCount) {
    return convertResult(
      await launchImageLibraryAsync({ ...OPTIONS, allowsMultipleSelection: true, selectionLimit: maxCount }),
    );
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (!result) {
      return [];
    }
    if ('code' in result) {
      throw new Error(`Pending image picker result has error ${result.code}: ${result.message}`);
    }
    return convertResult(result);
  },
};
