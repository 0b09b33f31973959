import { isEmptyObject } from 'es-toolkit';
import { counted } from '#rules/text';
import { CategoryTree } from '../../catalogue/categoryEditing.js';
import { optionSpeller, spellingsBeside } from '../../catalogue/spellings.js';
import { isUnpriced, NEEDS_PRICE } from '../../catalogue/unpriced.js';
import { columns } from '../../files/kinds/catalogueColumns.js';
import { quantity } from '../../values/index.js';
import { describeEdit } from '../editSummary.js';
import { choiceOfId, Form } from '../forms.js';
import { markTakenCodes } from './productCodes.js';

const MOST_VARIANTS_DESCRIBED = 50;

const {
  sku,
  product_code,
  name,
  brand,
  description,
  specs,
  standards,
  product_active,
  price,
  options,
  active,
} = columns;

const productForm = (tree) => ({
  code: { read: product_code.read },
  name,
  brand,
  categoryId: { read: choiceOfId, show: tree.path },
  description,
  specs,
  standards,
  active: product_active,
});

const VARIANT_FORM = { sku, options, price, active };
const NEW_VARIANT_FORM = { sku, options, price, warehouseQty: { read: quantity } };

const blanks = { description: '', specs: {}, standards: [], options: {}, warehouseQty: 0 };

/** The numbers of the rows for new variants in which something was typed. */
function filledRows(body) {
  const numbers = Object.entries(body).flatMap(([name, text]) => {
    const match = /^new(0|[1-9]\d{0,5})\./.exec(name);
    return match && text.trim() ? Number(match[1]) : [];
  });
  return [...new Set(numbers)].sort((a, b) => a - b);
}

/** The rows to draw for new variants: any that were typed, and always a blank one last. */
export function newRows(typed = {}) {
  const filled = filledRows(typed);
  return [...new Set([0, 1, 2, ...filled, (filled.at(-1) ?? 0) + 1])];
}

/** The variants that the form changes or adds, each with the `prefix` of its fields and what it `was`. */
function readVariants(form, stored) {
  const changed = stored
    .map((was) => {
      const prefix = `v${was.id}.`;
      return { id: was.id, was, prefix, fields: form.read(VARIANT_FORM, { blanks, prefix, stored: was }) };
    })
    .filter(({ fields }) => !isEmptyObject(fields));

  const added = filledRows(form.body).map((row) => {
    const prefix = `new${row}.`;
    const { warehouseQty, ...fields } = form.read(NEW_VARIANT_FORM, { blanks, prefix, isNew: true });
    return { prefix, fields, warehouseQty };
  });
  return [...changed, ...added];
}

function markUnpriced(form, { fields, variants }, product) {
  const edited = { ...product, ...fields };
  for (const variant of variants) {
    if (variant.was && isUnpriced(product, variant.was)) continue;
    if (isUnpriced(edited, { active: true, ...variant.was, ...variant.fields }))
      form.errors[`${variant.prefix}price`] ??= NEEDS_PRICE;
  }
  const revealed = fields.active && product?.variants.find((variant) => isUnpriced(edited, variant));
  if (revealed) form.errors.active = `${revealed.sku}: ${NEEDS_PRICE}`;
}

async function followSpellings(store, { id, fields, variants }, product) {
  const withOptions = variants.filter((variant) => variant.fields.options);
  if (!fields.brand && withOptions.length === 0) return;
  const spellings = await spellingsBeside(store, id);
  fields.brand &&= spellings.brands.of(fields.brand);
  if (fields.brand === product?.brand) delete fields.brand;

  const retyped = new Set(withOptions.map(({ was }) => was));
  const others = product?.variants.filter((variant) => variant.active && !retyped.has(variant));
  const spell = optionSpeller(others ?? [], spellings);
  for (const variant of withOptions) variant.fields.options = spell(variant.fields.options);
}

/** What a product's form asks for, as `saveProducts` takes it. A new product has no `product` yet. */
export async function readProductEdit(store, body, product) {
  const form = new Form(body);
  const edit = {
    id: product?.id,
    fields: form.read(productForm(await CategoryTree.read(store)), {
      blanks,
      isNew: !product,
      stored: product,
    }),
    variants: readVariants(form, product?.variants ?? []),
  };
  if (!product && edit.variants.length === 0)
    form.errors['new0.sku'] = 'A product needs at least one variant.';
  markUnpriced(form, edit, product);
  await markTakenCodes(store, form, edit);
  form.refuseIfFaulty();
  await followSpellings(store, edit, product);
  return edit;
}

/** An edit of a stored product, for its History. */
export function describeProductEdit(product, { fields, variants }, tree) {
  const { code, ...details } = productForm(tree);
  const labelled = { product_code: { ...code, field: 'code' }, ...details };
  const rest = variants.length - MOST_VARIANTS_DESCRIBED;
  return [
    describeEdit(product, fields, labelled),
    ...variants
      .slice(0, MOST_VARIANTS_DESCRIBED)
      .map(({ was, fields }) =>
        was ? `${was.sku} ${describeEdit(was, fields, VARIANT_FORM)}` : `added ${fields.sku}`,
      ),
    rest > 0 && `and ${counted(rest, 'more variant')}`,
  ]
    .filter(Boolean)
    .join('; ');
}
