import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { periodDates } from '#rules/jobs';
import { isAwaitingPayment } from '#rules/orderStatus';
import { keys, latestOrder, savedReads } from '../../services/cache/queries';
import { savedOrders } from '../../services/cache/savedLists';
import { server } from '../../services/network/server';
import { paged, useOrSaved } from '../reads/paged';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';
import { useNow } from '../ui/useNow';

const AWAITING_PAYMENT_POLL_MS = 2000;

export function useOrders(filters) {
  const query = useRefetchOnFocus(
    useInfiniteQuery({ ...paged(keys.orders, filters, server.getOrders), placeholderData: keepPreviousData }),
  );
  return useOrSaved(query, filters, savedOrders);
}

export const usePeriodDates = (period) => periodDates(period, useNow());

export function useJobs(period) {
  const dates = usePeriodDates(period);
  return useRefetchOnFocus(useQuery({ queryKey: keys.jobs(dates), queryFn: () => server.getJobs(dates) }));
}

/** Read again whenever the balance moves, so that the two agree. */
export function useUnsettledOrders(owingCents) {
  const query = useInfiniteQuery(paged(keys.unsettled, {}, server.getUnsettledOrders));
  const { refetch } = query;
  useEffect(() => void refetch({ cancelRefetch: false }), [owingCents, refetch]);
  return query;
}

export const orderQuery = (id) => ({
  queryKey: keys.order(id),
  queryFn: () => server.getOrder(id).then(latestOrder),
});

/** One order. A payment's result is learnt by reading the order, so an unpaid one is read every few seconds. */
export function useOrder(id) {
  // A list that holds the order opens it at once, offline too.
  const inList = (list) => list?.pages.flatMap((page) => page.items).find((order) => order.id === id);
  const listed = () => savedReads(keys.orders()).find(({ data }) => inList(data));
  return useRefetchOnFocus(
    useQuery({
      ...orderQuery(id),
      initialData: () => inList(listed()?.data),
      initialDataUpdatedAt: () => listed()?.readAt,
      refetchInterval: ({ state: { data } }) =>
        Boolean(data && (isAwaitingPayment(data) || data.unresolved)) && AWAITING_PAYMENT_POLL_MS,
    }),
  );
}

/** Counts down from the server's figure, so the phone's own clock need not be right. */
export const useSecondsToPay = (order, readAt, everyMs) =>
  Math.max(0, Math.round(order.paymentSecondsLeft - Math.max(0, useNow(everyMs) - readAt) / 1000));
