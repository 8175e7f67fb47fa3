import { getRecordingFileName } from './fileNames';
import type { FilePath } from '../../adapters/storage';
import type { AudioFile } from '../../stores/voiceNotes';
import type { VoiceAttachment } from '../../types/api';
import type { AnyPhoto } from '../../types/photo';
import type { ExportSource } from '../../types/reportExport';
import type { AccountData } from '../account';
import { downloadVoiceRecording, MIME_TYPES } from '../voice/download';

/** Over 300 dpi at the printed size, and small enough for the PDF to be sent by e-mail. */
const PRINT_ENCODING = { maxEdgePx: 1400, quality: 0.75 };

async function copyFile({ adapters }: AccountData, sourcePath: FilePath, path: FilePath): Promise<void> {
  await adapters.files.writeFile(path, await adapters.files.readBytes(sourcePath));
}

/** An uploaded photo is always downloaded, because its SHA-256 is that of the server's bytes. */
function writePhoto(account: AccountData, photo: AnyPhoto, path: FilePath): Promise<void> {
  if ('path' in photo) {
    return copyFile(account, photo.path, path);
  }
  return account.transferClient.downloadFile({ route: `/photos/${photo.id}`, path });
}

/** Returns a reduced copy of `photo` as a data URI. */
export async function loadPrintImage(account: AccountData, photo: AnyPhoto): Promise<string> {
  const { files, imageEncoder } = account.adapters;
  const path = account.storage.getCachePath(`print-${photo.id}.jpg`);
  try {
    await writePhoto(account, photo, path);
    const { uri } = await imageEncoder.encodeJpeg(files.getUri(path), PRINT_ENCODING);
    await files.importFile(uri, path);
    return `data:image/jpeg;base64,${await files.readBase64(path)}`;
  } finally {
    await files.deleteFile(path);
  }
}

export async function sharePhoto(account: AccountData, photo: AnyPhoto, fileName: string): Promise<void> {
  const path = account.storage.getCachePath(fileName);
  await writePhoto(account, photo, path);
  await account.adapters.documents.shareFile(path, 'image/jpeg');
}

/** The file stays in the cache, because the receiving app may read it after the share sheet has closed. */
export async function shareRecording(
  account: AccountData,
  { source, audio, index }: { source: ExportSource; audio: AudioFile | VoiceAttachment; index: number },
): Promise<void> {
  const isLocal = 'path' in audio;
  const audioFile = isLocal ? audio : await downloadVoiceRecording(account, audio);
  const path = account.storage.getCachePath(getRecordingFileName(source, index, audioFile.format));
  await copyFile(account, audioFile.path, path);
  if (!isLocal) {
    await account.adapters.files.deleteFile(audioFile.path);
  }
  await account.adapters.documents.shareFile(path, MIME_TYPES[audioFile.format]);
}
