import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryKeys } from '../services/queryKeys';
import type { Match, MatchPage } from '../types/api';
import { getMatch, listReportMatches } from '../types/api/sdk.gen';
import { cursorPagination } from '../utils/pagination';

/** A short first page keeps the sections under the matches within reach. */
const FIRST_PAGE_SIZE = 5;

export function useReportMatches(reportId: string): UseInfiniteQueryResult<InfiniteData<MatchPage>> {
  return useInfiniteQuery({
    queryKey: [...queryKeys.matches, 'list', reportId],
    queryFn: async ({ pageParam }) => {
      const query = pageParam ? { cursor: pageParam } : { limit: FIRST_PAGE_SIZE };
      return (await listReportMatches({ path: { id: reportId }, query })).data;
    },
    ...cursorPagination,
  });
}

export function useMatch(matchId: string): UseQueryResult<Match> {
  return useQuery({
    queryKey: [...queryKeys.matches, 'detail', matchId],
    queryFn: async () => (await getMatch({ path: { id: matchId } })).data,
  });
}
