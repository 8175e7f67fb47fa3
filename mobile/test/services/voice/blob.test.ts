import { Buffer } from 'node:buffer';

import { createFakeAdapters } from '@sightline/fakes';

import vectors from './blobVersion1.json';
import { decryptAudio, encryptAudio, UnreadableRecordingError } from '../../../src/services/voice/blob';

const { cryptography } = createFakeAdapters();
const decodeHex = (text) => Uint8Array.from(Buffer.from(text, 'hex'));
const encodeHex = (bytes) => Buffer.from(bytes).toString('hex');
const key = decodeHex(vectors[0].keyHex);

test.each(vectors)('decrypts the version 1 vector of $format', async ({ format, keyHex, plaintextHex, blobHex }) => {
  const audio = await decryptAudio(cryptography, decodeHex(blobHex), decodeHex(keyHex));

  expect([audio.format, encodeHex(audio.bytes)]).toEqual([format, plaintextHex]);
});

test.each(vectors)('writes the version 1 vector of $format', async ({ format, keyHex, plaintextHex, blobHex }) => {
  const getRandomBytes = async () => decodeHex(blobHex).slice(2, 14);
  const audio = { format, bytes: decodeHex(plaintextHex) };

  const blob = await encryptAudio({ ...cryptography, getRandomBytes }, audio, decodeHex(keyHex));

  expect(encodeHex(blob)).toBe(blobHex);
});

test('uses a new IV each time the same key encrypts', async () => {
  const audio = { format: 'm4a', bytes: Uint8Array.of(1, 2, 3) };

  const firstBlob = await encryptAudio(cryptography, audio, key);
  const secondBlob = await encryptAudio(cryptography, audio, key);

  expect(firstBlob.slice(2, 14)).not.toEqual(secondBlob.slice(2, 14));
});

test('refuses another key', async () => {
  const decryption = decryptAudio(cryptography, decodeHex(vectors[0].blobHex), new Uint8Array(32));

  await expect(decryption).rejects.toThrow(UnreadableRecordingError);
});

test('refuses a blob in which any byte was changed', async () => {
  const blob = decodeHex(vectors[0].blobHex);

  for (const changedIndex of blob.keys()) {
    const changedBlob = blob.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte));
    await expect(decryptAudio(cryptography, changedBlob, key)).rejects.toThrow(UnreadableRecordingError);
  }
});

test.each([0, 1, 14, 29, 49])('refuses a blob truncated to %i bytes', async (byteCount) => {
  const blob = decodeHex(vectors[0].blobHex).slice(0, byteCount);

  await expect(decryptAudio(cryptography, blob, key)).rejects.toThrow(UnreadableRecordingError);
});
