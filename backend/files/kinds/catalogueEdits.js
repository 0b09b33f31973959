// Compares a catalogue file's records with the store, and works out the edits that `saveProducts` takes.
import { splitPath } from '../../catalogue/categoryEditing.js';
import { optionClashes } from '../../catalogue/optionClashes.js';
import { optionSpeller } from '../../catalogue/spellings.js';
import { isUnpriced, NEEDS_PRICE } from '../../catalogue/unpriced.js';
import { quoted } from '../../values/index.js';
import { describeChange, differences, hasNeeded } from '../records.js';
import { ownersOfCodes } from './catalogueCodes.js';
import { settleColours } from './catalogueColours.js';
import { MOST_OPTIONS, optionColumns, productColumns, variantColumns } from './catalogueColumns.js';

const PRODUCT_FIELDS = { product_code: { field: 'code' }, ...productColumns };

/** Lays the Size and Colour columns over a variant's options. Gives undefined if the file has neither. */
function optionsOf({ values, rows }, was, siblingNames, report) {
  let { options } = values;
  for (const [column, { optionNames }] of Object.entries(optionColumns)) {
    if (values[column] === undefined) continue;
    const isThis = (name) => optionNames.some((usual) => usual.toLowerCase() === name.toLowerCase());
    const base = options ?? was?.options ?? {};
    const name = [...Object.keys(base), ...siblingNames].find(isThis) ?? optionNames[0];
    const listed = values.options?.[name];
    if (listed && listed.toLowerCase() !== values[column].toLowerCase())
      report.problem(rows[column], column, `The options column says ${quoted(listed)}. Give only one.`);
    options = { ...base, [name]: values[column] };
    if (Object.keys(options).length > MOST_OPTIONS)
      report.problem(rows[column], column, `A variant has at most ${MOST_OPTIONS} options.`);
  }
  return options;
}

/** Gives each of a product's listed variants the `options` that it is to have. */
function settleOptions(record, was, { stored, report }) {
  const changing = record.variants.filter((variant) => {
    const before = stored.variants.get(variant.key);
    const options = (variant.values.options = optionsOf(variant, before, was?.optionNames ?? [], report));
    return options && JSON.stringify(options) !== JSON.stringify(before?.options);
  });
  const skus = new Set(changing.map(({ key }) => key));
  const offered = was?.variants.filter(({ active }) => active) ?? [];
  const keeping = offered.filter(({ sku }) => !skus.has(sku));
  const spell = optionSpeller(offered, stored.spellings, keeping);
  for (const { values } of changing) values.options = spell(values.options);
}

/** Checks a product's variants as they will stand: those in the file, and those that it leaves alone. */
function checkOptions(record, was, { file, stored, report }) {
  const untouched = was?.variants.filter(({ sku }) => !file.variants.has(sku)) ?? [];
  const listed = record.variants.map(({ key: sku, row, values }) => {
    const before = stored.variants.get(sku);
    return {
      sku,
      row,
      options: values.options ?? before?.options ?? {},
      active: values.active ?? before?.active ?? true,
    };
  });
  const describe = ({ sku, row }) => `${quoted(sku)} (${row ? `row ${row}` : 'already in the store'})`;
  for (const { variant, message } of optionClashes([...untouched, ...listed], describe)) {
    report.problem(variant.row ?? record.row, 'options', message);
  }
  if (record.values.image_colours) settleColours(record, [...untouched, ...listed], report);
}

function checkPrice({ key, label, row, rows, values }, was, product, { stored, report }) {
  const priceCents = values.price ?? was.priceCents;
  if (was) report.priceChange(rows.price, key, was.priceCents, priceCents);
  if (!isUnpriced(product, { priceCents, active: values.active ?? was?.active ?? true })) return;
  // Leaving one as it is has to be allowed, or the store's own export could not be imported.
  if (was && isUnpriced(stored.products.get(was.productCode), was))
    report.note(row, 'price', `${label} is still $0, so buyers cannot order it.`);
  else report.problem(rows.price ?? row, 'price', NEEDS_PRICE);
}

function planVariant(record, product, context) {
  const { stored, report } = context;
  const was = stored.variants.get(record.key);
  if (!was && !hasNeeded(record, variantColumns, 'SKU')) return null;
  checkPrice(record, was, product, context);
  const changed = differences(was, record.values, variantColumns);
  if (!changed) return null;
  report.change(was ? 'updated' : 'added', record.row, () =>
    describeChange(record, was, changed, variantColumns, 'SKU'),
  );
  const { productCode: _, ...fields } = changed;
  if (was) return { id: was.id, fields };

  const warehouseQty = record.values.warehouse_qty ?? 0;
  if (warehouseQty < 0) {
    const message = `${warehouseQty} is negative, and is taken as 0.`;
    report.note(record.rows.warehouse_qty, 'warehouse_qty', message);
  }
  return { fields: { sku: record.key, ...fields }, warehouseQty };
}

function planProduct(record, was, context) {
  const { report } = context;
  if (!was && !hasNeeded(record, productColumns, 'product')) return null;
  const changed = differences(was, { product_code: record.key, ...record.values }, PRODUCT_FIELDS);
  if (changed)
    report.mention(record.row, () => describeChange(record, was, changed, PRODUCT_FIELDS, 'product'));

  const active = record.values.product_active ?? was?.active ?? true;
  const variants = record.variants.flatMap((variant) => planVariant(variant, { active }, context) ?? []);
  report[changed ? 'updated' : 'unchanged'] += record.variants.length - variants.length;
  if (!changed && variants.length === 0) return null;

  // A variant that only shares its product's new code has nothing of its own to save.
  const own = new Set(was?.variants.map(({ id }) => id));
  const { category, ...fields } = changed ?? {};
  return {
    id: was?.id,
    categoryPath: category && splitPath(category),
    fields,
    variants: variants.filter((variant) => !own.has(variant.id) || Object.keys(variant.fields).length > 0),
  };
}

/** The edit of each product that the file changes, by its code in the file. Faults go to the report. */
export function planEdits(file, stored, report) {
  const owners = ownersOfCodes(file, stored);
  const context = { file, stored, report };
  const edits = new Map();
  for (const [code, record] of file.products) {
    const was = owners.get(code);
    settleOptions(record, was, context);
    checkOptions(record, was, context);
    const edit = planProduct(record, was, context);
    if (edit) edits.set(code, edit);
  }
  return edits;
}
