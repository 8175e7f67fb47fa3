import { Buffer } from 'node:buffer';

import { deleteVoiceNote } from '../../../src/services/voice/deletion';
import { downloadVoiceRecording } from '../../../src/services/voice/download';
import { uploadVoiceNote } from '../../../src/services/voice/upload';
import { client } from '../../../src/types/api/client.gen';
import { apiMock } from '../../support/apiMock';
import { buildReport } from '../../support/factories';
import { connectReportServer } from '../../support/reportServer';
import { createSignedInServices } from '../../support/signedInServices';
import { listCacheFiles, listVoiceKeyNames, reloadAccount, storeVoiceNote } from '../../support/voiceNotes';

const UPLOAD = { noteId: 'note-1', reportId: 'report-1' };

let adapters, account, note, server;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  ({ adapters, account } = await createSignedInServices());
  note = await storeVoiceNote(account);
  server = connectReportServer(adapters, [buildReport(), buildReport({ id: 'report-2' })]);
});

const getAttachment = () => server.listAttachments()[0];
const getBlob = () => server.contents.get(getAttachment().id);

async function downloadAudio() {
  const { path, format } = await downloadVoiceRecording(account, getAttachment());
  return { format, content: Buffer.from(await adapters.files.readBytes(path)) };
}

test('uploads the duration and the transcript', async () => {
  await uploadVoiceNote(account, UPLOAD);

  expect(getAttachment()).toMatchObject({ reportId: 'report-1', durationSec: 42, transcript: note.transcript });
});

test('compresses a WAV recording', async () => {
  await uploadVoiceNote(account, UPLOAD);

  expect((await downloadAudio()).format).toBe('m4a');
  expect(getBlob().length).toBeLessThan((await adapters.files.getSize(note.audio.path)) / 3);
});

test('encrypts the WAV recording itself when compression fails', async () => {
  adapters.audioCompressor.shouldFail = true;

  await uploadVoiceNote(account, UPLOAD);

  const { content } = await downloadAudio();
  expect(content.equals(await adapters.files.readBytes(note.audio.path))).toBe(true);
  expect(Buffer.from(getBlob()).includes(content.subarray(0, 16))).toBe(false);
});

test('does not compress an M4A recording again', async () => {
  const compressWav = jest.spyOn(adapters.audioCompressor, 'compressWav');
  await storeVoiceNote(account, { audio: { ...note.audio, format: 'm4a' } });

  await uploadVoiceNote(account, UPLOAD);

  expect(compressWav).not.toHaveBeenCalled();
});

test('sends the key in no request', async () => {
  await uploadVoiceNote(account, UPLOAD);

  const keyHex = adapters.secureStore.entries.get(listVoiceKeyNames(adapters)[0]);
  const [{ url, headers, content }] = adapters.fileTransfer.uploads;
  expect(JSON.stringify([url, headers, apiMock.history.patch])).not.toContain(keyHex);
  expect(Buffer.from(content).includes(Buffer.from(keyHex, 'hex'))).toBe(false);
});

test('gives each attachment its own key, also for one note on two reports', async () => {
  await storeVoiceNote(account, { id: 'note-2' });

  await uploadVoiceNote(account, UPLOAD);
  await uploadVoiceNote(account, { ...UPLOAD, noteId: 'note-2' });
  await uploadVoiceNote(account, { ...UPLOAD, reportId: 'report-2' });

  expect(new Set(listVoiceKeyNames(adapters).map((name) => adapters.secureStore.entries.get(name))).size).toBe(3);
});

test('marks the note as attached', async () => {
  await uploadVoiceNote(account, UPLOAD);

  expect(account.voiceNotes.getState()['note-1'].attachedReportId).toBe('report-1');
});

test.each([true, false])('leaves no temporary file when isConnected is %s', async (isConnected) => {
  adapters.network.setConnected(isConnected);

  await Promise.allSettled([uploadVoiceNote(account, UPLOAD)]);

  expect(listCacheFiles(adapters)).toEqual([]);
});

test('sends nothing for a deleted note', async () => {
  await deleteVoiceNote(account, 'note-1');

  await uploadVoiceNote(account, UPLOAD);

  expect(adapters.fileTransfer.uploads).toEqual([]);
});

test('does not recreate a note that is deleted during its upload', async () => {
  await uploadVoiceNote(account, { ...UPLOAD, onProgress: () => account.voiceNotes.deleteRecord('note-1') });

  expect(account.voiceNotes.getState()).toEqual({});
});

describe('a second attempt after a restart', () => {
  const getMethodByStep = {
    'indexing the key': () => [adapters.keyValueStore, 'setItem'],
    'storing the key': () => [adapters.secureStore, 'setItem'],
    'writing the blob': () => [adapters.files, 'writeFile'],
    'uploading the blob': () => [adapters.fileTransfer, 'handleUpload'],
    'sending the transcript': () => [client, 'patch'],
    'marking the note': () => [account.voiceNotes, 'saveRecord'],
  };

  async function failFirstAttempt(timing, step) {
    const [owner, methodName] = getMethodByStep[step]();
    const method = owner[methodName];
    const spy = jest.spyOn(owner, methodName).mockImplementation(async (...parameters) => {
      if (timing === 'after') {
        await method(...parameters);
      }
      throw new Error(`Failure ${timing} ${step}`);
    });
    await expect(uploadVoiceNote(account, UPLOAD)).rejects.toThrow();
    spy.mockRestore();
    account = await reloadAccount(adapters);
  }

  const failures = Object.keys(getMethodByStep).flatMap((step) => [
    ['before', step],
    ['after', step],
  ]);

  test.each(failures)(
    'leaves one readable attachment with its transcript if the first failed %s %s',
    async (timing, step) => {
      await failFirstAttempt(timing, step);

      await uploadVoiceNote(account, UPLOAD);

      expect(server.listAttachments()).toMatchObject([{ transcript: note.transcript }]);
      expect((await downloadAudio()).content.toString('latin1', 0, 4)).toBe('RIFF');
    },
  );

  test('replaces the first blob if its key was lost in between', async () => {
    await failFirstAttempt('after', 'uploading the blob');
    adapters.secureStore.entries.delete(listVoiceKeyNames(adapters)[0]);

    await uploadVoiceNote(account, UPLOAD);

    expect(server.listAttachments()).toHaveLength(1);
    expect((await downloadAudio()).content.toString('latin1', 0, 4)).toBe('RIFF');
  });
});
