import { screen } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildPage } from '../support/factories';
import { buildContactRequest } from '../support/people';
import { openScreen, renderApp } from '../support/renderApp';

const PAST_TIMESTAMP = '2027-01-08T11:00:00Z';

test.each([
  ['Needs your answer', { direction: 'incoming' }],
  ['Awaiting answer', { direction: 'outgoing' }],
  ['Details shared', { status: 'accepted' }],
  ['Cancelled', { direction: 'outgoing', status: 'expired' }],
  ['No response', { direction: 'outgoing', status: 'expired', expiresAt: PAST_TIMESTAMP }],
  ['Expired', { direction: 'incoming', status: 'expired', expiresAt: PAST_TIMESTAMP }],
])('shows "%s" for %j', async (label, fields) => {
  apiMock.onGet('/contact-requests').reply(200, buildPage([buildContactRequest(fields)]));
  await renderApp();

  await openScreen('ContactRequests');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test("Home's button counts the unanswered requests of all pages", async () => {
  apiMock.onGet('/contact-requests').reply(200, buildPage([buildContactRequest()], { unansweredCount: 23 }));

  await renderApp();

  expect(await screen.findByLabelText('Contact requests, 23 unanswered')).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  apiMock.onGet('/contact-requests').networkError();
  await renderApp();

  await openScreen('ContactRequests');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
