import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { keys } from '../../services/cache/queries';
import { readCentres, readStock } from '../../services/centres/stock';
import { useReadAt } from '../reads/useReadAt';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';

/** The directory of trade centres: `{ items, asOf }`. Every stock read renews it too. */
export const useCentres = () =>
  useQuery({ queryKey: keys.centres(), queryFn: readCentres, staleTime: 10 * 60_000 });

/** Keeps stock fresh for `{ productId }` or `{ variantIds }`, in one request. `useLevels` has the figures. */
export const useStockRead = (scope, live = true) =>
  useRefetchOnFocus(
    useQuery({
      queryKey: keys.stockRead(scope),
      queryFn: async () => Boolean(await readStock(scope)),
      enabled: live && scope.variantIds?.length !== 0,
      notifyOnChangeProps: ['dataUpdatedAt'],
      gcTime: 0,
    }),
  );

const levelsQuery = (id) => ({ queryKey: keys.stock(id), queryFn: skipToken, notifyOnChangeProps: ['data'] });
const dataOf = (results) => results.map((result) => result.data);

/** Each variant's stock as last read, or undefined where it never has been. */
export function useLevels(variantIds) {
  const queries = useMemo(() => variantIds.map(levelsQuery), [variantIds]);
  // The library's `combine` would compare every variant's figures again for each one that a reply holds.
  const levels = useShallow(dataOf)(useQueries({ queries }));
  useReadAt(levels.map((read) => read?.readAt));
  return levels;
}

/** The same for one variant, or none. Unlike `useLevels`, a change of variant does not draw the screen twice. */
export function useVariantLevels(variantId = null) {
  const { data } = useQuery(levelsQuery(variantId));
  useReadAt([data?.readAt]);
  return data;
}
