import { createFakeAdapters } from '@sightline/fakes';

import { createSession } from '../../src/services/session';
import { TOKEN_KEY } from '../../src/services/sessionKeys';
import { getCurrentUser } from '../../src/types/api/sdk.gen';
import { apiMock } from '../support/apiMock';
import { createSignedInServices } from '../support/signedInServices';

const PLATE = { id: 'report-1', plate: 'B-AB 123', plateVersion: 1 };

async function restoreState(adapters) {
  const session = createSession(adapters);
  await session.restoreSession();
  return session.store.getState();
}

test('a restart keeps the user signed in', async () => {
  const { adapters } = await createSignedInServices();

  expect(await restoreState(adapters)).toMatchObject({ token: 'token-1', account: { userId: 'user-1' } });
});

test('a restart after signing out has no account', async () => {
  const { adapters, session } = await createSignedInServices();

  await session.endSession();

  expect(await restoreState(adapters)).toMatchObject({ token: null, account: null });
});

test('the first launch deletes the token of an earlier installation', async () => {
  const adapters = createFakeAdapters();
  await adapters.secureStore.setItem(TOKEN_KEY, 'old-token');

  await restoreState(adapters);

  expect(await adapters.secureStore.getItem(TOKEN_KEY)).toBeNull();
});

test("signing out keeps the account's plates for the next sign-in", async () => {
  const { account, session } = await createSignedInServices();
  await account.plates.saveRecord(PLATE);

  await session.endSession();
  await session.startSession('user-1', 'token-2');

  expect(session.store.getState().account.plates.getState()).toEqual({ 'report-1': PLATE });
});

test('signing out deletes cached reports and temporary files', async () => {
  const { account, adapters, session } = await createSignedInServices();
  await adapters.files.writeFile(account.storage.getDocumentPath('queries.json'), '{}');
  await adapters.files.writeFile(account.storage.getCachePath('export.pdf'), 'PDF');
  adapters.files.createTemporaryFile('JPEG', 'jpg');

  await session.endSession();

  expect([...adapters.files.contents.keys()]).toEqual([]);
});

test("signing out dismisses the account's system notifications", async () => {
  const { adapters, session } = await createSignedInServices();
  const dismissAll = jest.spyOn(adapters.systemNotifications, 'dismissAll');

  await session.endSession();

  expect(dismissAll).toHaveBeenCalledTimes(1);
});

test("an account never receives the next account's token", async () => {
  const { account, session } = await createSignedInServices();

  await session.startSession('user-2', 'token-2');

  expect(account.getToken()).toBeNull();
});

test('a 401 drops the token and keeps the account loaded', async () => {
  const { account, session } = await createSignedInServices();
  apiMock.onGet('/users/me').reply(401, { code: 'unauthenticated' });

  await getCurrentUser().catch(() => {});

  expect(session.store.getState().token).toBeNull();
  expect(session.store.getState().account).toBe(account);
});

test('a late 401 for an earlier token keeps the current one', async () => {
  const { session } = await createSignedInServices();
  await session.startSession('user-1', 'token-2');

  session.expireToken('token-1');

  expect(session.store.getState().token).toBe('token-2');
});
