import { setTimeout as sleep } from 'node:timers/promises';
import { isAwaitingPayment } from '#rules/orderStatus';
import { readCard } from '../../payments/card.js';
import { chargesIn, startCharge } from '../../payments/charges.js';
import { lockUnexpired } from '../expiry.js';
import { findOrder } from '../rows.js';
import { requireProcessor } from '../terms.js';
import { callProcessor, isBeingCharged, reconcilePayments, recordOutcome } from './reconcile.js';
import { orderOfSession } from './sessions.js';

const POLL_MS = 250;
const PATIENCE_MS = 5000;

/**
 * Charges a card for the order of a payment session, at most once however often it is called.
 * Gives the order's row afterwards, and the processor's `outcome` if this call got one.
 */
export async function payByCard(store, token, form) {
  const order = await orderOfSession(store, token);
  if (!isAwaitingPayment(order)) return { order };
  requireProcessor(store);
  const card = readCard(store, form);

  const charge = await awaitTurn(store, order.id);
  const outcome = charge && (await chargeCard(store, charge, order, card));
  await reconcilePayments(store, order.id);
  return { order: await findOrder(store, order.id), outcome };
}

function chargeCard(store, charge, order, card) {
  const request = {
    reference: charge.reference,
    amountCents: charge.amountCents,
    orderNumber: order.number,
    card,
  };
  return callProcessor(store, charge, 'charge', request, (outcome) => recordOutcome(store, charge, outcome));
}

/**
 * The charge to make, once no other is open for the order; null if by then it needs no payment.
 * An open charge that nobody finishes belongs to a process that died. It is taken over under the same
 * reference, which a processor never charges twice.
 */
async function awaitTurn(store, orderId) {
  const giveUpAt = performance.now() + PATIENCE_MS;
  for (;;) {
    const turn = await store.transact(async (tx) => {
      const order = await lockUnexpired(tx, orderId);
      if (!isAwaitingPayment(order)) return { charge: null };
      const [open] = await chargesIn(tx, 'started', orderId);
      if (!open) return { charge: await startCharge(tx, order) };
      return performance.now() > giveUpAt && !isBeingCharged(store, open) ? { charge: open } : null;
    });
    if (turn) return turn.charge;
    await sleep(POLL_MS);
    await reconcilePayments(store, orderId);
  }
}
