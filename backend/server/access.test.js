import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, ADDRESS } from '../testing/buyers.js';
import { signedInStaff } from '../testing/office.js';
import { assertInvalid, assertRefused, openShop } from '../testing/shop.js';

// Adding a route to this list is the only way to let a stranger reach it.
const OPEN_TO_ALL = [
  'GET /api/health',
  'GET /api/store',
  'GET /api/openapi.json',
  'POST /api/auth/register',
  'POST /api/auth/login',
  'POST /api/auth/reset',
  'GET /api/categories',
  'GET /api/products',
  'GET /api/products/:id',
  'GET /api/variants',
  'POST /api/variants/find',
  'GET /api/centres',
  'GET /media/:file',
  'GET /pay/:token',
  'POST /pay/:token',
  'GET /pay/fonts/:subset',
  'GET /pay/return/:reference',
  'POST /pay/return/:reference',
  'GET /pay/notify/:reference',
  'POST /pay/notify/:reference',
  'GET /office/sign-in',
  'POST /office/sign-in',
  'GET /delete-account',
  'POST /delete-account',
];
const OFFICE_ASSETS = /^GET \/office\/(static|fonts)\//;

test('every route needs the right sign-in unless it is listed as public', async (t) => {
  const shop = await openShop(t);
  const { cookies } = await signedInStaff(shop);
  const asBuyer = { authorization: `Bearer ${shop.buyer.token}` };
  const asStaff = { cookie: [...cookies].map((pair) => pair.join('=')).join('; ') };

  const calls = shop.routes.flatMap(({ method, url }) => [method].flat().map((one) => [one, url]));
  const names = calls.map(([method, url]) => `${method.replace('HEAD', 'GET')} ${url}`);
  for (const name of OPEN_TO_ALL) assert.ok(names.includes(name), `${name} exists`);

  const isOpen = (name) => OPEN_TO_ALL.includes(name) || OFFICE_ASSETS.test(name);
  for (const [method, url] of calls.filter((_, at) => !isOpen(names[at]))) {
    const forStaff = url.startsWith('/office');
    for (const headers of [{}, { authorization: 'Bearer made-up' }, forStaff ? asBuyer : asStaff]) {
      const response = await fetch(shop.url + url.replace(/:\w+/g, '1'), {
        method,
        headers,
        redirect: 'manual',
      });
      await response.arrayBuffer();
      if (forStaff)
        assert.match(response.headers.get('location') ?? '', /^\/office\/sign-in/, `${method} ${url}`);
      else assert.equal(response.status, 401, `${method} ${url}`);
    }
  }
});

test("nobody can read or change another user's records, not even a colleague", async (t) => {
  const shop = await openShop(t);
  const { buyer } = shop;
  const { order } = await shop.place(1, { paymentMethod: 'card' });
  const { body: address } = await buyer.post(
    '/me/addresses',
    { label: 'Yard', ...ADDRESS },
    { 'idempotency-key': 'k' },
  );
  await buyer.put('/cart', { lines: [{ variantId: '1', qty: 1 }], deliveryType: 'courier', revision: 0 });
  const other = await addBuyer(shop, { tradingAccountNo: buyer.tradingAccountNo, creditLimitCents: 5000 });

  for (const reply of [
    await other.get(`/orders/${order.id}`),
    await other.post(`/orders/${order.id}/cancel-request`),
    await other.post(`/orders/${order.id}/payment-session`),
    await other.put(`/me/addresses/${address.id}`, { label: 'Mine', revision: 9 }),
    await other.delete(`/me/addresses/${address.id}`),
  ]) {
    assertRefused(reply, 404, 'not_found');
  }
  assertInvalid(
    await other.post('/enquiries', { topic: 'order', orderNumber: order.number, message: 'Whose is this?' }),
    'orderNumber',
  );
  assert.equal((await other.get(`/orders?q=${order.number}`)).body.total, 0);
  assert.deepEqual((await other.get(`/orders/changes?known=${order.id}.0`)).body.items, []);
  assert.deepEqual((await other.get('/cart')).body.lines, []);
  await other.post('/me/addresses', { ...address, label: 'Mine' }, { 'idempotency-key': 'k' });

  assert.deepEqual((await buyer.get('/me')).body.addresses, [address]);
  assert.deepEqual(await shop.reread(order), order);
});
