import { expect, test } from './support/test.js';

const rows = (app) => app.button(/, (from )?\$/);
const searchBox = (app) => app.page.getByRole('searchbox', { name: 'Name, brand or SKU' });
const labels = (locator) => locator.evaluateAll((all) => all.map((row) => row.ariaLabel));

test('a list sorts, filters, empties and pages', async ({ app, shop }) => {
  await shop.addProduct('NONE', { name: 'Aardvark Gate', price: '0.01', stock: { warehouse: 0 } });
  await app.open();
  await app.tap('Safety');
  await app.tap('All Safety');
  await app.radio('Price').click();
  await expect(rows(app).first()).toHaveAccessibleName('Aardvark Gate, Testbrand, $0.01, Out of stock');

  await app.tap('Filters');
  await app.radio('Testbrand').click();
  await app.checkbox('In stock only').click();
  await app.tap('Apply');
  await app.see('No products match');
  await app.tap('Clear filters');

  await app.radio('Name').click();
  await app.scrollTo(app.button(/^Wraparound Safety Glasses/));
});

test('option values that make no variant are disabled, and a lone value is preselected', async ({
  app,
  shop,
}) => {
  const variant = (sku, options) => ({
    sku,
    product_code: 'GAP',
    name: 'Gap Shirt',
    brand: 'Testbrand',
    category: 'Workwear',
    price: 10,
    options: `${options} | Fit: Regular`,
  });
  await shop.load('catalogue', [
    variant('G1', 'Size: 10 | Colour: Navy'),
    variant('G2', 'Size: 8 | Colour: Navy'),
    variant('G3', 'Size: 8 | Colour: Red'),
  ]);
  await app.open(`/product/${(await shop.find('G1')).productId}`);
  await expect(app.radio('Regular')).toBeChecked();
  await app.radio('10').click();
  await expect(app.radio('Red')).toBeDisabled();
  await app.radio('Navy').click();
  await app.see('SKU G1');
});

test('the carousel swipes to the next picture', async ({ app, shop }) => {
  await app.open(`/product/${(await shop.find('SAF-20160-WHT')).productId}`);
  const second = app.page.getByRole('img', { name: /picture 2 of/ });
  await expect(async () => {
    await app.page.mouse.move(330, 170);
    await app.page.mouse.down();
    await app.page.mouse.move(60, 170, { steps: 12 });
    await app.page.mouse.up();
    await expect(second).toBeInViewport({ ratio: 0.9, timeout: 2000 });
  }).toPass();
});

test('search forgives spelling, opens an exact SKU on its variant, and remembers terms', async ({ app }) => {
  await app.open('/search');
  await searchBox(app).fill('resperator');
  await expect(app.button(/^Half Face Respirator/)).toBeVisible();
  await searchBox(app).press('Enter');
  await searchBox(app).fill('wor10010snvy');
  await expect(rows(app).first()).toHaveAccessibleName(/^Cotton Drill Work Shirt, Size: S, Colour: Navy,/);
  await rows(app).first().click();
  await app.see('SKU WOR-10010-S-NVY');

  await app.open('/search');
  await app.tap('Remove wor10010snvy');
  await expect(app.button('wor10010snvy')).toHaveCount(0);
  await app.tap('resperator');
  await expect(app.button(/^Half Face Respirator/)).toBeVisible();
  await searchBox(app).fill('zzzzzz');
  await app.see('No products match');
  await app.tap('Clear filters');
  await expect(searchBox(app)).toHaveValue('');
});

test('a slow earlier search never replaces a later one', async ({ app, page }) => {
  const held = [];
  await page.route('**/api/products?*q=boot*', (route) => held.push(route));
  await app.open('/search');
  await searchBox(app).fill('boot');
  await expect.poll(() => held.length).toBe(1);
  await searchBox(app).fill('rigger');
  await expect(rows(app).first()).toHaveAccessibleName(/^Rigger Glove/);
  const shown = await labels(rows(app));
  await held[0].continue();
  await expect.poll(() => held[0].request().failure()?.errorText).toBe('net::ERR_ABORTED');
  expect(await labels(rows(app))).toEqual(shown);
});

test('a product that has been withdrawn says so, even from the cache', async ({ app, shop }) => {
  await shop.addProduct('GONE');
  await app.openSku('GONE');
  await app.saved('Test GONE');
  await shop.load('catalogue', [{ sku: 'GONE', active: 'no' }]);
  await app.page.reload();
  await app.see('No longer sold');
});

test('a product’s text scrolls under a band, never under bare discs', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openSku('SAF-20010-L');
  const band = page.locator('[aria-hidden=true]', { hasText: /^Rigger Glove$/ });
  await expect(band).toBeHidden();
  await app.text('The everyday leather glove').scrollIntoViewIfNeeded();
  await expect(band).toHaveCSS('background-color', /^rgb\(/);
  const { y, width, height } = await band.boundingBox();
  expect([y, width]).toEqual([0, 320]);
  for (const name of ['Back', 'Cart']) {
    const disc = await app.button(name).boundingBox();
    expect(disc.y + disc.height).toBeLessThan(height);
    await app.button(name).click({ trial: true });
  }
});

test('a 200-character name and an HTML description read well', async ({ app, page, shop }) => {
  const name = `Zephyr ${'Heavy Duty Galvanised Ratchet Strap, '.repeat(4)}${'X'.repeat(45)}`;
  const description = '<p>Holds &amp; hauls.</p><ul><li>Rated hooks</li></ul>';
  await shop.addProduct('LONG', { name });
  await shop.load('catalogue', [{ sku: 'LONG', description }]);
  await page.setViewportSize({ width: 320, height: 568 });
  async function expectToFit() {
    const { x, width } = await app.text(name).last().boundingBox();
    expect(x + width).toBeLessThanOrEqual(320);
  }
  await app.open('/search');
  await searchBox(app).fill('zephyr');
  await expectToFit();
  await app.addToCart('LONG');
  await app.see('Holds & hauls. • Rated hooks');
  await app.open('/cart');
  await expectToFit();
});
