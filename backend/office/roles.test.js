import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WAREHOUSE } from '../stock/locations.js';
import { fails, succeeds } from '../testing/commands.js';
import { everything, onHand } from '../testing/files.js';
import { buttons, listed, officeClient, signedInStaff, startOffice } from '../testing/office.js';
import { fullOffice, isPublic, withIds } from '../testing/officeRoutes.js';
import { startReleasedServer } from '../testing/released.js';
import { resetStaff } from './staff.js';

// Adding a route to this list is the only way to let a branch reach it.
const OPEN_TO_BRANCHES = [
  'GET ',
  'GET /',
  'GET /*',
  'POST /sign-out',
  'GET /orders',
  'GET /orders/refresh',
  'GET /orders/:id',
  'GET /orders/:id/receipt',
  'POST /orders/:id/status',
  'POST /orders/:id/decline-cancellation',
  'POST /orders/:id/supply',
  'POST /orders/:id/tracking',
  'GET /products',
  'GET /products/:id',
  'GET /stock',
  'GET /stock/:id',
  'POST /stock/:id',
];

const atWarehouse = (shop) => signedInStaff(shop, 'dock@example.com', { id: WAREHOUSE, name: 'Warehouse' });
const atHornby = (shop) => signedInStaff(shop, 'hornby@example.com', shop.centres.HBY);

const call = (office, { method, path }, fields) =>
  office.send(withIds(path), method === 'POST' ? office.formOptions(fields) : {});

test('every route is for administrators unless it is listed for branches', async (t) => {
  const shop = await fullOffice(t);
  const branch = await atWarehouse(shop);
  const routes = shop.routes.filter(({ path }) => !isPublic(path) && path !== '/sign-out');
  const before = await everything(shop.store);

  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    assert.equal((await call(branch, route)).status !== 403, OPEN_TO_BRANCHES.includes(name), name);
  }
  assert.deepEqual(await everything(shop.store), before);
  for (const route of routes) assert.notEqual((await call(shop.office, route)).status, 403, route.path);
  assert.match((await branch.post('/sign-out')).text, /You are signed out/);
});

test("a branch can neither see nor change another location's order", async (t) => {
  const shop = await fullOffice(t);
  const branch = await atHornby(shop);
  const before = await everything(shop.store);
  for (const route of shop.routes.filter(({ path }) => path.startsWith('/orders/:id'))) {
    const { status, text } = await call(branch, route, { status: 'processing' });
    assert.equal(status, 403, route.path);
    assert.doesNotMatch(text, /W1000001|Test Buyer/);
  }
  for (const query of ['', 'centre=0', 'centre=all&status=all', 'q=W1000001', 'q=buyer']) {
    for (const path of ['/orders', '/orders/refresh'])
      assert.deepEqual(listed(await branch.get(`${path}?${query}`)), [], query);
  }
  assert.deepEqual(await everything(shop.store), before);
});

test('a branch works its own order, and is offered nothing that it would be refused', async (t) => {
  const shop = await fullOffice(t);
  const branch = await atWarehouse(shop);
  const started = await branch.press(await branch.get('/orders/1'), 'Start processing');
  assert.match(started.text, /W1000001 is now processing/);
  assert.doesNotMatch(started.text, /Mark as settled/);
  await shop.office.post('/orders/1/settle');
  const cancelled = await branch.post('/orders/1/status', { status: 'cancelled', note: 'None left' });
  assert.match(cancelled.text, /is now cancelled/);
  assert.doesNotMatch(cancelled.text, /Mark the credit done/);
  assert.doesNotMatch((await branch.get('/orders?status=credits')).text, /Credits to raise/);
  assert.match((await shop.office.get('/orders')).text, /Credits to raise/);

  const product = await branch.get('/products/1');
  assert.match(product.text, /Tōtara.*GLV-M Size: M \$19\.99/);
  assert.deepEqual(buttons(product), []);
  const paths = new Set(['/orders?status=all']);
  for (const path of paths) {
    const { status, html } = await branch.get(path);
    assert.equal(status, 200, path);
    for (const [, link] of html.matchAll(/<a [^>]*href="\/office([^"]*)"/g)) paths.add(link);
  }
  assert.ok(['/orders/1', '/products/1', '/stock/1'].every((path) => paths.has(path)));
});

test("a branch counts its own stock, and no other location's", async (t) => {
  const shop = await startOffice(t);
  const branch = await atHornby(shop);
  const page = await branch.get('/stock/1');
  assert.doesNotMatch(page.text, /Warehouse|Taupō/);
  const here = `at${shop.centres.HBY.id}`;
  assert.equal((await branch.press(page, 'Save stock', { [here]: '8', at0: '1' })).status, 403);
  assert.match((await branch.press(page, 'Save stock', { [here]: '7' })).text, /Stock saved/);
  const stock = await onHand(shop.store);
  assert.deepEqual([stock['GLV-M@HBY'], stock['GLV-M@warehouse']], [7, 10]);
  await shop.order({ centre: shop.centres.HBY });
  await shop.order();
  assert.match((await branch.get('/stock')).text, /On hand Held by orders Available.*Size: M 7 3 4/);
});

test('"staff add --centre" makes a branch sign-in, and refuses a place that it does not know', async (t) => {
  const { env, url, office } = await startOffice(t);
  for (const [centre, name] of Object.entries({ hby: 'Hornby', warehouse: 'Warehouse' })) {
    const email = `${centre}@example.com`;
    const [password] = /(\w{5}-){3}\w{5}/.exec(
      await succeeds(env, 'staff', 'add', email, '--centre', centre),
    );
    const branch = officeClient(url);
    assert.ok((await branch.signIn(email, password)).text.includes(`${email} · ${name}`));
    assert.equal((await branch.get('/accounts')).status, 403);
  }
  for (const centre of ['XYZ', ''])
    await fails(env, ['staff', 'add', 'lost@example.com', '--centre', centre], /warehouse, HBY, TUO/);
  assert.doesNotMatch((await office.get('/staff')).text, /lost@/);
});

test("a released store's sign-ins become administrators, who can reply to its enquiries", async (t) => {
  const { url, store } = await startReleasedServer(t);
  const office = officeClient(url);
  await office.signIn('staff@example.com', await resetStaff(store, 'staff@example.com'));
  assert.match((await office.get('/staff')).text, /staff@example.com Administrator/);
  assert.match((await office.post('/enquiries/1/reply', { message: 'Yes.' })).text, /Reply sent/);
});
