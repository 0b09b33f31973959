import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { isAwaitingPayment } from '#rules/orderStatus';
import { savedOrders } from '../services/savedLists';
import { server } from '../services/server';
import { paged, useOrSaved } from './paged';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const AWAITING_PAYMENT_POLL_MS = 2000;

export function useOrders(filters) {
  const query = useRefetchOnFocus(
    useInfiniteQuery({ ...paged('orders', filters, server.getOrders), placeholderData: keepPreviousData }),
  );
  return useOrSaved(query, filters, savedOrders);
}

/** One order. A payment's result is learnt by reading the order, so an unpaid one is read every few seconds. */
export function useOrder(id) {
  const client = useQueryClient();
  // A list that holds the order opens it at once, offline too.
  const inList = (list) => list?.pages.flatMap((page) => page.items).find((order) => order.id === id);
  const listed = () =>
    client
      .getQueryCache()
      .findAll({ queryKey: ['orders'] })
      .find((query) => inList(query.state.data))?.state;
  return useRefetchOnFocus(
    useQuery({
      queryKey: ['order', id],
      queryFn: () => server.getOrder(id),
      initialData: () => inList(listed()?.data),
      initialDataUpdatedAt: () => listed()?.dataUpdatedAt,
      refetchInterval: ({ state: { data } }) =>
        Boolean(data && (isAwaitingPayment(data) || data.unresolved)) && AWAITING_PAYMENT_POLL_MS,
    }),
  );
}
