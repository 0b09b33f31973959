import { isAwaitingPayment } from '#rules/orderStatus';
import { remembered } from '../core/store.js';
import { HOUR } from '../core/time.js';
import { lockUnexpired } from '../orders/expiry.js';
import { noteDeclined, notePaid, noteRefunded } from '../orders/payment.js';
import { lockOrder } from '../orders/rows.js';
import { chargesIn, moveCharge } from './charges.js';

// Longer than an order waits for payment, so nobody can still be using the reference.
const ABANDON_AFTER = HOUR;

const callsUnderWay = (store) => remembered(store, 'processor calls', () => new Set());

export const isUnderWay = (store, charge) => callsUnderWay(store).has(charge.reference);

/**
 * Talks to the processor about a charge, unless this process already is. A failure is logged and leaves
 * the charge as it was, for `reconcilePayments` to take up.
 */
export async function withProcessor(store, charge, work) {
  if (charge.processor !== store.processor?.name || isUnderWay(store, charge)) return undefined;
  callsUnderWay(store).add(charge.reference);
  try {
    return await work(store.processor);
  } catch (err) {
    store.log.error({ err, orderId: charge.orderId }, 'A card charge or refund was left unfinished');
    return undefined;
  } finally {
    callsUnderWay(store).delete(charge.reference);
  }
}

/** Records 'paid' or 'declined', once. Money for an order that no longer wants it is marked to go back. */
export const recordOutcome = (store, charge, outcome) =>
  store.transact(async (tx) => {
    const order = await lockUnexpired(tx, charge.orderId);
    if (outcome === 'declined') {
      if (await moveCharge(tx, charge, ['started'], 'declined')) await noteDeclined(tx, order);
    } else if (outcome === 'paid') {
      const wanted = isAwaitingPayment(order);
      const unpaidStates = ['started', 'declined', 'abandoned'];
      const moved = await moveCharge(tx, charge, unpaidStates, wanted ? 'paid' : 'refund_due');
      if (moved && wanted) await notePaid(tx, order);
    }
  });

/** Sends the refunds that are due, for one order or for all. */
export async function sendRefunds(store, orderId) {
  for (const charge of await chargesIn(store, 'refund_due', orderId)) {
    await withProcessor(store, charge, async (processor) => {
      await processor.refund({ reference: charge.reference, amountCents: charge.amountCents });
      await store.transact(async (tx) => {
        const order = await lockOrder(tx, charge.orderId);
        if (await moveCharge(tx, charge, ['refund_due'], 'refunded')) await noteRefunded(tx, order);
      });
    });
  }
}

/** Finishes whatever a crash or a lost reply left half done, by asking the processor what happened. */
export async function reconcilePayments(store, orderId) {
  for (const charge of await chargesIn(store, 'started', orderId)) {
    await withProcessor(store, charge, async (processor) => {
      const outcome = await processor.outcome(charge.reference);
      if (outcome !== 'none') await recordOutcome(store, charge, outcome);
      else if (store.clock.now() - charge.startedAt > ABANDON_AFTER) {
        await moveCharge(store, charge, ['started'], 'abandoned');
      }
    });
  }
  await sendRefunds(store, orderId);
}
