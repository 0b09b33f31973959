import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '../../core/time.js';
import { submitCard } from '../../testing/buyers.js';
import { openGatewayShop } from '../../testing/gatewayShop.js';
import { rowsOf } from '../../testing/shop.js';
import { atOnce, eventually } from '../../testing/waiting.js';

const textAt = async (url, options) => (await fetch(url, options)).text();

test("the sheet leads to the provider's page, and the provider learns no secret of ours", async (t) => {
  const { url, gateway, buyer, visit, checkOut } = await openGatewayShop(t);
  const { order, session, shown, page } = await checkOut();
  assert.equal(shown.url, `${gateway.url}/page/${page.id}`);
  assert.match(page.reference, /^\w{16}$/);
  assert.deepEqual(
    [page.amountCents, page.orderNumber, page.returnUrl, page.notifyUrl],
    [
      order.totalCents,
      order.number,
      `${url}/pay/return/${page.reference}`,
      `${url}/pay/notify/${page.reference}`,
    ],
  );
  assert.equal((await visit(session)).url, shown.url);
  assert.equal((await submitCard(url, session)).status, 404);
  for (const secret of [buyer.token, session.url.slice(5)]) assert.ok(!gateway.heard.join().includes(secret));
});

test('a return or a notification only prompts the question', async (t) => {
  const { url, gateway, checkOut } = await openGatewayShop(t);
  const { page, label } = await checkOut();
  assert.equal(await gateway.notify(), 200);
  assert.doesNotMatch(await textAt(`${page.returnUrl}?state=paid`), /Payment received/);
  assert.equal(await label(), 'Awaiting payment');
  assert.equal((await fetch(`${url}/pay/notify/guess`)).status, 404);

  gateway.pay();
  assert.deepEqual(await atOnce(3, () => gateway.notify()), [200, 200, 200]);
  await eventually('it is paid', async () => (await label()) === 'Paid');
  for (const [type, body] of [
    ['application/json', '{not json'],
    ['application/xml', '<paid/>'],
    ['application/x-www-form-urlencoded', 'a=1'],
  ]) {
    const post = { method: 'POST', headers: { 'content-type': type }, body };
    assert.match(await textAt(page.returnUrl, post), /Payment received/);
  }
  assert.deepEqual(gateway.refunds(), [[]]);
});

test('a buyer who never comes back is paid all the same', async (t) => {
  const { gateway, checkOut, reread } = await openGatewayShop(t);
  const { order, label } = await checkOut();
  gateway.pay();
  await eventually('it is paid', async () => (await label()) === 'Paid');
  assert.equal((await reread(order)).testPayment, false);
});

test('a decline counts once, and the same page can still be paid', async (t) => {
  const { gateway, checkOut, reconcile, reread } = await openGatewayShop(t);
  const { order, page, label } = await checkOut();
  page.state = 'declined';
  await reconcile();
  await reconcile();
  assert.deepEqual([(await reread(order)).declinedAttempts, await label()], [1, 'Awaiting payment']);
  gateway.pay();
  await reconcile();
  assert.equal(await label(), 'Paid');
});

test('Retry closes the earlier page, and cancelling closes the last', async (t) => {
  const { gateway, checkOut, reconcile } = await openGatewayShop(t);
  const { retry, cancel, label } = await checkOut();
  const states = () => reconcile().then(() => gateway.pages.map((page) => page.state));
  await retry();
  assert.deepEqual(await states(), ['closed', 'open']);
  assert.equal((await cancel()).body.unresolved, 'charge');
  assert.deepEqual(await states(), ['closed', 'closed']);
  assert.equal(await label(), 'Not charged');
});

test('a page is closed once its link has been ended, as a restore does', async (t) => {
  const { store, checkOut, reconcile } = await openGatewayShop(t);
  const { page } = await checkOut();
  await store.db.deleteFrom('paymentSessions').execute();
  await reconcile();
  assert.equal(page.state, 'closed');
});

test('of two pages paid, one is kept and the other goes back once', async (t) => {
  const { gateway, checkOut, reconcile, reread } = await openGatewayShop(t, { canClose: false });
  const { order, retry, label } = await checkOut();
  await retry();
  for (const page of gateway.pages) gateway.pay(page);
  await atOnce(6, (at) => gateway.notify(gateway.pages[at % 2]));
  await reconcile();
  assert.deepEqual(gateway.refunds().flat(), [order.totalCents]);
  assert.deepEqual([await label(), (await reread(order)).refundedCents], ['Paid', order.totalCents]);
});

test('a wrong amount pays for nothing and goes back, and Retry can still pay', async (t) => {
  const { gateway, checkOut, reconcile } = await openGatewayShop(t);
  const { order, retry, label } = await checkOut();
  for (const wrong of [order.totalCents - 1, order.totalCents + 1]) {
    const page = gateway.pages.at(-1);
    gateway.pay(page, wrong);
    await reconcile();
    assert.match(await textAt(page.returnUrl), /not the right amount/);
    assert.equal(await label(), 'Awaiting payment');
    await retry();
  }
  gateway.pay();
  await reconcile();
  assert.equal(await label(), 'Paid');
  assert.deepEqual(gateway.refunds(), [[order.totalCents - 1], [order.totalCents + 1], []]);
});

test('money that arrives a day after expiry or cancellation goes back', async (t) => {
  const { gateway, clock, checkOut, reconcile } = await openGatewayShop(t, { canClose: false });
  const cancelled = await checkOut();
  await cancelled.cancel();
  const expired = await checkOut();
  clock.advance(24 * HOUR);
  await reconcile();
  for (const { page } of [cancelled, expired]) gateway.pay(page);
  clock.advance(15 * MINUTE);
  await reconcile();
  assert.deepEqual([await cancelled.label(), await expired.label()], ['Refunded', 'Refunded']);
  assert.deepEqual(gateway.refunds(), [[cancelled.order.totalCents], [expired.order.totalCents]]);
});

test('an unpaid page is asked about less often as time passes, and not after 25 hours', async (t) => {
  const { store, gateway, clock, checkOut, reconcile } = await openGatewayShop(t, { canClose: false });
  const { cancel, label } = await checkOut();
  await cancel();
  const minutesToNext = [];
  for (const minutes of [0, 10, 50, 600]) {
    clock.advance(minutes * MINUTE);
    await reconcile();
    minutesToNext.push(((await rowsOf(store, 'charges'))[0].askAt - clock.now()) / MINUTE);
  }
  assert.deepEqual(minutesToNext, [0, 1, 6, 15]);

  clock.advance(14 * HOUR);
  await reconcile();
  const asked = gateway.calls.length;
  clock.advance(HOUR);
  await reconcile();
  assert.equal(gateway.calls.length, asked);

  gateway.pay();
  await gateway.notify();
  await eventually('a notification still finds it', async () => (await label()) === 'Refunded');
});

test('an answer that is missing or makes no sense leaves the order confirming', async (t) => {
  const { store, checkOut, reconcile, reread } = await openGatewayShop(t);
  const { order, label } = await checkOut();
  const { outcome } = store.processor;
  for (const answer of [undefined, 'paid', { state: 'paid' }, { state: 'paid', amountCents: 25.3 }]) {
    store.processor.outcome = () => answer;
    await reconcile();
    assert.equal(await label(), 'Confirming payment');
  }
  const { revision } = await reread(order);
  store.processor.outcome = outcome;
  await reconcile();
  assert.equal(await label(), 'Awaiting payment');
  assert.ok((await reread(order)).revision > revision);
});

test('a provider that is down, or gives a page that is not on HTTPS, leaves the order for Retry', async (t) => {
  const { store, url, gateway, visit, checkOut } = await openGatewayShop(t);
  gateway.faults.open = 'fails';
  const { session, shown, label } = await checkOut();
  assert.equal(shown.status, 503);
  assert.match(await shown.text(), /Your order is saved/);

  const { open } = store.processor;
  for (const address of ['http://pay.example.invalid/1', 'javascript:alert(1)', '/pay', undefined]) {
    store.processor.open = () => ({ url: address, providerRef: '1' });
    assert.equal((await fetch(url + session.url, { redirect: 'manual' })).status, 503, address);
  }
  assert.equal(await label(), 'Awaiting payment');

  store.processor.open = open;
  gateway.faults = {};
  assert.match(await (await visit(session)).text(), /Mock gateway/);
});
