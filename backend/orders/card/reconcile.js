import { callProcessor, jobFor, nextCallAt } from '../../payments/calls.js';
import { chargesToAsk } from '../../payments/charges.js';
import { processorNamed } from '../../payments/processor.js';
import { findUnsentRefund, unsentRefunds, updateUnsentRefund } from '../../payments/refunds.js';
import { lockOrder, updateOrder } from '../rows.js';
import { checkCharge, recheckCharge } from './outcomes.js';

/** Records, once, that a refund has gone back, and tells whether this call did. */
export const recordRefund = (store, refund) =>
  store.transact(async (tx) => {
    const order = await lockOrder(tx, refund.orderId);
    const now = tx.clock.now();
    if (!(await updateUnsentRefund(tx, refund.reference, { sentAt: now }))) return false;
    await updateOrder(tx, order.id, {
      refundedCents: order.refundedCents + refund.amountCents,
      ...(order.status === 'cancelled' && { refundedAt: now }),
    });
    return true;
  });

async function sendRefund(store, refundReference) {
  const refund = await findUnsentRefund(store, refundReference);
  const processor = refund && !refund.byHand && processorNamed(store, refund.processor);
  if (!processor) return;

  const { chargeReference: reference, providerRef, amountCents } = refund;
  const request = { reference, providerRef, refundReference, amountCents };
  if (await callProcessor(store, processor, 'refund', request)) await recordRefund(store, refund);
  else {
    const tryAt = nextCallAt(store.clock.now(), refund.owedAt);
    await updateUnsentRefund(store, refundReference, { failures: refund.failures + 1, tryAt });
  }
}

// Each of these starts its calls side by side and gives their promises, so that a slow one holds up no other.

async function startRefunds(store, orderId) {
  const refunds = await unsentRefunds(store)
    .where('refunds.byHand', '=', 0)
    .where((eb) => (orderId ? eb('refunds.orderId', '=', orderId) : eb('tryAt', '<=', store.clock.now())))
    .execute();
  return refunds.map(({ reference }) => jobFor(store, reference, () => sendRefund(store, reference)));
}

const startQuestions = async (store, orderId, check) =>
  (await chargesToAsk(store, orderId)).map(({ reference }) => check(store, reference));

/** The chore. It does not wait for the calls that it starts, so the next round is never late. */
export async function startReconciling(store) {
  await startQuestions(store, null, checkCharge);
  await startRefunds(store);
}

/** Sends one order's refunds, or all that are due. Never call it inside a transaction. */
export async function sendRefunds(store, orderId) {
  await Promise.all(await startRefunds(store, orderId));
}

/** Brings one order's payments up to date with the processor, or all that are due, and waits for that. */
export async function reconcilePayments(store, orderId) {
  await Promise.all(await startQuestions(store, orderId, recheckCharge));
  await sendRefunds(store, orderId);
}

/** The same for one charge, when something may just have happened to it. */
export async function followUp(store, { reference, orderId }) {
  await recheckCharge(store, reference);
  await sendRefunds(store, orderId);
}
