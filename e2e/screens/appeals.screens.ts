import {
  captureScreen,
  configureDevice,
  evaluateOnDevice,
  expect,
  launchApp,
  offsetPosition,
  setAirplaneMode,
  test,
} from '../support';

const HOUR_MS = 3_600_000;
const INCIDENTS = [
  [
    450,
    420,
    'black',
    'car',
    'Turned across the cycle lane and hit my front wheel, then drove off. Several people were waiting at the lights.',
  ],
  [-300, -900, 'yellow', 'bus', 'Closed in on me at the stop although I was already beside it.'],
  [800, -600, 'silver', 'car', 'Did not stop at the zebra crossing by the school.'],
  [800, -600, 'white', 'van', 'Reversed onto the pavement without looking.'],
  [800, -600, 'red', 'truck', 'Turned right on red while we were crossing.'],
] as const;

test('appeals on the map, and answering one', async ({ user, createAccount, position, t }) => {
  const { page } = user;
  const reporter = await createAccount();
  for (const [index, [northM, eastM, vehicleColour, vehicleType, description]] of INCIDENTS.entries()) {
    const occurredAt = new Date(Date.now() - index * 20 * HOUR_MS).toISOString();
    const place = offsetPosition(position, { northM, eastM });
    await reporter.createReport({ ...place, occurredAt, vehicleColour, vehicleType, description, seekWitnesses: true });
  }
  await user.createReport({ ...offsetPosition(position, { northM: -200, eastM: 700 }), seekWitnesses: true });
  const pressButton = (name: string) => page.getByRole('button', { name }).click();

  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Appeals') }).click();
  await expect(page.getByText(t('appeals.counts.device', { count: 6, total: 6 }))).toBeVisible();
  await captureScreen(page, 'appeals');

  await pressButton(t('appeals.marker', { count: 3 }));
  await page.mouse.move(195, 200);
  await page.mouse.down();
  await page.mouse.move(230, 300, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('appeals.searchArea') })).toBeVisible();
  await captureScreen(page, 'appeals-cell');

  await pressButton(t('appeals.showAll'));
  await pressButton(t('appeals.showList'));
  await captureScreen(page, 'appeals-list');

  await pressButton('Van overtook me');
  await expect(page.getByText(t('appeals.ownTitle'))).toBeVisible();
  await captureScreen(page, 'appeal-own');

  await pressButton(t('common.back'));
  await pressButton('Turned across');
  const statementField = page.getByRole('textbox', { name: t('offers.form.label') });
  await statementField.fill('I was there.');
  await pressButton(t('offers.form.send'));
  await captureScreen(page, 'appeal-invalid');

  await statementField.fill('I was waiting at the lights. The car did not indicate before it turned.');
  await evaluateOnDevice(page, (device) => (device.imagePicker.nextPhotos = [{}, {}]));
  await pressButton(t('photos.sources.photoLibrary'));
  await expect(page.getByRole('button', { name: t('photos.position', { number: 2, total: 2 }) })).toBeVisible();
  await captureScreen(page, 'appeal-form');

  await page.route('**/offers/*/photos', (route) => route.abort());
  await pressButton(t('offers.form.send'));
  await expect(page.getByText(t('offers.photos.failed', { count: 2 }))).toBeVisible();
  await captureScreen(page, 'appeal-photos-failed');

  await page.unroute('**/offers/*/photos');
  await pressButton(t('offers.photos.retry', { count: 2 }));
  await expect(page.getByRole('button', { name: t('photos.position', { number: 1, total: 2 }) })).toBeHidden();
  await captureScreen(page, 'appeal-answered');
});

test('appeals without a location, results or a connection', async ({ user, t }) => {
  const { page } = user;
  await configureDevice(page, (device) => (device.permissions.statuses.location = 'denied'));

  await launchApp(page);
  await page.getByRole('tab', { name: t('tabs.Appeals') }).click();
  await expect(page.getByText(t('appeals.location.denied'))).toBeVisible();
  await captureScreen(page, 'appeals-location-denied');

  await evaluateOnDevice(page, (device) => (device.permissions.statuses.location = 'granted'));
  await page.getByRole('button', { name: t('appeals.locate') }).click();
  await expect(page.getByText(t('appeals.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'appeals-empty');

  await page.getByRole('button', { name: t('offers.own.listTitle') }).click();
  await expect(page.getByText(t('offers.own.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'statements-empty');

  await page.getByRole('button', { name: t('offers.own.emptyAction') }).click();
  await setAirplaneMode(page, true);
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await captureScreen(page, 'appeals-offline');
});
