import { type AudioContent, encryptAudio } from './blob';
import { getOrCreateKey } from './keys';
import { getVoiceUploadId } from '../../stores/mediaUploads';
import type { AudioFile } from '../../stores/voiceNotes';
import type { VoiceAttachment } from '../../types/api';
import { deleteVoiceAttachment, updateVoiceAttachment } from '../../types/api/sdk.gen';
import type { AccountData } from '../account';
import { getAuthOptions } from '../accountAuth';

interface VoiceUpload {
  noteId: string;
  reportId: string;
  onProgress?(fraction: number): void;
}

/** Returns the file's own content if it is already compressed, or if compression fails. */
async function readCompressedAudio(account: AccountData, { path, format }: AudioFile): Promise<AudioContent> {
  const { audioCompressor, cryptography, files } = account.adapters;
  const compressed = format === 'wav' ? await audioCompressor.compressWav(files.getUri(path)).catch(() => null) : null;
  if (!compressed) {
    return { bytes: await files.readBytes(path), format };
  }
  const compressedPath = account.storage.getCachePath(`${cryptography.createUuid()}.${compressed.format}`);
  try {
    await files.importFile(compressed.uri, compressedPath);
    return { bytes: await files.readBytes(compressedPath), format: compressed.format };
  } finally {
    await files.deleteFile(compressedPath);
  }
}

/**
 * Compresses, encrypts and uploads a note, then sends its transcript. It is safe to repeat after a failure at any
 * step. It does nothing if the note has been deleted.
 */
export async function uploadVoiceNote(
  account: AccountData,
  { noteId, reportId, onProgress }: VoiceUpload,
): Promise<void> {
  const { adapters, storage, transferClient, voiceNotes } = account;
  const note = voiceNotes.getState()[noteId];
  if (!note?.audio) {
    return;
  }

  const audio = await readCompressedAudio(account, note.audio);
  const { keyRef, key } = await getOrCreateKey(account, reportId, noteId);
  const blobPath = storage.getCachePath(`${adapters.cryptography.createUuid()}.blob`);
  const uploadBlob = (): Promise<VoiceAttachment> =>
    transferClient.uploadFile({
      route: `/reports/${reportId}/voice?durationSec=${note.durationSec}&encKeyRef=${keyRef}`,
      path: blobPath,
      encoding: 'binary',
      mimeType: 'application/octet-stream',
      idempotencyKey: getVoiceUploadId(reportId, noteId),
      onProgress,
    });

  try {
    await adapters.files.writeFile(blobPath, await encryptAudio(adapters.cryptography, audio, key));
    let attachment = await uploadBlob();
    if (attachment.encKeyRef !== keyRef) {
      // An earlier attempt arrived, and the secure store has since lost its key.
      await deleteVoiceAttachment({ path: { id: attachment.id }, ...getAuthOptions(account) });
      attachment = await uploadBlob();
    }
    if (attachment.transcript !== note.transcript) {
      await updateVoiceAttachment({
        path: { id: attachment.id },
        body: { transcript: note.transcript },
        ...getAuthOptions(account),
      });
    }
  } finally {
    await adapters.files.deleteFile(blobPath);
  }

  // Saving a note that was deleted during the upload would recreate it.
  if (noteId in voiceNotes.getState()) {
    await voiceNotes.saveRecord({ ...note, attachedReportId: reportId });
  }
}
