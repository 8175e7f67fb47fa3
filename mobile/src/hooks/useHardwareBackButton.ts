import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's back button calls `onPress` and does not reach the navigator. */
export function useHardwareBackButton(onPress: () => void): void {
  // The newest listener runs first, so subscribing again on a render would override a later component's.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
