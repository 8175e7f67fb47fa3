import type { Page } from '@playwright/test';
import { ONBOARDING_KEY } from '@sightline/mobile/src/services/sessionKeys';

import { KEY_VALUE_STORE_PREFIX } from '../../dev/preview/adapters/localStorageEntries';
import { captureScreen, expect, holdRequests, launchApp, test } from '../support';
import { openReportExport } from '../support/reportExport';

/** Presses the button `label`, whose request to `path` gets no response. */
async function captureSubmission(page: Page, label: string, path: string, name: string) {
  await holdRequests(page, path);
  const button = page.getByRole('button', { name: label, exact: true });
  await button.click();
  await expect(button).toBeDisabled();
  await captureScreen(page, `${name}-submitting`);
}

test('requesting a sign-in code', async ({ page, t }) => {
  await page.addInitScript((key) => localStorage.setItem(key, 'true'), KEY_VALUE_STORE_PREFIX + ONBOARDING_KEY);
  await launchApp(page);
  await page.getByLabel(t('signIn.emailLabel')).fill('rider@example.org');

  await captureSubmission(page, t('signIn.sendCode'), '/auth/code', 'sign-in');
});

test('saving an edit', async ({ user, page, t }) => {
  const report = await user.createReport();
  await launchApp(page);
  await page.getByText(report.caseNumber).click();
  await page.getByRole('button', { name: t('report.edit'), exact: true }).click();
  await page.getByRole('textbox', { name: t('reportForm.description') }).fill('Overtook me far too close.');

  await captureSubmission(page, t('reportForm.saveChanges'), `/reports/${report.id}`, 'edit-report');
});

test('sending a statement', async ({ user: { page }, createAccount, t }) => {
  const report = await (await createAccount()).createReport({ seekWitnesses: true });
  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Appeals') }).click();
  await page.getByText(report.description).click();
  await page.getByRole('textbox', { name: t('offers.form.label') }).fill('I saw the van pass far too close.');

  await captureSubmission(page, t('offers.form.send'), `/reports/${report.id}/offers`, 'appeal');
});

test('sending a contact request', async ({ user, page, createAccount, plate, t }) => {
  const report = await user.createReport({ plate });
  await (await createAccount()).createReport({ plate });
  await launchApp(page);
  await page.getByText(report.caseNumber).click();
  await page.getByRole('button', { name: t('match.reasons.plate') }).click();
  await page.getByRole('button', { name: t('contacts.request') }).click();
  await page.getByRole('textbox', { name: t('contacts.form.labels.email') }).fill('rider@example.org');

  await captureSubmission(page, t('contacts.form.send'), '/contact-requests', 'contact-form');
});

test('creating the PDF', async ({ user, page, t }) => {
  const report = await user.createReport();
  await openReportExport(page, report, t);

  await captureSubmission(page, t('reportExport.sharePdf'), `/reports/${report.id}/verification-link`, 'export');
});

test('saving the pseudonym', async ({ user, page, t }) => {
  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await page.getByRole('button', { name: user.pseudonym }).click();
  await page.getByRole('textbox').fill('Early commuter');

  await captureSubmission(page, t('settings.pseudonym.save'), '/users/me', 'settings-pseudonym');
});
