import { screen } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildPage } from '../support/factories';
import { buildContactRequest } from '../support/people';
import { openScreen, renderApp } from '../support/renderApp';

const PAST_TIMESTAMP = '2027-01-08T11:00:00Z';

function mockRequests(...requestFields) {
  apiMock.onGet('/contact-requests').reply(200, buildPage(requestFields.map((fields) => buildContactRequest(fields))));
}

test.each([
  ['Needs your answer', { direction: 'incoming' }],
  ['Awaiting answer', { direction: 'outgoing' }],
  ['Details shared', { status: 'accepted' }],
  ['Cancelled', { direction: 'outgoing', status: 'expired' }],
  ['No response', { direction: 'outgoing', status: 'expired', expiresAt: PAST_TIMESTAMP }],
  ['Expired', { direction: 'incoming', status: 'expired', expiresAt: PAST_TIMESTAMP }],
])('shows "%s" for %j', async (label, fields) => {
  mockRequests(fields);
  await renderApp();

  await openScreen('ContactRequests');

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test("Home's button counts only the requests that wait for the user", async () => {
  mockRequests({}, { id: 'request-2', direction: 'outgoing' }, { id: 'request-3', status: 'declined' });

  await renderApp();

  expect(await screen.findByLabelText('Contact requests, 1 unanswered')).toBeOnTheScreen();
});

test('shows the offline state', async () => {
  apiMock.onGet('/contact-requests').networkError();
  await renderApp();

  await openScreen('ContactRequests');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
