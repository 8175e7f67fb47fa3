import { screen } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildMatch, buildReport } from '../support/factories';
import { openScreen, renderApp } from '../support/renderApp';

async function openMatch() {
  apiMock.onGet('/reports/report-1').reply(200, buildReport());
  await renderApp();
  await openScreen('MatchDetail', { matchId: 'match-1' });
}

function mockMatch(overrides) {
  apiMock.onGet('/matches/match-1').reply(200, buildMatch(overrides));
}

test("shows the other report's rounded time, distance band and vehicle", async () => {
  mockMatch({ occurredAt: '2026-12-28T07:05:00Z', distanceBand: 'under_100_m', vehicleColour: 'silver' });

  await openMatch();

  expect(await screen.findByText('About 08:05')).toBeOnTheScreen();
  expect(screen.getByText('Under 100 m')).toBeOnTheScreen();
  expect(screen.getByText('Silver van')).toBeOnTheScreen();
});

test.each([
  ['2026-12-28T07:05:00Z', /9 days before your incident/],
  ['2027-01-06T07:05:00Z', /on the day of your incident/],
  ['2027-01-06T23:30:00Z', /the day after your incident/],
])('relates a plate match at %s to the own incident', async (occurredAt, expectedText) => {
  mockMatch({ occurredAt });

  await openMatch();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a shared description', async () => {
  mockMatch({ description: 'Tailgated me along the whole street.' });

  await openMatch();

  expect(await screen.findByText('Tailgated me along the whole street.')).toBeOnTheScreen();
});

test('says that a description is not shared', async () => {
  mockMatch({ description: null });

  await openMatch();

  expect(await screen.findByText('They chose not to share their description.')).toBeOnTheScreen();
});

test('says that a deleted match is gone, with a way back', async () => {
  apiMock.onGet('/matches/match-1').reply(404, { code: 'not_found' });

  await openMatch();

  expect(await screen.findByRole('heading', { name: 'This match no longer exists' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});

test('says that it needs a connection', async () => {
  apiMock.onGet('/matches/match-1').networkError();

  await openMatch();

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
});
