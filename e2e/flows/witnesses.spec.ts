import { evaluateOnDevice, expect, launchApp, offsetPosition, test } from '../support';

const STATEMENT_OF_50_CHARACTERS = 'I was at the bus stop and saw the van cut in hard.';

test("a witness's statement reaches the reporter", async ({ user: reporter, otherUser: witness, position }) => {
  const report = await reporter.createReport({ ...offsetPosition(position, { northM: 2000 }), seekWitnesses: true });
  await Promise.all([launchApp(reporter.page), launchApp(witness.page)]);

  await witness.page.getByRole('tab', { name: 'Appeals' }).click();
  await witness.page.getByRole('button', { name: 'Area with 1 appeal' }).click();
  await witness.page.getByRole('textbox', { name: 'Your statement' }).fill(STATEMENT_OF_50_CHARACTERS);
  await evaluateOnDevice(witness.page, (device) => (device.imagePicker.nextPhotos = [{}]));
  await witness.page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(witness.page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await witness.page.getByRole('button', { name: 'Send statement' }).dblclick();

  await reporter.page.getByRole('tab', { name: 'Notifications, 1 unread' }).click();
  await expect(reporter.page.getByText('A witness came forward')).toBeVisible();
  await reporter.page.getByRole('tab', { name: 'Home' }).click();
  await reporter.page.getByRole('button', { name: report.caseNumber }).click();
  await expect(reporter.page.getByRole('heading', { name: 'Witnesses · 1' })).toBeVisible();
  await reporter.page.getByRole('button', { name: STATEMENT_OF_50_CHARACTERS }).click();
  await expect(reporter.page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a reporter cannot answer their own appeal', async ({ user, page }) => {
  await user.createReport({ seekWitnesses: true });
  await launchApp(page);

  await page.getByRole('tab', { name: 'Appeals' }).click();
  await page.getByRole('button', { name: 'Yours' }).click();

  await expect(page.getByText('This is your appeal')).toBeVisible();
  await expect(page.getByText('I saw this')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Send statement' })).toBeHidden();
});

test("a deleted report disappears from the other owner's open report and from Appeals", async ({
  user,
  otherUser,
  plate,
}) => {
  const report = await user.createReport({ plate, seekWitnesses: true });
  const otherReport = await otherUser.createReport({ plate });
  await otherUser.api.post(`/reports/${report.id}/offers`, { statement: STATEMENT_OF_50_CHARACTERS });
  await Promise.all([launchApp(user.page), launchApp(otherUser.page)]);
  await otherUser.page.getByRole('tab', { name: 'Appeals' }).click();
  await expect(otherUser.page.getByText('1 appeal nearby')).toBeVisible();
  await otherUser.page.getByRole('tab', { name: 'Home' }).click();
  await otherUser.page.getByRole('button', { name: otherReport.caseNumber }).click();
  await expect(otherUser.page.getByRole('button', { name: 'Same plate' })).toBeVisible();

  await user.page.getByRole('button', { name: report.caseNumber }).click();
  await user.page.getByRole('button', { name: 'More actions' }).click();
  await user.page.getByRole('button', { name: 'Delete report' }).click();
  const confirmation = user.page.getByRole('dialog', { name: 'Delete this report?' });
  await confirmation.getByRole('button', { name: 'Delete report' }).click();

  await expect(otherUser.page.getByText('No matches yet')).toBeVisible();
  await otherUser.page.getByRole('button', { name: 'Back' }).click();
  await otherUser.page.getByRole('tab', { name: 'Appeals' }).click();
  await expect(otherUser.page.getByText('No appeals nearby')).toBeVisible();
});
