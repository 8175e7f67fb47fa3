import type { TFunction } from 'i18next';

import type { AccountData } from './account';
import { getAuthOptions } from './accountAuth';
import { ApiError } from './apiError';
import type { NotificationTarget } from '../adapters/notifications';
import type { User } from '../types/api';
import { getCurrentUser, listAppeals, listNotifications } from '../types/api/sdk.gen';
import { createAppealQuery, getAppealDistanceM } from '../utils/appealSearch';

const MAX_SEEN_ID_COUNT = 500;
const APPEAL_PAGE_SIZE = 100;
/** One report can match dozens at once. The lists in the app show the rest. */
const MAX_ALERTS_PER_KIND = 3;

function mergeSeenIds(items: { id: string }[], seenIds: string[]): string[] {
  return [...new Set([...items.map(({ id }) => id), ...seenIds])].slice(0, MAX_SEEN_ID_COUNT);
}

async function consumeNewNotifications(account: AccountData, user: User): Promise<NotificationTarget[]> {
  const { alertState } = account;
  const { items } = (await listNotifications(getAuthOptions(account))).data;
  const { seenNotificationIds } = alertState.getState();
  alertState.setState({ seenNotificationIds: mergeSeenIds(items, seenNotificationIds) });
  return items
    .filter(({ id, read }) => !read && !seenNotificationIds.includes(id))
    .filter(({ type }) => user.pushEnabled && (type !== 'match' || user.notifyMatches))
    .map(({ type, refId }) => ({ type, refId }));
}

async function consumeNewAppeals(account: AccountData, user: User): Promise<NotificationTarget[]> {
  const { adapters, alertState } = account;
  const { lastPosition } = alertState.getState();
  const hasLocationPermission = (await adapters.permissions.getStatus('location')) === 'granted';
  if (!lastPosition || !hasLocationPermission || !user.notifyAppeals || !user.pushEnabled) {
    return [];
  }
  const query = { ...createAppealQuery(lastPosition, user.appealRadiusKm), limit: APPEAL_PAGE_SIZE };
  const { items } = (await listAppeals({ query, ...getAuthOptions(account) })).data;
  const appeals = items.filter((appeal) => getAppealDistanceM(appeal, lastPosition) <= user.appealRadiusKm * 1000);
  const { seenAppealIds } = alertState.getState();
  alertState.setState({ seenAppealIds: mergeSeenIds(appeals, seenAppealIds ?? []) });
  if (!seenAppealIds) {
    return [];
  }
  return appeals
    .filter(({ id, isOwn, ownOfferId }) => !isOwn && !ownOfferId && !seenAppealIds.includes(id))
    .map(({ id }) => ({ type: 'appeal', refId: id }));
}

/** Shows a system notification, once, for what is new. Its text is fixed, since a lock screen is public. */
export async function showNewAlerts(account: AccountData, t: TFunction): Promise<void> {
  async function showAlerts(targets: NotificationTarget[]): Promise<void> {
    // The account may have signed out during the request.
    if (!account.getToken()) {
      return;
    }
    for (const target of targets.slice(0, MAX_ALERTS_PER_KIND)) {
      await account.adapters.systemNotifications.showNotification({
        title: t(`alerts.${target.type}.title`),
        body: t(`alerts.${target.type}.body`),
        target,
      });
    }
  }

  try {
    const user = (await getCurrentUser(getAuthOptions(account))).data;
    await showAlerts(await consumeNewNotifications(account, user));
    await showAlerts(await consumeNewAppeals(account, user));
  } catch (error) {
    // What could not be fetched is still new at the next check.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
