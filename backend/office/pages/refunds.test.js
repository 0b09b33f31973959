import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { paymentLabel } from '#rules/orderStatus';
import { sqliteFile } from '../../core/database/index.js';
import { HOUR } from '../../core/time.js';
import { reconcilePayments } from '../../orders/card/reconcile.js';
import { openPaymentSession } from '../../orders/card/sessions.js';
import { moveOrder } from '../../orders/status.js';
import { readOrder } from '../../orders/views.js';
import { submitCard } from '../../testing/buyers.js';
import { openGatewayShop } from '../../testing/gatewayShop.js';
import { listed, signedInStaff } from '../../testing/office.js';
import { releasedEnvironment, startReleasedServer } from '../../testing/released.js';
import { startTestServer } from '../../testing/server.js';
import { eventually } from '../../testing/waiting.js';

async function moneyOf(store, id) {
  const order = await readOrder(store, id);
  return `${paymentLabel(order)} ${order.refundedCents}`;
}

test('a refund that keeps failing is listed, and staff can take it over and record it once', async (t) => {
  const shop = await openGatewayShop(t);
  const { store, gateway, reconcile } = shop;
  const office = await signedInStaff(shop);
  const { order, page } = await shop.checkOutAndPay();
  assert.match((await office.get('/refunds')).text, /Nothing needs you/);

  gateway.faults.refund = 'fails';
  await shop.move(order, 'cancelled');
  const failing = await eventually('it is listed', async () => {
    const list = await reconcile().then(() => office.get('/refunds'));
    return listed(list).includes(order.number) && list;
  });
  assert.match(failing.text, new RegExp(`${page.reference} mock-gateway ${page.id} Failed \\d+ times`));

  const takenOver = await office.press(failing, 'Stop and refund by hand');
  await reconcile();
  gateway.faults = {};
  await reconcile();
  assert.deepEqual(gateway.refunds(), [[]]);

  assert.match((await office.press(takenOver, 'I have refunded it')).text, /Nothing needs you/);
  assert.match((await office.press(takenOver, 'I have refunded it')).text, /already been dealt with/);
  assert.equal(await moneyOf(store, Number(order.id)), `Refunded ${order.totalCents}`);
});

test('a wrong amount, and a page whose result was never learnt, are listed until checked', async (t) => {
  const shop = await openGatewayShop(t, { canClose: false });
  const { gateway, clock, reconcile } = shop;
  const { page, retry, label } = await shop.checkOut();
  gateway.pay(page, 100);
  await reconcile();
  clock.advance(1);
  await retry();
  gateway.faults.outcome = 'fails';
  await reconcile();
  clock.advance(25 * HOUR);
  await reconcile();
  assert.equal(await label(), 'Confirming payment');

  const office = await signedInStaff(shop);
  const list = await office.get('/refunds');
  assert.match(list.text, /Wrong amount \$1\.00 was paid, and has gone back.*Result unknown/);
  const after = await office.press(await office.press(list, 'Mark as checked'), 'Mark as checked');
  assert.match(after.text, /Nothing needs you/);
  assert.notEqual(await label(), 'Confirming payment');
});

test("a released store's card orders are paid and refunded, by hand if an old module took the money", async (t) => {
  const shop = await startReleasedServer(t);
  const { store, url } = shop;
  assert.equal(await moneyOf(store, 8), 'Refunded 5978');
  assert.equal(await moneyOf(store, 10), 'Not charged 0');
  await submitCard(url, await openPaymentSession(store, 11));
  assert.equal(await moneyOf(store, 11), 'Paid 0');

  // The old module's successor has kept its name, but has no reference of the provider's to refund by.
  const refund = t.mock.fn();
  store.processor = { name: 'example-bank', refund };
  for (const id of [6, 7]) await moveOrder(store, id, 'cancelled', 'staff@example.com');
  assert.deepEqual(
    [await moneyOf(store, 6), await moneyOf(store, 7)],
    ['Refunded 5978', 'Refund on its way 0'],
  );
  assert.equal(refund.mock.callCount(), 0);

  const office = await signedInStaff(shop, 'accounts@example.com');
  const list = await office.get('/refunds');
  assert.deepEqual(listed(list), ['W1000007']);
  assert.match(list.text, /\$59\.78 \S+ example-bank Refund by hand/);
  await office.press(list, 'I have refunded it');
  assert.equal(await moneyOf(store, 7), 'Refunded 5978');
});

test('charges and refunds that a released store left half done are finished', async (t) => {
  const { env, remove } = await releasedEnvironment();
  const halfDone = `
    update orders set status = 'cancelled' where id = 6;
    update charges set state = 'refund_due' where "orderId" in (6, 8) and state != 'declined';
    update orders set "refundedAt" = null where id = 8;
    insert into charges values ('taken', 11, 'test', 5978, 'started', 0), ('lost', 10, 'bank', 5978, 'started', 0);
    insert into "testProcessorLedger" values ('taken', 5978, 'paid');`;
  if (env.DATABASE_URL) {
    const pool = new pg.Pool({ connectionString: env.DATABASE_URL });
    await pool.query(halfDone).finally(() => pool.end());
  } else new Database(sqliteFile(env.DATA_DIR)).exec(halfDone).close();

  const shop = await startTestServer(t, { env }).finally(() => t.after(remove));
  await reconcilePayments(shop.store);
  assert.deepEqual(await Promise.all([6, 8, 10, 11].map((id) => moneyOf(shop.store, id))), [
    'Refunded 5978',
    'Refunded 5978',
    'Confirming payment 0',
    'Paid 0',
  ]);
  const office = await signedInStaff(shop, 'accounts@example.com');
  assert.deepEqual(listed(await office.get('/refunds')), ['W1000010']);
});
