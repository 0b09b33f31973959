// The card payments that need a person, and what staff can do about them.
import { conflict } from '../../core/errors.js';
import { updateCharge } from '../../payments/charges.js';
import { processorNamed } from '../../payments/processor.js';
import { unsentRefunds, updateUnsentRefund } from '../../payments/refunds.js';
import { lockOrder, updateOrder } from '../rows.js';
import { recordRefund } from './reconcile.js';

const FAILURES_TO_LIST = 3;

const dealtWith = () => conflict('dealt_with', 'That has already been dealt with. Check the list.');

/** The refunds that keep failing, and those that the server will not send (`byHand`). */
export async function troubledRefunds(store) {
  const refunds = await unsentRefunds(store)
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .select('number')
    .orderBy('owedAt')
    .orderBy('number')
    .execute();
  return refunds
    .map((refund) => ({ ...refund, byHand: refund.byHand === 1 || !processorNamed(store, refund.processor) }))
    .filter(({ byHand, failures }) => byHand || failures >= FAILURES_TO_LIST);
}

/** Payments of a wrong amount, and pages whose result was never learnt, until staff have checked them. */
export const chargesToCheck = (store) =>
  store.db
    .selectFrom('charges')
    .innerJoin('orders', 'orders.id', 'charges.orderId')
    .leftJoin('refunds', 'chargeReference', 'charges.reference')
    .selectAll('charges')
    .select(['number', 'sentAt as refundedAt'])
    .where('state', 'in', ['wrong_amount', 'unanswered'])
    .where('checkedAt', 'is', null)
    .orderBy('startedAt')
    .orderBy('number')
    .execute();

async function listed(list, reference) {
  const found = (await list).find((row) => row.reference === reference);
  if (!found) throw dealtWith();
  return found;
}

/** Stops the server sending a refund, so that staff can make it without the money going back twice. */
export async function takeOverRefund(tx, reference) {
  const refund = await listed(troubledRefunds(tx), reference);
  if (refund.byHand || !(await updateUnsentRefund(tx, reference, { byHand: 1 }))) throw dealtWith();
  return refund;
}

export async function recordRefundByHand(tx, reference) {
  const refund = await listed(troubledRefunds(tx), reference);
  if (!refund.byHand) throw conflict('still_trying', 'The server is still trying to send that refund.');
  if (!(await recordRefund(tx, refund))) throw dealtWith();
  return refund;
}

export async function markChargeChecked(tx, reference) {
  const { orderId } = await listed(chargesToCheck(tx), reference);
  await lockOrder(tx, orderId);
  const charge = await listed(chargesToCheck(tx), reference);
  await updateCharge(tx, reference, { checkedAt: tx.clock.now() });
  await updateOrder(tx, orderId, {});
  return charge;
}

export const countCardTroubles = async (store) =>
  (await troubledRefunds(store)).length + (await chargesToCheck(store)).length;
