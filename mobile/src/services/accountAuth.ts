import type { AccountData } from './account';
import { ApiError } from './apiError';

/**
 * Binds a call of the generated client to `account`. Without it, the client sends the token of whoever is signed in,
 * which can be another account by the time a background step runs. Throws if `account` is signed out.
 */
export function getAuthOptions(account: AccountData): { auth: string } {
  const token = account.getToken();
  if (!token) {
    throw new ApiError('unauthenticated', 401);
  }
  return { auth: token };
}
