import type { Page } from '@playwright/test';

import {
  evaluateOnDevice,
  expect,
  isApiUrl,
  launchApp,
  setAirplaneMode,
  test,
  type TestAccount,
  uploadPhotos,
} from '../support';

const CASE_NUMBER_PATTERN = /^\d{6}-[0-9A-Z]{5}$/;
const DESCRIPTION = 'Too close 🚲 Łódź <b>&';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function startReport(page: Page) {
  await pressButton(page, 'Record incident');
  await page.getByRole('textbox', { name: 'What happened?' }).fill(DESCRIPTION);
}

async function addTwoPhotos(page: Page) {
  await evaluateOnDevice(page, ({ imagePicker }) => (imagePicker.nextPhotos = [{}, { width: 900, height: 1200 }]));
  await pressButton(page, 'Choose photos');
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
}

async function listReports(account: TestAccount) {
  return (await account.api.get('/reports/mine')).data.items;
}

/** Saves a report whose request reaches the server while its response is lost, and leaves the phone offline. */
async function saveWithLostResponse(page: Page) {
  await page.route(
    (url) => isApiUrl(url) && url.pathname === '/reports',
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
  );
  await pressButton(page, 'Save report');
  await expect(page.getByText('Waiting for connection').filter({ visible: true })).toBeVisible();
  await setAirplaneMode(page, true);
}

test('a report with two photos gets a case number and is listed', async ({ user, page }) => {
  await launchApp(page);
  await startReport(page);
  await addTwoPhotos(page);

  await pressButton(page, 'Save report');

  const caseNumber = await page.getByText(CASE_NUMBER_PATTERN).filter({ visible: true }).innerText();
  await pressButton(page, 'View report');
  await expect(page.getByRole('heading', { name: caseNumber })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: caseNumber })).toContainText(DESCRIPTION);
  const photos = [
    { width: 2560, height: 1920 },
    { width: 900, height: 1200 },
  ];
  await expect.poll(() => listReports(user)).toMatchObject([{ caseNumber, description: DESCRIPTION, photos }]);
});

test('a report saved in airplane mode is pending until the connection returns', async ({ user, page }) => {
  await launchApp(page);
  await setAirplaneMode(page, true);
  await startReport(page);
  await addTwoPhotos(page);
  await pressButton(page, 'Save report');
  await expect(page.getByRole('heading', { name: 'Report saved' })).toBeVisible();
  await launchApp(page);
  await expect(page.getByText('pending', { exact: true })).toBeVisible();
  expect(await listReports(user)).toEqual([]);

  await setAirplaneMode(page, false);

  await expect(page.getByText(CASE_NUMBER_PATTERN)).toBeVisible();
  await expect(page.getByText('pending', { exact: true })).toBeHidden();
  await expect.poll(() => listReports(user)).toMatchObject([{ photos: [{}, {}] }]);
});

test('a lost response and a restart leave one report', async ({ user, page }) => {
  await launchApp(page);
  await startReport(page);
  await saveWithLostResponse(page);
  const [{ caseNumber }] = await listReports(user);

  await launchApp(page);
  await page.unrouteAll();
  await setAirplaneMode(page, false);

  await expect(page.getByText(caseNumber)).toBeVisible();
  await expect(page.getByText('pending', { exact: true })).toBeHidden();
  expect(await listReports(user)).toHaveLength(1);
});

test('discarding a draft whose response was lost deletes its report', async ({ user, page }) => {
  await launchApp(page);
  await startReport(page);
  await saveWithLostResponse(page);
  expect(await listReports(user)).toHaveLength(1);

  await pressButton(page, 'View report');
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await setAirplaneMode(page, false);

  await expect.poll(() => listReports(user)).toEqual([]);
});

test('a time set for tomorrow is refused', async ({ user, page }) => {
  await launchApp(page);
  await startReport(page);
  const tomorrow = await page.evaluate(() => new Date(Date.now() + 86_400_000).toLocaleDateString('sv'));
  await pressButton(page, /Just now/);
  await page.getByRole('textbox', { name: 'Date', exact: true }).fill(tomorrow);
  await pressButton(page, 'Done');
  await page.getByRole('textbox', { name: 'Licence plate' }).scrollIntoViewIfNeeded();

  await pressButton(page, 'Save report');

  await expect(page.getByText('Time cannot be in the future')).toBeInViewport();
  expect(await listReports(user)).toEqual([]);
});

test('an edit on a phone without the plate keeps the plate and replaces a photo', async ({
  user,
  page,
  plate,
  photos,
}) => {
  const report = await user.createReport({ plate });
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos.slice(0, 1));
  await launchApp(page);
  await page.getByRole('button', { name: report.caseNumber }).click();
  await pressButton(page, 'Edit');

  await page.getByRole('textbox', { name: 'What happened?' }).fill(DESCRIPTION);
  await pressButton(page, 'Remove photo 1');
  await pressButton(page, 'Remove photo');
  await addTwoPhotos(page);
  await pressButton(page, 'Save changes');

  await expect(page.getByRole('heading', { name: report.caseNumber })).toBeVisible();
  await expect
    .poll(() => listReports(user))
    .toMatchObject([{ description: DESCRIPTION, hasPlate: true, photos: [{ width: 2560 }, { width: 900 }] }]);
});
