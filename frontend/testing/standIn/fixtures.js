// Invented records for tests. The real server is loaded with the same ones, under the same ids.
import { CENTRES } from './centres';

export const WAREHOUSE = 'warehouse';
export const PASSWORD = 'correct horse';

const numbered = (records) => records.map((record, index) => ({ id: String(index + 1), ...record }));

/** Centre ids by code: CENTRE.HBY is Hornby, CENTRE.CHC Christchurch, CENTRE.WLG Wellington. */
export const CENTRE = Object.fromEntries(CENTRES.map(({ code, id }) => [code, id]));

const CATEGORIES = numbered([
  ...['Safety', 'Engineering', 'Workwear', 'Uniforms', 'Packaging'].map((name) => ({ name, parentId: null })),
  { name: 'Gloves', parentId: '1' },
  { name: 'Respiratory', parentId: '1' },
  { name: 'Fasteners', parentId: '2' },
  { name: 'Hi-Vis', parentId: '3' },
  { name: 'Cartons', parentId: '5' },
]);

/** Category ids by name. */
export const CATEGORY = Object.fromEntries(CATEGORIES.map(({ name, id }) => [name, id]));

const variant = (sku, options, priceCents, stock) => ({ sku, options, priceCents, stock });

const PRODUCTS = numbered(
  [
    {
      name: 'Rigger Glove',
      brand: 'Palmward',
      categoryId: CATEGORY.Gloves,
      description: 'Cowhide leather with an elastic back.',
      specs: { Material: 'Cowhide' },
      standards: ['AS/NZS 2161.3'],
      pictures: 2,
      variants: [
        variant('GLOVE-S', { Size: 'S' }, 1290, { [WAREHOUSE]: 3, [CENTRE.HBY]: 20 }),
        variant('GLOVE-M', { Size: 'M' }, 1290, { [WAREHOUSE]: 50, [CENTRE.CHC]: 12 }),
        variant('GLOVE-L', { Size: 'L' }, 1290, {
          [WAREHOUSE]: 120,
          [CENTRE.HBY]: 40,
          [CENTRE.CHC]: 4,
          [CENTRE.PET]: 15,
          [CENTRE.BHE]: 30,
          [CENTRE.ALB]: 9,
        }),
        variant('GLOVE-XL', { Size: 'XL' }, 1390, { [CENTRE.HBY]: 40 }),
      ],
    },
    {
      name: 'Hi-Vis Vest',
      brand: 'Brightmoor',
      categoryId: CATEGORY['Hi-Vis'],
      standards: ['AS/NZS 4602.1'],
      variants: [
        variant('VEST-M-ORG', { Size: 'M', Colour: 'Orange' }, 1000, { [WAREHOUSE]: 200, [CENTRE.HBY]: 25 }),
        variant('VEST-L-ORG', { Size: 'L', Colour: 'Orange' }, 1000, {
          [WAREHOUSE]: 200,
          [CENTRE.HBY]: 25,
          [CENTRE.CHC]: 25,
        }),
        variant('VEST-M-YEL', { Size: 'M', Colour: 'Yellow' }, 1100, { [WAREHOUSE]: 8 }),
        variant('VEST-L-YEL', { Size: 'L', Colour: 'Yellow' }, 1100, { [WAREHOUSE]: 8 }),
      ],
    },
    {
      name: 'Half Face Respirator',
      brand: 'Clearvane',
      categoryId: CATEGORY.Respiratory,
      variants: [variant('RESP-HALF', {}, 19000, { [WAREHOUSE]: 30, [CENTRE.HBY]: 10 })],
    },
    {
      name: 'Welding Gauntlet',
      brand: 'Sparkedge',
      categoryId: CATEGORY.Gloves,
      variants: [variant('WELD-400', {}, 1850, {})],
    },
    ...['M10', 'M12'].map((thread) => ({
      name: `${thread} Hex Bolt`,
      brand: 'Boltwright',
      categoryId: CATEGORY.Fasteners,
      variants: [variant(`BOLT-${thread}`, {}, 250, { [WAREHOUSE]: 5000, [CENTRE.HBY]: 500 })],
    })),
    // More than a page of them.
    ...Array.from({ length: 30 }, (_, index) => ({
      name: `Carton No. ${index + 11}`,
      brand: 'Cartonry',
      categoryId: CATEGORY.Cartons,
      variants: [variant(`CARTON-${index + 11}`, {}, 400 - index * 10, { [WAREHOUSE]: 100 })],
    })),
  ].map((product) => ({ description: '', specs: {}, standards: [], pictures: 1, ...product })),
);

const VARIANTS = numbered(
  PRODUCTS.flatMap(({ id, variants }) => variants.map((own) => ({ productId: id, ...own }))),
);

/** Product ids by name, and variant ids by SKU. */
export const PRODUCT = Object.fromEntries(PRODUCTS.map(({ name, id }) => [name, id]));
export const VARIANT = Object.fromEntries(VARIANTS.map(({ sku, id }) => [sku, id]));

/** An order line at the fixture's price. */
export function lineOf(sku, qty) {
  const { id, priceCents } = VARIANTS.find((own) => own.sku === sku);
  return { variantId: id, qty, unitCents: priceCents };
}

export const YARD = {
  label: 'Yard',
  line1: '40 Example Street',
  suburb: 'Hornby',
  city: 'Christchurch',
  postcode: '8042',
};
const SITE = {
  label: 'School site',
  line1: '7 Sample Drive',
  suburb: 'RD 2',
  city: 'Kumeū',
  postcode: '0892',
};

const user = (tradingStatus, mailbox, name, details) => ({
  tradingStatus,
  email: `${mailbox}@example.com`,
  password: PASSWORD,
  name,
  phone: '0210000000',
  addresses: [YARD],
  orders: [],
  ...details,
});

/** A user for each trading status. Their orders are placed, then moved on to `status`. */
export const USERS = [
  user('verified', 'verified', 'Test Foreman', {
    company: 'Example Builders',
    tradingAccountNo: 'TA-1001',
    addresses: [YARD, SITE],
    orders: [
      {
        status: 'delivered',
        reference: 'Job 17',
        deliveryType: 'courier',
        address: YARD,
        paymentMethod: 'account',
        lines: [lineOf('BOLT-M12', 20), lineOf('VEST-L-YEL', 2)],
      },
      {
        status: 'ready_for_pickup',
        reference: 'Job 18',
        deliveryType: 'pickup',
        centreId: CENTRE.HBY,
        paymentMethod: 'account',
        lines: [lineOf('BOLT-M10', 40)],
      },
      {
        status: 'placed',
        deliveryType: 'courier',
        address: SITE,
        paymentMethod: 'account',
        lines: [lineOf('BOLT-M10', 8)],
      },
    ],
  }),
  user('pending', 'pending', 'Test Plumber', { tradingAccountNo: 'TA-1002' }),
  user('rejected', 'rejected', 'Test Apprentice', { tradingAccountNo: 'TA-9999' }),
  user('none', 'card', 'Test Shopkeeper', { addresses: [] }),
];

export const FIXTURES = {
  store: {
    name: 'Test Supplies',
    phone: '0800 000 000',
    gstNumber: '000-000-000',
    privacyUrl: null,
    termsUrl: null,
    cardPayments: true,
    demo: false,
  },
  centres: CENTRES,
  closedCentres: [],
  categories: CATEGORIES,
  products: PRODUCTS.map(({ variants, pictures, ...product }) => ({
    ...product,
    optionNames: Object.keys(variants[0].options),
    pictureIds: Array.from({ length: pictures }, (_, index) => `${product.id}${index}`.padStart(32, '0')),
  })),
  variants: VARIANTS,
  creditLimits: { 'TA-1001': 100_000 },
  users: USERS,
  /** Made inactive once the orders are in. It leaves a gap in the vest's grid, and a line that Reorder skips. */
  discontinued: VARIANT['VEST-L-YEL'],
};
