// Orders from the buyer's phone to the supplier's desk and back.
import { formatMoney } from '#rules/money';
import { expect, test } from './support/staff.js';

const SKU = 'TEST-STRAP';

test.beforeEach(({ shop }) =>
  shop.addProduct(SKU, { name: 'Ratchet Strap', price: '12.90', stock: { warehouse: 8, HBY: 9 } }),
);

/** The buyer's timeline has reached exactly these steps. */
async function expectTimeline(app, number, reached) {
  await app.openOrder(number);
  const steps = app.page
    .getByRole('list', { name: 'Progress' })
    .getByRole('listitem')
    .filter({ hasNotText: 'Still to come' });
  await expect(steps).toHaveText(reached.map((step) => new RegExp(step)));
}

/** Staff see these figures at the location, and the buyer, whose fulfilment it is, sees what is left. */
async function expectStock({ app, staff }, location, { onHand, held }) {
  await staff.search('Stock', SKU);
  await staff.follow(SKU);
  await expect(staff.page.getByLabel(`On hand at ${location}`)).toHaveValue(String(onHand));
  const figures = staff.page.getByRole('row').filter({ hasText: location }).getByRole('cell');
  await expect(figures).toHaveText([/On hand/, String(held), String(onHand - held), /\d[ap]m$/]);
  await app.openSku(SKU);
  await app.see(`Low stock (${onHand - held})`);
}

async function expectCredit(app, available) {
  await app.open('/account/trading');
  await expect(app.fact('Available').last()).toContainText(available);
}

async function step(staff, number, button) {
  await staff.openOrder(number);
  await staff.press(button);
  await expect(staff.page.getByRole('status')).toContainText(number);
}

test('staff verify a buyer, who orders on account, and take the order through to collected', async ({
  app,
  staff,
}) => {
  await staff.follow('Customers');
  await staff.follow('Demo Plumber');
  await staff.see('09 000 0202');
  await staff.press('Verify for TA-1002');
  await staff.see('Verified for trading account TA-1002');

  await app.signIn('pending@example.com');
  await expectCredit(app, '$2,000.00');
  await app.addToCart(SKU, 3);
  const number = await app.placeOrder({ centre: 'Hornby' });

  const reached = [];
  for (const [button, status, stock] of [
    [null, 'Placed', { onHand: 9, held: 3 }],
    ['Start processing', 'Processing', { onHand: 9, held: 3 }],
    ['Mark ready for pickup', 'Ready for pickup', { onHand: 9, held: 3 }],
    ['Mark collected', 'Collected', { onHand: 6, held: 0 }],
  ]) {
    if (button) await step(staff, number, button);
    reached.push(status);
    await expectTimeline(app, number, reached);
    await expectStock({ app, staff }, 'Hornby', stock);
    await expectCredit(app, '$1,955.49');
  }

  await staff.openOrder(number);
  await staff.click(staff.page.getByText('Mark as settled'));
  await staff.press('Yes, it is settled');
  await staff.see(`Marked ${number} settled`);
  await expectCredit(app, '$2,000.00');
});

test('a courier card order is taken through to delivered, and uses no credit', async ({
  app,
  staff,
  shop,
}) => {
  const { body: me } = await (await shop.as('verified@example.com')).get('/me');
  await app.signIn('verified@example.com');
  await app.addToCart(SKU, 3);
  const number = await app.placeOrder({ method: 'card' });
  await staff.openOrder(number);
  await staff.see('paid with a test card');
  await staff.see('40 Example Street');

  const reached = [];
  for (const [button, status, stock] of [
    [null, 'Placed', { onHand: 8, held: 3 }],
    ['Start processing', 'Processing', { onHand: 8, held: 3 }],
    ['Mark dispatched', 'Dispatched', { onHand: 5, held: 0 }],
    ['Mark delivered', 'Delivered', { onHand: 5, held: 0 }],
  ]) {
    if (button) await step(staff, number, button);
    reached.push(status);
    await expectTimeline(app, number, reached);
    await expect(app.fact('Payment')).toContainText('Paid');
    await expectStock({ app, staff }, 'Warehouse', stock);
    await expectCredit(app, formatMoney(me.availableCreditCents));
  }
});

test('staff accept a cancel request, which refunds the card and frees the stock', async ({
  app,
  staff,
  shop,
}) => {
  await app.signIn('card@example.com');
  await app.addToCart(SKU, 3);
  const number = await app.placeOrder({ method: 'card' });
  await expectStock({ app, staff }, 'Warehouse', { onHand: 8, held: 3 });
  await app.openOrder(number);
  await app.tap('Request cancellation');
  await app.tap('Send the request');
  await app.see('Cancellation requested');

  await staff.follow('Orders');
  await staff.click(staff.page.getByRole('link', { name: 'Cancel requests' }));
  await staff.follow(number);
  await staff.page.getByLabel('Why it is cancelled').fill('As you asked.');
  await staff.press('Accept: cancel and refund $58.31');
  await staff.see('Refunded');

  await expectTimeline(app, number, ['Placed', 'Cancelled']);
  await expect(app.fact('Payment')).toContainText('Refunded');
  await expectStock({ app, staff }, 'Warehouse', { onHand: 8, held: 0 });
  const books = await shop.store.db
    .selectFrom('testProcessorLedger')
    .select('outcome')
    .where('amountCents', '=', 5831)
    .execute();
  expect(books).toEqual([{ outcome: 'refunded' }]);
});

test('cancelling an account order gives its credit back', async ({ app, staff, shop }) => {
  const { body: me } = await (await shop.as('verified@example.com')).get('/me');
  await app.signIn('verified@example.com');
  await app.addToCart(SKU, 3);
  const number = await app.placeOrder({ centre: 'Hornby' });
  await expectCredit(app, formatMoney(me.availableCreditCents - 4451));

  await step(staff, number, 'Start processing');
  await staff.click(staff.page.getByText('Cancel this order'));
  await staff.page.getByLabel('Why it is cancelled').fill('As you asked.');
  await staff.press('Yes, cancel');
  await staff.see(`${number} is now cancelled`);
  await expectTimeline(app, number, ['Placed', 'Processing', 'Cancelled']);
  await expectStock({ app, staff }, 'Hornby', { onHand: 9, held: 0 });
  await expectCredit(app, formatMoney(me.availableCreditCents));
});

test('HTML in a product name, reference or enquiry shows as text to buyer and staff', async ({
  app,
  staff,
  shop,
}) => {
  const html = '<img src=x onerror=alert(1)><b>Hi</b>';
  const showsAsText = async (page) => {
    await expect(page.getByText(html).filter({ visible: true }).first()).toBeVisible();
    await expect(page.locator('img[src=x], b')).toHaveCount(0);
  };
  await staff.search('Catalogue', SKU);
  await staff.follow('Ratchet Strap');
  await staff.page.getByLabel('Name', { exact: true }).fill(html);
  await staff.press('Save details');
  await showsAsText(staff.page);

  await app.signIn('verified@example.com');
  await app.addToCart(SKU);
  await showsAsText(app.page);
  const number = await app.placeOrder({ reference: html });
  await app.openOrder(number);
  await showsAsText(app.page);
  await (await shop.as('verified@example.com')).post('/enquiries', { topic: 'other', message: html });

  for (const section of ['Orders', 'Catalogue', 'Stock', 'Enquiries', 'Activity']) {
    await staff.search(section, 'onerror');
    await showsAsText(staff.page);
    await staff.click(staff.page.locator('tbody a').first());
    await showsAsText(staff.page);
  }
});
