import { captureScreen, expect, launchApp, test } from '../support';

test('tab bar with an unread notification', async ({ user, createAccount, plate, t }) => {
  const otherReporter = await createAccount();
  await user.createReport({ plate });
  await otherReporter.createReport({ plate });

  await launchApp(user.page);

  const name = t('tabs.withUnread', { label: t('tabs.Notifications'), count: 1 });
  await expect(user.page.getByRole('tab', { name })).toBeVisible();
  await captureScreen(user.page, 'tab-bar-unread');
});
