import assert from 'node:assert/strict';
import { test } from 'node:test';
import { orderRequest, submitCard } from '../testing/buyers.js';
import { eventually } from '../testing/waiting.js';
import { checkBooks } from './books.js';
import { Crew } from './crew.js';
import { shopOnDisk, withProcessorThat } from './shop.js';

test('SIGTERM lets a payment in flight finish, then exits cleanly', async (t) => {
  const shop = await shopOnDisk(t);
  const server = await shop.serve(withProcessorThat('waits for SIGTERM'));
  const { body } = await server.order(
    shop.byCard[0],
    orderRequest([[shop.variants[0], 1]], { paymentMethod: 'card' }),
  );

  const paying = submitCard(server.url, body.paymentSession);
  await server.prints(/Charging/);
  const { code, output } = await server.signal('SIGTERM');

  assert.equal((await paying).status, 200);
  assert.equal(code, 0, output);
  assert.deepEqual(
    (await shop.look(checkBooks)).map((order) => order.paymentStatus),
    ['paid'],
  );
});

test('SIGTERM during a stream of orders answers every order that it makes', async (t) => {
  const shop = await shopOnDisk(t);
  const crew = new Crew(shop);
  const server = await shop.serve();
  const working = crew.work(server);
  await eventually('orders are flowing', () => crew.acknowledged.length >= 40);
  const { code, output } = await server.signal('SIGTERM');
  await working;

  assert.equal(code, 0, output);
  assert.doesNotMatch(output, /failed/);
  const orders = await shop.look((store) => crew.check(store));
  assert.equal(orders.length, crew.acknowledged.length);
});
