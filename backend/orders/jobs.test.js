import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer } from '../testing/buyers.js';
import { assertInvalid, openShop } from '../testing/shop.js';

/** Each job as `[reference, orders, totalCents]`, having checked that it opens exactly the orders that it adds up. */
async function jobsOf(buyer, dates = {}) {
  const { items } = (await buyer.get(`/orders/jobs?${new URLSearchParams(dates)}`)).body;
  for (const job of items) {
    const { body } = await buyer.get(
      `/orders?${new URLSearchParams({ ...dates, job: job.reference ?? '' })}`,
    );
    const totalCents = body.items.reduce((sum, order) => sum + order.totalCents, 0);
    assert.deepEqual([body.total, totalCents], [job.orders, job.totalCents]);
  }
  return items.map(Object.values);
}

test("jobs add up the buyer's own live orders, without regard to case or outer spaces", async (t) => {
  const shop = await openShop(t);
  const { buyer, centre } = shop;
  for (const reference of ['ōtaki 1-2', ' ŌTAKI 1-2 ', 'Ōtaki 12', null])
    await shop.place(1, { centre, reference });
  await shop.move((await shop.place(1, { reference: 'Ōtaki 12' })).order, 'cancelled');
  await shop.place(1, { reference: 'Ōtaki 12', paymentMethod: 'card' });
  const colleague = await addBuyer(shop, { tradingAccountNo: buyer.tradingAccountNo, creditLimitCents: 1e6 });
  await shop.place(1, { reference: 'Ōtaki 12' }, colleague);

  assert.deepEqual(await jobsOf(buyer), [
    ['ŌTAKI 1-2', 2, 2300],
    ['Ōtaki 12', 1, 1150],
    [null, 1, 1150],
  ]);
  assert.equal((await buyer.get('/orders?job=Another')).body.total, 0);
});

test('the dates are NZ days, both included', async (t) => {
  const shop = await openShop(t);
  const times = [
    '03-31T23:59:59+13:00',
    '04-01T00:00:00+13:00',
    '04-30T23:59:59+12:00',
    '05-01T00:00:00+12:00',
  ];
  for (const [at, time] of times.entries()) {
    shop.clock.set(`2027-${time}`);
    await shop.place(1, { reference: `Job ${at}` });
  }
  const references = async (dates) => (await jobsOf(shop.buyer, dates)).map(([reference]) => reference);
  assert.deepEqual(await references({ from: '2027-04-01', to: '2027-04-30' }), ['Job 1', 'Job 2']);
  assert.deepEqual(await references({ to: '2027-03-31' }), ['Job 0']);
  assert.deepEqual(await references({ from: '2027-05-01' }), ['Job 3']);
  assertInvalid(await shop.buyer.get('/orders/jobs?from=2027-02-30'), 'from');
});
