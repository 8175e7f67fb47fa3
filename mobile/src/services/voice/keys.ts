import type { AccountData } from '../account';

const KEY_BYTE_COUNT = 32;

export interface VoiceKey {
  /** `voice.<reportId>.<noteId>.<random id>`: the key's name in the secure store, and the server's `encKeyRef`. */
  keyRef: string;
  key: Uint8Array;
}

function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function decodeHex(text: string): Uint8Array {
  return Uint8Array.from(text.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

export function parseNoteId(keyRef: string): string {
  return keyRef.split('.')[2] ?? '';
}

export async function listReportKeyRefs({ storage }: AccountData, reportId: string): Promise<string[]> {
  const secretNames = await storage.secrets.getAllKeys();
  return secretNames.filter((name) => name.startsWith(`voice.${reportId}.`));
}

export async function loadKey({ storage }: AccountData, keyRef: string): Promise<Uint8Array | null> {
  const encodedKey = await storage.secrets.getItem(keyRef);
  return encodedKey ? decodeHex(encodedKey) : null;
}

/** Reuses the key of an earlier attempt, whose blob may be on the server. A new key is stored before it is returned. */
export async function getOrCreateKey(account: AccountData, reportId: string, noteId: string): Promise<VoiceKey> {
  for (const keyRef of await listReportKeyRefs(account, reportId)) {
    const key = parseNoteId(keyRef) === noteId && (await loadKey(account, keyRef));
    if (key) {
      return { keyRef, key };
    }
  }
  const { cryptography } = account.adapters;
  const keyRef = `voice.${reportId}.${noteId}.${cryptography.createUuid()}`;
  const key = await cryptography.getRandomBytes(KEY_BYTE_COUNT);
  await account.storage.secrets.setItem(keyRef, encodeHex(key));
  return { keyRef, key };
}
