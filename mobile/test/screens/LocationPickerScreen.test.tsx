import { createFakeAdapters } from '@sightline/fakes';
import { act, screen } from '@testing-library/react-native';

import { DESCRIPTION } from '../support/drafts';
import { pressButton } from '../support/pressButton';
import { enterText, openNewReport, pickPosition, saveWithDescription } from '../support/reportForm';

const PIN = { lat: 48.137, lng: 11.575 };
const FIX = { lat: 53.55, lng: 9.993, accuracyM: 12 };

function createAdaptersWithFix(currentFix) {
  const adapters = createFakeAdapters();
  adapters.location.currentFix = currentFix;
  return adapters;
}

async function openFormWithPendingFix() {
  let resolveFix;
  const app = await openNewReport(createAdaptersWithFix(new Promise((resolve) => (resolveFix = resolve))));
  return { ...app, deliverFix: () => act(async () => resolveFix(FIX)) };
}

test('with location denied, the pin becomes the position of the report', async () => {
  const adapters = createFakeAdapters();
  adapters.permissions.statuses.location = 'denied';
  const { server } = await openNewReport(adapters);

  await pressButton(/Location access is off/);
  await pickPosition(PIN);
  await saveWithDescription();

  expect(server.reports).toMatchObject([PIN]);
});

test('a report without a position asks for the pin', async () => {
  await openNewReport(createAdaptersWithFix('fail'));

  await saveWithDescription();

  expect(screen.getByRole('alert')).toHaveTextContent('Set the place on the map');
});

test('a fix that never arrives ends in a request for the pin', async () => {
  await openNewReport(createAdaptersWithFix('hang'));

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('Choose the place')).toBeOnTheScreen();
});

test.each([
  [10_000, 'Current location'],
  [120_000, 'Finding your location'],
])('while the fix is pending, a last known fix that is %i ms old gives "%s"', async (ageMs, expectedTitle) => {
  const adapters = createAdaptersWithFix('hang');
  adapters.location.lastKnownFix = FIX;
  adapters.location.lastKnownFixAgeMs = ageMs;

  await openNewReport(adapters);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a late fix does not move a pin that the user has set', async () => {
  const { server, deliverFix } = await openFormWithPendingFix();
  await pressButton(/Finding your location/);
  await pickPosition(PIN);

  await deliverFix();
  await saveWithDescription();

  expect(server.reports).toMatchObject([PIN]);
});

test('a fix that arrives after the form was closed is stored in the draft', async () => {
  const { deliverFix } = await openFormWithPendingFix();
  await enterText('Licence plate', 'B-AB 123');
  await pressButton('Close');

  await deliverFix();
  await pressButton(/Not finished/);

  expect(screen.getByText('Location from your phone')).toBeOnTheScreen();
});

test("a closed form's late fix does not move the pin of the reopened form", async () => {
  const { adapters, server, deliverFix } = await openFormWithPendingFix();
  await enterText('What happened?', DESCRIPTION);
  await pressButton('Close');
  adapters.location.currentFix = 'fail';
  await pressButton(/Not finished/);
  await pressButton(/Choose the place/);
  await pickPosition(PIN);

  await deliverFix();
  await pressButton('Save report');

  expect(server.reports).toMatchObject([PIN]);
});

test('a draft that is resumed later does not take the position of the phone', async () => {
  const { adapters } = await openNewReport(createAdaptersWithFix('fail'));
  await enterText('Licence plate', 'B-AB 123');
  await pressButton('Close');
  jest.setSystemTime(new Date('2027-01-09T18:00:00+01:00'));
  adapters.location.currentFix = FIX;

  await pressButton(/Not finished/);

  expect(screen.getByText('Choose the place')).toBeOnTheScreen();
});

test('an approximate fix asks the user to check the pin', async () => {
  await openNewReport(createAdaptersWithFix({ ...FIX, accuracyM: 2000 }));

  expect(await screen.findByText('Only accurate to 2,000 m. Check the pin.')).toBeOnTheScreen();
});

test('Use my location sets the position without the map', async () => {
  const { adapters, server } = await openNewReport(createAdaptersWithFix('fail'));
  await pressButton(/Choose the place/);
  adapters.location.currentFix = FIX;

  await pressButton('Use my location');
  await pressButton('Use this place');
  await saveWithDescription();

  expect(server.reports).toMatchObject([{ lat: FIX.lat, lng: FIX.lng }]);
});

test('Use my location says so when there is no fix', async () => {
  await openNewReport(createAdaptersWithFix('fail'));
  await pressButton(/Choose the place/);

  await pressButton('Use my location');

  expect(await screen.findByText(/Your location could not be found/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this place' })).toBeDisabled();
});
