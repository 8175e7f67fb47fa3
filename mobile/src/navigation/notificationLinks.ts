import { useCallback, useEffect } from 'react';

import { navigationRef } from './navigationRef';
import type { NotificationTarget } from '../adapters/notifications';
import { useMarkNotificationRead } from '../hooks/notifications';
import { useAdapters } from '../hooks/useServices';

/** Without `pop`, a screen that is already open would move to the top, and the native stack cannot reorder screens. */
function navigateToTarget({ type, refId }: NotificationTarget): void {
  switch (type) {
    case 'match':
      return navigationRef.navigate('MatchDetail', { matchId: refId }, { pop: true });
    case 'witness_offer':
      return navigationRef.navigate('OfferDetail', { offerId: refId }, { pop: true });
    case 'contact_request':
    case 'contact_accepted':
      return navigationRef.navigate('ContactRequestDetail', { contactRequestId: refId }, { pop: true });
    case 'appeal':
      return navigationRef.navigate('Appeal', { appealId: refId }, { pop: true });
  }
}

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const { mutate: markRead } = useMarkNotificationRead();
  return useCallback(
    (target) => {
      navigateToTarget(target);
      if (target.notificationId) {
        markRead(target.notificationId);
      }
    },
    [markRead],
  );
}

/** Opens tapped system notifications. The one that launched the app is delivered on subscribing, so that must wait. */
export function useSystemNotificationLinks(isNavigationReady: boolean): void {
  const { systemNotifications } = useAdapters();
  const openNotification = useOpenNotification();
  useEffect(
    () => (isNavigationReady ? systemNotifications.onOpen(openNotification) : undefined),
    [isNavigationReady, openNotification, systemNotifications],
  );
}
