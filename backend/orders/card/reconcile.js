import { isAwaitingPayment } from '#rules/orderStatus';
import { remembered } from '../../core/store.js';
import { HOUR } from '../../core/time.js';
import { chargesIn, moveCharge } from '../../payments/charges.js';
import { lockUnexpired } from '../expiry.js';
import { lockOrder } from '../rows.js';
import { noteDeclined, notePaid, noteRefunded } from './payment.js';

// Longer than an order waits for payment, so nobody can still be using the reference.
const ABANDON_AFTER = HOUR;

const callsUnderWay = (store) => remembered(store, 'processor calls', () => new Set());

export const isBeingCharged = (store, charge) => callsUnderWay(store).has(`charge ${charge.reference}`);

/**
 * Calls one of the processor's methods about a charge and gives the answer to `record`, unless this process
 * is already doing so. A failure is logged and leaves the charge as it was, for `reconcilePayments`.
 */
export async function callProcessor(store, charge, method, argument, record) {
  const call = `${method} ${charge.reference}`;
  if (charge.processor !== store.processor?.name || callsUnderWay(store).has(call)) return undefined;
  callsUnderWay(store).add(call);
  try {
    const answer = await store.processor[method](argument);
    await record(answer);
    return answer;
  } catch (err) {
    store.log.error({ err, orderId: charge.orderId }, `The card processor's ${method} was left unfinished`);
    return undefined;
  } finally {
    callsUnderWay(store).delete(call);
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
    const { reference, amountCents } = charge;
    await callProcessor(store, charge, 'refund', { reference, amountCents }, () =>
      store.transact(async (tx) => {
        const order = await lockOrder(tx, charge.orderId);
        if (await moveCharge(tx, charge, ['refund_due'], 'refunded')) await noteRefunded(tx, order);
      }),
    );
  }
}

/** Finishes whatever a crash or a lost reply left half done, by asking the processor what happened. */
export async function reconcilePayments(store, orderId) {
  for (const charge of await chargesIn(store, 'started', orderId)) {
    if (isBeingCharged(store, charge)) continue;
    await callProcessor(store, charge, 'outcome', charge.reference, async (outcome) => {
      if (outcome !== 'none') await recordOutcome(store, charge, outcome);
      else if (store.clock.now() - charge.startedAt > ABANDON_AFTER) {
        await moveCharge(store, charge, ['started'], 'abandoned');
      }
    });
  }
  await sendRefunds(store, orderId);
}
