import { screen, userEvent } from '@testing-library/react-native';

import { mockNotifications } from '../support/apiMock';
import { buildNotification } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('selects the pressed tab', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Notifications' }));

  expect(screen.getByRole('tab', { name: 'Notifications' })).toBeSelected();
});

test('names the number of unread notifications', async () => {
  mockNotifications([buildNotification(), buildNotification({ id: 'notification-2', read: true })]);

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});
