import { expect, test } from './support/test.js';

test('a double tap on Add to cart adds once', async ({ app, shop }) => {
  await shop.addProduct('TWICE');
  await app.openSku('TWICE');
  await app.field('Quantity').fill('12');
  await app.doubleTap('Add to cart');
  await app.see('Added 12 to your cart');
  await app.tap('Add to cart');
  await app.tap('View cart');
  await expect(app.field(/^Quantity of/)).toHaveValue('13');
});

test('a double tap opens one screen, and one on Back closes one', async ({ app }) => {
  await app.open();
  const arrived = () => app.button('All Safety').click({ trial: true });
  await app.doubleTap('Safety', { gapMs: 150 });
  await app.tap('Back');
  await app.doubleTap('Safety', { between: arrived, slip: { x: 0, y: 30 } });
  await app.tap('All Safety');
  await app.see('Prices include GST');
  await app.doubleTap('Back', { between: arrived });
  await app.tap('Back');
  await expect(app.button('Packaging')).toBeVisible();
  await expect(app.button('Back')).toBeHidden();
});

test('the second tap lands on nothing in a sheet that the first one opened', async ({ app, shop }) => {
  await shop.addProduct('TWICE');
  await app.openSku('TWICE');
  await app.doubleTap('Check trade centre stock', {
    between: () => app.centreRows().first().click({ trial: true }),
  });
  await expect(app.sheet()).toBeVisible();
  await expect(app.sheet().locator('[aria-expanded=true]')).toHaveCount(0);
});

test('the second tap does not remove what slid under the finger', async ({ app, page }) => {
  await app.open('/search');
  for (const words of ['tape 1', 'tape 2', 'tape 3']) {
    await page.getByRole('searchbox').fill(words);
    await page.keyboard.press('Enter');
  }
  await app.tap('Clear search');
  await app.doubleTap('Remove tape 3');
  await expect(app.button(/^Remove tape/)).toHaveCount(2);
});

test('a stepper, a keyboard and a neighbour that was already there count every tap', async ({
  app,
  page,
}) => {
  await app.openSku('WOR-10010-S-NVY');
  await app.doubleTap('Increase quantity');
  await expect(app.field('Quantity')).toHaveValue('3');

  await app.button('Add to cart').focus();
  await page.keyboard.press('Enter');
  await page.evaluate(() => (window.nextTapAfterMs = 100));
  await page.keyboard.press('Enter');
  await app.see('Added 1 to your cart');

  const { width } = await app.radio('M').boundingBox();
  await app.doubleTap(app.radio('M'), { position: { x: width - 8, y: 22 }, slip: { x: 30, y: 0 } });
  await expect(app.radio('L')).toBeChecked();
});
