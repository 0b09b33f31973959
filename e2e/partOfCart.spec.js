import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/phones.js';

const REFERENCE = 'Order reference (optional)';
const OFFER = 'Order the 1 that Hornby has, and part of 1 more';
const goodsOf = ({ lines }) => lines.map(({ sku, qty }) => `${qty} ${sku}`);

/** Hornby has the 2 nuts, 8 of the 12 bolts, and no pins. */
test.beforeEach(async ({ app, shop }) => {
  for (const [sku, HBY] of Object.entries({ NUT: 50, BOLT: 8, PIN: 0 }))
    await shop.addProduct(sku, { stock: { warehouse: 50, CHC: 50, HBY } });
  await app.signIn(FOREMAN);
  await app.open('/quick-order');
  await app.fill({ 'SKUs and quantities': 'NUT 2\nBOLT 12\nPIN 3' });
  await app.tap('Add 3 items to cart');
  await app.radio('Pickup').click();
  await app.pickCentre('Hornby');
});

test('what is here is ordered, and the rest follows by courier with the same job and contact', async ({
  app,
  books,
}) => {
  async function expectAboveTheFold(destination) {
    for (const part of [
      app.text(destination).last(),
      app.radio(/^Trading account/),
      app.field(REFERENCE),
      app.button(/^Place order · \$/),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
  }
  await expect(app.button(/^Checkout/)).toBeDisabled();
  await app.tap(OFFER);
  await app.see('Staying in your cart: 4 × Test BOLT and 3 × Test PIN');
  await expectAboveTheFold('Pickup at Hornby');
  await app.radio('Reference Job 2240').click();
  await app.tap('Edit your details');
  await app.fill({ Name: 'Site Office', 'Collected by (optional)': 'The apprentice' });
  await app.tap('Place order · $115.00');
  await expect(app.button('Pick up the rest at Christchurch')).toBeInViewport();
  await books.cartBecomes(4, 3);

  await app.tap('Send the rest by courier');
  await expectAboveTheFold('Deliver to Yard');
  await app.tap('Place order · $94.30');
  await books.cartBecomes();
  const [rest, here] = await books.newOrders();
  expect([here, rest].map(goodsOf)).toEqual([
    ['2 NUT', '8 BOLT'],
    ['4 BOLT', '3 PIN'],
  ]);
  const job = { reference: 'Job 2240', contact: { name: 'Site Office' } };
  expect(here).toMatchObject({
    ...job,
    deliveryType: 'pickup',
    freightCents: 0,
    collectedBy: 'The apprentice',
  });
  expect(rest).toMatchObject({ ...job, deliveryType: 'courier', freightCents: 1200, collectedBy: null });
});

test('after a lost reply and a restart, the part is ordered once and the rest is still offered', async ({
  app,
  books,
}) => {
  await app.tap(OFFER);
  await app.fill({ [REFERENCE]: 'Bridge job' });
  await app.loseNextReply('POST', '/orders');
  await app.tap(/^Place order/);
  await app.see('We haven’t heard back about your order');
  await app.open('/cart');
  await app.tap('Checkout');
  await app.tap('Send it again');
  await app.tap('Pick up the rest at Christchurch');
  await expect(app.field(REFERENCE)).toHaveValue('Bridge job');
  await expect(app.button('Place order · $80.50')).toBeEnabled();
  expect((await books.newOrders()).map(goodsOf)).toEqual([['2 NUT', '8 BOLT']]);
  await books.cartBecomes(4, 3);
});

test('a change to the rest or the stock must be confirmed, and loses nothing from the cart', async ({
  app,
  shop,
  books,
}) => {
  await app.tap(OFFER);
  const other = await shop.as(FOREMAN);
  await expect.poll(async () => (await other.get('/cart')).body.deliveryType).toBe('pickup');
  const changeOnTheWay = async (route) => {
    const { body: cart } = await other.get('/cart');
    await other.put('/cart', { ...cart, lines: cart.lines.with(2, { ...cart.lines[2], qty: 5 }) });
    await shop.setStock('BOLT', { HBY: 6 });
    await route.continue();
  };
  await app.page.route('**/api/orders', changeOnTheWay, { times: 1 });
  await app.tap(/^Place order/);
  await app.see('Now 5, was 3: Test PIN.');
  await app.tap(/^Place order/);
  await app.tap('Reduce to 6');
  expect(await books.newOrders()).toEqual([]);
  await app.tap(/^Confirm and place order/);
  await expect(app.fact('Still to order')).toContainText('6 × Test BOLT and 5 × Test PIN');
  await books.cartBecomes(6, 5);
});
