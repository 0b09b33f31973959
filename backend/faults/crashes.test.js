import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { orderRequest, submitCard } from '../testing/buyers.js';
import { rowsOf } from '../testing/shop.js';
import { eventually } from '../testing/waiting.js';
import { checkBooks } from './books.js';
import { Crew } from './crew.js';
import { shopOnDisk, withProcessorThat } from './shop.js';

const KILLS = 20;

test(`kill -9 during a stream of orders, ${KILLS} times over, loses and doubles nothing`, async (t) => {
  const shop = await shopOnDisk(t);
  const crew = new Crew(shop);

  for (let round = 0; round < KILLS; round++) {
    const server = await shop.serve();
    const target = crew.acknowledged.length + 8 + round;
    const kill = async () => {
      await eventually('orders are flowing', () => crew.acknowledged.length >= target);
      // A different moment within a request each time.
      await sleep(round % 7);
      await server.signal('SIGKILL');
    };
    await Promise.all([crew.work(server), kill()]);
    // Before anything is resent, so that a retry cannot hide a lost order.
    await shop.look((store) => crew.check(store, { money: false }));
  }

  await crew.finish(await shop.serve());
  const orders = await shop.look((store) => crew.check(store));
  assert.equal(orders.length, crew.attempts.length);
  assert.ok(crew.attempts.some((attempt) => attempt.paid));
});

describe('a kill in the middle of a card payment', () => {
  async function crashWhilePaying(t, fault) {
    const shop = await shopOnDisk(t);
    const [buyer] = shop.byCard;
    const doomed = await shop.serve(withProcessorThat(fault));
    const { body } = await doomed.order(
      buyer,
      orderRequest([[shop.variants[0], 2]], { paymentMethod: 'card' }),
    );
    await assert.rejects(submitCard(doomed.url, body.paymentSession));
    assert.equal((await doomed.ended).signal, 'SIGKILL');
    return {
      shop,
      session: body.paymentSession,
      read: async (server) => (await server.api.as(buyer.token).get(`/orders/${body.order.id}`)).body,
      ledger: async () =>
        (await shop.look((store) => rowsOf(store, 'testProcessorLedger'))).map(({ outcome }) => outcome),
    };
  }

  test('after the charge: the order is found to be paid, and paying again takes nothing', async (t) => {
    const { shop, session, read, ledger } = await crashWhilePaying(t, 'dies after charging');
    assert.deepEqual(await ledger(), ['paid']);
    assert.equal((await shop.look((store) => rowsOf(store, 'orders')))[0].paymentStatus, 'pending');

    const server = await shop.serve();
    await eventually('the order is paid', async () => (await read(server)).paymentStatus === 'paid');
    await submitCard(server.url, session);
    assert.deepEqual(await ledger(), ['paid']);
    await shop.look(checkBooks);
  });

  test('after the charge, with the server down until the order expires: the money goes back', async (t) => {
    const { shop, read, ledger } = await crashWhilePaying(t, 'dies after charging');
    await shop.look(({ db }) => db.updateTable('orders').set({ paymentExpiresAt: Date.now() }).execute());

    const server = await shop.serve();
    await eventually('the order is refunded', async () => (await read(server)).refundedAt);
    assert.equal((await read(server)).status, 'cancelled');
    assert.deepEqual(await ledger(), ['refunded']);
    await shop.look(checkBooks);
  });

  test('before the charge: nothing is taken, and Retry pays once', async (t) => {
    const { shop, session, read, ledger } = await crashWhilePaying(t, 'dies before charging');
    const server = await shop.serve();
    assert.equal((await read(server)).paymentStatus, 'pending');
    assert.deepEqual(await ledger(), []);

    await Promise.all([submitCard(server.url, session), submitCard(server.url, session)]);
    assert.equal((await read(server)).paymentStatus, 'paid');
    assert.deepEqual(await ledger(), ['paid']);
    await shop.look(checkBooks);
  });
});
