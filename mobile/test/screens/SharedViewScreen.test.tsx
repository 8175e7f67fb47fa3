import { screen } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildReport } from '../support/factories';
import { openScreen, renderApp } from '../support/renderApp';

async function openSharedView(reportFields) {
  apiMock.onGet('/reports/report-1').reply(200, buildReport({ description: 'Van B-AB 123 cut in.', ...reportFields }));
  apiMock.onGet('/reports/report-1/shared-view').reply(200, {
    description: 'Van ••• cut in.',
    occurredAt: '2027-01-06T16:40:00Z',
    cellLat: 52.5207,
    cellLng: 13.4061,
    vehicleType: 'van',
    vehicleColour: 'white',
  });
  await renderApp();
  await openScreen('SharedView', { reportId: 'report-1' });
}

test("shows the server's masked text and rounded time", async () => {
  await openSharedView();

  expect(await screen.findByText('Van ••• cut in.')).toBeOnTheScreen();
  expect(screen.getByText('Wed 6 Jan, about 17:40')).toBeOnTheScreen();
});

test.each([
  [{ appealStatus: 'open' }, /Sees all of the above/],
  [{ appealStatus: 'closed' }, /Sees nothing/],
  [{ shareDescriptionWithMatches: true }, /and this text/],
  [{ shareDescriptionWithMatches: false }, /without this text/],
])('names the audience of a report with %j', async (reportFields, expected) => {
  await openSharedView(reportFields);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
