// Products and variants as staff read and change them, inactive ones included.
import { chunk } from 'es-toolkit';
import { recordShape } from '../core/database/records.js';
import { invalid, notFound, refused } from '../core/errors.js';
import { recordCounts } from '../stock/counts.js';
import { NEVER_COUNTED } from '../stock/countTimes.js';
import { WAREHOUSE } from '../stock/locations.js';
import { ensureCategory, lockCategories } from './categoryEditing.js';
import { catalogueChanged } from './changes.js';
import { optionClashes, optionNamesOf } from './optionClashes.js';

export const MOST_PICTURES = 12;

const productShape = recordShape({
  json: ['specs', 'standards', 'optionNames', 'pictureIds', 'pictureColours'],
  flags: ['active'],
});
const variantShape = recordShape({ json: ['options'], flags: ['active'] });

// A statement can take only so many values.
const ROWS_AT_ONCE = 1000;
const inParts = (rows) => chunk(rows, ROWS_AT_ONCE);

/** The products that `narrow` picks from the query, each with its `variants`. */
export async function readProducts(store, narrow) {
  const rows = await narrow(store.db.selectFrom('products').selectAll()).execute();
  const products = new Map(rows.map((row) => [row.id, { ...productShape.toRecord(row), variants: [] }]));
  if (products.size === 0) return [];
  const variants = await store.db
    .selectFrom('variants')
    .selectAll()
    .where('productId', 'in', [...products.keys()])
    .orderBy('id')
    .execute();
  for (const row of variants) products.get(row.productId).variants.push(variantShape.toRecord(row));
  return [...products.values()];
}

export async function readProduct(store, id) {
  const [product] = await readProducts(store, (query) => query.where('id', '=', id));
  if (!product) throw notFound('product');
  return product;
}

/** Every product, a few hundred at a time. */
export async function* productPages(store) {
  for (let after = 0; ;) {
    const page = await readProducts(store, (query) => query.where('id', '>', after).orderBy('id').limit(200));
    if (page.length === 0) return;
    yield page;
    after = page.at(-1).id;
  }
}

async function saveFields(tx, tree, { id, categoryPath, fields }) {
  if (fields.categoryId !== undefined && !tree.get(fields.categoryId)) {
    throw invalid({ categoryId: 'Choose a category from the list.' });
  }
  const row = productShape.toRow(fields);
  if (categoryPath) row.categoryId = await ensureCategory(tx, tree, categoryPath);
  if (!id)
    return (await tx.db.insertInto('products').values(row).returning('id').executeTakeFirstOrThrow()).id;
  if (Object.keys(row).length > 0)
    await tx.db.updateTable('products').set(row).where('id', '=', id).execute();
  return id;
}

async function addVariants(tx, variants) {
  const rows = variants.map(({ productId, fields }) =>
    variantShape.toRow({ productId, options: {}, active: true, ...fields }),
  );
  const added = await tx.db.insertInto('variants').values(rows).returning(['id', 'sku']).execute();
  const ids = new Map(added.map(({ id, sku }) => [sku, id]));
  const opening = variants
    .filter(({ warehouseQty }) => warehouseQty > 0)
    .map(({ productId, fields, warehouseQty }) => ({
      variantId: ids.get(fields.sku),
      productId,
      locationId: WAREHOUSE,
      qty: warehouseQty,
    }));
  await recordCounts(tx, opening, NEVER_COUNTED);
}

async function changeVariants(tx, variants) {
  // A variant that moves takes its stock rows along, and orders lock those in this order too.
  for (const { id, productId, fields } of variants.toSorted((a, b) => a.id - b.id)) {
    const row = variantShape.toRow({ ...fields, productId });
    await tx.db.updateTable('variants').set(row).where('id', '=', id).execute();
  }
}

async function settleOptions(tx, productIds, movesFrom) {
  for (const product of await readProducts(tx, (query) => query.where('id', 'in', productIds))) {
    const [clash] = optionClashes(product.variants.filter(({ id }) => movesFrom.get(id) !== product.id));
    if (clash) throw refused('options_clash', clash.message);
    const optionNames = JSON.stringify(optionNamesOf(product.variants));
    if (optionNames === JSON.stringify(product.optionNames)) continue;
    await tx.db.updateTable('products').set({ optionNames }).where('id', '=', product.id).execute();
  }
}

/**
 * Saves whole products in one transaction, and returns their ids. Each edit is
 * `{ id?, fields, categoryPath?, variants: [{ id?, fields, warehouseQty? }] }`, where no `id` means new.
 * A variant listed under another product than its own moves there. `movesFrom` maps each variant that
 * moves, now or in a later call, to the product that it leaves.
 */
export const saveProducts = (store, edits, movesFrom = new Map()) =>
  store.transact(async (tx) => {
    const tree = await lockCategories(tx);
    const productIds = [];
    for (const edit of edits) productIds.push(await saveFields(tx, tree, edit));
    const variants = edits.flatMap(
      (edit, at) => edit.variants?.map((variant) => ({ ...variant, productId: productIds[at] })) ?? [],
    );
    const changed = variants.filter(({ id }) => id);
    await changeVariants(tx, changed);
    for (const part of inParts(variants.filter(({ id }) => !id))) await addVariants(tx, part);

    const left = changed.flatMap(({ id }) => movesFrom.get(id) ?? []);
    const varied = new Set([...variants.map(({ productId }) => productId), ...left]);
    for (const ids of inParts([...varied])) await settleOptions(tx, ids, movesFrom);
    for (const ids of inParts([...productIds, ...new Set(left)])) await catalogueChanged(tx, ids);
    return productIds;
  });

/** Replaces a product's pictures with what `change` makes of the list as it stands. `colours` are new ones, by id. */
export const changePictures = (store, id, change, colours = {}) =>
  store.transact(async (tx) => {
    await catalogueChanged(tx);
    const product = await readProduct(tx, id);
    const pictureIds = [...new Set(change(product.pictureIds))];
    if (pictureIds.length > MOST_PICTURES)
      throw invalid({ pictures: `A product has at most ${MOST_PICTURES} pictures.` });
    const coloured = Object.entries({ ...product.pictureColours, ...colours }).filter(
      ([pictureId, colour]) => colour && pictureIds.includes(pictureId),
    );
    await saveProducts(tx, [{ id, fields: { pictureIds, pictureColours: Object.fromEntries(coloured) } }]);
  });
