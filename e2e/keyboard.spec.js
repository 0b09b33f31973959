import { expect, test } from './support/test.js';

// A browser shows no keyboard, but the screen sees one only as a loss of height.
test('the Cart keeps a focused quantity in sight when the screen gets shorter', async ({
  app,
  page,
  shop,
}) => {
  await shop.load('catalogue', [
    {
      sku: 'MITT',
      product_code: 'MITT',
      name: 'Oven Mitt',
      brand: 'Testbrand',
      category: 'Safety',
      price: 10,
    },
  ]);
  await shop.setStock('MITT', { warehouse: 50 });
  await app.addToCart('MITT');
  await app.open('/cart');
  const quantity = app.field('Quantity of Oven Mitt');
  await quantity.click();
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(quantity).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('12');
  await expect(quantity).toHaveValue('12');
});
