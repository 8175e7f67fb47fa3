import { createVoicePlayer } from '../../../src/services/voice/player';
import { uploadVoiceNote } from '../../../src/services/voice/upload';
import { connectReportServer } from '../../support/reportServer';
import { createSignedInServices } from '../../support/signedInServices';
import { listCacheFiles, storeVoiceNote } from '../../support/voiceNotes';

let adapters, attachment, player;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const { account } = await createSignedInServices();
  adapters = account.adapters;
  const server = connectReportServer(adapters);
  await storeVoiceNote(account);
  await uploadVoiceNote(account, { noteId: 'note-1', reportId: 'report-1' });
  [attachment] = server.listAttachments();
  player = createVoicePlayer(account, jest.fn());
});

test('a stop during the download plays nothing and leaves no temporary file', async () => {
  const start = player.togglePlayback(attachment);

  player.stopPlayback();
  await start;

  expect([adapters.audioPlayer.playbacks, listCacheFiles(adapters)]).toEqual([[], []]);
});

test('a double tap starts one playback', async () => {
  await Promise.all([player.togglePlayback(attachment), player.togglePlayback(attachment)]);

  expect(adapters.audioPlayer.playbacks).toMatchObject([{ isReleased: false }]);
});

test('a failed start of the audio player leaves no temporary file', async () => {
  jest.spyOn(adapters.audioPlayer, 'startPlayback').mockRejectedValue(new Error('The audio session is in use'));

  await player.togglePlayback(attachment);

  expect(listCacheFiles(adapters)).toEqual([]);
});
