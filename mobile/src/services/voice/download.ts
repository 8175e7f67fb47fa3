import { decryptAudio, UnreadableRecordingError } from './blob';
import { loadKey } from './keys';
import type { AudioFormat } from '../../adapters/audio';
import type { FilePath } from '../../adapters/storage';
import type { VoiceAttachment } from '../../types/api';
import type { AccountData } from '../account';

export const MIME_TYPES: Record<AudioFormat, string> = { wav: 'audio/wav', m4a: 'audio/mp4', mp3: 'audio/mpeg' };

export interface DecryptedRecording {
  /** A temporary file, which the caller deletes. */
  path: FilePath;
  format: AudioFormat;
}

/** Rejects with `UnreadableRecordingError` if this device cannot decrypt `attachment`. */
export async function downloadVoiceRecording(
  account: AccountData,
  attachment: VoiceAttachment,
): Promise<DecryptedRecording> {
  const { cryptography, files } = account.adapters;
  const key = await loadKey(account, attachment.encKeyRef);
  if (!key) {
    throw new UnreadableRecordingError(`The secure store has no key for encKeyRef ${attachment.encKeyRef}`);
  }

  const baseName = cryptography.createUuid();
  const blobPath = account.storage.getCachePath(`${baseName}.blob`);
  try {
    await account.transferClient.downloadFile({ route: `/voice/${attachment.id}`, path: blobPath });
    const { bytes, format } = await decryptAudio(cryptography, await files.readBytes(blobPath), key);
    const path = account.storage.getCachePath(`${baseName}.${format}`);
    await files.writeFile(path, bytes);
    return { path, format };
  } finally {
    await files.deleteFile(blobPath);
  }
}
