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
import type { ContactRequest } from '../types/api';
import {
  acceptContactRequest,
  cancelContactRequest,
  createContactRequest,
  declineContactRequest,
  getContactRequest,
  listContactRequests,
} from '../types/api/sdk.gen';
import type { ContactSubject } from '../utils/contactRequests';
import { cursorPagination, getPagedItems } from '../utils/pagination';

interface ContactRequestActions {
  /** Resolves with the existing request if `subject` has one, and accepts it if the other side had asked. */
  sendRequest(subject: ContactSubject, detail: string): Promise<ContactRequest>;
  acceptRequest(id: string, detail: string): Promise<ContactRequest>;
  declineRequest(id: string): Promise<ContactRequest>;
  cancelRequest(id: string): Promise<ContactRequest>;
}

function getDetailKey(id: string): string[] {
  return [...queryKeys.contactRequests, 'detail', id];
}

export function useContactRequestList(): UseInfiniteQueryResult<ContactRequest[]> {
  return useOnlineQuery(
    useInfiniteQuery({
      ...cursorPagination,
      queryKey: [...queryKeys.contactRequests, 'list'],
      queryFn: async ({ pageParam }) => (await listContactRequests({ query: { cursor: pageParam } })).data,
      select: getPagedItems<ContactRequest>,
    }),
  );
}

export function useContactRequest(id: string): UseQueryResult<ContactRequest> {
  return useOnlineQuery(
    useQuery({ queryKey: getDetailKey(id), queryFn: async () => (await getContactRequest({ path: { id } })).data }),
  );
}

export function useContactRequestActions(): ContactRequestActions {
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();

  function cacheResponse({ data: request }: { data: ContactRequest }): ContactRequest {
    queryClient.setQueryData(getDetailKey(request.id), request);
    invalidateQueries(queryKeys.contactRequests, queryKeys.matches, queryKeys.offers, queryKeys.notifications);
    return request;
  }

  return {
    sendRequest: (subject, detail) => createContactRequest({ body: { ...subject, detail } }).then(cacheResponse),
    acceptRequest: (id, detail) => acceptContactRequest({ path: { id }, body: { detail } }).then(cacheResponse),
    declineRequest: (id) => declineContactRequest({ path: { id } }).then(cacheResponse),
    cancelRequest: (id) => cancelContactRequest({ path: { id } }).then(cacheResponse),
  };
}
