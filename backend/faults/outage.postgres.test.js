// These stop and start PostgreSQL, so each has one of its own.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '../../scripts/support/postgres.js';
import { orderRequest } from '../testing/buyers.js';
import { eventually, atOnce } from '../testing/waiting.js';
import { Crew } from './crew.js';
import { shopOnDisk } from './shop.js';

// The app gives up after this long, so a later 503 would be of no use to it.
const APP_TIMEOUT_MS = 15_000;

async function shopOnOwnPostgres(t) {
  const postgres = await startPostgres();
  const opening = shopOnDisk(t, { env: { DATABASE_URL: postgres.url } });
  // After the shop's own clean-up, which ends the servers.
  return { postgres, shop: await opening.finally(() => t.after(postgres.remove)) };
}

async function assertUnavailable(shop, server) {
  const [buyer] = shop.onAccount;
  const asking = Promise.all([
    ...['/health', '/products', '/centres', '/me'].map((path) => server.api.as(buyer.token).get(path)),
    server.order(buyer, orderRequest([[shop.variants[0], 1]])),
  ]);
  const replies = await Promise.race([asking, sleep(APP_TIMEOUT_MS, null, { ref: false })]);
  assert.ok(replies, 'the server answers before the app would give up');
  for (const { status, body } of replies) {
    assert.deepEqual([status, body.code], [503, 'unavailable']);
    assert.doesNotMatch(body.message, /postgres|127\.0\.0\.1|ECONN/i);
  }
}

/** Breaks the database under two busy servers, mends it, and checks that trade goes on with nothing lost. */
async function tradeThroughOutage(shop, servers, { fail, mend }) {
  const crew = new Crew(shop);
  const working = crew.work(servers[0]);
  await eventually('orders are flowing', () => crew.acknowledged.length >= 30);
  await fail();
  await Promise.all(servers.map((server) => assertUnavailable(shop, server)));
  await working;

  await mend();
  for (const server of servers) {
    const target = crew.acknowledged.length + 20;
    await eventually('the server takes orders again', async () => {
      await crew.work(server, () => crew.acknowledged.length < target);
      return crew.acknowledged.length >= target && crew.attempts.every((attempt) => attempt.finished);
    });
    assert.equal((await server.api.get('/health')).status, 200);
  }
  assert.equal((await shop.look((store) => crew.check(store))).length, crew.attempts.length);
}

for (const [mode, event] of Object.entries({ fast: 'is shut down', immediate: 'crashes' })) {
  test(`when PostgreSQL ${event}, requests get a 503, and both servers recover by themselves`, async (t) => {
    const { postgres, shop } = await shopOnOwnPostgres(t);
    await tradeThroughOutage(shop, await atOnce(2, () => shop.serve()), {
      fail: () => postgres.stop(mode),
      mend: postgres.start,
    });
  });
}

/** Stands between the servers and PostgreSQL. While `silent`, it passes nothing on and closes nothing. */
async function startRelay(t, databaseUrl) {
  const sockets = new Set();
  const relay = { silent: false, hangUp: () => sockets.forEach((socket) => socket.destroy()) };
  const listener = createServer((near) => {
    const far = connect(new URL(databaseUrl).port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => relay.silent || to.write(bytes));
      from.on('close', () => relay.silent || to.destroy());
      from.on('error', () => {});
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  t.after(() => (relay.hangUp(), listener.close()));
  return Object.assign(relay, {
    url: Object.assign(new URL(databaseUrl), { port: listener.address().port }).href,
  });
}

test('when the network to PostgreSQL goes silent, requests get a 503 rather than hang', async (t) => {
  const { postgres, shop } = await shopOnOwnPostgres(t);
  const relay = await startRelay(t, postgres.url);
  await tradeThroughOutage(shop, await atOnce(2, () => shop.serve({ DATABASE_URL: relay.url })), {
    fail: () => (relay.silent = true),
    mend() {
      relay.hangUp();
      relay.silent = false;
    },
  });
});
