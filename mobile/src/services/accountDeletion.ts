import type { AccountData } from './account';
import { getAuthOptions } from './accountAuth';
import { hasErrorCode } from './apiError';
import type { Session } from './session';
import { deleteCurrentUser, getCurrentUser } from '../types/api/sdk.gen';

/**
 * This entry exists while a deletion request may have arrived without its response. The request cannot be repeated,
 * because a deletion revokes the token. A refused token is therefore the only confirmation.
 */
const UNCONFIRMED_DELETION_KEY = 'unconfirmedDeletion';

const accountsAwaitingResponse = new Set<AccountData>();

async function getTokenStatus(account: AccountData): Promise<'valid' | 'refused' | 'unknown'> {
  try {
    await getCurrentUser(getAuthOptions(account));
    return 'valid';
  } catch (error) {
    return hasErrorCode(error, 'unauthenticated') ? 'refused' : 'unknown';
  }
}

async function eraseLocalAccount(account: AccountData, session: Session): Promise<void> {
  try {
    await session.endSession();
  } finally {
    await account.storage.eraseAll();
  }
}

async function deleteServerAccount(account: AccountData): Promise<void> {
  const { entries } = account.storage;
  const isFirstAttempt = (await entries.getItem(UNCONFIRMED_DELETION_KEY)) === null;
  await entries.setItem(UNCONFIRMED_DELETION_KEY, 'true');
  try {
    await deleteCurrentUser();
  } catch (error) {
    // No deletion request can have revoked this token.
    if (isFirstAttempt && hasErrorCode(error, 'unauthenticated')) {
      await entries.removeItem(UNCONFIRMED_DELETION_KEY);
      throw error;
    }
    if ((await getTokenStatus(account)) !== 'refused') {
      throw error;
    }
  }
}

export async function deleteAccount(account: AccountData, session: Session): Promise<void> {
  accountsAwaitingResponse.add(account);
  try {
    await deleteServerAccount(account);
    await eraseLocalAccount(account, session);
  } finally {
    accountsAwaitingResponse.delete(account);
  }
}

/** Erases the phone's data if an earlier `deleteAccount` reached the server but received no response. */
export async function resolveUnconfirmedDeletion(account: AccountData, session: Session): Promise<void> {
  const { entries } = account.storage;
  if (accountsAwaitingResponse.has(account) || !(await entries.getItem(UNCONFIRMED_DELETION_KEY))) {
    return;
  }
  const tokenStatus = await getTokenStatus(account);
  if (tokenStatus === 'valid') {
    await entries.removeItem(UNCONFIRMED_DELETION_KEY);
  } else if (tokenStatus === 'refused' && session.store.getState().account === account) {
    await eraseLocalAccount(account, session);
  }
}
