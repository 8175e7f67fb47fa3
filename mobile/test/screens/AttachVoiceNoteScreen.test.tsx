import { act, screen, waitFor } from '@testing-library/react-native';

import { createDraft } from '../../src/services/drafts';
import { buildReport, getTimestampInDays } from '../support/factories';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen } from '../support/renderApp';
import { renderAppWithServer } from '../support/reportForm';
import { createReportServer } from '../support/reportServer';
import { buildVoiceAttachment, storeVoiceNote } from '../support/voiceNotes';

async function openAttachScreen({ report = buildReport(), noteFields = {} } = {}) {
  const { account, server } = await renderAppWithServer({ server: createReportServer([report]) });
  const note = await act(() => storeVoiceNote(account, noteFields));
  await openScreen('AttachVoiceNote', { noteId: note.id });
  return { account, note, server };
}

function buildAttachments(...noteIds) {
  return noteIds.map((noteId) => buildVoiceAttachment({ id: noteId, encKeyRef: `voice.report-1.${noteId}.key` }));
}

test('says that the transcript is saved with the report before anything is uploaded', async () => {
  const { server } = await openAttachScreen();

  await pressButton(/270106-7K2QM/);

  expect(screen.getByText(/Its transcript is saved with the report/)).toBeOnTheScreen();
  expect(server.listAttachments()).toEqual([]);
});

test('does not mention a transcript that the note lacks', async () => {
  await openAttachScreen({ noteFields: { transcript: '' } });

  await pressButton(/270106-7K2QM/);

  expect(screen.getByText(/only this phone can play it/)).not.toHaveTextContent(/transcript/);
});

test('attaching to a report uploads the note and opens that report', async () => {
  const { server, note } = await openAttachScreen();

  await pressButton(/270106-7K2QM/);
  await pressButton('Attach voice note');

  await waitFor(() => expect(server.listAttachments()).toMatchObject([{ transcript: note.transcript }]));
  expect(getCurrentRoute()).toMatchObject({ name: 'ReportDetail', params: { reportId: 'report-1' } });
});

test('a new report starts with the note, its transcript and its time', async () => {
  const { account, note } = await openAttachScreen();

  await pressButton(/New report/);

  expect(Object.values(account.drafts.getState())).toMatchObject([
    { values: { voiceNoteIds: [note.id], description: note.transcript, occurredAt: note.createdAt } },
  ]);
});

test.each([
  ['2027-01-09T11:49:00+01:00', 'Current location'],
  ['2027-01-09T08:14:00+01:00', 'Choose the place'],
])('at noon, a new report from a note of %s shows "%s"', async (createdAt, expectedTitle) => {
  await openAttachScreen({ noteFields: { createdAt } });

  await pressButton(/New report/);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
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
  await openAttachScreen({ report: buildReport(getOverrides()) });

  expect(await screen.findByText(restriction)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /270106-7K2QM/ })).toBeNull();
});
