import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeOrders, arrangeProducts, hasEveryWord } from './savedRows.js';

const ids = (rows) => rows.map(({ id }) => id).join();
const ROWS = [
  { id: '10', name: 'Ōtaki Helmet', brand: 'Rimu', fromPriceCents: 500, qty: 0 },
  { id: '2', name: 'Rigger Glove', brand: 'Kea', fromPriceCents: 500, qty: 4 },
  { id: '9', name: 'flap disc', brand: 'Kea', fromPriceCents: 900, qty: undefined },
];

test('saved products sort as the server sorts them', () => {
  const sorted = (wanted) => ids(arrangeProducts(ROWS, wanted).items);
  assert.equal(sorted({}), '2,9,10');
  assert.equal(sorted({ q: 'anything' }), '10,2,9');
  assert.equal(sorted({ sort: 'name' }), '9,10,2');
  assert.equal(sorted({ sort: 'price' }), '10,2,9');
});

test('"In stock only" drops what is known to be out, and a brand leaves the others on offer', () => {
  assert.deepEqual(arrangeProducts(ROWS, { inStock: true }), { items: ROWS.slice(1), brands: ['Kea'] });
  assert.deepEqual(arrangeProducts(ROWS, { brand: 'Rimu' }), { items: [ROWS[0]], brands: ['Kea', 'Rimu'] });
});

test('a search needs every word, whatever its case, macrons or hyphens', () => {
  assert.ok(hasEveryWord(['Ōtaki Hi-Vis Vest', 'Kea'], 'KEA hivis otaki'));
  assert.ok(!hasEveryWord(['Hi-Vis Vest', 'Kea'], 'kea glove'));
  assert.ok(!hasEveryWord(['Hi-Vis Vest'], '%'));
});

test('saved orders are found by status, number, reference, item or job, newest first', () => {
  const orders = [
    { id: '9', number: 'W1000009', status: 'placed', reference: 'Job 22-40', lines: [] },
    {
      id: '10',
      number: 'W1000010',
      status: 'cancelled',
      reference: null,
      lines: [{ sku: 'GLV-L', name: 'Rigger Glove' }],
    },
  ].map((order) => ({ ...order, createdAt: '2027-01-31T11:00:00Z' }));
  const found = (wanted) => ids(arrangeOrders(orders, wanted));
  assert.equal(found({}), '10,9');
  assert.equal(found({ status: 'placed' }), '9');
  assert.equal(found({ q: 'job 2240' }), '9');
  assert.equal(found({ q: 'w1000010' }), '10');
  assert.equal(found({ q: 'job', status: 'cancelled' }), '');
  assert.equal(found({ q: 'gloves rigger' }), '10');
  assert.equal(found({ q: 'glvl' }), '10');
  assert.equal(found({ job: 'JOB 22-40', from: '2027-02-01' }), '9');
  assert.equal(found({ job: 'JOB 22-40', to: '2027-01-31' }), '');
  assert.equal(found({ job: '' }), '');
});
