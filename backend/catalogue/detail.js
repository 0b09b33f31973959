// A product's page. Its text and prices are kept until the product's version moves; its stock is read every time.
import { sumBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { inOptionOrder } from '#rules/optionOrder';
import { picturesFor } from '#rules/pictures';
import { prepared } from '../core/database/prepared.js';
import { notFound } from '../core/errors.js';
import { openJson } from '../core/http/json.js';
import { remembered } from '../core/store.js';
import { pictureUrl } from '../media/urls.js';
import { productStockAt, unpacked } from '../stock/levels.js';
import { WAREHOUSE } from '../stock/locations.js';
import { withoutHtml } from '../values/html.js';
import { picturesOf } from './colourPictures.js';
import { activeVariantsOf, showVariant } from './variants.js';

const MOST_CHARACTERS_KEPT = 32_000_000;

const emptyCache = () =>
  new LRUCache({
    maxSize: MOST_CHARACTERS_KEPT,
    sizeCalculation: (page) => sumBy([page, ...page.variants], ({ opening }) => opening.length),
  });

const activeProduct = (db, slot) =>
  db.selectFrom('products').where('id', '=', slot('id')).where('active', '=', 1);
const selectProduct = prepared((db, slot) => activeProduct(db, slot).selectAll());
const selectVersionAndStock = prepared((db, slot) =>
  activeProduct(db, slot).select(['version', productStockAt(db, WAREHOUSE)]),
);

const withoutStock = ({ warehouseQty: _, ...variant }) => ({
  id: Number(variant.id),
  opening: openJson(variant),
});

async function readAfresh(store, id) {
  const [product] = await selectProduct(store, { id });
  if (!product) throw notFound('product');
  const optionNames = JSON.parse(product.optionNames);
  const pictures = picturesOf(product);
  const withPicture = (row) => showVariant(row, picturesFor(pictures, JSON.parse(row.options))[0]?.id);
  const { variants, optionValues } = inOptionOrder(
    optionNames,
    (await activeVariantsOf(store, id)).map(withPicture),
  );
  const opening = openJson({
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
    optionValues,
  });
  return {
    page: { version: product.version, opening, variants: variants.map(withoutStock) },
    quantities: new Map(variants.map((variant) => [Number(variant.id), variant.warehouseQty])),
  };
}

function pageJson(page, quantities) {
  const withStock = ({ id, opening }) => `${opening}"warehouseQty":${quantities.get(id) ?? 0}}`;
  return `${page.opening}"variants":[${page.variants.map(withStock).join()}]}`;
}

/** The JSON of `GET /products/:id`. */
export async function productJson(store, id) {
  const cache = remembered(store, 'product details', emptyCache);
  const kept = cache.get(id);
  if (kept) {
    const [row] = await selectVersionAndStock(store, { id });
    if (row?.version === kept.version) return pageJson(kept, new Map(unpacked(row.packed)));
  }
  const { page, quantities } = await readAfresh(store, id);
  cache.set(id, page);
  return pageJson(page, quantities);
}
