import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addBuyer, ADDRESS, PASSWORD } from '../testing/buyers.js';
import { startTestServer } from '../testing/server.js';
import { assertInvalid, assertRefused } from '../testing/shop.js';
import { atOnce } from '../testing/waiting.js';

const YARD = { label: 'Yard', ...ADDRESS };

const newBuyer = async (t) => addBuyer(await startTestServer(t), { company: 'Test Builders' });
const bookOf = async (buyer) => (await buyer.get('/me')).body.addresses;
const defaultsOf = async (buyer) =>
  (await bookOf(buyer)).filter((entry) => entry.isDefault).map((entry) => entry.label);

test('the profile changes only the fields sent, as people type them', async (t) => {
  const buyer = await newBuyer(t);
  const { body } = await buyer.put('/me', { name: ' Tāne O’Test 陳 ', phone: '+64 21 0234 5678' });
  assert.deepEqual([body.name, body.phone, body.company], ['Tāne O’Test 陳', '02102345678', 'Test Builders']);
  assert.equal((await buyer.put('/me', { company: '' })).body.company, null);
  assertInvalid(await buyer.put('/me', { name: 'Kept out', phone: '+61 412 345 678' }), 'phone');
  assert.equal((await buyer.get('/me')).body.name, 'Tāne O’Test 陳');
});

test('the later of two phones is told what changed, and a retried save is not', async (t) => {
  const buyer = await newBuyer(t);
  const { body: address } = await buyer.post('/me/addresses', YARD);
  for (const [path, field] of [
    ['/me', 'name'],
    [`/me/addresses/${address.id}`, 'label'],
  ]) {
    const replies = await atOnce(2, (at) => buyer.put(path, { [field]: `Phone ${at}`, revision: 1 }));
    const [first, later] = replies.sort((a, b) => a.status - b.status);
    assertRefused(later, 409, 'stale');
    assert.deepEqual(later.body.current, first.body);
    assert.deepEqual((await buyer.put(path, { [field]: first.body[field], revision: 1 })).body, first.body);
  }
});

test('postcodes are four digits of text', async (t) => {
  const buyer = await newBuyer(t);
  for (const postcode of ['626', '60A', 626])
    assertInvalid(await buyer.post('/me/addresses', { ...YARD, postcode }), 'postcode');
  assert.equal((await buyer.post('/me/addresses', YARD)).body.postcode, '0626');
});

test('the first address is the default, and deleting the default promotes another', async (t) => {
  const buyer = await newBuyer(t);
  await buyer.post('/me/addresses', { ...YARD, isDefault: false });
  const { body: site } = await buyer.post('/me/addresses', { ...YARD, label: 'Site' });
  assert.deepEqual(await defaultsOf(buyer), ['Yard']);
  await buyer.put(`/me/addresses/${site.id}`, { isDefault: true });
  assert.deepEqual(
    (await bookOf(buyer)).map(({ label, revision }) => [label, revision]),
    [
      ['Site', 2],
      ['Yard', 1],
    ],
  );
  await buyer.delete(`/me/addresses/${site.id}`);
  assert.deepEqual(await defaultsOf(buyer), ['Yard']);
});

test('one email with macrons is one account, however it is spelt', async (t) => {
  const server = await startTestServer(t);
  const { id } = await addBuyer(server, { email: 'kia@māori.nz' });
  for (const email of ['KIA@MĀORI.NZ', 'kia@ma\u0304ori.nz', 'kia@xn--mori-qsa.nz'])
    assert.equal(
      (await server.api.post('/auth/login', { email, password: PASSWORD })).body.user.id,
      String(id),
    );
});

test('retrying an address never adds it twice, and its key cannot save another', async (t) => {
  const buyer = await newBuyer(t);
  const send = (fields) => buyer.post('/me/addresses', fields, { 'idempotency-key': 'one' });
  const [first] = await atOnce(3, () => send({ ...YARD, line2: 'Gate 2' }));
  const { status, body } = await send({ ...YARD, city: 'Taupō' });
  assert.deepEqual([status, body.code], [422, 'key_reused']);
  assert.deepEqual(await bookOf(buyer), [first.body]);
});

test('the book holds 50 addresses', async (t) => {
  const buyer = await newBuyer(t);
  const replies = await atOnce(52, () => buyer.post('/me/addresses', YARD));
  assert.equal(replies.filter(({ body }) => body.code === 'too_many_addresses').length, 2);
  assert.equal((await bookOf(buyer)).length, 50);
});

test('any sequence of address changes, concurrent ones too, leaves exactly one default', async (t) => {
  const buyer = await newBuyer(t);
  const change = fc.record({
    kind: fc.constantFrom('add', 'edit', 'delete'),
    target: fc.nat(5),
    isDefault: fc.constantFrom(true, false, undefined),
  });
  const apply = (book, { kind, target, isDefault }) => {
    const path = `/me/addresses/${book[target % book.length]?.id}`;
    if (kind === 'add') return buyer.post('/me/addresses', { ...YARD, isDefault });
    return kind === 'edit' ? buyer.put(path, { isDefault, label: `Site ${target}` }) : buyer.delete(path);
  };

  const rounds = fc.array(fc.array(change, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(rounds, async (sequence) => {
      let book = [];
      for (const together of sequence) {
        for (const { status } of await Promise.all(together.map((one) => apply(book, one)))) {
          assert.ok([200, 201, 204, 404].includes(status));
        }
        book = await bookOf(buyer);
        assert.deepEqual(
          book.map((entry) => entry.isDefault),
          book.map((_, at) => at === 0),
        );
      }
      await Promise.all(book.map(({ id }) => buyer.delete(`/me/addresses/${id}`)));
    }),
    { seed: 4, numRuns: 40 },
  );
});
