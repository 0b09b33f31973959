import { expect, test } from './support/test.js';

const searchBox = (app) => app.page.getByRole('searchbox', { name: 'Name, brand or SKU' });

/** Keeps these requests waiting until the function that it gives is called. */
async function hold(page, url) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  return release;
}

/** With the reads that follow a launch out of the way, since any reply says that the connection is good. */
async function openSearchAtRest(app) {
  await app.open();
  for (const kind of ['store', 'categories', 'centres']) await app.saved(`["${kind}"]`);
  await app.tab('Search').click();
}

test('a product shows its row’s name, picture and price before it has been read', async ({ app, page }) => {
  await app.open('/search');
  await searchBox(app).fill('WOR-10010-S-NVY');
  const row = app.button(/Size: S/).first();
  const [, name, price] = (await row.getAttribute('aria-label')).match(/^(.+?), .*(\$[\d.]+),/);
  const picture = await row.locator('img').getAttribute('src');
  const release = await hold(page, '**/api/products/*');
  await row.click();

  await expect(app.heading(name)).toBeVisible();
  await app.see(`${price} incl. GST`);
  await expect(page.getByRole('img', { name })).toHaveAttribute('src', picture);
  await expect(app.button('Add to cart')).toHaveCount(0);
  const before = await app.heading(name).boundingBox();

  release();
  await expect(app.button('Add to cart')).toBeEnabled();
  expect(await app.heading(name).boundingBox()).toEqual(before);
});

test('typing on abandons the last search, which does not read as offline', async ({ app, page }) => {
  await openSearchAtRest(app);
  const release = await hold(page, '**/api/products?*');
  // Nothing else may answer, or it would put a wrong "offline" right.
  await hold(page, '**/api/health');
  const search = (q) => Promise.all([page.waitForRequest(new RegExp(`q=${q}&`)), searchBox(app).fill(q)]);
  const [outrun] = await search('glo');
  await search('glove');

  await expect.poll(() => outrun.failure()?.errorText).toBe('net::ERR_ABORTED');
  await expect(app.text(/You’re offline|Couldn’t load/)).toHaveCount(0);
  release();
  await expect(app.button(/Glove.*\$/).first()).toBeVisible();
});

test('"Slow connection" clears by itself when the overdue search is abandoned', async ({ app, page }) => {
  await openSearchAtRest(app);
  await hold(page, '**/api/products?*');
  await searchBox(app).fill('glove');
  await app.see('Slow connection.');
  await app.tap('Clear search');
  await expect(app.text('Slow connection.')).toHaveCount(0);
});
