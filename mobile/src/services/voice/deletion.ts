import { listReportKeyRefs, parseNoteId } from './keys';
import { getNoteDirectoryName } from '../../stores/voiceNotes';
import type { VoiceAttachment } from '../../types/api';
import { deleteVoiceAttachment } from '../../types/api/sdk.gen';
import type { AccountData } from '../account';
import { getAuthOptions } from '../accountAuth';
import { ignoreNotFound } from '../apiError';

/** Also marks the key's local note as no longer attached to `reportId`. */
async function deleteKey({ storage, voiceNotes }: AccountData, reportId: string, keyRef: string): Promise<void> {
  const note = voiceNotes.getState()[parseNoteId(keyRef)];
  if (note?.attachedReportId === reportId) {
    await voiceNotes.saveRecord({ ...note, attachedReportId: null });
  }
  await storage.secrets.removeItem(keyRef);
}

/** Deletes the keys of a report's attachments and of its unfinished uploads. The local notes stay. */
export async function deleteReportVoiceKeys(account: AccountData, reportId: string): Promise<void> {
  const keyRefs = await listReportKeyRefs(account, reportId);
  await Promise.all(keyRefs.map((keyRef) => deleteKey(account, reportId, keyRef)));
}

/** Deletes `attachment` from the server, and only then its key. The local note stays. */
export async function removeVoiceAttachment(account: AccountData, attachment: VoiceAttachment): Promise<void> {
  await deleteVoiceAttachment({ path: { id: attachment.id }, ...getAuthOptions(account) }).catch(ignoreNotFound);
  await deleteKey(account, attachment.reportId, attachment.encKeyRef);
}

/** Deletes a note from this phone. An uploaded copy and its key stay. */
export async function deleteVoiceNote({ adapters, storage, voiceNotes }: AccountData, noteId: string): Promise<void> {
  await adapters.files.deleteDirectory(storage.getDocumentPath(getNoteDirectoryName(noteId)));
  await voiceNotes.deleteRecord(noteId);
}
