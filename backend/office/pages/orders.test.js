import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveCentres } from '../../centres/editing.js';
import { DAY, MINUTE } from '../../core/time.js';
import { submitCard } from '../../testing/buyers.js';
import { csv, load, onHand } from '../../testing/files.js';
import { buttons, listed, signedInStaff, startOffice } from '../../testing/office.js';

async function pickupShop(t) {
  const shop = await startOffice(t);
  await load(shop.store, 'stock', csv('sku,HBY,warehouse', 'GLV-M,10,500'));
  const move = (order, status, office = shop.office) =>
    office.post(`${order.path}/status`, { status, note: 'A note' });
  return { ...shop, move, pickup: (fields) => shop.order({ centre: shop.centres.HBY, ...fields }) };
}

test('only the legal next steps are offered, and each records who took it', async (t) => {
  const { office, pickup, move, store, buyer } = await pickupShop(t);
  const order = await pickup();
  const [settle, cancel] = ['Yes, it is settled', 'Yes, cancel'];
  assert.deepEqual(buttons(await office.get(order.path)), ['Print', 'Start processing', settle, cancel]);
  assert.equal((await move(order, 'collected')).status, 409);
  assert.deepEqual(buttons(await move(order, 'processing')), [
    'Print',
    'Mark ready for pickup',
    'Supply fewer',
    settle,
    cancel,
  ]);
  assert.deepEqual(buttons(await move(order, 'ready_for_pickup')), [
    'Print',
    'Mark collected',
    'Yes, unpack',
    settle,
  ]);
  assert.equal((await move(order, 'cancelled')).status, 409);
  assert.match(
    (await move(order, 'collected')).text,
    /Collected: A note 10 Mar 2027, 10:00am · staff@example.com/,
  );
  assert.equal((await onHand(store))['GLV-M@HBY'], 7);

  assert.deepEqual(buttons(await office.post(`${order.path}/settle`)), ['Print']);
  assert.equal((await office.post(`${order.path}/settle`)).status, 409);
  assert.equal((await buyer.get('/me')).body.availableCreditCents, 100_000);
  assert.match((await office.get('/activity')).text, /staff@example.com Marked W\d+ settled/);
});

test('two staff pressing at once move an order once', async (t) => {
  const shop = await pickupShop(t);
  const offices = [shop.office, await signedInStaff(shop, 'colleague@example.com')];
  const order = await shop.pickup();
  for (const status of ['processing', 'ready_for_pickup', 'collected']) {
    const pages = await Promise.all(offices.map((office) => shop.move(order, status, office)));
    assert.deepEqual(pages.map((page) => page.status).sort(), [200, 409]);
  }
  assert.equal((await onHand(shop.store))['GLV-M@HBY'], 7);
  assert.equal(listed(await shop.office.get('/activity')).length, 3);
});

test('a cancel request is declined or accepted, and a paid card is refunded', async (t) => {
  const { office, order: place, move, buyer, url } = await pickupShop(t);
  const order = await place({ paymentMethod: 'card' });
  assert.deepEqual(buttons(await office.get(order.path)), ['Print', 'Yes, cancel']);
  await submitCard(url, order.session);

  await buyer.post(`${order.path}/cancel-request`);
  assert.deepEqual(listed(await office.get('/orders?status=cancel_requests')), [order.number]);
  const asked = await office.get(order.path);
  assert.match(asked.text, /paid with a test card/);
  assert.deepEqual(buttons(asked), ['Print', 'Accept: cancel and refund $82.77', 'Decline the request']);
  const declined = await office.post(`${order.path}/decline-cancellation`, { note: 'Already picked' });
  assert.match(declined.text, /Cancellation declined: Already picked [^·]+· staff@example.com/);
  assert.ok(buttons(declined).includes('Start processing'));

  assert.match((await move(order, 'cancelled')).text, /Status Refunded/);
  assert.notEqual((await buyer.get(order.path)).body.refundedAt, null);
});

test('an unpaid card order shows as cancelled once its time is up', async (t) => {
  const { office, order: place, clock } = await pickupShop(t);
  const order = await place({ paymentMethod: 'card' });
  clock.advance(30 * MINUTE);
  assert.deepEqual(listed(await office.get('/orders?status=cancelled')), [order.number]);
});

test('the queue narrows by status, centre and search, and pages', async (t) => {
  const { office, order: courier, pickup, move, centres, store } = await pickupShop(t);
  await load(store, 'accounts', csv('trading_account_no,credit_limit', 'TA-100,10000'));
  const [first, second] = [await pickup({ reference: 'Ōtāhuhu 100%' }), await pickup()];
  await move(second, 'processing');
  for (let count = 0; count < 50; count++) await courier();

  const found = async (query) => listed(await office.get(`/orders?${query}`));
  assert.deepEqual(await found(`centre=${centres.HBY.id}`), [first.number, second.number]);
  assert.deepEqual(await found('status=processing'), [second.number]);
  assert.deepEqual(await found('status=processing&centre=0'), []);
  for (const q of ['otahuhu', 'ŌTĀHUHU buyer', '0%', first.number.toLowerCase()]) {
    assert.deepEqual(await found(new URLSearchParams({ q })), [first.number], q);
  }
  assert.deepEqual(await found('q=utahuhu'), []);
  assert.deepEqual([(await found('centre=')).length, (await found('page=2')).length], [50, 2]);
  assert.match(
    (await office.get('/orders?status=placed')).html,
    /rel="next" href="\?status=placed&amp;page=2"/,
  );
});

test('a pickup is flagged once it has been ready for over 14 days', async (t) => {
  const shop = await pickupShop(t);
  const order = await shop.pickup();
  for (const status of ['processing', 'ready_for_pickup']) await shop.move(order, status);

  shop.clock.advance(14 * DAY);
  const office = await signedInStaff(shop, 'later@example.com');
  assert.doesNotMatch((await office.get('/orders')).text, /Waiting/);
  shop.clock.advance(1);
  assert.match(
    (await office.get('/orders?status=overdue')).text,
    new RegExp(`${order.number}.*Waiting 14 days`),
  );
});

test('a button does nothing once the order is not as its page showed', async (t) => {
  const { office, pickup, buyer, url } = await pickupShop(t);
  async function assertOutOfDate(page, label) {
    const before = (await buyer.get(page.path)).body;
    const { status, text } = await office.press(page, label);
    assert.equal(status, 409);
    assert.match(text, /changed after you opened the page/);
    assert.deepEqual((await buyer.get(page.path)).body, before);
  }

  const order = await pickup();
  await buyer.post(`${order.path}/cancel-request`);
  const asked = await office.get(order.path);
  const declined = await office.press(asked, 'Decline the request', { note: 'Already picked' });
  await assertOutOfDate(asked, 'Accept: cancel');
  const started = await office.press(declined, 'Start processing');
  await assertOutOfDate(declined, 'Yes, cancel');
  await office.press(started, 'Yes, it is settled');
  await assertOutOfDate(started, 'Yes, cancel');

  const byCard = await pickup({ paymentMethod: 'card' });
  const unpaid = await office.get(byCard.path);
  await submitCard(url, byCard.session);
  await assertOutOfDate(unpaid, 'Yes, cancel');
});

test('cancelling a settled order lists a credit to raise until it is marked done', async (t) => {
  const { office, pickup, move, buyer } = await pickupShop(t);
  const [settled, unsettled] = [await pickup(), await pickup()];
  assert.match((await office.post(`${settled.path}/settle`)).text, /is owed a credit of \$68.97/);
  await move(unsettled, 'cancelled');
  const page = await move(settled, 'cancelled');
  assert.match(page.text, /Credit it \$68.97/);
  assert.equal((await buyer.get('/me')).body.availableCreditCents, 100_000);
  assert.match((await office.get('/orders')).text, /Credits to raise 1/);
  assert.deepEqual(listed(await office.get('/orders?status=credits')), [settled.number]);

  const done = await office.press(page, 'Mark the credit done');
  assert.match(done.text, /Credit of \$68.97 raised [^·]+· staff@example.com/);
  assert.equal((await office.press(page, 'Mark the credit done')).status, 409);
  assert.doesNotMatch((await office.get('/orders?status=all')).text, /to raise/);
});

test('a count flags the orders that it leaves short, sparing those packed or placed first', async (t) => {
  const { office, pickup, order: courier, move, store } = await pickupShop(t);
  const [first, second, packed] = [await pickup(), await pickup(), await pickup()];
  await courier();
  for (const status of ['processing', 'ready_for_pickup']) await move(packed, status);
  async function shortAt(count) {
    await load(store, 'stock', csv('sku,HBY', `GLV-M,${count}`));
    return listed(await office.get('/orders?status=short'));
  }

  assert.deepEqual(await shortAt(8), [second.number]);
  assert.match((await office.get(second.path)).text, /too little on hand.*Short by 1 /);
  assert.doesNotMatch((await office.get(first.path)).text, /Short/);
  assert.deepEqual(await shortAt(3), [first.number, second.number]);
  assert.deepEqual(await shortAt(0), [first.number, second.number, packed.number]);
  assert.deepEqual(await shortAt(9), []);
  assert.doesNotMatch((await office.get('/orders')).text, /Short/);
});

test('an open account order is flagged while its buyer is not verified for that account', async (t) => {
  const { office, pickup, move, buyer } = await pickupShop(t);
  const [open, closed] = [await pickup(), await pickup()];
  await pickup({ paymentMethod: 'card' });
  await move(closed, 'cancelled');
  async function flaggedAfter(decision, number) {
    await office.post(`/customers/${buyer.id}/${decision}`, { number });
    return listed(await office.get('/orders?status=unverified'));
  }

  assert.deepEqual(await flaggedAfter('reject', 'TA-100'), [open.number]);
  assert.match((await office.get(open.path)).text, /no longer verified for account TA-100/);
  assert.deepEqual(await flaggedAfter('verify', 'TA-100'), []);
  await buyer.put('/me', { tradingAccountNo: 'TA-200' });
  assert.deepEqual(await flaggedAfter('verify', 'TA-200'), [open.number]);
});

test('a pickup is flagged once its centre is hidden', async (t) => {
  const { office, pickup, order: courier, store, centres } = await pickupShop(t);
  const order = await pickup();
  await courier();
  await saveCentres(store, [{ id: centres.HBY.id, fields: { active: false } }]);
  assert.deepEqual(listed(await office.get('/orders?status=centre_closed')), [order.number]);
  assert.match((await office.get(order.path)).text, /Hornby has closed/);
});
