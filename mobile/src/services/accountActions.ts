import { formatISO } from 'date-fns/formatISO';

import type { AccountData } from './account';
import { ApiError, hasErrorCode } from './apiError';
import type { Session } from './session';
import { deleteCurrentUser, getCurrentUser, signOut } from '../types/api/sdk.gen';

/** Does not wait for the server: offline, the token cannot be revoked, but its only copy is deleted. */
export async function signOutOfDevice(account: AccountData, session: Session): Promise<void> {
  const token = account.getToken();
  await session.endSession();
  if (token) {
    signOut({ auth: token }).catch(() => undefined);
  }
}

function isTokenRefused(): Promise<boolean> {
  return getCurrentUser().then(
    () => false,
    (error) => hasErrorCode(error, 'unauthenticated'),
  );
}

/** If only the response was lost, the deletion has revoked the token, and repeating the request could never succeed. */
async function deleteServerAccount(): Promise<void> {
  try {
    await deleteCurrentUser();
  } catch (error) {
    const isResponseMissing = error instanceof ApiError && error.status === null;
    if (!isResponseMissing || !(await isTokenRefused())) {
      throw error;
    }
  }
}

export async function deleteAccount(account: AccountData, session: Session): Promise<void> {
  await deleteServerAccount();
  try {
    await session.endSession();
  } finally {
    await account.storage.eraseAll();
  }
}

export async function shareAccountData({ adapters, storage, transferClient }: AccountData): Promise<void> {
  const path = storage.getCachePath(`Sightline-${formatISO(new Date(), { representation: 'date' })}.zip`);
  await transferClient.downloadFile({ route: '/users/me/export', path });
  await adapters.documents.shareFile(path, 'application/zip');
}
