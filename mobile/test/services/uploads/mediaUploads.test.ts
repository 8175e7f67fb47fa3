import { deleteReport } from '../../../src/services/reportDeletion';
import { discardUpload, resetUpload } from '../../../src/services/uploads/mediaUploads';
import { listPhotoFiles, queueDraft, startAccount, storePhoto } from '../../support/drafts';
import { faults } from '../../support/reportServer';
import { listVoiceKeyNames, storeVoiceNote } from '../../support/voiceNotes';

const PHOTO_ROUTE = /^POST .*\/photos$/;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.clearAllTimers());

async function startWithQueuedPhoto() {
  const context = await startAccount();
  await queueDraft(context.account, 'draft-1', { plate: 'B-AB 123', photos: [await storePhoto(context.account)] });
  return context;
}

function listUploads(account) {
  return Object.values(account.mediaUploads.getState());
}

test('retries a photo 3 times, then keeps it', async () => {
  const { account, adapters, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, faults.serverError);

  await processQueue();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(server.listRequests(PHOTO_ROUTE)).toHaveLength(4);
  expect(listUploads(account)).toMatchObject([{ status: 'failed' }]);
  expect(listPhotoFiles(adapters)).toHaveLength(1);
});

test('attempts without a connection are not counted', async () => {
  const { account, adapters, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, () => {
    adapters.network.setConnected(false);
    faults.requestLost();
  });

  for (let attemptCount = 0; attemptCount < 5; attemptCount++) {
    await processQueue();
  }

  expect(listUploads(account)).toMatchObject([{ status: 'pending', failureCount: 0 }]);
});

test('an attempt with an expired token is not counted', async () => {
  const { account, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, () => [401, { code: 'unauthenticated' }]);

  await processQueue();

  expect(listUploads(account)).toMatchObject([{ status: 'pending', failureCount: 0 }]);
});

test('a refused photo is not retried, and does not block the next one', async () => {
  const { account, server, processQueue } = await startAccount();
  const photos = [await storePhoto(account), await storePhoto(account)];
  await queueDraft(account, 'draft-1', { photos });
  server.intercept = (processRequest, { idempotencyKey }) =>
    idempotencyKey === photos[0].id ? [422, { code: 'invalid_image' }] : processRequest();

  await processQueue();

  expect(listUploads(account)).toMatchObject([{ id: photos[0].id, status: 'failed' }]);
  expect(server.reports[0].photos).toHaveLength(1);
});

test('a failed photo is uploaded after a reset', async () => {
  const { account, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, () => [409, { code: 'photo_limit_reached' }]);
  await processQueue();
  server.clearFault();

  await resetUpload(account, listUploads(account)[0]);
  await processQueue();

  expect(server.reports[0].photos).toHaveLength(1);
});

test('the daily limit does not block the photos of an earlier report', async () => {
  const { account, server, processQueue } = await startWithQueuedPhoto();
  await queueDraft(account, 'draft-2');
  server.intercept = (processRequest, { idempotencyKey }) =>
    idempotencyKey === 'draft-2' ? [429, { code: 'daily_limit_reached' }] : processRequest();

  await processQueue();

  expect(server.reports[0].photos).toHaveLength(1);
});

test('a photo that is removed during its transfer is deleted from the server', async () => {
  const { account, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, (processRequest) =>
    discardUpload(account, listUploads(account)[0]).then(processRequest),
  );

  await processQueue();

  expect(server.listRequests(PHOTO_ROUTE)).toHaveLength(1);
  expect(server.reports[0].photos).toEqual([]);
});

test('a recording that is removed during its transfer is deleted from the server', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account, 'draft-1', { voiceNoteIds: [(await storeVoiceNote(account)).id] });
  server.injectFault(/voice$/, (processRequest) =>
    discardUpload(account, listUploads(account)[0]).then(processRequest),
  );

  await processQueue();

  expect(server.listRequests(/voice$/)).toHaveLength(1);
  expect(server.reports[0].voiceAttachments).toEqual([]);
});

test('a photo that is removed after a lost response is deleted from the server', async () => {
  const { account, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, faults.responseLost);
  await processQueue();
  expect(server.reports[0].photos).toHaveLength(1);

  await discardUpload(account, listUploads(account)[0]);
  await processQueue();

  expect(server.reports[0].photos).toEqual([]);
});

test('drops the photos of a report that another phone has deleted', async () => {
  const { account, adapters, server, processQueue } = await startWithQueuedPhoto();
  server.injectFault(PHOTO_ROUTE, () => [404, { code: 'not_found' }]);

  await processQueue();

  expect(listUploads(account)).toEqual([]);
  expect(listPhotoFiles(adapters)).toEqual([]);
});

describe('deleteReport', () => {
  async function startWithPartlyUploadedReport() {
    const context = await startAccount();
    const { account, server } = context;
    const media = { photos: [await storePhoto(account)], voiceNoteIds: [(await storeVoiceNote(account)).id] };
    await queueDraft(account, 'draft-1', { plate: 'B-AB 123', ...media });
    server.injectFault(PHOTO_ROUTE, () => [422, { code: 'invalid_image' }]);
    await context.processQueue();
    return context;
  }

  function countLocalData(account) {
    return {
      plateCount: Object.keys(account.plates.getState()).length,
      uploadCount: listUploads(account).length,
      photoCount: listPhotoFiles(account.adapters).length,
      keyCount: listVoiceKeyNames(account.adapters).length,
    };
  }

  test('also deletes the plate, the queued media and the voice keys', async () => {
    const { account, server } = await startWithPartlyUploadedReport();

    await deleteReport(account, 'report-1');

    expect(server.reports).toEqual([]);
    expect(countLocalData(account)).toEqual({ plateCount: 0, uploadCount: 0, photoCount: 0, keyCount: 0 });
  });

  test('deletes nothing on the phone when the request fails', async () => {
    const { account, server } = await startWithPartlyUploadedReport();
    server.injectFault(/^DELETE/, faults.requestLost);

    await expect(deleteReport(account, 'report-1')).rejects.toMatchObject({ code: 'network' });

    expect(countLocalData(account)).toEqual({ plateCount: 1, uploadCount: 1, photoCount: 1, keyCount: 1 });
  });
});
