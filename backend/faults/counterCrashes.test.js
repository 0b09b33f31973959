import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { unsentRefunds } from '../payments/refunds.js';
import { signedInStaff } from '../testing/office.js';
import { eventually } from '../testing/waiting.js';
import { checkBooks } from './books.js';
import { Counter } from './counter.js';
import { Crew } from './crew.js';
import { shopOnDisk } from './shop.js';

const KILLS = 10;
const ORDERS = 60;

test(`kill -9 while staff supply short, unpack and cancel, ${KILLS} times over, makes each change once`, async (t) => {
  const shop = await shopOnDisk(t);
  const crew = new Crew(shop);
  let server = await shop.serve();
  await crew.work(server, () => crew.attempts.length < ORDERS);
  const { cookies } = await shop.look((store) => signedInStaff({ url: server.url, store }));
  const counter = new Counter(
    crew.attempts.map(({ order }) => order),
    cookies,
  );

  for (let round = 0; round < KILLS; round++) {
    const target = Math.max(0, counter.pressesLeft - 10 - round);
    const kill = async () => {
      await eventually('changes are flowing', () => counter.pressesLeft <= target);
      // A different moment within a request each time.
      await sleep(round);
      await server.signal('SIGKILL');
    };
    await Promise.all([counter.work(server), kill()]);
    await shop.look(async (store) => {
      await checkBooks(store, { money: false });
      await counter.checkPresses(store);
    });
    server = await shop.serve();
  }

  await counter.work(server);
  assert.equal(counter.pressesLeft, 0);
  await shop.look(async (store) => {
    await eventually('every refund is sent', async () => !(await unsentRefunds(store).executeTakeFirst()));
    await counter.checkPresses(store);
    counter.checkFinished(await checkBooks(store));
  });
});
