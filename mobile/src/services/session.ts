import { createStore, type StoreApi } from 'zustand';

import { type Account, loadAccount } from './account';
import { ONBOARDING_KEY, TOKEN_KEY, USER_ID_KEY } from './sessionKeys';
import type { DeviceAdapters } from '../adapters/deviceAdapters';

export interface SessionState {
  hasCompletedOnboarding: boolean;
  /** Stays set when the token is refused, so that open forms survive until the user has signed in again. */
  account: Account | null;
  token: string | null;
}

/** Who is signed in on this phone. None of its methods calls the server. */
export interface Session {
  store: StoreApi<SessionState>;
  restoreSession(): Promise<void>;
  completeOnboarding(): Promise<void>;
  startSession(userId: string, token: string): Promise<void>;
  /** Asks for a new sign-in if `token` is the current one. */
  expireToken(token: string): void;
  /** Deletes the token and the caches, and keeps the account's drafts, plates, voice notes and keys. */
  endSession(): Promise<void>;
}

export function createSession(adapters: DeviceAdapters): Session {
  const { keyValueStore, secureStore } = adapters;
  const store = createStore<SessionState>(() => ({ hasCompletedOnboarding: false, account: null, token: null }));

  async function activateAccount(userId: string, token: string): Promise<void> {
    if (store.getState().account?.userId === userId) {
      store.setState({ token });
      return;
    }
    let account: Account | undefined = undefined;
    const getToken = (): string | null => (store.getState().account === account ? store.getState().token : null);
    account = await loadAccount({ userId, adapters, getToken, onUnauthenticated: expireToken });
    store.setState({ account, token });
  }

  async function restoreSession(): Promise<void> {
    store.setState({ hasCompletedOnboarding: (await keyValueStore.getItem(ONBOARDING_KEY)) !== null });
    const userId = await keyValueStore.getItem(USER_ID_KEY);
    if (!userId) {
      // The iOS keychain outlives an uninstall, so it can hold the token of an earlier installation.
      await secureStore.removeItem(TOKEN_KEY);
      return;
    }
    const token = await secureStore.getItem(TOKEN_KEY);
    if (token) {
      await activateAccount(userId, token);
    }
  }

  async function completeOnboarding(): Promise<void> {
    store.setState({ hasCompletedOnboarding: true });
    await keyValueStore.setItem(ONBOARDING_KEY, 'true');
  }

  async function startSession(userId: string, token: string): Promise<void> {
    await secureStore.setItem(TOKEN_KEY, token);
    await keyValueStore.setItem(USER_ID_KEY, userId);
    await activateAccount(userId, token);
  }

  async function deleteCredentialsAndCaches(account: Account | null): Promise<void> {
    await keyValueStore.removeItem(USER_ID_KEY);
    await secureStore.removeItem(TOKEN_KEY);
    await account?.deleteCaches();
    await adapters.systemNotifications.dismissAll();
  }

  function expireToken(token: string): void {
    if (store.getState().token === token) {
      store.setState({ token: null });
      void deleteCredentialsAndCaches(store.getState().account);
    }
  }

  async function endSession(): Promise<void> {
    const { account } = store.getState();
    store.setState({ account: null, token: null });
    await deleteCredentialsAndCaches(account);
    account?.queryClient.clear();
    // `expireToken` keeps these, because a recording or a photo of an open form may be among them.
    await adapters.files.deleteTemporaryFiles();
  }

  return { store, restoreSession, completeOnboarding, startSession, expireToken, endSession };
}
