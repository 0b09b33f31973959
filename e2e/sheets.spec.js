import { expect, test } from './support/test.js';

const focusIn = (locator) => locator.evaluate((element) => element.contains(document.activeElement));
const drawnAhead = (page) => page.getByTestId('centre-list').locator('[aria-expanded]').first();

test('a sheet holds the keyboard’s focus, closes on Escape and hands focus back', async ({ app, page }) => {
  await app.openSku('SAF-20010-L');
  const opener = app.button('Check trade centre stock');
  await opener.press('Enter');
  await expect.poll(() => focusIn(app.sheet())).toBe(true);
  await expect(app.sheet()).toHaveAccessibleName('Trade centre stock');
  await expect(app.button('Add to cart')).toHaveCount(0);
  await page.keyboard.press('Tab');
  await expect(app.button('Close')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.sheet()).toHaveCount(0);
  await expect(opener).toBeFocused();
});

test('a sheet drawn ahead cannot be seen, scrolled to or tabbed to', async ({ app, page }) => {
  await app.open();
  await expect(drawnAhead(page)).toBeAttached();
  await expect(drawnAhead(page)).toBeHidden();
  expect(await page.evaluate('document.body.scrollHeight')).toBe(page.viewportSize().height);
  const reached = new Set();
  for (let presses = 0; presses < 30; presses++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate('document.activeElement.ariaLabel'));
  }
  expect(reached).toContain('Account');
  expect([...reached].join()).not.toMatch(/Close|Albany|Centre or region/);
});

test('the browser’s Back leaves no sheet over the screen before', async ({ app, page }) => {
  await app.open();
  await app.tap('Safety');
  await app.tap('All Safety');
  await app.tap(/^Courier\./);
  await expect(app.centreRows().first()).toBeVisible();
  await page.goBack();
  await expect(app.sheet()).toHaveCount(0);
  await expect(app.button('All Safety')).toBeVisible();
});

test('a tap outside or a long pull on the handle closes a sheet, and a short pull does not', async ({
  app,
  page,
}) => {
  const device = await page.context().newCDPSession(page);
  const touch = (type, y) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 195, y }] : [] });
  async function pull(distance) {
    await expect(app.centreRows()).toHaveCount(32);
    const start = (await app.sheet().boundingBox()).y + 10;
    await touch('touchStart', start);
    for (let moved = 10; moved <= distance; moved += 10) await touch('touchMove', start + moved);
    await touch('touchEnd');
  }
  await app.open();
  await app.tap(/^Courier\./);
  await pull(50);
  await pull(200);
  await expect(app.sheet()).toHaveCount(0);

  await app.tap(/^Courier\./);
  await expect(app.sheet()).toBeVisible();
  await page.touchscreen.tap(195, 10);
  await expect(app.sheet()).toHaveCount(0);
});
