import { issueResetCode } from '../backend/accounts/resetCodes.js';
import { rejectTradingAccount } from '../backend/accounts/trading.js';
import { DEMO_PASSWORD } from '../backend/demo/people.js';
import { FARM, meOf, openFromAccount, storedOn } from './support/account.js';
import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/test.js';

test('details save once changed, and show everywhere at once', async ({ app, shop }) => {
  await openFromAccount(app, /^Edit Details/);
  await expect(app.button('Save')).toBeDisabled();
  await app.fill({ Name: 'Tāne O’Example 王', Phone: '+64 (0)21 123 4567', 'Company (optional)': '' });
  await app.tap('Save');
  await app.see('Details saved');
  await app.see('021 123 4567');
  await expect(app.text('Example Builders')).toHaveCount(0);
  await app.tab('Shop').click();
  await app.see('Kia ora, Tāne');
  expect(await meOf(await shop.as(FOREMAN))).toMatchObject({
    name: 'Tāne O’Example 王',
    phone: '0211234567',
    company: null,
  });
});

test('errors sit under their fields, are announced, and the first takes focus', async ({ app }) => {
  await openFromAccount(app, /^Edit Details/);
  await app.fill({ Name: ' ', Phone: '+61 412 345 678' });
  await app.tap('Save');
  await expect(app.field('Name')).toBeFocused();
  await expect(app.field('Phone')).toHaveAccessibleDescription(/8 to 11 digits/);
  await expect(app.page.getByRole('alert')).toHaveText([/Enter your name/, /8 to 11 digits/]);
  await app.field('Name').press('Enter');
  await expect(app.field('Phone')).toBeFocused();
});

test('a keyboard never hides the focused field or Save', async ({ app, page }) => {
  await app.signIn(FOREMAN);
  await app.open('/account/address');
  await app.field('Postcode').focus();
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(app.field('Postcode')).toBeInViewport({ ratio: 0.99 });
  await expect(app.button('Save')).toBeInViewport({ ratio: 0.99 });
});

test('leaving with unsaved changes asks first', async ({ app, page }) => {
  await openFromAccount(app, /^Edit Details/);
  await app.fill({ Name: 'Half typed' });
  await page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Half typed');
  await app.tap('Back');
  await app.tap('Discard changes');
  await app.tap(/^Edit Details/);
  await expect(app.field('Name')).toHaveValue('Demo Foreman');
});

test('typing outlives a server error, no signal, a restart and a 401', async ({ app, shop, page }) => {
  await openFromAccount(app, /^Edit Details/);
  await app.fill({ Name: 'Still Here' });
  await page.route('**/api/**', (route) => route.fulfill({ status: 500, json: {} }));
  await app.tap('Save');
  await app.see('Something went wrong at our end');
  await expect(app.button('Retry')).toBeEnabled();
  await app.regainSignal();
  await page.reload();
  await expect(app.field('Name')).toHaveValue('Still Here');
  await app.see('We kept what you typed earlier');
  await page.waitForLoadState('networkidle');

  const otherPhone = await shop.as(FOREMAN);
  await otherPhone.put('/me/password', { currentPassword: DEMO_PASSWORD, newPassword: 'another password' });
  await app.tap('Retry');
  await app.see('Your session has ended');
  await app.enterCredentials(FOREMAN, 'another password');
  await expect(app.field('Name')).toHaveValue('Still Here');
  await app.tap('Retry');
  await app.see('Details saved');
  expect((await meOf(otherPhone)).name).toBe('Still Here');
});

test('the later of two phones is told what changed and keeps its typing', async ({ app, shop }) => {
  const otherPhone = await shop.as(FOREMAN);
  await openFromAccount(app, /^Edit Details/);
  await app.fill({ Name: 'Mine' });
  await otherPhone.put('/me', { name: 'Theirs', phone: '0800 123 456' });
  await app.tap('Save');
  await app.see('Name is now “Theirs”. Phone is now “0800 123 456”.');
  await expect(app.field('Name')).toHaveValue('Mine');
  expect((await meOf(otherPhone)).name).toBe('Theirs');
  await app.tap('Save');
  await app.see('Details saved');
  expect(await meOf(otherPhone)).toMatchObject({ name: 'Mine', phone: '0800123456' });

  await app.tap(/^Saved addresses/);
  await app.tap('Edit: Yard');
  await app.fill({ 'Street address': '41 Example Street' });
  const [{ id }] = (await meOf(otherPhone)).addresses;
  await otherPhone.put(`/me/addresses/${id}`, { postcode: '8041' });
  await app.tap('Save');
  await app.see('Postcode is now “8041”');
  const deleteOnTheWay = (route) => otherPhone.delete(`/me/addresses/${id}`).then(() => route.continue());
  await app.page.route('**/api/me/addresses/*', deleteOnTheWay, { times: 1 });
  await app.tap('Save');
  await app.see('Deleted on another phone');
  await app.tap('Save');
  await app.see('41 Example Street, Hornby, Christchurch 8041');
});

test('the address book adds, sets the default and deletes', async ({ app }) => {
  const card = (name) => app.page.getByRole('group', { name });
  await openFromAccount(app, /^Saved addresses/, 'card@example.com');
  await app.tap('Add an address');
  await app.fill(FARM);
  await app.tap('Save');
  await expect(card('Farm')).toContainText('1180 Test Road, RD 2, Ōpōtiki 0626');
  await app.tap('Make default: Farm');
  await expect(card('Farm')).toContainText(/Default/);
  await expect(card('Shop')).not.toContainText(/Default/);
  await app.tap('Delete: Farm');
  await app.tap('Delete address');
  await expect(card('Farm')).toHaveCount(0);
  await expect(card('Shop')).toContainText(/Default/);
});

test('email and password change with the current password, which is never stored', async ({
  app,
  shop,
  page,
}) => {
  const otherPhone = await shop.as(FOREMAN);
  await openFromAccount(app, 'Change email');
  await app.fill({ 'New email': 'moved@example.com', 'Current password': 'not my password' });
  await app.tap('Save');
  await expect(app.field('Current password')).toHaveAttribute('aria-invalid', 'true');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('not my password');
  await app.fill({ 'Current password': DEMO_PASSWORD });
  await app.tap('Save');
  await app.see('Email changed');
  await app.see('moved@example.com');

  await app.tap('Change password');
  await app.fill({ 'Current password': DEMO_PASSWORD, 'New password': 'a new password' });
  await app.tap('Save');
  await app.see('Password changed');
  expect((await otherPhone.get('/me')).status).toBe(401);
  await page.waitForURL('**/account');
  await page.reload();
  await app.see('Demo Foreman');
});

test('a forgotten password is reset with the code that staff read out', async ({ app, shop }) => {
  const code = await issueResetCode(shop.store, Number((await meOf(await shop.as(FOREMAN))).id));
  await app.open('/sign-in');
  await app.tap('Forgot password?');
  await expect(app.button('Call 0800 000 100')).toBeVisible();
  await app.fill({ Email: FOREMAN, Code: code, 'New password': 'a new password' });
  await app.tap('Set new password');
  await app.see('Kia ora, Demo');
});

test('a trading number warns before losing verification, and can be sent again or removed', async ({
  app,
  shop,
}) => {
  const otherPhone = await shop.as(FOREMAN);
  await openFromAccount(app, /^Trading account TA-1001/);
  await expect(app.fact('Credit limit')).toContainText('$5,000.00');
  await app.fill({ 'Trading account number': 'TA-1002' });
  await app.tap('Save');
  await app.tap('Keep my verification');
  expect((await meOf(otherPhone)).tradingStatus).toBe('verified');
  await app.tap('Save');
  await app.tap('Change the number');
  await app.see('Account being checked');
  await expect(app.text('Credit limit')).toHaveCount(0);

  await rejectTradingAccount(shop.store, Number((await meOf(otherPhone)).id), 'TA-1002');
  await app.tap(/^Trading account TA-1002/);
  await app.tap('Ask us to check again');
  await expect(app.heading('Account')).toBeVisible();
  await app.see('Account being checked');
  await app.tap(/^Trading account TA-1002/);
  await app.tap('Remove this number');
  await app.see('No trading account');
});

test('deleting the account takes the password and clears the phone', async ({ app, shop, page }) => {
  await app.signIn('card@example.com');
  await app.addToCart('SAF-20010-L');
  await app.open('/orders');
  await app.saved('Market stall');
  await app.open('/account/delete');
  await app.fill({ 'Current password': DEMO_PASSWORD });
  await app.tap('Delete my account');
  await app.tap('Delete for good');
  await expect(app.heading('Kia ora')).toBeVisible();
  expect(await storedOn(page)).not.toMatch(
    /Shopkeeper|card@example|Market stall|Example Parade|session-token|"qty":1,"addedAt"/,
  );
  expect(
    (await shop.api.post('/auth/login', { email: 'card@example.com', password: DEMO_PASSWORD })).status,
  ).toBe(422);
});
