import { counted } from '#rules/text';
import { readLocations } from '../../centres/editing.js';
import { countOf } from '../../core/database/paging.js';
import { MINUTE } from '../../core/time.js';
import { countCardTroubles } from '../../orders/card/attention.js';
import { expireUnpaidOrders } from '../../orders/expiry.js';
import { withFlags } from '../../orders/flags.js';
import { orderIdOf } from '../../orders/numbers.js';
import { orderQueues, queuePulse } from '../../orders/queues.js';
import { likelyMatches, SEARCHED } from '../../orders/search.js';
import { asked, chosen, matching, paged, wordsOf } from '../lists.js';
import { finish, render } from '../render.js';
import { ANY_STAFF, isAdministrator } from '../roles.js';
import { rememberQueue } from '../staff.js';

function search(store, orders, text) {
  if (!text) return orders;
  const id = orderIdOf(text);
  if (id) return orders.where('id', '=', id);
  // Every order's number has a 100 in it, which is not what "TA 100" is looking for.
  const columns = /^\S+$|w\d|\d{7}/i.test(text) ? [SEARCHED.number, ...SEARCHED.words] : SEARCHED.words;
  return likelyMatches(store, orders, wordsOf(text)).where(matching(text, columns, SEARCHED.numbers));
}

/** The queue is where staff spend the day, so it points to the other work that is waiting. */
async function otherWork(store) {
  const { db } = store;
  const payments = await countCardTroubles(store);
  const customers = await countOf(db.selectFrom('users').where('tradingStatus', '=', 'pending'));
  const enquiries = await countOf(db.selectFrom('enquiries').where('status', '=', 'open'));
  return [
    payments > 0 && ['/refunds', `${counted(payments, 'card payment')} to check`, 'quiet bad'],
    customers > 0 && ['/customers', `${counted(customers, 'customer')} to verify`, 'quiet'],
    enquiries > 0 && ['/enquiries', counted(enquiries, 'open enquiry', 'open enquiries'), 'quiet'],
  ].filter(Boolean);
}

/** The location whose orders are wanted, or null for all of them. */
function locationIdOf(request, locations) {
  const { staff, query } = request;
  if (!isAdministrator(staff)) return staff.locationId;
  if ('centre' in query) return locations.find(({ id }) => String(id) === query.centre)?.id ?? null;
  // A search that another page links to is not about the centre that was last chosen.
  return asked(request, 'q') ? null : staff.queueLocationId;
}

/** The little that has to be read to tell whether a page of the queue is still current. */
async function glance(store, request) {
  await expireUnpaidOrders(store);
  const locations = await readLocations(store);
  const locationId = locationIdOf(request, locations);
  const pulse = await queuePulse(store, locationId);
  // What changes without touching an order, such as a count that leaves one short, shows within a minute.
  return {
    ...pulse,
    locations,
    locationId,
    stamp: `${pulse.stamp}-${Math.floor(store.clock.now() / MINUTE)}`,
  };
}

const tabTitleOf = ({ newOrders, cancelRequests }) =>
  [
    newOrders && `(${newOrders})`,
    cancelRequests && `${counted(cancelRequests, 'cancel request')} ·`,
    'Orders',
  ]
    .filter(Boolean)
    .join(' ');

export default function orderQueue(app, store) {
  const ordersAt = (locationId) =>
    store.db.selectFrom('orders').$if(locationId !== null, (all) => all.where('locationId', '=', locationId));

  async function show(request, reply, seen) {
    const [{ staff }, { locationId, locations, stamp }, text] = [request, seen, asked(request, 'q')];
    const queues = await orderQueues(store);
    if (!isAdministrator(staff)) delete queues.credits;
    const current = chosen(request, 'status', queues, text ? 'all' : 'open');
    const query = queues[current]
      // A whole number finds its order wherever this person may look.
      .narrow(ordersAt(orderIdOf(text) ? staff.locationId : locationId))
      .selectAll()
      .orderBy('id', queues[current].work ? 'asc' : 'desc');
    const list = await paged(request, search(store, query, text), ['status', 'centre']);

    const tabs = [];
    for (const [status, { label, work, alert, narrow }] of Object.entries(queues)) {
      const count = work ? await countOf(narrow(ordersAt(locationId))) : 0;
      if (alert && count === 0 && status !== current) continue;
      // In a long queue a new order is on the last page, so its tab has to catch the eye.
      const hasNew = status === 'placed' && seen.newOrders > 0;
      tabs.push({
        label,
        count,
        alert: alert || hasNew,
        href: list.link({ status, q: '' }),
        current: status === current,
      });
    }
    const centre = String(locationId ?? 'all');
    return render(reply, 'orders/list', {
      title: 'Orders',
      tabTitle: tabTitleOf(seen),
      refresh: `/office/orders/refresh${list.link({ centre, page: list.page, stamp })}`,
      links: isAdministrator(staff) ? await otherWork(store) : [],
      list: { ...list, centre },
      tabs,
      locations,
      orders: await withFlags(store, list.rows),
    });
  }

  app.get('/', ANY_STAFF, (_request, reply) => finish(reply, '/orders'));

  app.get('/orders', ANY_STAFF, async (request, reply) => {
    const { staff, query } = request;
    const seen = await glance(store, request);
    if (isAdministrator(staff) && 'centre' in query && seen.locationId !== staff.queueLocationId)
      await rememberQueue(store, staff, seen.locationId);
    return show(request, reply, seen);
  });

  // Every open queue asks this every few seconds. See static/queue.js.
  const inBackground = { config: { ...ANY_STAFF.config, inBackground: true } };
  app.get('/orders/refresh', inBackground, async (request, reply) => {
    const seen = await glance(store, request);
    return seen.stamp === request.query.stamp ? reply.code(204).send() : show(request, reply, seen);
  });
}
