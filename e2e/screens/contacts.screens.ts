import { captureScreen, expect, launchApp, test } from '../support';

test('contact requests', async ({ user, createAccount, t }) => {
  const { page } = user;
  const report = await user.createReport({ seekWitnesses: true });
  async function createOffer() {
    const witness = await createAccount();
    const statement = 'I was at the bus stop and saw the van pass.';
    const { data: offer } = await witness.api.post(`/reports/${report.id}/offers`, { statement });
    return { witness, offerId: offer.id };
  }
  async function sendRequest(account, offerId, detail) {
    return (await account.api.post('/contact-requests', { offerId, detail })).data;
  }
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await launchApp(page);
  await pressButton(t('contacts.listTitle'));
  await expect(page.getByText(t('contacts.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'contacts-empty');

  const cancelledRequest = await sendRequest(user, (await createOffer()).offerId, 'rider@example.org');
  await user.api.post(`/contact-requests/${cancelledRequest.id}/cancel`);
  await sendRequest(user, (await createOffer()).offerId, 'rider@example.org');
  const { witness, offerId } = await createOffer();
  await sendRequest(witness, offerId, 'witness.at.the.bus.stop.on.wednesday@mail.example.org');
  await expect(page.getByText(t('contacts.states.unanswered'))).toBeVisible();
  await captureScreen(page, 'contacts');

  await page.getByText(t('contacts.states.waiting')).click();
  await expect(page.getByText(t('contacts.ownDetailHidden'))).toBeVisible();
  await captureScreen(page, 'contact-outgoing');

  await pressButton(t('common.back'));
  await page.getByText(t('contacts.states.unanswered')).click();
  await expect(page.getByText(t('contacts.explanations.unanswered'))).toBeVisible();
  await captureScreen(page, 'contact-incoming');

  await pressButton(t('contacts.accept'));
  await captureScreen(page, 'contact-form');

  await page.getByRole('radio', { name: t('contacts.form.kinds.phone') }).click();
  await page.getByRole('textbox').fill('0151');
  await pressButton(t('contacts.form.acceptAndShare'));
  await captureScreen(page, 'contact-form-invalid');

  await page.getByRole('textbox').fill('0151 234 567 89');
  await pressButton(t('contacts.form.acceptAndShare'));
  await expect(page.getByText(t('contacts.safetyAdvice'))).toBeVisible();
  await captureScreen(page, 'contact-accepted');
});
