// Compares a catalogue file's records with the store, and works out the edits that `saveProducts` takes.
import { splitPath } from '../../catalogue/categoryEditing.js';
import { optionClashes } from '../../catalogue/optionClashes.js';
import { optionSpeller } from '../../catalogue/spellings.js';
import { isUnpriced, NEEDS_PRICE } from '../../catalogue/unpriced.js';
import { quoted } from '../cells.js';
import { describeChange, differences, hasNeeded } from '../records.js';
import { ownersOfCodes } from './catalogueCodes.js';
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

/** Settles each listed variant's options, then checks them with those that the file leaves alone. */
function checkOptions(record, was, { file, stored, report }) {
  const own = was?.variants ?? [];
  const spell = optionSpeller(
    own.filter(({ active }) => active),
    stored.spellings,
  );
  const listed = record.variants.map((variant) => {
    const { key: sku, row, values } = variant;
    const before = stored.variants.get(sku);
    const options = optionsOf(variant, before, was?.optionNames ?? [], report);
    const isAsStored = JSON.stringify(options) === JSON.stringify(before?.options);
    values.options = options && !isAsStored ? spell(options) : options;
    return {
      sku,
      row,
      options: values.options ?? before?.options ?? {},
      active: values.active ?? before?.active ?? true,
    };
  });
  const untouched = own.filter(({ sku }) => !file.variants.has(sku));
  const describe = ({ sku, row }) => `${quoted(sku)} (${row ? `row ${row}` : 'already in the store'})`;
  for (const { variant, message } of optionClashes([...untouched, ...listed], describe)) {
    report.problem(variant.row ?? record.row, 'options', message);
  }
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
    checkOptions(record, owners.get(code), context);
    const edit = planProduct(record, owners.get(code), context);
    if (edit) edits.set(code, edit);
  }
  return edits;
}
