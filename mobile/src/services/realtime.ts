import type { QueryKey } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import type { AccountData } from './account';
import { invalidateQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import type { Unsubscribe } from '../types/unsubscribe';

const RECONNECT_DELAY_MS = 5000;

const { reports, matches, offers, contactRequests, notifications } = queryKeys;
const allKeys = [notifications, reports, matches, offers, contactRequests];

/** Events carry ids only, so each one refetches what it may have changed. A new connection may have missed any. */
const staleKeysByEvent = {
  connect: allKeys,
  resync: allKeys,
  match: [notifications, reports, matches, contactRequests],
  witness_offer: [notifications, reports, offers, contactRequests],
  contact: [notifications, matches, offers, contactRequests],
};

interface RealtimeOptions {
  token: string;
  /** Called once for each batch of events. */
  onEvents(): Promise<void>;
  onUnauthenticated(token: string): void;
}

export function connectRealtime(
  { adapters, queryClient }: AccountData,
  { token, onEvents, onUnauthenticated }: RealtimeOptions,
): Unsubscribe {
  const socket = io(adapters.configuration.apiUrl, { transports: ['websocket'], auth: { token } });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  const pendingKeys = new Set<QueryKey>();
  let isRefetching = false;

  // One report can cause hundreds of events. Those that arrive during a refetch share the next one.
  async function handleEvent(staleKeys: readonly QueryKey[]): Promise<void> {
    staleKeys.forEach((key) => pendingKeys.add(key));
    if (isRefetching) {
      return;
    }
    isRefetching = true;
    while (pendingKeys.size > 0) {
      const batchKeys = [...pendingKeys];
      pendingKeys.clear();
      await Promise.allSettled([invalidateQueries(queryClient, batchKeys), onEvents()]);
    }
    isRefetching = false;
  }

  for (const [event, staleKeys] of Object.entries(staleKeysByEvent)) {
    socket.on(event, () => void handleEvent(staleKeys));
  }

  // Socket.IO reconnects with back-off after a network failure, but not after the server has closed or refused it.
  function scheduleReconnect(): void {
    if (!socket.active) {
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
    }
  }
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });
  socket.on('connect_error', (error) =>
    error.message === 'unauthenticated' ? onUnauthenticated(token) : scheduleReconnect(),
  );

  // The OS drops a suspended app's connection silently, and Socket.IO would detect that only by its ping timeout.
  const unsubscribeFromLifecycle = adapters.lifecycle.onForegroundChange((isInForeground) => {
    if (isInForeground) {
      socket.disconnect();
      socket.connect();
    }
  });

  return () => {
    unsubscribeFromLifecycle();
    pendingKeys.clear();
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
