import { createFakeAdapters } from '@sightline/fakes';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestedQueries } from '../support/apiMock';
import { queueDraft } from '../support/drafts';
import { buildPage, buildReport } from '../support/factories';
import { getCurrentRoute, launchApp, renderApp } from '../support/renderApp';

function mockReports(reports) {
  apiMock.onGet('/reports/mine').reply(200, buildPage(reports, { totalCount: reports.length }));
}

test('offers to record an incident when there are no reports', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'No incidents yet' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record incident' })).toBeOnTheScreen();
});

test('lists a report with its case number, date, match count and status', async () => {
  mockReports([buildReport({ matchCount: 2, appealStatus: 'open' })]);

  await renderApp();

  const card = await screen.findByRole('button', { name: /270106-7K2QM/ });
  expect(card).toHaveTextContent(/Wed 6 Jan, 17:42.*2 matches.*Appeal open/);
});

test("shows an incident's own local date, not the date in the phone's time zone", async () => {
  mockReports([buildReport({ occurredAt: '2027-01-06T00:30:00+13:00' })]);

  await renderApp();

  expect(await screen.findByText('Wed 6 Jan, 00:30')).toBeOnTheScreen();
});

test('counts the reports of pages that are not loaded yet', async () => {
  apiMock.onGet('/reports/mine').reply(200, buildPage([buildReport()], { totalCount: 1000 }));

  await renderApp();

  expect(await screen.findByText('1,000 incidents')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const firstPage = buildPage([buildReport()], { totalCount: 2, nextCursor: 'next' });
  const secondPage = buildPage([buildReport({ id: 'report-2', caseNumber: '261218-X4D9R' })], { totalCount: 2 });
  apiMock.onGet('/reports/mine').reply(({ params }) => [200, params.cursor === 'next' ? secondPage : firstPage]);

  await renderApp();

  expect(await screen.findByText('261218-X4D9R')).toBeOnTheScreen();
});

test('requests a short first page, then pages of the maximum size', async () => {
  const firstPage = buildPage([buildReport()], { totalCount: 1, nextCursor: 'next' });
  apiMock.onGet('/reports/mine').reply(({ params }) => [200, params.cursor ? buildPage([]) : firstPage]);

  await renderApp();

  await waitFor(() =>
    expect(getRequestedQueries('/reports/mine')).toEqual([{ limit: '20' }, { cursor: 'next', limit: '100' }]),
  );
});

test('lists an incident once while the response to its upload is missing', async () => {
  mockReports([buildReport({ idempotencyKey: 'draft-1' })]);
  const { account } = await renderApp();
  await screen.findByText('270106-7K2QM');

  await act(() => queueDraft(account, 'draft-1'));

  expect(screen.getByText('1 incident')).toBeOnTheScreen();
});

test('opens a pressed report', async () => {
  mockReports([buildReport()]);
  await renderApp();

  await userEvent.press(await screen.findByText('270106-7K2QM'));

  expect(getCurrentRoute()).toMatchObject({ name: 'ReportDetail', params: { reportId: 'report-1' } });
});

test('loads the reports on "Try again" after a failure', async () => {
  apiMock.onGet('/reports/mine').timeout();
  await renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockReports([buildReport()]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('270106-7K2QM')).toBeOnTheScreen();
});

test('can record an incident while the reports have not loaded', async () => {
  apiMock.onGet('/reports/mine').reply(() => new Promise(() => {}));

  await renderApp();

  expect(screen.getByRole('button', { name: 'Record incident' })).toBeEnabled();
});

test('shows the own reports after an offline start', async () => {
  const adapters = createFakeAdapters();
  mockReports([buildReport()]);
  await renderApp({ adapters });
  await screen.findByText('270106-7K2QM');
  await act(() => jest.advanceTimersByTimeAsync(2000));
  screen.unmount();
  apiMock.reset();
  apiMock.onAny().networkError();
  adapters.network.setConnected(false);

  await launchApp(adapters);

  expect(await screen.findByText('270106-7K2QM')).toBeOnTheScreen();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('shows an edit from another phone when it regains the focus', async () => {
  mockReports([buildReport()]);
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Voice notes' }));
  mockReports([buildReport({ description: 'Edited on another phone.' })]);

  await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

  expect(await screen.findByText('Edited on another phone.')).toBeOnTheScreen();
});
