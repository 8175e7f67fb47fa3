import { captureScreen, expect, launchApp, test, uploadPhotos } from '../support';

const STATEMENT = 'I was at the bus stop and saw the van pass within an arm’s length. It never slowed down.';

test("a reporter's witnesses", async ({ user, createAccount, photos, plate, t }) => {
  const { page } = user;
  const description = `Van ${plate} overtook me with about 30 cm to spare. Call 0151 23456789 if you saw it.`;
  const report = await user.createReport({ plate, description, seekWitnesses: true });
  const witness = await createAccount();
  const { data: offer } = await witness.api.post(`/reports/${report.id}/offers`, { statement: STATEMENT });
  await uploadPhotos(witness, `/offers/${offer.id}/photos`, photos.slice(0, 3));
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await launchApp(page);
  await pressButton(report.caseNumber);
  await expect(page.getByText(STATEMENT)).toBeVisible();
  await page.getByRole('button', { name: t('report.sharedView') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'witnesses');

  await pressButton(t('report.sharedView'));
  await expect(page.getByText('Van ••• overtook')).toBeVisible();
  await captureScreen(page, 'shared-view');

  await pressButton(t('common.back'));
  await pressButton(STATEMENT);
  await expect(page.getByRole('button', { name: t('offers.received.thank') })).toBeVisible();
  await captureScreen(page, 'offer');

  await pressButton(t('moderation.title'));
  await captureScreen(page, 'moderation-actions');

  await pressButton(t('moderation.flag.offer'));
  await captureScreen(page, 'moderation-reasons');

  await pressButton(t('moderation.reasons.spam'));
  await pressButton(t('moderation.title'));
  await pressButton(t('moderation.block'));
  await captureScreen(page, 'moderation-block');
});

test("a witness's statements", async ({ user, createAccount, photos, t }) => {
  const { page } = user;
  const reporter = await createAccount();
  async function sendStatement(vehicle, statement) {
    const report = await reporter.createReport({ ...vehicle, seekWitnesses: true });
    return (await user.api.post(`/reports/${report.id}/offers`, { statement })).data;
  }
  const withdrawnOffer = await sendStatement({ vehicleType: 'bus', vehicleColour: 'yellow' }, STATEMENT);
  await user.api.post(`/offers/${withdrawnOffer.id}/withdraw`);
  await sendStatement({ vehicleType: 'car', vehicleColour: 'black' }, 'The car did not indicate. '.repeat(76));
  const thankedOffer = await sendStatement({}, STATEMENT);
  await uploadPhotos(user, `/offers/${thankedOffer.id}/photos`, photos.slice(0, 2));
  await reporter.api.post(`/offers/${thankedOffer.id}/acknowledge`);

  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Appeals') }).click();
  await page.getByRole('button', { name: t('offers.own.listTitle') }).click();
  await expect(page.getByText(STATEMENT)).toBeVisible();
  await captureScreen(page, 'statements');

  await page.getByText(STATEMENT).click();
  const withdrawButton = page.getByRole('button', { name: t('offers.own.withdraw'), exact: true });
  await expect(withdrawButton).toBeVisible();
  await captureScreen(page, 'statement');

  await withdrawButton.click();
  await captureScreen(page, 'statement-withdraw');
});
