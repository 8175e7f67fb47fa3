import { createFakeAdapters } from '@sightline/fakes';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import * as textModule from '../../src/components/ui/Text';
import * as waveformModule from '../../src/components/voice/Waveform';
import { pressButton } from '../support/pressButton';
import { getCurrentRoute, openScreen, renderApp } from '../support/renderApp';
import { storeVoiceNote } from '../support/voiceNotes';

const TRANSCRIPT = 'A white van passed far too close.';

let adapters, account;

beforeEach(() => {
  adapters = createFakeAdapters();
});

const listNotes = () => Object.values(account.voiceNotes.getState());
const getDraftValues = () => Object.values(account.drafts.getState())[0].values;
const advanceSeconds = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

function emitResult(transcript, isFinal = true) {
  act(() => adapters.speechRecognizer.emitEvent({ type: 'result', transcript, isFinal }));
}

async function openFromHome() {
  ({ account } = await renderApp({ adapters }));
  await openScreen('Dictate');
}

async function openForm() {
  ({ account } = await renderApp({ adapters }));
  await pressButton('Record incident');
}

async function dictateAndStop(transcript = TRANSCRIPT) {
  emitResult(transcript);
  await advanceSeconds(4);
  await pressButton('Stop and save');
}

describe('while recording', () => {
  test('shows the elapsed time without a further tap', async () => {
    await openFromHome();

    await advanceSeconds(42);

    expect(screen.getByRole('timer')).toHaveTextContent('0:42of 10:00');
  });

  test('counts down the last 30 seconds', async () => {
    await openFromHome();

    jest.setSystemTime(Date.now() + 579_000);
    await advanceSeconds(1);

    expect(screen.getByText('0:20 left')).toBeOnTheScreen();
  });

  test('shows final and interim text together', async () => {
    await openFromHome();

    emitResult(TRANSCRIPT);
    emitResult('Then it', false);

    expect(screen.getByText(`${TRANSCRIPT} Then it`)).toBeOnTheScreen();
  });

  test('a transcript update re-renders only the transcript', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    const renderWaveform = jest.spyOn(waveformModule, 'Waveform');
    await openFromHome();
    await advanceSeconds(1);
    jest.clearAllMocks();

    emitResult('A white', false);

    expect(renderText.mock.calls.map(([props]) => props.variant)).toEqual(['sectionLabel', 'transcript', 'transcript']);
    expect(renderWaveform).not.toHaveBeenCalled();
  });

  test('closing the screen saves the note and says so', async () => {
    await openFromHome();
    await advanceSeconds(4);

    await pressButton('Close');

    expect(await screen.findByText('Voice note saved')).toBeOnTheScreen();
    expect(listNotes()).toMatchObject([{ durationSec: 4, audio: { format: 'wav' } }]);
  });

  test('does not continue under the sign-in screen after the session has expired', async () => {
    const { services } = await renderApp({ adapters });
    await openScreen('Dictate');
    await advanceSeconds(4);

    await act(async () => services.session.expireToken('token-of-user-1'));

    expect(await screen.findByText('Voice note saved')).toBeOnTheScreen();
    expect(adapters.speechRecognizer.activeRecognition).toBeNull();
  });

  test('the hardware back button saves the note', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openFromHome();
    await advanceSeconds(4);

    await act(async () => addEventListener.mock.calls.findLast(([, handleBackPress]) => handleBackPress()));

    await waitFor(() => expect(listNotes()).toMatchObject([{ durationSec: 4 }]));
  });
});

describe('after stopping', () => {
  test('an interruption is explained, above the transcript', async () => {
    await openFromHome();
    emitResult(TRANSCRIPT);

    await act(async () => adapters.lifecycle.setForeground(false));

    expect(await screen.findByText(/The recording was interrupted/)).toBeOnTheScreen();
    expect(screen.getByText(TRANSCRIPT)).toBeOnTheScreen();
  });

  test('keeping the note starts no report', async () => {
    await openFromHome();
    await dictateAndStop();

    await pressButton('Keep for later');

    expect(getCurrentRoute().name).toBe('Home');
    expect([listNotes().length, account.drafts.getState()]).toEqual([1, {}]);
  });

  test("starts a report with the transcript, at the recording's time, and without the recording", async () => {
    await openFromHome();
    await dictateAndStop();
    jest.setSystemTime(Date.now() + 120_000);

    await pressButton('Start a report');

    expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
    expect(getDraftValues()).toMatchObject({ occurredAt: '2027-01-09T12:00:00+01:00', voiceNoteIds: [] });
  });

  test('attaches the recording when the user chooses that', async () => {
    await openFromHome();
    await dictateAndStop();

    fireEvent.press(screen.getByRole('switch', { name: 'Attach the recording too' }));
    await pressButton('Start a report');

    expect(getDraftValues().voiceNoteIds).toEqual([listNotes()[0].id]);
  });

  test('appends the transcript to the description of the open form', async () => {
    await openForm();
    fireEvent.changeText(screen.getByLabelText('What happened?'), 'On the bridge.');
    await pressButton('Dictate');
    await dictateAndStop();

    await pressButton('Insert into description');

    expect(await screen.findByDisplayValue(`On the bridge. ${TRANSCRIPT}`)).toBeOnTheScreen();
  });

  test('a transcript longer than a description is announced and inserted whole', async () => {
    const longTranscript = `${'Far too close. '.repeat(300)}The end.`;
    await openForm();
    await pressButton('Dictate');
    await dictateAndStop(longTranscript);
    expect(screen.getByText(/longer than a description can be/)).toBeOnTheScreen();

    await pressButton('Insert into description');

    expect(await screen.findByDisplayValue(longTranscript)).toBeOnTheScreen();
  });

  test('a form with three notes takes no fourth recording', async () => {
    await openForm();
    for (const id of ['note-1', 'note-2', 'note-3']) {
      await act(() => storeVoiceNote(account, { id }));
      await pressButton('Attach voice note');
      await pressButton(/· 0:42/);
    }
    await pressButton('Dictate');

    await dictateAndStop();

    expect(screen.getByRole('switch', { name: 'Attach the recording too' })).toBeDisabled();
  });

  test('the note can be deleted at once', async () => {
    await openFromHome();
    await dictateAndStop();

    await pressButton('Delete voice note');
    await pressButton('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Home'));
    expect(listNotes()).toEqual([]);
  });
});

describe('without on-device recognition', () => {
  test('says why there is no transcript', async () => {
    adapters.speechRecognizer.availability = 'unsupported';

    await openFromHome();

    expect(screen.getByText(/we never send your voice to a speech service/)).toBeOnTheScreen();
  });

  test('starts a report with the recording attached', async () => {
    adapters.speechRecognizer.availability = 'unsupported';
    await openFromHome();
    await dictateAndStop();

    await pressButton('Start a report');

    expect(getDraftValues().voiceNoteIds).toEqual([listNotes()[0].id]);
  });

  test('offers a missing model after the recording', async () => {
    adapters.speechRecognizer.availability = 'model_missing';
    await openFromHome();
    await dictateAndStop();

    await pressButton('Download model');

    await waitFor(() => expect(screen.queryByText('Download model')).toBeNull());
    expect(adapters.speechRecognizer.downloadedModels).toEqual(['en-GB']);
  });
});

describe('without the microphone', () => {
  test('a denied permission links to the system settings', async () => {
    adapters.permissions.statuses.microphone = 'denied';
    await openFromHome();

    await pressButton('Open settings');

    expect(adapters.linking.openedSettingsCount).toBe(1);
  });

  test('the user can type a report instead', async () => {
    adapters.permissions.statuses.microphone = 'denied';
    await openFromHome();

    await pressButton('Type instead');

    expect(getCurrentRoute().name).toBe('NewReport');
  });

  test('recording can start after the permission was granted in the settings', async () => {
    adapters.permissions.statuses.microphone = 'denied';
    await openFromHome();
    await act(async () => adapters.lifecycle.setForeground(false));
    adapters.permissions.statuses.microphone = 'granted';
    await act(async () => adapters.lifecycle.setForeground(true));

    await pressButton('Start recording');

    expect(screen.getByText('Tap to stop and save')).toBeOnTheScreen();
  });

  test('a microphone that was busy can be tried again', async () => {
    adapters.speechRecognizer.availability = 'unsupported';
    jest.spyOn(adapters.audioRecorder, 'startRecording').mockRejectedValueOnce(new Error('The microphone is in use'));
    await openFromHome();
    expect(screen.getByText('The microphone is busy')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(adapters.audioRecorder.isRecording()).toBe(true);
  });
});
