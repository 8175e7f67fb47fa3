import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from './useServices';

/** While the component is mounted, Android's back button calls `onPress` and does not reach the navigator. */
export function useHardwareBackButton(onPress: () => void): void {
  const { lifecycle } = useAdapters();
  // The newest listener runs first, so subscribing again on a render would override a later component's.
  const handlePress = useEffectEvent(onPress);

  useEffect(
    () =>
      lifecycle.onBackPress(() => {
        handlePress();
        return true;
      }),
    [lifecycle],
  );
}
