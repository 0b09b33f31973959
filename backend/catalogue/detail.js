// A product's page. Its text and prices are kept until the product's version moves; its stock is read every time.
import { LRUCache } from 'lru-cache';
import { inOptionOrder } from '#rules/optionOrder';
import { picturesFor } from '#rules/pictures';
import { prepared } from '../core/database/prepared.js';
import { notFound } from '../core/errors.js';
import { remembered } from '../core/store.js';
import { pictureUrl } from '../media/urls.js';
import { WAREHOUSE } from '../stock/locations.js';
import { withoutHtml } from '../values/html.js';
import { picturesOf } from './colourPictures.js';
import { activeVariantsOf, showVariant, warehouseQtyOf } from './variants.js';

const MOST_CHARACTERS_KEPT = 16_000_000;

const emptyCache = () =>
  new LRUCache({ maxSize: MOST_CHARACTERS_KEPT, sizeCalculation: (kept) => JSON.stringify(kept).length });

const activeProduct = (db, slot) =>
  db.selectFrom('products').where('id', '=', slot('id')).where('active', '=', 1);
const selectProduct = prepared((db, slot) => activeProduct(db, slot).selectAll());
const selectVersionAndStock = prepared((db, slot) =>
  activeProduct(db, slot)
    .leftJoin('stock', (join) => join.onRef('productId', '=', 'id').on('locationId', '=', WAREHOUSE))
    .select(['version', 'variantId', 'onHand', 'held']),
);

async function readAfresh(store, id) {
  const [product] = await selectProduct(store, { id });
  if (!product) throw notFound('product');
  const optionNames = JSON.parse(product.optionNames);
  const pictures = picturesOf(product);
  const withPicture = (row) => showVariant(row, picturesFor(pictures, JSON.parse(row.options))[0]?.id);
  const detail = {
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
    ...inOptionOrder(optionNames, (await activeVariantsOf(store, id)).map(withPicture)),
  };
  return { version: product.version, detail };
}

/** A kept page with the stock as it is now, or null if the product has changed. */
async function restocked(store, id, { version, detail }) {
  const rows = await selectVersionAndStock(store, { id });
  if (rows[0]?.version !== version) return null;
  const quantities = new Map(rows.map((row) => [row.variantId, warehouseQtyOf(row)]));
  const withStock = (variant) => ({ ...variant, warehouseQty: quantities.get(Number(variant.id)) ?? 0 });
  return { ...detail, variants: detail.variants.map(withStock) };
}

export async function readDetail(store, id) {
  const cache = remembered(store, 'product details', emptyCache);
  const current = cache.has(id) && (await restocked(store, id, cache.get(id)));
  if (current) return current;
  const fresh = await readAfresh(store, id);
  cache.set(id, fresh);
  return fresh.detail;
}
