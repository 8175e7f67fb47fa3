import { screen } from '@testing-library/react-native';

import { apiMock, mockStateChange } from '../../support/apiMock';
import { buildPage, buildReport, getTimestampInDays } from '../../support/factories';
import { buildReceivedOffer } from '../../support/people';
import { pressButton } from '../../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../../support/renderApp';

function buildAppealReport(appealStatus) {
  return buildReport({ appealStatus, appealClosesAt: getTimestampInDays(57), offerCount: 1 });
}

async function openReport(appealStatus = 'open') {
  apiMock.onGet('/reports/report-1').reply(200, buildAppealReport(appealStatus));
  await renderApp();
  await openScreen('ReportDetail', { reportId: 'report-1' });
}

beforeEach(() => {
  apiMock.onGet('/reports/report-1/matches').reply(200, buildPage([]));
  apiMock.onGet('/reports/report-1/offers').reply(200, buildPage([buildReceivedOffer({ witnessNumber: 2 })]));
});

test("opens an offer by the server's witness number", async () => {
  await openReport();

  await pressButton('Witness 2');

  expect(getCurrentRoute()).toMatchObject({ name: 'OfferDetail', params: { offerId: 'offer-1' } });
});

test('shows the days that the appeal has left', async () => {
  await openReport();

  expect(await screen.findByText('57 days left')).toBeOnTheScreen();
});

test('closes the appeal after a confirmation', async () => {
  await openReport();
  mockStateChange('/reports/report-1/appeal/close', '/reports/report-1', buildAppealReport('closed'));

  await pressButton('Close appeal');
  await pressButton('Yes, close it');

  expect(await screen.findByText('The appeal has ended')).toBeOnTheScreen();
});

test('a closed appeal keeps its offers', async () => {
  await openReport('closed');

  expect(await screen.findByText('Witness 2')).toBeOnTheScreen();
});

test('shows the offline state instead of the offers', async () => {
  apiMock.onGet('/reports/report-1/offers').networkError();

  await openReport();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
