import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBuyer, PASSWORD } from '../../testing/buyers.js';
import { everything, withSamples } from '../../testing/files.js';
import { shownValues, startOffice } from '../../testing/office.js';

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
  await office.post('/accounts/edit', { trading_account_no: 'A/1?', credit_limit: '5' });
  assert.match((await office.get('/accounts?q=a/1')).text, /A\/1\? \$5.00 \$0.00 \$5.00/);
});

test('a password code is shown once and lets the buyer in', async (t) => {
  const { office, buyer, api } = await startOffice(t);
  const [, code] = /Password code (\d{8})/.exec((await office.post('/customers/1/reset-code')).text);
  const { text } = await office.get('/customers/1');
  assert.ok(text.includes('Issued a password code') && !text.includes(code));
  assert.equal(
    (await api.post('/auth/reset', { email: buyer.email, code, newPassword: 'a new password' })).status,
    200,
  );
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
