import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAccountStorage } from '../../src/services/accountStorage';
import { ONBOARDING_KEY } from '../../src/services/sessionKeys';
import { apiMock } from '../support/apiMock';
import { queueDraft } from '../support/drafts';
import { buildUser } from '../support/factories';
import { launchApp, openScreen, renderApp } from '../support/renderApp';
import { storeLocalPhoto } from '../support/reportExport';
import { storeVoiceNote } from '../support/voiceNotes';

/** Longer than the delay with which queries are persisted. */
const PENDING_WRITE_DELAY_MS = 5000;

async function openWithLocalData() {
  const app = await renderApp();
  const { account, adapters } = app;
  await act(async () => {
    await queueDraft(account, 'draft-1', { photos: [await storeLocalPhoto(account)] });
    await storeVoiceNote(account);
    await account.plates.saveRecord({ id: 'report-1', plate: 'B-AB 123', plateVersion: 1 });
    await account.storage.secrets.setItem('voice.report-1.note-1.key-1', 'key');
    await adapters.files.writeFile(account.storage.getCachePath('Sightline-270106-7K2QM.pdf'), 'document');
    account.reporterDetails.setState({ name: 'Test Rider' });
  });
  await openScreen('DeleteAccount');
  return app;
}

async function confirmDeletion() {
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));
}

function listStoredNames({ keyValueStore, secureStore, files }) {
  return [...keyValueStore.entries.keys(), ...secureStore.entries.keys(), ...files.contents.keys()];
}

test('nothing of the account remains on the phone', async () => {
  const { adapters } = await openWithLocalData();
  apiMock.onDelete('/users/me').reply(204);

  await confirmDeletion();

  await screen.findByText('Account deleted');
  await act(() => jest.advanceTimersByTimeAsync(PENDING_WRITE_DELAY_MS));
  expect(listStoredNames(adapters)).toEqual([ONBOARDING_KEY]);
});

test('the phone is also erased when the socket refuses the token before the response arrives', async () => {
  const { adapters, services } = await openWithLocalData();
  apiMock.onDelete('/users/me').reply(() => {
    services.session.expireToken('token-of-user-1');
    return [204];
  });

  await confirmDeletion();

  await screen.findByText('Account deleted');
  expect(listStoredNames(adapters)).toEqual([ONBOARDING_KEY]);
});

test('the phone is also erased when the account is deleted but the response is lost', async () => {
  const { adapters } = await openWithLocalData();
  apiMock.onDelete('/users/me').timeout();
  apiMock.onGet('/users/me').reply(401, { code: 'unauthenticated' });

  await confirmDeletion();

  await screen.findByText('Account deleted');
  expect(listStoredNames(adapters)).toEqual([ONBOARDING_KEY]);
});

test('a token that was revoked earlier does not count as a deletion', async () => {
  const { account } = await openWithLocalData();
  apiMock.onDelete('/users/me').reply(401, { code: 'unauthenticated' });
  apiMock.onGet('/users/me').reply(401, { code: 'unauthenticated' });

  await confirmDeletion();

  await screen.findByText('Please sign in again');
  expect(await account.storage.secrets.getAllKeys()).toHaveLength(1);
});

test('deletion waits for a running data export', async () => {
  const { adapters } = await openWithLocalData();
  adapters.fileTransfer.handleDownload = () => new Promise(() => {});

  await userEvent.press(screen.getByRole('button', { name: /Export my data/ }));

  expect(await screen.findByRole('button', { name: 'Delete my account', disabled: true })).toBeOnTheScreen();
});

test("another account's data on the same phone stays", async () => {
  const { adapters } = await openWithLocalData();
  const otherStorage = createAccountStorage(adapters, 'user-2');
  await otherStorage.secrets.setItem('voice.key', 'key');
  apiMock.onDelete('/users/me').reply(204);

  await confirmDeletion();

  await screen.findByText('Account deleted');
  expect(await otherStorage.secrets.getItem('voice.key')).toBe('key');
});

test('the phone keeps everything if the server cannot be reached', async () => {
  const { adapters } = await openWithLocalData();
  const storedNames = listStoredNames(adapters);
  apiMock.onDelete('/users/me').networkError();

  await confirmDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
  expect(listStoredNames(adapters)).toEqual(expect.arrayContaining(storedNames));
});

test('a key that is stored after the deletion is not kept', async () => {
  const { account, adapters } = await openWithLocalData();
  apiMock.onDelete('/users/me').reply(204);
  await confirmDeletion();
  await screen.findByText('Account deleted');

  await account.storage.secrets.setItem('voice.key', 'key');

  expect(listStoredNames(adapters)).toEqual([ONBOARDING_KEY]);
});

test('the next start erases the phone when the app was terminated before the response', async () => {
  const { adapters, stopSynchronization } = await openWithLocalData();
  apiMock.onDelete('/users/me').reply(() => new Promise(() => {}));
  await confirmDeletion();
  stopSynchronization();
  screen.unmount();
  jest.clearAllTimers();
  apiMock.reset();
  apiMock.onAny().reply(401, { code: 'unauthenticated' });

  await launchApp(adapters);

  await waitFor(() => expect(listStoredNames(adapters)).toEqual([ONBOARDING_KEY]));
});

describe('after the connection dropped during the request', () => {
  let app;

  beforeEach(async () => {
    app = await openWithLocalData();
    apiMock.reset();
    apiMock.onAny().networkError();
    await confirmDeletion();
    await screen.findByRole('alert');
    await act(async () => app.adapters.network.setConnected(false));
    apiMock.reset();
  });

  test('the phone is erased once the server refuses the token', async () => {
    apiMock.onAny().reply(401, { code: 'unauthenticated' });

    await act(async () => app.adapters.network.setConnected(true));

    await waitFor(() => expect(listStoredNames(app.adapters)).toEqual([ONBOARDING_KEY]));
  });

  test('a later revocation erases nothing once the server has accepted the token again', async () => {
    apiMock.onGet('/users/me').reply(200, buildUser());
    await act(async () => app.adapters.network.setConnected(true));

    await act(async () => app.services.session.expireToken('token-of-user-1'));

    expect(await app.account.storage.secrets.getAllKeys()).toHaveLength(1);
  });
});
