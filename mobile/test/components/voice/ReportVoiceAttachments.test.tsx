import { act, screen, waitFor } from '@testing-library/react-native';

import { enqueueMedia } from '../../../src/services/uploads/mediaUploads';
import { uploadVoiceNote } from '../../../src/services/voice/upload';
import { apiMock } from '../../support/apiMock';
import { buildReport } from '../../support/factories';
import { pressButton } from '../../support/pressButton';
import { openScreen, renderApp } from '../../support/renderApp';
import { listCacheFiles, listVoiceKeyNames, mockVoiceApi, storeVoiceNote } from '../../support/voiceNotes';

let adapters, account, note, records;

beforeEach(async () => {
  ({ adapters, account } = await renderApp());
  note = await storeVoiceNote(account);
  records = mockVoiceApi(adapters);
  apiMock
    .onGet('/reports/report-1')
    .reply(() => [200, buildReport({ voiceAttachments: records.map(({ attachment }) => attachment) })]);
});

const openReport = () => openScreen('ReportDetail', { reportId: 'report-1' });

describe('an uploaded recording', () => {
  beforeEach(() => uploadVoiceNote(account, { noteId: note.id, reportId: 'report-1' }));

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

    act(() => playback.emitStatus({ isFinished: true }));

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
    records[0].blob[100] ^= 1;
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
    expect(records).toHaveLength(1);
  });
});
