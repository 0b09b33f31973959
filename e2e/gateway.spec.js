import { fileURLToPath } from 'node:url';
import { TEST_CARDS } from '../backend/payments/testProcessor.js';
import { startGateway } from '../backend/testing/gateway.js';
import { FOREMAN, GLOVE } from './support/demo.js';
import { expect, test as base } from './support/staff.js';

const MODULE = fileURLToPath(new URL('../backend/testing/gatewayProcessor.js', import.meta.url));

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async gateway({}, use) {
    const gateway = await startGateway();
    await use(gateway);
    await gateway.close();
  },
  otherSites: ({ gateway }, use) => use([gateway.url]),
  async shopSettings({ gateway }, use) {
    process.env.GATEWAY_URL = gateway.url;
    await use({ CARD_PROCESSOR: MODULE, PUBLIC_URL: 'https://shop.example.invalid', LOG_LEVEL: 'silent' });
  },
});

const sheet = (app) => app.page.frameLocator('iframe[title="Card payment"]');
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function enterCard(page, number) {
  await page.getByLabel('Card number').fill(number);
  await press(page, 'Pay');
}

async function expectPaid(app) {
  await expect(app.heading('Order placed')).toBeVisible({ timeout: 30_000 });
  await app.see(/^Paid/);
}

test.beforeEach(async ({ app, shop }) => {
  // Its port is not known until it listens.
  shop.store.settings.publicUrl = shop.url;
  await app.signIn(FOREMAN);
  await app.addToCart(GLOVE, 2);
  await app.goToCheckout();
  await app.radio(/^Credit card/).click();
  await app.tap(/^Place order/);
  await expect(sheet(app).getByRole('heading')).toHaveText('Mock gateway');
});

test("a decline, another card and the bank's challenge pay once, with notifications late and twice", async ({
  app,
  shop,
  gateway,
}) => {
  const buyer = await shop.as(FOREMAN);
  const heardOfDecline = app.page.waitForResponse(
    async (reply) => /\/api\/orders\/\d+$/.test(reply.url()) && (await reply.json()).declinedAttempts === 1,
  );
  await enterCard(sheet(app), TEST_CARDS.declined);
  await heardOfDecline;
  await enterCard(sheet(app), TEST_CARDS.pays);
  await expect(sheet(app).getByRole('heading')).toHaveText('Your bank');
  const link = await app.page.getByTitle('Card payment').getAttribute('src');
  await press(sheet(app), 'Approve');
  await expectPaid(app);

  expect([await gateway.notify(), await gateway.notify()]).toEqual([200, 200]);
  const [order] = (await buyer.get('/orders')).body.items;
  expect(order).toMatchObject({ paymentStatus: 'paid', testPayment: false, refundedCents: 0 });
  expect(gateway.pages.map((page) => page.paidCents)).toEqual([order.totalCents]);
  for (const secret of [link.split('/').pop(), 'Bearer']) expect(gateway.heard.join()).not.toContain(secret);
});

test('a buyer who never comes back, with no notification, is paid all the same', async ({ app }) => {
  await enterCard(sheet(app), TEST_CARDS.pays);
  await press(sheet(app), 'Approve, and lose the way back');
  await expectPaid(app);
});

test('a buyer who comes back declined is offered Retry, and can pay in a tab of its own', async ({ app }) => {
  await enterCard(sheet(app), TEST_CARDS.declined);
  await expect(sheet(app).getByText('Declined.')).toBeVisible();
  await sheet(app).getByRole('link', { name: 'Back to the shop' }).click();
  await expect(app.sheet()).toHaveCount(0);
  await app.see('Your card was declined');

  await app.tap('Retry payment');
  const [tab] = await Promise.all([app.page.context().waitForEvent('page'), app.tap('Open in a new tab')]);
  await enterCard(tab, TEST_CARDS.pays);
  await press(tab, 'Approve');
  await expect(tab.getByRole('heading')).toHaveText('Payment received');
  await tab.close();
  await expectPaid(app);
});

test('a wrong amount whose refund keeps failing is explained to the buyer and listed for staff', async ({
  app,
  gateway,
  staff,
}) => {
  gateway.faults.refund = 'fails';
  gateway.pay(gateway.pages[0], 100);
  for (let tries = 0; tries < 3; tries++) await gateway.notify();
  await app.tap('Close');
  await app.see('charged the wrong amount');

  await staff.open('/refunds');
  await staff.see('$1.00 was paid, and is to go back');
  await staff.press('Stop and refund by hand');
  await staff.press('I have refunded it');
  await app.see('$1.00 has gone back to your card');
});
