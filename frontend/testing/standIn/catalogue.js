import { OPEN_PERIOD_DAYS } from '#rules/hours';
import { nzDayNumber } from '#rules/nzTime';
import { inOptionOrder } from '#rules/optionOrder';
import { arrangeProducts } from '#rules/savedRows';
import { compareText } from '#rules/text';
import { ProductSearch } from '../../../backend/search';
import { WAREHOUSE } from './fixtures';
import { availableAt } from './shelves';
import { byId, found, now, pageOf, state, timestamp } from './state';

const HOUR = 3_600_000;

const pictureUrl = (id, size) => `/media/${id}-${size}.webp`;
const thumbnail = (product) => (product ? pictureUrl(product.pictureIds[0], 'list') : null);
const variantsOf = (productId) =>
  state.variants.filter((variant) => variant.productId === productId && variant.active);
const onSale = () => state.products.filter((product) => variantsOf(product.id).length > 0);

const isUnder = (categoryId, ancestorId) =>
  categoryId !== null &&
  (categoryId === ancestorId || isUnder(byId(state.categories, categoryId).parentId, ancestorId));

const showVariant = ({ stock, ...variant }) => ({
  ...variant,
  imageUrl: thumbnail(byId(state.products, variant.productId)),
  warehouseQty: availableAt(variant.id, WAREHOUSE),
});

export const getHealth = () => ({ status: 'ok' });
export const getStore = () => state.store;

export const getCategories = () => ({
  items: state.categories.map((category) => ({
    ...category,
    sortOrder: Number(category.id) - 1,
    imageUrl: thumbnail(onSale().find((product) => isUnder(product.categoryId, category.id))),
  })),
});

function categoryNames(id) {
  const { name, parentId } = byId(state.categories, id);
  return parentId ? [...categoryNames(parentId), name] : [name];
}

function search(q) {
  const products = onSale().map((product) => ({
    ...product,
    categories: categoryNames(product.categoryId),
    variants: variantsOf(product.id),
  }));
  if (!q?.trim()) return { products, closest: [], variants: new Map(), searchedFor: null };
  const index = new ProductSearch();
  for (const product of products) index.put(product);
  return index.find(q);
}

function listRow(product, centreId, matched) {
  const variants = matched ? [matched] : product.variants;
  const [{ id, sku, options }] = variants;
  return {
    id: product.id,
    name: product.name,
    brand: product.brand,
    imageUrl: thumbnail(product),
    fromPriceCents: Math.min(...variants.map((variant) => variant.priceCents)),
    qty: variants.reduce((sum, variant) => sum + availableAt(variant.id, centreId || WAREHOUSE), 0),
    variant: variants.length === 1 ? { id, sku, options } : undefined,
    matchedVariantId: matched?.id,
    matchedOptions: matched?.options,
  };
}

const byName = (a, b) => compareText(a.name, b.name);

export function getProducts(_, params = {}) {
  const { categoryId, q, brand, inStock, centreId, sort } = params;
  const { products, closest, variants, searchedFor } = search(q);
  const arranged = (entries, order) =>
    arrangeProducts(
      entries
        .filter((product) => !categoryId || isUnder(product.categoryId, categoryId))
        .map((product) => listRow(product, centreId, variants.get(product))),
      { q, brand, sort: order, inStock: String(inStock) === 'true' },
    );
  const { items, brands } = arranged(products, sort);
  const page = pageOf(items, params.page);
  const room = page.page === 1 ? page.pageSize - page.items.length : 0;
  return { ...page, brands, closest: arranged(closest).items.slice(0, room), searchedFor };
}

export function getProduct(_, id) {
  const product = found(byId(onSale(), id), 'product');
  const { pictureIds, ...details } = product;
  return {
    ...details,
    active: true,
    imageUrl: thumbnail(product),
    imageUrls: pictureIds.map((pictureId) => pictureUrl(pictureId, 'detail')),
    imageColours: pictureIds.map(() => null),
    ...inOptionOrder(product.optionNames, variantsOf(id).map(showVariant)),
  };
}

export function describeVariant(variant) {
  const product = byId(state.products, variant.productId);
  return { ...showVariant(variant), name: product.name };
}

export const getVariants = (_, ids) => ({
  items: state.variants.filter(({ id }) => ids.includes(id)).map(describeVariant),
});

/** The week's pattern only. The stand-in knows no public holidays. */
function openPeriods(centre) {
  const days = Array.from({ length: OPEN_PERIOD_DAYS }, (_, ahead) => nzDayNumber(now()) + ahead);
  return days.flatMap((day) => {
    const midnight = day * 24 * HOUR;
    const hours = { 0: centre.sunday, 6: centre.saturday }[new Date(midnight).getUTCDay()] ?? centre.weekdays;
    if (hours === 'closed') return [];
    // At 11:30 UTC it is already tomorrow in New Zealand only in daylight time.
    const offset = (nzDayNumber(midnight + 11.5 * HOUR) > day ? 13 : 12) * HOUR;
    const [opensAt, closesAt] = hours
      .split('-')
      .map((time) => new Date(midnight + Date.parse(`1970-01-01T${time}Z`) - offset).toISOString());
    return { opensAt, closesAt };
  });
}

export function getCentres(_, { variantIds = [], productId } = {}) {
  const ids = productId ? variantsOf(productId).map(({ id }) => id) : variantIds;
  const stockAt = (location) => Object.fromEntries(ids.map((id) => [id, availableAt(id, location)]));
  return {
    items: state.centres
      .map((centre) => ({
        ...centre,
        hours: `Mon-Fri ${centre.weekdays}, Sat ${centre.saturday}, Sun ${centre.sunday}`,
        openPeriods: openPeriods(centre),
        stock: stockAt(centre.id),
      }))
      .sort(byName),
    closedForGood: state.closedCentres,
    warehouse: stockAt(WAREHOUSE),
    asOf: timestamp(),
  };
}
