import type { Page } from '@playwright/test';

import { createUniqueEmail, evaluateOnDevice, expect, launchApp, test } from '../support';
import { shareFile } from '../support/reportExport';
import { requestCode, skipOnboarding } from '../support/signIn';

async function openSettings(page: Page): Promise<void> {
  await launchApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test('a new user reads the introduction, signs in and is offered to record a first incident', async ({ page }) => {
  await launchApp(page);
  for (const name of ['Record it in seconds', 'Find who else saw it', 'Stay anonymous']) {
    await expect(page.getByRole('heading', { name })).toBeInViewport();
    await page.getByRole('button', { name: 'Next' }).click();
  }
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.keyboard.type(await requestCode(page, createUniqueEmail()));

  await expect(page.getByRole('heading', { name: 'No incidents yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Record incident' })).toBeVisible();
});

test('a code pasted with spaces signs in to the account of an address typed in capitals', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  const report = await account.createReport();
  await launchApp(page);
  await skipOnboarding(page);

  const code = await requestCode(page, ` ${account.email.toUpperCase()}`);
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByText(report.caseNumber)).toBeVisible();
});

test('an open form survives signing in again after the token was revoked', async ({ user, page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: user.pseudonym }).click();
  await page.getByRole('textbox', { name: 'Your pseudonym' }).fill('Night rider');

  await user.api.post('/auth/sign-out');
  await expect(page.getByText('Nothing on it was lost')).toBeVisible();
  await page.keyboard.insertText(await requestCode(page, user.email));
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Night rider' })).toBeVisible();
});

test('the data export is a ZIP archive', async ({ user, page }) => {
  await user.createReport();
  await openSettings(page);

  const { name, content } = await shareFile(page.getByRole('button', { name: 'Export my data' }));

  expect(name).toMatch(/^Sightline-[\d-]{10}\.zip$/);
  expect(content.subarray(0, 2).toString()).toBe('PK');
});

test('deleting the account leaves nothing of it on the server or the phone', async ({ user, page }) => {
  await user.createReport();
  await openSettings(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(user.api.get('/users/me')).rejects.toThrow('401');
  const storedNames = await evaluateOnDevice(page, ({ files }) => [
    ...Object.keys(localStorage),
    ...files.contents.keys(),
  ]);
  expect(storedNames).toEqual([expect.stringContaining('onboarding')]);
});
