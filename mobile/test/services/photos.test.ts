import { pickImages, recoverPickedImages } from '../../src/services/photoPicker';
import { importPhoto } from '../../src/services/photos';
import { listPhotoFiles, startAccount, storePhoto } from '../support/drafts';

beforeEach(() => jest.useFakeTimers());

async function stagePhoto(account, size = {}) {
  account.adapters.imagePicker.nextPhotos = [size];
  const [image] = await account.adapters.imagePicker.pickPhotos(1);
  return importPhoto(account, image.uri);
}

test('a portrait photo stays upright, with a long edge of 2,560 px', async () => {
  const { account } = await startAccount();

  const photo = await stagePhoto(account, { width: 3000, height: 4000, exif: { Orientation: 6 } });

  expect(photo).toMatchObject({ width: 1920, height: 2560 });
});

test('keeps only the re-encoded file, without the original metadata', async () => {
  const { account, adapters } = await startAccount();

  const { path } = await stagePhoto(account);

  expect(listPhotoFiles(adapters)).toEqual([path]);
  expect(JSON.parse(await adapters.files.readText(path))).toMatchObject({ isOriginal: false });
});

test("an expired token keeps an open form's photos", async () => {
  const { account, adapters, session } = await startAccount();
  const { path } = await stagePhoto(account);

  session.expireToken('token-1');
  await jest.advanceTimersByTimeAsync(0);

  expect(listPhotoFiles(adapters)).toEqual([path]);
});

test('a restart keeps persisted photos and deletes staged ones', async () => {
  const { account, adapters } = await startAccount();
  await stagePhoto(account);
  const { path } = await storePhoto(account);

  await startAccount({ adapters });

  expect(listPhotoFiles(adapters)).toEqual([path]);
});

test('a photo that outlived the app is not given to another form', async () => {
  const { account, adapters } = await startAccount();
  adapters.imagePicker.takePhoto = () => new Promise(() => {});
  void pickImages(account, { formId: 'draft-1', source: 'camera', maxCount: 6 });
  adapters.imagePicker.pendingPhotos = [{}];

  const { account: restartedAccount } = await startAccount({ adapters });

  expect(await recoverPickedImages(restartedAccount, 'draft-2')).toEqual([]);
});
