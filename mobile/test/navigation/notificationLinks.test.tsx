import { createFakeAdapters } from '@sightline/fakes';
import { act, waitFor } from '@testing-library/react-native';

import { getCurrentRoute, renderApp } from '../support/renderApp';

test('opens the screen of a tapped system notification', async () => {
  const { adapters } = await renderApp();

  await act(async () =>
    adapters.systemNotifications.tapNotification({ type: 'appeal', refId: 'appeal-1', notificationId: null }),
  );

  expect(getCurrentRoute()).toMatchObject({ name: 'Appeal', params: { appealId: 'appeal-1' } });
});

test('opens the screen of the system notification that launched the app', async () => {
  const adapters = createFakeAdapters();
  adapters.systemNotifications.launchTarget = { type: 'match', refId: 'match-1', notificationId: 'notification-1' };

  await renderApp({ adapters });

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'MatchDetail', params: { matchId: 'match-1' } }));
});
