import { prepared } from '../core/database/prepared.js';
import { PAYABLE_STATES } from './charges.js';

// A page may have been paid just before its order ended, so it is in doubt until it has been asked about since.
const selectDoubtful = prepared((db, _slot, oneOf) =>
  db
    .selectFrom('charges')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('orderId')
    .where(oneOf('orderId', 'orderIds'))
    .where('state', 'in', [...PAYABLE_STATES, 'unanswered'])
    .where('checkedAt', 'is', null)
    .where('paymentStatus', '!=', 'paid')
    .where((eb) => eb('inDoubt', '=', 1).or(eb('status', '=', 'cancelled').and('unwantedAt', 'is', null))),
);

const selectOwed = prepared((db, _slot, oneOf) =>
  db.selectFrom('refunds').select('orderId').where('sentAt', 'is', null).where(oneOf('orderId', 'orderIds')),
);

/** By order id: 'refund' while one is owed, or else 'charge' while it is not known whether a card was charged. */
export async function unresolvedOf(store, orderIds) {
  const kinds = new Map();
  if (orderIds.length === 0) return kinds;
  for (const { orderId } of await selectDoubtful(store, { orderIds })) kinds.set(orderId, 'charge');
  for (const { orderId } of await selectOwed(store, { orderIds })) kinds.set(orderId, 'refund');
  return kinds;
}
