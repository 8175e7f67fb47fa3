import { screen } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildPage } from '../support/factories';
import { buildOwnOffer, STATEMENT } from '../support/people';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

async function openStatements(offers) {
  apiMock.onGet('/offers/mine').reply(200, buildPage(offers));
  await renderApp();
  await openScreen('MyStatements');
}

test('shows the empty state', async () => {
  await openStatements([]);

  expect(await screen.findByText('No statements yet')).toBeOnTheScreen();
});

test("shows the reporter's thanks", async () => {
  await openStatements([buildOwnOffer({ status: 'acknowledged' })]);

  expect(await screen.findByText('The reporter thanked you')).toBeOnTheScreen();
});

test('opens a statement', async () => {
  await openStatements([buildOwnOffer()]);

  await pressButton(STATEMENT);

  expect(getCurrentRoute()).toMatchObject({ name: 'StatementDetail', params: { offerId: 'offer-1' } });
});
