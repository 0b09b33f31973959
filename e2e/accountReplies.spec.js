// Account changes whose reply is lost or slow.
import { issueResetCode } from '../backend/accounts/resetCodes.js';
import { DEMO_PASSWORD } from '../backend/demo/people.js';
import { FARM, holdReplies, loseSignalAfter, meOf, openFromAccount, storedOn } from './support/account.js';
import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/test.js';

const NOT_KNOWN = 'We don’t know yet whether this went through';
const SHOPKEEPER = 'card@example.com';
const NEW_PASSWORD = 'a new password';
const NEWCOMER = {
  Name: 'Kiri Example',
  Phone: '21 123 4567',
  Email: 'kia@māori.nz',
  Password: NEW_PASSWORD,
};

const labelsOf = async (phone) =>
  (await meOf(phone)).addresses.map(({ label, postcode }) => `${label} ${postcode}`);

/** Lets requests through again, but not the probe, so the app goes on believing that it is offline. */
async function regainSignalUnnoticed(app) {
  await app.page.route('**/api/health', (route) => route.abort());
  await app.regainSignal();
}

const WRITES = {
  'Edit Details': {
    request: ['PUT', '/me'],
    done: 'Details saved',
    async send(app) {
      await openFromAccount(app, /^Edit Details/);
      await app.fill({ Phone: '64211234567' });
      await app.tap('Save');
    },
  },
  'Change email': {
    request: ['PUT', '/me/email'],
    done: 'Email changed',
    async send(app) {
      await openFromAccount(app, 'Change email');
      await app.fill({ 'New email': 'kia@māori.nz', 'Current password': DEMO_PASSWORD });
      await app.tap('Save');
    },
  },
  'Change password': {
    request: ['PUT', '/me/password'],
    done: 'Password changed',
    async send(app) {
      await openFromAccount(app, 'Change password');
      await app.fill({ 'Current password': DEMO_PASSWORD, 'New password': NEW_PASSWORD });
      await app.tap('Save');
    },
  },
  'Forgot password': {
    request: ['POST', '/auth/reset'],
    done: 'Kia ora, Demo',
    async send(app, shop) {
      const code = await issueResetCode(shop.store, Number((await meOf(await shop.as(FOREMAN))).id));
      await app.open('/forgot-password');
      await app.fill({ Email: FOREMAN, Code: code, 'New password': NEW_PASSWORD });
      await app.tap('Set new password');
    },
  },
  Register: {
    request: ['POST', '/auth/register'],
    done: 'Kia ora, Kiri',
    async send(app) {
      await app.open('/register');
      await app.fill(NEWCOMER);
      await app.tap('Create account');
    },
  },
  'Delete account': {
    request: ['DELETE', '/me'],
    done: 'Your account has been deleted',
    async send(app) {
      await app.signIn(SHOPKEEPER);
      await app.open('/account/address');
      await app.fill(FARM);
      await app.saved('0626');
      await app.open('/account/delete');
      await app.fill({ 'Current password': DEMO_PASSWORD });
      await app.tap('Delete my account');
      await app.tap('Delete for good');
    },
  },
};

for (const [name, { request, send, done }] of Object.entries(WRITES)) {
  test(`${name} says that it does not know, then finds out when the signal returns`, async ({
    app,
    shop,
    page,
  }) => {
    await loseSignalAfter(page, ...request);
    await send(app, shop);
    await app.see(NOT_KNOWN);
    await app.tap('Retry');
    await app.see(NOT_KNOWN);
    await app.regainSignal();
    await app.see(done);
  });
}

test('a deletion whose reply was lost clears the phone after a restart', async ({ app, page }) => {
  const { request, send, done } = WRITES['Delete account'];
  await loseSignalAfter(page, ...request);
  await send(app);
  await app.see(NOT_KNOWN);
  await regainSignalUnnoticed(app);
  await app.open('/account');
  await app.see(done);
  await expect(app.heading('Kia ora')).toBeVisible();
  expect(await storedOn(page)).not.toMatch(/1180 Test Road|card@example|session-token/);
});

test('a registration whose reply was lost is finished after a restart', async ({ app, shop, page }) => {
  const { request, send, done } = WRITES.Register;
  await loseSignalAfter(page, ...request);
  await send(app);
  await app.see(NOT_KNOWN);
  expect(await storedOn(page)).not.toContain(NEW_PASSWORD);
  await regainSignalUnnoticed(app);
  await page.reload();
  await expect(app.field('Name')).toHaveValue('Kiri Example');
  await app.fill({ Password: NEW_PASSWORD });
  await app.tap('Retry');
  await app.see(done);
  expect(await meOf(await shop.as('KIA@MĀORI.NZ', NEW_PASSWORD))).toMatchObject({
    email: 'kia@māori.nz',
    phone: '0211234567',
  });
});

test('a buyer’s own unanswered save is not another phone’s, even when typed back', async ({
  app,
  shop,
  page,
}) => {
  await openFromAccount(app, /^Edit Details/);
  await app.fill({ Name: 'Mistyped' });
  await loseSignalAfter(page, 'PUT', '/me');
  await app.tap('Save');
  await app.see(NOT_KNOWN);
  await app.tap('Back');
  await app.see('This may have gone through already');
  await app.tap('Stay');
  await app.fill({ Name: 'Demo Foreman', Phone: '21 123 4567' });
  await regainSignalUnnoticed(app);
  await app.tap('Retry');
  await app.see('Details saved');
  expect(await meOf(await shop.as(FOREMAN))).toMatchObject({ name: 'Demo Foreman', phone: '0211234567' });
});

for (const [title, typed, book] of [
  [
    'a different address is added beside it',
    { Label: 'Bach', 'Street address': '2 Sample Quay', Postcode: '3197' },
    ['Farm 0626', 'Bach 3197'],
  ],
  ['a correction leaves one address', { Postcode: '3197' }, ['Farm 3197']],
]) {
  test(`after an address’s reply is lost, ${title}`, async ({ app, shop, page }) => {
    await openFromAccount(app, /^Saved addresses/, SHOPKEEPER);
    await app.tap('Add an address');
    await app.fill(FARM);
    await loseSignalAfter(page, 'POST', '/me/addresses');
    await app.tap('Save');
    await app.see(NOT_KNOWN);
    await app.fill(typed);
    await regainSignalUnnoticed(app);
    await app.tap('Retry');
    await app.see('Address saved');
    expect(await labelsOf(await shop.as(SHOPKEEPER))).toEqual(['Shop 5012', ...book]);
  });

  test(`at Checkout too, ${title}`, async ({ app, shop, page }) => {
    await app.signIn(FOREMAN);
    const otherPhone = await shop.as(FOREMAN);
    const before = await labelsOf(otherPhone);
    await app.addToCart('SAF-20010-L');
    await app.goToCheckout();
    await app.chooseAddress(/^Another address/);
    await app.checkbox('Save to my addresses').click();
    await app.fill(FARM);
    await loseSignalAfter(page, 'POST', '/me/addresses');
    await app.tap(/^Place order/);
    await app.see('We don’t know yet');
    await app.regainSignal();
    await expect(app.text('We don’t know yet')).toHaveCount(0);
    await app.fill(typed);
    await app.tap(/^Place order/);
    await expect(app.heading('Order placed')).toBeVisible();
    expect(await labelsOf(otherPhone)).toEqual([...before, ...book]);
  });
}

test('typing during a slow save is kept, and saves next', async ({ app, shop, page }) => {
  await openFromAccount(app, /^Edit Details/);
  const release = await holdReplies(page, 'PUT', '/me');
  await app.fill({ Name: 'Sent First' });
  await app.tap('Save');
  await expect(app.button('Save')).toHaveAttribute('aria-busy', 'true');
  await app.fill({ 'Company (optional)': 'Typed Since Ltd' });
  release();
  await app.see('what you have typed since has not');
  await expect(app.field('Company (optional)')).toHaveValue('Typed Since Ltd');
  await app.tap('Save');
  await expect(app.heading('Account')).toBeVisible();
  expect(await meOf(await shop.as(FOREMAN))).toMatchObject({
    name: 'Sent First',
    company: 'Typed Since Ltd',
  });
});

test('Back during a slow save asks nothing, and the buyer still hears how it went', async ({ app, page }) => {
  await openFromAccount(app, /^Edit Details/);
  const releaseDetails = await holdReplies(page, 'PUT', '/me');
  await app.fill({ Name: 'Left Early' });
  await app.tap('Save');
  await app.tap('Back');
  await expect(app.heading('Account')).toBeVisible();
  releaseDetails();
  await app.see('Details saved');
  await app.see('Left Early');

  const releaseEmail = await holdReplies(page, 'PUT', '/me/email');
  await app.tap('Change email');
  await app.fill({ 'New email': SHOPKEEPER, 'Current password': DEMO_PASSWORD });
  await app.tap('Save');
  await app.tap('Back');
  await expect(app.heading('Account')).toBeVisible();
  releaseEmail();
  await app.see('An account already uses this email');
  await app.tap('Go back to it');
  await expect(app.field('New email')).toHaveValue(SHOPKEEPER);
});
