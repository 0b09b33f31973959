import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { addBuyer, orderRequest, PASSWORD } from '../testing/buyers.js';
import { succeeds } from '../testing/commands.js';
import { emptyTarget, EMBEDDED, filesIn, MOVE, releasedSource } from '../testing/moving.js';
import { listed, officeClient, signedInStaff } from '../testing/office.js';
import { startTestServer } from '../testing/server.js';
import { openShop, rowsOf } from '../testing/shop.js';
import { freshEnvironment, openTestStore } from '../testing/store.js';

/** Stops a server on SQLite, moves its store and serves that. */
async function moveAndServe(t, old) {
  await old.close();
  const { env, remove } = await freshEnvironment();
  try {
    const output = await succeeds({ ...env, DATA_DIR: old.env.DATA_DIR }, MOVE);
    return { ...(await startTestServer(t, { env })), output };
  } finally {
    // After the server's own clean-up.
    t.after(remove);
  }
}

const signIn = async ({ api }, email) =>
  api.as((await api.post('/auth/login', { email, password: PASSWORD })).body.token);

const inAnyOrder = async (store, table) =>
  (await rowsOf(store, table)).map((row) => JSON.stringify(row)).sort();

test('buyers and staff carry on where they were', async (t) => {
  const shop = await openShop(t, { env: EMBEDDED });
  const request = orderRequest([[shop.item, 2]], { reference: 'Ōtaki depot' });
  const { order } = (await shop.buyer.order(request, 'key-from-before-the-move')).body;
  const { cookies } = await signedInStaff(shop);

  const moved = await moveAndServe(t, shop);
  assert.match(moved.output, /Copying orders: 1 of 1 row\n[^]*Checking orders: 1 of 1 row\n/);
  assert.match(moved.output, /Moved 1 product, 0 pictures, 1 buyer, 1 order to postgres/);

  const buyer = moved.api.as(shop.buyer.token);
  const place = async (key) => (await buyer.post('/orders', request, { 'idempotency-key': key })).body.order;
  assert.deepEqual(await place('key-from-before-the-move'), order);
  assert.equal((await place('key-from-after-the-move')).number, 'W1000002');
  assert.equal((await (await signIn(moved, shop.buyer.email)).get('/orders')).body.total, 2);

  const office = officeClient(moved.url);
  for (const cookie of cookies) office.cookies.set(...cookie);
  assert.deepEqual(new Set(listed(await office.get('/orders?q=otaki'))), new Set(['W1000001', 'W1000002']));
});

test("a deleted buyer's id and the order numbers that a restore skipped are not used again", async (t) => {
  const shop = await openShop(t, { env: EMBEDDED });
  await shop.place();
  const leaver = await addBuyer(shop);
  await shop.store.db.deleteFrom('users').where('id', '=', leaver.id).execute();
  await shop.close();
  const backup = join(shop.env.DATA_DIR, 'monday');
  await succeeds(shop.env, 'backup', backup);
  assert.match(await succeeds(shop.env, 'restore', backup), /next order is W1010002/);

  const moved = await moveAndServe(t, shop);
  const newcomer = await addBuyer(moved, { creditLimitCents: 100_000 });
  assert.equal(newcomer.id, leaver.id + 1);
  assert.equal((await newcomer.order(orderRequest([[shop.item, 1]]))).body.order.number, 'W1010002');
});

test('a released store is left as it was, and its copy is what upgrading it would have made', async (t) => {
  const source = await releasedSource(t);
  const before = await filesIn(source);
  const env = await emptyTarget(t, source);
  await succeeds(env, MOVE);
  assert.deepEqual(await filesIn(source), before);

  const [upgraded, moved] = [await openTestStore(t, { env: source }), await openTestStore(t, { env })];
  const tables = (await moved.db.introspection.getTables()).filter(({ name }) => name !== 'orderSearch');
  for (const { name } of tables) {
    assert.deepEqual(await inAnyOrder(moved, name), await inAnyOrder(upgraded, name), name);
  }
  assert.equal((await rowsOf(moved, 'orderSearch')).length, 11);
});

test('any text, number and picture arrives as it was, in however many batches', async (t) => {
  const shop = await openShop(t, { env: EMBEDDED });
  const { db } = shop.store;
  const anyText = fc.string({ unit: 'binary' }).filter((text) => !text.includes('\0'));
  const names = ['', 'NULL', '{"a",b}', '\\x00', '\\', "'", ' \t\r\n', ...fc.sample(anyText, { seed: 1 })];
  await db
    .updateTable('centres')
    .set({ lat: -43.1 / 3, lng: 1e-7 })
    .execute();
  // Each category comes before its parent.
  const categories = names.map((name, at) => ({ id: 1000 - at, parentId: at ? 1001 - at : null, name }));
  await db.insertInto('categories').values(categories).execute();
  const pictures = [0, 1, 1_500_000].map((size) => ({
    id: `of-${size}`,
    list: Buffer.from([0, 92, 34]),
    detail: randomBytes(size),
  }));
  await db.insertInto('pictures').values(pictures).execute();
  const read = async ({ store }) => [await inAnyOrder(store, 'categories'), await rowsOf(store, 'centres')];
  const before = await read(shop);

  const moved = await moveAndServe(t, shop);
  assert.deepEqual(await read(moved), before);
  assert.deepEqual(await rowsOf(moved.store, 'pictures'), pictures);
});

test('text that PostgreSQL cannot hold is marked, and the rest of it is kept', async (t) => {
  const shop = await openShop(t, { env: EMBEDDED });
  await shop.store.db
    .updateTable('users')
    .set({ name: 'Hēmi\0Parata', company: sql`cast(x'41ff42' as text)` })
    .execute();

  const moved = await moveAndServe(t, shop);
  assert.match(moved.output, /Replaced NUL.* in users\.name \(id 1\)/);
  const [{ name, company }] = await rowsOf(moved.store, 'users');
  assert.deepEqual([name, company], ['Hēmi\uFFFDParata', 'A\uFFFDB']);
});
