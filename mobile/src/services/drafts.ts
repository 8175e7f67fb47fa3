import type { AccountData } from './account';
import { type Draft, isDraftEditable, isDraftUntouched, sortDrafts } from '../stores/drafts';
import { validateReport } from '../utils/reportValidation';
import { createEmptyValues, type ReportValues } from '../utils/reportValues';
import { toPhoneTimestamp } from '../utils/timestamps';

export function findDraft(account: AccountData, draftId: string): Draft | undefined {
  return account.drafts.getState()[draftId];
}

export function createDraft(
  account: AccountData,
  draftId: string,
  initialValues: Partial<ReportValues>,
): Promise<void> {
  const createdAt = toPhoneTimestamp(new Date());
  return account.drafts.saveRecord({
    id: draftId,
    status: 'unfinished',
    values: { ...createEmptyValues(createdAt), ...initialValues },
    createdAt,
    sequenceNumber: null,
    wasReopened: false,
    reportId: null,
    errorCode: null,
  });
}

/** Saves `draft`, and only then deletes the photo files that its previous version alone refers to. */
async function replaceDraft(account: AccountData, draft: Draft): Promise<void> {
  const previousPhotos = findDraft(account, draft.id)?.values.photos ?? [];
  await account.drafts.saveRecord(draft);
  const removedPhotos = previousPhotos.filter(({ id }) => !draft.values.photos.some((photo) => photo.id === id));
  await Promise.all(removedPhotos.map(({ path }) => account.adapters.files.deleteFile(path)));
}

/** Does nothing unless the draft is `unfinished`. */
export async function updateDraftValues(
  account: AccountData,
  draftId: string,
  changes: Partial<ReportValues>,
): Promise<void> {
  const draft = findDraft(account, draftId);
  if (draft?.status === 'unfinished') {
    await replaceDraft(account, { ...draft, values: { ...draft.values, ...changes } });
  }
}

/** Queues the draft. One that was queued before keeps its position. */
export async function submitDraft(account: AccountData, draftId: string): Promise<void> {
  const draft = findDraft(account, draftId);
  if (draft?.status === 'unfinished') {
    const lastSequenceNumber = sortDrafts(account.drafts.getState()).at(-1)?.sequenceNumber ?? 0;
    const sequenceNumber = draft.sequenceNumber ?? lastSequenceNumber + 1;
    await account.drafts.saveRecord({ ...draft, status: 'pending_upload', sequenceNumber, errorCode: null });
  }
}

/** Takes the draft out of the queue, so that it is not uploaded while the user edits it. */
export async function reopenDraft(account: AccountData, draftId: string): Promise<void> {
  const draft = findDraft(account, draftId);
  if (draft?.status === 'pending_upload' || draft?.status === 'rejected') {
    await account.drafts.saveRecord({ ...draft, status: 'unfinished', wasReopened: true });
  }
}

/** For a form that is left without saving: an untouched draft is deleted, and a valid reopened one is queued again. */
export async function closeDraft(account: AccountData, draftId: string): Promise<void> {
  const draft = findDraft(account, draftId);
  if (draft?.status !== 'unfinished') {
    return;
  }
  if (!draft.wasReopened && isDraftUntouched(draft)) {
    await account.drafts.deleteRecord(draftId);
  } else if (draft.wasReopened && validateReport(draft.values).length === 0) {
    await submitDraft(account, draftId);
  }
}

/** Erases the draft's content at once. The queue deletes its report if a request has already arrived. */
export async function discardDraft(account: AccountData, draftId: string): Promise<void> {
  const draft = findDraft(account, draftId);
  if (draft && isDraftEditable(draft)) {
    await replaceDraft(account, { ...draft, status: 'discarded', values: createEmptyValues(draft.createdAt) });
  }
}

/** Keeps the draft's status, because voice notes are not part of its request. */
export async function addDraftVoiceNote(account: AccountData, draftId: string, voiceNoteId: string): Promise<void> {
  const draft = findDraft(account, draftId);
  if (!draft || !isDraftEditable(draft)) {
    throw new Error(`Draft ${draftId} is no longer editable`);
  }
  const voiceNoteIds = [...new Set([...draft.values.voiceNoteIds, voiceNoteId])];
  await account.drafts.saveRecord({ ...draft, values: { ...draft.values, voiceNoteIds } });
}

/** Queues the saved drafts whose form was open when the app's process ended. No form may be open. */
export async function closeReopenedDrafts(account: AccountData): Promise<void> {
  const reopenedDrafts = Object.values(account.drafts.getState()).filter(({ wasReopened }) => wasReopened);
  await Promise.all(reopenedDrafts.map(({ id }) => closeDraft(account, id)));
}
