import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState, BackHandler } from 'react-native';

import { lifecycle } from '../../src/adapters/native/lifecycle';

const mockWakeLockTags = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockWakeLockTags.add(tag),
  deactivateKeepAwake: async (tag) => void mockWakeLockTags.delete(tag),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

const preventAutoHideCallCount = preventAutoHideAsync.mock.calls.length;

function setAppState(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([_eventName, listener]) => listener(state));
}

beforeEach(() => {
  mockWakeLockTags.clear();
  setAppState('active');
});

test('importing the adapter keeps the splash screen visible', () => {
  expect(preventAutoHideCallCount).toBe(1);
});

test('a background launch is not in the foreground', () => {
  setAppState('background');

  expect(lifecycle.isInForeground()).toBe(false);
});

test('leaving and returning are each reported once', () => {
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the inactive state does not count as leaving the foreground', () => {
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);

  ['inactive', 'active'].forEach(setAppState);

  expect(listener).not.toHaveBeenCalled();
});

test('releasing one wake lock leaves another active', () => {
  const releaseFirstLock = lifecycle.keepScreenAwake();
  lifecycle.keepScreenAwake();

  releaseFirstLock();

  expect(mockWakeLockTags.size).toBe(1);
});

test('a back press listener is registered until it unsubscribes', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const listener = () => true;

  const unsubscribe = lifecycle.onBackPress(listener);
  unsubscribe();

  expect(addEventListener).toHaveBeenCalledWith('hardwareBackPress', listener);
  expect(remove).toHaveBeenCalledTimes(1);
});
