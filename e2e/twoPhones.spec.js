import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/phones.js';

const gloves = (phone) => phone.field('Quantity of Rigger Glove L');

test.beforeEach(async ({ app, other }) => {
  await app.signIn(FOREMAN);
  await other.signIn(FOREMAN);
});

test('a cart ordered on one phone is empty when the other looks', async ({ app, other, books }) => {
  await other.addToCart(GLOVE, 2);
  await books.cartBecomes(2);
  await app.placeOrder();
  await other.tap('View cart');
  await other.see('Your cart is empty');
  await other.see('Ordered or removed: Rigger Glove L.');
  expect(await books.newOrders()).toHaveLength(1);
});

test('a Checkout that another phone has outdated orders nothing until it is confirmed', async ({
  app,
  other,
  books,
}) => {
  await app.addToCart(GLOVE, 2);
  await app.goToCheckout();
  await books.cartBecomes(2);
  await other.tab(/^Cart/).click();
  await gloves(other).fill('20');
  await books.cartBecomes(20);

  await app.tap(/^Place order/);
  await expect(app.text('Now 20, was 2: Rigger Glove L.').last()).toBeInViewport();
  await app.see('Nothing was ordered');
  expect(await books.newOrders()).toEqual([]);
  await app.tap(/^Place order/);
  await expect(app.heading('Order placed')).toBeVisible();
  expect(await books.newOrders()).toMatchObject([{ lines: [{ qty: 20 }] }]);
});

test('what each phone adds is added once, even when a reply is lost', async ({ app, other, books }) => {
  await other.openSku(GLOVE);
  await app.openSku(GLOVE);
  await app.page.route('**/api/cart', (route) => route.fetch().then(() => route.abort()));
  await app.field('Quantity').fill('10');
  await app.tap('Add to cart');
  await books.cartBecomes(10);
  await other.tap('Add to cart');
  await books.cartBecomes(11);

  await app.page.unrouteAll({ behavior: 'wait' });
  await app.open('/cart');
  await expect(gloves(app)).toHaveValue('11');
  await books.cartBecomes(11);
});
