import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { useToast } from './useToast';
import { queryKeys } from '../services/queryKeys';
import type { NotificationPage } from '../types/api';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from '../types/api/sdk.gen';
import { createPageLoader, cursorPagination } from '../utils/pagination';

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

/** A failure is not reported: another screen is open by then, and the entry stays unread. */
export function useMarkNotificationRead(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => markNotificationRead({ path: { id } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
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
