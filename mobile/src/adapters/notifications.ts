import type { Unsubscribe } from '../types/unsubscribe';

/** Identifies the screen that a system notification opens. */
export type NotificationTarget = {
  type: 'match' | 'witness_offer' | 'contact_request' | 'contact_accepted' | 'appeal';
  refId: string;
};

export interface SystemNotifications {
  /** Sets the name that Android's settings show for the app's notification channel. */
  setChannelName(name: string): Promise<void>;
  showNotification(notification: { title: string; body: string; target: NotificationTarget }): Promise<void>;
  /** Calls `listener` for each tapped notification, including, once, the one that launched the app. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

/** Wakes the app so that it synchronizes with the server. A message has no payload, so no user data passes through it. */
export interface PushGateway {
  register(): Promise<void>;
  /** The app is kept running until the promise of `listener` settles. */
  onMessage(listener: () => Promise<void>): Unsubscribe;
}
