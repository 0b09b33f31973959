import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/phones.js';

test('the second tap of a double tap does not focus the text box that appears under it', async ({ app }) => {
  await app.open();
  const box = app.field('SKUs and quantities');
  await app.tap('Quick order');
  await box.click();
  await expect(box).toBeFocused();
  const { x, y, height } = await box.boundingBox();
  await app.tap('Back');

  const banner = await app.button('Quick order').boundingBox();
  const position = { x: x + 40 - banner.x, y: 20 };
  expect(banner.y + position.y).toBeGreaterThan(y);
  expect(banner.y + position.y).toBeLessThan(y + height);
  await app.doubleTap('Quick order', { position, between: () => box.click({ trial: true }) });
  await expect(box).not.toBeFocused();
  await box.click();
  await expect(box).toBeFocused();
});

test('a cancellation whose replies are all lost is not blamed on another phone', async ({ app, page }) => {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 2);
  await app.goToCheckout();
  await app.radio(/^Credit card/).click();
  await app.tap(/^Place order/);
  await app.tap('Close');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/return-to-cart', loseReply, { times: 2 });
  await app.tap('Cancel and return to cart');
  await expect(app.heading('Order cancelled')).toBeVisible();

  await app.open('/cart');
  await app.see('was cancelled, and its items were put back in your cart');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('2');
  await expect(app.text('another phone')).toHaveCount(0);
});
