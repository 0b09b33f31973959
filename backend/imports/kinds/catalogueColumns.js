import { MOST_LEVELS, splitPath } from '../../catalogue/categoryEditing.js';
import { MOST_PICTURES } from '../../catalogue/editing.js';
import * as cells from '../cells.js';

const pathText = cells.line(600);

function categoryPath(cell) {
  const names = splitPath(pathText(cell));
  if (names.length > MOST_LEVELS)
    throw new cells.BadValue(`Categories go at most ${MOST_LEVELS} levels deep.`);
  if (names.includes('')) {
    throw new cells.BadValue(`${cells.quoted(cell)} should be like "Safety > Gloves".`);
  }
  return names.map(cells.name);
}

export const productColumns = {
  name: { read: cells.name, needed: true, aliases: ['product name'] },
  brand: { read: cells.name, needed: true },
  category: { read: categoryPath, needed: true },
  description: { read: cells.paragraphs(10_000) },
  specs: { read: cells.pairs(cells.line(500), 100), aliases: ['specifications'] },
  standards: { read: cells.listOf(cells.line(200), 50) },
  images: {
    read: cells.listOf(cells.line(255), MOST_PICTURES),
    field: 'pictureIds',
    show: (ids) => ids.length,
  },
  product_active: { read: cells.yesOrNo, field: 'active' },
};

export const variantColumns = {
  product_code: { read: cells.code, needed: true, field: 'productCode' },
  price: {
    read: cells.money,
    needed: true,
    field: 'priceCents',
    show: cells.dollars,
    aliases: ['price excl GST', 'price ex GST'],
  },
  options: { read: cells.pairs(cells.name, 6) },
  active: { read: cells.yesOrNo },
};

const { product_code, ...ownColumns } = variantColumns;

export const columns = {
  sku: { read: cells.code },
  product_code,
  ...productColumns,
  ...ownColumns,
  warehouse_qty: { read: cells.wholeNumber },
};
