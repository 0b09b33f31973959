import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE } from '../../core/time.js';
import { orderRequest, submitCard } from '../../testing/buyers.js';
import { csv, load, onHand } from '../../testing/files.js';
import { buttons, signedInStaff, startOffice } from '../../testing/office.js';

/** `office` is signed in at Hornby. `picking` places an order and gives its page once it is processing. */
async function atHornby(t) {
  const shop = await startOffice(t);
  await load(shop.store, 'stock', csv('sku,HBY,warehouse', 'GLV-M,10,500', 'GLV-L,10,500'));
  const office = await signedInStaff(shop, 'hornby@example.com', shop.centres.HBY);
  async function picking(fields) {
    const lines = [
      [shop.variants['GLV-M'], 3],
      [shop.variants['GLV-L'], 1],
    ];
    const { body } = await shop.buyer.order(orderRequest(lines, { centre: shop.centres.HBY, ...fields }));
    if (body.paymentSession) await submitCard(shop.url, body.paymentSession);
    return office.post(`/orders/${body.order.id}/status`, { status: 'processing' });
  }
  const seenByBuyer = async ({ path }) => (await shop.buyer.get(path)).body;
  return { ...shop, administrator: shop.office, office, picking, seenByBuyer };
}

test('two people supplying the same line short make one change and one refund', async (t) => {
  const { office, administrator, picking, seenByBuyer, store } = await atHornby(t);
  const { path } = await picking({ paymentMethod: 'card' });
  const desks = [
    [office, await office.get(path)],
    [administrator, await administrator.get(path)],
  ];
  const typed = { sku: 'GLV-M', qty: '2', restock: 'no', note: '<b>Torn</b>\r\nSorry' };
  const pages = await Promise.all(desks.map(([desk, page]) => desk.press(page, 'Supply fewer', typed)));
  assert.deepEqual(pages.map(({ status }) => status).sort(), [200, 409]);

  const page = await office.get(path);
  assert.match(page.text, /GLV-M 1 not supplied 3 2 \$19.99 \$39.98/);
  assert.match(page.text, /GLV-M cut from 3 to 2, shelf empty: <b>Torn<\/b> Sorry .*Refunded \$22.98/);
  const { refundedCents, shortSupplies } = await seenByBuyer(page);
  assert.deepEqual([refundedCents, shortSupplies[0].note], [2298, '<b>Torn</b>\nSorry']);
  assert.equal((await onHand(store))['GLV-M@HBY'], 2);
});

test('a refused form comes back open with its typing, and no other form takes it', async (t) => {
  const { office, picking, seenByBuyer } = await atHornby(t);
  const page = await picking();
  const before = await seenByBuyer(page);
  const faults = [
    ['sku', { sku: '' }],
    ['sku', { sku: 'NOT-HERE' }],
    ...['', '-1', '1.5', 'two', '4'].map((qty) => ['qty', { qty }]),
    ['note', { note: `Kept${'x'.repeat(500)}` }],
  ];
  for (const [field, typed] of faults) {
    const { status, html } = await office.press(page, 'Supply fewer', {
      sku: 'GLV-M',
      qty: '1',
      note: 'Kept',
      ...typed,
    });
    assert.equal(status, 422);
    assert.deepEqual(html.match(/id="[^"]+-error"/g), [`id="field-supply-${field}-error"`]);
    assert.match(html, /<details open>\s*<summary>Supply fewer/);
    assert.equal(html.match(/Kept/g).length, 1);
  }
  assert.deepEqual(await seenByBuyer(page), before);
});

test('declining, unpacking and cancelling each ask for a note', async (t) => {
  const { office, buyer, order: place, centres, seenByBuyer } = await atHornby(t);
  const order = await place({ centre: centres.HBY });
  const press = async (label, typed) => office.press(await office.get(order.path), label, typed);
  async function needsNote(label, note) {
    assert.match((await press(label, { note: ' ' })).text, /Add a note that tells the buyer why/);
    assert.equal((await press(label, { note })).status, 200);
  }
  await buyer.post(`${order.path}/cancel-request`);
  await needsNote('Decline the request', 'Already picked');
  await press('Start processing');
  await press('Mark ready for pickup', { note: 'Side door' });
  await needsNote('Yes, unpack', 'Nobody came');
  await needsNote('Yes, cancel', 'No reply');

  const { cancelDeclinedNote, cancelReason, statusHistory } = await seenByBuyer(order);
  assert.deepEqual([cancelDeclinedNote, cancelReason], ['Already picked', 'No reply']);
  assert.deepEqual(
    statusHistory.map(({ note }) => note),
    [null, null, 'Side door', 'Nobody came', 'No reply'],
  );
  assert.match((await office.get(order.path)).text, /Unpacked: Nobody came/);
});

test('a page from before an order was packed and unpacked does nothing', async (t) => {
  const { office, picking, clock } = await atHornby(t);
  const old = await picking();
  clock.advance(MINUTE);
  await office.press(await office.press(old, 'Mark ready for pickup'), 'Yes, unpack', {
    note: 'Nobody came',
  });
  assert.equal((await office.press(old, 'Mark ready for pickup')).status, 409);
});

test('dispatch takes a carrier and tracking number, which can be corrected until delivery', async (t) => {
  const { administrator: office, order: place, seenByBuyer } = await atHornby(t);
  const page = await office.post(`${(await place()).path}/status`, { status: 'processing' });
  const sent = await office.press(page, 'Mark dispatched', { carrier: 'Aramex', tracking: 'MX 001' });
  assert.match(sent.text, /Carrier Aramex Tracking MX 001/);
  const correct = async (tracking) => (await office.press(sent, 'Save the tracking', { tracking })).status;
  assert.deepEqual([await correct('MX 002'), await correct('MX 003')], [200, 409]);
  await office.post(`${page.path}/status`, { status: 'delivered' });
  assert.equal((await office.post(`${page.path}/tracking`, { tracking: 'MX 004' })).status, 409);
  assert.deepEqual((await seenByBuyer(page)).tracking, {
    carrier: 'Aramex',
    number: 'MX 002',
    url: 'https://www.aramex.co.nz/tools/track?l=MX002',
  });
});

test('the slip has what was ordered, and the receipt only what is supplied', async (t) => {
  const { office, picking } = await atHornby(t);
  const contact = {
    name: 'Mere Example',
    phone: '0210000000',
    email: 'mere@example.com',
    company: 'Example Roofing',
  };
  const page = await picking({ contact, collectedBy: 'Tama' });
  const slip = await office.press(page, 'Supply fewer', { sku: 'GLV-L', qty: '0' });
  assert.match(
    slip.text,
    /Ordered Supplied .* GLV-L 1 not supplied 1 0 .*Company Example Roofing .*Collected by Tama/,
  );

  const { text } = await office.get(`${page.path}/receipt`);
  assert.match(
    text,
    /Test Supplies GST number 000-000-000 .*Mere Example Company Example Roofing .*mere@example.com/,
  );
  assert.match(text, /10 Mar 2027.* GLV-M 3 \$19.99 \$59.97 .* GST \$9.00 Total \$68.97/);
  assert.doesNotMatch(text, /GLV-L/);
  await office.press(slip, 'Yes, cancel', { note: 'Not wanted' });
  assert.equal((await office.get(`${page.path}/receipt`)).status, 409);
});

test("a branch cannot settle, mark a credit done or touch another location's order", async (t) => {
  const { office, administrator, picking, order: courier, seenByBuyer } = await atHornby(t);
  const own = await picking();
  assert.ok(!buttons(own).includes('Yes, it is settled'));
  assert.equal((await office.post(`${own.path}/settle`)).status, 403);
  await administrator.post(`${own.path}/settle`);
  const short = await office.post(`${own.path}/supply`, { sku: 'GLV-M', qty: '2' });
  assert.ok(!buttons(short).includes('Mark the credit done'));
  assert.match((await administrator.get(own.path)).text, /Credit it \$22.98/);

  const other = await administrator.post(`${(await courier()).path}/status`, { status: 'processing' });
  const before = await seenByBuyer(other);
  const typed = { status: 'cancelled', sku: 'GLV-M', qty: '1', note: 'Not ours' };
  for (const action of ['status', 'supply', 'decline-cancellation']) {
    const { status, text } = await office.post(`${other.path}/${action}`, typed);
    assert.deepEqual([status, text.includes('Test Buyer')], [403, false]);
  }
  assert.equal((await office.get(`${other.path}/receipt`)).status, 403);
  assert.deepEqual(await seenByBuyer(other), before);
});

test('accepting a cancel request needs no reason, since the app already says that the buyer asked', async (t) => {
  const { office, buyer, order } = await startOffice(t);
  const { path } = await order();
  await buyer.post(`${path}/cancel-request`);
  await office.press(await office.get(path), 'Accept: cancel', { note: '' });
  const { status, cancelReason } = (await buyer.get(path)).body;
  assert.deepEqual([status, cancelReason], ['cancelled', null]);
});
