import type { InfiniteData, QueryFunction, QueryKey } from '@tanstack/react-query';

const FIRST_PAGE_SIZE = 20;
/** The API's maximum. A refetch requests every loaded page in sequence, so later pages are few and large. */
const NEXT_PAGE_SIZE = 100;

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageRequest {
  query: { cursor?: string; limit: number };
  signal?: AbortSignal;
}

/** The part of an infinite query that list components use. */
export interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): Promise<unknown>;
  refetch(): Promise<unknown>;
}

/** Spread into the options of an infinite query over one of the API's lists. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** Builds the `queryFn` of an infinite query. `signal` stops a superseded refetch before its remaining pages. */
export function createPageLoader<Result>(
  fetchPage: (request: PageRequest) => Promise<{ data: Result }>,
  firstPageSize = FIRST_PAGE_SIZE,
): QueryFunction<Result, QueryKey, string | undefined> {
  return async ({ pageParam: cursor, signal }) =>
    (await fetchPage({ query: { cursor, limit: cursor ? NEXT_PAGE_SIZE : firstPageSize }, signal })).data;
}

export async function fetchAllItems<Item>(
  fetchPage: (request: PageRequest) => Promise<{ data: Page<Item> }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await fetchPage({ query: { cursor, limit: NEXT_PAGE_SIZE } });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) {
    void query.fetchNextPage();
  }
}
