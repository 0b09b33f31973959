import { suppliedTotals } from '#rules/money';
import { statusLabel } from '#rules/orderStatus';
import { conflict, invalid, notFound } from '../core/errors.js';
import { lockForCount, recordCounts } from '../stock/counts.js';
import { endHold } from '../stock/holds.js';
import { repay } from './repayment.js';
import { linesOf, updateOrder } from './rows.js';
import { changeOrder } from './status.js';

function requireFewer(order, lines, line, qty) {
  if (order.status !== 'processing') {
    throw conflict(
      'wrong_status',
      `Order ${order.number} can be supplied short only while it is processing. It is "${statusLabel(order)}".`,
    );
  }
  if (!line) throw notFound('line');
  if (qty === line.qty) {
    throw conflict('already_supplied', `Order ${order.number} already has ${qty} of ${line.sku}.`);
  }
  if (qty > line.qty) throw invalid({ qty: `The quantity is ${line.qty} now, and can only be lowered.` });
  if (qty === 0 && lines.every((other) => other === line || other.qty === 0)) {
    throw invalid({ qty: 'That would leave nothing to supply. Cancel the order instead.' });
  }
}

/** The shelf is bare, so all that is on hand is what was found and what is packed for other buyers. */
async function countEmptyShelf(tx, { locationId }, { variantId, productId }, found) {
  // Locked before the packed goods are added up, so that none can be collected unseen in between.
  await lockForCount(tx, locationId, variantId);
  const { packed } = await tx.db
    .selectFrom('orders')
    .innerJoin('orderLines', 'orderId', 'orders.id')
    .select((eb) => eb.fn.sum('qty').as('packed'))
    .where((eb) => eb.and({ status: 'ready_for_pickup', locationId, variantId }))
    .executeTakeFirstOrThrow();
  await recordCounts(tx, [{ variantId, productId, locationId, qty: found + (packed ?? 0) }]);
}

/** Lowers a line to `qty` and gives the difference back. With `restock`, the buyer asked, so the rest is for sale. */
export const supplyFewer = (store, orderId, { variantId, qty, note = null, restock = false }, by) =>
  changeOrder(store, orderId, async (tx, order) => {
    const lines = await linesOf(tx, [orderId]);
    const line = lines.find((each) => each.variantId === Number(variantId));
    requireFewer(order, lines, line, qty);

    const totals = suppliedTotals(order, lines.with(lines.indexOf(line), { ...line, qty }));
    const amountCents = order.totalCents - totals.totalCents;
    const key = { orderId, variantId: line.variantId };
    await updateOrder(tx, orderId, totals);
    await tx.db
      .updateTable('orderLines')
      .set({ qty })
      .where((eb) => eb.and(key))
      .execute();
    await tx.db
      .insertInto('shortSupplies')
      .values({
        ...key,
        fromQty: line.qty,
        qty,
        amountCents,
        buyerAsked: Number(restock),
        at: tx.clock.now(),
        by,
        note,
      })
      .execute();
    await repay(tx, order, amountCents);

    if (!restock) await countEmptyShelf(tx, order, line, qty);
    await endHold(tx, order.locationId, [{ ...line, qty: line.qty - qty }], { left: false });
  });
