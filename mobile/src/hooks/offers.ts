import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useOnlineQuery } from './useOnlineQuery';
import { invalidateQueries } from '../services/queryClient';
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
import { createPageLoader, cursorPagination, getPagedItems } from '../utils/pagination';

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
      queryFn: createPageLoader((request) => listOwnOffers(request)),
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
      queryFn: createPageLoader((request) => listReceivedOffers({ ...request, path: { id: reportId } })),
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

  function cacheOwnOffer({ data: offer }: { data: OwnOffer }): OwnOffer {
    queryClient.setQueryData(getDetailKey('own', offer.id), offer);
    const { appeals, contactRequests, notifications, offers } = queryKeys;
    void invalidateQueries(queryClient, [appeals, contactRequests, notifications, offers]);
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
      void invalidateQueries(queryClient, [queryKeys.offers]);
    },
  };
}
