import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../network';

export const network: NetworkMonitor = {
  onChange(listener) {
    let isSubscribed = true;
    let wasConnected: boolean | undefined;

    // Android repeats an unchanged state on each change of the network's capabilities.
    function handleState({ isConnected = false }: NetworkState): void {
      if (isConnected === wasConnected) {
        return;
      }
      wasConnected = isConnected;
      listener(isConnected);
    }

    const subscription = addNetworkStateListener(handleState);
    void getNetworkStateAsync().then((initialState) => {
      // An event that arrived during the query is newer than `initialState`.
      if (isSubscribed && wasConnected === undefined) {
        handleState(initialState);
      }
    });

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
