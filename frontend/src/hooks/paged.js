import { LIMITS } from '#rules/limits';

/** Infinite-query options for a paged list. Each set of params has its own entry, so a late reply cannot replace a newer one. */
export const paged = (kind, params, read) => ({
  queryKey: [kind, params],
  queryFn: ({ pageParam }) => read({ ...params, page: pageParam }),
  initialPageParam: 1,
  getNextPageParam: (last, pages) =>
    pages.length * LIMITS.pageSize < last.total ? pages.length + 1 : undefined,
});
