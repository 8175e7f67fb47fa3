import { useEffect } from 'react';

import { useServices } from './useServices';
import { useSessionState } from './useSessionState';
import type { AccountData } from '../services/account';
import { showNewAlerts } from '../services/alerts';
import { connectRealtime } from '../services/realtime';

/** Keeps the socket open while the app runs, and registers for wake-ups while it does not. */
export function useLiveUpdates(account: AccountData): void {
  const { adapters, i18n, session } = useServices();
  const { token } = useSessionState();

  useEffect(() => {
    if (!token) {
      return;
    }
    void adapters.pushGateway.register();
    return connectRealtime(account, {
      token,
      onEvents: () => showNewAlerts(account, i18n.t),
      onUnauthenticated: session.expireToken,
    });
  }, [account, adapters, i18n, session, token]);
}
