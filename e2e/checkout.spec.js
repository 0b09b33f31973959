import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/test.js';

const SITE = {
  'Street address': '9 Test Lane',
  'Suburb or RD number': 'RD 1',
  'Town or city': 'Gore',
  Postcode: '9771',
};

const ordersOf = async (shop, email) => (await (await shop.as(email)).get('/orders')).body;

test('a changed price and a shortfall are flagged, and must be confirmed again', async ({ app, shop }) => {
  await shop.addProduct('BOLT');
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 5);
  await app.addToCart('BOLT');
  await app.goToCheckout();
  const before = await ordersOf(shop, FOREMAN);
  const changeOnTheWay = async (route) => {
    await shop.load('catalogue', [{ sku: 'BOLT', price: '20.00' }]);
    await shop.setStock(GLOVE, { warehouse: 2 });
    await route.continue();
  };
  await app.page.route('**/api/orders', changeOnTheWay, { times: 1 });

  await app.tap(/^Place order/);
  await app.see('The price was $11.50 and is now $23.00');
  await app.see('Only 2 available by courier');
  await expect(app.button(/^Confirm and place order/)).toBeDisabled();
  expect((await ordersOf(shop, FOREMAN)).total).toBe(before.total);
  await app.tap('Reduce to 2');
  await app.tap('Confirm and place order · $56.58');
  await expect(app.fact('Total incl. GST')).toContainText('$56.58');
  await expect(app.heading('Order placed')).toBeVisible();
});

test('an order whose reply is lost, then a restart and another tap, is one order', async ({ app, shop }) => {
  await shop.addProduct('LAST', { stock: { warehouse: 3 } });
  await app.signIn(FOREMAN);
  await app.addToCart('LAST', 3);
  const before = await ordersOf(shop, FOREMAN);
  await app.goToCheckout();
  await app.loseNextReply('POST', '/orders');
  await app.fill({ 'Order reference (optional)': 'Only this job' });
  await app.tap(/^Place order/);
  await app.see('We haven’t heard back about your order');

  await app.open('/cart');
  await app.tap('Checkout');
  await app.tap('Send it again');
  await expect(app.heading('Order placed')).toBeVisible();
  const after = await ordersOf(shop, FOREMAN);
  expect(after.total).toBe(before.total + 1);
  await app.see(after.items[0].number);
  expect(await app.page.evaluate(() => localStorage.getItem('v1/drafts'))).not.toContain('Only this job');
  await app.open('/cart');
  await app.see('Your cart is empty');
});

test('a double tap places one order', async ({ app, shop }) => {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE);
  const before = await ordersOf(shop, FOREMAN);
  await app.goToCheckout();
  await app.button(/^Place order/).evaluate((button) => [button.click(), button.click()]);
  await expect(app.heading('Order placed')).toBeVisible();
  expect((await ordersOf(shop, FOREMAN)).total).toBe(before.total + 1);
});

test('a typed address is checked like a saved one, and is saved only when asked', async ({ app, shop }) => {
  const phone = await shop.as(FOREMAN);
  const labels = async () => (await phone.get('/me')).body.addresses.map(({ label }) => label);
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE);
  await app.goToCheckout();
  await app.tap('Change address');
  await expect(
    app.page.getByRole('radiogroup', { name: 'Delivery address' }).getByRole('radio').first(),
  ).toHaveAccessibleName(/^Yard \(default\)/);
  await app.radio(/^Another address/).click();
  await app.fill({ ...SITE, Postcode: '626' });
  await app.tap(/^Place order/);
  await expect(app.field('Postcode')).toBeFocused();
  await app.fill(SITE);
  await app.tap(/^Place order/);
  await app.tap('View order');
  await app.see('9 Test Lane, RD 1, Gore 9771');
  expect(await labels()).toHaveLength(3);

  await app.addToCart(GLOVE);
  await app.goToCheckout();
  await app.tap('Change address');
  await app.tap('Edit the address for this order');
  await expect(app.field('Street address')).toHaveValue('40 Example Street');
  await app.checkbox('Save to my addresses').click();
  await app.fill({ ...SITE, Label: 'Gore job' });
  await app.tap(/^Place order/);
  await expect(app.heading('Order placed')).toBeVisible();
  expect(await labels()).toContain('Gore job');
});

test('when the chosen address is deleted, the buyer must choose another', async ({ app, shop }) => {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE);
  await app.goToCheckout();
  await app.chooseAddress(/^School site/);
  const phone = await shop.as(FOREMAN);
  const { id } = (await phone.get('/me')).body.addresses.find(({ label }) => label === 'School site');
  await phone.delete(`/me/addresses/${id}`);
  await app.goToCheckout();
  await app.see('The address you chose has been deleted');
  await expect(app.button(/^Place order/)).toBeDisabled();
  await app.radio(/^Yard \(default\)/).click();
  await expect(app.button(/^Place order/)).toBeEnabled();
});

test('a closed card sheet leaves one unpaid order, which can go back to the cart', async ({ app }) => {
  await app.signIn('card@example.com');
  await app.addToCart(GLOVE, 2);
  await app.goToCheckout();
  await app.tap(/^Place order/);
  await app.tap('Close');
  await expect(app.heading('Not paid yet')).toBeVisible();

  await app.addToCart('SAF-20160-WHT');
  await app.goToCheckout();
  await app.tap(/^Place order/);
  await app.see('This earlier order is still awaiting payment');
  await app.tap('Cancel and return to cart');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('2');
  await expect(app.tab('Cart, 2 items')).toBeVisible();
});

test('after 30 minutes an unpaid order is cancelled and the sheet closes', async ({ app, shop }) => {
  await app.signIn('card@example.com');
  await app.addToCart(GLOVE);
  await app.goToCheckout();
  await app.tap(/^Place order/);
  await expect(app.sheet()).toBeVisible();
  shop.advanceClock(30 * 60_000);
  await expect(app.heading('Order cancelled')).toBeVisible();
  await expect(app.button('Retry payment')).toHaveCount(0);
});

test('a new buyer registers from the cart and carries on to Checkout', async ({ app }) => {
  await app.addToCart(GLOVE);
  await app.tap('View cart');
  await app.tap(/^Checkout/);
  await app.tap(/Create an account/);
  await app.fill({
    Name: 'Test Buyer',
    Phone: '+64 21 000 0999',
    Email: 'CARD@example.com',
    Password: 'long enough',
  });
  await app.tap('Create account');
  await expect(app.field('Email')).toHaveAccessibleDescription(/already/);
  await app.fill({ Email: 'new@example.com' });
  await app.tap('Create account');
  await expect(app.heading('Checkout')).toBeVisible();
  await app.see('021 000 0999 · new@example.com');
  await expect(app.field('Street address')).toBeVisible();
});

test.describe('with no card processor', () => {
  test.use({ shopSettings: { CARD_PROCESSOR: '' } });

  test('a buyer with no way to pay is told in the Cart, with a phone number', async ({ app }) => {
    await app.signIn('card@example.com');
    await app.addToCart(GLOVE);
    await app.tap('View cart');
    await app.see('Card payment isn’t available');
    await expect(app.button('Call 0800 000 100')).toBeVisible();
    await expect(app.button(/^Checkout/)).toBeDisabled();
  });
});
