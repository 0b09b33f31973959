import { readFile } from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import { picture } from '../backend/testing/files.js';
import { expect, test } from './support/staff.js';

const PAGES = [
  '/orders?status=all',
  '/orders/6',
  '/orders/13',
  '/products',
  '/products/1',
  '/products/new',
  '/categories',
  '/categories/1',
  '/stock',
  '/stock/1',
  '/centres',
  '/centres/1',
  '/customers?status=all',
  '/customers/2',
  '/accounts',
  '/accounts/edit?number=TA-1001',
  '/enquiries',
  '/enquiries/1',
  '/files',
  '/files/2',
  '/refunds',
  '/staff',
  '/staff/1',
  '/activity',
  '/no-such-page',
];

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 320],
]) {
  test(`every page passes axe and fits, ${colorScheme} at ${width} wide`, async ({
    staff: { page, open, press },
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    async function check(name) {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(width);
    }
    for (const path of PAGES) await open(path).then(() => check(path));
    await press('Sign out');
    await expect(page.getByLabel('Password')).toBeVisible();
    await check('sign-in');
  });
}

test('a stock file is previewed and applied, reaches buyers, and comes back in the export', async ({
  staff,
  app,
}) => {
  const { page } = staff;
  const buffer = Buffer.from(
    '\uFEFFMorning stock\r\n\r\nSKU;Warehouse;Taupo\r\nSAF-20010-L;7;1 250\r\nTotal;7;1 250\r\n',
  );
  await staff.follow('Import and export');
  await page
    .getByLabel('File', { exact: true })
    .setInputFiles({ name: 'morning.csv', mimeType: 'text/csv', buffer });
  await staff.press('Preview');
  await staff.see('2 updated, 0 unchanged, 1 skipped');
  await staff.press('Apply');
  await staff.see('Imported. Stock figures');

  await app.openSku('SAF-20010-L');
  await app.see('Low stock (7)');
  await staff.open('/files');
  const [download] = await Promise.all([page.waitForEvent('download'), staff.follow('Download Stock')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('SAF-20010-L,TUO,1250\r\n');
});

test('a new product, with a picture, is on the phone', async ({ staff, app }) => {
  const { page } = staff;
  await staff.follow('Catalogue');
  await staff.follow('New product');
  const typed = {
    Name: 'Kneeling Pad',
    Brand: 'Kauri',
    'Product code': 'PAD',
    'SKU of new variant 1': 'PAD-1',
    'Price of new variant 1': 'twelve',
    'Warehouse stock of new variant 1': '4',
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByLabel('Category').selectOption('Safety');
  await staff.press('Create product');
  await expect(page.getByLabel('Price of new variant 1')).toBeFocused();
  await page.getByLabel('Price of new variant 1').fill('12.90');
  await staff.press('Create product');

  await page
    .getByLabel('Add pictures')
    .setInputFiles({ name: 'pad.png', mimeType: 'image/png', buffer: await picture('teal', 600) });
  await staff.press('Upload');
  await expect(page.getByAltText('Picture 1')).toHaveJSProperty('naturalWidth', 288);

  await app.openSku('PAD-1');
  await app.see('$14.84');
  await app.see('Low stock (4)');
});

test('saving one form asks before it loses typing in another', async ({
  staff: { page, open, press, click },
}) => {
  await open('/products/1');
  await page.getByLabel('Brand').pressSequentially(' Pro');
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));
  await click(page.getByRole('button', { name: 'Save variants' }), { noWaitAfter: true });
  expect(await asked).toBe('beforeunload');
  await press('Save details');
  await expect(page.getByRole('status')).toHaveText('Saved.');
});

test('an order prints with the supplier and the goods, and no controls', async ({ staff }) => {
  const { page } = staff;
  await staff.open('/orders/13');
  await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByText('GST number 000-000-000')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
  await expect(page.getByRole('button').or(page.getByRole('navigation'))).toHaveCount(0);
});
