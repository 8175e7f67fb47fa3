import { contentByUri, createFile, resetFileSystem } from './mocks/fileSystem';
import { files } from '../../src/adapters/native/files';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/fileSystem'));

beforeEach(resetFileSystem);

test.each([
  ['document/voice/a.wav', 'file:///app/Documents/voice/a.wav'],
  ['cache/a.pdf', 'file:///app/Caches/a.pdf'],
])('%s resolves to %s', (path, expectedUri) => {
  expect(files.getUri(path)).toBe(expectedUri);
});

test('a write creates missing parent directories', async () => {
  await files.writeFile('document/user/voice/a.txt', 'Łódź');

  expect(await files.readText('document/user/voice/a.txt')).toBe('Łódź');
});

test('written bytes are readable as bytes and as base64', async () => {
  await files.writeFile('cache/a.bin', Uint8Array.of(0, 255, 16));

  expect(await files.readBytes('cache/a.bin')).toEqual(Uint8Array.of(0, 255, 16));
  expect(await files.readBase64('cache/a.bin')).toBe('AP8Q');
});

test('an import leaves no source file', async () => {
  await files.writeFile('cache/source.jpg', 'photo');

  await files.importFile('file:///app/Caches/source.jpg', 'document/photos/a.jpg');

  expect([...contentByUri.keys()]).toEqual(['file:///app/Documents/photos/a.jpg']);
});

test('an import replaces an existing file', async () => {
  await files.writeFile('cache/source.pdf', 'new');
  await files.writeFile('cache/report.pdf', 'old');

  await files.importFile('file:///app/Caches/source.pdf', 'cache/report.pdf');

  expect(await files.readText('cache/report.pdf')).toBe('new');
});

test('the size distinguishes an empty file from a missing one', async () => {
  await files.writeFile('cache/empty', '');

  expect(await files.getSize('cache/empty')).toBe(0);
  expect(await files.getSize('cache/missing')).toBeNull();
});

test('deleteFile removes the file', async () => {
  await files.writeFile('cache/a.wav', 'audio');

  await files.deleteFile('cache/a.wav');

  expect(contentByUri.size).toBe(0);
});

test('deleteDirectory removes only its own descendants', async () => {
  await files.writeFile('document/user-1/voice/a.wav', 'audio');
  await files.writeFile('document/user-2/voice/a.wav', 'audio');

  await files.deleteDirectory('document/user-1');

  expect([...contentByUri.keys()]).toEqual(['file:///app/Documents/user-2/voice/a.wav']);
});

test.each(['deleteFile', 'deleteDirectory'])('%s accepts a missing path', async (methodName) => {
  await expect(files[methodName]('cache/missing')).resolves.toBeUndefined();
});

describe('deleteTemporaryFiles', () => {
  test.each([
    'Caches/ImagePicker/a.heic',
    'Caches/ImageManipulator/a.jpg',
    'Caches/Print/a.pdf',
    'Caches/uploads/a.jpg',
    'Caches/Audio/recording-a.m4a',
    'Caches/ExpoAudio/recording-a.m4a',
    'Caches/recording_a.wav',
    'Caches/temp_a.pcm',
    'Caches/a.mp3',
    'tmp/a.m4a',
  ])('deletes %s', async (relativePath) => {
    createFile(`file:///app/${relativePath}`);

    await files.deleteTemporaryFiles();

    expect(contentByUri.size).toBe(0);
  });

  test.each(['Caches/ExponentAsset-a.otf', 'Documents/user-1/voice/a/recording.wav'])(
    'keeps %s',
    async (relativePath) => {
      createFile(`file:///app/${relativePath}`);

      await files.deleteTemporaryFiles();

      expect(contentByUri.size).toBe(1);
    },
  );
});
