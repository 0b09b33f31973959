// An order offers one payment page at a time: the one that a session of its points at. The rest get closed.
import { isAwaitingPayment } from '#rules/orderStatus';
import { Refusal } from '../../core/errors.js';
import { callProcessor } from '../../payments/calls.js';
import { insertCharge, newChargeReference } from '../../payments/charges.js';
import { usesTestForm } from '../../payments/processor.js';
import { lockUnexpired } from '../expiry.js';
import { requireProcessor } from '../terms.js';

const UNREACHABLE = 'The card service is not answering. Your order is saved, so try again in a moment.';

export const isOnOffer = (store, charge) =>
  store.db
    .selectFrom('paymentSessions')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('orderId')
    .where('orderId', '=', charge.orderId)
    .where('chargeReference', '=', charge.reference)
    .where('paymentExpiresAt', '>', store.clock.now())
    .executeTakeFirst()
    .then(Boolean);

/** Stops offering an order's page: whichever it is, or only if it is the one with this `reference`. */
export const withdrawPage = (store, orderId, reference) =>
  store.db
    .updateTable('paymentSessions')
    .set({ chargeReference: null, pageUrl: null })
    .where('orderId', '=', orderId)
    .$if(Boolean(reference), (query) => query.where('chargeReference', '=', reference))
    .execute();

/** The session's page, if no card has been tried on it. The test form is one page to all an order's sessions. */
const untriedPage = (store, { order, tokenHash }) =>
  store.db
    .selectFrom('paymentSessions')
    .innerJoin('charges', 'reference', 'chargeReference')
    .select(['reference', 'pageUrl as url'])
    .where('paymentSessions.orderId', '=', order.id)
    .$if(!usesTestForm(store.processor), (query) => query.where('tokenHash', '=', tokenHash))
    .where('state', '=', 'open')
    .executeTakeFirst();

/** The `{ reference, url }` of the page on which to pay a session's order, or null if it needs no payment. */
export async function pageFor(store, session) {
  const { order, tokenHash } = session;
  if (!isAwaitingPayment(order)) return null;
  requireProcessor(store);
  const existing = await untriedPage(store, session);
  if (existing) return existing;

  const { url = null, ...charge } = await openPage(store, order);
  return store.transact(async (tx) => {
    const stillWanted = isAwaitingPayment(await lockUnexpired(tx, order.id));
    await insertCharge(tx, charge);
    if (!stillWanted) return null;
    const openedMeanwhile = await untriedPage(tx, session);
    if (openedMeanwhile) return openedMeanwhile;

    await withdrawPage(tx, order.id);
    await tx.db
      .updateTable('paymentSessions')
      .set({ chargeReference: charge.reference, pageUrl: url })
      .where('tokenHash', '=', tokenHash)
      .execute();
    return { reference: charge.reference, url };
  });
}

/** A crash here loses nothing: nobody can pay a page until it is recorded and they are given its address. */
async function openPage(store, order) {
  const { processor, settings } = store;
  const asked = { reference: newChargeReference(), amountCents: order.totalCents };
  const addressTo = (purpose) => `${settings.publicUrl ?? ''}/pay/${purpose}/${asked.reference}`;
  const page = await callProcessor(store, processor, 'open', {
    ...asked,
    orderNumber: order.number,
    returnUrl: addressTo('return'),
    notifyUrl: addressTo('notify'),
  });
  if (!page) throw new Refusal(503, 'unavailable', UNREACHABLE);
  return { ...page, ...asked, orderId: order.id, processor: processor.name };
}
