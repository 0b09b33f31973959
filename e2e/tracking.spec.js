import { randomUUID } from 'node:crypto';
import { PAYMENT_WINDOW_MS } from '#rules/orderStatus';
import { declineCancelRequest, moveOrder } from '../backend/orders/status.js';
import { supplyFewer } from '../backend/orders/supply.js';
import { addBuyer, orderRequest, PASSWORD, submitCard } from '../backend/testing/buyers.js';
import { expect, test as base } from './support/test.js';

/** `site` is a new buyer, signed in on the app, who orders 10 × $25.00 from another phone. */
const test = base.extend({
  async site({ app, shop, page }, use) {
    await shop.addProduct('BRACE', {
      name: 'Steel Brace',
      price: '25.00',
      stock: { warehouse: 50, HBY: 50 },
    });
    const { variantId } = await shop.find('BRACE');
    const buyer = await addBuyer(shop, { creditLimitCents: 1e6, company: 'Example Roofing' });
    const requests = [];
    page.on(
      'request',
      (request) => request.url().includes('/api/') && requests.push(new URL(request.url()).pathname),
    );
    // A Wednesday morning.
    const time = '2040-08-08T10:00:00+12:00';
    await page.clock.install({ time });
    shop.setClock(time);
    await app.signIn(buyer.email, PASSWORD);
    const otherPhone = await shop.as(buyer.email, PASSWORD);
    await use({
      requests,
      hornby: (await shop.api.get('/centres')).body.items.find(({ name }) => name === 'Hornby'),
      async order(fields) {
        const request = orderRequest([[{ id: variantId, priceCents: 2500 }, 10]], fields);
        return (await otherPhone.post('/orders', request, { 'idempotency-key': randomUUID() })).body;
      },
      move: ({ id }, status, details) => moveOrder(shop.store, Number(id), status, 'test', details),
      supply: ({ id }, qty, note) => supplyFewer(shop.store, Number(id), { variantId, qty, note }, 'test'),
      async comeBack() {
        for (const value of ['hidden', 'visible']) await setVisibility(page, value);
      },
    });
  },
});

const setVisibility = (page, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);

test('a pickup’s card and dot follow it from another phone’s order to collection', async ({
  app,
  page,
  site,
}) => {
  const { order } = await site.order({ centre: site.hornby, reference: 'Shed', collectedBy: 'Tama' });
  await site.move(order, 'processing');
  await site.comeBack();
  await expect(app.tab('Account')).toHaveAccessibleName('Account, 1 order updated');

  await site.move(order, 'ready_for_pickup', { note: 'At the side door' });
  await page.clock.fastForward(25_000);
  await app.tap(/^Ready at Hornby, open until 5:00pm, Shed/);
  for (const text of ['At the side door', /^Open until 5:00pm/, /^Call 0/])
    await expect(app.text(text)).toBeInViewport();
  await expect(app.fact('Collected by')).toContainText('Tama');
  await app.tap('All hours');
  await expect(app.fact('Sun 12 Aug')).toContainText('9:00am to 1:00pm');
  await app.tap('Back');
  await expect(app.tab('Account')).toHaveAccessibleName('Account');

  await app.saved('At the side door');
  await app.loseSignal();
  await app.open();
  await expect(app.button(/^Ready at Hornby/)).toBeVisible();
  await expect(app.tab('Account')).toHaveAccessibleName('Account');
  await site.move(order, 'collected');
  await app.regainSignal();
  await expect(app.button(/^Ready at Hornby/)).toHaveCount(0);
  await app.tab('Account').click();
  await app.tap('My Orders, 1 order updated');
  await expect(app.button(/^Order W.*updated, Collected$/)).toBeVisible();
  await app.tap('Back');
  await expect(app.tab('Account')).toHaveAccessibleName('Account');

  site.requests.length = 0;
  await app.open();
  await app.see('Browse categories');
  await page.clock.fastForward(60_000);
  await Promise.all([page.waitForResponse('**/api/me'), site.comeBack()]);
  expect(site.requests.filter((path) => /^\/api\/orders(?!\/usual)/.test(path))).toEqual([]);
});

test('a short line shows its refund, and the receipt is for what was supplied', async ({
  app,
  page,
  shop,
  site,
}) => {
  const { order, paymentSession } = await site.order({ paymentMethod: 'card' });
  await submitCard(shop.url, paymentSession);
  await site.move(order, 'processing');
  await site.supply(order, 7, 'More on Friday');
  await site.comeBack();
  await app.tap(/^Changed: 1 item short/);
  await expect(app.text('7 of 10 supplied. More on Friday')).toBeInViewport();
  await expect(app.text('$86.25 has been refunded to your card.')).toBeInViewport();
  await expect(app.heading('GST receipt').locator('..')).toContainText(
    /GST number 000-000-000.*8 Aug 2040.*Test Buyer.*Example Roofing.*021.*@example.com.*Steel Brace.*7 × .*\$175\.00/,
  );
  await expect(app.fact('GST')).toContainText('$26.25');
  await expect(app.fact('Total incl. GST')).toContainText('$201.25');

  await site.move(order, 'dispatched', { carrier: 'NZ Post', trackingNumber: 'AB123NZ' });
  await page.clock.fastForward(25_000);
  await expect(app.text('NZ Post AB123NZ')).toBeInViewport();
  await page.evaluate(() => void (window.open = (url) => (window.opened = url)));
  await app.tap('Track this parcel');
  expect(await page.evaluate(() => window.opened)).toMatch(/^https:\/\/www\.nzpost\.co\.nz\/.*AB123NZ$/);
  await shop.setStock('BRACE', { warehouse: 50 });
  await app.tap('Reorder');
  await app.tap('View cart');
  await expect(app.field('Quantity of Steel Brace')).toHaveValue('10');
  await app.tab('Shop').click();
  await expect(app.button(`On its way, ${order.number}`)).toBeVisible();
});

test('an unpaid order counts down on Shop, then says why it was cancelled', async ({
  app,
  page,
  shop,
  site,
}) => {
  await site.order({ paymentMethod: 'card' });
  shop.advanceClock(12 * 60_000);
  await site.comeBack();
  await app.see('Awaiting payment, 18 minutes left');
  shop.advanceClock(PAYMENT_WINDOW_MS);
  await page.clock.fastForward(25_000);
  await app.tap(/^Cancelled, W/);
  await expect(app.text('It was not paid for within 30 minutes.')).toBeInViewport();
  await expect(app.heading('GST receipt')).toHaveCount(0);
  await app.tap('Back');
  await app.see('Browse categories');
  await expect(app.button(/^Cancelled, W/)).toHaveCount(0);
});

test('a cancel request and its answer show at the top', async ({ app, shop, site }) => {
  const { order } = await site.order();
  await app.openOrder(order.number);
  await app.tap('Request cancellation');
  await app.tap('Send the request');
  await expect(app.text('Cancellation requested')).toBeInViewport();
  await app.open();
  await app.see('Browse categories');
  await declineCancelRequest(shop.store, Number(order.id), 'test', 'Already cut to length');
  await app.page.clock.fastForward(25_000);
  await app.tap(/^Couldn’t be cancelled/);
  await expect(app.text('Already cut to length')).toBeInViewport();
});
