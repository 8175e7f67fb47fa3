import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationTarget, SystemNotifications } from '../notifications';

const CHANNEL_ID = 'alerts';

// Without a handler, a notification is discarded while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
});

export const systemNotifications: SystemNotifications = {
  async setChannelName(name) {
    if (Platform.OS !== 'android') {
      return;
    }
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async showNotification({ title, body, target }) {
    await Notifications.scheduleNotificationAsync({
      // iOS stores `data` as a property list, which has no null.
      content: { title, body, sound: true, data: { target: JSON.stringify(target) } },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onOpen(listener) {
    let lastIdentifier: string | undefined;

    function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
      // The stored response would otherwise reach the next subscriber again.
      Notifications.clearLastNotificationResponse();
      const target = request.content.data?.target;
      // The tap that launched the app can arrive both as the stored response and as an event.
      if (typeof target !== 'string' || request.identifier === lastIdentifier) {
        return;
      }
      lastIdentifier = request.identifier;
      listener(JSON.parse(target) as NotificationTarget);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },

  dismissAll: Notifications.dismissAllNotificationsAsync,
};
