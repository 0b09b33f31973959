import { OPEN_STATUSES } from '#rules/orderStatus';
import { prepared } from '../core/database/prepared.js';

const selectOneOpen = prepared((db, slot) =>
  db
    .selectFrom('orders')
    .select('id')
    .where('userId', '=', slot('userId'))
    .where('status', 'in', OPEN_STATUSES)
    .limit(1),
);

/** This rides on the profile, so that a phone hears of an order placed on another without asking. */
export const hasOpenOrders = async (store, userId) => (await selectOneOpen(store, { userId })).length > 0;
