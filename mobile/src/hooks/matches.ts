import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useOnlineQuery } from './useOnlineQuery';
import { queryKeys } from '../services/queryKeys';
import type { Match } from '../types/api';
import { getMatch, listReportMatches } from '../types/api/sdk.gen';
import { createPageLoader, cursorPagination, getPagedItems } from '../utils/pagination';

/** A short first page keeps the sections under the matches near the top of the screen. */
const FIRST_PAGE_SIZE = 5;

export function useReportMatches(reportId: string): UseInfiniteQueryResult<Match[]> {
  return useOnlineQuery(
    useInfiniteQuery({
      ...cursorPagination,
      queryKey: [...queryKeys.matches, 'list', reportId],
      queryFn: createPageLoader(
        (request) => listReportMatches({ ...request, path: { id: reportId } }),
        FIRST_PAGE_SIZE,
      ),
      select: getPagedItems<Match>,
    }),
  );
}

export function useMatch(id: string): UseQueryResult<Match> {
  return useOnlineQuery(
    useQuery({
      queryKey: [...queryKeys.matches, 'detail', id],
      queryFn: async () => (await getMatch({ path: { id } })).data,
    }),
  );
}
