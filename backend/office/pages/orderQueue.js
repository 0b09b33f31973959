import { counted } from '#rules/text';
import { readLocations } from '../../centres/editing.js';
import { parseId } from '../../core/ids.js';
import { expireUnpaidOrders } from '../../orders/expiry.js';
import { withFlags } from '../../orders/flags.js';
import { orderQueues } from '../../orders/queues.js';
import { likelyMatches, SEARCHED } from '../../orders/search.js';
import { asked, chosen, countOf, matching, paged, wordsOf } from '../lists.js';
import { finish, render } from '../render.js';
import { ANY_STAFF } from '../roles.js';

// The orders table makes each number from its id.
const orderIdOf = (text) => /^W\d{7}$/i.test(text) && parseId(text.slice(1) - 1_000_000);

function search(store, orders, text) {
  if (!text) return orders;
  const id = orderIdOf(text.replaceAll(' ', ''));
  if (id) return orders.where('id', '=', id);
  // Every order's number has a 100 in it, which is not what "TA 100" is looking for.
  const columns = /^\S+$|w\d|\d{7}/i.test(text) ? [SEARCHED.number, ...SEARCHED.words] : SEARCHED.words;
  return likelyMatches(store, orders, wordsOf(text)).where(matching(text, columns, SEARCHED.numbers));
}

/** The queue is where staff spend the day, so it points to the other work that is waiting. */
async function otherWork({ db }) {
  const customers = await countOf(db.selectFrom('users').where('tradingStatus', '=', 'pending'));
  const enquiries = await countOf(db.selectFrom('enquiries').where('status', '=', 'open'));
  return [
    customers > 0 && ['/customers', `${counted(customers, 'customer')} to verify`, 'quiet'],
    enquiries > 0 && ['/enquiries', counted(enquiries, 'open enquiry', 'open enquiries'), 'quiet'],
  ].filter(Boolean);
}

export default function orderQueue(app, store) {
  app.get('/', ANY_STAFF, (_request, reply) => finish(reply, '/orders'));

  app.get('/orders', ANY_STAFF, async (request, reply) => {
    await expireUnpaidOrders(store);
    const locations = await readLocations(store);
    const location = locations.find(
      ({ id }) => String(id) === String(request.staff.locationId ?? asked(request, 'centre')),
    );
    const here = store.db
      .selectFrom('orders')
      .$if(Boolean(location), (query) => query.where('locationId', '=', location.id));

    const queues = await orderQueues(store);
    const current = chosen(request, 'status', queues, asked(request, 'q') ? 'all' : 'open');
    const query = queues[current]
      .narrow(here)
      .selectAll()
      .orderBy('id', queues[current].work ? 'asc' : 'desc');
    const list = await paged(request, search(store, query, asked(request, 'q')), ['status', 'centre']);

    const tabs = [];
    for (const [status, { label, work, alert, narrow }] of Object.entries(queues)) {
      const count = work ? await countOf(narrow(here)) : 0;
      if (alert && count === 0 && status !== current) continue;
      tabs.push({ label, count, alert, href: list.link({ status, q: '' }), current: status === current });
    }
    return render(reply, 'orders/list', {
      title: 'Orders',
      links: await otherWork(store),
      list,
      tabs,
      locations,
      orders: await withFlags(store, list.rows),
    });
  });
}
