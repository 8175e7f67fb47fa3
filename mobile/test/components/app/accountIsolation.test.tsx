import { act, screen, userEvent } from '@testing-library/react-native';

import { queueDraft } from '../../support/drafts';
import { renderAppWithServer } from '../../support/reportForm';
import { createReportServer } from '../../support/reportServer';
import { storeVoiceNote } from '../../support/voiceNotes';

/** The first account's uploaded report, its plate, its pending draft and its voice note. */
const PRIVATE_TEXTS = ['270109-CASE1', 'B-AB 123', 'An incident that is still pending', 'A private transcript'];

/** Leaves the phone offline, so that screens can show only what it has stored. */
async function fillFirstAccount() {
  const app = await renderAppWithServer();
  const { account, adapters } = app;
  await screen.findByText('No incidents yet');
  await act(async () => {
    await queueDraft(account, 'draft-1', { plate: 'B-AB 123' });
    await account.uploadQueue.processQueue();
    // The query cache is written to the disk after a delay.
    await jest.advanceTimersByTimeAsync(2000);
    adapters.network.setConnected(false);
    await queueDraft(account, 'draft-2', { description: 'An incident that is still pending' });
    await storeVoiceNote(account, { transcript: 'A private transcript' });
  });
  return app;
}

async function switchAccount({ services: { session } }, userId) {
  await act(() => session.endSession());
  await act(() => session.startSession(userId, `token-of-${userId}`));
}

async function listRenderedPrivateTexts() {
  await userEvent.press(await screen.findByRole('tab', { name: 'Voice notes' }));
  return PRIVATE_TEXTS.filter((text) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0);
}

test('a second account on the same phone sees nothing of the first', async () => {
  const app = await fillFirstAccount();
  expect(await listRenderedPrivateTexts()).toEqual(PRIVATE_TEXTS);

  await switchAccount(app, 'user-2');

  expect(await listRenderedPrivateTexts()).toEqual([]);
  expect(app.services.session.store.getState().account.plates.getState()).toEqual({});
});

test('a pending draft is uploaded only once its own account has signed in again', async () => {
  const app = await fillFirstAccount();
  await switchAccount(app, 'user-2');
  const server = createReportServer();
  server.connectDevice(app.adapters);
  await act(async () => app.adapters.network.setConnected(true));

  await switchAccount(app, 'user-1');

  expect(server.listRequests(/^POST/)).toMatchObject([
    { idempotencyKey: 'draft-2', authorization: 'Bearer token-of-user-1' },
  ]);
});
