import { createFakeAdapters } from '@sightline/fakes';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, mockNotifications } from '../support/apiMock';
import { buildNotification, getTimestampInDays } from '../support/factories';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

function pressNotificationsTab() {
  return userEvent.press(screen.getByRole('tab', { name: /Notifications/ }));
}

async function openNotifications(notifications, adapters = createFakeAdapters()) {
  mockNotifications(notifications);
  await renderApp({ adapters });
  await pressNotificationsTab();
}

async function openWithPermission(status) {
  const adapters = createFakeAdapters();
  adapters.permissions.statuses.notifications = status;
  await openNotifications([], adapters);
  await screen.findByText('Notifications are turned off');
  return adapters;
}

test.each([
  ['match', 'Same plate reported', 'MatchDetail', 'matchId'],
  ['witness_offer', 'A witness came forward', 'OfferDetail', 'offerId'],
  ['contact_request', 'Contact request', 'ContactRequestDetail', 'contactRequestId'],
  ['contact_accepted', 'Contact request accepted', 'ContactRequestDetail', 'contactRequestId'],
])('opens the screen of a %s notification', async (type, title, routeName, parameterName) => {
  await openNotifications([buildNotification({ type, refId: 'ref-1' })]);

  await userEvent.press(await screen.findByText(title));

  expect(getCurrentRoute()).toMatchObject({ name: routeName, params: { [parameterName]: 'ref-1' } });
});

test('marks an opened notification as read', async () => {
  await openNotifications([buildNotification()]);

  await userEvent.press(await screen.findByText('Same plate reported'));

  expect(apiMock.history.post.map(({ url }) => url)).toEqual(['/notifications/notification-1/read']);
});

test.each([
  ['match', 'MatchDetail', 'matchId'],
  ['witness_offer', 'OfferDetail', 'offerId'],
  ['contact_request', 'ContactRequestDetail', 'contactRequestId'],
])('marks a %s notification as read when %s is opened from another screen', async (type, routeName, parameterName) => {
  mockNotifications([buildNotification({ id: 'unrelated' }), buildNotification({ type, refId: 'ref-1' })]);
  await renderApp();

  await openScreen(routeName, { [parameterName]: 'ref-1' });

  await waitFor(() => expect(apiMock.history.post).toMatchObject([{ url: '/notifications/notification-1/read' }]));
});

test('leaves a notification unread while its screen is open in the background', async () => {
  const adapters = createFakeAdapters();
  await openNotifications([buildNotification()], adapters);
  await screen.findByText('Same plate reported');
  await act(async () => adapters.lifecycle.setForeground(false));

  await openScreen('MatchDetail', { matchId: 'match-1' });

  expect(apiMock.history.post).toHaveLength(0);
});

test('clears the unread badge on "Mark all as read"', async () => {
  await openNotifications([buildNotification()]);
  const button = await screen.findByRole('button', { name: 'Mark all as read' });
  apiMock.onPost('/notifications/read-all').reply(204);
  mockNotifications([buildNotification({ read: true })]);

  await userEvent.press(button);

  expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
});

test("separates today's notifications from earlier ones", async () => {
  await openNotifications([buildNotification(), buildNotification({ id: 'old', createdAt: getTimestampInDays(-2) })]);

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
});

test('loads on focus what arrived without a socket event', async () => {
  await renderApp();
  await screen.findByText('No incidents yet');
  mockNotifications([buildNotification()]);

  await pressNotificationsTab();

  expect(await screen.findByText('Same plate reported')).toBeOnTheScreen();
});

test('links to the system settings when the permission is denied', async () => {
  const adapters = await openWithPermission('denied');

  await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(adapters.linking.openedSettingsCount).toBe(1);
});

test('offers the system prompt while it can still appear', async () => {
  const adapters = await openWithPermission('undetermined');

  await userEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));

  expect(adapters.permissions.shownPrompts).toEqual(['notifications']);
});

test('removes the banner after the permission was granted in the system settings', async () => {
  const adapters = await openWithPermission('denied');

  await act(async () => {
    adapters.lifecycle.setForeground(false);
    adapters.permissions.statuses.notifications = 'granted';
    adapters.lifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(100);
  });

  expect(screen.queryByText('Notifications are turned off')).not.toBeOnTheScreen();
});
