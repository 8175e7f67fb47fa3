import type { AppLifecycle } from '@sightline/mobile/src/adapters/system';

import { createEmitter } from './emitter';

export interface FakeLifecycle extends AppLifecycle {
  isSplashScreenVisible: boolean;
  isScreenKeptAwake(): boolean;
  setForeground(isInForeground: boolean): void;
  /** Returns whether a listener consumed the press. */
  pressBackButton(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<boolean>();
  const wakeLocks = new Set<symbol>();
  const backListeners = new Set<() => boolean>();
  let isInForeground = true;
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    isScreenKeptAwake: () => wakeLocks.size > 0,
    isInForeground: () => isInForeground,
    onForegroundChange: (listener) => changes.addListener(listener),
    setForeground(value) {
      if (value === isInForeground) {
        return;
      }
      isInForeground = value;
      changes.emitValue(value);
    },
    onBackPress(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    pressBackButton: () => [...backListeners].reverse().some((listener) => listener()),
    hideSplashScreen() {
      lifecycle.isSplashScreenVisible = false;
    },
    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      return () => wakeLocks.delete(wakeLock);
    },
  };
  return lifecycle;
}
