import assert from 'node:assert/strict';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { issueResetCode } from '../accounts/resetCodes.js';
import { rejectTradingAccount } from '../accounts/trading.js';
import { sqliteFile } from '../core/database/index.js';
import { blockBuyer } from '../customers/blocking.js';
import {
  addStaff,
  moveStaff,
  removeStaff,
  resetStaff,
  staffOfSession,
  startSession,
} from '../office/staff.js';
import { moveOrder } from '../orders/status.js';
import { supplyFewer } from '../orders/supply.js';
import { addBuyer, orderRequest, PASSWORD, submitCard } from '../testing/buyers.js';
import { succeeds } from '../testing/commands.js';
import { signedInStaff } from '../testing/office.js';
import { releasedBackup, releasedEnvironment } from '../testing/released.js';
import { startTestServer } from '../testing/server.js';
import { openShop, rowsOf } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';

const EMBEDDED = { DATABASE_URL: '' };
const BY_CARD = { paymentMethod: 'card' };

async function signIn({ api }, email) {
  const { status, body } = await api.post('/auth/login', { email, password: PASSWORD });
  assert.equal(status, 200);
  return api.as(body.token);
}

const ordersListedIn = async (output) =>
  parse(await readFile(output.match(/listed in (.+)/)[1]), { columns: true, bom: true });

/** A shop that can be backed up. `restore` stops it, and gives the command's output and a new server. */
async function restorableShop(t) {
  let server;
  t.after(() => server.close());
  const shop = (server = await openShop(t, { env: EMBEDDED }));
  const { env, buyer, item } = shop;
  const file = join(env.DATA_DIR, 'monday');
  return {
    ...shop,
    backUp: () => succeeds(env, 'backup', file),
    async restore(whileStopped) {
      await server.close();
      await whileStopped?.();
      const output = await succeeds(env, 'restore', file);
      server = await startTestServer(t, { env });
      return { ...server, output };
    },
    async nextNumber() {
      const client = await signIn(server, buyer.email);
      const headers = { 'idempotency-key': crypto.randomUUID() };
      return (await client.post('/orders', orderRequest([[item, 1]]), headers)).body.order.number;
    },
  };
}

test('a restore ends sessions, payment links and password codes', async (t) => {
  const shop = await restorableShop(t);
  const { store, buyer } = shop;
  const staffToken = await startSession(store, 'a@example.com', await addStaff(store, 'a@example.com'));
  const { paymentSession } = await shop.place(1, BY_CARD);
  const code = await issueResetCode(store, buyer.id);
  await shop.backUp();

  const restored = await shop.restore();
  assert.match(restored.output, /No orders or buyers were dropped\.\n$/);
  assert.equal((await restored.api.as(buyer.token).get('/me')).status, 401);
  assert.equal(await staffOfSession(restored.store, staffToken), undefined);
  assert.equal((await fetch(restored.url + paymentSession.url)).status, 404);
  const reset = await restored.api.post('/auth/reset', { email: buyer.email, code, newPassword: PASSWORD });
  assert.equal(reset.status, 422);
});

test('order numbers skip 10,000 past the highest known, and no buyer gets a dropped id', async (t) => {
  const shop = await restorableShop(t);
  await shop.backUp();
  await atOnce(3, () => shop.place());
  const dropped = await addBuyer(shop);

  const restored = await shop.restore();
  assert.match(restored.output, /The next order is W1010004\./);
  assert.equal(await shop.nextNumber(), 'W1010004');
  assert.equal((await addBuyer(restored)).id, dropped.id + 1);
  await shop.restore();
  assert.equal(await shop.nextNumber(), 'W1020005');
});

test("over a store that cannot be read, numbers skip from the backup's, and it says what it cannot know", async (t) => {
  const shop = await restorableShop(t);
  await shop.place();
  await shop.backUp();
  for (const wreck of ['not a database'.repeat(500), '']) {
    const { output } = await shop.restore(() => writeFile(sqliteFile(shop.env.DATA_DIR), wreck));
    assert.match(output, /cannot be read/);
    assert.equal(await shop.nextNumber(), 'W1010002');
  }
});

test('the orders placed, moved, paid or refunded since the backup are written to a private file', async (t) => {
  const shop = await restorableShop(t);
  await shop.place();
  const moved = await shop.place();
  const refunded = await shop.place(1, BY_CARD);
  await submitCard(shop.url, refunded.paymentSession);
  const paid = await shop.place(1, BY_CARD);
  await shop.backUp();

  await shop.move(moved.order, 'processing');
  await shop.move(refunded.order, 'cancelled');
  await submitCard(shop.url, paid.paymentSession);
  const newcomer = await addBuyer(shop);
  await shop.place(3, { reference: '=1+1' });
  await shop.place(2);
  await shop.place(1, BY_CARD, newcomer);

  const { output, store } = await shop.restore();
  assert.match(output, /Dropped 3 orders, 1 buyer\./);
  assert.equal((await rowsOf(store, 'orders')).length, 4);
  const rows = await ordersListedIn(output);
  assert.deepEqual(
    rows.map((row) => [row.number, row.since_backup, row.status, row.qty]),
    [
      ['W1000002', 'moved', 'processing', '1'],
      ['W1000003', 'moved, refunded', 'cancelled', '1'],
      ['W1000004', 'paid', 'placed', '1'],
      ['W1000005', 'placed', 'placed', '3'],
      ['W1000006', 'placed', 'placed', '2'],
      ['W1000007', 'placed', 'placed', '1'],
    ],
  );
  assert.match(rows[2].card_charges, /^paid: \S+$/);
  const { sku, unit_price, contact_email, reference } = rows[3];
  assert.deepEqual(
    [sku, unit_price, contact_email, reference],
    [shop.item.sku, '10.00', shop.buyer.email, "'=1+1"],
  );
  for (const name of await readdir(shop.env.DATA_DIR)) {
    assert.equal((await stat(join(shop.env.DATA_DIR, name))).mode & 0o777, 0o600, name);
  }
});

test('so are a short supply with its refund, an unpacking and a tracking number', async (t) => {
  const shop = await restorableShop(t);
  const short = await shop.place(5, { ...BY_CARD, centre: shop.centre });
  await submitCard(shop.url, short.paymentSession);
  const [repacked, sent] = [await shop.place(1, { centre: shop.centre }), await shop.place()];
  for (const { order } of [short, repacked, sent]) await shop.move(order, 'processing');
  await shop.move(repacked.order, 'ready_for_pickup');
  await shop.backUp();

  const by = 'staff@example.com';
  await supplyFewer(
    shop.store,
    Number(short.order.id),
    { variantId: shop.item.id, qty: 3, note: 'Two torn' },
    by,
  );
  await moveOrder(shop.store, Number(repacked.order.id), 'processing', by, { note: 'Not collected' });
  await shop.move(repacked.order, 'ready_for_pickup');
  await moveOrder(shop.store, Number(sent.order.id), 'dispatched', by, { trackingNumber: 'AB123' });

  const { output } = await shop.restore();
  const rows = await ordersListedIn(output);
  assert.deepEqual(
    rows.map((row) => [
      row.since_backup,
      row.ordered_qty,
      row.qty,
      row.refunded,
      row.notes,
      row.tracking_number,
    ]),
    [
      ['supplied short, refunded', '5', '3', '23.00', 'Two torn', ''],
      ['moved', '1', '1', '0.00', 'Not collected', ''],
      ['moved', '1', '1', '0.00', '', 'AB123'],
    ],
  );
});

test('so are a credit that has been raised, which would otherwise be raised again, and corrected tracking', async (t) => {
  const shop = await restorableShop(t);
  const office = await signedInStaff(shop);
  const [credited, sent] = [(await shop.place()).order, (await shop.place()).order];
  await office.post(`/orders/${credited.id}/settle`);
  await shop.move(credited, 'cancelled');
  await shop.move(sent, 'processing', 'dispatched');
  await shop.backUp();

  await office.post(`/orders/${credited.id}/credit-raised`);
  await office.post(`/orders/${sent.id}/tracking`, { carrier: 'NZ Post', tracking: 'AB124' });

  const rows = await ordersListedIn((await shop.restore()).output);
  assert.deepEqual(
    rows.map((row) => row.since_backup),
    ['credit raised', 'tracking corrected'],
  );
});

test('the sign-ins, verifications and deleted accounts that come back are named', async (t) => {
  const shop = await restorableShop(t);
  const { store } = shop;
  for (const name of ['stays', 'left', 'reset']) await addStaff(store, `${name}@example.com`);
  const [deleted, changed, blocked] = await atOnce(3, () => addBuyer(shop));
  const rejected = await addBuyer(shop, { tradingAccountNo: 'TA-7', creditLimitCents: 100 });
  await shop.backUp();

  await removeStaff(store, 'left@example.com');
  await resetStaff(store, 'reset@example.com');
  await moveStaff(store, 'stays@example.com', shop.centre);
  await deleted.delete('/me', { password: PASSWORD });
  await changed.put('/me/password', { currentPassword: PASSWORD, newPassword: 'a new password' });
  await rejectTradingAccount(store, rejected.id, 'TA-7');
  await blockBuyer(store, blocked.id, 'stays@example.com');

  const { output } = await shop.restore();
  assert.deepEqual(output.split('dropped.\n')[1].trimEnd().split('\n'), [
    'Staff sign-ins that were removed, and are back (use "staff remove"):',
    '  left@example.com',
    'Staff whose earlier password works again (use "staff reset"):',
    '  reset@example.com',
    'Staff who have their earlier role again (use the Staff page):',
    '  stays@example.com',
    'Buyers whose earlier email or password works again:',
    `  ${changed.email}`,
    'Verifications that had ended, and are back:',
    `  ${rejected.email} for TA-7`,
    'Buyers who were blocked, and can order again:',
    `  ${blocked.email}`,
    'Deleted accounts that are back:',
    `  ${deleted.email}`,
  ]);
});

test("the released version's backup restores over the released version's store", async (t) => {
  const { env, remove } = await releasedEnvironment(EMBEDDED);
  const file = join(env.DATA_DIR, 'monday');
  await writeFile(file, await releasedBackup());
  assert.match(await succeeds(env, 'restore', file), /11 orders\.\n.*W1010012[^]*No orders/);
  assert.deepEqual(await readFile(file), await releasedBackup());

  const justBegun = { ...env, DATA_DIR: join(env.DATA_DIR, 'another machine') };
  await succeeds(justBegun, 'staff', 'add', 'staff@example.com');
  assert.doesNotMatch(await succeeds(justBegun, 'restore', file), /trade@/, 'a new store has deleted nobody');

  const server = await startTestServer(t, { env });
  t.after(remove);
  const buyer = await signIn(server, 'trade@example.com');
  assert.equal((await buyer.get('/orders')).body.items.length, 5);
});
