import { createFakeAdapters } from '@sightline/fakes';
import { act, screen, waitFor } from '@testing-library/react-native';

import { listPhotoFiles } from '../../support/drafts';
import { pressButton } from '../../support/pressButton';
import { getCurrentRoute } from '../../support/renderApp';
import { choosePhotos, openNewReport, restartApp, saveWithDescription } from '../../support/reportForm';

const MORNING_EXIF = { DateTimeOriginal: '2027:01:09 08:10:00', GPSLatitude: 48.137, GPSLongitude: 11.575 };

test('takes 6 photos at most', async () => {
  const { adapters } = await openNewReport();

  await choosePhotos(adapters, Array(8).fill({}));

  expect(await screen.findByRole('button', { name: 'Photo 6 of 6' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).not.toBeOnTheScreen();
});

test('removing a photo deletes its file', async () => {
  const { adapters } = await openNewReport();
  await choosePhotos(adapters, [{}, {}]);

  await pressButton('Remove photo 1');
  await pressButton('Remove photo');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(listPhotoFiles(adapters)).toHaveLength(1);
});

test('the other photos are added when one is unreadable', async () => {
  const { adapters } = await openNewReport();
  jest.spyOn(adapters.imageEncoder, 'encodeJpeg').mockRejectedValueOnce(new Error('Unsupported format'));

  await choosePhotos(adapters, [{}, {}]);

  expect(await screen.findByText('This photo could not be read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('the form cannot be closed while photos are being prepared', async () => {
  const { adapters } = await openNewReport();
  adapters.imageEncoder.encodeJpeg = () => new Promise(() => {});
  await choosePhotos(adapters, [{}]);

  await pressButton('Close');

  expect(getCurrentRoute().name).toBe('NewReport');
});

test('saving while a photo is being prepared sends the report with that photo', async () => {
  const { adapters, server } = await openNewReport();
  const { encodeJpeg } = adapters.imageEncoder;
  let finishEncoding;
  adapters.imageEncoder.encodeJpeg = (uri, options) =>
    new Promise((resolve) => (finishEncoding = () => resolve(encodeJpeg(uri, options))));
  await choosePhotos(adapters, [{}]);

  await saveWithDescription();
  await act(async () => finishEncoding());

  expect(await screen.findByRole('heading', { name: 'Report saved' })).toBeOnTheScreen();
  await waitFor(() => expect(server.reports).toMatchObject([{ photos: [{}] }]));
});

test('recovers the photo when Android destroys the app while the camera is open', async () => {
  const app = await openNewReport();
  app.adapters.imagePicker.takePhoto = () => new Promise(() => {});
  await pressButton('Take a photo');
  app.adapters.imagePicker.pendingPhotos = [{}];

  await restartApp(app);
  await pressButton(/Not finished/);

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test.each([
  ['camera', 'Take a photo', 'Choose photos', /Camera access is off/],
  ['photoLibrary', 'Choose photos', 'Take a photo', /Photo access is off/],
])('a denied %s disables only its own button, with a hint', async (permission, disabledName, enabledName, hint) => {
  const adapters = createFakeAdapters();
  adapters.permissions.statuses[permission] = 'denied';

  await openNewReport(adapters);

  expect(await screen.findByText(hint)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: disabledName })).toBeDisabled();
  expect(screen.getByRole('button', { name: enabledName })).toBeEnabled();
});

test("uses a photo's time and position when the user accepts them", async () => {
  const { adapters, server } = await openNewReport();
  await choosePhotos(adapters, [{ exif: MORNING_EXIF }]);

  await pressButton('Use both');
  await saveWithDescription();

  expect(server.reports).toMatchObject([{ occurredAt: '2027-01-09T08:10:00+01:00', lat: 48.137, lng: 11.575 }]);
});

test("keeps the form's time and position when the user declines", async () => {
  const { adapters, server } = await openNewReport();
  await choosePhotos(adapters, [{ exif: MORNING_EXIF }]);

  await pressButton('No thanks');
  await saveWithDescription();

  expect(server.reports).toMatchObject([{ occurredAt: '2027-01-09T12:00:00+01:00', lat: 52.52, lng: 13.405 }]);
});

test('a photo whose position is 0,0 does not move the pin', async () => {
  const { adapters, server } = await openNewReport();
  await choosePhotos(adapters, [{ exif: { ...MORNING_EXIF, GPSLatitude: 0, GPSLongitude: 0 } }]);

  await pressButton('Use its time');
  await saveWithDescription();

  expect(server.reports).toMatchObject([{ lat: 52.52, lng: 13.405 }]);
});
