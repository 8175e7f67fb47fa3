import type { Page, Route } from '@playwright/test';
import type { NotificationTarget } from '@sightline/mobile/src/adapters/notifications';
import type { TFunction } from 'i18next';

import { captureScreen, evaluateOnDevice, expect, holdRequests, launchApp, test } from '../support';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

function tapNotification(page: Page, type: NotificationTarget['type']) {
  const target = { type, refId: MISSING_ID };
  return evaluateOnDevice(page, (device, value) => device.systemNotifications.tapNotification(value), target);
}

/** Fails the held requests with a server error, and after "Try again" as a lost connection does. */
async function captureFailures(page: Page, name: string, releaseRequests, t: TFunction) {
  const retryButton = page.getByRole('button', { name: t('common.tryAgain') });
  await releaseRequests((route: Route) => route.fulfill({ status: 503, json: { code: 'database_unavailable' } }));
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${name}-error`);

  await releaseRequests((route: Route) => route.abort('internetdisconnected'));
  await retryButton.click();
  await expect(page.getByText(t('common.offlineTitle')).filter({ visible: true })).toBeVisible();
  await captureScreen(page, `${name}-unreachable`);
}

const lists: { name: string; path: string; openScreen(page: Page, t: TFunction): Promise<void> }[] = [
  {
    name: 'home',
    path: '/reports/mine',
    openScreen: (page, t) => page.getByRole('tab', { name: t('tabs.Home') }).click(),
  },
  {
    name: 'notifications',
    path: '/notifications',
    openScreen: (page, t) => page.getByRole('tab', { name: t('tabs.Notifications') }).click(),
  },
  {
    name: 'appeals',
    path: '/appeals',
    openScreen: (page, t) => page.getByRole('tab', { name: t('tabs.Appeals') }).click(),
  },
  {
    name: 'settings',
    path: '/users/me',
    openScreen: (page, t) => page.getByRole('tab', { name: t('tabs.Settings') }).click(),
  },
  {
    name: 'contacts',
    path: '/contact-requests',
    openScreen: (page, t) => page.getByRole('button', { name: t('contacts.listTitle') }).click(),
  },
  {
    name: 'statements',
    path: '/offers/mine',
    async openScreen(page, t) {
      await page.getByRole('tab', { name: t('tabs.Appeals') }).click();
      await page.getByRole('button', { name: t('offers.own.listTitle') }).click();
    },
  },
];

for (const { name, path, openScreen } of lists) {
  test(`${name} while loading and after an error`, async ({ user: { page }, t }) => {
    const releaseRequests = await holdRequests(page, path);
    await launchApp(page);
    await openScreen(page, t);
    await captureScreen(page, `${name}-loading`);
    await captureFailures(page, name, releaseRequests, t);
  });
}

const details = [
  { name: 'match', path: '/matches', type: 'match' },
  { name: 'offer', path: '/offers', type: 'witness_offer' },
  { name: 'contact', path: '/contact-requests', type: 'contact_request' },
  { name: 'appeal', path: '/appeals', type: 'appeal' },
] as const;

for (const { name, path, type } of details) {
  test(`deleted ${name} opened from a notification`, async ({ user: { page }, t }) => {
    const releaseRequests = await holdRequests(page, `${path}/${MISSING_ID}`);
    await launchApp(page);
    await expect(page.getByText(t('home.emptyTitle'))).toBeVisible();
    await tapNotification(page, type);
    await captureScreen(page, `${name}-loading`);
    await captureFailures(page, name, releaseRequests, t);

    await releaseRequests((route) => route.continue());
    await page.getByRole('button', { name: t('common.tryAgain') }).click();
    await expect(page.getByRole('button', { name: t('common.goBack') })).toBeVisible();
    await captureScreen(page, `${name}-gone`);
  });
}

test('report deleted on another phone', async ({ user, t }) => {
  const { page } = user;
  const report = await user.createReport();
  const releaseRequests = await holdRequests(page, `/reports/${report.id}`);
  await launchApp(page);
  await page.getByText(report.caseNumber).click();

  await user.api.delete(`/reports/${report.id}`);
  await releaseRequests((route) => route.continue());

  await expect(page.getByText(t('report.goneTitle'))).toBeVisible();
  await captureScreen(page, 'report-gone');
});

test('shared view while loading and after an error', async ({ user, page, t }) => {
  const report = await user.createReport();
  const releaseRequests = await holdRequests(page, `/reports/${report.id}/shared-view`);
  await launchApp(page);
  await page.getByText(report.caseNumber).click();
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('report.sharedView') })
    .click();
  await captureScreen(page, 'shared-view-loading');
  await captureFailures(page, 'shared-view', releaseRequests, t);
});

test('own statement while loading and after an error', async ({ user, page, createAccount, t }) => {
  const statement = 'I saw the van pass far too close.';
  const report = await (await createAccount()).createReport({ seekWitnesses: true });
  const { data: offer } = await user.api.post(`/reports/${report.id}/offers`, { statement });
  const releaseRequests = await holdRequests(page, `/offers/mine/${offer.id}`);
  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Appeals') }).click();
  await page.getByRole('button', { name: t('offers.own.listTitle') }).click();
  await page.getByText(statement).click();
  await captureScreen(page, 'statement-loading');
  await captureFailures(page, 'statement', releaseRequests, t);
});
