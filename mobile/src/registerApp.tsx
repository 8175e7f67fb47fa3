import { registerRootComponent } from 'expo';

import type { DeviceAdapters } from './adapters/deviceAdapters';
import { App } from './App';
import { createAppServices } from './services/appServices';
import { startSynchronization } from './services/synchronization';

/** Starts the app. A background launch runs this too, but never renders the root component. */
export function registerApp(adapters: DeviceAdapters): void {
  const services = createAppServices(adapters);
  void adapters.systemNotifications.setChannelName(services.i18n.t('alerts.channelName'));
  startSynchronization(services);
  registerRootComponent(() => <App services={services} />);
}
