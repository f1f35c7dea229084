export type Cursor = string | null;

/** The options of an infinite query whose pages are `{ items, nextCursor }`. */
export const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (page: { nextCursor: Cursor }): Cursor => page.nextCursor,
};
