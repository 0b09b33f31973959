import assert from 'node:assert/strict';
import { orderRequest, submitCard } from '../testing/buyers.js';
import { checkBooks } from './books.js';

class NoAnswer extends Error {}

/** A lost connection and a 503 both leave a buyer not knowing whether the request was carried out. */
export async function answerTo(request) {
  const reply = await request.catch((cause) => Promise.reject(new NoAnswer('No reply', { cause })));
  if (reply.status === 503) throw new NoAnswer('503');
  return reply;
}

export const unlessUnanswered = (error) => assert.ifError(error instanceof NoAnswer ? null : error);

/**
 * Buyers who order one thing after another, as the app does: an attempt that got no answer is sent again,
 * unchanged, before anything new. Each attempt's key is also its reference, so a doubled order would show.
 */
export class Crew {
  attempts = [];

  constructor(shop) {
    this.shop = shop;
  }

  get acknowledged() {
    return this.attempts.filter((attempt) => attempt.order);
  }

  /** Every buyer orders for as long as `keepGoing()` says so and the server answers. */
  work(server, keepGoing = () => true) {
    const shift = async (buyer) => {
      const unfinished = this.attempts.find((attempt) => attempt.buyer === buyer && !attempt.finished);
      if (unfinished) await this.#carryOut(server, unfinished);
      while (keepGoing()) await this.#carryOut(server, this.#newAttempt(buyer));
    };
    return Promise.all(
      [...this.shop.onAccount, ...this.shop.byCard].map((buyer) => shift(buyer).catch(unlessUnanswered)),
    );
  }

  /** Sends the unanswered attempts again, and nothing new. */
  async finish(server) {
    await this.work(server, () => false);
    assert.deepEqual(
      this.attempts.filter((attempt) => !attempt.finished),
      [],
    );
  }

  #newAttempt(buyer) {
    const { variants, centre, byCard } = this.shop;
    const serial = this.attempts.length;
    const key = `attempt-${serial}`;
    const lines = [0, 2, 3].map((step) => [
      variants[(serial + step) % variants.length],
      1 + ((serial + step) % 4),
    ]);
    const request = orderRequest(lines, {
      centre: serial % 3 === 0 ? centre : undefined,
      paymentMethod: byCard.includes(buyer) ? 'card' : 'account',
      reference: key,
    });
    this.attempts.push({ buyer, key, request });
    return this.attempts.at(-1);
  }

  async #carryOut(server, attempt) {
    const { status, body } = await answerTo(server.order(attempt.buyer, attempt.request, attempt.key));
    assert.equal(status, 201, JSON.stringify(body));
    attempt.order ??= body.order;
    assert.equal(body.order.number, attempt.order.number, 'a resent attempt gives the same order');
    while (body.paymentSession && !attempt.paid) {
      assert.equal((await answerTo(submitCard(server.url, body.paymentSession))).status, 200);
      const read = await answerTo(server.api.as(attempt.buyer.token).get(`/orders/${body.order.id}`));
      attempt.paid = read.body.paymentStatus === 'paid';
    }
    attempt.finished = true;
  }

  /** Checks the books, that nothing is doubled, and that each of `promised` is there as it was acknowledged. */
  async check(store, { promised = this.acknowledged, ...options } = {}) {
    const orders = await checkBooks(store, options);
    const byReference = new Map(orders.map((order) => [order.reference, order]));
    assert.equal(byReference.size, orders.length, 'no attempt made two orders');
    for (const { key, order, paid } of promised) {
      const stored = byReference.get(key);
      assert.deepEqual(
        [stored?.number, stored?.totalCents],
        [order.number, order.totalCents],
        `${key} is there`,
      );
      if (paid) assert.equal(stored.paymentStatus, 'paid');
    }
    return orders;
  }
}
