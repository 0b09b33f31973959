import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useReducer } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { LIMITS } from '#rules/limits';
import { connection } from '../../services/network/connection';

/**
 * Infinite-query options for a paged list. Each set of params has its own entry, and its request is abandoned once
 * no screen wants it, as when typing has moved on.
 */
export const paged = (keyOf, params, read) => ({
  queryKey: keyOf(params),
  queryFn: ({ pageParam, signal }) => read({ ...params, page: pageParam }, signal),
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
  const navigation = useNavigation();
  const [visit, revisit] = useReducer((count) => count + 1, 0);
  useEffect(() => (needed ? navigation.addListener('focus', revisit) : undefined), [needed, navigation]);
  const asked = useShallow((value) => value)({ ...params, visit });
  const saved = useMemo(() => needed && fromSaved(asked), [needed, fromSaved, asked]);
  if (!saved) return query;
  return {
    data: { pages: [saved] },
    dataUpdatedAt: saved.readAt,
    isPartial: !saved.complete,
    refetch: query.refetch,
  };
}
