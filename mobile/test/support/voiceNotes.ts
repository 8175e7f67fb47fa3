import { createWav } from '@sightline/fakes';

import { createAppServices } from '../../src/services/appServices';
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
    await account.adapters.files.writeFile(note.audio.path, createWav(1));
  }
  await account.voiceNotes.saveRecord(note);
  return note;
}

export function buildVoiceAttachment(overrides = {}) {
  return {
    id: 'attachment-1',
    reportId: 'report-1',
    idempotencyKey: 'report-1.other-note',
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
export async function reloadAccount(adapters) {
  const { session, waitUntilRestored } = createAppServices(adapters);
  await waitUntilRestored();
  return session.store.getState().account;
}
