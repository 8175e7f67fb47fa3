import { Platform } from 'react-native';
import { Audio } from 'react-native-compressor';

import { File, resetFileSystem } from './mocks/fileSystem';
import { audioCompressor } from '../../src/adapters/native/audioCompressor';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/fileSystem'));
jest.mock('react-native-compressor', () => ({ Audio: { compress: jest.fn() } }));

const SOURCE_URI = 'file:///app/Documents/note.wav';
const FORMAT = Platform.select({ ios: 'm4a', android: 'mp3' });
const OUTPUT_URI = `file:///app/Caches/output.${FORMAT}`;

beforeEach(() => {
  resetFileSystem();
  new File(SOURCE_URI).write('wav');
  Audio.compress.mockResolvedValue(OUTPUT_URI);
});

test("resolves with the output and the platform's format", async () => {
  new File(OUTPUT_URI).write('compressed');

  expect(await audioCompressor.compressWav(SOURCE_URI)).toEqual({ uri: OUTPUT_URI, format: FORMAT });
});

test('rejects when the library resolves with the source URI', async () => {
  Audio.compress.mockResolvedValue(SOURCE_URI);

  await expect(audioCompressor.compressWav(SOURCE_URI)).rejects.toThrow(`wrote no ${FORMAT} file`);
});

test('rejects when the output is empty', async () => {
  new File(OUTPUT_URI).write('');

  await expect(audioCompressor.compressWav(SOURCE_URI)).rejects.toThrow(`wrote no ${FORMAT} file`);
});
