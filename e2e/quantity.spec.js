import { expect, test } from './support/test.js';

test.beforeEach(async ({ shop }) => {
  const size = (value, price) => ({
    sku: `MITT-${value}`,
    product_code: 'MITT',
    name: 'Oven Mitt',
    brand: 'Testbrand',
    category: 'Safety',
    price,
    options: `Size: ${value}`,
  });
  await shop.load('catalogue', [size('S', 20), size('L', 10)]);
  await shop.setStock('MITT-S', { warehouse: 3, HBY: 200 });
  await shop.setStock('MITT-L', { warehouse: 500, HBY: 40 });
});

test('another size starts from the number on the screen', async ({ app }) => {
  await app.openSku('MITT-S');
  await app.field('Quantity').fill('120');
  await expect(app.field('Quantity')).toHaveValue('3');
  await app.radio('L').click();
  await app.tap('Add to cart');
  await app.see('Added 3 to your cart');
});

test('stock that turns up does not raise the number, but picking a centre for 120 does', async ({
  app,
  shop,
  page,
}) => {
  await app.openSku('MITT-S');
  await app.field('Quantity').fill('120');
  await expect(app.field('Quantity')).toHaveValue('3');
  await shop.setStock('MITT-S', { warehouse: 90 });
  await page.context().setOffline(true);
  await app.see('You’re offline');
  await page.context().setOffline(false);
  await app.see('90 available');
  await expect(app.field('Quantity')).toHaveValue('3');

  await app.tap('Check trade centre stock');
  await expect(app.field('Quantity needed')).toHaveValue('120');
  await app.pickCentre('Hornby');
  await expect(app.field('Quantity')).toHaveValue('120');
});

for (const typed of ['0', ''])
  test(`5 replaced with "${typed}" adds nothing`, async ({ app }) => {
    await app.openSku('MITT-L');
    await app.field('Quantity').fill('5');
    await app.field('Quantity').fill(typed);
    await app.button('Add to cart').click({ force: true });
    await app.field('Quantity').blur();
    await app.see('Enter a quantity of 1 or more');
    await expect(app.field('Quantity')).toHaveValue('0');
    await app.tap('Increase quantity');
    await app.tap('Add to cart');
    await app.tap('View cart');
    await expect(app.field(/^Quantity of/)).toHaveValue('1');
  });

test('a cart line never shows 0 while it holds 5', async ({ app }) => {
  await app.addToCart('MITT-L', 5);
  await app.tap('View cart');
  await app.field(/^Quantity of/).fill('0');
  await expect(app.field(/^Quantity of/)).toHaveValue('');
  await expect(app.field(/^Quantity of/)).toHaveAttribute('placeholder', '5');
});

test('a search for one SKU shows that size, with its own price and stock', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('searchbox').fill('oven mitt');
  await expect(app.button('Oven Mitt, Testbrand, from $11.50, In stock')).toBeVisible();
  await page.getByRole('searchbox').fill('mitt-s');
  await app.see('Size: S');
  await app.tap('Oven Mitt, Size: S, Testbrand, $23.00, Low stock (3)');
  await app.see('SKU MITT-S');
});
