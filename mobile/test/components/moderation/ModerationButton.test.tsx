import { screen } from '@testing-library/react-native';

import { apiMock, getPostedBodies } from '../../support/apiMock';
import { buildMatch, buildPage, buildReport } from '../../support/factories';
import { buildAppeal, buildContactRequest, buildReceivedOffer } from '../../support/people';
import { pressButton } from '../../support/pressButton';
import { openScreen, renderApp } from '../../support/renderApp';

beforeEach(async () => {
  apiMock.onGet('/appeals/appeal-1').reply(200, buildAppeal());
  apiMock.onGet('/matches/match-1').reply(200, buildMatch());
  apiMock.onGet('/reports/report-1').reply(200, buildReport());
  apiMock.onGet('/offers/offer-1').reply(200, buildReceivedOffer());
  apiMock.onGet('/contact-requests').reply(200, buildPage([buildContactRequest()]));
  apiMock.onGet('/contact-requests/request-1').reply(200, buildContactRequest());
  apiMock.onPost('/flags').reply(204);
  apiMock.onPost('/blocks').reply(204);
  await renderApp();
});

async function flagAsAbusive() {
  await pressButton('Flag or block');
  await pressButton(/A moderator checks it/);
  await pressButton('Abusive or threatening');
}

async function blockAuthor() {
  await pressButton('Flag or block');
  await pressButton('Block this person');
  await pressButton('Block');
}

test.each([
  ['appeal', 'appeal-1', 'Appeal', 'appealId'],
  ['match', 'match-1', 'MatchDetail', 'matchId'],
  ['offer', 'offer-1', 'OfferDetail', 'offerId'],
  ['contact_request', 'request-1', 'ContactRequestDetail', 'contactRequestId'],
])('flags the %s', async (targetType, targetId, routeName, parameterName) => {
  await openScreen(routeName, { [parameterName]: targetId });

  await flagAsAbusive();

  expect(await screen.findByText('Flagged. Thank you.')).toBeOnTheScreen();
  expect(getPostedBodies('/flags')).toEqual([{ targetType, targetId, reason: 'abusive' }]);
});

test('a failed flag is reported', async () => {
  apiMock.onPost('/flags').networkError();
  await openScreen('Appeal', { appealId: 'appeal-1' });

  await flagAsAbusive();

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('blocking returns to a list without the item', async () => {
  await openScreen('ContactRequests');
  await pressButton('Needs your answer');
  apiMock.onGet('/contact-requests').reply(200, buildPage([]));

  await blockAuthor();

  expect(await screen.findByText('No contact requests')).toBeOnTheScreen();
  expect(getPostedBodies('/blocks')).toEqual([{ targetType: 'contact_request', targetId: 'request-1' }]);
});

test('a failed block is reported in its confirmation', async () => {
  apiMock.onPost('/blocks').networkError();
  await openScreen('OfferDetail', { offerId: 'offer-1' });

  await blockAuthor();

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});
