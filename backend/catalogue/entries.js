// What lists and search keep in memory about a product.
import { fold } from '#rules/text';
import { prepared } from '../core/database/prepared.js';
import { pictureUrl } from '../media/urls.js';

const selectProducts = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('products')
    .select(['id', 'categoryId', 'name', 'brand', 'standards', 'pictureIds', 'pictureColours', 'active'])
    .where(oneOf('id', 'ids'))
    .orderBy('id'),
);
const selectVariants = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('variants')
    .select(['id', 'productId', 'sku', 'options', 'priceCents', 'active'])
    .where(oneOf('productId', 'ids')),
);

/** An entry's `variants` are those that can be bought, and the rest are `withdrawn`. */
export async function readEntries(store, ids, categoryNames) {
  const entries = new Map();
  const activeIds = new Set();
  for (const row of await selectProducts(store, { ids })) {
    if (row.active) activeIds.add(row.id);
    entries.set(row.id, {
      id: row.id,
      categoryId: row.categoryId,
      categories: categoryNames.get(row.categoryId) ?? [],
      name: row.name,
      brand: row.brand,
      standards: JSON.parse(row.standards),
      sortName: fold(row.name),
      imageUrl: pictureUrl(JSON.parse(row.pictureIds)[0], 'list'),
      pictureIds: row.pictureIds,
      pictureColours: row.pictureColours,
      fromPriceCents: Infinity,
      variants: [],
      withdrawn: [],
      withdrawnIds: [],
    });
  }
  for (const { id, productId, sku, options, priceCents, active } of await selectVariants(store, { ids })) {
    const entry = entries.get(productId);
    const variant = { id, sku, options: JSON.parse(options), priceCents };
    if (activeIds.has(productId) && active && priceCents > 0) {
      entry.variants.push(variant);
      entry.fromPriceCents = Math.min(entry.fromPriceCents, priceCents);
    } else {
      entry.withdrawn.push(variant);
      entry.withdrawnIds.push(id);
    }
  }
  return entries;
}

/** The entry as if it had only this variant, so that its price and stock are the variant's. */
export const narrowedTo = (entry, variant) => ({
  ...entry,
  isNarrowed: true,
  fromPriceCents: variant.priceCents,
  variants: [variant],
  withdrawnIds: entry.withdrawnIds.concat(
    entry.variants.filter((other) => other !== variant).map(({ id }) => id),
  ),
});
