import { createWav } from '@sightline/fakes';

import { deleteVoiceNote } from '../../../src/services/voice/deletion';
import { createDictation } from '../../../src/services/voice/dictation';
import { createSignedInServices } from '../../support/signedInServices';
import { reloadAccount } from '../../support/voiceNotes';

let adapters, recognizer, account, dictation, onSave;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00+01:00') });
  ({ adapters, account } = await createSignedInServices());
  recognizer = adapters.speechRecognizer;
  onSave = jest.fn();
  dictation = createDictation(account, onSave);
});

afterEach(() => jest.clearAllTimers());

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const getPhase = () => dictation.store.getState().phase;
const listNotes = () => Object.values(account.voiceNotes.getState());

async function dictateForSeconds(seconds) {
  await dictation.start();
  recognizer.emitEvent({ type: 'result', transcript: 'A white van', isFinal: false });
  await advanceSeconds(seconds);
}

describe('saving', () => {
  test('stores the audio among the documents, with the start time, the duration and the transcript', async () => {
    await dictateForSeconds(12);

    await dictation.stop('user');

    const [note] = listNotes();
    expect(note).toMatchObject({ createdAt: '2027-01-09T12:00:00+01:00', durationSec: 12, transcript: 'A white van' });
    expect([...adapters.files.contents.keys()]).toEqual([note.audio.path]);
    expect(note.audio.path).toMatch(/^document\/user-1\/.+\.wav$/);
  });

  test('a call at 40 seconds leaves a 40-second note with its transcript', async () => {
    await dictateForSeconds(40);

    recognizer.emitEvent({ type: 'error', code: 'interrupted' });
    await advanceSeconds(2);
    recognizer.finishRecognition();
    await advanceSeconds(0);

    expect(listNotes()).toMatchObject([{ durationSec: 40, transcript: 'A white van', audio: { format: 'wav' } }]);
  });

  test('leaving the foreground stops and saves', async () => {
    await dictateForSeconds(8);

    adapters.lifecycle.setForeground(false);
    await advanceSeconds(30);

    expect(getPhase()).toMatchObject({ stopReason: 'interruption', note: { durationSec: 8 } });
  });

  test('stops at 10 minutes', async () => {
    await dictateForSeconds(610);

    expect(getPhase()).toMatchObject({ stopReason: 'time_limit', note: { durationSec: 600 } });
  });

  test('uses a final result that arrives after the stop', async () => {
    recognizer.finishesOnStop = false;
    await dictateForSeconds(4);

    const stop = dictation.stop('user');
    await advanceSeconds(1);
    recognizer.emitEvent({ type: 'result', transcript: 'A white van passed.', isFinal: true });
    recognizer.finishRecognition();
    await stop;

    expect(listNotes()).toMatchObject([{ transcript: 'A white van passed.' }]);
  });

  test('saves once when Android answers the stop with an error and repeated end events', async () => {
    recognizer.finishesOnStop = false;
    await dictateForSeconds(4);

    const stop = dictation.stop('user');
    await advanceSeconds(0);
    recognizer.emitEvent({ type: 'error', code: 'client' });
    recognizer.finishRecognition();
    recognizer.emitEvent({ type: 'audio_end', uri: null });
    recognizer.emitEvent({ type: 'end' });
    await stop;

    expect(getPhase()).toMatchObject({ stopReason: 'user', note: { audio: { format: 'wav' } } });
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('keeps the transcript when the recognizer never delivers its file', async () => {
    recognizer.finishesOnStop = false;
    await dictateForSeconds(4);

    void dictation.stop('user');
    await advanceSeconds(16);

    expect(getPhase()).toMatchObject({ name: 'saved', note: { transcript: 'A white van', audio: null } });
  });

  test('reports a failed storage write, and keeps the note usable', async () => {
    jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full'));
    await dictateForSeconds(6);

    await dictation.stop('user');

    expect(onSave).toHaveBeenCalledWith(false);
    expect(listNotes()).toMatchObject([{ audio: { format: 'wav' } }]);
  });

  test('keeps nothing of less than a second without words', async () => {
    await dictation.start();

    await dictation.stop('user');

    expect([listNotes().length, adapters.files.contents.size]).toEqual([0, 0]);
  });
});

describe('after a termination', () => {
  async function restartAccount() {
    // Clearing the fake timers also resets their clock.
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
    account = await reloadAccount(adapters);
  }

  test('the running dictation is a note with its audio and its transcript', async () => {
    await dictateForSeconds(40);

    await restartAccount();

    const [note] = listNotes();
    expect(note).toMatchObject({ durationSec: 40, transcript: 'A white van' });
    expect(await adapters.files.getSize(note.audio.path)).toBe(createWav(40).length);
  });

  test('the transcript is kept when the audio cannot be recovered', async () => {
    jest.spyOn(recognizer, 'recoverAudio').mockRejectedValue(new Error('The disk is full'));
    await dictateForSeconds(6);

    await restartAccount();

    expect(listNotes()).toMatchObject([{ transcript: 'A white van', audio: null }]);
  });

  test('an unfinished recording without a transcript leaves no note', async () => {
    recognizer.availability = 'unsupported';
    await dictateForSeconds(6);

    await restartAccount();

    expect(listNotes()).toEqual([]);
  });

  test('a note that was deleted does not return', async () => {
    await dictateForSeconds(6);
    await dictation.stop('user');
    await deleteVoiceNote(account, listNotes()[0].id);

    await restartAccount();

    expect(listNotes()).toEqual([]);
  });

  test('a full storage does not prevent the recovery', async () => {
    await dictateForSeconds(6);
    jest.spyOn(adapters.keyValueStore, 'setItem').mockRejectedValue(new Error('The disk is full'));

    await restartAccount();

    expect(listNotes()).toHaveLength(1);
  });
});

describe('starting', () => {
  test('keeps the screen awake only while recording', async () => {
    await dictateForSeconds(2);
    expect(adapters.lifecycle.isScreenKeptAwake()).toBe(true);

    await dictation.stop('user');

    expect(adapters.lifecycle.isScreenKeptAwake()).toBe(false);
  });

  test('a stop during the start leaves the microphone off', async () => {
    await Promise.all([dictation.start(), dictation.stop('interruption')]);

    expect(recognizer.activeRecognition).toBeNull();
  });

  test("waits until the app is back from Android's permission prompt", async () => {
    adapters.lifecycle.setForeground(false);
    void dictation.start();
    await advanceSeconds(1);
    expect(recognizer.activeRecognition).toBeNull();

    adapters.lifecycle.setForeground(true);
    await advanceSeconds(1);

    expect(getPhase().name).toBe('recording');
  });
});

describe('without on-device recognition', () => {
  test.each(['unsupported', 'model_missing', 'hang'])(
    'records without the recognizer when its availability is %s',
    async (availability) => {
      recognizer.availability = availability;
      const startRecognition = jest.spyOn(recognizer, 'startRecognition');
      void dictation.start();
      await advanceSeconds(5);

      await dictation.stop('user');

      expect(startRecognition).not.toHaveBeenCalled();
      expect(listNotes()).toMatchObject([{ transcript: '', audio: { format: 'm4a' } }]);
    },
  );

  test('continues with the plain recorder when the recognizer fails to start', async () => {
    await dictation.start();
    recognizer.emitEvent({ type: 'error', code: 'service-not-allowed' });
    recognizer.finishRecognition();
    await advanceSeconds(5);

    await dictation.stop('user');

    expect([...adapters.files.contents.keys()]).toEqual([expect.stringMatching(/recording\.m4a$/)]);
  });

  test('continues within a second when the failed recognizer emits no end event', async () => {
    await dictation.start();

    recognizer.activeRecognition = null;
    recognizer.emitEvent({ type: 'error', code: 'language-not-supported' });
    await advanceSeconds(1);

    expect(adapters.audioRecorder.isRecording()).toBe(true);
  });

  test('a call at 40 seconds leaves a 40-second note', async () => {
    recognizer.availability = 'unsupported';
    await dictateForSeconds(40);

    adapters.audioRecorder.emitInterruption();
    await advanceSeconds(5);

    expect(listNotes()).toMatchObject([{ durationSec: 40, audio: { format: 'm4a' } }]);
  });
});
