import {
  CLOSED_STATUSES,
  hasOpenCancelRequest,
  isAwaitingPayment,
  nextStatuses,
  ORDER_STATUSES,
  STATUS_LABELS,
} from '#rules/orderStatus';
import { counted } from '#rules/text';
import { readLocations } from '../../centres/editing.js';
import { refused } from '../../core/errors.js';
import { parseId } from '../../core/ids.js';
import { DAY } from '../../core/time.js';
import { expireUnpaidOrders } from '../../orders/expiry.js';
import { settleOrder } from '../../orders/settlement.js';
import { declineCancelRequest, moveOrder } from '../../orders/status.js';
import { readOrder } from '../../orders/views.js';
import { sendRefunds } from '../../payments/reconcile.js';
import { logged } from '../changeLog.js';
import { formHandler, rowOf } from '../forms.js';
import { asked, chosen, countOf, paged, searched } from '../lists.js';
import { finish, render } from '../render.js';

const PICKUP_PATIENCE_DAYS = 14;
const OPEN_STATUSES = ORDER_STATUSES.filter((status) => !CLOSED_STATUSES.includes(status));
const SEARCHED = ['number', 'reference', 'contactName', 'contactEmail', 'contactPhone', 'tradingAccountNo'];

const TONES = {
  placed: 'caution',
  processing: 'busy',
  ready_for_pickup: 'moving',
  dispatched: 'moving',
  delivered: 'good',
  collected: 'good',
  cancelled: 'bad',
};

const MOVES = {
  processing: 'Start processing',
  ready_for_pickup: 'Mark ready for pickup',
  dispatched: 'Mark dispatched',
  delivered: 'Mark delivered',
  collected: 'Mark collected',
};

// The orders table makes each number from its id.
const orderIdOf = (text) => /^W\d{7}$/i.test(text) && parseId(text.slice(1) - 1_000_000);

const overdueBefore = (store) => store.clock.now() - PICKUP_PATIENCE_DAYS * DAY;

const byStatus = (status) => [
  status,
  {
    label: STATUS_LABELS[status],
    work: OPEN_STATUSES.includes(status),
    narrow: (query) => query.where('status', '=', status),
  },
];

// A queue of `work` is counted and shown oldest first. An `alert` appears only while it has orders.
const QUEUES = {
  open: { label: 'Open', work: true, narrow: (query) => query.where('status', 'in', OPEN_STATUSES) },
  cancel_requests: {
    label: 'Cancel requests',
    work: true,
    alert: true,
    narrow: (query) =>
      query
        .where('status', '=', 'placed')
        .where('cancelRequestedAt', 'is not', null)
        .where('cancelDeclinedAt', 'is', null),
  },
  overdue: {
    label: `Waiting over ${PICKUP_PATIENCE_DAYS} days`,
    work: true,
    alert: true,
    narrow: (query, store) =>
      query.where('status', '=', 'ready_for_pickup').where('statusAt', '<', overdueBefore(store)),
  },
  ...Object.fromEntries(ORDER_STATUSES.map(byStatus)),
  all: { label: 'All', narrow: (query) => query },
};

/** An order's row with what a list or its page flags about it. */
export const withFlags = (store) => (order) => ({
  ...order,
  centre: JSON.parse(order.centre),
  tone: TONES[order.status],
  cancelRequested: hasOpenCancelRequest(order),
  overdueDays:
    order.status === 'ready_for_pickup' &&
    order.statusAt < overdueBefore(store) &&
    Math.floor((store.clock.now() - order.statusAt) / DAY),
});

/** The queue is where staff spend the day, so it points to the other work that is waiting. */
async function otherWork({ db }) {
  const customers = await countOf(db.selectFrom('users').where('tradingStatus', '=', 'pending'));
  const enquiries = await countOf(db.selectFrom('enquiries').where('status', '=', 'open'));
  return [
    customers > 0 && ['/customers', `${counted(customers, 'customer')} to verify`, 'quiet'],
    enquiries > 0 && ['/enquiries', counted(enquiries, 'open enquiry', 'open enquiries'), 'quiet'],
  ].filter(Boolean);
}

export default function orders(app, store) {
  app.get('/', (_request, reply) => finish(reply, '/orders'));

  app.get('/orders', async (request, reply) => {
    await expireUnpaidOrders(store);
    const locations = await readLocations(store);
    const location = locations.find(({ id }) => String(id) === asked(request, 'centre'));
    const here = store.db
      .selectFrom('orders')
      .$if(Boolean(location), (query) => query.where('locationId', '=', location.id));

    const current = chosen(request, 'status', QUEUES, asked(request, 'q') ? 'all' : 'open');
    const query = QUEUES[current]
      .narrow(here, store)
      .selectAll()
      .orderBy('id', QUEUES[current].work ? 'asc' : 'desc');
    // A whole order number is found by its key, without reading every order.
    const id = orderIdOf(asked(request, 'q'));
    const found = id ? query.where('id', '=', id) : searched(query, request, SEARCHED);
    const list = await paged(request, found, ['status', 'centre']);

    const tabs = [];
    for (const [status, { label, work, alert, narrow }] of Object.entries(QUEUES)) {
      const count = work ? await countOf(narrow(here, store)) : 0;
      if (alert && count === 0 && status !== current) continue;
      tabs.push({ label, count, alert, href: list.link({ status, q: '' }), current: status === current });
    }
    return render(reply, 'orders/list', {
      title: 'Orders',
      links: await otherWork(store),
      list,
      tabs,
      locations,
      orders: list.rows.map(withFlags(store)),
    });
  });

  async function show(request, reply) {
    await expireUnpaidOrders(store);
    const order = withFlags(store)(await rowOf(store, request, 'orders', 'order'));
    const { lines, address } = await readOrder(store, order.id);
    const events = await store.db
      .selectFrom('orderEvents')
      .selectAll()
      .where('orderId', '=', order.id)
      .execute();
    const steps = events
      .sort((a, b) => ORDER_STATUSES.indexOf(a.status) - ORDER_STATUSES.indexOf(b.status))
      .map(({ status, at, by }) => ({ summary: STATUS_LABELS[status], at, by }));
    const others = [
      { summary: 'Cancellation requested', at: order.cancelRequestedAt, by: 'buyer' },
      { summary: 'Cancellation declined', at: order.cancelDeclinedAt, by: order.cancelDeclinedBy },
      { summary: 'Refunded', at: order.refundedAt },
      { summary: 'Settled', at: order.settledAt, by: order.settledBy },
    ].filter(({ at }) => at);
    const next = nextStatuses(order);
    return render(reply, 'orders/detail', {
      title: `Order ${order.number}`,
      order: { ...order, lines, address },
      history: [...steps, ...others].sort((a, b) => a.at - b.at),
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
        const order = await rowOf(store, request, 'orders', 'order');
        const { summary } = await logged(store, request, async (tx) => ({
          subject: `order:${order.id}`,
          summary: await work(tx, order, request),
        }));
        // The card processor is never called inside a transaction.
        await sendRefunds(store, order.id);
        return finish(reply, `/orders/${order.id}`, `${summary}.`);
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
}
