import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { LIMITS } from '#rules/limits';
import { connection } from '../../services/network/connection';

/** Infinite-query options for a paged list. Each set of params has its own entry, so a late reply cannot replace a newer one. */
export const paged = (keyOf, params, read) => ({
  queryKey: keyOf(params),
  queryFn: ({ pageParam }) => read({ ...params, page: pageParam }),
  initialPageParam: 1,
  getNextPageParam: (last, pages) =>
    pages.length * LIMITS.pageSize < last.total ? pages.length + 1 : undefined,
});

/** A paged query or, while it has no rows of its own and none are coming, the page that `fromSaved(params)` makes. */
export function useOrSaved(query, params, fromSaved) {
  const struggling = useStore(connection, ({ online, slow }) => !online || slow);
  const unread = query.data === undefined || query.isPlaceholderData;
  const needed = unread && (struggling || (query.isError && !query.error.refused));
  // Another screen may have learnt something, so the page is made again on coming back to this one.
  const asked = useShallow((value) => value)({ ...params, focused: useIsFocused() });
  const saved = useMemo(() => needed && fromSaved(asked), [needed, fromSaved, asked]);
  if (!saved) return query;
  return {
    data: { pages: [saved] },
    dataUpdatedAt: saved.readAt,
    isPartial: !saved.complete,
    refetch: query.refetch,
  };
}
