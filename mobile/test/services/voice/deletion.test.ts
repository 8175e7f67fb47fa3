import { deleteReportVoiceKeys, deleteVoiceNote, removeVoiceAttachment } from '../../../src/services/voice/deletion';
import { downloadVoiceRecording } from '../../../src/services/voice/download';
import { uploadVoiceNote } from '../../../src/services/voice/upload';
import { buildReport } from '../../support/factories';
import { connectReportServer, faults } from '../../support/reportServer';
import { createSignedInServices } from '../../support/signedInServices';
import { listVoiceKeyNames, storeVoiceNote } from '../../support/voiceNotes';

let adapters, account, session, server, attachment;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  ({ adapters, account, session } = await createSignedInServices());
  server = connectReportServer(adapters, [buildReport(), buildReport({ id: 'report-10' })]);
  await storeVoiceNote(account);
  await uploadVoiceNote(account, { noteId: 'note-1', reportId: 'report-1' });
  [attachment] = server.listAttachments();
});

test("deleting a report's keys keeps those of other reports", async () => {
  await uploadVoiceNote(account, { noteId: 'note-1', reportId: 'report-10' });

  await deleteReportVoiceKeys(account, 'report-1');

  expect(listVoiceKeyNames(adapters)).toEqual([expect.stringContaining('.report-10.')]);
});

test("deleting a report's keys includes the key of an unfinished upload", async () => {
  adapters.network.setConnected(false);
  await expect(uploadVoiceNote(account, { noteId: 'note-1', reportId: 'report-2' })).rejects.toThrow();

  await deleteReportVoiceKeys(account, 'report-2');

  expect(listVoiceKeyNames(adapters)).toEqual([expect.stringContaining('.report-1.')]);
});

test("deleting a report's keys keeps its local note, unattached", async () => {
  await deleteReportVoiceKeys(account, 'report-1');

  expect(account.voiceNotes.getState()['note-1'].attachedReportId).toBeNull();
});

test('removing an attachment deletes its blob and its key', async () => {
  await removeVoiceAttachment(account, attachment);

  expect(server.listAttachments()).toEqual([]);
  expect(listVoiceKeyNames(adapters)).toEqual([]);
});

test('removing an attachment that the server no longer has still deletes its key', async () => {
  server.reports[0].voiceAttachments = [];

  await removeVoiceAttachment(account, attachment);

  expect(listVoiceKeyNames(adapters)).toEqual([]);
});

test('a failed removal keeps the key', async () => {
  server.injectFault(/^DELETE/, faults.requestLost);

  await expect(removeVoiceAttachment(account, attachment)).rejects.toMatchObject({ code: 'network' });

  expect(listVoiceKeyNames(adapters)).toHaveLength(1);
});

test('a removal keeps the key once another account is signed in', async () => {
  await session.startSession('user-2', 'token-2');

  await expect(removeVoiceAttachment(account, attachment)).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(listVoiceKeyNames(adapters)).toHaveLength(1);
});

test('deleting a local note leaves its attachment readable', async () => {
  await deleteVoiceNote(account, 'note-1');

  await expect(downloadVoiceRecording(account, attachment)).resolves.toMatchObject({
    format: 'm4a',
  });
});
