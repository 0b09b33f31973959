import { useIsFocused } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isOpen, newsOf } from '#rules/orderNews';
import { keys } from '../../services/cache/queries';
import { checkOrders, followed, markSeen, newestFirst } from '../../services/orders/followedOrders';
import { useMe, useSignedIn } from '../account/useAccount';
import { orderQuery } from './useOrders';

// Leaves a slow connection 10 s in which to show a change within 30.
const CHECK_EVERY_MS = 20_000;

/** `{ order, readAt, news }` for each followed order, newest first. It asks nothing of the network. */
export function useFollowedOrders() {
  const seen = useStore(followed, (state) => state.seen);
  const ids = useSignedIn() ? newestFirst(seen) : [];
  return useQueries({ queries: ids.map((id) => ({ ...orderQuery(id), enabled: false })) })
    .filter(({ data }) => data)
    .map(({ data: order, dataUpdatedAt: readAt }) => ({
      order,
      readAt,
      news: newsOf(order, seen[order.id]),
    }));
}

/** The ids of the orders with a change that the buyer has not seen. */
export const useUnseenIds = () => useFollowedOrders().flatMap(({ order, news }) => (news ? order.id : []));

/** While an order is open, checks for changes every so often with the app in front, and on coming back to it. */
export function useOrderChecks() {
  const me = useMe().data;
  const closed = useFollowedOrders().filter(({ order }) => !isOpen(order));
  // An order whose saved copy has gone, as they do when a session ends, counts as open until it is read again.
  const hasOpen = useStore(followed, ({ seen }) => Object.keys(seen).length > closed.length);
  useQuery({
    queryKey: keys.orderCheck(me?.id),
    queryFn: checkOrders,
    enabled: Boolean(me && (hasOpen || me.hasOpenOrders)),
    refetchInterval: CHECK_EVERY_MS,
    notifyOnChangeProps: [],
    gcTime: 0,
  });
}

/** Counts an order as seen while this screen is the one in view. */
export function useSeen(order) {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) markSeen(order);
  }, [focused, order]);
}
