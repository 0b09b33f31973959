// What must be true of a store after any fault, worked out from the orders alone.
import assert from 'node:assert/strict';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { orderTotals, suppliedTotals } from '#rules/money';
import { HOLDING_STATUSES } from '#rules/orderStatus';
import { rowsOf } from '../testing/shop.js';

/** Adds up `[key, amount]` pairs, leaving out keys that come to nothing. */
export function tally(pairs) {
  const sums = {};
  for (const [key, amount] of pairs) if (amount !== 0) sums[key] = (sums[key] ?? 0) + amount;
  return sums;
}

async function readOrders(store) {
  const partsIn = async (table) => groupBy(await rowsOf(store, table), (row) => row.orderId);
  const [lines, events] = [await partsIn('orderLines'), await partsIn('orderEvents')];
  const [supplies, credits] = [await partsIn('shortSupplies'), await partsIn('credits')];
  return (await rowsOf(store, 'orders')).map((order) => ({
    ...order,
    lines: lines[order.id] ?? [],
    statuses: sortBy(events[order.id] ?? [], ['position']).map(({ status }) => status),
    supplies: supplies[order.id] ?? [],
    creditCents: sumBy(credits[order.id] ?? [], (credit) => credit.amountCents),
  }));
}

const asOrdered = ({ lines, deliveryType }) =>
  orderTotals(
    lines.map((line) => ({ ...line, qty: line.orderedQty })),
    deliveryType,
  );

function checkOrdersAreWhole(orders) {
  for (const order of orders) {
    const { number, lines, statuses, supplies, subtotalCents, freightCents, gstCents, totalCents } = order;
    const ordered = asOrdered(order);
    assert.ok(
      lines.some(({ qty }) => qty > 0),
      `${number} has lines`,
    );
    assert.deepEqual(
      { subtotalCents, freightCents, gstCents, totalCents },
      suppliedTotals({ ...order, ...ordered }, lines),
    );
    assert.deepEqual([statuses[0], statuses.at(-1)], ['placed', order.status], `${number} has its history`);
    assert.deepEqual(
      [
        tally(supplies.map((each) => [each.variantId, each.fromQty - each.qty])),
        sumBy(supplies, (each) => each.amountCents),
      ],
      [
        tally(lines.map((line) => [line.variantId, line.orderedQty - line.qty])),
        ordered.totalCents - totalCents,
      ],
      `${number} has a record of all that is short`,
    );
  }
}

async function checkHeldStock(store, orders) {
  const holding = orders.filter((order) => HOLDING_STATUSES.includes(order.status));
  assert.deepEqual(
    tally((await rowsOf(store, 'stock')).map((row) => [`${row.variantId}@${row.locationId}`, row.held])),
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
      (await rowsOf(store, 'tradingAccounts')).map((account) => [account.accountKey, account.openOrderCents]),
    ),
    tally(owed.map((order) => [order.accountKey, order.totalCents])),
    'balances are what the unsettled orders come to',
  );
}

async function checkRefundsOwed(store, orders) {
  const refunds = await store.db
    .selectFrom('refunds')
    .innerJoin('charges', 'charges.reference', 'chargeReference')
    .selectAll('refunds')
    .where('state', '=', 'paid')
    .execute();
  const dueBack = (order) =>
    asOrdered(order).totalCents - (order.status === 'cancelled' ? 0 : order.totalCents);
  assert.deepEqual(
    tally(refunds.map((refund) => [refund.orderId, refund.amountCents])),
    tally(
      orders.filter((order) => order.paymentStatus === 'paid').map((order) => [order.id, dueBack(order)]),
    ),
    'refunds, sent or not, come to what was paid for and not supplied',
  );
}

async function checkMoneyTaken(store, orders) {
  const orderOf = new Map(
    (await rowsOf(store, 'charges')).map((charge) => [charge.reference, charge.orderId]),
  );
  const ledger = await rowsOf(store, 'testProcessorLedger');
  const taken = ledger.filter((entry) => entry.outcome === 'paid');
  const paid = orders.filter((order) => order.paymentStatus === 'paid' && order.status !== 'cancelled');
  assert.deepEqual(
    tally(taken.map((entry) => [orderOf.get(entry.reference), entry.amountCents - entry.refundedCents])),
    tally(paid.map((order) => [order.id, order.totalCents])),
    'the processor holds one payment for each paid order, and no other money',
  );
  assert.deepEqual(
    tally(ledger.map((entry) => [orderOf.get(entry.reference), entry.refundedCents])),
    tally(orders.map((order) => [order.id, order.refundedCents])),
    'each order shows what the processor gave back',
  );
}

/**
 * Checks a store that nobody is writing to, and returns its orders. Straight after a crash a charge or
 * refund may still be waiting to be reconciled, so `money: false` leaves the processor's ledger out.
 */
export async function checkBooks(store, { money = true } = {}) {
  const orders = await readOrders(store);
  checkOrdersAreWhole(orders);
  await checkHeldStock(store, orders);
  await checkBalances(store, orders);
  await checkRefundsOwed(store, orders);
  if (money) await checkMoneyTaken(store, orders);
  return orders;
}
