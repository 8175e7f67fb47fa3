import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import { configureApiClient } from './apiClient';
import { createI18n } from './i18n';
import { createSession, type Session } from './session';
import type { DeviceAdapters } from '../adapters/deviceAdapters';
import type { ToastState } from '../stores/toast';

/** Built once per process, and shared by the React tree and the background task. */
export interface AppServices {
  adapters: DeviceAdapters;
  i18n: i18n;
  session: Session;
  toastStore: StoreApi<ToastState>;
  /** Restores the stored session on the first call, and again after a failure. Later calls share that result. */
  waitUntilRestored(): Promise<void>;
}

export function createAppServices(adapters: DeviceAdapters): AppServices {
  const i18n = createI18n(adapters.locale.languageTags);
  const session = createSession(adapters);
  configureApiClient({
    apiUrl: adapters.configuration.apiUrl,
    language: i18n.language,
    getToken: () => session.store.getState().token,
    onUnauthenticated: session.expireToken,
  });

  let restoration: Promise<void> | null = null;
  function waitUntilRestored(): Promise<void> {
    restoration ??= session.restoreSession().catch((error: unknown) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  return { adapters, i18n, session, toastStore: createStore<ToastState>(() => ({ toast: null })), waitUntilRestored };
}
