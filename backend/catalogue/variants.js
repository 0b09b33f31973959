import { inOptionOrder } from '#rules/optionOrder';
import { picturesFor } from '#rules/pictures';
import { availableQty } from '#rules/stock';
import { prepared } from '../core/database/prepared.js';
import { notFound } from '../core/errors.js';
import { pictureUrl } from '../media/urls.js';
import { WAREHOUSE } from '../stock/locations.js';
import { withoutHtml } from '../values/html.js';
import { pictureIdFor, picturesOf } from './colourPictures.js';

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
    .where(oneOf('variants.id', 'ids')),
);

const selectByProduct = prepared((db, slot) =>
  withWarehouseStock(db)
    .where('variants.productId', '=', slot('id'))
    .where('variants.active', '=', 1)
    .where('priceCents', '>', 0)
    .orderBy('variants.id'),
);

const selectProduct = prepared((db, slot) =>
  db.selectFrom('products').selectAll().where('id', '=', slot('id')).where('active', '=', 1),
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

const showVariant = (row, pictureId) => ({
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

export const activeVariantIds = async (store, productId) =>
  (await selectByProduct(store, { id: productId })).map((row) => row.id);

export async function readProduct(store, id) {
  const [product] = await selectProduct(store, { id });
  if (!product) throw notFound('product');
  const optionNames = JSON.parse(product.optionNames);
  const pictures = picturesOf(product);
  const withPicture = (row) => showVariant(row, picturesFor(pictures, JSON.parse(row.options))[0]?.id);
  return {
    id: String(product.id),
    categoryId: String(product.categoryId),
    name: product.name,
    brand: product.brand,
    description: withoutHtml(product.description),
    specs: JSON.parse(product.specs),
    standards: JSON.parse(product.standards),
    imageUrl: pictureUrl(pictures[0]?.id, 'list'),
    imageUrls: pictures.map((picture) => pictureUrl(picture.id, 'detail')),
    imageColours: pictures.map((picture) => picture.colour),
    optionNames,
    active: true,
    ...inOptionOrder(optionNames, (await selectByProduct(store, { id })).map(withPicture)),
  };
}
