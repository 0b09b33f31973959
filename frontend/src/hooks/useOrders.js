import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { isAwaitingPayment } from '#rules/orderStatus';
import { server } from '../services/server';
import { paged } from './paged';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const AWAITING_PAYMENT_POLL_MS = 2000;

export const useOrders = (filters) =>
  useRefetchOnFocus(
    useInfiniteQuery({ ...paged('orders', filters, server.getOrders), placeholderData: keepPreviousData }),
  );

/** One order. A payment's result is learnt by reading the order, so an unpaid one is read every few seconds. */
export function useOrder(id) {
  const client = useQueryClient();
  const fromList = () =>
    client
      .getQueriesData({ queryKey: ['orders'] })
      .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
      .find((order) => order.id === id);
  return useRefetchOnFocus(
    useQuery({
      queryKey: ['order', id],
      queryFn: () => server.getOrder(id),
      initialData: fromList,
      refetchInterval: ({ state }) => state.data && isAwaitingPayment(state.data) && AWAITING_PAYMENT_POLL_MS,
    }),
  );
}
