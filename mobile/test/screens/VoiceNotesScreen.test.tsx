import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../support/pressButton';
import { openScreen, renderApp } from '../support/renderApp';
import { storeVoiceNote } from '../support/voiceNotes';

const OLDER_NOTE = { id: 'note-2', createdAt: '2027-01-08T17:42:00+01:00', transcript: 'A bus ran the red light.' };

async function openVoiceNotes(...notes) {
  const app = await renderApp();
  await act(() => Promise.all(notes.map((overrides) => storeVoiceNote(app.account, overrides))));
  await openScreen('Tabs', { screen: 'VoiceNotes' });
  return app;
}

test('the empty state starts a recording', async () => {
  await openVoiceNotes();
  expect(screen.getByText('No voice notes yet')).toBeOnTheScreen();

  await pressButton('Record a note');

  expect(screen.getByText('Tap to stop and save')).toBeOnTheScreen();
});

test("shows a note's duration and transcript", async () => {
  await openVoiceNotes({ ...OLDER_NOTE, durationSec: 125 });

  expect(await screen.findByText('2:05')).toBeOnTheScreen();
  expect(screen.getByText('A bus ran the red light.')).toBeOnTheScreen();
});

test('lists the newest note first', async () => {
  await openVoiceNotes(OLDER_NOTE, {});

  const headings = await screen.findAllByRole('heading', { name: /\d:\d/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['Today, 08:14', 'Yesterday, 17:42']);
});

test('a long transcript expands on a tap', async () => {
  const transcript = 'Far too close. '.repeat(20).trim();
  await openVoiceNotes({ transcript });
  expect(await screen.findByText(transcript)).toHaveProp('numberOfLines', 2);

  await pressButton(transcript);

  expect(screen.getByText(transcript).props.numberOfLines).toBeUndefined();
});

test('copies the transcript', async () => {
  const { adapters } = await openVoiceNotes(OLDER_NOTE);

  await pressButton('Copy transcript');

  expect(adapters.clipboard.text).toBe('A bus ran the red light.');
});

test('a note without audio starts a report with its transcript', async () => {
  await openVoiceNotes({ ...OLDER_NOTE, audio: null });

  await pressButton('New report');

  expect(await screen.findByDisplayValue('A bus ran the red light.')).toBeOnTheScreen();
});

test('another account on the same phone sees none of the notes', async () => {
  const { adapters } = await openVoiceNotes({});
  screen.unmount();

  await renderApp({ adapters, userId: 'user-2' });
  await openScreen('Tabs', { screen: 'VoiceNotes' });

  expect(screen.getByText('No voice notes yet')).toBeOnTheScreen();
});

describe('playback', () => {
  test('shows the position', async () => {
    const { adapters } = await openVoiceNotes({});
    await pressButton(/^Play/);

    act(() => adapters.audioPlayer.playbacks[0].emitStatus({ positionSec: 7.4 }));

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  test('resumes after a pause instead of starting again', async () => {
    const { adapters } = await openVoiceNotes({});
    await pressButton(/^Play/);

    await pressButton(/^Pause/);
    await pressButton(/^Play/);

    expect(adapters.audioPlayer.playbacks).toMatchObject([{ status: { state: 'playing' } }]);
  });

  test('a second note stops the first', async () => {
    const { adapters } = await openVoiceNotes({}, OLDER_NOTE);
    await pressButton(/^Play.*Today/);

    await pressButton(/^Play.*Yesterday/);

    expect(adapters.audioPlayer.playbacks.map(({ isReleased }) => isReleased)).toEqual([true, false]);
  });

  test('stops when the screen is left', async () => {
    const { adapters } = await openVoiceNotes({});
    await pressButton(/^Play/);

    await openScreen('Tabs', { screen: 'Home' });

    expect(adapters.audioPlayer.playbacks[0].isReleased).toBe(true);
  });

  test('a file that cannot be decoded shows an error', async () => {
    const { adapters } = await openVoiceNotes({});
    await pressButton(/^Play/);

    act(() => adapters.audioPlayer.playbacks[0].emitStatus({ state: 'failed' }));

    expect(screen.getByText('This recording could not be played.')).toBeOnTheScreen();
  });

  test('a note that has finished can be played again', async () => {
    const { adapters } = await openVoiceNotes({});
    await pressButton(/^Play/);
    act(() => adapters.audioPlayer.playbacks[0].emitStatus({ state: 'finished' }));

    await pressButton(/^Play/);

    expect(adapters.audioPlayer.playbacks).toHaveLength(2);
  });
});

describe('deleting', () => {
  test('removes the note and its file after a confirmation', async () => {
    const { adapters, account } = await openVoiceNotes({});
    const { path } = account.voiceNotes.getState()['note-1'].audio;
    await pressButton('Delete voice note');
    expect(screen.getByText(/exist only on this phone/)).toBeOnTheScreen();

    await pressButton('Delete');

    expect(await screen.findByText('No voice notes yet')).toBeOnTheScreen();
    expect(adapters.files.contents.has(path)).toBe(false);
  });

  test('stops the playback of that note', async () => {
    const { adapters } = await openVoiceNotes({});
    await pressButton(/^Play/);

    await pressButton('Delete voice note');
    await pressButton('Delete');

    expect(adapters.audioPlayer.playbacks[0].isReleased).toBe(true);
  });

  test('says that the report keeps an attached note', async () => {
    await openVoiceNotes({ attachedReportId: 'report-1' });

    await pressButton('Delete voice note');

    expect(screen.getByText(/The report keeps its encrypted copy/)).toBeOnTheScreen();
  });
});
