import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** Looks like a modal. A native modal presentation would cover sheets, toasts and the sign-in screen on iOS. */
export const modalOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  gestureEnabled: false,
};
