import './apiMock';

import { createFakeAdapters } from '@sightline/fakes';
import { act, configure, render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createAppServices } from '../../src/services/appServices';
import { ONBOARDING_KEY, TOKEN_KEY, USER_ID_KEY } from '../../src/services/sessionKeys';
import { startSynchronization } from '../../src/services/synchronization';

/** Tests that render the app run on fake timers, which start at this time. */
export const NOW = '2027-01-09T12:00:00+01:00';

configure({ asyncUtilTimeout: 3000 });
beforeEach(() => jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.clearAllTimers());

/** Starts the app with whatever `adapters` have stored. Calling it again after `screen.unmount()` is a restart. */
export async function launchApp(adapters = createFakeAdapters()) {
  const services = createAppServices(adapters);
  const stopSynchronization = startSynchronization(services);
  const hideSplashScreen = jest.spyOn(adapters.lifecycle, 'hideSplashScreen').mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  return { adapters, services, account: services.session.store.getState().account, stopSynchronization };
}

export async function openScreen(name, params) {
  await act(async () => navigationRef.navigate(name, params));
}

/** Starts the app signed in, on Home. */
export async function renderApp({ adapters = createFakeAdapters(), userId = 'user-1' } = {}) {
  await adapters.keyValueStore.setItem(ONBOARDING_KEY, 'true');
  await adapters.keyValueStore.setItem(USER_ID_KEY, userId);
  await adapters.secureStore.setItem(TOKEN_KEY, `token-of-${userId}`);
  return launchApp(adapters);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
