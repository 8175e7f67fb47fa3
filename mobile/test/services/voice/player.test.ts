import { createVoicePlayer } from '../../../src/services/voice/player';
import { uploadVoiceNote } from '../../../src/services/voice/upload';
import { createSignedInServices } from '../../support/signedInServices';
import { listCacheFiles, mockVoiceApi, storeVoiceNote } from '../../support/voiceNotes';

let adapters, attachment, player;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const { account } = await createSignedInServices();
  adapters = account.adapters;
  const records = mockVoiceApi(adapters);
  await storeVoiceNote(account);
  await uploadVoiceNote(account, { noteId: 'note-1', reportId: 'report-1' });
  attachment = records[0].attachment;
  player = createVoicePlayer(account);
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

  await expect(player.togglePlayback(attachment)).rejects.toThrow('The audio session is in use');

  expect(listCacheFiles(adapters)).toEqual([]);
});
