import { MOST_LEVELS, splitPath } from '../../catalogue/categoryEditing.js';
import { MOST_PICTURES } from '../../catalogue/editing.js';
import * as cells from '../../values/index.js';
import { SKU_ALIASES } from '../skus.js';

export const MOST_OPTIONS = 6;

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

function optionValue(cell) {
  const value = cells.name(cell);
  if (value.includes('|')) throw new cells.BadValue('Give one value. Each variant has a row of its own.');
  return value;
}

export const productColumns = {
  name: { read: cells.productName, needed: true, aliases: ['product name', 'item name'] },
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
  image_colours: {
    read: cells.pairs(cells.name, MOST_PICTURES),
    field: 'pictureColours',
    show: (colours) => cells.writeList(Object.values(colours)),
    aliases: ['image colors'],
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
    aliases: [
      'price excl GST',
      'price ex GST',
      'price exc GST',
      'price excluding GST',
      'sell price',
      'selling price',
      'unit price',
    ],
  },
  options: { read: cells.pairs(cells.name, MOST_OPTIONS) },
  active: { read: cells.yesOrNo },
};

/** Options that may have a column to themselves. Each has its usual name first in `optionNames`. */
export const optionColumns = {
  size: { read: optionValue, optionNames: ['Size'] },
  colour: { read: optionValue, optionNames: ['Colour', 'Color'], aliases: ['color'] },
};

const { product_code, ...ownColumns } = variantColumns;

export const columns = {
  sku: { read: cells.code, aliases: SKU_ALIASES },
  product_code,
  ...productColumns,
  ...ownColumns,
  ...optionColumns,
  warehouse_qty: { read: cells.wholeNumber },
};
