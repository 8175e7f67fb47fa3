import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { TOKEN_KEY } from '../../src/services/sessionKeys';
import { apiMock } from '../support/apiMock';
import { queueDraft } from '../support/drafts';
import { buildUser } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';

async function openSettings(userFields) {
  const user = buildUser(userFields);
  apiMock.onGet('/users/me').reply(() => [200, user]);
  apiMock.onPatch('/users/me').reply(({ data }) => [200, Object.assign(user, JSON.parse(data))]);
  const app = await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText(user.pseudonym);
  return app;
}

const listUpdates = () => apiMock.history.patch.map(({ data }) => JSON.parse(data));

describe('alerts', () => {
  test.each([
    ['Allow alerts', { pushEnabled: false }],
    ['Matches', { notifyMatches: false }],
    ['Appeals near me', { notifyAppeals: false }],
  ])('switching off "%s" sends %j', async (name, expectedUpdate) => {
    await openSettings();

    await userEvent.press(screen.getByRole('switch', { name }));

    expect(await screen.findByRole('switch', { name, checked: false })).toBeOnTheScreen();
    expect(listUpdates()).toEqual([expectedUpdate]);
  });

  test('a change that cannot be saved is reverted and reported', async () => {
    await openSettings();
    apiMock.onPatch('/users/me').networkError();

    await userEvent.press(screen.getByRole('switch', { name: 'Matches' }));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Matches', checked: true })).toBeOnTheScreen();
  });

  test('radius steps add up while the server has not answered', async () => {
    await openSettings();
    apiMock.onPatch('/users/me').reply(() => new Promise(() => {}));

    await pressButton('Increase the radius');
    await screen.findByText('6 km');
    await pressButton('Increase the radius');

    expect(await screen.findByText('7 km')).toBeOnTheScreen();
    expect(listUpdates()).toEqual([{ appealRadiusKm: 6 }]);
  });

  test.each([
    [1, 'Decrease the radius'],
    [10, 'Increase the radius'],
  ])('at %i km, "%s" is disabled', async (appealRadiusKm, name) => {
    await openSettings({ appealRadiusKm });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('pseudonym', () => {
  async function enterPseudonym(pseudonym) {
    await openSettings();
    await pressButton(/Cyclist-4821/);
    await userEvent.paste(screen.getByLabelText('Your pseudonym'), pseudonym);
  }

  test('a saved pseudonym is trimmed and shown in Settings', async () => {
    await enterPseudonym(' Night rider ');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Night rider/ })).toBeOnTheScreen();
    expect(listUpdates()).toEqual([{ pseudonym: 'Night rider' }]);
  });

  test.each([' 🚲 ', 'a'.repeat(31)])('%j is refused', async (pseudonym) => {
    await enterPseudonym(pseudonym);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 2 to 30 characters.');
  });

  test('a failed save keeps the text', async () => {
    await enterPseudonym('Night rider');
    apiMock.onPatch('/users/me').networkError();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByLabelText('Your pseudonym')).toHaveDisplayValue('Night rider');
  });

  test('closing asks before an unsaved change is lost', async () => {
    await enterPseudonym('Night rider');

    await pressButton('Close');

    expect(await screen.findByText('Discard the new pseudonym?')).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('the explanation warns that the driver can see an appeal', async () => {
    await openSettings();

    await pressButton('What others can see');

    expect(screen.getByText(/the driver included/)).toBeOnTheScreen();
  });

  test('the data export is downloaded and then shared', async () => {
    const { adapters } = await openSettings();
    adapters.fileTransfer.handleDownload = () => ({ status: 200, content: 'archive' });

    await pressButton(/Export my data/);

    await waitFor(() =>
      expect(adapters.documents.sharedFiles).toMatchObject([
        { path: 'cache/user-1/Sightline-2027-01-09.zip', mimeType: 'application/zip' },
      ]),
    );
  });

  test('a second tap starts no second data export', async () => {
    const { adapters } = await openSettings();
    adapters.fileTransfer.handleDownload = jest.fn(() => new Promise(() => {}));

    await pressButton(/Export my data/);
    await pressButton(/Export my data/);

    expect(adapters.fileTransfer.handleDownload).toHaveBeenCalledTimes(1);
  });

  test('a failed data export is reported and shares nothing', async () => {
    const { adapters } = await openSettings();
    adapters.fileTransfer.handleDownload = () => ({ status: 500, content: '' });

    await pressButton(/Export my data/);

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(adapters.documents.sharedFiles).toEqual([]);
  });

  test('"Contact us" starts an e-mail to the operator', async () => {
    const { adapters } = await openSettings();

    await pressButton(/Contact us/);

    expect(adapters.linking.openedUrls).toEqual([`mailto:${adapters.configuration.operatorEmail}`]);
  });

  test("without a mail app, the operator's address is copied", async () => {
    const { adapters } = await openSettings();
    jest.spyOn(adapters.linking, 'openUrl').mockRejectedValue(new Error('No handler for mailto'));

    await pressButton(/Contact us/);

    await screen.findByText('Copied');
    expect(adapters.clipboard.text).toBe(adapters.configuration.operatorEmail);
  });
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await pressButton('Sign out now');
    await screen.findByText('Sign in to Sightline');
  }

  test('revokes the token on the server', async () => {
    await openSettings();
    apiMock.onPost('/auth/sign-out').reply(204);

    await signOut();

    expect(apiMock.history.post).toMatchObject([
      { url: '/auth/sign-out', headers: { Authorization: 'Bearer token-of-user-1' } },
    ]);
  });

  test('works offline, although the settings never loaded', async () => {
    apiMock.reset();
    apiMock.onAny().networkError();
    const { adapters } = await renderApp();
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    await signOut();

    expect(await adapters.secureStore.getItem(TOKEN_KEY)).toBeNull();
  });

  test('offline revokes the token when the connection returns', async () => {
    const { adapters } = await openSettings();
    apiMock.onPost('/auth/sign-out').networkError();
    await act(async () => adapters.network.setConnected(false));
    await signOut();
    apiMock.resetHistory();
    apiMock.onPost('/auth/sign-out').reply(204);

    await act(async () => adapters.network.setConnected(true));

    expect(apiMock.history.post).toMatchObject([{ headers: { Authorization: 'Bearer token-of-user-1' } }]);
  });

  test.each([[204], [401, { code: 'unauthenticated' }]])(
    'leaves no token on the phone after a %i',
    async (...response) => {
      const { adapters } = await openSettings();
      apiMock.onPost('/auth/sign-out').reply(...response);

      await signOut();

      expect([...adapters.secureStore.entries.values()]).toEqual([]);
    },
  );

  test('warns about an unsent draft', async () => {
    const { account } = await openSettings();
    await act(() => queueDraft(account));

    await pressButton('Sign out');

    expect(await screen.findByText(/^1 report has not been fully sent/)).toBeOnTheScreen();
  });

  test('other devices leaves this one signed in', async () => {
    const { account } = await openSettings();
    apiMock.onPost('/auth/sign-out-others').reply(204);

    await pressButton('Sign out other devices');
    await pressButton('Sign them out');

    expect(await screen.findByText('Other devices signed out')).toBeOnTheScreen();
    expect(account.getToken()).toBe('token-of-user-1');
  });
});
