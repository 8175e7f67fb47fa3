import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { Buffer, createCipheriv, createDecipheriv } from 'react-native-quick-crypto';

import type { Cryptography } from '../cryptography';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTE_COUNT = 16;

/** Returns a plain `Uint8Array`: Expo modules identify a typed array by its constructor's name and refuse a `Buffer`. */
function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const { buffer, byteOffset, length } = Buffer.concat(chunks);
  return new Uint8Array(buffer, byteOffset, length);
}

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  // The synchronous `getRandomBytes` can fall back to `Math.random` in development.
  getRandomBytes: getRandomBytesAsync,

  async encryptAesGcm(plaintext, { key, iv, additionalData }) {
    const cipher = createCipheriv(ALGORITHM, key, iv);
    cipher.setAAD(Buffer.from(additionalData));
    return concatenateBytes([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },

  async decryptAesGcm(ciphertext, { key, iv, additionalData }) {
    // OpenSSL would verify a shorter input as a truncated tag.
    if (ciphertext.length < TAG_BYTE_COUNT) {
      throw new Error(`ciphertext has ${ciphertext.length} bytes, expected at least ${TAG_BYTE_COUNT}`);
    }
    const decipher = createDecipheriv(ALGORITHM, key, iv);
    decipher.setAAD(Buffer.from(additionalData));
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(-TAG_BYTE_COUNT)));
    return concatenateBytes([decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT)), decipher.final()]);
  },
};
