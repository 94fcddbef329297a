import { type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { persistedQueryOptions } from '@/lib/api/query-client';

type Page<Item> = { items: Item[]; nextCursor: string | null };

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type Options<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  persist?: boolean;
  enabled?: boolean;
};

/** A keyset-paginated list whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item>({ queryKey, fetchPage, persist, enabled }: Options<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    enabled,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages,
    ...(persist && persistedQueryOptions),
  });
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}
