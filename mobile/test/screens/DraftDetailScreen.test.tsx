import { act, screen } from '@testing-library/react-native';

import { DESCRIPTION, queueDraft } from '../support/drafts';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute } from '../support/renderApp';
import { enterText, renderAppWithServer, restartApp } from '../support/reportForm';

async function openPendingDraft() {
  const app = await renderAppWithServer();
  await screen.findByText('No incidents yet');
  await act(async () => {
    app.adapters.network.setConnected(false);
    await queueDraft(app.account, 'draft-1', { plate: 'B-AB 123' });
  });
  await pressButton(/pending/);
  return { ...app, reconnect: () => act(async () => app.adapters.network.setConnected(true)) };
}

test('shows a pending draft offline', async () => {
  await openPendingDraft();

  expect(screen.getByRole('heading', { name: 'pending' })).toBeOnTheScreen();
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  expect(screen.getByText('B-AB 123')).toBeOnTheScreen();
  expect(screen.getByText(DESCRIPTION)).toBeOnTheScreen();
});

test('becomes the report when the connection returns', async () => {
  const { reconnect } = await openPendingDraft();

  await reconnect();

  expect(await screen.findByRole('heading', { name: '270109-CASE1' })).toBeOnTheScreen();
});

test('leaves the export screen open when the draft is uploaded underneath', async () => {
  const { reconnect } = await openPendingDraft();
  await pressButton('Export for the police');

  await reconnect();

  expect(getCurrentRoute().name).toBe('ReportExport');
});

test('uploads an edit that was saved offline', async () => {
  const { server, reconnect } = await openPendingDraft();
  await pressButton('Edit');
  await enterText('Licence plate', 'K-XY 42');
  await pressButton('Save report');

  await reconnect();

  expect(server.reports).toMatchObject([{ plate: 'K-XY 42' }]);
});

test('closing the form of a pending draft queues it again', async () => {
  const { server, reconnect } = await openPendingDraft();
  await pressButton('Edit');
  await reconnect();
  expect(server.reports).toEqual([]);

  await pressButton('Close');

  expect(await screen.findByText('270109-CASE1')).toBeOnTheScreen();
});

test('a pending draft whose form is open at a termination is uploaded after the restart', async () => {
  const app = await openPendingDraft();
  await pressButton('Edit');

  await restartApp(app);
  await app.reconnect();

  expect(await screen.findByText('270109-CASE1')).toBeOnTheScreen();
});

test('closing the form of a pending draft that has become invalid leaves it unfinished', async () => {
  await openPendingDraft();
  await pressButton('Edit');
  await enterText('What happened?', 'Van');

  await pressButton('Close');

  expect(screen.getByText('Not finished')).toBeOnTheScreen();
});

test('discards a pending draft offline', async () => {
  await openPendingDraft();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(await screen.findByText('No incidents yet')).toBeOnTheScreen();
});

test('a refused draft needs attention and names the reason', async () => {
  const { server, reconnect } = await openPendingDraft();
  server.injectFault(/^POST/, () => [422, { code: 'time_too_old' }]);

  await reconnect();

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  expect(screen.getByText(/Time cannot be more than 90 days back/)).toBeOnTheScreen();
});
