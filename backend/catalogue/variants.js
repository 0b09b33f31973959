import { availableQty } from '#rules/stock';
import { prepared } from '../core/database/prepared.js';
import { pictureUrl } from '../media/urls.js';
import { WAREHOUSE } from '../stock/locations.js';
import { pictureIdFor } from './colourPictures.js';

const VARIANT_COLUMNS = [
  'variants.id',
  'variants.productId',
  'sku',
  'options',
  'priceCents',
  'variants.active',
];

const withWarehouseStock = (db) =>
  db
    .selectFrom('variants')
    .leftJoin('stock', (join) =>
      join.onRef('stock.variantId', '=', 'variants.id').on('stock.locationId', '=', WAREHOUSE),
    )
    .select([...VARIANT_COLUMNS, 'onHand', 'held']);

const selectByIds = prepared((db, _slot, oneOf) =>
  withWarehouseStock(db)
    .innerJoin('products', 'products.id', 'variants.productId')
    .select(['name', 'pictureIds', 'pictureColours', 'products.active as productActive'])
    .where(oneOf('variants.id', 'ids', { fewIds: true })),
);

const selectByProduct = prepared((db, slot) =>
  withWarehouseStock(db)
    .where('variants.productId', '=', slot('id'))
    .where('variants.active', '=', 1)
    .where('priceCents', '>', 0)
    .orderBy('variants.id'),
);

/** Variants with their picture and product's name. One at $0, or of an inactive product, is inactive. */
export async function readVariants(store, ids) {
  const rows = await selectByIds(store, { ids });
  for (const row of rows) {
    row.active &&= row.priceCents > 0 ? row.productActive : 0;
    row.pictureId = pictureIdFor(row, JSON.parse(row.options));
  }
  return rows;
}

export const showVariant = (row, pictureId) => ({
  id: String(row.id),
  productId: String(row.productId),
  sku: row.sku,
  options: JSON.parse(row.options),
  priceCents: row.priceCents,
  warehouseQty: availableQty(row.onHand ?? 0, row.held ?? 0),
  active: row.active === 1,
  imageUrl: pictureUrl(pictureId, 'list'),
});

export async function listVariants(store, ids) {
  const rows = (await readVariants(store, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return rows.map((row) => ({ ...showVariant(row, row.pictureId), name: row.name }));
}

export const activeVariantsOf = (store, productId) => selectByProduct(store, { id: productId });

export const activeVariantIds = async (store, productId) =>
  (await activeVariantsOf(store, productId)).map((row) => row.id);
