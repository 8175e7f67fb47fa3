import type { Browser } from '@playwright/test';

import type { TestAccount } from './accounts';
import { evaluateOnDevice, launchApp } from './device';
import { previewUrl } from './environment';
import { routeWebSockets } from './network';

/** Returns six street scenes from the preview's photo library. */
export async function renderPhotos(browser: Browser): Promise<Blob[]> {
  const page = await browser.newPage({ baseURL: previewUrl.origin });
  await routeWebSockets(page);
  await launchApp(page);
  const encodedPhotos = await evaluateOnDevice(page, async ({ imagePicker, files }) => {
    imagePicker.nextPhotos = Array.from({ length: 6 }, () => ({ width: 1200, height: 900 }));
    await imagePicker.pickPhotos(6);
    return Promise.all([...files.contents.keys()].map((path) => files.readBase64(path)));
  });
  await page.close();
  return encodedPhotos.map((base64) => new Blob([Buffer.from(base64, 'base64')], { type: 'image/jpeg' }));
}

/** `path` is `/reports/{id}/photos` or `/offers/{id}/photos`. */
export async function uploadPhotos(account: TestAccount, path: string, photos: Blob[]): Promise<void> {
  for (const photo of photos) {
    const form = new FormData();
    form.append('file', photo, 'photo.jpg');
    await account.api.post(path, form);
  }
}
