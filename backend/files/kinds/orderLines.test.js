import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { moveOrder } from '../../orders/status.js';
import { supplyFewer } from '../../orders/supply.js';
import { orderRequest, submitCard } from '../../testing/buyers.js';
import { fails, succeeds } from '../../testing/commands.js';
import { exportedRows } from '../../testing/files.js';
import { addVariant } from '../../testing/fixtures.js';
import { signedInStaff } from '../../testing/office.js';
import { openShop, rowsOf } from '../../testing/shop.js';

const BY = 'staff@example.com';

test('the exports give what was ordered, supplied, charged and refunded', async (t) => {
  const { url, store, buyer, item, centre, move } = await openShop(t);
  const boots = await addVariant(store, {
    priceCents: 2500,
    warehouse: 10,
    centres: { [centre.id]: 1 },
    options: { Size: '9' },
  });
  const { body } = await buyer.order(
    orderRequest([[boots, 10]], { paymentMethod: 'card', reference: '=Job' }),
  );
  await submitCard(url, body.paymentSession);
  await move(body.order, 'processing');
  await supplyFewer(store, 1, { variantId: boots.id, qty: 7 }, BY);
  await moveOrder(store, 1, 'dispatched', BY, { carrier: 'NZ Post', trackingNumber: 'AB123' });
  await buyer.order(
    orderRequest(
      [
        [item, 2],
        [boots, 1],
      ],
      { centre, collectedBy: 'Hemi' },
    ),
  );
  await moveOrder(store, 2, 'cancelled', BY, { note: 'Ordered twice' });

  const [line, ...others] = await exportedRows(store, 'order-lines');
  assert.deepEqual(line, {
    number: 'W1000001',
    created_at: '2027-03-10 10:00:00',
    trading_account_no: '',
    reference: "'=Job",
    centre: '',
    sku: boots.sku,
    name: 'Rigger Glove',
    options: '9',
    ordered_qty: '10',
    qty: '7',
    unit_price: '25.00',
    line_total: '175.00',
    status: 'dispatched',
    payment_status: 'paid',
    test_payment: 'yes',
  });
  assert.deepEqual(
    others.map((row) => [row.sku, row.trading_account_no, row.centre, row.status]),
    [item, boots].map(({ sku }) => [sku, buyer.tradingAccountNo, 'Hornby', 'cancelled']),
  );

  const [sent, cancelled] = await exportedRows(store, 'orders');
  const [{ reference }] = await rowsOf(store, 'charges');
  assert.deepEqual(
    [sent.card_reference, sent.total, sent.refunded, sent.carrier, sent.tracking_number],
    [reference, '201.25', '86.25', 'NZ Post', 'AB123'],
  );
  assert.deepEqual([cancelled.collected_by, cancelled.cancel_note], ['Hemi', 'Ordered twice']);
});

test('dates are whole New Zealand days, by command and in the back office', async (t) => {
  const shop = await openShop(t);
  // Daylight saving ends during April.
  const times = ['03-31T23:59:59+13', '04-01T00:00:00+13', '04-30T23:59:59+12', '05-01T00:00:00+12'];
  for (const time of times) {
    const id = Number((await shop.place()).order.id);
    const createdAt = Date.parse(`2027-${time}:00`);
    await shop.store.db.updateTable('orders').set({ createdAt }).where('id', '=', id).execute();
  }
  const office = await signedInStaff(shop);
  const idsIn = (text) =>
    parse(text, { bom: true, columns: true }).map(({ number }) => Number(number.at(-1)));

  for (const kind of ['orders', 'order-lines']) {
    const april = await succeeds(shop.env, 'export', kind, '--from', '1/4/2027', '--to', '2027-04-30');
    assert.deepEqual(idsIn(april), [2, 3]);
    const { html, headers } = await office.get(`/export/${kind}?from=2027-04-01&to=2027-04-30`);
    assert.deepEqual(idsIn(html), [2, 3]);
    assert.ok(headers.get('content-disposition').includes(`"${kind}-2027-04-01-to-2027-04-30.csv"`));
    assert.deepEqual(idsIn((await office.get(`/export/${kind}?from=&to=2027-03-31`)).html), [1]);
    assert.deepEqual(idsIn((await office.get(`/export/${kind}?from=2027-05-01`)).html), [4]);
  }

  await fails(shop.env, ['export', 'orders', '--from', '31/4/2027'], /is not a date/);
  await fails(shop.env, ['export', 'orders', '--from', '2/4/2027', '--to', '1/4/2027'], /is before/);
  await fails(shop.env, ['export', 'stock', '--to', '1/4/2027'], /only for orders and order-lines/);
  assert.match((await office.get('/export/orders?from=soon')).text, /is not a date/);
  assert.match((await office.get('/export/orders?from=2027-04-02&to=2027-04-01')).text, /is before/);
});
