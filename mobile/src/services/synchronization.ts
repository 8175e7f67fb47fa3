import { focusManager, onlineManager } from '@tanstack/react-query';

import type { AppServices } from './appServices';
import type { Unsubscribe } from '../types/unsubscribe';

/** Uploads drafts whenever the app gets a chance to reach the server. */
export function startSynchronization({ adapters, session, waitUntilRestored }: AppServices): Unsubscribe {
  async function synchronize(): Promise<void> {
    await waitUntilRestored();
    const { account, token } = session.store.getState();
    if (account && token) {
      await account.uploadQueue.processQueue();
    }
  }

  const subscriptions = [
    adapters.pushGateway.onMessage(synchronize),
    adapters.network.onChange((isConnected) => {
      onlineManager.setOnline(isConnected);
      if (isConnected) {
        void synchronize();
      }
    }),
    adapters.lifecycle.onForegroundChange((isInForeground) => {
      focusManager.setFocused(isInForeground);
      if (isInForeground) {
        void synchronize();
      }
    }),
    session.store.subscribe((state, previousState) => {
      if (state.token !== previousState.token) {
        void synchronize();
      }
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
