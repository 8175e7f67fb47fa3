// The layout is documented in docs/voice-format.md.
import type { AudioFormat } from '../../adapters/audio';
import type { Cryptography } from '../../adapters/cryptography';

const VERSION = 1;
/** A format's index is its code in stored blobs, so only append to this list. */
const AUDIO_FORMATS: readonly AudioFormat[] = ['wav', 'm4a', 'mp3'];
const IV_OFFSET = 2;
const IV_BYTE_COUNT = 12;
const HEADER_BYTE_COUNT = IV_OFFSET + IV_BYTE_COUNT;

export interface AudioContent {
  bytes: Uint8Array;
  format: AudioFormat;
}

/** This device cannot decrypt the recording, and trying again does not change that. */
export class UnreadableRecordingError extends Error {}

export async function encryptAudio(
  cryptography: Cryptography,
  audio: AudioContent,
  key: Uint8Array,
): Promise<Uint8Array> {
  const iv = await cryptography.getRandomBytes(IV_BYTE_COUNT);
  const header = Uint8Array.of(VERSION, AUDIO_FORMATS.indexOf(audio.format), ...iv);
  const ciphertext = await cryptography.encryptAesGcm(audio.bytes, { key, iv, additionalData: header });
  const blob = new Uint8Array(HEADER_BYTE_COUNT + ciphertext.length);
  blob.set(header);
  blob.set(ciphertext, HEADER_BYTE_COUNT);
  return blob;
}

/** Rejects with `UnreadableRecordingError` unless `blob` is unmodified and was encrypted with `key`. */
export async function decryptAudio(
  cryptography: Cryptography,
  blob: Uint8Array,
  key: Uint8Array,
): Promise<AudioContent> {
  const header = blob.slice(0, HEADER_BYTE_COUNT);
  const [version, formatCode = -1] = header;
  const format = AUDIO_FORMATS[formatCode];
  if (version !== VERSION || !format) {
    throw new UnreadableRecordingError(`Unsupported blob header: version=${version}, formatCode=${formatCode}`);
  }
  try {
    const parameters = { key, iv: header.slice(IV_OFFSET), additionalData: header };
    return { bytes: await cryptography.decryptAesGcm(blob.slice(HEADER_BYTE_COUNT), parameters), format };
  } catch (cause) {
    throw new UnreadableRecordingError('The authentication tag of blob does not verify with key', { cause });
  }
}
