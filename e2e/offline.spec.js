import { DEMO_PASSWORD } from '../backend/demo/people.js';
import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test } from './support/test.js';

const savedLines = async (phone) => (await phone.get('/cart')).body.lines.map(({ qty }) => qty);

async function browseToGlove(app) {
  await app.tap('Safety');
  await app.tap('Gloves');
  await app.tap(/^Rigger Glove,/);
  await app.radio('L').click();
}

test('days later and with no signal, what was viewed opens, and the cart is mirrored afterwards', async ({
  app,
  shop,
  page,
}) => {
  await app.signIn(FOREMAN);
  await browseToGlove(app);
  await app.savedProduct(GLOVE);
  await app.open('/orders');
  await app.savedOrders();

  await app.loseSignal();
  await page.clock.setSystemTime(Date.now() + 5 * 86_400_000);
  await app.open('/orders');
  await app.tap(/Job 2240/);
  await app.see('Progress');
  await app.open('/contact');
  await app.fill({ Message: 'A message with no signal' });
  await expect(app.button('Send message')).toBeDisabled();
  await app.open();
  await app.see('You’re offline');
  await browseToGlove(app);
  await app.tap('Add to cart');

  await app.regainSignal();
  await expect(app.text('You’re offline')).toHaveCount(0);
  const otherPhone = await shop.as(FOREMAN);
  await expect.poll(() => savedLines(otherPhone)).toEqual([1]);
});

test('nobody waits for a request that hangs', async ({ app, page }) => {
  await app.openSku(GLOVE);
  await app.saved('Rigger Glove');
  let gaveUp = 0;
  page.on('requestfailed', () => gaveUp++);
  await page.route('**/api/**', () => {});
  await page.reload();
  gaveUp = 0;
  await app.see(`SKU ${GLOVE}`);
  await app.see('Slow connection');
  expect(gaveUp).toBe(0);
});

test('a 4xx reply is not a lost connection', async ({ app }) => {
  await app.open('/product/999999');
  await app.see('No longer sold');
  await expect(app.text('You’re offline')).toHaveCount(0);
});

test('a damaged or full cache never costs the cart', async ({ app, page }) => {
  await app.addToCart(GLOVE, 3);
  await app.saved('"product"');
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('cache/'))
      .forEach((key) => localStorage.setItem(key, '{"da')),
  );
  await app.openSku('SAF-20160-WHT');
  await page.evaluate(() => {
    for (let size = 1 << 20, n = 0; size >= 1; n++) {
      try {
        localStorage.setItem(`cache/v2/${n}`, 'x'.repeat(size));
      } catch {
        size >>= 1;
      }
    }
  });
  await app.tap('Add to cart');
  await app.saved('"name":"Vented Hard Hat","sku"');
  await app.open('/cart');
  await expect(app.tab('Cart, 2 items')).toBeVisible();
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('3');
});

test('a 401 returns to Sign in and keeps the cart; the next person sees nothing of the last', async ({
  app,
  shop,
  page,
}) => {
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 3);
  await app.open('/account/details');
  await app.fill({ Name: 'Unsaved Foreman' });
  await app.open('/orders');
  await app.savedOrders();
  // Closed, or a read that is still under way would take the 401.
  await page.goto('about:blank');
  await (
    await shop.as(FOREMAN)
  ).put('/me/password', { currentPassword: DEMO_PASSWORD, newPassword: 'another password' });

  await app.open('/cart');
  await app.see('Your session has ended');
  const onPhone = () => page.evaluate(() => JSON.stringify(localStorage));
  expect(await onPhone()).not.toContain('Job 2240');
  await app.tap('Back');
  await expect(app.field('Quantity of Rigger Glove L')).toHaveValue('3');

  await app.tap(/^Checkout/);
  await app.enterCredentials('card@example.com');
  await app.see('Kia ora, Demo');
  await expect(app.tab('Cart')).toHaveAccessibleName('Cart');
  expect(await onPhone()).not.toMatch(/Foreman|TA-1001/);
});

test('signing out clears the phone, and the saved cart comes back on signing in', async ({ app, shop }) => {
  const otherPhone = await shop.as(FOREMAN);
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 5);
  await app.addToCart('SAF-20160-WHT', 2);
  await expect.poll(() => savedLines(otherPhone)).toEqual([5, 2]);
  await app.open('/account');
  await app.tap('Sign out');
  await app.tap('Yes, sign out');
  await app.see('Sign in to order');
  await expect(app.tab('Cart')).toHaveAccessibleName('Cart');

  await app.addToCart(GLOVE, 3);
  await app.signIn(FOREMAN);
  await expect.poll(() => savedLines(otherPhone)).toEqual([3, 2]);
  await app.tab('Cart').click();
  await app.see('Vented Hard Hat');
});

test('a stale phone does not bring back a line that another removed', async ({ app, shop }) => {
  const otherPhone = await shop.as(FOREMAN);
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 5);
  await expect.poll(() => savedLines(otherPhone)).toEqual([5]);
  await app.openSku('SAF-20160-WHT');
  await app.page.waitForLoadState('networkidle');
  await otherPhone.put('/cart', { ...(await otherPhone.get('/cart')).body, lines: [] });
  await app.tap('Add to cart');
  await expect.poll(() => savedLines(otherPhone)).toEqual([1]);
  await expect(app.button('Cart, 1 item')).toBeVisible();
});
