import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import { fontAssets } from '../styles/typography';

/** Returns true, and hides the splash screen, once the fonts and the account are loaded. Throws if that fails. */
export function useAppStartup(): boolean {
  const { adapters, waitUntilRestored } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const [restoreError, setRestoreError] = useState<Error | null>(null);
  const isReady = areFontsLoaded && isRestored;

  useEffect(() => {
    waitUntilRestored().then(() => setIsRestored(true), setRestoreError);
  }, [waitUntilRestored]);

  useEffect(() => {
    if (isReady) {
      adapters.lifecycle.hideSplashScreen();
    }
  }, [adapters, isReady]);

  const error = fontError ?? restoreError;
  if (error) {
    throw error;
  }
  return isReady;
}
