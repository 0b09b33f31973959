import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { isAwaitingPayment } from '#rules/orderStatus';
import { keys, savedReads } from '../../services/cache/queries';
import { savedOrders } from '../../services/cache/savedLists';
import { server } from '../../services/network/server';
import { paged, useOrSaved } from '../reads/paged';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';

const AWAITING_PAYMENT_POLL_MS = 2000;

export function useOrders(filters) {
  const query = useRefetchOnFocus(
    useInfiniteQuery({ ...paged(keys.orders, filters, server.getOrders), placeholderData: keepPreviousData }),
  );
  return useOrSaved(query, filters, savedOrders);
}

/** One order. A payment's result is learnt by reading the order, so an unpaid one is read every few seconds. */
export function useOrder(id) {
  // A list that holds the order opens it at once, offline too.
  const inList = (list) => list?.pages.flatMap((page) => page.items).find((order) => order.id === id);
  const listed = () => savedReads(keys.orders()).find(({ data }) => inList(data));
  return useRefetchOnFocus(
    useQuery({
      queryKey: keys.order(id),
      queryFn: () => server.getOrder(id),
      initialData: () => inList(listed()?.data),
      initialDataUpdatedAt: () => listed()?.readAt,
      refetchInterval: ({ state: { data } }) =>
        Boolean(data && (isAwaitingPayment(data) || data.unresolved)) && AWAITING_PAYMENT_POLL_MS,
    }),
  );
}
