import type { NotificationTarget, SystemNotifications } from '@sightline/mobile/src/adapters/notifications';

import { createEmitter } from './emitter';
import type { FakePermissions } from './permissions';

export interface FakeSystemNotifications extends SystemNotifications {
  channelName: string | null;
  /** What the notification center shows. Without the permission, the system drops a notification silently. */
  shownNotifications: Parameters<SystemNotifications['showNotification']>[0][];
  /** The notification whose tap launched the app. Set it before the app starts. */
  launchTarget: NotificationTarget | null;
  tapNotification(target: NotificationTarget): void;
}

export function createFakeSystemNotifications(permissions: FakePermissions): FakeSystemNotifications {
  const taps = createEmitter<NotificationTarget>();
  const notifications: FakeSystemNotifications = {
    channelName: null,
    shownNotifications: [],
    launchTarget: null,
    tapNotification: (target) => taps.emitValue(target),
    async setChannelName(name) {
      notifications.channelName = name;
    },
    async showNotification(notification) {
      if (permissions.statuses.notifications === 'granted') {
        notifications.shownNotifications.push(notification);
      }
    },
    onOpen(listener) {
      const { launchTarget } = notifications;
      notifications.launchTarget = null;
      if (launchTarget) {
        listener(launchTarget);
      }
      return taps.addListener(listener);
    },
    async dismissAll() {
      notifications.shownNotifications = [];
    },
  };
  return notifications;
}
