// The page's clock is held still, so that two clicks are a double click however slow the machine is.
import { picture } from '../backend/testing/files.js';
import { expect, test } from './support/staff.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function middleOf(control) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return [x + Math.min(width / 2, 40), y + height / 2];
}

/** Stops the clock a second from now. Gives a way to move it on, and the forms posted from here. */
async function stopClock(page) {
  await page.waitForLoadState();
  let now = Date.now();
  const pass = (milliseconds) => page.clock.setFixedTime((now += milliseconds));
  await pass(1000);
  const posted = [];
  page.on('request', (request) => request.method() === 'POST' && posted.push(request.url().split('/').pop()));
  return { pass, posted };
}

/** A double click whose second half lands on the next page, which says `result`. Gives the forms posted. */
async function doubleClick({ page, see }, control, result) {
  const spot = await middleOf(control);
  const { pass, posted } = await stopClock(page);
  await page.mouse.click(...spot);
  await see(result);
  await page.waitForLoadState();
  await pass(300);
  await page.mouse.click(...spot);
  await page.reload();
  return posted;
}

test('a double click on Verify does not reject', async ({ staff }) => {
  await staff.open('/customers');
  await staff.follow('Demo Plumber');
  const verify = button(staff.page, 'Verify for TA-1002');
  expect(await doubleClick(staff, verify, 'Verified for trading account')).toEqual(['verify']);
  await expect(button(staff.page, 'Withdraw verification')).toBeVisible();
});

test('a step that has just appeared waits 600 ms, wherever the last click was', async ({ staff, shop }) => {
  const { page } = staff;
  const { id } = await shop.store.db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'processing')
    .executeTakeFirstOrThrow();
  await staff.open(`/orders/${id}`);
  const next = page.getByRole('button', { name: /^Mark (collected|delivered)/ });
  const { pass, posted } = await stopClock(page);
  await page.getByRole('button', { name: /^Mark (ready|dispatched)/ }).press('Enter');
  await next.waitFor();
  await page.waitForLoadState();

  await pass(599);
  await next.click();
  expect(posted).toHaveLength(1);
  await pass(1);
  await next.click();
  await expect(page.getByRole('status')).toContainText(/is now (collected|delivered)/);
  expect(posted).toHaveLength(2);
});

test('a double click on Remove takes one picture', async ({ staff }) => {
  const { page } = staff;
  await staff.open('/products/1');
  const file = async (colour) => ({ name: 'a.png', mimeType: 'image/png', buffer: await picture(colour) });
  await page.getByLabel('Add pictures').setInputFiles([await file('red'), await file('blue')]);
  await staff.press('Upload');
  await staff.see('added 2 pictures');
  const before = await button(page, 'Remove').count();
  expect(await doubleClick(staff, button(page, 'Remove').first(), 'removed a picture')).toEqual(['remove']);
  await expect(button(page, 'Remove')).toHaveCount(before - 1);
});

test('a double click on a link does not follow the link that takes its place', async ({ staff }) => {
  const { page } = staff;
  await staff.open('/stock?page=2');
  await page.setViewportSize({ width: 1280, height: 6000 });
  await stopClock(page);
  const next = page.getByRole('link', { name: 'Next', exact: true });
  const [clientX, clientY] = await middleOf(next);
  await page.mouse.click(clientX, clientY);
  await staff.see('Page 3');
  // Rows differ in height, so the second half is sent to the link itself.
  const followed = await next.evaluate(
    (link, spot) => link.dispatchEvent(new MouseEvent('click', { ...spot, detail: 1, cancelable: true })),
    { clientX, clientY },
  );
  expect(followed).toBe(false);
});

test('a double click opens a confirmation once, and a neighbour already there takes its click', async ({
  staff,
  shop,
}) => {
  const { page } = staff;
  const { id } = await shop.store.db
    .selectFrom('orders')
    .select('id')
    .where('status', 'in', ['placed', 'processing'])
    .where('paymentMethod', '=', 'account')
    .where('cancelRequestedAt', 'is', null)
    .executeTakeFirstOrThrow();
  await staff.open(`/orders/${id}`);
  const { posted } = await stopClock(page);
  const { x, y } = await page.getByText('Cancel this order').boundingBox();
  await page.mouse.dblclick(x + 40, y + 10);
  await expect(button(page, 'Yes, cancel')).toBeVisible();
  await button(page, 'Yes, cancel').click();

  await page.mouse.click(x + 40, y - 15);
  await expect(button(page, 'Yes, it is settled')).toBeVisible();
  expect(posted).toEqual([]);
});

test('typing survives the end of a session', async ({ staff, shop }) => {
  const { page } = staff;
  await staff.open('/products/1');
  await page.getByLabel('Description').fill('Typed before lunch.\nSaved after it.');
  await shop.store.db.deleteFrom('staffSessions').execute();
  await staff.press('Save details');
  await staff.signIn();
  await staff.press('Save it now');
  await expect(page.getByRole('status')).toHaveText('Saved.');
  await expect(page.getByLabel('Description')).toHaveValue('Typed before lunch.\nSaved after it.');
});
