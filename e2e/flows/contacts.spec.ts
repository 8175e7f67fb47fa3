import { expect, launchApp, test } from '../support';

const EMAIL_ADDRESS = 'rider.contact@example.org';
const PHONE_NUMBER = '+49 (0)151 234-567-89';

test('contact details are shown only after both sides have accepted', async ({ user, otherUser, plate }) => {
  const report = await user.createReport({ plate });
  await otherUser.createReport({ plate });
  await Promise.all([launchApp(user.page), launchApp(otherUser.page)]);

  await user.page.getByRole('button', { name: report.caseNumber }).click();
  await user.page.getByRole('button', { name: 'Same plate' }).click();
  await user.page.getByRole('button', { name: 'Request contact' }).click();
  await user.page.getByRole('textbox', { name: 'Your e-mail address' }).fill(EMAIL_ADDRESS);
  await user.page.getByRole('button', { name: 'Send request' }).click();
  await otherUser.page.getByRole('button', { name: 'Contact requests, 1 unanswered' }).click();
  await otherUser.page.getByRole('button', { name: 'Needs your answer' }).click();

  await expect(user.page.getByText('Awaiting answer')).toBeVisible();
  await expect(user.page.getByText(EMAIL_ADDRESS)).toBeHidden();
  await expect(otherUser.page.getByText('They would like to get in touch')).toBeVisible();
  await expect(otherUser.page.getByText(EMAIL_ADDRESS)).toBeHidden();

  await otherUser.page.getByRole('button', { name: 'Accept' }).click();
  await otherUser.page.getByRole('radio', { name: 'Phone' }).click();
  await otherUser.page.getByRole('textbox', { name: 'Your phone number' }).fill(PHONE_NUMBER);
  await otherUser.page.getByRole('button', { name: 'Accept and share' }).click();

  await expect(otherUser.page.getByText(EMAIL_ADDRESS)).toBeVisible();
  await expect(user.page.getByText(PHONE_NUMBER)).toBeVisible();
});
