import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<PageData extends Page<unknown>> = UseInfiniteQueryResult<InfiniteData<PageData>>;

const MAX_PAGE_SIZE = 500;

/** The options that `useInfiniteQuery` needs for any list route. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.nextCursor ?? undefined,
};

export async function fetchAllPages<Item>(
  fetchPage: (query: { limit: number; cursor?: string }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
