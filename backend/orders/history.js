import { formatMoney } from '#rules/money';
import { isUnpacking, STATUS_LABELS } from '#rules/orderStatus';
import { creditsOf } from './credits.js';
import { eventsOf, linesOf, shortSuppliesOf } from './rows.js';

const withNote = (summary, note) => (note ? `${summary}: ${note}` : summary);

async function stepsOf(store, orderId) {
  const events = await eventsOf(store, [orderId]);
  return events.map(({ status, position, at, by, note }) => {
    const unpacked = position > 0 && isUnpacking(events[position - 1], status);
    return { summary: withNote(unpacked ? 'Unpacked' : STATUS_LABELS[status], note), at, by };
  });
}

async function suppliesOf(store, orderId) {
  const skus = new Map((await linesOf(store, [orderId])).map((line) => [line.variantId, line.sku]));
  return (await shortSuppliesOf(store, [orderId])).map(
    ({ variantId, fromQty, qty, buyerAsked, at, by, note }) => {
      const why = buyerAsked ? 'as the buyer asked' : 'shelf empty';
      return {
        summary: withNote(`${skus.get(variantId)} cut from ${fromQty} to ${qty}, ${why}`, note),
        at,
        by,
      };
    },
  );
}

async function repaymentsOf(store, orderId) {
  const refunds = await store.db
    .selectFrom('refunds')
    .selectAll()
    .where('sentAt', 'is not', null)
    .where('chargeReference', 'in', (eb) =>
      eb.selectFrom('charges').select('reference').where('orderId', '=', orderId),
    )
    .execute();
  return [
    ...refunds.map(({ amountCents, sentAt }) => ({
      summary: `Refunded ${formatMoney(amountCents)}`,
      at: sentAt,
    })),
    ...(await creditsOf(store, orderId)).map(({ amountCents, raisedAt, raisedBy }) => ({
      summary: `Credit of ${formatMoney(amountCents)} raised`,
      at: raisedAt,
      by: raisedBy,
    })),
  ];
}

/** All that has happened to a row of `orders`, for staff: `{ summary, at, by }`, oldest first. */
export async function historyOf(store, order) {
  const entries = [
    ...(await stepsOf(store, order.id)),
    ...(await suppliesOf(store, order.id)),
    { summary: 'Cancellation requested', at: order.cancelRequestedAt, by: 'buyer' },
    {
      summary: withNote('Cancellation declined', order.cancelDeclinedNote),
      at: order.cancelDeclinedAt,
      by: order.cancelDeclinedBy,
    },
    { summary: 'Settled', at: order.settledAt, by: order.settledBy },
    ...(await repaymentsOf(store, order.id)),
  ];
  return entries.filter(({ at }) => at).sort((a, b) => a.at - b.at);
}
