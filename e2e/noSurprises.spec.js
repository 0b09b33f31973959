// Nothing is bought, removed or redirected without the buyer seeing it.
import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/phones.js';

const REFERENCE = 'Order reference (optional)';
const JOB = {
  Name: 'Site Office',
  'Company (optional)': 'Subbie Ltd',
  'Street address': '3 Quarry Road',
  'Suburb or RD number': 'RD 4',
  'Town or city': 'Timaru',
  Postcode: '7974',
  [REFERENCE]: 'Quarry job',
  'Instructions (optional)': 'Second gate',
};

async function checkOutForJob(app) {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE);
  await app.goToCheckout();
  await expect(app.fact('Deliver to Yard').getByText('40 Example Street')).toBeInViewport();
  await app.tap('Edit your details');
  await expect(app.field('Company (optional)')).toHaveValue('Example Builders Ltd');
  await app.chooseAddress(/^Another address/);
  await app.fill(JOB);
}

test('a double tap on Place order does not confirm a price rise', async ({ app, shop, books }) => {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 4);
  await app.goToCheckout();
  await shop.load('catalogue', [{ sku: GLOVE, price: '50.00' }]);
  await app.doubleTap(/^Place order/, { between: () => app.see('Confirm and place order · $230.00') });
  await expect(app.button(/^Confirm and place order/)).toBeEnabled();
  expect(await books.newOrders()).toEqual([]);
});

test('a double tap on Remove takes one line, and Undo puts it back in its place', async ({ app, shop }) => {
  for (const sku of ['NUT', 'BOLT']) {
    await shop.addProduct(sku);
    await app.addToCart(sku, 3);
  }
  await app.tap('View cart');
  await app.doubleTap('Remove Test NUT', { between: () => app.see('Removed Test NUT') });
  await expect(app.tab('Cart, 1 item')).toBeVisible();
  const [undo, checkout] = await Promise.all(
    ['Undo', /^Checkout/].map((name) => app.button(name).boundingBox()),
  );
  expect(undo.y + undo.height).toBeLessThan(checkout.y);
  await app.tap('Undo');
  await expect(app.page.getByRole('group', { name: /^Test / })).toHaveText([/NUT/, /BOLT/]);
  await expect(app.field('Quantity of Test NUT')).toHaveValue('3');
});

test('Cancel and return to cart keeps the site, the contact and the job', async ({ app, books }) => {
  await checkOutForJob(app);
  await app.radio(/^Credit card/).click();
  await app.tap(/^Place order/);
  await app.tap('Close');
  await app.tap('Cancel and return to cart');
  await app.see('its items were put back in your cart');
  await app.goToCheckout();
  await expect(app.text('3 Quarry Road, RD 4, Timaru 7974')).toBeInViewport();
  await expect(app.field(REFERENCE)).toHaveValue('Quarry job');
  await expect(app.field(REFERENCE)).toBeInViewport();
  await app.radio(/^Trading account/).click();
  await app.tap(/^Place order/);
  await expect(app.fact('Address')).toContainText('3 Quarry Road, RD 4, Timaru 7974');
  const [placed, { address, contact, reference, instructions }] = await books.newOrders();
  expect(placed).toMatchObject({ address, contact, reference, instructions });
  await app.tap('View order');
  await expect(app.fact('Company')).toContainText('Subbie Ltd');
});

test('an abandoned Checkout is announced on its own cart, and dropped for another', async ({ app, shop }) => {
  await shop.addProduct('BOLT');
  await checkOutForJob(app);
  await app.saved('Second gate');
  await app.goToCheckout();
  await expect(app.text('We kept the details you entered earlier')).toBeInViewport();
  await app.tap('Clear them');
  await expect(app.field(REFERENCE)).toHaveValue('');

  await app.chooseAddress(/^School site/);
  await app.fill({ [REFERENCE]: 'School job' });
  await app.tap('Back');
  await app.tap('Remove Rigger Glove L');
  await app.addToCart('BOLT');
  await app.goToCheckout();
  await expect(app.field(REFERENCE)).toHaveValue('');
  await app.see('Deliver to Yard');
});

test('signing in at Checkout says what the saved cart added', async ({ app, other, shop, books }) => {
  await shop.addProduct('BOLT');
  await other.signIn(FOREMAN);
  await other.addToCart('BOLT', 40);
  await books.cartBecomes(40);
  await app.addToCart(GLOVE);
  await app.tap('View cart');
  await app.tap(/^Checkout/);
  await app.enterCredentials(FOREMAN);
  await expect(app.heading('Checkout')).toBeVisible();
  await expect(app.text('Your saved cart was added').last()).toBeInViewport();
  await expect(app.text('Added: 40 × Test BOLT.').last()).toBeInViewport();
});

test('a guest keeps their own items, and not those of the buyer whose session ended', async ({
  app,
  shop,
  books,
}) => {
  await shop.addProduct('BOLT');
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 5);
  await books.cartBecomes(5);
  await shop.store.db.deleteFrom('sessions').execute();
  await app.tap('View cart');
  await app.see('Your session has ended');
  await app.addToCart('BOLT', 2);
  await app.tap('View cart');
  await app.tap(/^Checkout/);
  await app.enterCredentials('card@example.com');
  await expect(app.heading('Checkout')).toBeVisible();
  await app.see('Items left by the last person');
  await app.open('/cart');
  await expect(app.field('Quantity of Test BOLT')).toHaveValue('2');
  await expect(app.tab('Cart, 1 item')).toBeVisible();
});

test('signing out says when cart edits would be lost', async ({ app, books }) => {
  await app.signIn(FOREMAN);
  await app.openSku(GLOVE);
  await app.loseSignal();
  await app.tap('Add to cart');
  await app.tap('View cart');
  await app.tab('Account').click();
  await app.tap('Sign out');
  await expect(app.sheet()).toContainText('cart changes have not reached us');
  await app.tap('Cancel');
  await app.regainSignal();
  await books.cartBecomes(1);
});

test('Reorder offers the order’s own centre, and knows what the cart already has', async ({ app, shop }) => {
  await shop.addProduct('BOLT', { stock: { warehouse: 1, HBY: 2 } });
  await app.signIn(FOREMAN);
  await app.addToCart('BOLT');
  await shop.setStock('BOLT', { warehouse: 0 });
  await app.tap('View cart');
  await app.tap('Pick up instead');
  await app.pickCentre('Hornby');
  const number = await app.placeOrder();
  const api = await shop.as(FOREMAN);
  await api.put('/cart', { ...(await api.get('/cart')).body, deliveryType: 'courier', centreId: null });

  await app.openOrder(number);
  await app.tap('Reorder');
  await expect(app.sheet()).toContainText('Out of stock by courier, but 1 available at Hornby.');
  await app.tap('Pick up my cart at Hornby');
  await expect(app.sheet()).toContainText('Added 1 item at Hornby');
  await app.tap('Close');
  await app.tap('Reorder');
  await expect(app.sheet()).toContainText('Already in your cart');
});
