import { isAwaitingPayment } from '#rules/orderStatus';
import { callProcessor } from '../../payments/calls.js';
import { findCharge } from '../../payments/charges.js';
import { testCardPays } from '../../payments/testCard.js';
import { recheckCharge } from './outcomes.js';
import { pageFor, withdrawPage } from './pages.js';
import { followUp } from './reconcile.js';
import { findSession } from './sessions.js';

/** Enters a card on the test processor's page and puts the result on the order. Gives `{ declined }`. */
export async function payByTestCard(store, token, form) {
  const session = await findSession(store, token);
  const orderId = session.order.id;
  const pays = isAwaitingPayment(session.order) && testCardPays(store, form);
  const page = await pageFor(store, session);
  if (!page) return { declined: false };

  const { reference } = page;
  await callProcessor(store, store.processor, 'simulate', { reference, pays });
  await followUp(store, { reference, orderId });
  const declined = !pays && ['declined', 'closed'].includes((await findCharge(store, reference)).state);
  if (declined) {
    // The next card gets a page of its own, so that each decline is counted.
    await withdrawPage(store, orderId, reference);
    await recheckCharge(store, reference);
  }
  return { declined };
}
