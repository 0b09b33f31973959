import { addBuyer, orderRequest, PASSWORD } from '../backend/testing/buyers.js';
import { expect, test } from './support/test.js';

const rows = (app) => app.button(/^Order W/);

/** Each order is one $200.00 item by courier: $230.00. */
async function orderer(shop) {
  await shop.addProduct('BEAM', { price: '200.00' });
  const beam = { id: (await shop.find('BEAM')).variantId, priceCents: 20_000 };
  return async (buyer, reference) => (await buyer.order(orderRequest([[beam, 1]], { reference }))).body.order;
}

test('By job adds up a month, and a job opens its orders', async ({ app, page, shop }) => {
  const order = await orderer(shop);
  shop.setClock('2040-07-31T23:00:00+12:00');
  const buyer = await addBuyer(shop, { creditLimitCents: 1e6 });
  const july = await order(buyer, 'Deck');
  shop.setClock('2040-08-01T06:30:00+12:00');
  await page.clock.install({ time: '2040-08-01T06:30:00+12:00' });
  for (const reference of ['deck', 'Deck', 'Deck 2', null]) await order(buyer, reference);

  await app.signIn(buyer.email, PASSWORD);
  await app.open('/orders');
  await app.radio('By job').click();
  await expect(app.fact('All jobs, incl. GST')).toContainText('$920.00');
  await app.tap('Deck, 2 orders, $460.00');
  await expect(rows(app)).toHaveCount(2);
  await app.tap('Back');
  await app.tap('No reference, 1 order, $230.00');
  await expect(rows(app)).toHaveCount(1);
  await app.tap('Back');
  await app.radio('All time').click();
  await expect(app.button('Deck, 3 orders, $690.00')).toBeVisible();
  await app.radio('Last month').click();
  await app.tap('Deck, 1 order, $230.00');
  await expect(rows(app)).toHaveText([new RegExp(july.number)]);
});

test('the trading account lists colleagues’ unsettled orders, and keeps up with its balance', async ({
  app,
  shop,
}) => {
  const order = await orderer(shop);
  const account = { tradingAccountNo: 'TA-77', creditLimitCents: 1e6 };
  const buyer = await addBuyer(shop, account);
  const theirs = await order(await addBuyer(shop, { ...account, name: 'Mere Example' }), 'Fence');
  await app.signIn(buyer.email, PASSWORD);
  await app.open('/account/trading');
  const list = app.heading('Unsettled orders').locator('..');
  await expect(list).toContainText(new RegExp(`${theirs.number}\\$230.00.*Mere Example · Fence`));
  await expect(list).toContainText((await order(buyer)).number);
});

test('My Orders has pictures, and finds an item by SKU or name, offline too', async ({ app }) => {
  await app.signIn('verified@example.com');
  await app.open('/orders');
  await expect(rows(app).first().locator('img').first()).toBeVisible();
  const search = app.page.getByRole('searchbox');
  await search.fill('saf-20010-l');
  await expect(rows(app)).toHaveText([/Job 2236 steel/, /Yard stock/]);
  await app.loseSignal();
  await search.fill('nothing like it');
  await app.see('No orders match');
  await search.fill('rigger gloves');
  await expect(rows(app)).toHaveText([/Job 2236 steel/, /Yard stock/]);
});
