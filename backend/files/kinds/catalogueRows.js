// Reads a catalogue file's rows into records, with codes and names spelt as the store has them.
import { CategoryTree } from '../../catalogue/categoryEditing.js';
import { productPages } from '../../catalogue/editing.js';
import { Spellings, spellingsOf } from '../../catalogue/spellings.js';
import { quoted } from '../../values/index.js';
import { gather, hasNeeded, refuseLostZeros } from '../records.js';
import { SkuMatcher } from '../skus.js';
import { optionColumns, productColumns, variantColumns } from './catalogueColumns.js';

const PRODUCT_NAMES = Object.keys(productColumns);
const VARIANT_NAMES = [...Object.keys({ ...variantColumns, ...optionColumns }), 'warehouse_qty'];

/** The whole catalogue: `products` by code, `variants` by SKU, its `tree` and its `spellings`. */
export async function readStored(store) {
  const [tree, products, variants] = [await CategoryTree.read(store), new Map(), new Map()];
  for await (const page of productPages(store)) {
    for (const product of page) {
      products.set(product.code, Object.assign(product, { category: tree.path(product.categoryId) }));
      for (const variant of product.variants) {
        variants.set(variant.sku, Object.assign(variant, { productCode: product.code }));
      }
    }
  }
  return { tree, products, variants, spellings: spellingsOf([...products.values()]) };
}

/** The path as the store spells it. One that is new joins `tree`, so that later rows spell it the same. */
function spellCategory(tree, names, row, report) {
  let parentId = null;
  for (const name of names) {
    const known = tree.child(parentId, name);
    parentId = (known ?? tree.add({ id: `${parentId}>${name}`, parentId, name })).id;
    if (!known) report.mention(row, () => `New category ${quoted(tree.path(parentId))}`);
  }
  return tree.path(parentId);
}

/** Gives a record for each of the file's `products`, with its `variants`, and those by SKU with their `productCode`. */
export async function readRows(table, stored, report) {
  const [skus, codes] = [new SkuMatcher(stored.variants), new SkuMatcher(stored.products)];
  const [products, variants] = [new Map(), new Map()];
  const newCodes = new Spellings([]);
  const withoutCode = [];
  const addToProduct = ({ productCode }, row, values) =>
    gather(table, products, productCode, row).add(row, values, PRODUCT_NAMES);
  await table.eachRow((row) => {
    table.read(row, 'sku', (cell) => skus.refuseIfUnclear(cell), table.cell(row, 'sku'));
    const values = table.values(row);
    if (!values) return;
    values.product_code &&= codes.find(values.product_code) ?? newCodes.of(values.product_code);
    const variant = gather(table, variants, skus.find(values.sku) ?? values.sku, row.number);
    variant.add(row.number, values, VARIANT_NAMES);

    variant.productCode = variant.values.product_code ?? stored.variants.get(variant.key)?.productCode;
    values.brand &&= stored.spellings.brands.of(values.brand);
    values.category &&= spellCategory(stored.tree, values.category, row.number, report);
    if (variant.productCode === undefined) withoutCode.push([variant, row.number, values]);
    else addToProduct(variant, row.number, values);
  });
  // A faulty row may be the one that names a product, so this stops before further checks can mislead.
  refuseLostZeros(variants, skus, 'sku', report);
  for (const [variant, row, values] of withoutCode) {
    if (hasNeeded(variant, variantColumns, 'SKU')) addToProduct(variant, row, values);
  }
  refuseLostZeros(products, codes, 'product_code', report);

  for (const product of products.values()) product.variants = [];
  for (const variant of variants.values()) products.get(variant.productCode).variants.push(variant);
  return { products, variants };
}
