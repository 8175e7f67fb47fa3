import { useEffect } from 'react';

import { navigationRef } from './navigationRef';
import type { NotificationTarget } from '../adapters/notifications';
import { useAdapters } from '../hooks/useServices';

/** Without `pop`, a screen that is already open would move to the top, and the native stack cannot reorder screens. */
export function openNotification({ type, refId }: NotificationTarget): void {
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

/** Opens tapped system notifications. The one that launched the app is delivered on subscribing, so that must wait. */
export function useSystemNotificationLinks(isNavigationReady: boolean): void {
  const { systemNotifications } = useAdapters();
  useEffect(
    () => (isNavigationReady ? systemNotifications.onOpen(openNotification) : undefined),
    [isNavigationReady, systemNotifications],
  );
}
