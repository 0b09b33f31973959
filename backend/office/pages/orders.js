import { isSale } from '#rules/jobs';
import { LIMITS } from '#rules/limits';
import { hasOpenCancelRequest, isAwaitingPayment, isUnpacking, nextStatuses } from '#rules/orderStatus';
import { LINKED_CARRIERS } from '#rules/tracking';
import { conflict } from '../../core/errors.js';
import { markCreditRaised } from '../../orders/credits.js';
import { expireUnpaidOrders } from '../../orders/expiry.js';
import { withFlags } from '../../orders/flags.js';
import { historyOf } from '../../orders/history.js';
import { settleOrder } from '../../orders/settlement.js';
import {
  actOnOrder,
  correctTracking,
  declineRequest,
  supplyShort,
  takeStep,
} from '../../orders/staffActions.js';
import { showOrders } from '../../orders/views.js';
import { Form, formHandler, idOf, requireAsShown, rowOf } from '../forms.js';
import { finish, render } from '../render.js';
import { ANY_STAFF, isAdministrator, requireOwnOrder } from '../roles.js';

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
  // An order that was unpacked is at the same step again.
  since: order.statusAt,
  payment: order.paymentStatus,
  total: order.totalCents,
  parcel: [order.carrier, order.trackingNumber].join(),
  settled: order.settledAt !== null,
  cancelRequest: hasOpenCancelRequest(order) && order.cancelRequestedAt,
});

function choicesFor(order, staff) {
  const next = nextStatuses(order);
  const status = next.find((each) => each !== 'cancelled' && !isUnpacking(order, each));
  return {
    move: status && { status, label: MOVES[status] },
    supply: order.status === 'processing',
    correctTracking: order.status === 'dispatched',
    unpack: next.some((each) => isUnpacking(order, each)),
    settle:
      isAdministrator(staff) &&
      order.paymentMethod === 'account' &&
      order.status !== 'cancelled' &&
      !order.settledAt,
    cancel: next.includes('cancelled'),
  };
}

const typedIn = (body) =>
  Object.fromEntries(Object.keys(body).map((name) => [name, new Form(body).typed(name)]));

export default function orders(app, store) {
  async function orderFor(request) {
    await expireUnpaidOrders(store);
    const row = requireOwnOrder(request, await rowOf(store, request, 'orders', 'order'));
    const [{ lines, address, tracking }] = await showOrders(store, [row]);
    const [order] = await withFlags(store, [row]);
    return { ...order, lines, address, tracking };
  }

  async function show(request, reply) {
    const order = await orderFor(request);
    return render(reply, 'orders/detail', {
      title: `Order ${order.number}`,
      order,
      was: stateOf(order),
      history: await historyOf(store, order),
      can: choicesFor(order, request.staff),
      awaitingPayment: isAwaitingPayment(order),
      hasReceipt: isSale(order),
      carriers: LINKED_CARRIERS,
      longestNote: LIMITS.note,
      supplier: store.settings,
    });
  }
  app.get('/orders/:id', ANY_STAFF, show);

  app.get('/orders/:id/receipt', ANY_STAFF, async (request, reply) => {
    const order = await orderFor(request);
    if (!isSale(order)) throw conflict('wrong_status', 'A cancelled or unpaid order has no receipt.');
    return render(reply, 'order/receipt', {
      title: `GST receipt ${order.number}`,
      order,
      supplier: store.settings,
    });
  });

  /** `work(tx, order, typed, by)` makes the change, and says what it did. */
  const action = (path, options, work) =>
    app.post(
      `/orders/:id/${path}`,
      options,
      formHandler(show, async (request, reply) => {
        const [id, by] = [idOf(request, 'order'), request.staff.email];
        const { summary } = await actOnOrder(store, id, by, (tx, order) => {
          requireAsShown(request.body, stateOf(requireOwnOrder(request, order)));
          return work(tx, order, typedIn(request.body), by);
        });
        return finish(reply, `/orders/${id}`, `${summary}.`);
      }),
    );

  action('status', ANY_STAFF, takeStep);
  action('decline-cancellation', ANY_STAFF, declineRequest);
  action('tracking', ANY_STAFF, correctTracking);
  action('supply', ANY_STAFF, (tx, order, typed, by) =>
    supplyShort(tx, order, { ...typed, restock: typed.restock === 'yes' }, by),
  );

  action('settle', {}, async (tx, { id, number }, _typed, by) => {
    await settleOrder(tx, id, by);
    return `Marked ${number} settled`;
  });

  action('credit-raised', {}, async (tx, order, _typed, by) => {
    await markCreditRaised(tx, order, by);
    return `Marked the credit for ${order.number} raised`;
  });
}
