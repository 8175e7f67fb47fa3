import { act, screen, waitFor } from '@testing-library/react-native';

import { createDraft } from '../../../src/services/drafts';
import { apiMock } from '../../support/apiMock';
import { buildReport } from '../../support/factories';
import { pressButton } from '../../support/pressButton';
import { openScreen, renderApp } from '../../support/renderApp';
import { buildVoiceAttachment, storeVoiceNote } from '../../support/voiceNotes';

/** Opens a form on a phone with the notes 1 to 4. Returns a function that reads the draft's note ids. */
async function openForm(voiceNoteIds) {
  const { account } = await renderApp();
  for (const number of [1, 2, 3, 4]) {
    await storeVoiceNote(account, { id: `note-${number}`, transcript: `Transcript ${number}` });
  }
  await act(() => createDraft(account, 'draft-1', { voiceNoteIds }));
  await openScreen('NewReport', { draftId: 'draft-1' });
  return () => account.drafts.getState()['draft-1'].values.voiceNoteIds;
}

test('adds the chosen note to the draft', async () => {
  const getNoteIds = await openForm([]);

  await pressButton('Attach voice note');
  await pressButton(/Transcript 2/);

  await waitFor(() => expect(getNoteIds()).toEqual(['note-2']));
});

test('says that the transcript is saved with the report', async () => {
  await openForm(['note-1']);

  expect(screen.getByText(/Its transcript is saved with the report/)).toBeOnTheScreen();
});

test('removes a note from the draft', async () => {
  const getNoteIds = await openForm(['note-1']);

  await pressButton(/^Remove voice note/);

  await waitFor(() => expect(getNoteIds()).toEqual([]));
});

test('offers no fourth note', async () => {
  await openForm(['note-1', 'note-2', 'note-3']);

  expect(screen.getByText(/3 voice notes at most/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Attach voice note' })).toBeNull();
});

test('a deleted note does not count towards the limit', async () => {
  const getNoteIds = await openForm(['note-1', 'deleted-note', 'note-2']);

  await pressButton('Attach voice note');
  await pressButton(/Transcript 3/);

  await waitFor(() => expect(getNoteIds()).toEqual(['note-1', 'note-2', 'note-3']));
});

test("does not say that this phone can play another phone's recording", async () => {
  apiMock.onGet('/reports/report-1').reply(200, buildReport({ voiceAttachments: [buildVoiceAttachment()] }));
  await renderApp();

  await openScreen('EditReport', { reportId: 'report-1' });

  expect(await screen.findByText('Recording unreadable on this device')).toBeOnTheScreen();
  expect(screen.queryByText(/only this phone can play it/)).not.toBeOnTheScreen();
});
