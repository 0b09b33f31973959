import { expect, test } from './support/test.js';

const HOUR = 3_600_000;

const banner = (app) =>
  app.page.getByRole('status').filter({ hasText: /offline|our end|Slow/, visible: true });
const labels = (rows) => rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
const expectRows = (app, ...rows) => expect.poll(() => labels(app.button(/, (from )?\$/))).toEqual(rows);
const row = (name, price) => (stock) => `${name}, Testbrand, ${price}, ${stock}`;
const [rope, axe, mask] = [row('Rope', '$23.00'), row('Axe', '$34.50'), row('Mask', '$11.50')];

const withdraw = (shop, sku) => shop.load('catalogue', [{ sku, active: 'no' }]);

test.beforeEach(async ({ shop }) => {
  await shop.addProduct('ROPE-1', { name: 'Rope', price: '20', stock: { warehouse: 50, HBY: 4 } });
  await shop.addProduct('AXE-1', { name: 'Axe', price: '30', stock: { warehouse: 0, HBY: 60 } });
  await shop.addProduct('MASK-1', { name: 'Mask', price: '10' });
});

async function openRange(app) {
  await app.open();
  await app.tap('Safety');
  await app.tap('Test Range');
  await expectRows(app, rope('In stock'), axe('Out of stock'), mask('In stock'));
}

test('offline, a list sorts, filters and changes centre, with unread stock unknown', async ({ app }) => {
  await openRange(app);
  await app.tap(/^Rope,/);
  await app.savedProduct('ROPE-1');
  await app.tap('Back');
  await app.loseSignal();

  await app.radio('Price').click();
  await expectRows(app, mask('In stock'), rope('In stock'), axe('Out of stock'));
  await app.tap('Filters');
  await app.checkbox('In stock only').click();
  await app.tap('Apply');
  await expectRows(app, mask('In stock'), rope('In stock'));
  await app.tap(/^Courier\./);
  await app.pickCentre('Hornby');
  await app.radio('Name').click();
  await expectRows(app, axe('Stock unknown'), mask('Stock unknown'), rope('Low stock (4)'));
  await expect(app.text('There may be more')).toHaveCount(0);

  await app.regainSignal();
  await expectRows(app, axe('In stock'), rope('Low stock (4)'));
});

test('a sort that hangs is done on the phone, and so is a new search', async ({ app, page }) => {
  await openRange(app);
  await app.saved('"Mask"');
  await page.route('**/api/**', () => {});
  await app.radio('Name').click();
  await expectRows(app, axe('Out of stock'), mask('In stock'), rope('In stock'));

  await app.loseSignal();
  await app.open('/search');
  await page.getByRole('searchbox').fill('testbrand rope');
  await expectRows(app, rope('In stock'));
  await app.see('Only what is saved on this phone. There may be more.');
  await page.getByRole('searchbox').fill('trombone');
  await app.see('Couldn’t load this');
  await expect(banner(app)).toHaveText(/You’re offline\.$/);
});

test('offline, My Orders is searched and filtered as the server would', async ({ app, shop, page }) => {
  const server = await shop.as('verified@example.com');
  const expectAsServer = async (query) => {
    const { items } = (await server.get(`/orders?${query}`)).body;
    expect(items).not.toHaveLength(0);
    await expect(app.button(/^Order W/)).toContainText(items.map(({ number }) => number));
    await expect(app.button(/^Order W/)).toHaveCount(items.length);
  };
  await app.signIn('verified@example.com');
  await app.open('/orders');
  await app.savedOrders();
  await app.loseSignal();
  await app.open('/orders');

  await page.getByRole('searchbox').fill('job2240');
  await expectAsServer('q=job2240');
  await page.getByRole('searchbox').fill('no such job');
  await app.tap('Clear filters');
  await app.radio('Cancelled').click();
  await expectAsServer('status=cancelled');
});

test('each screen’s banner gives the age of what it shows, and claims nothing else', async ({
  app,
  shop,
  page,
}) => {
  await app.signIn('verified@example.com');
  await openRange(app);
  await app.saved('"Mask"');
  const list = page.url();
  await app.addToCart('ROPE-1');
  await app.savedProduct('ROPE-1');
  const product = page.url();
  await app.open('/orders');
  await app.savedOrders();

  await page.clock.setSystemTime(Date.now() + 3.5 * HOUR);
  await app.openSku('MASK-1');
  await app.savedProduct('MASK-1');
  await app.loseSignal();
  await page.reload();
  await expect(banner(app)).toHaveText(
    /You’re offline\. Showing saved information from (just now|\d min ago)\./,
  );
  for (const url of [list, `${shop.url}/cart`, `${shop.url}/orders`, product]) {
    await page.goto(url);
    await expect(banner(app)).toContainText('You’re offline. Showing saved information from 3 hours ago.');
  }
  await app.tap('Check trade centre stock');
  await expect(app.sheet()).toContainText('Showing saved information from 3 hours ago.');
  await app.open('/product/60');
  await app.see('Couldn’t load this');
  await expect(banner(app)).toHaveText(/You’re offline\.$/);
});

test('a 5xx is our fault, not the buyer’s signal', async ({ app, page }) => {
  await openRange(app);
  await page.route('**/api/**', (route) => route.fulfill({ status: 503 }));
  await app.radio('Price').click();
  await expect(banner(app)).toContainText('There’s a problem at our end. Showing saved information');
  await expect(app.text('You’re offline')).toHaveCount(0);
  await app.regainSignal();
  await expect(banner(app)).toHaveCount(0);
});

test('a product seen as no longer sold stays so offline, in the list and the cart too', async ({
  app,
  shop,
  page,
}) => {
  await openRange(app);
  const list = page.url();
  await app.tap(/^Rope,/);
  await app.savedProduct('ROPE-1');
  await app.tap('Add to cart');
  await withdraw(shop, 'ROPE-1');
  await page.reload();
  await app.see('No longer sold');
  await app.saved('"variants":[]');

  await app.loseSignal();
  await page.reload();
  await app.see('You’re offline');
  await app.see('No longer sold');
  await page.goto(list);
  await expectRows(app, axe('Out of stock'), mask('In stock'));
  await app.open('/cart');
  await app.see('No longer sold');
});

test('what the cart found to be no longer sold cannot be added again offline', async ({
  app,
  shop,
  page,
}) => {
  await app.addToCart('ROPE-1');
  await app.saved('"product"');
  const product = page.url();
  await withdraw(shop, 'ROPE-1');
  await app.open('/cart');
  await app.saved('"variants":[]');
  await app.loseSignal();
  await page.goto(product);
  await app.see('No longer sold');
});
