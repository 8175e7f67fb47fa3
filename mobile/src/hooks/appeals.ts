import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOnlineQuery } from './useOnlineQuery';
import { queryKeys } from '../services/queryKeys';
import { cacheReport } from '../services/reportCache';
import type { Appeal, AppealPage, SharedView } from '../types/api';
import { closeAppeal, getAppeal, getSharedView, listAppeals } from '../types/api/sdk.gen';
import type { Position } from '../types/position';
import { createAppealQuery } from '../utils/appealSearch';
import { createPageLoader, cursorPagination, getPagedItems } from '../utils/pagination';

export const SEARCH_RADIUS_KM = 5;

/** Bounds the number of map markers. Scrolling the list loads the rest. */
const MAX_PRELOADED_APPEAL_COUNT = 500;
const LIST_KEY = [...queryKeys.appeals, 'list'];

/** Returns the first page as soon as it arrives, then loads further pages so that the map's counts are complete. */
export function useAppealList(center: Position | null): UseInfiniteQueryResult<Appeal[]> {
  const isFocused = useIsFocused();
  const area = center && createAppealQuery(center, SEARCH_RADIUS_KM);
  const query = useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...LIST_KEY, area],
    queryFn: area
      ? createPageLoader((request) => listAppeals({ ...request, query: { ...request.query, ...area } }))
      : skipToken,
    select: getPagedItems<Appeal>,
    // No socket event announces other users' appeals, so each return to the screen refetches them.
    enabled: isFocused && area !== null,
  });

  const { fetchNextPage } = query;
  const loadedCount = query.data?.length ?? 0;
  const canLoadNextPage = query.hasNextPage && query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (canLoadNextPage && loadedCount < MAX_PRELOADED_APPEAL_COUNT) {
      void fetchNextPage();
    }
  }, [canLoadNextPage, fetchNextPage, loadedCount]);

  return useOnlineQuery(query);
}

export function useAppeal(id: string): UseQueryResult<Appeal> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...queryKeys.appeals, 'detail', id],
    queryFn: async () => (await getAppeal({ path: { id } })).data,
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<AppealPage>>({ queryKey: LIST_KEY })
        .flatMap(([, list]) => getPagedItems(list))
        .find((appeal) => appeal.id === id),
  });
}

export function useSharedView(reportId: string): UseQueryResult<SharedView> {
  return useOnlineQuery(
    useQuery({
      queryKey: [...queryKeys.appeals, 'sharedView', reportId],
      queryFn: async () => (await getSharedView({ path: { id: reportId } })).data,
    }),
  );
}

export function useCloseAppeal(): (reportId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return async (reportId) => cacheReport(queryClient, (await closeAppeal({ path: { id: reportId } })).data);
}
