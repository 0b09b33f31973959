import assert from 'node:assert/strict';
import { countBy, sumBy } from 'es-toolkit';
import { buttons, officeClient } from '../testing/office.js';
import { rowsOf } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';
import { answerTo, unlessUnanswered } from './crew.js';

const HANDS = 3;
const note = 'A note for the buyer';

/** The buttons to press on an order's page, each with what to type and the status that it leads to. */
function planFor({ lines, deliveryType, paymentMethod }, serial) {
  const pickup = deliveryType === 'pickup';
  const fewer = ({ sku, qty }, restock) => ({ label: 'Supply fewer', typed: { sku, qty: qty - 1, restock } });
  const step = (label, status) => ({ label, status, typed: { note } });
  const pack = step('Mark ready for pickup', 'ready_for_pickup');
  const handOver = pickup
    ? [pack, step('Mark collected', 'collected')]
    : [step('Mark dispatched', 'dispatched')];
  return [
    step('Start processing', 'processing'),
    ...(paymentMethod === 'account' && serial % 4 < 2 ? [{ label: 'Yes, it is settled' }] : []),
    fewer(lines[0], 'no'),
    ...(pickup ? [pack, step('Yes, unpack', 'processing')] : []),
    fewer(lines[1], 'yes'),
    ...(serial % 2 ? [step('Yes, cancel', 'cancelled')] : handOver),
  ];
}

/** Staff who work through orders in the back office. They press every button twice, and again if unanswered. */
export class Counter {
  /** `cookies` are those of a signed-in administrator. */
  constructor(orders, cookies) {
    this.cookies = cookies;
    this.jobs = orders.map((order, serial) => ({ order, plan: planFor(order, serial), done: 0 }));
  }

  get pressesLeft() {
    return sumBy(this.jobs, ({ plan, done }) => plan.length - done);
  }

  /** Works until every order is finished, or the server stops answering. */
  work(server) {
    const office = officeClient(server.url);
    for (const cookie of this.cookies) office.cookies.set(...cookie);
    const waiting = [...this.jobs];
    const shift = async () => {
      for (let job; (job = waiting.shift());)
        while (job.done < job.plan.length) await this.#press(office, job);
    };
    return atOnce(HANDS, () => shift().catch(unlessUnanswered));
  }

  async #press(office, job) {
    const { label, typed } = job.plan[job.done];
    job.page ??= await answerTo(office.get(`/orders/${job.order.id}`));
    const button = buttons(job.page).find((each) => each.startsWith(label));
    const pages = await atOnce(2, () => answerTo(office.press(job.page, button, typed)));
    assert.match(
      pages
        .map(({ status }) => status)
        .sort()
        .join(),
      /^(200|409),409$/,
    );
    Object.assign(job, { page: null, done: job.done + 1 });
  }

  /** Each answered press made one change, and an unanswered one made at most one. */
  async checkPresses(store) {
    const logged = countBy(await rowsOf(store, 'changes'), (change) => change.subject);
    for (const { order, done, page } of this.jobs) {
      const made = logged[`order:${order.id}`] ?? 0;
      assert.ok(made === done || (page && made === done + 1), `${order.number}: ${made} changes for ${done}`);
    }
  }

  /** Checks the orders that `checkBooks` gave against their finished plans. */
  checkFinished(orders) {
    for (const { order: placed, plan } of this.jobs) {
      const order = orders.find(({ number }) => number === placed.number);
      const givenBack = placed.totalCents - (order.status === 'cancelled' ? 0 : order.totalCents);
      assert.deepEqual(order.statuses, ['placed', ...plan.flatMap(({ status }) => status ?? [])]);
      assert.equal(order.supplies.length, 2);
      assert.equal(order.creditCents, order.settledAt ? givenBack : 0);
      assert.equal(order.refundedCents, order.paymentMethod === 'card' ? givenBack : 0);
    }
  }
}
