import { focusManager, onlineManager } from '@tanstack/react-query';

import { showNewAlerts } from './alerts';
import type { AppServices } from './appServices';
import type { Unsubscribe } from '../types/unsubscribe';

/** Uploads drafts and checks for alerts whenever the app gets a chance to reach the server. */
export function startSynchronization({ adapters, i18n, session, waitUntilRestored }: AppServices): Unsubscribe {
  async function synchronize(): Promise<void> {
    // The React tree reports a failed restoration. Here it only means that there is no account.
    await waitUntilRestored().catch(() => undefined);
    const { account, token } = session.store.getState();
    if (account && token) {
      await Promise.all([account.uploadQueue.processQueue(), showNewAlerts(account, i18n.t)]);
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
