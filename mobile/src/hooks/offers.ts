import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useInvalidateQueries } from './useInvalidateQueries';
import { useOnlineQuery } from './useOnlineQuery';
import { queryKeys } from '../services/queryKeys';
import type { OwnOffer, ReceivedOffer } from '../types/api';
import {
  acknowledgeOffer,
  createOffer,
  getOwnOffer,
  getReceivedOffer,
  listOwnOffers,
  listReceivedOffers,
  withdrawOffer,
} from '../types/api/sdk.gen';
import { cursorPagination, getPagedItems } from '../utils/pagination';

interface OfferActions {
  sendStatement(appealId: string, statement: string): Promise<OwnOffer>;
  withdrawStatement(id: string): Promise<OwnOffer>;
  thankWitness(id: string): Promise<void>;
}

function getDetailKey(side: 'own' | 'received', id: string): string[] {
  return [...queryKeys.offers, side, 'detail', id];
}

export function useOwnOfferList(): UseInfiniteQueryResult<OwnOffer[]> {
  return useOnlineQuery(
    useInfiniteQuery({
      ...cursorPagination,
      queryKey: [...queryKeys.offers, 'own', 'list'],
      queryFn: async ({ pageParam }) => (await listOwnOffers({ query: { cursor: pageParam } })).data,
      select: getPagedItems<OwnOffer>,
    }),
  );
}

export function useOwnOffer(id: string): UseQueryResult<OwnOffer> {
  return useOnlineQuery(
    useQuery({ queryKey: getDetailKey('own', id), queryFn: async () => (await getOwnOffer({ path: { id } })).data }),
  );
}

export function useReceivedOfferList(reportId: string): UseInfiniteQueryResult<ReceivedOffer[]> {
  return useOnlineQuery(
    useInfiniteQuery({
      ...cursorPagination,
      queryKey: [...queryKeys.offers, 'received', 'list', reportId],
      queryFn: async ({ pageParam }) =>
        (await listReceivedOffers({ path: { id: reportId }, query: { cursor: pageParam } })).data,
      select: getPagedItems<ReceivedOffer>,
    }),
  );
}

export function useReceivedOffer(id: string): UseQueryResult<ReceivedOffer> {
  return useOnlineQuery(
    useQuery({
      queryKey: getDetailKey('received', id),
      queryFn: async () => (await getReceivedOffer({ path: { id } })).data,
    }),
  );
}

export function useOfferActions(): OfferActions {
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();

  function cacheOwnOffer({ data: offer }: { data: OwnOffer }): OwnOffer {
    queryClient.setQueryData(getDetailKey('own', offer.id), offer);
    invalidateQueries(queryKeys.offers, queryKeys.appeals, queryKeys.contactRequests, queryKeys.notifications);
    return offer;
  }

  return {
    // A user has one offer per appeal, so the appeal's id identifies the request, also after a restart.
    sendStatement: (appealId, statement) =>
      createOffer({
        path: { id: appealId },
        body: { statement },
        headers: { 'Idempotency-Key': appealId },
      }).then(cacheOwnOffer),
    withdrawStatement: (id) => withdrawOffer({ path: { id } }).then(cacheOwnOffer),
    async thankWitness(id) {
      const { data: offer } = await acknowledgeOffer({ path: { id } });
      queryClient.setQueryData(getDetailKey('received', id), offer);
      invalidateQueries(queryKeys.offers);
    },
  };
}
