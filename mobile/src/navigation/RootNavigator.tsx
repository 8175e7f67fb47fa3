import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';

import { accountScreens } from './accountScreens';
import { captureScreens } from './captureScreens';
import { exportScreens } from './exportScreens';
import { navigationRef } from './navigationRef';
import { useSystemNotificationLinks } from './notificationLinks';
import { peopleScreens } from './peopleScreens';
import { reportScreens } from './reportScreens';
import { TabNavigator } from './TabNavigator';
import { voiceScreens } from './voiceScreens';
import { DoubleTapGuard } from '../components/ui/DoubleTapGuard';
import { useColors, useIsDarkTheme } from '../styles/theme';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Tabs: TabNavigator,
    ...captureScreens,
    ...reportScreens,
    ...voiceScreens,
    ...peopleScreens,
    ...exportScreens,
    ...accountScreens,
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types `useNavigation`
  interface RootNavigator extends RootStackType {}
}

const RootStackNavigator = RootStack.getComponent();

export function RootNavigator(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const [topRouteKey, setTopRouteKey] = useState<string>();
  useSystemNotificationLinks(isReady);

  const { background } = useColors();
  const theme = { ...DefaultTheme, dark: useIsDarkTheme(), colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}
      onStateChange={(state) => setTopRouteKey(state?.routes.at(-1)?.key)}
    >
      <RootStackNavigator />
      {topRouteKey && <DoubleTapGuard key={topRouteKey} />}
    </NavigationContainer>
  );
}
