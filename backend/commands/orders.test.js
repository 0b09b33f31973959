import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { submitCard } from '../testing/buyers.js';
import { fails, succeeds } from '../testing/commands.js';
import { openShop, rowsOf } from '../testing/shop.js';
import { freshEnvironment } from '../testing/store.js';
import { systemClock } from '../core/time.js';
import { eventually } from '../testing/waiting.js';

test('a warehouse system with no card settings supplies short and dispatches, and the server refunds', async (t) => {
  const { store, url, item, place, reread, available, ...shop } = await openShop(t, { clock: systemClock });
  const env = { ...shop.env, CARD_PROCESSOR: '' };
  const { order, paymentSession } = await place(5, { paymentMethod: 'card' });
  await submitCard(url, paymentSession);
  const run = (verb, ...args) => succeeds(env, 'order', verb, order.number.toLowerCase(), ...args);

  assert.equal(await run('move', 'processing'), `${order.number} is now processing.\n`);
  assert.match(await run('supply', item.sku, '4', '--restock'), /4 of the 5 .* \$11.50 less/);
  assert.deepEqual(await available(), [6, 10]);
  await run('supply', item.sku.toLowerCase(), '3', '--note', 'One was damaged');
  assert.deepEqual(await available(), [0, 10]);
  await run('move', 'dispatched', '--carrier', 'NZ Post', '--tracking', 'AB123NZ', '--note', 'Two boxes');

  await eventually('both refunds are sent', async () => (await reread(order)).refundedCents === 2300);
  const { tracking, statusHistory, shortSupplies } = await reread(order);
  assert.deepEqual([tracking.carrier, tracking.number], ['NZ Post', 'AB123NZ']);
  assert.deepEqual([shortSupplies[1].note, statusHistory[2].note], ['One was damaged', 'Two boxes']);
  assert.deepEqual(
    (await rowsOf(store, 'changes')).map(({ by }) => by),
    Array(4).fill('command line'),
  );
});

test('a refused order command says why and changes nothing', async (t) => {
  const { env, item, place, reread } = await openShop(t);
  const { order } = await place(5);
  const refusals = [
    [['move', 'W9999999', 'processing'], /no order W9999999/],
    [['move', order.number, 'shipped'], /statuses: processing, ready_for_pickup/],
    [['move', order.number, 'processing', '--tracking', '1'], /only when marking an order dispatched/],
    [['supply', order.number, item.sku, '2'], /only while it is processing/],
  ];
  for (const [args, message] of refusals) await fails(env, ['order', ...args], message);
  assert.deepEqual(await reread(order), order);

  await succeeds(env, 'order', 'move', order.number, 'cancelled', '--note', 'Discontinued');
  assert.equal((await reread(order)).cancelReason, 'Discontinued');
});

test('a program may cancel with no note, but only a note unpacks an order', async (t) => {
  const { env, centre, place, move, reread, available } = await openShop(t);
  const { order } = await place(5, { centre });
  const moveTo = (...args) => ['order', 'move', order.number, ...args];
  await move(order, 'processing', 'ready_for_pickup');

  await fails(env, moveTo('processing'), /why the order is being unpacked/);
  await succeeds(env, ...moveTo('processing', '--note', 'Not collected'));
  await succeeds(env, ...moveTo('cancelled'));
  const { status, cancelReason } = await reread(order);
  assert.deepEqual([status, cancelReason, await available()], ['cancelled', null, [10, 10]]);
});

test('a card module that keeps a timer does not keep the command running, and no other command loads one', async (t) => {
  const { place, ...shop } = await openShop(t);
  const { order } = await place();
  const env = { ...shop.env, CARD_PROCESSOR: join(shop.env.DATA_DIR, 'bank.mjs') };
  await succeeds(env, 'export', 'orders');

  const module = 'export default (given) => (setInterval(() => {}, 1000), given.createTestProcessor());';
  await writeFile(env.CARD_PROCESSOR, module);
  await succeeds(env, 'order', 'move', order.number, 'processing');
  await fails(env, ['order', 'move', order.number, 'processing'], /It is "Processing"/);
});

test('where there is no store, the order command makes none', async (t) => {
  const { env, remove } = await freshEnvironment();
  t.after(remove);
  await fails(env, ['order', 'move', 'W1000001', 'processing'], /There is no store at/);
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});
