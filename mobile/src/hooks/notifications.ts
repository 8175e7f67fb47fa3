import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useAdapters } from './useServices';
import { useToast } from './useToast';
import { queryKeys } from '../services/queryKeys';
import type { NotificationPage } from '../types/api';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from '../types/api/sdk.gen';
import { createPageLoader, cursorPagination, getPagedItems } from '../utils/pagination';

const notificationListOptions = infiniteQueryOptions({
  queryKey: queryKeys.notifications,
  queryFn: createPageLoader((request) => listNotifications(request)),
  ...cursorPagination,
});

export function useNotificationList(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
  return useInfiniteQuery(notificationListOptions);
}

export function useUnreadCount(): number {
  return useInfiniteQuery({ ...notificationListOptions, select: (list) => list.pages[0]?.unreadCount }).data ?? 0;
}

/** Marks the notifications about `refId` as read while the calling screen is visible. A failure leaves them unread. */
export function useMarkNotificationsRead(refId: string): void {
  const queryClient = useQueryClient();
  const { lifecycle } = useAdapters();
  const isInForeground = useSyncExternalStore(lifecycle.onForegroundChange, lifecycle.isInForeground);
  const isVisible = useIsFocused() && isInForeground;
  const notifications = getPagedItems(useNotificationList().data);
  const unreadId = notifications.find((notification) => notification.refId === refId && !notification.read)?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: (id: string) => markNotificationRead({ path: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });

  useEffect(() => {
    if (isVisible && unreadId) {
      markRead(unreadId);
    }
  }, [isVisible, markRead, unreadId]);
}

export function useMarkAllNotificationsRead(): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useMutation({
    mutationFn: () => markAllNotificationsRead(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
    onError: (error) => showError(error),
  });
}
