import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { keys } from '../../services/cache/queries';
import { savedProducts } from '../../services/cache/savedLists';
import { readProduct } from '../../services/catalogue/products';
import { server } from '../../services/network/server';
import { useFulfilment } from '../cart/useCart';
import { paged, useOrSaved } from '../reads/paged';
import { useRefetchOnFocus } from '../reads/useRefetchOnFocus';

/** Coming back to a long list reads every loaded page again, which is dear on a poor connection. */
const LIST_FRESH_MS = 30_000;

export const useCategories = () =>
  useQuery({
    queryKey: keys.categories(),
    queryFn: async () => (await server.getCategories()).items,
    staleTime: 60_000,
  });

export const childrenOf = (categories, parentId) =>
  categories.filter((category) => category.parentId === parentId);

/** Products for `{ categoryId, q, brand, inStock, sort }`, with stock at the buyer's fulfilment. */
export function useProducts(filters) {
  const centreId = useFulfilment().centreId ?? undefined;
  const params = { ...filters, centreId };
  const query = useRefetchOnFocus(
    useInfiniteQuery({
      ...paged(keys.products, params, server.getProducts),
      // The old rows stay while new ones load, unless their badges are for somewhere else.
      placeholderData: (rows, last) => (last?.queryKey[1].centreId === centreId ? rows : undefined),
    }),
    LIST_FRESH_MS,
  );
  return useOrSaved(query, params, savedProducts);
}

export const useProduct = (id) => useQuery({ queryKey: keys.product(id), queryFn: () => readProduct(id) });
