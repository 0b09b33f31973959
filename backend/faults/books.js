// What must be true of a store after any fault, worked out from the orders alone.
import assert from 'node:assert/strict';
import { orderTotals } from '#rules/money';
import { HOLDING_STATUSES } from '#rules/orderStatus';

export const allRows = (store, table) => store.db.selectFrom(table).selectAll().execute();

/** Adds up `[key, amount]` pairs, leaving out keys that come to nothing. */
export function tally(pairs) {
  const sums = {};
  for (const [key, amount] of pairs) if (amount !== 0) sums[key] = (sums[key] ?? 0) + amount;
  return sums;
}

async function readOrders(store) {
  const orders = new Map(
    (await allRows(store, 'orders')).map((order) => [order.id, { ...order, lines: [], statuses: [] }]),
  );
  for (const line of await allRows(store, 'orderLines')) orders.get(line.orderId).lines.push(line);
  for (const event of await allRows(store, 'orderEvents'))
    orders.get(event.orderId).statuses.push(event.status);
  return [...orders.values()];
}

function checkOrdersAreWhole(orders) {
  for (const order of orders) {
    const { subtotalCents, freightCents, gstCents, totalCents } = order;
    assert.ok(order.lines.length > 0, `${order.number} has lines`);
    assert.deepEqual(
      { subtotalCents, freightCents, gstCents, totalCents },
      orderTotals(order.lines, order.deliveryType),
    );
    assert.ok(
      order.statuses.includes('placed') && order.statuses.includes(order.status),
      `${order.number} has its history`,
    );
  }
}

async function checkHeldStock(store, orders) {
  const holding = orders.filter((order) => HOLDING_STATUSES.includes(order.status));
  assert.deepEqual(
    tally((await allRows(store, 'stock')).map((row) => [`${row.variantId}@${row.locationId}`, row.held])),
    tally(
      holding.flatMap((order) =>
        order.lines.map((line) => [`${line.variantId}@${order.locationId}`, line.qty]),
      ),
    ),
    'held stock is what the open orders hold',
  );
}

async function checkBalances(store, orders) {
  const owed = orders.filter(
    (order) => order.paymentMethod === 'account' && order.status !== 'cancelled' && !order.settledAt,
  );
  assert.deepEqual(
    tally(
      (await allRows(store, 'tradingAccounts')).map((account) => [
        account.accountKey,
        account.openOrderCents,
      ]),
    ),
    tally(owed.map((order) => [order.accountKey, order.totalCents])),
    'balances are what the unsettled orders come to',
  );
}

async function checkMoneyTaken(store, orders) {
  const orderOf = new Map(
    (await allRows(store, 'charges')).map((charge) => [charge.reference, charge.orderId]),
  );
  const taken = (await allRows(store, 'testProcessorLedger')).filter((entry) => entry.outcome === 'paid');
  const paid = orders.filter((order) => order.paymentStatus === 'paid' && order.status !== 'cancelled');
  assert.deepEqual(
    tally(taken.map((entry) => [orderOf.get(entry.reference), entry.amountCents - entry.refundedCents])),
    tally(paid.map((order) => [order.id, order.totalCents])),
    'the processor holds one payment for each paid order, and no other money',
  );
}

/**
 * Checks a store that nobody is writing to, and returns its orders. Straight after a crash a charge may
 * still be waiting to be reconciled, so `money: false` leaves the processor's ledger out.
 */
export async function checkBooks(store, { money = true } = {}) {
  const orders = await readOrders(store);
  checkOrdersAreWhole(orders);
  await checkHeldStock(store, orders);
  await checkBalances(store, orders);
  if (money) await checkMoneyTaken(store, orders);
  return orders;
}
