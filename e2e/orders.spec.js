import { moveOrder } from '../backend/orders/status.js';
import { orderRequest } from '../backend/testing/buyers.js';
import { FOREMAN } from './support/demo.js';
import { expect, test } from './support/test.js';

const rows = (app) => app.button(/^Order W/);

test('My Orders filters by status, finds a reference, and pages', async ({ app, shop }) => {
  await shop.addProduct('NUT', { price: '1.00' });
  const phone = await shop.as(FOREMAN);
  const nut = { id: (await shop.find('NUT')).variantId, priceCents: 100 };
  for (let n = 1; n <= 24; n++)
    await phone.post('/orders', orderRequest([[nut, 1]], { reference: `Batch ${n}` }), {
      'idempotency-key': `batch-key-${n}`,
    });
  await app.signIn(FOREMAN);
  await app.open('/orders');
  await expect(rows(app).first()).toContainText('Batch 24');
  await app.scrollTo(app.button(/Yard stock/));

  await app.radio('Ready for pickup').click();
  await expect(rows(app)).toHaveText([/Job 2236 steel/]);
  await app.page.getByRole('searchbox').fill('deck');
  await app.see('No orders match');
  await app.radio('All').click();
  await expect(rows(app)).toHaveText([/Job 2231 deck/]);
});

test('an order shows its GST and its timeline in NZ time, and refreshes on focus', async ({ app, shop }) => {
  await app.signIn(FOREMAN);
  await app.addToCart('SAF-20010-L');
  const number = await app.placeOrder({ centre: 'Hornby' });
  await app.tap('View order');
  await app.see('GST number 000-000-000');
  const steps = app.page.getByRole('list', { name: 'Progress' }).getByRole('listitem');
  await expect(steps).toHaveText([/Placed/, /ProcessingStill to come/, /Ready for pickup/, /Collected/]);

  await app.tap('Contact us about this order');
  await expect(app.field('Order number (optional)')).toHaveValue(number);
  const [order] = (await (await shop.as(FOREMAN)).get('/orders')).body.items;
  const later = { ...shop.store, clock: { now: () => Date.parse('2040-07-01T19:05:00Z') } };
  await moveOrder(later, Number(order.id), 'processing', 'test');
  await app.tap('Back');
  await expect(steps.nth(1)).toContainText('2 Jul 2040, 7:05am');
  await expect(app.button('Request cancellation')).toHaveCount(0);
});

test('cancellation can be requested while an order is placed', async ({ app }) => {
  await app.signIn(FOREMAN);
  await app.open('/orders');
  await app.tap(/Job 2240/);
  await app.tap('Request cancellation');
  await expect(app.sheet()).toContainText('comes off your trading account');
  await expect(app.sheet()).not.toContainText('card');
  await app.tap('Send the request');
  await app.see('Cancellation requested');
});

test('Reorder uses today’s prices and names what was reduced', async ({ app, shop }) => {
  await shop.load('catalogue', [{ sku: 'SAF-20010-L', price: '20.00' }]);
  await shop.setStock('SAF-20010-L', { warehouse: 5 });
  await app.signIn(FOREMAN);
  await app.open('/orders');
  await app.page.getByRole('searchbox').fill('yard stock');
  await app.tap(/Yard stock/);
  await app.tap('Reorder');
  await expect(app.sheet()).toContainText(/Rigger Glove L\s*Reduced from 12 to 5/);
  await app.tap('View cart');
  await app.see('$23.00 each');
});

test('an enquiry is checked, and may name only the buyer’s own order', async ({ app, shop }) => {
  const [theirs] = (await (await shop.as('card@example.com')).get('/orders')).body.items;
  await app.signIn(FOREMAN);
  await app.open('/contact');
  await app.radio('Centres').click();
  await expect(app.centreRows().first()).toContainText(/Albany.*Open/);
  await app.radio('Write to us').click();
  await app.fill({ 'Order number (optional)': theirs.number, Message: 'Too short' });
  await app.tap('Send message');
  await expect(app.field('Message')).toHaveAccessibleDescription(/at least 10/);
  await app.fill({ Message: 'Where has my order got to?' });
  await app.tap('Send message');
  await expect(app.field('Order number (optional)')).toHaveAttribute('aria-invalid', 'true');
  await app.fill({ 'Order number (optional)': '' });
  await app.tap('Send message');
  await app.see('Message sent');
  const sent = await shop.store.db.selectFrom('enquiries').select('message').execute();
  expect(sent).toContainEqual({ message: 'Where has my order got to?' });
});
