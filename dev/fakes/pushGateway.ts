import type { PushGateway } from '@sightline/mobile/src/adapters/notifications';

export interface FakePushGateway extends PushGateway {
  isRegistered: boolean;
  /** Delivers a message, and resolves when every listener has finished. */
  emitMessage(): Promise<void>;
}

export function createFakePushGateway(): FakePushGateway {
  const listeners = new Set<() => Promise<void>>();
  const gateway: FakePushGateway = {
    isRegistered: false,
    async register() {
      gateway.isRegistered = true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emitMessage() {
      await Promise.all([...listeners].map((listener) => listener()));
    },
  };
  return gateway;
}
