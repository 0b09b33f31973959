import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, orderRequest } from '../testing/buyers.js';
import { signedInStaff } from '../testing/office.js';
import { startReleasedServer } from '../testing/released.js';

test("an upgraded store's variant at $0 is kept from buyers and listed for staff", async (t) => {
  const shop = await startReleasedServer(t);
  const free = await shop.store.db
    .selectFrom('variants')
    .selectAll()
    .where('sku', '=', 'FREE')
    .executeTakeFirstOrThrow();
  assert.deepEqual([free.priceCents, free.active], [0, 1]);

  assert.equal((await shop.api.get(`/variants?ids=${free.id}`)).body.items[0].active, false);
  const buyer = await addBuyer(shop, { creditLimitCents: 100_000 });
  const { status, body } = await buyer.order(orderRequest([[free, 1]]));
  assert.equal(status, 409);
  assert.match(JSON.stringify(body), /"reason":"inactive"/);

  const office = await signedInStaff(shop, 'pricing@example.com');
  assert.match((await office.get('/products?unpriced=yes')).text, /At \$0: FREE/);
});
