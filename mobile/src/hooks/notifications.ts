import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import type { NotificationPage } from '../types/api';
import { listNotifications, markAllNotificationsRead, markNotificationRead } from '../types/api/sdk.gen';
import { cursorPagination } from '../utils/pagination';
import { useToast } from './useToast';

const PAGE_SIZE = 20;

const notificationListOptions = infiniteQueryOptions({
  queryKey: queryKeys.notifications,
  queryFn: async ({ pageParam }) => (await listNotifications({ query: { cursor: pageParam, limit: PAGE_SIZE } })).data,
  ...cursorPagination,
});

export function useNotificationList(): UseInfiniteQueryResult<InfiniteData<NotificationPage>> {
  return useInfiniteQuery(notificationListOptions);
}

export function useUnreadCount(): number {
  return useInfiniteQuery({ ...notificationListOptions, select: (list) => list.pages[0]?.unreadCount }).data ?? 0;
}

/** A failure is not reported: the user has moved on to another screen, and the entry just stays unread. */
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
