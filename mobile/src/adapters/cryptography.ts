export interface AesGcmParameters {
  key: Uint8Array;
  iv: Uint8Array;
  additionalData: Uint8Array;
}

export interface Cryptography {
  createUuid(): string;
  getRandomBytes(byteCount: number): Promise<Uint8Array>;
  /** Returns the AES-256-GCM ciphertext followed by its 16-byte authentication tag. */
  encryptAesGcm(plaintext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
  /** Reverses `encryptAesGcm`. Rejects if the authentication tag does not verify. */
  decryptAesGcm(ciphertext: Uint8Array, parameters: AesGcmParameters): Promise<Uint8Array>;
}
