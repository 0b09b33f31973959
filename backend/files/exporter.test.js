import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { addBuyer, orderRequest, submitCard } from '../testing/buyers.js';
import {
  csv,
  exported,
  exportedRows,
  load,
  SAMPLES,
  startSampleShop,
  withSamples,
} from '../testing/files.js';
import { openTestStore } from '../testing/store.js';

const KINDS = Object.keys(SAMPLES);
const AWKWARD = [
  '=1+1',
  '+64 21',
  '-40° gloves',
  '@home',
  'a;=b',
  '12" "long", rule',
  "'quoted",
  '<b>Tōtara</b>',
];

async function awkwardStore(t) {
  const store = await withSamples(await openTestStore(t), KINDS);
  const header = [
    'sku',
    'product_code',
    'name',
    'brand',
    'category',
    'price',
    'description',
    'specs',
    'product_active',
  ];
  const rows = AWKWARD.map((text, at) => [
    text,
    text,
    text,
    text,
    'Safety',
    '0.05',
    `${text}\nline two`,
    `${text}: 1:2`,
    at % 2 ? 'yes' : 'no',
  ]);
  await load(store, 'catalogue', stringify([header, ...rows]));
  await load(store, 'stock', stringify([['sku', 'Hornby'], ...AWKWARD.map((sku) => [sku, 3])]));
  await load(
    store,
    'accounts',
    csv('trading_account_no,name,phone,other_balance', '-1,=SUM(A1),+64 3 000 0100 ext 2,-50'),
  );
  return store;
}

test('what is exported imports back with no change', async (t) => {
  const store = await awkwardStore(t);
  for (const kind of KINDS) {
    const file = await exported(store, kind);
    const report = await load(store, kind, file);
    assert.deepEqual([report.added, report.updated, report.skipped, report.notes.items], [0, 0, 0, []], kind);
    assert.equal(report.unchanged, parse(file, { bom: true }).length - 1, kind);
    assert.equal(await exported(store, kind), file);
  }
});

test('exports rebuild the same store in an empty one', async (t) => {
  const [store, copy] = [await awkwardStore(t), await openTestStore(t)];
  for (const kind of KINDS) await load(copy, kind, await exported(store, kind));
  for (const kind of KINDS) assert.equal(await exported(copy, kind), await exported(store, kind));
});

test('a spreadsheet reads text as text, numbers as numbers, and macrons as macrons', async (t) => {
  const store = await awkwardStore(t);
  for (const kind of KINDS) {
    const file = await exported(store, kind);
    assert.equal(file[0], '\uFEFF');
    const formulas = parse(file, { bom: true })
      .flat()
      .filter((cell) => /^[=+\-@]/.test(cell) && !/^-\d+\.\d+$/.test(cell));
    assert.deepEqual(formulas, [], kind);
  }
  assert.equal((await exportedRows(store, 'centres'))[0].lat, '-43.54');
  const [account] = await exportedRows(store, 'accounts');
  assert.deepEqual([account.name, account.other_balance], ["'=SUM(A1)", '-50.00']);
});

test('orders are exported with contact, address, reference and totals, and test payments are marked', async (t) => {
  const shop = await startSampleShop(t);
  const buyer = await addBuyer(shop, { creditLimitCents: 100_000, name: '=Buyer' });
  const lines = [[shop.variants['GLV-M'], 3]];
  const { order } = (await buyer.order(orderRequest(lines, { reference: '@job, 7' }))).body;
  await submitCard(
    shop.url,
    (await buyer.order(orderRequest(lines, { paymentMethod: 'card' }))).body.paymentSession,
  );

  const [onAccount, byCard] = await exportedRows(shop.store, 'orders');
  assert.deepEqual(onAccount, {
    number: order.number,
    created_at: '2027-03-10 10:00:00',
    status: 'placed',
    payment_status: 'on_account',
    payment_method: 'account',
    test_payment: 'no',
    trading_account_no: buyer.tradingAccountNo,
    delivery_type: 'courier',
    centre: '',
    contact_name: "'=Buyer",
    contact_phone: '021 000 0000',
    contact_email: buyer.email,
    contact_company: '',
    address: '7 Sample Street, Birkdale, Auckland 0626',
    reference: "'@job, 7",
    instructions: '',
    subtotal: '59.97',
    freight: '12.00',
    gst: '10.80',
    total: '82.77',
    fulfilled_at: '',
    settled_at: '',
    refunded_at: '',
    card_reference: '',
    refunded: '0.00',
    collected_by: '',
    carrier: '',
    tracking_number: '',
    cancel_note: '',
  });
  assert.deepEqual([byCard.payment_status, byCard.test_payment], ['paid', 'yes']);
});
