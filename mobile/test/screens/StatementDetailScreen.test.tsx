import { screen } from '@testing-library/react-native';

import { apiMock, mockStateChange } from '../support/apiMock';
import { buildOwnOffer, STATEMENT } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

beforeEach(async () => {
  apiMock.onGet('/offers/mine/offer-1').reply(200, buildOwnOffer());
  await renderApp();
  await openScreen('StatementDetail', { offerId: 'offer-1' });
});

test('the withdrawal confirmation says that it still counts as the one statement', async () => {
  await pressButton('Withdraw');

  expect(await screen.findByText(/still counts as your one statement/)).toBeOnTheScreen();
  expect(apiMock.history.post).toEqual([]);
});

test('withdrawing removes the text', async () => {
  mockStateChange(
    '/offers/offer-1/withdraw',
    '/offers/mine/offer-1',
    buildOwnOffer({ status: 'withdrawn', statement: null }),
  );

  await pressButton('Withdraw');
  await pressButton('Withdraw statement');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByText(STATEMENT)).toBeNull();
});

test('the witness can request contact', async () => {
  await pressButton('Request contact');

  expect(getCurrentRoute()).toMatchObject({ name: 'ContactForm', params: { subject: { offerId: 'offer-1' } } });
});
