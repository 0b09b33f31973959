import { expect, test } from './support/test.js';

const SHIRT = 'WOR-10010';
const size = (app, name) => app.field(`Quantity of size ${name}`);
const line = (app, options) => app.field(`Quantity of Cotton Drill Work Shirt ${options}`);

test.beforeEach(async ({ app, shop }) => {
  await shop.setStock(`${SHIRT}-S-NVY`, { warehouse: 0, HBY: 20, TIU: 900 });
  await shop.setStock(`${SHIRT}-M-NVY`, { warehouse: 3, HBY: 0, TIU: 900 });
  await shop.setStock(`${SHIRT}-L-NVY`, { warehouse: 50, HBY: 900, TIU: 900 });
  await shop.setStock(`${SHIRT}-S-KHA`, { warehouse: 50 });
  await app.open(`/product/${(await shop.find(`${SHIRT}-S-NVY`)).productId}`);
});

test('chips say what is out or low for the fulfilment before they are tapped', async ({ app }) => {
  await expect(app.radio('S')).toHaveAccessibleDescription('');
  await app.radio('Navy').click();
  await expect(app.radio('S')).toHaveAccessibleDescription('Out of stock');
  await expect(app.radio('M')).toHaveAccessibleDescription('Low stock (3)');
  await expect(app.radio('L')).toHaveAccessibleDescription('');

  await app.tap('Check trade centre stock');
  await app.pickCentre('Hornby');
  await expect(app.radio('M')).toHaveAccessibleDescription('Out of stock');
  await expect(app.radio('S')).toHaveAccessibleDescription('');
});

test('several sizes are added once, each as the number on the screen', async ({ app }) => {
  await app.tap('Several sizes');
  await expect(app.button('Enter your quantities')).toBeDisabled();
  await size(app, 'S').fill('2');
  await size(app, 'M').fill('5');
  await size(app, 'L').fill('4');
  await app.see('None of the 2 you need');
  await app.see('Only 3 of the 5 you need');

  await app.tap('Close');
  await app.tap('Several sizes');
  await expect(size(app, 'M')).toHaveValue('3');
  await app.doubleTap('Add 7 to cart');
  await app.see('Added 7 to your cart');

  await app.tap('Several sizes');
  await app.tap('Increase quantity of size M');
  await app.see('Your cart has all there is');
  await app.tap('Increase quantity of size L');
  await app.tap('Add and view cart');
  await expect(line(app, 'M Navy')).toHaveValue('3');
  await expect(line(app, 'L Navy')).toHaveValue('5');
  await expect(line(app, 'S Navy')).toHaveCount(0);
});

test('the centre list matches the whole set, and picking one fills it', async ({ app }) => {
  await app.tap('Several sizes');
  await size(app, 'M').fill('5');
  await size(app, 'L').fill('800');
  await app.tap('Who has these?');
  await app.see('5 × size M, 800 × size L');
  await app.page.getByRole('searchbox').fill('Hornby');
  await expect(app.button(/^Hornby,/)).toContainText('1 of 2: short 5 × size M');
  await app.page.getByRole('searchbox').fill('');
  await app.tap('Pick up at Timaru');
  await app.see('Stock at Timaru');
  await app.tap('Add 805 to cart');
  await app.see('Added 805 to your cart');
});

test('the gallery and the cart line follow the colour', async ({ app, shop, page }) => {
  const { variantId } = await shop.find(`${SHIRT}-S-KHA`);
  const { imageUrl } = (await shop.api.get(`/variants?ids=${variantId}`)).body.items[0];
  const khaki = imageUrl.replace('list', 'detail');
  const first = page.getByRole('img', { name: /picture 1 of/ }).first();
  await expect(first).not.toHaveAttribute('src', khaki);
  await app.radio('Khaki').click();
  await expect(first).toHaveAttribute('src', khaki);

  await app.radio('S').click();
  await app.loseSignal();
  await app.tap('Add to cart');
  await app.tap('View cart');
  await expect(line(app, 'S Khaki')).toBeVisible();
  await expect(page.locator(`img[src$="${imageUrl}"]:visible`)).toHaveCount(1);
});
