import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../testing/buyers.js';
import { onHand } from '../testing/files.js';
import { startReleasedServer } from '../testing/released.js';

test('a store that version 1 wrote opens whole', async (t) => {
  const { api, store, url } = await startReleasedServer(t);
  const signIn = async (email) =>
    api.as((await api.post('/auth/login', { email, password: PASSWORD })).body.token);
  const ordersOf = async (buyer) =>
    (await buyer.get('/orders')).body.items.map(
      (order) => `${order.number} ${order.status} ${order.totalCents}`,
    );

  const trade = await signIn('trade@example.com');
  const me = (await trade.get('/me')).body;
  assert.deepEqual([me.tradingStatus, me.addresses[0].label], ['verified', 'Yard']);
  assert.equal((await trade.get('/cart')).body.lines[0].qty, 2);
  assert.deepEqual(await ordersOf(trade), [
    'W1000005 placed 5978',
    'W1000004 processing 6897',
    'W1000003 ready_for_pickup 6897',
    'W1000002 dispatched 5978',
    'W1000001 collected 6897',
  ]);
  assert.deepEqual(await ordersOf(await signIn('cash@example.com')), [
    'W1000011 placed 5978',
    'W1000010 cancelled 5978',
    'W1000008 cancelled 5978',
    'W1000007 placed 5978',
    'W1000006 processing 5978',
  ]);

  const { lines, statusHistory } = (await trade.get('/orders/1')).body;
  assert.deepEqual([lines[0].sku, lines[0].qty], ['GLV-M', 3]);
  assert.deepEqual(
    statusHistory.map(({ status }) => status),
    ['placed', 'processing', 'ready_for_pickup', 'collected'],
  );
  assert.equal((await fetch(url + lines[0].imageUrl)).status, 200);
  assert.equal((await onHand(store))['GLV-M@HBY'], 1247);
});
