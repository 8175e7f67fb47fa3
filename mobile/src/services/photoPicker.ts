import type { AccountData } from './account';
import type { PickedImage } from '../adapters/photos';

/** Holds the id of the form that opened the picker, for as long as the picker is open. */
const FORM_ID_KEY = 'photoPicker.formId';

export type PhotoSource = 'camera' | 'photoLibrary';

interface PickerOptions {
  formId: string;
  source: PhotoSource;
  maxCount: number;
}

export async function pickImages(
  account: AccountData,
  { formId, source, maxCount }: PickerOptions,
): Promise<PickedImage[]> {
  const { imagePicker } = account.adapters;
  await account.storage.entries.setItem(FORM_ID_KEY, formId);
  try {
    return await (source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickPhotos(maxCount));
  } finally {
    await account.storage.entries.removeItem(FORM_ID_KEY);
  }
}

/** Returns the images that `formId` did not receive because Android destroyed the app while the picker was open. */
export async function recoverPickedImages({ adapters, storage }: AccountData, formId: string): Promise<PickedImage[]> {
  if ((await storage.entries.getItem(FORM_ID_KEY)) !== formId) {
    return [];
  }
  await storage.entries.removeItem(FORM_ID_KEY);
  return adapters.imagePicker.getPendingPhotos();
}
