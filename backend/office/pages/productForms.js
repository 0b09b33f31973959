import { quantity } from '../../imports/cells.js';
import { columns } from '../../imports/kinds/catalogueColumns.js';
import { describeFields } from '../../imports/records.js';
import { choiceOfId, isEmpty } from '../forms.js';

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

export const PRODUCT_FORM = {
  code: { read: product_code.read },
  name,
  brand,
  categoryId: { read: choiceOfId },
  description,
  specs,
  standards,
  active: product_active,
};

const VARIANT_FORM = { sku, options, price, active };
const NEW_VARIANT_FORM = { sku, options, price, warehouseQty: { read: quantity } };
const NEW_ROWS = ['new0.', 'new1.', 'new2.'];

const blanks = { description: '', specs: {}, standards: [], options: {}, warehouseQty: 0 };

export const readProductFields = (form, options) => form.read(PRODUCT_FORM, { blanks, ...options });

/** The variants that the form changes or adds, as `saveProducts` takes them. */
export function readVariants(form, stored) {
  const changed = stored
    .map((variant) => {
      const prefix = `v${variant.id}.`;
      const fields = form.read(VARIANT_FORM, { blanks, prefix });
      return {
        id: variant.id,
        prefix,
        fields,
        summary: `${variant.sku} ${describeFields(variant, fields, VARIANT_FORM)}`,
      };
    })
    .filter(({ fields }) => !isEmpty(fields));

  const filledIn = (prefix) => Object.keys(NEW_VARIANT_FORM).some((column) => form.typed(prefix + column));
  const added = NEW_ROWS.filter(filledIn).map((prefix) => {
    const { warehouseQty, ...fields } = form.read(NEW_VARIANT_FORM, { blanks, prefix, isNew: true });
    return { prefix, fields, warehouseQty, summary: `added ${fields.sku}` };
  });
  return [...changed, ...added];
}

/** Refuses the form if it has any fault, a product code or SKU that is already in use included. */
export async function refuseTakenCodes(store, form, { id, fields, variants }) {
  const owner = (table, column, value) =>
    store.db.selectFrom(table).select('id').where(column, '=', value).executeTakeFirst();

  const product = fields.code && (await owner('products', 'code', fields.code));
  if (product && product.id !== id) form.errors.code = 'Another product has this code.';

  const typed = new Set();
  for (const variant of variants.filter(({ fields }) => fields.sku)) {
    const other = await owner('variants', 'sku', variant.fields.sku);
    if (typed.has(variant.fields.sku) || (other && other.id !== variant.id)) {
      form.errors[`${variant.prefix}sku`] = 'Another variant has this SKU.';
    }
    typed.add(variant.fields.sku);
  }
  form.refuseIfFaulty();
}
