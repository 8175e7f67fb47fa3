import { act, screen, waitFor } from '@testing-library/react-native';

import { enqueueMedia } from '../../../src/services/uploads/mediaUploads';
import { uploadVoiceNote } from '../../../src/services/voice/upload';
import { buildReport } from '../../support/factories';
import { pressButton } from '../../support/pressButton';
import { openScreen } from '../../support/renderApp';
import { renderAppWithServer } from '../../support/reportForm';
import { createReportServer, faults } from '../../support/reportServer';
import { listCacheFiles, listVoiceKeyNames, storeVoiceNote } from '../../support/voiceNotes';

let adapters, account, note, server;

beforeEach(async () => {
  ({ adapters, account, server } = await renderAppWithServer({ server: createReportServer([buildReport()]) }));
  note = await act(() => storeVoiceNote(account));
});

const openReport = () => openScreen('ReportDetail', { reportId: 'report-1' });

describe('an uploaded recording', () => {
  beforeEach(() => act(() => uploadVoiceNote(account, { noteId: note.id, reportId: 'report-1' })));

  async function startPlayback() {
    await openReport();
    await pressButton(/^Play/);
    await screen.findByRole('button', { name: /^Pause/ });
    return adapters.audioPlayer.playbacks[0];
  }

  test('is downloaded and decrypted for playback', async () => {
    const playback = await startPlayback();

    expect(playback.uri).toMatch(/\/cache\/user-1\/.+\.m4a$/);
    expect(String.fromCharCode(...playback.content.slice(0, 4))).toBe('RIFF');
  });

  test('leaves no temporary file once it has finished', async () => {
    const playback = await startPlayback();

    act(() => playback.emitStatus({ state: 'finished' }));

    expect(listCacheFiles(adapters)).toEqual([]);
  });

  test('leaves no temporary file when the screen is left', async () => {
    await startPlayback();

    await pressButton('Back');

    expect(listCacheFiles(adapters)).toEqual([]);
  });

  test('says that playback needs a connection', async () => {
    await openReport();
    await screen.findByText(note.transcript);
    await act(async () => adapters.network.setConnected(false));

    await pressButton(/^Play/);

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('is unreadable without its key, and keeps its transcript', async () => {
    adapters.secureStore.entries.delete(listVoiceKeyNames(adapters)[0]);

    await openReport();

    expect(await screen.findByText(/unreadable on this device/)).toBeOnTheScreen();
    expect(screen.getByText(note.transcript)).toBeOnTheScreen();
  });

  test('is not played if it was changed on the server', async () => {
    server.contents.get(server.listAttachments()[0].id)[100] ^= 1;
    await openReport();

    await pressButton(/^Play/);

    expect(await screen.findByText(/unreadable on this device/)).toBeOnTheScreen();
    expect(adapters.audioPlayer.playbacks).toEqual([]);
  });
});

describe('a queued recording', () => {
  async function openReportAndUpload() {
    await openReport();
    await act(async () => {
      await enqueueMedia(account, 'report-1', { photos: [], voiceNoteIds: [note.id] });
      void account.uploadQueue.processQueue();
    });
  }

  test('shows its progress', async () => {
    adapters.fileTransfer.handleUpload = ({ onProgress }) => new Promise(() => onProgress(0.4));

    await openReportAndUpload();

    expect(await screen.findByText('Uploading 40%')).toBeOnTheScreen();
  });

  test('can be retried after its upload has failed', async () => {
    const refusal = { status: 409, body: JSON.stringify({ code: 'voice_limit_reached' }) };
    jest.spyOn(adapters.fileTransfer, 'handleUpload').mockReturnValueOnce(refusal);
    await openReportAndUpload();

    await pressButton('Retry');

    await waitFor(() => expect(account.mediaUploads.getState()).toEqual({}));
    expect(server.listAttachments()).toHaveLength(1);
  });

  test('is deleted from the server when its note is deleted after a lost response', async () => {
    server.injectFault(/^POST/, faults.responseLost);
    await openReportAndUpload();
    await act(() => account.uploadQueue.processQueue());
    expect(server.listAttachments()).toHaveLength(1);
    await openScreen('Tabs', { screen: 'VoiceNotes' });

    await pressButton('Delete voice note');
    await pressButton('Delete');

    await waitFor(() => expect(server.listAttachments()).toEqual([]));
  });

  test('no longer counts as failed once its note is deleted', async () => {
    server.injectFault(/^POST/, () => [409, { code: 'voice_limit_reached' }]);
    await openReportAndUpload();
    await screen.findByRole('button', { name: 'Retry' });
    await openScreen('Tabs', { screen: 'VoiceNotes' });

    await pressButton('Delete voice note');
    await pressButton('Delete');

    await waitFor(() => expect(account.mediaUploads.getState()).toEqual({}));
  });
});
