import { accountKey } from '#rules/credit';
import { isSale, totalByJob } from '#rules/jobs';
import { isOpen } from '#rules/orderNews';
import { arrangeOrders } from '#rules/savedRows';
import { showOrder } from './orderSteps';
import { byId, pageOf, refusal, state } from './state';

export const ordersOf = (user) => state.orders.filter((order) => order.userId === user.id);

export const unsettledFor = (user) =>
  state.orders.filter(
    (order) =>
      accountKey(order.tradingAccountNo) === accountKey(user.tradingAccountNo) &&
      order.status !== 'cancelled',
  );

export function requireVerified(user) {
  if (user.tradingStatus !== 'verified')
    throw refusal(422, 'account_not_verified', 'Your trading account has not been verified yet.');
}

export const getOrders = ({ user }, { page, ...filters } = {}) =>
  pageOf(arrangeOrders(ordersOf(user), filters).map(showOrder), page);

export function getOrderChanges({ user }, known) {
  const isNews = (order) =>
    byId(known, order.id) ? byId(known, order.id).revision !== order.revision : isOpen(order);
  return { items: ordersOf(user).filter(isNews).reverse().map(showOrder) };
}

export const getJobs = ({ user }, dates = {}) => ({
  items: totalByJob(arrangeOrders(ordersOf(user), dates).filter(isSale)),
});

export function getUnsettledOrders({ user }, { page } = {}) {
  requireVerified(user);
  const rows = unsettledFor(user).map(({ number, createdAt, userId, reference, totalCents }) => ({
    number,
    createdAt,
    orderedBy: byId(state.users, userId)?.name ?? null,
    reference,
    totalCents,
  }));
  return { ...pageOf(rows.reverse(), page), otherBalanceCents: 0 };
}
