import { act, screen, userEvent } from '@testing-library/react-native';

import { enqueueMedia } from '../../../src/services/uploads/mediaUploads';
import { storePhoto } from '../../support/drafts';
import { buildReport } from '../../support/factories';
import { pressButton } from '../../support/pressButton';
import { renderAppWithServer } from '../../support/reportForm';
import { createReportServer, faults } from '../../support/reportServer';

/** Opens a report with one uploaded photo and one queued photo. */
async function openReport() {
  const server = createReportServer([buildReport({ photos: [{ id: 'stored-1', width: 800, height: 600 }] })]);
  const app = await renderAppWithServer({ server });
  await pressButton(/270106-7K2QM/);
  const photos = [await storePhoto(app.account)];
  await act(() => enqueueMedia(app.account, 'report-1', { photos, voiceNoteIds: [] }));
  return app;
}

async function exhaustRetries({ account, server }) {
  server.injectFault(/photos$/, faults.serverError);
  await act(async () => {
    await account.uploadQueue.processQueue();
    await jest.advanceTimersByTimeAsync(70_000);
  });
  server.clearFault();
}

test('shows the progress of an uploading photo', async () => {
  const { account, adapters } = await openReport();
  adapters.fileTransfer.handleUpload = ({ onProgress }) => new Promise(() => onProgress(0.4));

  await act(async () => void account.uploadQueue.processQueue());

  expect(screen.getByRole('img', { name: 'Uploading 40%' })).toBeOnTheScreen();
});

test('a photo whose response was lost is shown once', async () => {
  const { account, server } = await openReport();
  server.injectFault(/photos$/, faults.responseLost);
  await act(() => account.uploadQueue.processQueue());

  await act(() => account.queryClient.refetchQueries());
  await act(() => jest.advanceTimersByTimeAsync(0));

  expect(server.reports[0].photos).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^Photo \d of/ })).toHaveLength(2);
});

test('Retry uploads a failed photo', async () => {
  const app = await openReport();
  await exhaustRetries(app);
  expect(screen.getByText('1 photo was not uploaded')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(app.server.reports[0].photos).toHaveLength(2);
  expect(screen.queryByText('1 photo was not uploaded')).not.toBeOnTheScreen();
});

test('Home marks a report with a failed photo', async () => {
  await exhaustRetries(await openReport());

  await pressButton('Back');

  expect(screen.getByText('1 upload failed')).toBeOnTheScreen();
});

test('the viewer opens at the pressed photo', async () => {
  await openReport();

  await pressButton('Photo 2 of 2');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('the viewer changes the photo without a gesture', async () => {
  await openReport();
  await pressButton('Photo 2 of 2');

  await userEvent.press(screen.getByRole('tab', { name: 'Show photo 1' }));

  expect(screen.getByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
});
