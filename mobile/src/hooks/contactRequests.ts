import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useOnlineQuery } from './useOnlineQuery';
import { invalidateQueries } from '../services/queryClient';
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
import { createPageLoader, cursorPagination, getPagedItems } from '../utils/pagination';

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

const listOptions = infiniteQueryOptions({
  ...cursorPagination,
  queryKey: [...queryKeys.contactRequests, 'list'],
  queryFn: createPageLoader((request) => listContactRequests(request)),
});

export function useContactRequestList(): UseInfiniteQueryResult<ContactRequest[]> {
  return useOnlineQuery(useInfiniteQuery({ ...listOptions, select: getPagedItems<ContactRequest> }));
}

export function useUnansweredRequestCount(): number {
  return useInfiniteQuery({ ...listOptions, select: (list) => list.pages[0]?.unansweredCount }).data ?? 0;
}

export function useContactRequest(id: string): UseQueryResult<ContactRequest> {
  return useOnlineQuery(
    useQuery({ queryKey: getDetailKey(id), queryFn: async () => (await getContactRequest({ path: { id } })).data }),
  );
}

export function useContactRequestActions(): ContactRequestActions {
  const queryClient = useQueryClient();

  function cacheResponse({ data: request }: { data: ContactRequest }): ContactRequest {
    queryClient.setQueryData(getDetailKey(request.id), request);
    const { contactRequests, matches, notifications, offers } = queryKeys;
    void invalidateQueries(queryClient, [contactRequests, matches, notifications, offers]);
    return request;
  }

  return {
    sendRequest: (subject, detail) => createContactRequest({ body: { ...subject, detail } }).then(cacheResponse),
    acceptRequest: (id, detail) => acceptContactRequest({ path: { id }, body: { detail } }).then(cacheResponse),
    declineRequest: (id) => declineContactRequest({ path: { id } }).then(cacheResponse),
    cancelRequest: (id) => cancelContactRequest({ path: { id } }).then(cacheResponse),
  };
}
