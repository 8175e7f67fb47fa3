import { focusManager, onlineManager } from '@tanstack/react-query';

import { resolveUnconfirmedDeletion } from './accountDeletion';
import { showNewAlerts } from './alerts';
import type { AppServices } from './appServices';
import { revokePendingToken } from './signOut';
import type { Unsubscribe } from '../types/unsubscribe';

/** Sends the pending requests and checks for alerts on each event after which the server may be reachable. */
export function startSynchronization({ adapters, i18n, session, waitUntilRestored }: AppServices): Unsubscribe {
  async function synchronize(): Promise<void> {
    try {
      await waitUntilRestored();
    } catch {
      // The React tree reports a failed restoration.
      return;
    }
    const { account, token } = session.store.getState();
    const tasks = [revokePendingToken(adapters.secureStore)];
    if (account) {
      tasks.push(resolveUnconfirmedDeletion(account, session));
    }
    if (account && token) {
      tasks.push(account.uploadQueue.processQueue(), showNewAlerts(account, i18n.t));
    }
    await Promise.all(tasks);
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
