import { act, screen, waitFor } from '@testing-library/react-native';

import { createDraft } from '../../src/services/drafts';
import { apiMock } from '../support/apiMock';
import { buildPage, buildReport, getTimestampInDays } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';
import { buildVoiceAttachment, mockVoiceApi, storeVoiceNote } from '../support/voiceNotes';

async function openAttachScreen(report = buildReport()) {
  apiMock.onGet('/reports/mine').reply(200, buildPage([report], { totalCount: 1 }));
  apiMock.onGet('/reports/report-1').reply(200, report);
  const { adapters, account } = await renderApp();
  const note = await storeVoiceNote(account);
  await openScreen('AttachVoiceNote', { noteId: note.id });
  return { account, note, records: mockVoiceApi(adapters) };
}

function buildAttachments(...noteIds) {
  return noteIds.map((noteId) => buildVoiceAttachment({ id: noteId, encKeyRef: `voice.report-1.${noteId}.key` }));
}

test('says that the transcript is saved with the report before anything is uploaded', async () => {
  const { records } = await openAttachScreen();

  await pressButton(/270106-7K2QM/);

  expect(screen.getByText(/Its transcript is saved with the report/)).toBeOnTheScreen();
  expect(records).toEqual([]);
});

test('attaching to a report uploads the note and opens that report', async () => {
  const { records, note } = await openAttachScreen();

  await pressButton(/270106-7K2QM/);
  await pressButton('Attach voice note');

  await waitFor(() => expect(records).toMatchObject([{ attachment: { transcript: note.transcript } }]));
  expect(getCurrentRoute()).toMatchObject({ name: 'ReportDetail', params: { reportId: 'report-1' } });
});

test('a new report starts with the note, its transcript and its time', async () => {
  const { account, note } = await openAttachScreen();

  await pressButton(/New report/);

  expect(Object.values(account.drafts.getState())).toMatchObject([
    { values: { voiceNoteIds: [note.id], description: note.transcript, occurredAt: note.createdAt } },
  ]);
});

test('attaching to a draft adds the note to it', async () => {
  const { account, note } = await openAttachScreen();
  await act(() => createDraft(account, 'draft-1', { description: 'Pulled out without looking.' }));

  await pressButton(/Pulled out without looking/);
  await pressButton('Attach voice note');

  expect(account.drafts.getState()['draft-1'].values.voiceNoteIds).toEqual([note.id]);
});

test.each([
  ['Already has 3 voice notes', () => ({ voiceAttachments: buildAttachments('note-2', 'note-3', 'note-4') })],
  ['Already has this note', () => ({ voiceAttachments: buildAttachments('note-1') })],
  ['Can no longer be edited', () => ({ editableUntil: getTimestampInDays(-1) })],
])('a report marked "%s" cannot be chosen', async (restriction, getOverrides) => {
  await openAttachScreen(buildReport(getOverrides()));

  expect(await screen.findByText(restriction)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /270106-7K2QM/ })).toBeNull();
});
