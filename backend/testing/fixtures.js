import { catalogueChanged } from '../catalogue/changes.js';
import { centresChanged } from '../centres/changes.js';
import { WAREHOUSE } from '../stock/locations.js';

let serial = 0;

const insert = (store, table, row) =>
  store.db.insertInto(table).values(row).returningAll().executeTakeFirstOrThrow();

export async function addCentre(store, fields = {}) {
  serial += 1;
  const centre = await insert(store, 'centres', {
    code: `C${serial}`,
    name: `Centre ${serial}`,
    region: 'Canterbury',
    island: 'South',
    lat: -43.54,
    lng: 172.52,
    address: '1 Example Road',
    phone: '03 000 0000',
    weekdays: '07:30-17:00',
    ...fields,
  });
  await centresChanged(store);
  return centre;
}

export async function addCategory(store, fields = {}) {
  const category = await insert(store, 'categories', { name: 'Safety', ...fields });
  await catalogueChanged(store);
  return category;
}

/** Each variant may give `warehouse`, its stock there, and `centres`, its stock by centre id. */
export function addProduct(store, { variants = [{}], ...fields } = {}) {
  return store.transact(async (tx) => {
    const code = `P${(serial += 1)}`;
    const product = await insert(tx, 'products', {
      code,
      name: 'Rigger Glove',
      brand: 'Testbrand',
      categoryId: fields.categoryId ?? (await addCategory(tx)).id,
      optionNames: JSON.stringify(Object.keys(variants[0]?.options ?? {})),
      ...fields,
    });
    product.variants = [];
    for (const { warehouse = 0, centres = {}, options = {}, ...rest } of variants) {
      const variant = await insert(tx, 'variants', {
        productId: product.id,
        sku: `${code}-${product.variants.length + 1}`,
        priceCents: 1000,
        options: JSON.stringify(options),
        ...rest,
      });
      for (const [location, onHand] of Object.entries({ [WAREHOUSE]: warehouse, ...centres })) {
        const key = { variantId: variant.id, productId: product.id, locationId: Number(location) };
        await insert(tx, 'stock', { ...key, onHand });
      }
      product.variants.push(variant);
    }
    await catalogueChanged(tx, [product.id]);
    return product;
  });
}

/** A product with one variant. Returns the variant. */
export const addVariant = async (store, variant = {}) =>
  (await addProduct(store, { variants: [variant] })).variants[0];
