import type { AccountData } from './account';

// An unsent statement is stored on each change, because Android may end the app while the camera is open.

function getEntryKey(appealId: string): string {
  return `statementDrafts.${appealId}`;
}

export async function loadStatementDraft({ storage }: AccountData, appealId: string): Promise<string> {
  return (await storage.entries.getItem(getEntryKey(appealId))) ?? '';
}

export function saveStatementDraft({ storage }: AccountData, appealId: string, statement: string): Promise<void> {
  return storage.entries.setItem(getEntryKey(appealId), statement);
}

export function deleteStatementDraft({ storage }: AccountData, appealId: string): Promise<void> {
  return storage.entries.removeItem(getEntryKey(appealId));
}
