import { createWav, RECORDING_FORMAT } from '@sightline/fakes';

import { apiMock } from './apiMock';
import { getNoteDirectoryName } from '../../src/stores/voiceNotes';

/** Stores a note and its WAV file, as a finished dictation does. The file lasts one second whatever `durationSec` is. */
export async function storeVoiceNote(account, { id = 'note-1', ...overrides } = {}) {
  const note = {
    id,
    audio: { path: account.storage.getDocumentPath(`${getNoteDirectoryName(id)}/recording.wav`), format: 'wav' },
    durationSec: 42,
    transcript: 'A white van passed so close that the mirror nearly hit my arm.',
    waveform: [0.2, 0.8, 0.5],
    createdAt: '2027-01-09T08:14:00+01:00',
    attachedReportId: null,
    ...overrides,
  };
  if (note.audio) {
    await account.adapters.files.writeFile(note.audio.path, createWav(1, RECORDING_FORMAT));
  }
  await account.voiceNotes.saveRecord(note);
  return note;
}

/** Answers the voice routes from memory, as the server does. The result holds what it has stored. */
export function mockVoiceApi({ fileTransfer }) {
  const records = [];
  let createdCount = 0;
  const findRecord = (url) => records.find(({ attachment }) => url.endsWith(`/voice/${attachment.id}`));

  fileTransfer.handleUpload = ({ url, headers, content }) => {
    const { pathname, searchParams } = new URL(url);
    const idempotencyKey = headers['Idempotency-Key'];
    let record = records.find((candidate) => candidate.idempotencyKey === idempotencyKey);
    if (!record) {
      createdCount += 1;
      const attachment = buildVoiceAttachment({
        id: `attachment-${createdCount}`,
        reportId: pathname.split('/')[2],
        encKeyRef: searchParams.get('encKeyRef'),
        durationSec: Number(searchParams.get('durationSec')),
        transcript: '',
      });
      record = { idempotencyKey, attachment, blob: content };
      records.push(record);
    }
    return { status: 201, body: JSON.stringify(record.attachment) };
  };
  fileTransfer.handleDownload = ({ url }) => ({ status: 200, content: findRecord(url).blob });
  apiMock
    .onPatch(/^\/voice\//)
    .reply(({ url, data }) => [200, Object.assign(findRecord(url).attachment, JSON.parse(data))]);
  apiMock.onDelete(/^\/voice\//).reply(({ url }) => {
    const index = records.indexOf(findRecord(url));
    if (index === -1) {
      return [404, { code: 'not_found' }];
    }
    records.splice(index, 1);
    return [204];
  });
  return records;
}

export function buildVoiceAttachment(overrides = {}) {
  return {
    id: 'attachment-1',
    reportId: 'report-1',
    encKeyRef: 'voice.report-1.other-note.key-1',
    durationSec: 42,
    transcript: 'It turned right without indicating.',
    createdAt: '2027-01-09T10:00:00Z',
    ...overrides,
  };
}

export function listCacheFiles({ files }) {
  return [...files.contents.keys()].filter((path) => path.startsWith('cache/'));
}

export function listVoiceKeyNames({ secureStore }) {
  return [...secureStore.entries.keys()].filter((name) => name.includes('.voice.'));
}

/** Returns a new account object that holds only what was written to storage, as after a restart. */
export async function reloadAccount(session) {
  const { account, token } = session.store.getState();
  await session.endSession();
  await session.startSession(account.userId, token);
  return session.store.getState().account;
}
