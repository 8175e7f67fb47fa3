import type { AccountData } from './account';
import { hasErrorCode } from './apiError';
import type { Session } from './session';
import { UNREVOKED_TOKEN_KEY } from './sessionKeys';
import type { SecureStore } from '../adapters/storage';
import { signOut } from '../types/api/sdk.gen';

/** Works offline: the token is kept only for `revokePendingToken`, which each synchronization calls. */
export async function signOutOfDevice(account: AccountData, session: Session): Promise<void> {
  const token = account.getToken();
  if (token) {
    await account.adapters.secureStore.setItem(UNREVOKED_TOKEN_KEY, token);
  }
  await session.endSession();
}

/** Revokes the token of the last sign-out, and deletes it once the server no longer accepts it. */
export async function revokePendingToken(secureStore: SecureStore): Promise<void> {
  const token = await secureStore.getItem(UNREVOKED_TOKEN_KEY);
  if (!token) {
    return;
  }
  const isRevoked = await signOut({ auth: token }).then(
    () => true,
    (error) => hasErrorCode(error, 'unauthenticated'),
  );
  if (isRevoked) {
    await secureStore.removeItem(UNREVOKED_TOKEN_KEY);
  }
}
