import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../core/time.js';
import { addBuyer, orderRequest, PASSWORD } from '../../testing/buyers.js';
import { everything, withSamples } from '../../testing/files.js';
import { shownValues, signedInStaff, startOffice } from '../../testing/office.js';
import { assertRefused } from '../../testing/shop.js';

const me = async (buyer) => (await buyer.get('/me')).body;

test("staff see the account's contact, then verify or reject the number that they saw", async (t) => {
  const shop = await startOffice(t);
  const { office } = shop;
  await withSamples(shop.store, ['accounts']);
  const buyer = await addBuyer(shop, { name: 'New Apprentice', tradingAccountNo: 'ta 100' });
  const path = `/customers/${buyer.id}`;
  assert.match((await office.get('/customers')).text, /New Apprentice [^V]*To verify [^@]*$/);
  assert.match((await office.get(path)).text, /Example Builders Account contact 03 000 0100/);

  await office.post(`${path}/reject`, { number: 'ta 100' });
  assert.equal((await me(buyer)).tradingStatus, 'rejected');
  await buyer.put('/me', { tradingAccountNo: 'TA-200' });
  assert.equal((await office.post(`${path}/verify`, { number: 'ta 100' })).status, 409);
  assert.equal((await me(buyer)).tradingStatus, 'pending');

  const page = await office.post(`${path}/verify`, { number: 'TA-200' });
  assert.match(page.text, /Verified for trading account TA-200 [^·]+· staff@example.com/);
  assert.equal((await me(buyer)).availableCreditCents, 25_050);
});

test("an account's limit and other balance are set, and it is not created twice", async (t) => {
  const { office, buyer, order } = await startOffice(t);
  const { number, totalCents } = await order();
  const path = '/accounts/edit?number=ta100';
  const shown = shownValues(await office.get(path));
  assert.match((await office.post(path, { ...shown, settled_through: '1/1/2099' })).text, /has not come yet/);

  const page = await office.post(path, { ...shown, credit_limit: '2,000', other_balance: '500' });
  assert.match(page.text, new RegExp(`Unsettled orders .*${number}.*Credit limit "1000.00" to "2000.00"`));
  assert.equal((await me(buyer)).availableCreditCents, 150_000 - totalCents);

  assert.match(
    (await office.post('/accounts/edit', { trading_account_no: 'TA 100' })).text,
    /already exists/,
  );
  await office.post('/accounts/edit', { trading_account_no: '00417' });
  assert.match(
    (await office.post('/accounts/edit', { trading_account_no: '417' })).text,
    /00417.*Excel|Excel.*00417/,
  );
  await office.post('/accounts/edit', { trading_account_no: 'A/1?', credit_limit: '5' });
  assert.match((await office.get('/accounts?q=a/1')).text, /A\/1\? \$5.00 \$0.00 \$5.00/);
});

test("an edit does not replace a colleague's later one to the same field unasked", async (t) => {
  const { office, buyer } = await startOffice(t);
  const path = '/accounts/edit?number=ta100';
  const shown = shownValues(await office.get(path));
  await office.post(path, { ...shown, credit_limit: '0', name: 'On stop' });

  const refused = await office.post(path, { ...shown, credit_limit: '1500' });
  assert.equal(refused.status, 409);
  assert.match(refused.text, /has since been changed to "0.00"/);
  assert.match(refused.html, /name="name"[^>]*value="On stop"[^]*value="1500"/);
  assert.equal((await me(buyer)).creditLimit, 0);

  await office.post(path, { ...shownValues(refused), credit_limit: '1500' });
  assert.equal((await me(buyer)).creditLimit, 150_000);
  assert.equal((await office.post(path, { ...shown, other_balance: '5' })).status, 200);
});

test("a page left open does not reverse a colleague's decision, or verify somebody else", async (t) => {
  const shop = await startOffice(t);
  const { office } = shop;
  const buyer = await addBuyer(shop, { tradingAccountNo: 'TA-100' });
  const leftOpen = await office.get(`/customers/${buyer.id}`);
  await office.press(leftOpen, 'Reject');
  assert.equal((await office.press(leftOpen, 'Verify for TA-100')).status, 409);
  await buyer.put('/me', { tradingAccountNo: 'TA-100' });
  const askedAgain = await office.press(leftOpen, 'Verify for TA-100');
  await buyer.put('/me', { name: 'Somebody Else' });
  const renamed = await office.press(askedAgain, 'Verify for TA-100');
  assert.equal((await me(buyer)).tradingStatus, 'pending');

  await office.press(renamed, 'Verify for TA-100');
  assert.equal((await me(buyer)).tradingStatus, 'verified');
});

test('a password code is shown once, outlives a reload or a resent form, and lets the buyer in', async (t) => {
  const { office, buyer, api } = await startOffice(t);
  const form = await office.get('/customers/1');
  const page = await office.press(form, 'Issue a password code');
  const [, code] = /Password code (\d{8})/.exec(page.text);
  assert.equal(page.path, '/customers/1');
  const { text } = await office.get(page.path);
  assert.ok(text.includes('Issued a password code') && !text.includes(code));
  assert.equal((await office.press(form, 'Issue a password code')).status, 409);
  assert.equal(
    (await api.post('/auth/reset', { email: buyer.email, code, newPassword: 'a new password' })).status,
    200,
  );
});

test("a buyer's own changes show beside Issue a password code, and cannot be buried", async (t) => {
  const shop = await startOffice(t);
  const { office, buyer, clock } = shop;
  await buyer.put('/me', { name: 'Test Buyer', phone: '021-000-0000' });
  assert.doesNotMatch((await office.get('/customers/1')).text, /Changed by the customer/);

  await buyer.put('/me', { phone: '027 555 0199', company: 'New Firm' });
  await buyer.put('/me/email', { email: 'new@example.com', password: PASSWORD });
  for (let count = 1; count <= 20; count++) await buyer.put('/me', { name: `Name ${count}` });
  const [beside] = /Changed by the customer.*Issue a password code/.exec(
    (await office.get('/customers/1')).text,
  );
  for (const words of [
    'Phone "021 000 0000" to "027 555 0199" 10 Mar 2027',
    'Company "" to "New Firm"',
    `Email "${buyer.email}" to "new@example.com"`,
    'Name "Name 19" to "Name 20"',
    'This phone number is new',
  ]) {
    assert.ok(beside.includes(words), `${words} in ${beside}`);
  }

  clock.advance(30 * DAY);
  const later = await signedInStaff(shop, 'later@example.com');
  assert.doesNotMatch((await later.get('/customers/1')).text, /number is new/);
});

test('a blocked buyer loses their unpaid order and cannot place another, but can still read', async (t) => {
  const { office, buyer, api, order, variants } = await startOffice(t);
  const [onAccount, unpaid] = [await order(), await order({ paymentMethod: 'card' })];
  const blocked = await office.press(await office.get('/customers/1'), 'Yes, block them');
  assert.match((await office.get('/customers?status=blocked')).text, /Test Buyer.*Verified Blocked/);

  for (const paymentMethod of ['account', 'card']) {
    const reply = await buyer.order(orderRequest([[variants['GLV-M'], 1]], { paymentMethod }));
    assertRefused(reply, 422, 'blocked');
    assert.match(reply.body.message, /0800 000 000/);
  }
  const { token } = (await api.post('/auth/login', { email: buyer.email, password: PASSWORD })).body;
  const { items } = (await api.as(token).get('/orders')).body;
  assert.deepEqual(
    items.map(({ number, status }) => `${number} ${status}`),
    [`${unpaid.number} cancelled`, `${onAccount.number} placed`],
  );

  await office.press(blocked, 'Unblock');
  await order({ paymentMethod: 'card' });
});

test('an enquiry is read and closed', async (t) => {
  const { office, buyer } = await startOffice(t);
  await buyer.post('/enquiries', { topic: 'product', message: 'Do these come in orange?' });
  assert.match((await office.get('/enquiries')).text, /A product Do these come in orange\? Open/);
  assert.match((await office.post('/enquiries/1/close')).text, /Enquiry closed.*No enquiries here/);
  assert.match((await office.get('/enquiries?q=orange')).text, /orange\? Closed/);
  assert.match((await office.get('/enquiries/1')).text, /Closed by staff@example.com on 10 Mar 2027/);
});

test("the record of changes keeps nothing of a deleted buyer's", async (t) => {
  const shop = await startOffice(t);
  const details = { name: 'Departing Buyer', email: 'departing@example.com', phone: '0219876543' };
  const buyer = await addBuyer(shop, { ...details, tradingAccountNo: 'TA-100' });
  await buyer.post('/enquiries', { topic: 'account', message: 'Please verify my account.' });
  for (const path of [
    `/customers/${buyer.id}/verify`,
    `/customers/${buyer.id}/reset-code`,
    '/enquiries/1/close',
  ]) {
    assert.equal((await shop.office.post(path, { number: 'TA-100' })).status, 200);
  }
  assert.equal((await buyer.delete('/me', { password: PASSWORD })).status, 204);
  const stored = JSON.stringify(await everything(shop.store));
  for (const detail of Object.values(details)) assert.ok(!stored.includes(detail), detail);
});
