import { utimes, writeFile } from 'node:fs/promises';
import { DAY } from '../backend/core/time.js';
import { expect, test } from './support/staff.js';

test("yesterday's stock file, uploaded today, does not replace today's count", async ({ staff, shop }) => {
  await shop.setStock('SAF-20010-L', { warehouse: 2 });
  const file = test.info().outputPath('yesterday.csv');
  await writeFile(file, 'sku,location,qty\nSAF-20010-L,warehouse,10\n');
  await utimes(file, new Date(), new Date(Date.now() - DAY));

  await staff.open('/files');
  await staff.page.getByLabel('File', { exact: true }).setInputFiles(file);
  await staff.press('Preview');
  await expect(staff.page.getByRole('button', { name: 'Apply' })).toBeVisible();
  await staff.see('when the file was last saved');
  await staff.see('at Warehouse stays 2, not 10');
});
