import { combineLines } from '#rules/cart';
import { closedForGoodText } from '#rules/centres';
import { accountKey, CREDIT_REFUSAL, withinCredit } from '#rules/credit';
import { orderTotals } from '#rules/money';
import { hasOpenCancelRequest, isAwaitingPayment, statusLabel } from '#rules/orderStatus';
import { orderSchema } from '#rules/schemas/order';
import { changeReason } from '#rules/stock';
import { getCart, putBack, removeOrderedLines, requireRevision } from './cart';
import { describeVariant } from './catalogue';
import { ordersOf, requireVerified, unsettledFor } from './orderLists';
import { moveOrder, revise, showOrder } from './orderSteps';
import { availableAt, locationOf } from './shelves';
import { byId, found, invalid, nextId, parsed, refusal, state, timestamp } from './state';

const orderMadeBy = (user, key) => ordersOf(user).find((order) => order.key === key);
const ownOrder = (user, id) => found(byId(ordersOf(user), id), 'order');

export const creditOf = (user) => ({
  limit: state.creditLimits[accountKey(user.tradingAccountNo)] ?? 0,
  owing: unsettledFor(user).reduce((sum, order) => sum + order.totalCents, 0),
});

export function cancelUnpaidOrder(user) {
  for (const order of ordersOf(user).filter(isAwaitingPayment)) moveOrder(order, 'cancelled');
}

function newPaymentSession(order) {
  const url = `/pay/session-${nextId('paymentSessions')}`;
  state.paymentSessions.set(url, order);
  return { url };
}

function checkLines(request, lines) {
  const changedLines = lines.flatMap((line) => {
    const variant = byId(state.variants, line.variantId);
    const availableQty = availableAt(line.variantId, locationOf(request));
    const reason = changeReason(line, variant, availableQty);
    return reason
      ? { variantId: line.variantId, reason, unitCents: variant?.priceCents ?? line.unitCents, availableQty }
      : [];
  });
  if (changedLines.length > 0)
    throw refusal(
      409,
      'lines_changed',
      'Some prices or stock have changed. Check your order and confirm again.',
      { changedLines },
    );
}

function checkPaymentMethod(user, method) {
  if (method === 'account') return requireVerified(user);
  if (!state.store.cardPayments)
    throw refusal(
      422,
      'card_unavailable',
      `We cannot take cards in the app. Please phone us on ${state.store.phone} to order.`,
    );
  const unpaid = ordersOf(user).find(isAwaitingPayment);
  if (unpaid)
    throw refusal(
      422,
      'payment_pending',
      `Order ${unpaid.number} is waiting for payment. Pay or cancel it first.`,
      { orderId: unpaid.id },
    );
}

function snapshotLine({ variantId, qty, unitCents }) {
  const { productId, sku, name, options, imageUrl } = describeVariant(byId(state.variants, variantId));
  return { variantId, productId, sku, name, options, imageUrl, orderedQty: qty, qty, unitCents };
}

function snapshotCentre(centreId) {
  const closed = byId(state.closedCentres, centreId);
  if (closed) throw invalid({ centreId: closedForGoodText(closed) });
  const centre = byId(state.centres, centreId);
  if (!centre) throw invalid({ centreId: 'Choose a trade centre from the list' });
  const { id, code, name, address, phone } = centre;
  return { id, code, name, address, phone };
}

function createOrder(user, request, key) {
  const { deliveryType, paymentMethod } = request;
  const onAccount = paymentMethod === 'account';
  const centre = deliveryType === 'pickup' ? snapshotCentre(request.centreId) : null;
  const lines = combineLines(request.lines);
  const totals = orderTotals(lines, deliveryType);
  checkPaymentMethod(user, paymentMethod);
  checkLines(request, lines);
  const { limit, owing } = creditOf(user);
  if (onAccount && !withinCredit(totals.totalCents, limit, owing))
    throw refusal(422, 'credit_exceeded', CREDIT_REFUSAL);

  const { name, phone, email, company = null } = request.contact ?? user;
  const id = nextId('orders');
  const order = {
    id,
    number: `W${1_000_000 + Number(id)}`,
    userId: user.id,
    revision: 1,
    lines: lines.map(snapshotLine),
    shortSupplies: [],
    ...totals,
    deliveryType,
    centreId: centre?.id ?? null,
    centre,
    address: centre ? null : { line2: null, ...request.address },
    contact: { name, phone, email, company },
    collectedBy: (centre && request.collectedBy) ?? null,
    tracking: null,
    reference: request.reference ?? null,
    instructions: request.instructions ?? null,
    paymentMethod,
    paymentStatus: onAccount ? 'on_account' : 'pending',
    unresolved: null,
    testPayment: false,
    declinedAttempts: 0,
    status: 'placed',
    statusHistory: [{ status: 'placed', at: timestamp(), note: null }],
    createdAt: timestamp(),
    cancelRequestedAt: null,
    cancelDeclinedAt: null,
    cancelDeclinedNote: null,
    cancelReason: null,
    expiredAt: null,
    refundedAt: null,
    refundedCents: 0,
    settledAt: null,
    key,
    request: JSON.stringify(request),
    tradingAccountNo: onAccount ? user.tradingAccountNo : null,
  };
  state.orders.push(order);
  removeOrderedLines(user, lines);
  return order;
}

export function placeOrder({ user }, body, key) {
  const { cartRevision = null, ...request } = parsed(orderSchema, body);
  const earlier = orderMadeBy(user, key);
  if (earlier && earlier.request !== JSON.stringify(request))
    throw refusal(422, 'key_reused', `That checkout already made order ${earlier.number}. Start a new one.`);
  if (state.withdrawnKeys.has(`${user.id} ${key}`))
    throw refusal(422, 'key_reused', 'That checkout was withdrawn. Start a new one.');
  if (!earlier && cartRevision !== null) requireRevision(user, cartRevision);
  const order = earlier ?? createOrder(user, request, key);
  return {
    order: showOrder(order),
    paymentSession: isAwaitingPayment(order) ? newPaymentSession(order) : undefined,
  };
}

export function withdrawOrder({ user }, key) {
  const made = orderMadeBy(user, key);
  if (!made) state.withdrawnKeys.add(`${user.id} ${key}`);
  return { order: made ? showOrder(made) : null };
}

export function returnToCart({ user }, id) {
  const order = ownOrder(user, id);
  if (isAwaitingPayment(order)) moveOrder(order, 'cancelled');
  else if (order.status !== 'cancelled')
    throw refusal(409, 'wrong_status', 'This order is going ahead, so it cannot go back to your cart.');
  const outcome = order.returned ? { cart: getCart({ user }), leftOut: [] } : putBack(user, order);
  if (!order.returned) revise(order, { returned: true });
  return { order: showOrder(order), ...outcome };
}

export const getOrder = ({ user }, id) => showOrder(ownOrder(user, id));

export function openPaymentSession({ user }, id) {
  const order = ownOrder(user, id);
  if (!isAwaitingPayment(order)) throw refusal(409, 'wrong_status', 'This order is not waiting for payment.');
  return newPaymentSession(order);
}

export function requestCancellation({ user }, id) {
  const order = ownOrder(user, id);
  if (order.status !== 'placed')
    throw refusal(
      409,
      'wrong_status',
      `This order is already ${statusLabel(order).toLowerCase()}, so it cannot be cancelled here.`,
    );
  if (isAwaitingPayment(order)) moveOrder(order, 'cancelled');
  else if (!hasOpenCancelRequest(order))
    revise(order, { cancelRequestedAt: timestamp(), cancelDeclinedAt: null, cancelDeclinedNote: null });
  return showOrder(order);
}
