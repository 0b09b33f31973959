import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { likelyMatches } from '../orders/search.js';
import { addBuyer, orderRequest } from '../testing/buyers.js';
import { csv, load } from '../testing/files.js';
import { listed, signedInStaff, startOffice } from '../testing/office.js';
import { startReleasedServer } from '../testing/released.js';
import { indexAtNextOrder } from '../testing/shop.js';
import { openTestStore } from '../testing/store.js';

const search = (office, path, q) => office.get(`${path}?${new URLSearchParams({ q })}`);

test('account numbers, phones and companies are found however they are typed', async (t) => {
  const shop = await startOffice(t);
  const { office, store, variants } = shop;
  const buyer = await addBuyer(shop, {
    name: 'Wanted Buyer',
    company: 'Kōwhai Roofing',
    phone: '027 555 0199',
    tradingAccountNo: 'KR 48-21',
    creditLimitCents: 100_000,
  });
  await load(
    store,
    'accounts',
    csv('trading_account_no,name,phone', 'KR4821,Wanted Kōwhai Roofing,(027) 555-0199'),
  );
  await shop.order();
  await indexAtNextOrder(store);
  const { order } = (await buyer.order(orderRequest([[variants['GLV-M'], 1]]))).body;
  for (const sender of [buyer, shop.buyer])
    await sender.post('/enquiries', { topic: 'other', message: 'Please ring me.' });
  assert.match((await office.get(`/orders/${order.id}`)).text, /Company Kōwhai Roofing/);

  const accounts = ['KR4821', 'kr 4821', 'KR-48-21', 'K R 482 1'];
  const phones = ['0275550199', '027 555 0199', '0275 550 199', '(027) 555-0199', '+64 27 555 0199'];
  for (const path of ['/orders', '/customers', '/accounts', '/enquiries']) {
    for (const q of [...accounts, ...phones, 'kowhai roofing']) {
      const { text } = await search(office, path, q);
      assert.match(text, /Wanted/, `${path} ${q}`);
      assert.doesNotMatch(text, /Test Buyer|TA-100/, `${path} ${q}`);
    }
  }
  assert.deepEqual(listed(await search(office, '/orders', `W 100 ${order.number.slice(4)}`)), [order.number]);
  assert.deepEqual(listed(await search(office, '/orders', order.number.slice(3))), [order.number]);
  assert.deepEqual(listed(await search(office, '/orders', 'KR 100')), []);
});

test('any part of a reference finds its orders, indexed yet or not', async (t) => {
  const { office, store, order } = await startOffice(t);
  const numbers = [(await order()).number];
  await indexAtNextOrder(store);
  while (numbers.length < 3) numbers.push((await order()).number);
  const reference = fc.string({
    unit: fc.constantFrom(...'abcXYZ019āŌéß漢 -%_!"*\'()'),
    minLength: 8,
    maxLength: 30,
  });
  const found = fc.asyncProperty(reference, fc.nat(7), fc.nat(12), async (reference, from, length) => {
    await store.db.updateTable('orders').set({ reference }).execute();
    const page = await search(office, '/orders', reference.slice(from, from + length));
    assert.deepEqual(listed(page).sort(), numbers);
  });
  await fc.assert(found, { numRuns: 100, seed: 12 });
});

test("the order search and a buyer's orders by status go through their indexes", async (t) => {
  const store = await openTestStore(t);
  const planOf = (build) =>
    store.transact(async (tx) => {
      const query = build(tx.db.selectFrom('orders').selectAll().orderBy('id', 'desc').limit(50));
      if (tx.engine === 'sqlite') return JSON.stringify(await query.explain(undefined, sql`query plan`));
      // PostgreSQL would rather read a table this small.
      await sql`set local enable_seqscan = off`.execute(tx.db);
      return JSON.stringify(await query.explain());
    });

  const searching = await planOf((orders) => likelyMatches(store, orders, ['roofing']));
  assert.match(searching, /VIRTUAL TABLE INDEX 0:M|orderSearch_trigrams/);
  assert.doesNotMatch(searching, /SCAN orders\b|Seq Scan/);
  const byStatus = await planOf((orders) => orders.where('userId', '=', 1).where('status', '=', 'delivered'));
  assert.match(byStatus, /orders_userId_status_id/);
});

test('orders in a released store are found after the upgrade', async (t) => {
  const office = await signedInStaff(await startReleasedServer(t), 'new@example.com');
  const { length } = listed(await search(office, '/orders', 'trade@example ta100'));
  assert.equal(length, 5);
});
