import { formatISO } from 'date-fns/formatISO';

import {
  captureScreen,
  configureDevice,
  expect,
  launchApp,
  offsetPosition,
  setAirplaneMode,
  test,
  type TestUser,
  uploadPhotos,
} from '../support';

const DAY_MS = 86_400_000;

function getPastTimestamp(ageDays: number): string {
  return formatISO(Date.now() - ageDays * DAY_MS);
}

/** Reports `plate` through the API, and stores the raw plate on the phone as the app would have. */
async function createReportWithPlate(user: TestUser, fields) {
  const report = await user.createReport(fields);
  const value = JSON.stringify({ id: report.id, plate: fields.plate, plateVersion: report.plateVersion });
  await configureDevice(user.page, (device, entry) => device.keyValueStore.setItem(entry.key, entry.value), {
    key: `${user.id}.plates.${report.id}`,
    value,
  });
  return report;
}

test('Home without reports', async ({ user: { page }, t }) => {
  await launchApp(page);
  await expect(page.getByText(t('home.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'home-empty');

  await page.getByRole('tab', { name: t('tabs.Notifications') }).click();
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('reports, matches and notifications', async ({ user, createAccount, photos, plate, position, t }) => {
  const { page } = user;
  const otherReporter = await createAccount();
  await user.createReport({
    occurredAt: getPastTimestamp(21.7),
    vehicleType: 'bus',
    description: 'Drove through the crossing on red while we were on it.',
  });
  const report = await createReportWithPlate(user, { plate, occurredAt: getPastTimestamp(2.4), seekWitnesses: true });
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos.slice(0, 2));
  await otherReporter.createReport({ occurredAt: report.occurredAt });
  await otherReporter.createReport({
    ...offsetPosition(position, { northM: 2000 }),
    plate,
    occurredAt: getPastTimestamp(11.7),
    description: 'Tailgated me along the whole street, hooting, then forced me onto the kerb.',
    shareDescriptionWithMatches: true,
  });
  const offer = await otherReporter.api.post(`/reports/${report.id}/offers`, {
    statement: 'I was at the bus stop and saw the van pass far too close.',
  });
  await otherReporter.api.post('/contact-requests', { offerId: offer.data.id, detail: 'witness@example.org' });

  await launchApp(page);
  await expect(page.getByText(report.caseNumber)).toBeVisible();
  await captureScreen(page, 'home');

  await page.getByRole('tab', { name: t('tabs.Notifications') }).click();
  await captureScreen(page, 'notifications');

  await page.getByText(t('notifications.plate.title')).click();
  await expect(page.getByText(t('match.theirDescription'))).toBeVisible();
  await captureScreen(page, 'match');

  await page.getByRole('button', { name: t('match.ownReport') }).click();
  await expect(page.getByRole('button', { name: t('match.reasons.proximity') })).toBeVisible();
  await captureScreen(page, 'report');

  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await captureScreen(page, 'report-menu');
  await page.getByRole('button', { name: t('report.delete') }).click();
  await captureScreen(page, 'report-delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('match.reasons.plate') }).click();
  await setAirplaneMode(page, true);
  await expect(page.getByRole('heading', { name: t('common.offlineTitle') })).toBeVisible();
  await captureScreen(page, 'match-offline');
});

test('own reports while offline', async ({ user, plate, t }) => {
  const { page } = user;
  const report = await user.createReport({ plate });
  await launchApp(page);
  await expect(page.getByText(report.caseNumber)).toBeVisible();

  await setAirplaneMode(page, true);
  await captureScreen(page, 'home-offline');

  await page.getByText(report.caseNumber).click();
  await expect(page.getByText(t('report.plateOnAnotherPhone'))).toBeVisible();
  await captureScreen(page, 'report-offline');
});

test('report with 4,000 characters, 6 photos and 40 matches', async ({ user, createAccount, photos, plate, t }) => {
  const { page } = user;
  const description = 'The van passed far too close, braked hard and turned across the cycle lane. '
    .repeat(53)
    .slice(0, 4000);
  const report = await createReportWithPlate(user, { plate, description });
  await uploadPhotos(user, `/reports/${report.id}/photos`, photos);
  for (const otherReporter of [await createAccount(), await createAccount()]) {
    await Promise.all(Array.from({ length: 20 }, () => otherReporter.createReport({ plate })));
  }

  await launchApp(page);
  await page.getByText(report.caseNumber).click();
  await page.getByText(t('match.sectionWithCount', { count: 40 })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-largest');
});

test('notifications without the permission', async ({ user: { page }, t }) => {
  await configureDevice(page, (device) => (device.permissions.statuses.notifications = 'denied'));
  await launchApp(page);

  await page.getByRole('tab', { name: t('tabs.Notifications') }).click();

  await expect(page.getByText(t('notifications.permissionTitle'))).toBeVisible();
  await captureScreen(page, 'notifications-denied');
});

test('error boundary', async ({ page, t }) => {
  await configureDevice(
    page,
    (device) => (device.keyValueStore.getItem = () => Promise.reject(new Error('Storage failed'))),
  );

  await launchApp(page);

  await expect(page.getByText(t('common.crashTitle'))).toBeVisible();
  await captureScreen(page, 'crash');
});
