import { act, screen } from '@testing-library/react-native';

import { queueDraft } from '../support/drafts';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute } from '../support/renderApp';
import { openNewReport, saveWithDescription } from '../support/reportForm';

test('shows pending without waiting for the server, and then the case number', async () => {
  const { server } = await openNewReport();
  let sendResponse;
  server.injectFault(
    /^POST/,
    (processRequest) => new Promise((resolve) => (sendResponse = () => resolve(processRequest()))),
  );
  await saveWithDescription();
  expect(screen.getByText('pending')).toBeOnTheScreen();

  await act(async () => sendResponse());

  expect(await screen.findByText('270109-CASE1')).toBeOnTheScreen();
});

test('copies the case number', async () => {
  const { adapters } = await openNewReport();
  await saveWithDescription();

  await pressButton('Copy case number');

  expect(adapters.clipboard.text).toBe('270109-CASE1');
});

test('says that the police are not informed and that deadlines are short', async () => {
  await openNewReport();

  await saveWithDescription();

  expect(screen.getByText('Sightline does not inform the police')).toBeOnTheScreen();
  expect(screen.getByText(/as short as 14 days/)).toBeOnTheScreen();
});

test('leads on to the report', async () => {
  await openNewReport();
  await saveWithDescription();

  await pressButton('View report');

  expect(getCurrentRoute()).toMatchObject({ name: 'ReportDetail', params: { reportId: 'report-1' } });
});

test('a 429 shows the daily limit and keeps the report pending', async () => {
  const { server } = await openNewReport();
  server.injectFault(/^POST/, () => [429, { code: 'daily_limit_reached' }]);

  await saveWithDescription();

  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
  expect(screen.getByText('pending')).toBeOnTheScreen();
});

test('a report that waits behind a limited one shows the daily limit too', async () => {
  const { account, server } = await openNewReport();
  server.injectFault(/^POST/, () => [429, { code: 'daily_limit_reached' }]);
  await act(() => queueDraft(account, 'earlier-draft'));

  await saveWithDescription();

  expect(server.listRequests(/^POST/)).toMatchObject([{ idempotencyKey: 'earlier-draft' }]);
  expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
});
