import { names, setTime, stockOnlyAt, typePlace, WELLINGTON } from './support/centres.js';
import { GLOVE } from './support/demo.js';
import { expect, test } from './support/test.js';

test.describe('with location granted', () => {
  test.use({ geolocation: WELLINGTON, permissions: ['geolocation'] });

  test('centres are nearest first, and the buyer’s island is preferred', async ({ app, shop, page }) => {
    const sent = [];
    page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));
    await stockOnlyAt(shop, GLOVE, { PET: 4, BHE: 40, MRO: 12 });
    await app.openSku(GLOVE);
    await app.field('Quantity').fill('12');
    await app.see('Nearest with 12: Masterton, 82 km');
    await app.tap('Check trade centre stock');
    await expect(app.centreRows().nth(3)).toBeVisible();
    expect((await names(app)).slice(0, 4)).toEqual(['Wellington', 'Petone', 'Blenheim', 'Masterton']);
    await expect(app.centreRows().nth(1)).toHaveAccessibleName(
      /^Petone, Wellington, 10 km away, Low stock \(4\), Only 4 of the 12 you need, Open.*\.$/,
    );
    await expect(app.centreRows().nth(2)).toHaveAccessibleName(
      /73 km away, in the South Island, In stock, 40 available/,
    );
    await app.see('Straight-line distances');

    await app.checkbox('Has enough').click();
    await expect.poll(() => names(app)).toEqual(['Blenheim', 'Masterton']);
    expect(sent.join()).not.toMatch(/41\.28|174\.77/);
  });

  test('six items are matched to the nearest centre in two taps from the Cart', async ({
    app,
    shop,
    page,
  }) => {
    for (const n of [1, 2, 3, 4, 5])
      await shop.addProduct(`ITEM${n}`, { stock: { warehouse: 9, WLG: 9, BHE: 9, PMR: 9 } });
    await stockOnlyAt(shop, GLOVE, { WLG: 4, BHE: 9, PMR: 9 });
    for (const n of [1, 2, 3, 4, 5]) await app.addToCart(`ITEM${n}`);
    await app.addToCart(GLOVE, 6);
    const stockRequests = [];
    page.on('request', (request) => request.url().includes('/centres?') && stockRequests.push(request.url()));
    await app.tap('View cart');
    await expect.poll(() => stockRequests.length).toBe(1);
    expect(new URL(stockRequests[0]).searchParams.get('variantIds').split(',')).toHaveLength(6);

    await app.radio('Pickup').click();
    await expect(app.centreRows().first()).toContainText('5 of 6: short 2 × Rigger Glove L');
    await expect(app.sheet()).toContainText('Can fill your whole cart');
    await app.checkbox('Has everything').click();
    await expect(app.centreRows()).toHaveText([
      /Blenheim.*Has all 6 items/,
      /Palmerston North.*Has all 6 items/,
    ]);
    await app.tap('Pick up at Palmerston North');
    await app.see('Pickup at Palmerston North');
    await expect(app.button(/^Checkout/)).toBeEnabled();
  });
});

test('with location denied the list is A to Z, asks once, and holds all 32', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.prompts = 0;
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.geolocation.getCurrentPosition = (_, refuse) => {
      window.prompts += 1;
      refuse({ code: 1, PERMISSION_DENIED: 1 });
    };
  });
  await page.setViewportSize({ width: 390, height: 5000 });
  await app.openSku(GLOVE);
  await app.see(/In stock at \d+ centres/);
  await app.tap('Check trade centre stock');
  await expect(app.centreRows()).toHaveCount(32);
  expect((await names(app)).join()).toMatch(/^Albany,.*Onehunga,Ōtāhuhu,Palmerston North/);
  expect(await page.evaluate('prompts')).toBe(0);

  await app.tap('Sort by distance');
  await app.see('Without your location, centres are listed A to Z');
  await app.tap('Close');
  await app.tap('Check trade centre stock');
  await typePlace(app, 'taupo');
  await expect.poll(() => names(app)).toEqual(['Taupō']);
  expect(await page.evaluate('prompts')).toBe(1);
});

test('options are chosen in the list, and an item only at a centre can be bought', async ({ app, shop }) => {
  await app.signIn('verified@example.com');
  await shop.setStock('SAF-20010-XL', { warehouse: 0, TIU: 40 });
  await app.open(`/product/${(await shop.find(GLOVE)).productId}`);
  await app.tap('Check trade centre stock');
  await app.sheet().getByRole('radio', { name: 'XL', exact: true }).click();
  await app.field('Quantity needed').fill('12');
  await typePlace(app, 'timaru');
  await app.tap(/^Timaru,.*40 available/);
  await app.see('29 Example Road, Timaru');
  await expect(app.button('Call 03 000 0129')).toBeVisible();
  await app.tap('Pick up here');

  await expect(app.fact('Courier warehouse')).toContainText('0 available');
  await expect(app.fact('Pickup at Timaru')).toContainText('40 available');
  await app.tap('Add to cart');
  await app.see('Added 12');
  await app.placeOrder();
  await expect(app.fact('Delivery')).toContainText('Pickup at Timaru');
  await app.openSku('SAF-20010-XL');
  await expect(app.fact('Pickup at Timaru')).toContainText('28 available');
});

test('the Shop header changes the fulfilment, and list badges follow it', async ({ app, shop }) => {
  await shop.addProduct('LOCAL', { stock: { warehouse: 0, TIU: 7 } });
  await app.open();
  await app.tap(/^Courier\./);
  await app.pickCentre('Timaru');
  await app.page.reload();
  await expect(app.button(/^Pickup at Timaru\./)).toBeVisible();
  await app.tap('Safety');
  await app.tap('Test Range');
  await app.tap('Filters');
  await app.checkbox('In stock only').click();
  await app.tap('Apply');
  await expect(app.button(/^Test LOCAL.*Low stock \(7\)/)).toBeVisible();
  await app.tap(/^Pickup at Timaru\./);
  await app.pickCentre('Whangārei');
  await app.see('No products match');
  await app.tap(/^Pickup at Whangārei\./);
  await app.scrollTo(app.button(/^Whangārei,/));
  await app.radio(/^Courier/).click();
  await app.see('No products match');
});

test('a short line is never shrunk silently, and offers a way out', async ({ app }) => {
  await app.addToCart(GLOVE, 12);
  await app.tap('View cart');
  await app.radio('Pickup').click();
  await app.pickCentre('Christchurch');
  await app.see('Only 4 of the 12 you need at Christchurch');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('12');
  await expect(app.button('Choose another centre')).toBeVisible();
  await expect(app.button('Remove Rigger Glove L')).toBeVisible();
  await app.tap(/^Reduce to 4/);
  await expect(app.button(/^Checkout/)).toBeEnabled();
});

test('hours are NZ time on a phone in another zone, and respect holidays and closed dates', async ({
  app,
  shop,
  page,
}) => {
  // A Sunday morning, before Auckland's anniversary day.
  await setTime({ shop, page }, '2027-01-31T10:00:00+13:00');
  await shop.load('centres', [{ code: 'CHC', closed_dates: '2027-02-01' }]);
  await app.open('/centres');
  await expect(app.button(/^Albany,/)).toContainText('Opens Tue 6:30am');
  await expect(app.button(/^Blenheim,/)).toContainText('Opens Mon 7:30am');
  await expect(app.button(/^Christchurch,/)).toContainText('Opens Tue 6:30am');
  await app.checkbox('Open now').click();
  await expect(app.centreRows()).toHaveText([/Hornby.*Open until 1:00pm/, /Onehunga/]);
  await app.tap(/^Onehunga,/);
  await expect(app.fact('Mon 1 Feb')).toContainText('Closed');
  await expect(app.fact('Tue 2 Feb')).toContainText('6:30am to 5:00pm');
});

test('stock is read again on opening the list and on returning to the app', async ({ app, shop, page }) => {
  await app.openSku(GLOVE);
  await app.see('Stock read just now');
  await shop.setStock(GLOVE, { ALB: 777 });
  await app.tap('Check trade centre stock');
  await expect(app.centreRows().first()).toContainText('777 available');
  await shop.setStock(GLOVE, { ALB: 888 });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
  await expect(app.centreRows().first()).toContainText('888 available');
});

test('offline, old figures show with their age, and unread ones as unknown', async ({ app, shop, page }) => {
  await shop.setStock(GLOVE, { ALB: 777 });
  await app.openSku(GLOVE);
  await app.saved('"stock"');
  await page.route('**/api/centres?*', (route) => route.abort());
  await app.openSku('SAF-20160-WHT');
  await app.saved('Vented Hard Hat');

  await app.loseSignal();
  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);
  await app.openSku(GLOVE);
  await app.tap('Check trade centre stock');
  await expect(app.sheet()).toContainText('You’re offline');
  await expect(app.sheet()).toContainText('Stock read 3 hours ago');
  await expect(app.centreRows().first()).toContainText('777 available');
  await app.openSku('SAF-20160-WHT');
  await app.tap('Check trade centre stock');
  await expect(app.centreRows().first()).toContainText('Stock unknown');
});
