// Transactions that meet must take their locks in one order. SQLite has one writer, so these need PostgreSQL.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { PAYMENT_WINDOW_MS } from '#rules/orderStatus';
import { lockTradingAccount } from '../accounts/trading.js';
import { lockUser } from '../accounts/users.js';
import { lockUnexpired } from '../orders/expiry.js';
import { csv, load } from '../testing/files.js';
import { openShop, rowsOf } from '../testing/shop.js';
import { openTestStore } from '../testing/store.js';
import { eventually } from '../testing/waiting.js';

const WAITERS = sql`select 1 from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
const isWaitedFor = async (tx) => (await WAITERS.execute(tx.db)).rows.length > 0;

test('an order expires without waiting for its buyer, who may be waiting for its stock', async (t) => {
  const { store, clock, buyer, place } = await openShop(t);
  const { order } = await place(1, { paymentMethod: 'card' });

  await store.transact(async (tx) => {
    await lockUser(tx, buyer.id);
    clock.advance(PAYMENT_WINDOW_MS);
    let expired;
    store.transact((other) => lockUnexpired(other, Number(order.id))).then((row) => (expired = row));
    await eventually('it ends or waits', () => expired || isWaitedFor(tx));
    assert.equal(expired?.status, 'cancelled');
  });
});

test('an accounts file locks accounts in the order that a deletion does, whatever the order of its rows', async (t) => {
  const store = await openTestStore(t);
  const limits = (dollars) => csv('trading_account_no,credit_limit', ['B', dollars], ['A', dollars]);
  await load(store, 'accounts', limits(1));

  let importing;
  await store.transact(async (tx) => {
    await lockTradingAccount(tx, 'A');
    importing = load(store, 'accounts', limits(2));
    await eventually('the import waits', () => isWaitedFor(tx));
    await lockTradingAccount(tx, 'B');
  });
  await importing;
  assert.deepEqual(
    (await rowsOf(store, 'tradingAccounts')).map((account) => account.creditLimitCents),
    [200, 200],
  );
});
