import { act, screen, userEvent } from '@testing-library/react-native';

import { enqueueMedia } from '../../src/services/uploads/mediaUploads';
import { uploadVoiceNote } from '../../src/services/voice/upload';
import { apiMock } from '../support/apiMock';
import { queueDraft } from '../support/drafts';
import { buildPage, buildReport } from '../support/factories';
import { buildReceivedOffer } from '../support/people';
import { pressButton } from '../support/pressButton';
import { launchApp, openScreen, renderApp } from '../support/renderApp';
import {
  openExport,
  PHOTO_CONTENT,
  renderExport,
  shareFile,
  storeLocalPhoto,
  uploadedPhoto,
  VERIFICATION_URL,
} from '../support/reportExport';
import { connectReportServer } from '../support/reportServer';
import { buildVoiceAttachment, storeVoiceNote } from '../support/voiceNotes';

test('the screen says that the police are not informed, and names the deadline', async () => {
  await renderExport();

  expect(screen.getByText('Sightline does not inform the police')).toBeOnTheScreen();
  expect(screen.getByText(/as short as 14 days/)).toBeOnTheScreen();
});

test('the PDF is named after the case number', async () => {
  const { adapters } = await renderExport();

  expect(await shareFile(adapters, 'Share PDF')).toMatchObject({
    name: 'Sightline-270106-7K2QM.pdf',
    mimeType: 'application/pdf',
  });
});

test("only other people's contact details are off by default", async () => {
  await renderExport({
    photos: [uploadedPhoto],
    voiceAttachments: [buildVoiceAttachment()],
    offerCount: 1,
    matchCount: 1,
  });

  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(5);
  expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName('Contact details of others');
});

test('a section that cannot be loaded gives an error instead of an incomplete PDF', async () => {
  const { adapters } = await renderExport({ matchCount: 1 });
  apiMock.onGet('/reports/report-1/matches').networkError();

  await pressButton('Share PDF');

  expect(await screen.findByText(/You're offline\. Try again later/)).toBeOnTheScreen();
  expect(adapters.documents.printedHtml).toEqual([]);
});

test('an uploaded report exports offline with only its transcripts', async () => {
  const { adapters } = await renderExport({ voiceAttachments: [buildVoiceAttachment({ transcript: 'It cut in.' })] });
  apiMock.reset();
  apiMock.onAny().networkError();

  await userEvent.press(screen.getByRole('switch', { name: 'Verification link' }));

  expect((await shareFile(adapters, 'Share PDF')).text).toContain('It cut in.');
});

test('a photo that is still queued follows the uploaded ones', async () => {
  const { account, adapters } = await renderExport({ photos: [uploadedPhoto] });

  await act(async () =>
    enqueueMedia(account, 'report-1', { photos: [await storeLocalPhoto(account)], voiceNoteIds: [] }),
  );

  expect((await shareFile(adapters, 'Share PDF')).text).toContain('photo-2.jpg · Not yet uploaded');
});

test('a deleted report says so', async () => {
  await renderApp();
  apiMock.onGet('/reports/report-1').reply(404, { code: 'not_found' });

  await openScreen('ReportExport', { reportId: 'report-1' });

  expect(await screen.findByText('This report was deleted')).toBeOnTheScreen();
});

describe('typed details', () => {
  test("the reporter's name is printed and never sent", async () => {
    const { adapters } = await renderExport();

    await userEvent.paste(screen.getByLabelText('Full name'), 'Test Rider');

    expect((await shareFile(adapters, 'Share PDF')).text).toContain('Test Rider');
    expect(JSON.stringify(apiMock.history)).not.toContain('Test Rider');
  });

  test("the reporter's details survive a restart, and those of the incident do not", async () => {
    const { adapters } = await renderExport();
    await userEvent.paste(screen.getByLabelText('Street or landmark'), 'By the bridge');
    await userEvent.paste(screen.getByLabelText('Phone'), '030 23125000');

    screen.unmount();
    await launchApp(adapters);
    await openExport();

    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('030 23125000');
    expect(screen.getByLabelText('Street or landmark')).toHaveDisplayValue('');
  });

  test('leaving asks before text that was not exported is lost', async () => {
    await renderExport();
    await userEvent.paste(screen.getByLabelText('Description of the driver'), 'Grey cap');

    await pressButton('Back');

    expect(await screen.findByText('Leave without a PDF?')).toBeOnTheScreen();
  });

  test('leaving does not ask after the export', async () => {
    const { adapters } = await renderExport();
    await userEvent.paste(screen.getByLabelText('Description of the driver'), 'Grey cap');
    await shareFile(adapters, 'Share PDF');

    await pressButton('Back');

    expect(await screen.findByText('My reports')).toBeOnTheScreen();
  });

  test('a plate that this phone knows is printed without being asked for', async () => {
    const { account, adapters } = await renderExport({ hasPlate: true, plateVersion: 1 });

    await act(() => account.plates.saveRecord({ id: 'report-1', plate: 'b-ab 123', plateVersion: 1 }));

    expect(screen.queryByLabelText('Licence plate')).not.toBeOnTheScreen();
    expect((await shareFile(adapters, 'Share PDF')).text).toContain('B-AB 123');
  });

  test('a plate from another phone can be typed again', async () => {
    const { adapters } = await renderExport({ hasPlate: true });

    await userEvent.paste(screen.getByLabelText('Licence plate'), 'TÜ-AB 123');

    expect((await shareFile(adapters, 'Share PDF')).text).toContain('TÜ-AB 123');
  });

  test('an invalid plate stops the export', async () => {
    const { adapters } = await renderExport({ hasPlate: true });
    await userEvent.paste(screen.getByLabelText('Licence plate'), 'B');

    await pressButton('Share PDF');

    expect(await screen.findByRole('alert')).toHaveTextContent('A plate has 2 to 10 letters or digits');
    expect(adapters.documents.printedHtml).toEqual([]);
  });
});

describe('files', () => {
  test("a photo is shared with the server's bytes", async () => {
    const { adapters } = await renderExport({ photos: [uploadedPhoto] });

    expect(await shareFile(adapters, /Photo 1/)).toMatchObject({
      name: 'Sightline-270106-7K2QM-photo-1.jpg',
      text: PHOTO_CONTENT,
    });
  });

  test("a witness's photo is shared under the witness's number", async () => {
    const offer = buildReceivedOffer({ witnessNumber: 2, photos: [uploadedPhoto] });
    apiMock.onGet('/reports/report-1/offers').reply(200, buildPage([offer]));
    const { adapters } = await renderExport({ offerCount: 1 });

    expect(await shareFile(adapters, /Exhibit W2\.1/)).toMatchObject({
      name: 'Sightline-270106-7K2QM-witness-2-photo-1.jpg',
      text: PHOTO_CONTENT,
    });
  });

  test('a recording is shared decrypted', async () => {
    const { account, adapters } = await renderApp();
    const server = connectReportServer(adapters);
    adapters.audioCompressor.shouldFail = true;
    const note = await act(() => storeVoiceNote(account));
    await act(() => uploadVoiceNote(account, { noteId: note.id, reportId: 'report-1' }));
    await openExport({ voiceAttachments: server.listAttachments() });

    const file = await shareFile(adapters, /Recording 1/);

    expect(file).toMatchObject({ name: 'Sightline-270106-7K2QM-audio-1.wav', mimeType: 'audio/wav' });
    expect(file.content).toEqual(await adapters.files.readBytes(note.audio.path));
  });

  test('a recording without its key cannot be shared', async () => {
    await renderExport({ voiceAttachments: [buildVoiceAttachment()] });

    expect(await screen.findByText('Unreadable on this device')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Recording 1/ })).not.toBeOnTheScreen();
  });
});

describe('verification link', () => {
  test('creating it copies its address', async () => {
    const { adapters } = await renderExport();

    await pressButton('Create link');

    expect(await screen.findByText('Link is active')).toBeOnTheScreen();
    expect(adapters.clipboard.text).toBe(VERIFICATION_URL);
  });

  test('the next PDF does not create a revoked link again', async () => {
    const { adapters } = await renderExport({ hasVerificationLink: true });
    await pressButton('Revoke');
    await pressButton('Revoke link');
    await screen.findByRole('button', { name: 'Create link' });

    await shareFile(adapters, 'Share PDF');

    expect(apiMock.history.post).toEqual([]);
  });
});

describe('pending draft', () => {
  async function renderDraftExport() {
    const { account, adapters } = await renderApp();
    await act(async () => {
      adapters.network.setConnected(false);
      const note = await storeVoiceNote(account, { transcript: 'It cut in.' });
      await queueDraft(account, 'draft-1', {
        plate: 'B-AB 123',
        photos: [await storeLocalPhoto(account)],
        voiceNoteIds: [note.id],
      });
    });
    await openScreen('ReportExport', { draftId: 'draft-1' });
    apiMock.reset();
    apiMock.onAny().networkError();
    return adapters;
  }

  test('it exports offline with its media, marked as not yet uploaded', async () => {
    const adapters = await renderDraftExport();

    const { text } = await shareFile(adapters, 'Share PDF');

    expect(text).toMatch(/had not been uploaded.*B-AB 123.*Van overtook me.*Exhibit 1.*It cut in\./s);
  });

  test('sharing its photo leaves the file for the upload', async () => {
    const adapters = await renderDraftExport();

    const { text } = await shareFile(adapters, /Photo 1/);

    expect(await adapters.files.readText('document/user-1/photos/1.jpg')).toBe(text);
  });

  test('it becomes the uploaded report without losing typed text', async () => {
    const { account } = await renderApp();
    await act(() => queueDraft(account));
    await openScreen('ReportExport', { draftId: 'draft-1' });
    await userEvent.paste(screen.getByLabelText('Street or landmark'), 'By the bridge');
    apiMock.onPost('/reports').reply(201, buildReport());
    apiMock.onGet('/reports/report-1').reply(200, buildReport());

    await act(() => account.uploadQueue.processQueue());

    expect(await screen.findByText('270106-7K2QM')).toBeOnTheScreen();
    expect(screen.getByLabelText('Street or landmark')).toHaveDisplayValue('By the bridge');
  });
});
