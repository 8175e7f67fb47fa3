import { io } from 'socket.io-client';

import type { Unsubscribe } from '../types/unsubscribe';
import type { AccountData } from './account';
import { queryKeys } from './queryKeys';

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
  onEvent(): void;
  onUnauthenticated(token: string): void;
}

export function connectRealtime(
  { adapters, queryClient }: AccountData,
  { token, onEvent, onUnauthenticated }: RealtimeOptions,
): Unsubscribe {
  const socket = io(adapters.configuration.apiUrl, { transports: ['websocket'], auth: { token } });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  for (const [event, staleKeys] of Object.entries(staleKeysByEvent)) {
    socket.on(event, () => {
      staleKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
      onEvent();
    });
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

  return () => {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}
