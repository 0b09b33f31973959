import { formatMoney } from '#rules/money';
import {
  hasOpenCancelRequest,
  isAwaitingPayment,
  nextStatuses,
  ORDER_STATUSES,
  STATUS_LABELS,
} from '#rules/orderStatus';
import { refused } from '../../core/errors.js';
import { sendRefunds } from '../../orders/card/reconcile.js';
import { creditsOf, markCreditRaised } from '../../orders/credits.js';
import { expireUnpaidOrders } from '../../orders/expiry.js';
import { withFlags } from '../../orders/flags.js';
import { eventsOf, lockOrder } from '../../orders/rows.js';
import { settleOrder } from '../../orders/settlement.js';
import { declineCancelRequest, moveOrder } from '../../orders/status.js';
import { readOrder } from '../../orders/views.js';
import { formHandler, idOf, requireAsShown, rowOf } from '../forms.js';
import { logged } from '../logged.js';
import { finish, render } from '../render.js';

const MOVES = {
  processing: 'Start processing',
  ready_for_pickup: 'Mark ready for pickup',
  dispatched: 'Mark dispatched',
  delivered: 'Mark delivered',
  collected: 'Mark collected',
};

/** What decides which buttons an order's page has, and what they would do. */
const stateOf = (order) => ({
  step: order.status,
  payment: order.paymentStatus,
  total: order.totalCents,
  settled: order.settledAt !== null,
  cancelRequest: hasOpenCancelRequest(order) && order.cancelRequestedAt,
});

async function historyOf(store, order) {
  const steps = (await eventsOf(store, [order.id]))
    .sort((a, b) => ORDER_STATUSES.indexOf(a.status) - ORDER_STATUSES.indexOf(b.status))
    .map(({ status, at, by }) => ({ summary: STATUS_LABELS[status], at, by }));
  const credits = (await creditsOf(store, order.id)).map(({ amountCents, raisedAt, raisedBy }) => ({
    summary: `Credit of ${formatMoney(amountCents)} raised`,
    at: raisedAt,
    by: raisedBy,
  }));
  const others = [
    { summary: 'Cancellation requested', at: order.cancelRequestedAt, by: 'buyer' },
    { summary: 'Cancellation declined', at: order.cancelDeclinedAt, by: order.cancelDeclinedBy },
    { summary: 'Refunded', at: order.refundedAt },
    { summary: 'Settled', at: order.settledAt, by: order.settledBy },
    ...credits,
  ].filter(({ at }) => at);
  return [...steps, ...others].sort((a, b) => a.at - b.at);
}

export default function orders(app, store) {
  async function show(request, reply) {
    await expireUnpaidOrders(store);
    const [order] = await withFlags(store, [await rowOf(store, request, 'orders', 'order')]);
    const { lines, address } = await readOrder(store, order.id);
    const next = nextStatuses(order);
    return render(reply, 'orders/detail', {
      title: `Order ${order.number}`,
      order: { ...order, lines, address },
      was: stateOf(order),
      history: await historyOf(store, order),
      moves: next
        .filter((status) => status !== 'cancelled')
        .map((status) => ({ status, label: MOVES[status] })),
      canCancel: next.includes('cancelled'),
      canSettle: order.paymentMethod === 'account' && order.status !== 'cancelled' && !order.settledAt,
      awaitingPayment: isAwaitingPayment(order),
      refundOwed: order.status === 'cancelled' && order.paymentStatus === 'paid' && !order.refundedAt,
      supplier: store.settings,
    });
  }
  app.get('/orders/:id', show);

  /** `work(tx, order, request)` makes the change, and says what it did. */
  const action = (path, work) =>
    app.post(
      `/orders/:id/${path}`,
      formHandler(show, async (request, reply) => {
        await expireUnpaidOrders(store);
        const id = idOf(request, 'order');
        const { summary } = await logged(store, request, async (tx) => {
          const order = await lockOrder(tx, id);
          requireAsShown(request.body, stateOf(order));
          return { subject: `order:${id}`, summary: await work(tx, order, request) };
        });
        // The card processor is never called inside a transaction.
        await sendRefunds(store, id);
        return finish(reply, `/orders/${id}`, `${summary}.`);
      }),
    );

  action('status', async (tx, { id, number }, { body: { status }, staff }) => {
    if (!ORDER_STATUSES.includes(status)) throw refused('invalid', 'Choose one of the steps offered.');
    await moveOrder(tx, id, status, staff.email);
    return `${number} is now ${STATUS_LABELS[status].toLowerCase()}`;
  });

  action('decline-cancellation', async (tx, { id, number }, { staff }) => {
    await declineCancelRequest(tx, id, staff.email);
    return `Declined the request to cancel ${number}`;
  });

  action('settle', async (tx, { id, number }, { staff }) => {
    await settleOrder(tx, id, staff.email);
    return `Marked ${number} settled`;
  });

  action('credit-raised', async (tx, order, { staff }) => {
    await markCreditRaised(tx, order, staff.email);
    return `Marked the credit for ${order.number} raised`;
  });
}
