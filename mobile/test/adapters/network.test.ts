import { getNetworkStateAsync } from 'expo-network';

import { createEventSource } from './mocks/eventSource';
import { network } from '../../src/adapters/native/network';

const mockEvents = createEventSource();
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => mockEvents.addListener('change', listener),
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
}));

const listener = jest.fn();

function waitForInitialState() {
  return getNetworkStateAsync.mock.results[0].value;
}

afterEach(() => mockEvents.removeAllListeners());

test('reports the current state, then each change', async () => {
  network.onChange(listener);
  await waitForInitialState();

  mockEvents.emit('change', { isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('does not repeat an unchanged state', async () => {
  network.onChange(listener);
  await waitForInitialState();

  mockEvents.emit('change', { isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a late initial state does not override a newer event', async () => {
  network.onChange(listener);

  mockEvents.emit('change', { isConnected: false });
  await waitForInitialState();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('reports nothing after unsubscribing', async () => {
  const unsubscribe = network.onChange(listener);

  unsubscribe();
  await waitForInitialState();
  mockEvents.emit('change', { isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
