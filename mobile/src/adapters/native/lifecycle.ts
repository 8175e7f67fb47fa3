import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, BackHandler } from 'react-native';

import type { AppLifecycle } from '../system';
import { ignoreRejection } from './ignoreRejection';

// This must run before the first render, which otherwise hides the splash screen.
void SplashScreen.preventAutoHideAsync();

let wakeLockCount = 0;

export const lifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    let wasInForeground = lifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      const isInForeground = state !== 'background';
      if (isInForeground === wasInForeground) {
        return;
      }
      wasInForeground = isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },

  hideSplashScreen: () => SplashScreen.hide(),

  keepScreenAwake() {
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    // Android rejects both calls once the activity is destroyed.
    ignoreRejection(activateKeepAwakeAsync(tag));
    return () => ignoreRejection(deactivateKeepAwake(tag));
  },
};
