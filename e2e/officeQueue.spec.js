import { randomUUID } from 'node:crypto';
import { SESSION_MS } from '../backend/office/staff.js';
import { moveOrder } from '../backend/orders/status.js';
import { orderRequest } from '../backend/testing/buyers.js';
import { expect, test } from './support/staff.js';

const SKU = 'TEST-STRAP';
const soon = expect.configure({ timeout: 15_000 });

let buyer;
let place;

// The demo store has no orders at this centre.
test.beforeEach(async ({ shop, staff }) => {
  await shop.addProduct(SKU, { stock: { Invercargill: 50 } });
  const centre = (await shop.api.get('/centres')).body.items.find(({ name }) => name === 'Invercargill');
  const request = orderRequest([[{ id: (await shop.find(SKU)).variantId, priceCents: 1000 }, 1]], { centre });
  buyer = await shop.as('verified@example.com');
  place = async () => (await buyer.post('/orders', request, { 'idempotency-key': randomUUID() })).body.order;

  await staff.page.getByLabel('Centre').selectOption('Invercargill');
  await staff.press('Search');
  await staff.see('No orders here');
});

test('a new order and a cancel request appear, and typing carries on', async ({ staff }) => {
  const { page } = staff;
  await page.getByRole('searchbox').pressSequentially('Smth');
  for (const key of ['ArrowLeft', 'ArrowLeft']) await page.keyboard.press(key);

  const order = await place();
  await soon(page.getByRole('link', { name: order.number })).toBeVisible();
  await expect(page).toHaveTitle('(1) Orders · Back office');
  await buyer.post(`/orders/${order.id}/cancel-request`);
  await soon(page.getByRole('link', { name: 'Cancel requests 1' })).toBeVisible();
  await expect(page).toHaveTitle('(1) 1 cancel request · Orders · Back office');

  await page.keyboard.type('i');
  await expect(page.getByRole('searchbox')).toHaveValue('Smith');
});

test('a redraw neither breaks a click nor gives it to another order', async ({ staff, shop }) => {
  const { page } = staff;
  const [first, second, third] = [await place(), await place(), await place()];
  const cancel = ({ id }) => moveOrder(shop.store, Number(id), 'cancelled', 'colleague@example.com');
  const linkTo = ({ number }) => page.getByRole('link', { name: number });
  await staff.open('/orders');

  await linkTo(first).hover();
  await page.mouse.down();
  await cancel(first);
  await soon(page).toHaveTitle(/^\(2\)/);
  await page.mouse.up();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Order ${first.number}`);

  await staff.open('/orders');
  await linkTo(third).focus();
  await linkTo(second).hover();
  // With the page's clock stopped, the click comes at the very instant of the redraw.
  await page.clock.setFixedTime(Date.now() + 60_000);
  await cancel(second);
  await soon(linkTo(second)).toBeHidden();
  await expect(linkTo(third)).toBeFocused();
  await page.mouse.down();
  await page.mouse.up();
  await soon(linkTo(await place())).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 120_000);
  await linkTo(third).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`Order ${third.number}`);
});

test('the queue says when it cannot update, and when the session has ended', async ({ staff, shop }) => {
  const { page } = staff;
  await page.route('**/orders/refresh*', (route) => route.abort());
  await soon(page.getByText('The server is not answering')).toBeVisible();
  await page.unrouteAll();
  await soon(page).toHaveTitle('Orders · Back office');

  shop.advanceClock(SESSION_MS);
  await soon(page).toHaveTitle('Signed out · Back office');
  await staff.follow('Sign in again');
  await staff.signIn();
  await expect(page.getByLabel('Centre').locator(':checked')).toHaveText('Invercargill');
});
