import { discardDraft, findDraft, reopenDraft } from '../../../src/services/drafts';
import { cacheReport } from '../../../src/services/reportCache';
import { deleteReport } from '../../../src/services/reportDeletion';
import { editDraft, listPhotoFiles, queueDraft, startAccount, storePhoto } from '../../support/drafts';
import { faults } from '../../support/reportServer';
import { storeVoiceNote } from '../../support/voiceNotes';

const CREATE_ROUTE = /^POST \/reports$/;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.clearAllTimers());

function listSentDraftIds(server) {
  return server.listRequests(CREATE_ROUTE).map(({ idempotencyKey }) => idempotencyKey);
}

async function queueDrafts(account, draftIds) {
  for (const draftId of draftIds) {
    await queueDraft(account, draftId);
  }
}

test('uploads drafts in the order of their first save', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDrafts(account, ['c', 'a', 'b']);
  await editDraft(account, 'c', { plate: 'B-AB 123' });

  await processQueue();

  expect(listSentDraftIds(server)).toEqual(['c', 'a', 'b']);
});

test("keeps the order when the phone's clock is set back between two saves", async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account, 'first');
  jest.setSystemTime(Date.now() - 60_000);
  await queueDraft(account, 'second');

  await processQueue();

  expect(listSentDraftIds(server)).toEqual(['first', 'second']);
});

test('simultaneous runs send a draft once', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account);

  await Promise.all([processQueue(), processQueue()]);

  expect(listSentDraftIds(server)).toEqual(['draft-1']);
});

test('stores the raw plate with the plate version of the report', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account, 'draft-1', { plate: ' B-AB 123 ' });

  await processQueue();

  const [{ id, plateVersion }] = server.reports;
  expect(account.plates.getState()).toEqual({ [id]: { id, plate: 'B-AB 123', plateVersion } });
});

test.each([
  ['a lost request', faults.requestLost],
  ['a 5xx', faults.serverError],
  ['a 401', () => [401, { code: 'unauthenticated' }]],
  ['the daily limit', () => [429, { code: 'daily_limit_reached' }]],
  ["a proxy's 403", () => [403, 'Forbidden']],
  ["a captive portal's 200", () => [200, '<html></html>']],
])('%s keeps the draft pending, ahead of later ones', async (_name, fault) => {
  const { account, server, processQueue } = await startAccount();
  await queueDrafts(account, ['first', 'second']);
  server.injectFault(CREATE_ROUTE, fault);

  await processQueue();

  expect(findDraft(account, 'first').status).toBe('pending_upload');
  expect(listSentDraftIds(server)).toEqual(['first']);
});

test('a refused draft does not block later ones', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDrafts(account, ['first', 'second']);
  server.intercept = (processRequest, { idempotencyKey }) =>
    idempotencyKey === 'first' ? [422, { code: 'time_too_old' }] : processRequest();

  await processQueue();

  expect(Object.values(account.drafts.getState())).toMatchObject([
    { id: 'first', status: 'rejected', errorCode: 'time_too_old' },
  ]);
  expect(server.reports).toHaveLength(1);
});

test('retries by itself with a growing delay', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account);
  const startMs = Date.now();
  const attemptTimesSec = [];
  server.injectFault(CREATE_ROUTE, () => {
    attemptTimesSec.push((Date.now() - startMs) / 1000);
    return faults.serverError();
  });

  await processQueue();
  await jest.advanceTimersByTimeAsync(800_000);

  expect(attemptTimesSec).toEqual([0, 5, 20, 65, 200, 500, 800]);
});

test('does not upload a draft whose form is open', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account);
  await reopenDraft(account, 'draft-1');

  await processQueue();

  expect(server.requests).toEqual([]);
});

test('an edit after a lost response updates the report that has arrived', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account);
  server.injectFault(CREATE_ROUTE, faults.responseLost);
  await processQueue();
  server.clearFault();

  await editDraft(account, 'draft-1', { description: 'The corrected description' });
  await processQueue();

  expect(server.reports).toMatchObject([{ id: 'report-1', description: 'The corrected description' }]);
});

test('a draft that is discarded during its request is deleted from the server', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account);
  server.injectFault(CREATE_ROUTE, (processRequest) => discardDraft(account, 'draft-1').then(processRequest));

  await processQueue();

  expect(server.listRequests(/^DELETE/)).toHaveLength(1);
  expect(server.reports).toEqual([]);
});

test('a report that is deleted after a lost response is not created again', async () => {
  const { account, server, processQueue } = await startAccount();
  await queueDraft(account);
  server.injectFault(CREATE_ROUTE, faults.responseLost);
  await processQueue();
  cacheReport(account.queryClient, server.reports[0]);

  await deleteReport(account, 'report-1');
  await processQueue();

  expect(server.reports).toEqual([]);
});

test('the content of a draft that is discarded offline never leaves the phone', async () => {
  const { account, adapters, server, processQueue } = await startAccount();
  adapters.network.setConnected(false);
  await queueDraft(account, 'draft-1', { photos: [await storePhoto(account)] });
  await processQueue();

  await discardDraft(account, 'draft-1');
  adapters.network.setConnected(true);
  await processQueue();

  expect(server.listRequests(/^POST/)).toEqual([]);
  expect(listPhotoFiles(adapters)).toEqual([]);
});

test.each([/^POST \/reports$/, /^PATCH \/reports/, /photos$/, /^GET \/reports/, /voice$/])(
  'sends nothing more once another account signs in during %s',
  async (route) => {
    const { account, server, session, processQueue } = await startAccount();
    const note = await storeVoiceNote(account);
    await queueDrafts(account, ['first', 'second']);
    await editDraft(account, 'first', { photos: [await storePhoto(account)], voiceNoteIds: [note.id] });
    server.injectFault(route, async (processRequest) => {
      await session.endSession();
      await session.startSession('user-2', 'token-2');
      server.requests.length = 0;
      return processRequest();
    });

    await processQueue();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(session.store.getState().token).toBe('token-2');
    expect(server.requests).toEqual([]);
  },
);
