import type { Page } from '@playwright/test';

import {
  configureDevice,
  createUniqueEmail,
  evaluateOnDevice,
  expect,
  isApiUrl,
  launchApp,
  offsetPosition,
  test,
} from '../support';
import { requestCode, skipOnboarding } from '../support/signIn';

/** Saves a report through the form, and opens it. */
async function recordIncident(page: Page, plate = '') {
  await page.getByRole('button', { name: 'Record incident' }).click();
  await page.getByRole('textbox', { name: 'Licence plate' }).fill(plate);
  await page.getByRole('radio', { name: 'Van' }).click();
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Overtook me far too close.');
  await page.getByRole('button', { name: 'Save report' }).click();
  await expect(page.getByRole('button', { name: 'Copy case number' })).toBeVisible();
  await page.getByRole('button', { name: 'View report' }).click();
}

function setDevicePosition(page: Page, position) {
  return configureDevice(page, (device, fix) => (device.location.currentFix = fix), { ...position, accuracyM: 8 });
}

test('two users sign in, report two spellings of one plate and are both notified without a refresh', async ({
  page: firstPage,
  otherPage: secondPage,
}) => {
  for (const page of [firstPage, secondPage]) {
    await launchApp(page);
    await skipOnboarding(page);
    await page.keyboard.type(await requestCode(page, createUniqueEmail()));
  }
  await recordIncident(firstPage, 'B-AB 123');
  await expect(firstPage.getByText('No matches yet')).toBeVisible();

  await recordIncident(secondPage, 'bab123');

  for (const page of [firstPage, secondPage]) {
    await expect(page.getByRole('button', { name: 'Same plate' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('tab', { name: 'Notifications, 1 unread' }).click();
    await expect(page.getByText('Same plate reported')).toBeVisible();
  }
});

test('a match arrives live after a return from the background', async ({ user, page, createAccount, plate }) => {
  const report = await user.createReport({ plate });
  await launchApp(page);
  await evaluateOnDevice(page, ({ lifecycle }) => lifecycle.setForeground(false));
  await evaluateOnDevice(page, ({ lifecycle }) => lifecycle.setForeground(true));
  await page.getByRole('button', { name: report.caseNumber }).click();
  await expect(page.getByText('No matches yet')).toBeVisible();

  const otherReporter = await createAccount();
  await otherReporter.createReport({ plate });

  await expect(page.getByRole('button', { name: 'Same plate' })).toBeVisible();
});

test("a match reveals neither the other reporter's pseudonym nor their coordinates", async ({
  user,
  createAccount,
  plate,
  position,
}) => {
  const { page } = user;
  const responseBodies = [];
  page.on(
    'response',
    (response) =>
      isApiUrl(new URL(response.url())) && response.status() === 200 && responseBodies.push(response.text()),
  );
  const otherReporter = await createAccount();
  await user.createReport({ plate });
  const otherReport = await otherReporter.createReport({
    plate,
    ...offsetPosition(position, { northM: 180, eastM: 180 }),
  });
  await launchApp(page);

  await page.getByRole('tab', { name: 'Notifications' }).click();
  await page.getByText('Same plate reported').click();

  await expect(page.getByText('Under 300 m')).toBeVisible();
  const receivedText = (await Promise.all(responseBodies)).join('\n');
  expect(receivedText).toContain('under_300_m');
  for (const privateValue of [otherReporter.pseudonym, otherReporter.id, otherReport.lat, otherReport.lng]) {
    expect(receivedText).not.toContain(String(privateValue));
  }
});

for (const [distanceM, outcome, expectedText] of [
  [250, 'match', 'Nearby, same time'],
  [400, 'do not match', 'No matches yet'],
] as const) {
  test(`reports without plates, ${distanceM} m and 10 minutes apart, ${outcome}`, async ({
    user,
    createAccount,
    position,
  }) => {
    const otherReporter = await createAccount();
    await otherReporter.createReport({ occurredAt: new Date(Date.now() - 10 * 60_000).toISOString() });
    await setDevicePosition(user.page, offsetPosition(position, { northM: distanceM }));
    await launchApp(user.page);

    await recordIncident(user.page);

    await expect(user.page.getByText(expectedText)).toBeVisible();
  });
}
