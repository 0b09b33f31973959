import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addBuyer, ADDRESS, cardForm, orderRequest, PASSWORD } from '../testing/buyers.js';
import { openShop } from '../testing/shop.js';

const AWKWARD = [
  '',
  ' ',
  '\u0000',
  '\ud800',
  '-1',
  '0',
  '1e9',
  '2147483648',
  '9'.repeat(30),
  'NaN',
  '%',
  "'; --",
  '__proto__',
  'constructor',
  '../..',
  'x'.repeat(300),
];
const text = fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 12 }));
const value = fc.oneof(
  text,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(2 ** 31, 2 ** 53 - 1, -1, 0.5, 1e308, undefined),
);

/** A good request with one value somewhere inside it replaced, so that it gets as deep as it can. */
function spoiled(good) {
  if (typeof good !== 'object') return value;
  const inside = Object.keys(good).map((key) =>
    spoiled(good[key]).map((bad) => Object.assign(structuredClone(good), { [key]: bad })),
  );
  return fc.oneof(value, ...inside);
}

const QUERY_NAMES = [
  'categoryId',
  'q',
  'brand',
  'inStock',
  'sort',
  'centreId',
  'page',
  'ids',
  'variantIds',
  'productId',
  'status',
  'job',
  'from',
  'to',
  'known',
];
const query = fc.array(fc.tuple(fc.constantFrom(...QUERY_NAMES), text), { maxLength: 2 });

function goodBodies({ item, centre }) {
  const person = { name: 'Test', phone: '021 000 0000', email: 'spoilt@example.com' };
  const address = { label: 'Yard', ...ADDRESS, line2: 'Gate 2', isDefault: true };
  const line = { variantId: '1', qty: 1, addedAt: '2027-01-01T00:00:00Z' };
  return {
    'POST /api/auth/register': { ...person, password: PASSWORD, company: 'Co', tradingAccountNo: 'A1' },
    'POST /api/auth/login': { email: person.email, password: PASSWORD },
    'POST /api/auth/reset': { email: person.email, code: '12345678', newPassword: PASSWORD },
    'PUT /api/me': { ...person, company: 'Co', tradingAccountNo: 'A1', revision: 1 },
    'PUT /api/me/email': { email: 'changed@example.com', password: PASSWORD },
    'PUT /api/me/password': { currentPassword: PASSWORD, newPassword: PASSWORD },
    'DELETE /api/me': { password: PASSWORD },
    'POST /api/me/addresses': address,
    'PUT /api/me/addresses/:id': { ...address, revision: 1 },
    'POST /api/variants/find': { skus: [item.sku] },
    'PUT /api/cart': { lines: [line], deliveryType: 'pickup', centreId: '1', addressId: '1', revision: 0 },
    'POST /api/orders': orderRequest([[item, 1]], {
      centre,
      contact: person,
      address: ADDRESS,
      reference: 'Job',
      instructions: 'Ring',
    }),
    'POST /api/enquiries': { topic: 'order', orderNumber: 'W1000001', message: 'Where is my order?' },
    'POST /pay/:token': cardForm({ cardNumber: '4000000000000002' }),
  };
}

test('generated bad input to every buyer route never gives a 500', async (t) => {
  const shop = await openShop(t);
  const bodies = goodBodies(shop);

  const calls = shop.routes.flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })));
  for (const { method, url, schema } of calls) {
    if (method === 'HEAD' || url.startsWith('/office')) continue;
    const good = bodies[`${method} ${url}`];
    assert.ok(good || !schema?.body, `${method} ${url} needs a good body to spoil`);

    // Each route gets a buyer of its own, because some end the session or change the account.
    const buyer = await addBuyer(shop, { creditLimitCents: 1e7 });
    const ids = {
      '/api/me': async () => (await buyer.post('/me/addresses', bodies['POST /api/me/addresses'])).body.id,
    };
    ids['/pay/:t'] = async () =>
      (await shop.place(1, { paymentMethod: 'card' }, buyer)).paymentSession.url.slice(5);
    const realId = (await ids[url.slice(0, 7)]?.()) ?? '1';

    const request = fc.record({
      id: fc.oneof(
        fc.constant(realId),
        text.map((id) => encodeURIComponent(id.toWellFormed())),
        fc.constant('%zz'),
      ),
      query,
      body: fc.oneof(
        { arbitrary: spoiled(good).map((body) => JSON.stringify(body)), weight: 8 },
        { arbitrary: fc.uint8Array(), weight: 1 },
      ),
      type: fc.constantFrom(
        ...Array(8).fill('application/json'),
        'application/x-www-form-urlencoded',
        'text/plain',
        ';',
      ),
      key: fc.uuid(),
    });
    await fc.assert(
      fc.asyncProperty(request, async ({ id, query, body, type, key }) => {
        const response = await fetch(
          `${shop.url}${url.replace(/:\w+/, () => id)}?${new URLSearchParams(query)}`,
          {
            method,
            body: method === 'GET' ? undefined : body,
            headers: { authorization: `Bearer ${buyer.token}`, 'content-type': type, 'idempotency-key': key },
          },
        );
        const reply = await response.text();
        assert.ok(response.status < 500, `${method} ${url}: ${reply}`);
      }),
      { seed: 7, numRuns: good ? 200 : 80 },
    );
  }
});
