import { act, screen, userEvent } from '@testing-library/react-native';

import { apiMock } from '../support/apiMock';
import { buildMatch, buildPage, buildReport, getTimestampInDays } from '../support/factories';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';

beforeEach(() => {
  apiMock.onGet('/reports/report-1/matches').reply(200, buildPage([]));
  apiMock.onGet('/reports/report-1/offers').reply(200, buildPage([]));
});

async function openReport(overrides = {}) {
  apiMock.onGet('/reports/report-1').reply(200, buildReport(overrides));
  const app = await renderApp();
  await openScreen('ReportDetail', { reportId: 'report-1' });
  await screen.findByRole('heading', { name: '270106-7K2QM' });
  return app;
}

async function openDeleteConfirmation() {
  await userEvent.press(screen.getByRole('button', { name: 'More actions' }));
  await userEvent.press(screen.getByRole('button', { name: /Delete report/ }));
}

test('copies the case number', async () => {
  const { adapters } = await openReport();

  await userEvent.press(screen.getByRole('button', { name: 'Copy case number' }));

  expect(adapters.clipboard.text).toBe('270106-7K2QM');
});

test('shows emoji, accents and markup in the description unchanged', async () => {
  await openReport({ description: 'Too close 🚲 Łódź <b>&' });

  expect(screen.getByText('Too close 🚲 Łódź <b>&')).toBeOnTheScreen();
});

test("shows an incident's own local date, not the date in the phone's time zone", async () => {
  await openReport({ occurredAt: '2027-01-06T00:30:00+13:00' });

  expect(screen.getByText('Wed 6 Jan 2027, 00:30')).toBeOnTheScreen();
});

test('shows the position as text, for when the map cannot be seen', async () => {
  await openReport();

  expect(screen.getByText('52.52000, 13.40500')).toBeOnTheScreen();
});

test('shows the plate that this phone stored', async () => {
  const { account } = await openReport({ hasPlate: true, plateVersion: 1 });

  await act(() => account.plates.saveRecord({ id: 'report-1', plate: 'B-AB 123', plateVersion: 1 }));

  expect(screen.getByText('B-AB 123')).toBeOnTheScreen();
});

test('does not show a stored plate that was since changed on another phone', async () => {
  const { account } = await openReport({ hasPlate: true, plateVersion: 2 });

  await act(() => account.plates.saveRecord({ id: 'report-1', plate: 'B-AB 123', plateVersion: 1 }));

  expect(screen.getByText('Plate saved on another phone')).toBeOnTheScreen();
  expect(screen.queryByText('B-AB 123')).not.toBeOnTheScreen();
});

test.each([
  [true, 'Your description is shown on matches'],
  [false, 'Your description is not shown on matches'],
])('shows that sharing the description is %s', async (shareDescriptionWithMatches, expectedText) => {
  await openReport({ shareDescriptionWithMatches });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('lists the matches with their count and reasons', async () => {
  const matches = [buildMatch(), buildMatch({ id: 'match-2', reason: 'proximity' })];
  apiMock.onGet('/reports/report-1/matches').reply(200, buildPage(matches));

  await openReport({ matchCount: 2 });

  expect(await screen.findByText('Same plate')).toBeOnTheScreen();
  expect(screen.getByText('Nearby, same time')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Matches · 2' })).toBeOnTheScreen();
});

test('loads further matches on request', async () => {
  const firstPage = buildPage([buildMatch()], { nextCursor: 'next' });
  const secondPage = buildPage([buildMatch({ id: 'match-2', reason: 'proximity' })]);
  apiMock.onGet('/reports/report-1/matches').reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
  await openReport({ matchCount: 2 });

  await userEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Nearby, same time')).toBeOnTheScreen();
});

test('says that the matches need a connection', async () => {
  apiMock.onGet('/reports/report-1/matches').networkError();

  await openReport();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('can be edited on the last day of the edit window', async () => {
  await openReport({ editableUntil: getTimestampInDays(0.01) });

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('can be exported but not edited after the edit window', async () => {
  await openReport({ editableUntil: getTimestampInDays(-0.01) });

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export for the police' })).toBeOnTheScreen();
});

test('deletes the report after confirmation and returns to Home', async () => {
  apiMock.onDelete('/reports/report-1').reply(204);
  await openReport();
  await openDeleteConfirmation();

  await userEvent.press(screen.getByRole('button', { name: 'Delete report' }));

  expect(await screen.findByText('Report deleted')).toBeOnTheScreen();
  expect(apiMock.history.delete).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Home');
});

test('keeps the report when the deletion is cancelled', async () => {
  await openReport();
  await openDeleteConfirmation();

  await userEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(apiMock.history.delete).toHaveLength(0);
});

test.each(['Cancel', 'Dismiss'])('"%s" does not close the confirmation of a running deletion', async (name) => {
  apiMock.onDelete('/reports/report-1').reply(() => new Promise(() => {}));
  await openReport();
  await openDeleteConfirmation();
  await userEvent.press(screen.getByRole('button', { name: 'Delete report' }));
  await screen.findByRole('button', { name: 'Delete report', busy: true });

  await userEvent.press(screen.getByRole('button', { name }));

  expect(screen.getByText('Delete this report?')).toBeOnTheScreen();
});

test('says why a deletion failed', async () => {
  apiMock.onDelete('/reports/report-1').networkError();
  await openReport();
  await openDeleteConfirmation();

  await userEvent.press(screen.getByRole('button', { name: 'Delete report' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});

test('says that a listed report was deleted on another phone', async () => {
  apiMock.onGet('/reports/mine').reply(200, buildPage([buildReport()], { totalCount: 1 }));
  apiMock.onGet('/reports/report-1').reply(404, { code: 'not_found' });
  await renderApp();

  await userEvent.press(await screen.findByText('270106-7K2QM'));

  expect(await screen.findByRole('heading', { name: 'This report was deleted' })).toBeOnTheScreen();
});
