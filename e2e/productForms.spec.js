import { expect, test } from './support/staff.js';

test('rows for new variants appear as they are filled in, and survive a refusal', async ({ staff }) => {
  const { page } = staff;
  const sizes = ['XS', 'S', 'M', 'L', 'XL', '2XL'];
  await staff.open('/products/new');
  await page.getByLabel('Name', { exact: true }).fill('Test Parka');
  await page.getByLabel('Brand').fill('Kauri');
  await page.getByLabel('Product code').fill('PARKA');
  await page.getByLabel('Category').selectOption({ index: 1 });
  for (const [at, size] of sizes.entries()) {
    await page.getByLabel(`SKU of new variant ${at + 1}`).fill(`PARKA-${size}`);
    await page.getByLabel(`Options of new variant ${at + 1}`).fill(`Size: ${size}`);
    await page.getByLabel(`Price of new variant ${at + 1}`).fill(size === 'XL' ? '0' : '89');
  }
  await staff.press('Create product');
  await staff.see('Nothing can be on sale at $0');
  await expect(page.getByLabel('SKU of new variant')).toHaveCount(sizes.length + 1);

  await page.getByLabel('Price of new variant 5').fill('89');
  await staff.press('Create product');
  await staff.see('Product created');
  await expect(page.getByLabel('Price of PARKA-')).toHaveCount(sizes.length);
});
