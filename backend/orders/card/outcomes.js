// Asking the processor what became of a page. Its answer is the only thing that makes an order paid.
import { isAwaitingPayment } from '#rules/orderStatus';
import { HOUR } from '../../core/time.js';
import { callProcessor, freshJobFor, jobFor, nextCallAt } from '../../payments/calls.js';
import { findCharge, updateCharge } from '../../payments/charges.js';
import { processorNamed } from '../../payments/processor.js';
import { oweBack } from '../../payments/refunds.js';
import { unresolvedOf } from '../../payments/unresolved.js';
import { lockUnexpired } from '../expiry.js';
import { updateOrder } from '../rows.js';
import { isOnOffer } from './pages.js';

const ASK_FOR = 25 * HOUR;

const isFinished = (charge) => charge.paidCents !== null || charge.checkedAt !== null;

/** Asks about a charge in the ordinary course of things. */
export const checkCharge = (store, reference) => jobFor(store, reference, () => ask(store, reference));

/** Asks about a charge because something may just have happened to it. */
export const recheckCharge = (store, reference) => freshJobFor(store, reference, () => ask(store, reference));

async function ask(store, reference) {
  const charge = await findCharge(store, reference);
  if (isFinished(charge)) return;
  const processor = charge.byHand ? null : processorNamed(store, charge.processor);
  const call = (method) =>
    processor?.[method] &&
    callProcessor(store, processor, method, { reference, providerRef: charge.providerRef });
  async function askAndRecord() {
    const answer = await call('outcome');
    await store.transact((tx) => record(tx, charge, answer, processor));
    return answer?.state;
  }

  const mayBePaid = !['paid', 'closed'].includes(await askAndRecord());
  if (!mayBePaid || charge.closedAt !== null || (await isOnOffer(store, charge))) return;
  if (!(await call('close'))) return;
  await updateCharge(store, reference, { closedAt: store.clock.now() });
  // It may have been paid while it was being closed.
  await askAndRecord();
}

async function record(tx, { orderId, reference }, answer, processor) {
  const order = await lockUnexpired(tx, orderId);
  const charge = await findCharge(tx, reference);
  if (isFinished(charge)) return;
  const unresolved = async () => (await unresolvedOf(tx, [orderId])).get(orderId);
  const before = await unresolved();
  if (answer?.state === 'paid') await recordPayment(tx, order, charge, answer.amountCents, processor);
  else if (charge.state !== 'closed') await recordUnpaid(tx, order, charge, answer?.state);
  // Raises its revision.
  if ((await unresolved()) !== before) await updateOrder(tx, orderId, {});
}

async function recordPayment(tx, order, charge, paidCents, { isTest }) {
  const ifRightAmount = isAwaitingPayment(order) ? 'paid' : 'surplus';
  const state = paidCents === charge.amountCents ? ifRightAmount : 'wrong_amount';
  await updateCharge(tx, charge.reference, { state, paidCents, inDoubt: 0 });
  if (state !== 'paid') return oweBack(tx, { ...charge, paidCents });
  const paid = { paymentStatus: 'paid', paymentExpiresAt: null, testPayment: isTest ? 1 : 0 };
  return updateOrder(tx, order.id, paid);
}

/** `answered` is the state that the processor gave, if it gave one. */
async function recordUnpaid(tx, order, charge, answered) {
  const now = tx.clock.now();
  const wanted = isAwaitingPayment(order);
  if (wanted && answered === 'declined' && charge.state === 'open') {
    await updateOrder(tx, order.id, { declinedAttempts: order.declinedAttempts + 1 });
  }

  // Never back to `open`, or an answer that another server got earlier would count one decline twice.
  let state = !answered || answered === 'open' ? charge.state : answered;
  const lastAskAt = charge.startedAt + ASK_FOR;
  if (now >= lastAskAt) state = answered ? 'closed' : 'unanswered';
  const unwantedAt = wanted ? null : (charge.unwantedAt ?? now);
  await updateCharge(tx, charge.reference, {
    state,
    inDoubt: answered ? 0 : 1,
    unwantedAt,
    askAt: wanted ? 0 : Math.min(nextCallAt(now, unwantedAt), lastAskAt),
  });
}
