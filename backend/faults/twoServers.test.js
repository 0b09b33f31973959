// Two server processes on one database. Each race sends half of its requests to each.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { orderTotals } from '#rules/money';
import { moveOrder } from '../orders/status.js';
import { recordCounts } from '../stock/counts.js';
import { WAREHOUSE } from '../stock/locations.js';
import { addBuyer, orderRequest, submitCard } from '../testing/buyers.js';
import { addVariant } from '../testing/fixtures.js';
import { shownValues, signedInStaff } from '../testing/office.js';
import { runCommand, serveWith } from '../testing/processes.js';
import { rowsOf } from '../testing/shop.js';
import { freshEnvironment } from '../testing/store.js';
import { eventually, atOnce } from '../testing/waiting.js';
import { checkBooks, tally } from './books.js';
import { shopOnDisk, wellStocked } from './shop.js';

const outcomes = (replies) => tally(replies.map(({ status, body }) => [body.code ?? status, 1]));

async function fill(server) {
  const shop = await wellStocked(server);
  const { totalCents } = orderTotals([{ qty: 1, unitCents: shop.variants[0].priceCents }], 'courier');
  return {
    ...shop,
    scarce: await addVariant(server.store, { warehouse: 10 }),
    crowd: await atOnce(50, () => addBuyer(server, { creditLimitCents: 10 ** 9 })),
    colleagues: await atOnce(8, () =>
      addBuyer(server, { tradingAccountNo: 'TIGHT', creditLimitCents: 3 * totalCents }),
    ),
  };
}

test('two servers on one database', async (t) => {
  const shop = await shopOnDisk(t, { fill });
  const servers = await atOnce(2, () => shop.serve());
  const either = (index) => servers[index % 2];
  const oneItem = (details) => orderRequest([[shop.variants[0], 1]], details);

  await t.test('50 buyers racing for 10 units get exactly 10', async () => {
    const replies = await atOnce(50, (n) => either(n).order(shop.crowd[n], orderRequest([[shop.scarce, 1]])));
    assert.deepEqual(outcomes(replies), { 201: 10, lines_changed: 40 });
  });

  await t.test('colleagues racing for credit that covers three orders get three', async () => {
    const replies = await atOnce(8, (n) => either(n).order(shop.colleagues[n], oneItem()));
    assert.deepEqual(outcomes(replies), { 201: 3, credit_exceeded: 5 });
  });

  await t.test('one key sent to both at once makes one order', async () => {
    const replies = await atOnce(12, (n) => either(n).order(shop.onAccount[0], oneItem(), 'the-same-key'));
    assert.deepEqual(outcomes(replies), { 201: 12 });
    assert.equal(new Set(replies.map(({ body }) => body.order.id)).size, 1);
  });

  await t.test(
    'one buyer gets one unpaid card order, and one card form sent to both makes one charge',
    async () => {
      const replies = await atOnce(6, (n) =>
        either(n).order(shop.byCard[0], oneItem({ paymentMethod: 'card' })),
      );
      assert.deepEqual(outcomes(replies), { 201: 1, payment_pending: 5 });
      const { paymentSession } = replies.find(({ status }) => status === 201).body;
      await atOnce(8, (n) => submitCard(either(n).url, paymentSession));
      const ledger = await shop.look((store) => rowsOf(store, 'testProcessorLedger'));
      assert.deepEqual(
        ledger.map(({ outcome }) => outcome),
        ['paid'],
      );
    },
  );

  await t.test('a payment racing its own cancellation is either kept or not taken', async () => {
    await atOnce(20, async (n) => {
      const buyer = shop.crowd[n];
      const { order, paymentSession } = (await either(n).order(buyer, oneItem({ paymentMethod: 'card' })))
        .body;
      const cancelling = either(n + 1)
        .api.as(buyer.token)
        .post(`/orders/${order.id}/cancel-request`, {});
      const replies = await Promise.all([submitCard(either(n).url, paymentSession), cancelling]);
      assert.deepEqual(
        replies.map(({ status }) => status),
        [200, 200],
      );
    });
    await shop.look(checkBooks);
  });

  await t.test('carts in opposite orders, cancellations and stock counts never deadlock', async () => {
    const forwards = shop.variants.map((variant) => [variant, 1]);
    const counts = shop.variants
      .toReversed()
      .map(({ id, productId }) => ({ variantId: id, productId, locationId: WAREHOUSE, qty: 5000 }));
    await shop.look((store) =>
      atOnce(16, async (n) => {
        for (let round = 0; round < 5; round++) {
          const { status, body } = await either(n).order(
            shop.crowd[n],
            orderRequest(n % 4 < 2 ? forwards : forwards.toReversed()),
          );
          assert.equal(status, 201, JSON.stringify(body));
          if (n % 3 === 0) await moveOrder(store, Number(body.order.id), 'cancelled', 'staff');
          if (n % 5 === 0) await recordCounts(store, counts);
        }
      }),
    );
  });

  await t.test('a product edited in the back office of one is seen by the other', async () => {
    const path = `/products/${shop.scarce.productId}`;
    const name = async () => (await servers[1].api.get(path)).body.name;
    assert.equal(await name(), 'Rigger Glove');
    const office = await shop.look((store) => signedInStaff({ url: servers[0].url, store }));
    await office.post(path, { ...shownValues(await office.get(path)), name: 'Drover Glove' });
    await eventually('the other server shows it', async () => (await name()) === 'Drover Glove');
    assert.equal((await servers[1].api.get('/products?q=drover')).body.total, 1);
  });

  await t.test('an imported catalogue change is seen by both, and the old price is refused', async () => {
    const [variant] = shop.variants;
    const found = async (server) => (await server.api.get('/products?q=stockman')).body.items;
    for (const server of servers) assert.deepEqual(await found(server), []);

    const file = join(shop.env.DATA_DIR, 'change.csv');
    await writeFile(file, `sku,name,price\n${variant.sku},Stockman Glove,9.90\n`);
    assert.equal((await runCommand(shop.env, 'import', 'catalogue', file)).code, 0);

    for (const server of servers) {
      const { body } = await server.order(shop.onAccount[0], oneItem());
      assert.deepEqual(
        body.changedLines.map(({ reason, unitCents }) => [reason, unitCents]),
        [['price', 990]],
      );
      await eventually('the change is listed', async () => (await found(server))[0]?.fromPriceCents === 990);
    }
  });

  await t.test('signing out through one ends the session on the other', async () => {
    const [here, there] = servers.map(({ api }) => api.as(shop.onAccount[1].token));
    assert.equal((await there.get('/me')).status, 200);
    await here.post('/auth/logout', {});
    assert.equal((await there.get('/me')).status, 401);
  });

  await shop.look(checkBooks);
  for (const server of servers) assert.doesNotMatch(server.output(), /failed/);
});

test('servers that start together on an empty database all come up', async (t) => {
  const { env, remove } = await freshEnvironment();
  const starts = await Promise.allSettled([serveWith(env), serveWith(env), serveWith(env)]);
  t.after(() => Promise.all(starts.map(({ value }) => value?.signal('SIGKILL'))).then(remove));
  assert.deepEqual(
    starts.map(({ reason }) => reason),
    [undefined, undefined, undefined],
  );
});
