import { act, screen } from '@testing-library/react-native';

import { apiMock, getRequestedQueries, mockNotifications } from '../support/apiMock';
import { buildNotification } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getSocket } from '../support/socket';

async function renderConnectedApp() {
  const app = await renderApp();
  await screen.findByText('No incidents yet');
  return app;
}

function emitSocketEvent(event, payload) {
  return act(async () => {
    getSocket().emit(event, payload);
    await jest.advanceTimersByTimeAsync(100);
  });
}

test.each(['match', 'witness_offer', 'contact', 'resync', 'connect'])(
  'updates the unread badge on a %s event',
  async (event) => {
    await renderConnectedApp();
    mockNotifications([buildNotification()]);

    await emitSocketEvent(event);

    expect(screen.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  },
);

test('shows a system notification for an event', async () => {
  const { adapters } = await renderConnectedApp();
  mockNotifications([buildNotification()]);

  await emitSocketEvent('match');

  expect(adapters.systemNotifications.shownNotifications).toMatchObject([{ title: 'New match' }]);
});

test('a burst of 40 events causes two refetches', async () => {
  await renderConnectedApp();
  apiMock.resetHistory();

  await act(async () => {
    Array.from({ length: 40 }).forEach(() => getSocket().emit('match'));
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(getRequestedQueries('/reports/mine')).toHaveLength(2);
  expect(getRequestedQueries('/users/me')).toHaveLength(2);
});

test("an event during a list's first request repeats that request", async () => {
  apiMock.onGet('/notifications').reply(() => new Promise(() => {}));
  await renderConnectedApp();
  mockNotifications([buildNotification()]);

  await emitSocketEvent('match');

  expect(screen.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('replaces the connection on returning to the foreground', async () => {
  const { adapters } = await renderConnectedApp();

  await act(async () => {
    adapters.lifecycle.setForeground(false);
    adapters.lifecycle.setForeground(true);
  });

  expect(getSocket().disconnect).toHaveBeenCalledTimes(1);
  expect(getSocket().connect).toHaveBeenCalledTimes(1);
});

test('reconnects after the server has closed the socket', async () => {
  await renderConnectedApp();

  await emitSocketEvent('disconnect', 'io server disconnect');

  expect(getSocket().connect).toHaveBeenCalledTimes(1);
});

test('tries again after the server could not check the token', async () => {
  await renderConnectedApp();
  await emitSocketEvent('connect_error', new Error('database_unavailable'));

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(getSocket().connect).toHaveBeenCalledTimes(1);
});

test('expires a token that the socket handshake refused', async () => {
  const { services } = await renderConnectedApp();

  await emitSocketEvent('connect_error', new Error('unauthenticated'));

  expect(services.session.store.getState().token).toBeNull();
});
