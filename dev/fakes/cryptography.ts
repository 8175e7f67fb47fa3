import type { AesGcmParameters, Cryptography } from '@sightline/mobile/src/adapters/cryptography';

const KEY_BYTE_COUNT = 32;

export function createWebCryptography(): Cryptography {
  return {
    createUuid: () => crypto.randomUUID(),
    getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    encryptAesGcm: (plaintext, parameters) => runAesGcm('encrypt', plaintext, parameters),
    decryptAesGcm: (ciphertext, parameters) => runAesGcm('decrypt', ciphertext, parameters),
  };
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  { key, iv, additionalData }: AesGcmParameters,
): Promise<Uint8Array> {
  if (key.length !== KEY_BYTE_COUNT) {
    throw new Error(`key has ${key.length} bytes; AES-256 needs ${KEY_BYTE_COUNT}`);
  }
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [operation]);
  const algorithm = { name: 'AES-GCM', iv: iv.slice(), additionalData: additionalData.slice() };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, input.slice()));
}
