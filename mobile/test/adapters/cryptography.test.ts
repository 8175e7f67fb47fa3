import { cryptography } from '../../src/adapters/native/cryptography';

jest.mock('react-native-quick-crypto', () => ({
  ...jest.requireActual('node:crypto'),
  Buffer: jest.requireActual('node:buffer').Buffer,
}));
// The synchronous `getRandomBytes` is omitted, so that using it fails.
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return { randomUUID, getRandomBytesAsync: async (byteCount) => new Uint8Array(randomBytes(byteCount)) };
});

const PLAINTEXT = new Uint8Array(16);
const PARAMETERS = { key: new Uint8Array(32), iv: new Uint8Array(12), additionalData: new Uint8Array() };

test('encryption matches the AES-256-GCM test vector for a zero key and block', async () => {
  const ciphertext = await cryptography.encryptAesGcm(PLAINTEXT, PARAMETERS);

  expect(Buffer.from(ciphertext).toString('hex')).toBe(
    'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
  );
});

test('decryption reverses encryption', async () => {
  const parameters = { ...PARAMETERS, additionalData: Uint8Array.of(1) };
  const ciphertext = await cryptography.encryptAesGcm(Uint8Array.of(7, 8, 9), parameters);

  expect([...(await cryptography.decryptAesGcm(ciphertext, parameters))]).toEqual([7, 8, 9]);
});

test.each([
  ['key', new Uint8Array(32).fill(1)],
  ['additionalData', Uint8Array.of(2)],
])('decryption rejects a different %s', async (parameterName, value) => {
  const ciphertext = await cryptography.encryptAesGcm(PLAINTEXT, PARAMETERS);

  await expect(cryptography.decryptAesGcm(ciphertext, { ...PARAMETERS, [parameterName]: value })).rejects.toThrow(
    'authenticate',
  );
});

test('decryption rejects a truncated tag', async () => {
  const tag = await cryptography.encryptAesGcm(new Uint8Array(), PARAMETERS);

  await expect(cryptography.decryptAesGcm(tag.subarray(0, 12), PARAMETERS)).rejects.toThrow('has 12 bytes');
});

test('results are plain Uint8Arrays, which native modules accept', async () => {
  const ciphertext = await cryptography.encryptAesGcm(PLAINTEXT, PARAMETERS);
  const plaintext = await cryptography.decryptAesGcm(ciphertext, PARAMETERS);

  expect([ciphertext.constructor.name, plaintext.constructor.name]).toEqual(['Uint8Array', 'Uint8Array']);
});

test('random bytes come from the asynchronous generator', async () => {
  expect(await cryptography.getRandomBytes(32)).toHaveLength(32);
});
