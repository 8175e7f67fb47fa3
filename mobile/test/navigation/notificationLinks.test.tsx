import { createFakeAdapters } from '@sightline/fakes';
import { act, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildMatch } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

test('opens the screen of a tapped system notification', async () => {
  const { adapters } = await renderApp();

  await act(async () => adapters.systemNotifications.tapNotification({ type: 'appeal', refId: 'appeal-1' }));

  expect(getCurrentRoute()).toMatchObject({ name: 'Appeal', params: { appealId: 'appeal-1' } });
});

test('opens the screen of the system notification that launched the app', async () => {
  const adapters = createFakeAdapters();
  adapters.systemNotifications.launchTarget = { type: 'match', refId: 'match-1' };

  await renderApp({ adapters });

  await waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'MatchDetail', params: { matchId: 'match-1' } }));
});

function tapMatchNotification({ systemNotifications }, refId) {
  return act(async () => systemNotifications.tapNotification({ type: 'match', refId }));
}

test('returns to a screen that is already open, without reordering the stack', async () => {
  const { adapters } = await renderApp();
  await openScreen('MatchDetail', { matchId: 'match-1' });
  await openScreen('Privacy');

  await tapMatchNotification(adapters, 'match-1');
  await pressButton('Back');

  expect(getCurrentRoute().name).toBe('Home');
});

test("closes the covered screen's sheet", async () => {
  apiMock.onGet('/matches/match-1').reply(200, buildMatch());
  const { adapters } = await renderApp();
  await openScreen('MatchDetail', { matchId: 'match-1' });
  await pressButton('Flag or block');

  await tapMatchNotification(adapters, 'match-2');

  expect(screen.queryByText('Block this person')).not.toBeOnTheScreen();
});
