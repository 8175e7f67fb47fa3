import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back button calls `onPress` and does not reach the navigator. */
export function useHardwareBackButton(onPress: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
