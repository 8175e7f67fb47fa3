import type { NetworkMonitor } from '@sightline/mobile/src/adapters/network';

import { createEmitter } from './emitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const changes = createEmitter<boolean>();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    setConnected(value) {
      if (value === isConnected) {
        return;
      }
      isConnected = value;
      changes.emitValue(value);
    },
    onChange(listener) {
      listener(isConnected);
      return changes.addListener(listener);
    },
  };
}
