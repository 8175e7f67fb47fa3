import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation from outside a screen, such as after a tap on a system notification. */
export const navigationRef = createNavigationContainerRef();
