import {
  captureScreen,
  configureDevice,
  createUniqueEmail,
  expect,
  launchApp,
  readSignInCode,
  setAirplaneMode,
  test,
} from '../support';

test('onboarding and sign-in', async ({ page, t }) => {
  await configureDevice(page, ({ permissions, speechRecognizer }) => {
    permissions.statuses.microphone = 'undetermined';
    permissions.statuses.notifications = 'undetermined';
    permissions.promptAnswer = 'denied';
    speechRecognizer.availability = 'model_missing';
  });
  await launchApp(page);
  for (const name of ['record', 'match', 'anonymity'] as const) {
    await expect(page.getByRole('heading', { name: t(`onboarding.pages.${name}.title`) })).toBeVisible();
    await captureScreen(page, `onboarding-${name}`);
    await page.getByRole('button', { name: t('onboarding.next') }).click();
  }
  await captureScreen(page, 'onboarding-setup');
  await page
    .getByRole('button', { name: t('onboarding.allow') })
    .last()
    .click();
  await page.getByRole('button', { name: t('onboarding.speechModel.download') }).click();
  await captureScreen(page, 'onboarding-setup-denied');

  await page.getByRole('button', { name: t('onboarding.finish') }).click();
  await captureScreen(page, 'sign-in-email');
  const email = createUniqueEmail();
  await page.getByLabel(t('signIn.emailLabel')).fill(email);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
  await expect(page.getByLabel(t('signIn.codeDigit')).first()).toBeFocused();
  await page.keyboard.type('4821');
  await captureScreen(page, 'sign-in-code');
  await page.keyboard.type((await readSignInCode(email)).endsWith('00') ? '11' : '00');
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('settings and their pages', async ({ user, page, t }) => {
  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await expect(page.getByText(user.pseudonym)).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: user.pseudonym }).click();
  await captureScreen(page, 'settings-pseudonym');
  await page.getByRole('button', { name: t('common.close') }).click();

  await page.getByRole('button', { name: t('settings.privacy.title') }).click();
  await captureScreen(page, 'settings-privacy');
  await page.getByRole('button', { name: t('common.back') }).click();

  await page.getByRole('button', { name: t('settings.deletion.title') }).click();
  await captureScreen(page, 'settings-delete-account');
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen(page, 'settings-account');

  await page.getByRole('button', { name: t('settings.signOut.action'), exact: true }).click();
  await captureScreen(page, 'settings-sign-out');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await user.api.post('/auth/sign-out');
  await expect(page.getByText(t('signIn.expired.title'))).toBeVisible();
  await captureScreen(page, 'sign-in-again');
});

test('settings offline and without the notification permission', async ({ user, page, t }) => {
  await user.api.patch('/users/me', { pseudonym: 'W'.repeat(30), appealRadiusKm: 10 });
  await configureDevice(page, ({ permissions }) => (permissions.statuses.notifications = 'denied'));
  await setAirplaneMode(page, true);
  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Settings') }).click();
  await captureScreen(page, 'settings-offline');

  await setAirplaneMode(page, false);
  await expect(page.getByRole('button', { name: t('common.openSettings') })).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');
});
