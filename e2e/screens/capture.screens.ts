import type { Page } from '@playwright/test';

import {
  captureScreen,
  configureDevice,
  evaluateOnDevice,
  expect,
  isApiUrl,
  launchApp,
  setAirplaneMode,
  test,
  uploadPhotos,
} from '../support';

const DESCRIPTION = 'Van overtook me with about 30 cm to spare, then cut in.';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function prepareLibraryPhotos(page: Page, count: number, exif = {}) {
  const photos = Array.from({ length: count }, () => ({ width: 1200, height: 900, exif }));
  return evaluateOnDevice(page, (device, nextPhotos) => (device.imagePicker.nextPhotos = nextPhotos), photos);
}

function refuseRequests(page: Page, pathSuffix: string, status: number, code: string) {
  return page.route(
    (url) => isApiUrl(url) && url.pathname.endsWith(pathSuffix),
    (route) => route.fulfill({ status, json: { code } }),
  );
}

test('new report, from the empty form to its case number', async ({ user: { page }, t }) => {
  await launchApp(page);
  await getButton(page, t('home.recordIncident')).click();
  await expect(page.getByText(t('reportForm.currentLocation'))).toBeVisible();
  await captureScreen(page, 'new-report-empty');

  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill('B');
  await getButton(page, t('reportForm.save')).click();
  await captureScreen(page, 'new-report-invalid');

  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill('B-AB 123');
  await page.getByRole('textbox', { name: t('reportForm.description') }).fill(DESCRIPTION);
  await prepareLibraryPhotos(page, 2);
  await getButton(page, t('photos.sources.photoLibrary')).click();
  await expect(getButton(page, t('photos.removeNumber', { number: 2 }))).toBeVisible();
  await page.getByRole('radio', { name: t('vehicles.names.van') }).click();
  await page.getByRole('radio', { name: t('vehicles.colours.white') }).click();
  await captureScreen(page, 'new-report-filled');

  await page.getByRole('switch', { name: t('reportForm.seekWitnesses') }).click();
  await getButton(page, t('drafts.discard')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-report-sharing');

  await page.getByText(t('reportForm.currentLocation')).click();
  await captureScreen(page, 'location-picker');
  await getButton(page, t('reportForm.confirmLocation')).click();

  await getButton(page, t('reportForm.save')).click();
  await expect(getButton(page, t('report.copyCaseNumber'))).toBeVisible();
  await captureScreen(page, 'report-saved');
});

test('new report without permissions', async ({ user: { page }, t }) => {
  await configureDevice(page, ({ permissions }) =>
    Object.assign(permissions.statuses, { location: 'denied', camera: 'denied' }),
  );
  await launchApp(page);
  await getButton(page, t('home.recordIncident')).click();
  await page.getByRole('textbox', { name: t('reportForm.description') }).fill(DESCRIPTION);
  await getButton(page, t('reportForm.save')).click();
  await expect(page.getByText(t('errors.invalid_position'))).toBeInViewport();
  await getButton(page, t('photos.sources.camera')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-report-denied');

  await page.getByText(t('reportForm.chooseLocation')).click();
  await captureScreen(page, 'location-picker-denied');
});

test('a draft that is pending, limited and refused, and a failed photo', async ({ user: { page }, t }) => {
  await launchApp(page);
  await setAirplaneMode(page, true);
  await getButton(page, t('home.recordIncident')).click();
  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill('K-XY 42');
  await page.getByRole('textbox', { name: t('reportForm.description') }).fill(DESCRIPTION);
  await prepareLibraryPhotos(page, 2);
  await getButton(page, t('photos.sources.photoLibrary')).click();
  await expect(getButton(page, t('photos.removeNumber', { number: 2 }))).toBeVisible();
  await getButton(page, t('reportForm.save')).click();
  await captureScreen(page, 'report-saved-offline');

  await refuseRequests(page, '/reports', 429, 'daily_limit_reached');
  await setAirplaneMode(page, false);
  await getButton(page, t('common.close')).click();
  await getButton(page, t('home.recordIncident')).click();
  await page.getByRole('textbox', { name: t('reportForm.plate') }).fill('AB12 CDE');
  await getButton(page, t('common.close')).click();
  await expect(getVisibleText(page, t('drafts.statuses.dailyLimit'))).toBeVisible();
  await captureScreen(page, 'draft-cards');

  await getVisibleText(page, t('drafts.pending')).click();
  await refuseRequests(page, '/reports', 422, 'time_in_future');
  await setAirplaneMode(page, true);
  await setAirplaneMode(page, false);
  await expect(getVisibleText(page, t('drafts.statuses.failed'))).toBeVisible();
  await captureScreen(page, 'draft-detail-refused');

  await page.unrouteAll();
  await refuseRequests(page, '/photos', 422, 'invalid_image');
  await getButton(page, t('report.edit')).click();
  await getButton(page, t('reportForm.save')).click();
  await getButton(page, t('drafts.viewReport')).click();
  await expect(getVisibleText(page, t('photos.failed', { count: 2 }))).toBeVisible();
  await getButton(page, t('drafts.retry')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-upload-failed');
});

test('edit report with six photos and too long a description', async ({ user, page, plate, photos, t }) => {
  const report = await user.createReport({ plate });
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos.slice(0, 5));
  await launchApp(page);
  await page.getByRole('button', { name: report.caseNumber }).click();
  await getButton(page, t('report.edit')).click();
  await captureScreen(page, 'edit-report');

  const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 10).replaceAll('-', ':');
  await prepareLibraryPhotos(page, 1, {
    DateTimeOriginal: `${yesterday} 08:10:00`,
    GPSLatitude: 52.5,
    GPSLongitude: 13.4,
  });
  await getButton(page, t('photos.sources.photoLibrary')).click();
  await expect(getButton(page, t('photos.removeNumber', { number: 6 }))).toBeVisible();
  await page.getByRole('textbox', { name: t('reportForm.description') }).fill(`${DESCRIPTION} `.repeat(73));
  await getButton(page, t('reportForm.saveChanges')).click();
  await captureScreen(page, 'edit-report-extremes');

  await getButton(page, t('photos.position', { number: 2, total: 6 })).click();
  await captureScreen(page, 'photo-viewer');
  await getButton(page, t('photos.zoomIn')).click();
  await expect(getButton(page, t('photos.zoomOut'))).toBeVisible();
  await captureScreen(page, 'photo-viewer-zoomed');
});
