import AxeBuilder from '@axe-core/playwright';
import { ADDRESS, submitCard } from '../backend/testing/buyers.js';
import { expect, test } from './support/staff.js';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

test('staff supply a line short, dispatch with tracking and print the receipt', async ({ staff, shop }) => {
  const { page } = staff;
  await shop.addProduct('SHORT-1', { price: '25.00' });
  const buyer = await shop.as('card@example.com');
  const lines = [{ variantId: (await shop.find('SHORT-1')).variantId, qty: 10, unitCents: 2500 }];
  const request = { lines, deliveryType: 'courier', address: ADDRESS, paymentMethod: 'card' };
  const { order, paymentSession } = (await buyer.post('/orders', request, { 'idempotency-key': 'short' }))
    .body;
  await submitCard(shop.url, paymentSession);
  await buyer.post(`/orders/${order.id}/cancel-request`);

  await staff.open(`/orders/${order.id}`);
  await page.getByLabel('Why it is going ahead').fill('As agreed by phone.');
  await staff.press('Decline the request');
  await staff.press('Start processing');

  await staff.click(page.getByText('Supply fewer of an item'));
  const quantity = page.getByLabel('Quantity that the buyer gets');
  await quantity.fill('70');
  await page.getByLabel('Note about this item').fill('More next week.');
  await staff.press('Supply fewer');
  await staff.see('The quantity is 10 now, and can only be lowered.');
  await expect(quantity).toBeFocused();
  await expectAccessible(page);
  await quantity.fill('7');
  await staff.press('Supply fewer');
  await staff.see('Refunded $86.25');

  await page.getByLabel('Carrier').fill('NZ Post');
  // A barcode scanner ends with Enter.
  await page.getByLabel('Tracking number').pressSequentially('AB123456789NZ\n');
  await staff.see(`${order.number} is now dispatched`);
  expect((await buyer.get(`/orders/${order.id}`)).body).toMatchObject({
    tracking: { carrier: 'NZ Post', number: 'AB123456789NZ' },
    shortSupplies: [{ qty: 7, note: 'More next week.' }],
  });
  // A4, less its margins.
  await page.setViewportSize({ width: 700, height: 1000 });
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('cell', { name: '$175.00' })).toBeInViewport({ ratio: 0.99 });
  await page.emulateMedia({ media: 'screen' });

  await staff.follow('GST receipt');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(`GST receipt ${order.number}`);
  await expectAccessible(page);
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('navigation')).toBeHidden();
  for (const text of ['GST number', '$26.25', '$201.25']) await expect(page.getByText(text)).toBeVisible();
});
