import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/phones.js';

const LIST = 'SKUs and quantities';
const row = (app, name) => app.page.getByRole('group', { name, exact: true });

test('a list is previewed and added, and what could not be added stays in the box', async ({ app, shop }) => {
  await shop.addProduct('BOLT', { stock: { warehouse: 4, HBY: 50 } });
  await shop.addProduct('GONE');
  await shop.load('catalogue', [{ sku: 'GONE', active: 'no' }]);
  await app.open('/cart');
  await app.tap('Quick order');
  await app.fill({
    [LIST]: `SKU\tQty\n${GLOVE}\t12\n3 x ${GLOVE.toLowerCase()}\nBOLT,10\nGONE\nNOPE 2\nBOLT 2.5`,
  });
  await expect(row(app, 'Rigger Glove L')).toContainText(/15 × \$9\.89 each.*In stock/);
  await expect(row(app, 'Test BOLT')).toContainText('Only 4 available by courier. We will add 4.');
  await expect(row(app, 'Test GONE')).toContainText('No longer sold');
  await expect(app.fact('No SKU matches')).toContainText('“NOPE 2”');
  await expect(app.fact('Needs a whole quantity from 1 to 9,999')).toContainText('“BOLT 2.5”');

  await app.doubleTap('Add 2 items to cart');
  await expect(app.field(LIST)).toHaveValue('NOPE 2\nBOLT 2.5\n6 x BOLT\n1 x GONE');
  await app.tap(/^Courier\./);
  await app.pickCentre('Hornby');
  await app.tap('Add 1 item to cart');
  await app.tap('View cart');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('15');
  await expect(app.field('Quantity of Test BOLT')).toHaveValue('10');
});

test('a line that reads two ways is added only as the buyer chooses', async ({ app, shop }) => {
  for (const sku of ['417', '12']) await shop.addProduct(sku);
  await app.open('/quick-order');
  await app.fill({ [LIST]: '417 12' });
  await app.see('Which did you mean by “417 12”?');
  await expect(app.button('Add to cart')).toBeDisabled();
  await app.radio(/^12 × SKU 417, Test 417/).click();
  await app.radio(/^417 × SKU 12, Test 12/).click();
  await app.tap('Add 1 item to cart');
  await expect(app.field('Quantity of Test 12')).toHaveValue('417');
  await expect(app.tab('Cart, 1 item')).toBeVisible();
});

test('a list outlasts a lost signal and a restart, and stops at the cart’s 100 lines', async ({
  app,
  shop,
}) => {
  const skus = Array.from({ length: 102 }, (_, at) => `PIN-${at}`);
  const product = { brand: 'Testbrand', category: 'Safety > Test Range', price: '1.00', warehouse_qty: 5 };
  await shop.load(
    'catalogue',
    skus.map((sku) => ({ sku, product_code: sku, name: sku, ...product })),
  );
  await app.open('/quick-order');
  await app.fill({ [LIST]: [...skus, ...skus].join('\n') });
  await app.see('That is 204 lines. Enter up to 200 at a time.');
  await app.loseSignal();
  await app.fill({ [LIST]: skus.map((sku) => `${sku} 2`).join('\n') });
  await app.see('We couldn’t check your list');
  await app.saved('PIN-101 2');
  await app.open('/quick-order');
  await app.see('We couldn’t check your list');
  await app.regainSignal();
  await app.see('Your cart is full: it holds at most 100 lines.');
  await app.tap('Add 100 items to cart');
  await expect(app.field(LIST)).toHaveValue('2 x PIN-100\n2 x PIN-101');
});

test('the Cart shows SKUs, line totals and free freight, and Empty cart can be undone', async ({
  app,
  shop,
  books,
}) => {
  await shop.addProduct('BOLT');
  await app.signIn(FOREMAN);
  await app.open('/quick-order');
  await app.fill({ [LIST]: `${GLOVE} 12\nBOLT 9` });
  await app.tap('Add 2 items to cart');
  await expect(row(app, 'Rigger Glove L')).toContainText(/SAF-20010-L.*\$9\.89 each.*\$103\.20\sexcl\. GST/s);
  await expect(app.fact('Subtotal excl. GST')).toContainText('$193.20');
  await expect(app.text('Add $6.80 excl. GST for free freight')).toBeInViewport();
  await app.tap('Increase quantity of Test BOLT');
  await app.see('Freight is free');
  await books.cartBecomes(12, 10);

  await app.tap('Empty cart');
  await books.cartBecomes();
  await app.tap('Undo');
  await expect(app.page.getByRole('group')).toHaveText([/Rigger/, /BOLT/]);
  await books.cartBecomes(12, 10);
});
