// What a form shows when the account changes elsewhere, or the buyer comes back to it.
import { verifyTradingAccount } from '../backend/accounts/trading.js';
import { DEMO_PASSWORD } from '../backend/demo/people.js';
import { meOf, openFromAccount } from './support/account.js';
import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/test.js';

const NUMBER = 'Trading account number';

/** Opens the trading screen with a number that is being checked. Gives the function that verifies it. */
async function awaitVerification(app, shop) {
  const { body: me } = await (await shop.as('card@example.com')).put('/me', { tradingAccountNo: 'TA-7777' });
  await openFromAccount(app, /^Trading account TA-7777/, me.email);
  await expect(app.field(NUMBER)).toHaveValue('TA-7777');
  return () => verifyTradingAccount(shop.store, Number(me.id), 'TA-7777');
}

test('keeping the verification keeps the number in its field', async ({ app }) => {
  await openFromAccount(app, /^Trading account TA-1001/);
  await app.tap('Remove this number');
  await app.tap('Keep my verification');
  await expect(app.field(NUMBER)).toHaveValue('TA-1001');
  await expect(app.button('Save')).toBeDisabled();
});

test('an open trading screen shows a verification, and that there is no limit yet', async ({ app, shop }) => {
  const verify = await awaitVerification(app, shop);
  await verify();
  await expect(app.text('This account has no credit limit yet').first()).toBeVisible({ timeout: 30_000 });
  await expect(app.text('You can order on account')).toHaveCount(0);
});

test('a verification granted a moment ago is not lost without the warning', async ({ app, shop }) => {
  const verify = await awaitVerification(app, shop);
  await app.fill({ [NUMBER]: 'TA-8888' });
  await verify();
  await app.tap('Save');
  await app.see('Lose your verification?');
});

test('the same email is not a change', async ({ app }) => {
  await openFromAccount(app, 'Change email');
  await app.fill({ 'New email': FOREMAN, 'Current password': DEMO_PASSWORD });
  await app.tap('Save');
  await expect(app.field('New email')).toHaveAccessibleDescription(/already your email/);
});

test('Forgot password starts with the email just typed', async ({ app }) => {
  await app.open('/sign-in');
  await app.fill({ Email: FOREMAN });
  await app.tap('Forgot password?');
  await expect(app.field('Code')).toBeVisible();
  await expect(app.field('Email')).toHaveValue(FOREMAN);
});

test('an address deleted elsewhere during an ended session keeps every field', async ({ app, shop }) => {
  const otherPhone = await shop.as(FOREMAN);
  const [yard] = (await meOf(otherPhone)).addresses;
  await openFromAccount(app, /^Saved addresses/);
  await app.tap('Edit: Yard');
  await app.fill({ 'Street address': '41 Example Street' });
  async function meanwhile(route) {
    await otherPhone.put('/me/password', { currentPassword: DEMO_PASSWORD, newPassword: 'another password' });
    await otherPhone.delete(`/me/addresses/${yard.id}`);
    await route.continue();
  }
  await app.page.route('**/api/me/addresses/*', meanwhile, { times: 1 });
  await app.tap('Save');
  await app.enterCredentials(FOREMAN, 'another password');
  await app.see('Deleted on another phone');
  await app.tap('Save');
  await app.see(`41 Example Street, Hornby, Christchurch ${yard.postcode}`);
});

test('an unsent enquiry stays with its own order', async ({ app, shop }) => {
  const [first, second] = (await (await shop.as(FOREMAN)).get('/orders')).body.items;
  await app.signIn(FOREMAN);
  await app.open(`/contact?orderNumber=${first.number}`);
  await app.fill({ Message: 'Two boxes were crushed' });
  await app.saved('crushed');
  await app.open(`/contact?orderNumber=${second.number}`);
  await expect(app.field('Order number (optional)')).toHaveValue(second.number);
  await expect(app.field('Message')).toHaveValue('');
  await app.open(`/contact?orderNumber=${first.number}`);
  await app.loseNextReply('POST', '/enquiries');
  await app.tap('Send message');
  await app.see('Message sent');
  const sent = shop.store.db
    .selectFrom('enquiries')
    .select('orderNumber')
    .where('message', '=', 'Two boxes were crushed');
  expect(await sent.execute()).toEqual([{ orderNumber: first.number }]);
});
