import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { readCentres, readStock } from '../services/stock';
import { useRefetchOnFocus } from './useRefetchOnFocus';

/** The directory of trade centres: `{ items, asOf }`. Every stock read renews it too. */
export const useCentres = () =>
  useQuery({ queryKey: ['centres'], queryFn: readCentres, staleTime: 10 * 60_000 });

/** Keeps stock fresh for `{ productId }` or `{ variantIds }`, in one request. `useLevels` has the figures. */
export const useStockRead = (scope, live = true) =>
  useRefetchOnFocus(
    useQuery({
      queryKey: ['stockRead', scope],
      queryFn: async () => Boolean(await readStock(scope)),
      enabled: live && scope.variantIds?.length !== 0,
      gcTime: 0,
    }),
  );

const dataOf = (results) => results.map((result) => result.data);

/** Each variant's stock as last read, or undefined where it never has been. */
export const useLevels = (variantIds) =>
  useQueries({
    queries: variantIds.map((id) => ({ queryKey: ['stock', id], queryFn: skipToken })),
    combine: dataOf,
  });
