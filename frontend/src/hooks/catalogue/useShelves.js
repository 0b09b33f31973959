// What Shop offers each buyer, as a product list's rows.
import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { qtyFor } from '#rules/stock';
import { keys } from '../../services/cache/queries';
import { readProduct } from '../../services/catalogue/products';
import { readUsual } from '../../services/catalogue/usual';
import { viewed } from '../../services/catalogue/viewed';
import { useFulfilment } from '../cart/useCart';
import { useLevels, useStockRead } from '../centres/useStock';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';

const USUAL_FRESH_MS = 60_000;

/** The signed-in buyer's usual items, with their stock for the fulfilment. */
export function useUsual() {
  const { data, isPending } = useRefetchOnFocus(
    useQuery({ queryKey: keys.usual(), queryFn: readUsual }),
    USUAL_FRESH_MS,
  );
  const variantIds = useMemo(() => data?.map(({ variant }) => variant.id) ?? [], [data]);
  useStockRead({ variantIds });
  const levels = useLevels(variantIds);
  const fulfilment = useFulfilment();
  const rows = useMemo(
    () => data?.map((row, at) => ({ ...row, qty: qtyFor(levels[at], fulfilment) })) ?? [],
    [data, levels, fulfilment],
  );
  return { rows, isPending, readTimes: levels.map((read) => read?.readAt) };
}

const rowsOf = (results) =>
  results
    .filter(({ data }) => data?.variants.length > 0)
    .map(({ data: { id, name, imageUrl, variants } }) => {
      const prices = variants.map(({ priceCents }) => priceCents);
      return {
        id,
        name,
        imageUrl,
        fromPriceCents: Math.min(...prices),
        pricesVary: new Set(prices).size > 1,
      };
    });

/** The products last opened, from their saved copies, so they cost no signal. */
export function useViewedLately() {
  const queries = useStore(viewed, (state) => state.productIds).map((id) => ({
    queryKey: keys.product(id),
    queryFn: () => readProduct(id),
    enabled: false,
  }));
  return useQueries({ queries, combine: rowsOf });
}
