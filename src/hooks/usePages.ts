import { useMemo } from 'react';

interface InfiniteQuery<Item> {
  currentData?: { pages: { items: Item[] }[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage?: boolean;
  hasNextPage?: boolean;
  fetchNextPage?(): unknown;
  refetch(): PromiseLike<unknown>;
}

export interface Pages<Item> {
  /** `failed` means that nothing is loaded. A later failure sets `error` and keeps the items. */
  state: 'loading' | 'failed' | 'empty' | 'loaded';
  items: Item[];
  error: unknown;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refresh(): PromiseLike<unknown>;
}

/** Flattens the result of an infinite query into one list and its state. */
export function usePages<Item>(query: InfiniteQuery<Item>): Pages<Item> {
  const { currentData, isFetching, hasNextPage = false, isFetchingNextPage = false } = query;
  // RTK Query keeps the previous error while it tries again.
  const error = isFetching ? undefined : query.error;
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items) ?? [], [currentData]);

  function getState(): Pages<Item>['state'] {
    if (currentData === undefined || currentData.pages.length === 0) {
      return error ? 'failed' : 'loading';
    }
    return items.length === 0 ? 'empty' : 'loaded';
  }

  return {
    state: getState(),
    items,
    error,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isFetching) {
        query.fetchNextPage?.();
      }
    },
    refresh: () => query.refetch(),
  };
}
