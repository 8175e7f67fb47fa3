import { createFakeAdapters } from '@sightline/fakes';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../../src/App';
import { createAppServices } from '../../../src/services/appServices';
import { getCurrentRoute, openScreen, renderApp } from '../../support/renderApp';

test('keeps the splash screen while the account is loading', async () => {
  const adapters = createFakeAdapters();
  adapters.keyValueStore.getItem = () => new Promise(() => {});

  render(<App services={createAppServices(adapters)} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(adapters.lifecycle.isSplashScreenVisible).toBe(true);
});

test('recovers from a failed start on "Restart Sightline"', async () => {
  const adapters = createFakeAdapters();
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getItem = jest.spyOn(adapters.secureStore, 'getItem').mockRejectedValue(new Error('The keychain is locked'));
  await renderApp({ adapters });
  getItem.mockRestore();
  consoleError.mockRestore();

  await userEvent.press(screen.getByRole('button', { name: 'Restart Sightline' }));

  expect(await screen.findByRole('heading', { name: 'My reports' })).toBeOnTheScreen();
});

test("hides the account's screens after a refused token", async () => {
  const { account, services } = await renderApp();

  await act(async () => services.session.expireToken(account.getToken()));

  expect(screen.queryByRole('heading', { name: 'My reports' })).not.toBeOnTheScreen();
});

test('returns to the open screen when the same user signs in again', async () => {
  const { account, services } = await renderApp();
  await openScreen('MatchDetail', { matchId: 'match-1' });
  const route = getCurrentRoute();
  await act(async () => services.session.expireToken(account.getToken()));

  await act(() => services.session.startSession(account.userId, 'new-token'));

  expect(getCurrentRoute()).toEqual(route);
});

test('a signed-in app registers its push gateway', async () => {
  const { adapters } = await renderApp();

  expect(adapters.pushGateway.isRegistered).toBe(true);
});
