// Once the phone has heard that something is no longer sold, no saved read may offer it again.
import { queryClient } from './queryClient';

/** Changes saved reads without making them look any newer. `change` returns undefined to leave one alone. */
function correct(queryKey, change) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.data)
      queryClient.setQueryData(query.queryKey, change, { updatedAt: query.state.dataUpdatedAt });
  }
}

export const dropRows = (isGone) =>
  correct(['products'], (list) => {
    const gone = list.pages.flatMap(({ items }) => items).filter(isGone).length;
    const without = (page) => ({
      ...page,
      items: page.items.filter((row) => !isGone(row)),
      total: page.total - gone,
    });
    return gone > 0 ? { ...list, pages: list.pages.map(without) } : undefined;
  });

/** Takes the inactive ones among these variants off saved products and searches. */
export function forgetWithdrawn(variants) {
  for (const { id, productId } of variants.filter(({ active }) => !active)) {
    correct(['product', productId], (product) => ({
      ...product,
      variants: product.variants.filter((variant) => variant.id !== id),
    }));
    const noneLeft = queryClient.getQueryData(['product', productId])?.variants.length === 0;
    dropRows((row) => row.matchedVariantId === id || (noneLeft && row.id === productId));
  }
}
