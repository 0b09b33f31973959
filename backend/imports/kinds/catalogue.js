import { counted } from '#rules/text';
import { CategoryTree, splitPath } from '../../catalogue/categoryEditing.js';
import { productPages, saveProducts } from '../../catalogue/editing.js';
import { optionClashes } from '../../catalogue/optionClashes.js';
import { readLevelsAt } from '../../stock/counts.js';
import { WAREHOUSE } from '../../stock/locations.js';
import { quoted } from '../cells.js';
import { asCell, describeChange, differences, gather, hasNeeded } from '../records.js';
import { SkuLookalikes } from '../skus.js';
import { openTable } from '../table.js';
import { columns, productColumns, variantColumns } from './catalogueColumns.js';
import { CataloguePictures } from './cataloguePictures.js';

const ROWS_AT_ONCE = 400;
const PRODUCT_NAMES = Object.keys(productColumns);
const VARIANT_NAMES = [...Object.keys(variantColumns), 'warehouse_qty'];

export const unit = 'Variants';

async function readStored(store) {
  const stored = { tree: await CategoryTree.read(store), products: new Map(), variants: new Map() };
  for await (const page of productPages(store)) {
    for (const product of page) {
      stored.products.set(
        product.code,
        Object.assign(product, { category: stored.tree.path(product.categoryId) }),
      );
      for (const variant of product.variants) {
        stored.variants.set(variant.sku, Object.assign(variant, { productCode: product.code }));
      }
    }
  }
  return stored;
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

/** Gathers rows into a record for each product, with a record for each of its `variants`. */
async function readRows(table, stored, report) {
  const lookalikes = new SkuLookalikes(stored.variants);
  const [products, variants] = [new Map(), new Map()];
  const productCodeOf = ({ key, values }) => values.product_code ?? stored.variants.get(key)?.productCode;
  await table.eachRow((row) => {
    table.read(row, 'sku', (cell) => lookalikes.refuseIfUnclear(cell), table.cell(row, 'sku'));
    const values = table.values(row);
    if (!values) return;
    const variant = gather(variants, values.sku, row.number);
    variant.add(row.number, values, report, VARIANT_NAMES);

    const code = productCodeOf(variant);
    if (code === undefined) return hasNeeded(variant, variantColumns, 'SKU', report);
    const product = gather(products, code, row.number);
    if (values.category) values.category = spellCategory(stored.tree, values.category, row.number, report);
    product.add(row.number, values, report, PRODUCT_NAMES);
  });
  // A faulty row may be the one that names a product, so further checks would only mislead.
  report.refuseIfFaulty();
  for (const variant of variants.values())
    (products.get(productCodeOf(variant)).variants ??= []).push(variant);
  return { products, variants };
}

function planVariant(record, stored, report) {
  const was = stored.variants.get(record.key);
  if (!was && !hasNeeded(record, variantColumns, 'SKU', report)) return null;
  const changed = differences(was, record.values, variantColumns);
  const { productCode: _, ...fields } = changed ?? {};
  if (was)
    return (
      changed && { id: was.id, fields, describe: () => describeChange(record, was, changed, variantColumns) }
    );

  const given = record.values.warehouse_qty ?? 0;
  if (given < 0)
    report.note(record.rows.warehouse_qty, 'warehouse_qty', `${given} is negative, and is taken as 0.`);
  return {
    fields: { sku: record.key, ...fields },
    warehouseQty: given,
    describe: () => `New SKU ${record.label}`,
  };
}

function planProduct(record, stored, report) {
  const was = stored.products.get(record.key);
  if (!was && !hasNeeded(record, productColumns, 'product', report)) return null;
  const changed = differences(was, record.values, productColumns);
  if (changed)
    report.mention(record.row, () => describeChange(record, was, changed, productColumns, 'product'));

  const variants = [];
  for (const variantRecord of record.variants ?? []) {
    const edit = planVariant(variantRecord, stored, report);
    if (edit) {
      report.change(edit.id ? 'updated' : 'added', variantRecord.row, edit.describe);
      variants.push({ id: edit.id, fields: edit.fields, warehouseQty: edit.warehouseQty });
    } else {
      report[changed ? 'updated' : 'unchanged'] += 1;
    }
  }
  if (!changed && variants.length === 0) return null;
  const { category, ...fields } = changed ?? {};
  if (!was) fields.code = record.key;
  return { id: was?.id, categoryPath: category && splitPath(category), fields, variants };
}

/** Checks a product's variants as they will stand: those in the file, and those that it leaves alone. */
function checkOptions(record, inFile, stored, report) {
  const untouched = (stored.products.get(record.key)?.variants ?? []).filter(({ sku }) => !inFile.has(sku));
  const listed = (record.variants ?? []).map(({ key: sku, row, values }) => {
    const was = stored.variants.get(sku);
    return {
      sku,
      row,
      options: values.options ?? was?.options ?? {},
      active: values.active ?? was?.active ?? true,
    };
  });
  const describe = ({ sku, row }) => `${quoted(sku)} (${row ? `row ${row}` : 'already in the store'})`;
  for (const { variant, message } of optionClashes([...untouched, ...listed], describe)) {
    report.problem(variant.row ?? record.row, 'options', message);
  }
}

/** Groups edits into transactions. Products that trade a variant share one, and no product is split. */
function inBatches(edits, variants, stored) {
  const trading = new Set();
  for (const [sku, { values }] of variants) {
    const from = stored.variants.get(sku)?.productCode;
    if (from === undefined || (values.product_code ?? from) === from) continue;
    trading.add(from).add(values.product_code);
    if (!edits.has(from)) edits.set(from, { id: stored.products.get(from).id, fields: {}, variants: [] });
  }
  const batches = trading.size > 0 ? [[...trading].map((code) => edits.get(code))] : [];
  let rows = Infinity;
  for (const [code, edit] of edits) {
    if (trading.has(code)) continue;
    if (rows >= ROWS_AT_ONCE) {
      batches.push([]);
      rows = 0;
    }
    batches.at(-1).push(edit);
    rows += 1 + edit.variants.length;
  }
  return batches;
}

async function noteUnusedQuantities(variants, stored, { store, report }) {
  const given = [...variants.values()].filter(
    ({ key, values }) => values.warehouse_qty !== undefined && stored.variants.has(key),
  );
  if (given.length === 0) return;
  const onHand = await readLevelsAt(store, WAREHOUSE);
  const unused = given.filter(
    ({ key, values }) => values.warehouse_qty !== (onHand.get(stored.variants.get(key).id) ?? 0),
  );
  if (unused.length === 0) return;
  const message = `This is only for new SKUs, so ${counted(unused.length, 'figure')} went unused. Change stock with a stock file.`;
  report.note(unused[0].row, 'warehouse_qty', message);
}

export async function check(bytes, job) {
  const { store, report } = job;
  const table = await openTable(bytes, { columns }, { ...job, progress: (done) => job.progress(done / 2) });
  table.noteIgnored();
  const stored = await readStored(store);
  const { products, variants } = await readRows(table, stored, report);

  const pictures = new CataloguePictures(job);
  const pictured = [...products.values()].filter(({ values }) => values.images);
  const firstRows = pictured.flatMap(({ values, rows }) => values.images.map((name) => [name, rows.images]));
  await pictures.check(new Map(firstRows.reverse()), (done) => job.progress(0.5 + done / 2));
  for (const { values } of pictured) values.images = pictures.idsOf(values.images);

  const edits = new Map();
  for (const [code, record] of products) {
    const edit = planProduct(record, stored, report);
    if (edit) edits.set(code, edit);
    checkOptions(record, variants, stored, report);
  }
  report.refuseIfFaulty();
  await noteUnusedQuantities(variants, stored, job);
  return { batches: inBatches(edits, variants, stored), pictures };
}

export async function* write({ batches, pictures }, { store }) {
  for (const [at, batch] of batches.entries()) {
    await pictures.save(batch.flatMap(({ fields }) => fields.pictureIds ?? []));
    await saveProducts(store, batch);
    yield (at + 1) / batches.length;
  }
}

// Pictures are left out: their files are not kept, and an absent column changes nothing.
const EXPORTED = Object.keys(columns).filter((name) => name !== 'images');

export async function* exportRows(store) {
  const tree = await CategoryTree.read(store);
  const onHand = await readLevelsAt(store, WAREHOUSE);
  const cellsOf = (product, variant, at) => ({
    // Long text goes on the first row only, so that there is one cell to edit.
    ...(at === 0 && { description: product.description, specs: product.specs, standards: product.standards }),
    ...(at === 0 && { product_active: product.active }),
    sku: variant.sku,
    product_code: product.code,
    name: product.name,
    brand: product.brand,
    category: tree.path(product.categoryId),
    options: variant.options,
    active: variant.active,
    warehouse_qty: onHand.get(variant.id) ?? 0,
  });
  yield [EXPORTED];
  for await (const page of productPages(store)) {
    yield page.flatMap((product) =>
      product.variants.map((variant, at) => {
        const cells = cellsOf(product, variant, at);
        return EXPORTED.map((name) =>
          name === 'price' ? { cents: variant.priceCents } : asCell(cells[name]),
        );
      }),
    );
  }
}
